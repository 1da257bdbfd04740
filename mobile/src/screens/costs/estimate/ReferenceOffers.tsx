import { referenceOffers } from '@sulear/core/estimate';
import { toBRL } from '@sulear/core/money';
import { FUEL_KINDS } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SumCard } from '../../../components/money/SumCard';
import { SumRow } from '../../../components/money/SumRow';
import type { TripView } from '../../../components/trips/WithTrip';
import { Button } from '../../../components/ui/Button';
import { Chips } from '../../../components/ui/Chips';
import { Column } from '../../../components/ui/Column';
import { Flag } from '../../../components/ui/Flag';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { setFuelPrices } from '../../../stores/estimate';
import { attempt } from '../../../stores/feedback';
import { useRates } from '../../../stores/rates';
import { updateTrip } from '../../../stores/trips';
import { space } from '../../../theme';
import { useWorkings } from './use-workings';

/** The dated price of the trip's fuel in each of its countries, to take all at once. */
export function ReferenceOffers({ content: { trip }, plan }: TripView): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const workings = useWorkings(trip);
  const offers = referenceOffers(trip, plan, useRates()?.rates ?? null);
  const prices = Object.fromEntries(offers.map(({ countryCode, price }) => [countryCode, price]));

  return (
    <SumCard
      testID="references"
      title={t('fuel.references')}
      action={
        offers.length > 0 && (
          <Button
            small
            label={t('fuel.takeAll')}
            onPress={() => attempt(setFuelPrices(trip.id, prices))}
          />
        )
      }>
      <Column gap="s" style={styles.kinds}>
        <Chips
          label={t('fuel.kind')}
          choices={FUEL_KINDS.map(value => ({ value, label: t(`fuel.kinds.${value}`) }))}
          value={trip.fuelKind}
          onChange={fuelKind => attempt(updateTrip(trip.id, { fuelKind }))}
        />
        <Text variant="caption">
          {t(offers.length > 0 ? 'fuel.referencesHint' : 'fuel.noOffers')}
        </Text>
      </Column>
      {offers.map(({ countryCode, reference, price }) => (
        <SumRow
          key={countryCode}
          {...workings.reference(reference, countryCode)}
          mark={<Flag country={countryCode} />}
          label={format.country(countryCode)}
          amountBRL={toBRL(price.pricePerLitre, price.rateToBRL)}
        />
      ))}
    </SumCard>
  );
}

const styles = StyleSheet.create({ kinds: { paddingBottom: space.m } });
