import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/ui/Button';
import { Flag } from '../../../../components/ui/Flag';
import { Screen } from '../../../../components/ui/Screen';
import { ScrollContent } from '../../../../components/ui/ScrollContent';
import { SumCard } from '../../../../components/ui/SumCard';
import { SumRow } from '../../../../components/ui/SumRow';
import { useFormat } from '../../../../i18n/format';
import { facts, useRouteWords } from '../../../../i18n/route-words';
import type { TripView } from '../../../trips';
import { useCosts, useReferenceOffers } from '../../estimate';
import { TallyCard } from '../forecast/TallyCard';
import { FillUpsCard } from './FillUpsCard';
import { CountStepper } from './CountStepper';
import { EstimateNotice } from './EstimateNotice';
import { FuelKindChips } from './FuelKindChips';
import { FuelQuestions } from './FuelQuestions';
import { PlannedCosts } from './PlannedCosts';
import { useWorkings } from './use-workings';

export function FuelEstimate(view: TripView): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRouteWords();
  const navigation = useNavigation();
  const { trip } = view.content;
  const workings = useWorkings(trip);
  const { estimate, forecast } = useCosts(view);
  const hasOffers = useReferenceOffers(view).length > 0;
  const { fuel, countries } = estimate;

  return (
    <Screen title={t('fuel.title')} leave="back">
      <ScrollContent>
        <FuelKindChips trip={trip} />
        <FuelQuestions {...view} needs={estimate.fuelNeeds} />
        <CountStepper content={view.content} field="vehicles" />
        <CountStepper content={view.content} field="fuelMarginPercent" />
        {hasOffers && (
          <Button
            small
            look="outline"
            icon="earth"
            label={t('fuel.seeReferences')}
            onPress={() => navigation.navigate('ReferencePrices', { tripId: trip.id })}
          />
        )}
        <FillUpsCard {...view} />
        <EstimateNotice estimate={estimate} />
        {fuel && (
          <SumCard testID="fuel" title={t('estimate.byCountry')}>
            {countries.map(
              ({ countryCode, fuel: line }) =>
                line && (
                  <SumRow
                    key={countryCode}
                    {...workings.fuel(line, countryCode)}
                    emblem={<Flag country={countryCode} />}
                    label={words.country(countryCode)}
                    onPress={
                      countryCode
                        ? () => navigation.navigate('FuelPrice', { tripId: trip.id, countryCode })
                        : undefined
                    }
                  />
                ),
            )}
            <SumRow
              total
              label={t('estimate.total')}
              notes={[facts(format.km(fuel.km), format.litres(fuel.litres))]}
              amountBRL={fuel.costBRL}
            />
          </SumCard>
        )}
        <PlannedCosts
          trip={trip}
          lines={forecast.planned.filter(({ cost }) => cost.category === 'fuel')}
        />
        <TallyCard tally={forecast.categories.fuel} />
      </ScrollContent>
    </Screen>
  );
}
