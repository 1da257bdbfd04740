import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Flag } from '../../../../components/ui/Flag';
import { Screen } from '../../../../components/ui/Screen';
import { ScrollContent } from '../../../../components/ui/ScrollContent';
import { useFormat } from '../../../../i18n/format';
import { facts, useRouteWords } from '../../../../i18n/route-words';
import type { TripView } from '../../../trips';
import { useEstimate } from '../../estimate';
import { SumCard } from '../SumCard';
import { SumRow } from '../SumRow';
import { EstimateNotice } from './EstimateNotice';
import { FillUpsCard } from './FillUpsCard';
import { FuelQuestions } from './FuelQuestions';
import { ReferencesButton } from './ReferencesButton';
import { useWorkings } from './use-workings';

export function FuelEstimate(view: TripView): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRouteWords();
  const navigation = useNavigation();
  const { trip } = view.content;
  const workings = useWorkings(trip);
  const estimate = useEstimate(view);
  const { fuel, countries } = estimate;

  return (
    <Screen title={t('fuel.title')} leave="back">
      <ScrollContent>
        <FillUpsCard {...view} />
        <FuelQuestions trip={trip} needs={estimate.fuelNeeds} />
        {view.itinerary.countries.length > 0 && <ReferencesButton tripId={trip.id} />}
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
      </ScrollContent>
    </Screen>
  );
}
