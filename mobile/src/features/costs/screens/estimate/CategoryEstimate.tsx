import { useNavigation } from '@react-navigation/native';
import type { ExpenseCategory } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../components/ui/Screen';
import { ScrollContent } from '../../../../components/ui/ScrollContent';
import { SumRow } from '../../../../components/ui/SumRow';
import { Text } from '../../../../components/ui/Text';
import { useFormat } from '../../../../i18n/format';
import type { TripView } from '../../../trips';
import { useCosts } from '../../estimate';
import { TallyCard } from '../forecast/TallyCard';
import { useForecastWords } from '../forecast/use-forecast-words';
import { CountStepper } from './CountStepper';
import { EstimateNotice } from './EstimateNotice';
import { FigureLines } from './FigureLines';
import { PlannedCosts } from './PlannedCosts';

interface CategoryEstimateProps extends TripView {
  /** Fuel and lodging have screens of their own. */
  category: Exclude<ExpenseCategory, 'fuel' | 'lodging'>;
}

export function CategoryEstimate({ category, ...view }: CategoryEstimateProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useForecastWords();
  const navigation = useNavigation();
  const { trip } = view.content;
  const { estimate, forecast } = useCosts(view);
  const lines = { title: t('estimate.byCountry'), trip, forecast };

  return (
    <Screen title={words.category(category)} leave="back">
      <ScrollContent>
        {category === 'food' && (
          <>
            <CountStepper content={view.content} field="travellers" />
            <SumRow
              label={t('figures.allowance.title')}
              notes={[
                trip.allowanceBRL
                  ? t('figures.eachADay', { amount: format.roundMoney(trip.allowanceBRL) })
                  : t('figures.allowance.hint'),
              ]}
              onPress={() =>
                navigation.navigate('Figure', { tripId: trip.id, figure: 'allowance' })
              }
            />
            <EstimateNotice estimate={estimate} />
            <FigureLines {...lines} figure="allowance" />
          </>
        )}
        {category === 'tolls' && (
          <>
            <CountStepper content={view.content} field="vehicles" />
            <EstimateNotice estimate={estimate} />
            <FigureLines {...lines} figure="toll" />
            {forecast.tolls.length === 0 && !forecast.missing.includes('route') && (
              <Text>{t('figures.noTolls')}</Text>
            )}
          </>
        )}
        <PlannedCosts
          trip={trip}
          lines={forecast.planned}
          category={category}
          ferries={category === 'tolls' ? forecast.ferries : []}
        />
        <TallyCard tally={forecast.categories[category]} />
      </ScrollContent>
    </Screen>
  );
}
