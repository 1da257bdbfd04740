import { useNavigation } from '@react-navigation/native';
import type { CountryEstimate } from '@sulear/core/estimate';
import type { Trip } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/ui/Button';
import { SumCard } from '../../../../components/ui/SumCard';
import { SumRow } from '../../../../components/ui/SumRow';
import { useFormat } from '../../../../i18n/format';
import { useWorkings } from './use-workings';

interface CountryNightsProps {
  trip: Trip;
  country: CountryEstimate;
  title: string;
  emblem?: ReactNode;
}

/** One country's guessed nights and entries. */
export function CountryNights({ trip, country, ...heading }: CountryNightsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const workings = useWorkings(trip);
  const { countryCode, lodging } = country;
  return (
    <SumCard
      {...heading}
      testID="nights"
      total={format.money(lodging.costBRL)}
      action={
        countryCode !== null && (
          <Button
            small
            look="outline"
            icon="pencil-outline"
            label={t('nightPrices.inCountry', { country: format.country(countryCode) })}
            onPress={() => navigation.navigate('NightPrices', { tripId: trip.id, countryCode })}
          />
        )
      }>
      {lodging.lines.map(line => (
        <SumRow
          key={line.kind === 'guess' ? line.style : line.lodging.id}
          {...workings.lodging(line)}
        />
      ))}
      {lodging.lines.length === 0 && <SumRow label={t('nightPrices.noNights')} color="muted" />}
    </SumCard>
  );
}
