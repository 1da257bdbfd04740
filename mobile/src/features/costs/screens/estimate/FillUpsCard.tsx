import { useNavigation } from '@react-navigation/native';
import { consumptionLog, realPrices, type RealPrice } from '@sulear/core/estimate';
import type { Decimal } from '@sulear/core/records';
import { Fragment, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/ui/Button';
import { attempt } from '../../../../components/ui/feedback';
import { Flag } from '../../../../components/ui/Flag';
import { SumCard } from '../../../../components/ui/SumCard';
import { SumRow } from '../../../../components/ui/SumRow';
import { useFormat } from '../../../../i18n/format';
import { facts } from '../../../../i18n/route-words';
import { space } from '../../../../theme';
import { useRates } from '../../../money';
import type { TripView } from '../../../trips';
import { takeRealConsumption, takeRealPrice } from '../../actions';

/** The consumption and prices that the fill-ups give, each with an offer to estimate by it. */
export function FillUpsCard({ content, itinerary }: TripView): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const rates = useRates(cached => cached?.rates ?? null);
  const { trip } = content;
  const { consumption, misfits } = useMemo(() => consumptionLog(content), [content]);
  const prices = useMemo(
    () => realPrices({ content, itinerary }, rates),
    [content, itinerary, rates],
  );
  const misfit = misfits.at(-1);
  if (!consumption && !misfit && prices.length === 0) {
    return null;
  }

  const offer = (figure: string, take: () => Promise<void>): ReactNode => (
    <Button
      small
      look="outline"
      label={t('fillUps.use', { figure })}
      onPress={() => attempt(take())}
      style={styles.offer}
    />
  );
  const perLitre = (km: Decimal): string => `${format.number(km, 1)}\u00a0km/L`;

  function priceRow(real: RealPrice): ReactNode {
    const { countryCode, fillUps, litres, price } = real;
    const figure = t('fillUps.aLitre', {
      price: format.unitPrice(price.pricePerLitre, price.currency),
    });
    const isTaken = trip.countryFuelPrices[countryCode]?.pricePerLitre === price.pricePerLitre;
    return (
      <Fragment key={countryCode}>
        <SumRow
          emblem={<Flag country={countryCode} />}
          label={figure}
          notes={[
            facts(
              format.country(countryCode),
              t('fillUps.count', { count: fillUps }),
              format.litres(litres),
            ),
            isTaken && t('fillUps.inUse'),
          ]}
        />
        {!isTaken && offer(figure, () => takeRealPrice(trip, real))}
      </Fragment>
    );
  }

  const isTaken = Number(trip.kmPerLitre) === Number(consumption?.kmPerLitre);
  return (
    <SumCard testID="fill-ups" title={t('fillUps.title')}>
      {consumption && (
        <SumRow
          label={perLitre(consumption.kmPerLitre)}
          working={t('fillUps.working', {
            count: consumption.sharedBy,
            km: format.km(consumption.km),
            litres: format.litres(consumption.litres),
          })}
          notes={[isTaken && t('fillUps.inUse')]}
        />
      )}
      {consumption &&
        !isTaken &&
        offer(perLitre(consumption.kmPerLitre), () =>
          takeRealConsumption(trip, consumption.kmPerLitre),
        )}
      {misfit && (
        <SumRow
          color="warning"
          label={t('fillUps.misfit', { date: format.day(misfit.date) })}
          notes={[t('fillUps.misfitWhy', { km: format.km(misfit.odometerKm!) })]}
          onPress={() =>
            navigation.navigate('ExpenseForm', { tripId: trip.id, expenseId: misfit.id })
          }
        />
      )}
      {prices.map(priceRow)}
    </SumCard>
  );
}

const styles = StyleSheet.create({ offer: { marginBottom: space.m } });
