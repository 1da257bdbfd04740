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
import { SumCard } from '../../../../components/ui/SumCard';
import { SumRow } from '../../../../components/ui/SumRow';
import { Text } from '../../../../components/ui/Text';
import { useFormat } from '../../../../i18n/format';
import { facts, useRouteWords } from '../../../../i18n/route-words';
import type { TripView } from '../../../trips';
import { useCosts } from '../../estimate';
import { TallyCard } from '../forecast/TallyCard';
import { CountryNights } from './CountryNights';
import { FigureLines } from './FigureLines';
import { FuelQuestions } from './FuelQuestions';
import { PlannedCosts } from './PlannedCosts';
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
  const { estimate, forecast } = useCosts(view);
  const tally = forecast.countries.get(countryCode);
  const lines = { trip, forecast, only: countryCode };
  const country = estimate.countries.find(one => one.countryCode === countryCode);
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
      title={countryCode ? format.country(countryCode) : t('forecast.noCountry')}
      leave="back"
      actions={<Flag country={countryCode} />}>
      {tally ? (
        <ScrollContent>
          <Column accessible>
            <Text variant="section">{t('estimate.title')}</Text>
            <Text testID="country-total" variant="screenTitle">
              {format.money(tally.plannedBRL)}
            </Text>
            {travel && (
              <Text variant="caption">
                {facts(words.travel(travel), t('common.nights', { count: travel.nights }))}
              </Text>
            )}
          </Column>
          {country?.atLeast && <Notice tone="warning" message={t('estimate.approximate')} />}
          {country && travel && (
            <SumCard
              testID="fuel"
              title={t('costs.categories.fuel')}
              total={country.fuel ? format.money(country.fuel.costBRL) : undefined}
              action={setPrice}>
              {country.fuel ? (
                <SumRow {...workings.fuel(country.fuel, countryCode)} amountBRL={undefined} />
              ) : (
                <FuelQuestions {...view} needs={estimate.fuelNeeds} />
              )}
            </SumCard>
          )}
          {country && (
            <CountryNights trip={trip} country={country} title={t('costs.categories.lodging')} />
          )}
          <FigureLines {...lines} figure="allowance" title={t('costs.categories.food')} />
          <FigureLines {...lines} figure="toll" title={t('costs.categories.tolls')} />
          <PlannedCosts
            trip={trip}
            lines={forecast.planned.filter(line => line.countryCode === countryCode)}
          />
          <TallyCard tally={tally} />
        </ScrollContent>
      ) : (
        <EmptyState icon="flag-outline" message={t('estimate.countryGone')} />
      )}
    </Screen>
  );
}
