import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/ui/Button';
import { Column } from '../../../../components/ui/Column';
import { EmptyState } from '../../../../components/ui/EmptyState';
import { Flag } from '../../../../components/ui/Flag';
import { Notice } from '../../../../components/ui/Notice';
import { Screen } from '../../../../components/ui/Screen';
import { ScrollContent } from '../../../../components/ui/ScrollContent';
import { Text } from '../../../../components/ui/Text';
import { useFormat } from '../../../../i18n/format';
import { facts, useRouteWords } from '../../../../i18n/route-words';
import type { TripView } from '../../../trips';
import { useEstimate } from '../../estimate';
import { SumCard } from '../SumCard';
import { SumRow } from '../SumRow';
import { CountryNights } from './CountryNights';
import { FuelQuestions } from './FuelQuestions';
import { useWorkings } from './use-workings';

interface CountryEstimateProps extends TripView {
  countryCode: string | null;
}

export function CountryEstimate({ countryCode, ...view }: CountryEstimateProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRouteWords();
  const navigation = useNavigation();
  const { trip } = view.content;
  const workings = useWorkings(trip);
  const { countries, fuelNeeds } = useEstimate(view);
  const country = countries.find(one => one.countryCode === countryCode);
  const travel = view.itinerary.countries.find(one => one.countryCode === countryCode);

  const setPrice = countryCode !== null && (
    <Button
      small
      look="outline"
      icon="pencil-outline"
      label={t('fuel.inCountry', { country: format.country(countryCode) })}
      onPress={() => navigation.navigate('FuelPrice', { tripId: trip.id, countryCode })}
    />
  );

  return (
    <Screen
      title={words.country(countryCode)}
      leave="back"
      actions={<Flag country={countryCode} />}>
      {country ? (
        <ScrollContent>
          <Column accessible>
            <Text variant="section">{t('estimate.title')}</Text>
            <Text testID="country-total" variant="screenTitle">
              {format.money(country.totalBRL)}
            </Text>
            <Text variant="caption">
              {facts(
                travel ? words.travel(travel) : null,
                t('common.nights', { count: country.lodging.nights }),
              )}
            </Text>
          </Column>
          {country.atLeast && <Notice tone="warning" message={t('estimate.approximate')} />}
          <SumCard
            testID="fuel"
            title={t('costs.categories.fuel')}
            total={country.fuel ? format.money(country.fuel.costBRL) : undefined}
            action={setPrice}>
            {country.fuel ? (
              <SumRow {...workings.fuel(country.fuel, countryCode)} amountBRL={undefined} />
            ) : (
              <FuelQuestions trip={trip} needs={fuelNeeds} />
            )}
          </SumCard>
          <CountryNights trip={trip} country={country} title={t('costs.categories.lodging')} />
        </ScrollContent>
      ) : (
        <EmptyState icon="flag-outline" message={t('estimate.countryGone')} />
      )}
    </Screen>
  );
}
