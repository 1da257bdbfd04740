import { useNavigation } from '@react-navigation/native';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/ui/Column';
import { Icon } from '../../../components/ui/Icon';
import { SettingsRow } from '../../../components/ui/SettingsRow';
import { SumCard } from '../../../components/ui/SumCard';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { facts, unbroken } from '../../../i18n/route-words';
import type { TripView } from '../../trips';
import type { Costs } from '../estimate';
import { CATEGORY_ICONS } from './category-icons';
import { FuelQuestions } from './estimate/FuelQuestions';
import { showCategory } from './forecast/show-category';
import { TallyRow } from './forecast/TallyRow';
import { useForecastWords } from './forecast/use-forecast-words';

interface CategoryChartProps extends TripView {
  costs: Costs;
}

/** The categories that every trip has, with the lines that each can lack. */
const ESTIMATED: Partial<Record<ExpenseCategory, ('fuel' | 'food' | 'tolls' | 'ferries')[]>> = {
  fuel: ['fuel'],
  lodging: [],
  food: ['food'],
  tolls: ['tolls', 'ferries'],
};

const MOTORCYCLE_SEATS = 2;

export function CategoryChart({ costs, ...view }: CategoryChartProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useForecastWords();
  const navigation = useNavigation();
  const { id: tripId, vehicleType, vehicles, travellers } = view.content.trip;
  const { fuel, fuelNeeds } = costs.estimate;
  const { categories, missing, planned } = costs.forecast;
  const hasRoad = view.itinerary.legs.length > 0;
  const shown = EXPENSE_CATEGORIES.filter(
    category =>
      ESTIMATED[category] ||
      Number(categories[category].spentBRL) > 0 ||
      planned.some(({ cost }) => cost.category === category),
  );
  const fuelAsk = fuelNeeds.includes('kmPerLitre') ? 'fuel' : 'fuelPrice';
  const lacksMotorcycles = vehicleType === 'motorcycle' && travellers > MOTORCYCLE_SEATS * vehicles;
  const fuelNote =
    fuel && hasRoad
      ? facts(
          t('forecast.fuelNote', {
            amount: format.money(fuel.costBRL),
            litres: format.litres(fuel.litres),
          }),
          (vehicles > 1 || lacksMotorcycles) &&
            unbroken(t('figures.vehicleCount', { count: vehicles })),
        )
      : undefined;
  // By then the chart is what the traveller comes for, and the questions would push it out of sight.
  const hasBoughtFuel = Number(categories.fuel.spentBRL) > 0;
  const questions = hasRoad && !fuel && (
    <SumCard title={t('fuel.title')}>
      <FuelQuestions {...view} needs={fuelNeeds} />
    </SumCard>
  );

  return (
    <Column testID="categories">
      {!hasRoad && <Text variant="caption">{t('estimate.noRoute')}</Text>}
      {!hasBoughtFuel && questions}
      {shown.map(category => (
        <TallyRow
          key={category}
          emblem={<Icon name={CATEGORY_ICONS[category]} />}
          name={words.category(category)}
          tally={categories[category]}
          among={Object.values(categories)}
          note={category === 'fuel' ? fuelNote : undefined}
          ask={facts(
            ...(ESTIMATED[category] ?? []).map(
              line =>
                missing.includes(line) && t(`forecast.asks.${line === 'fuel' ? fuelAsk : line}`),
            ),
            category === 'fuel' &&
              lacksMotorcycles &&
              t('forecast.asks.motorcycles', { travellers }),
          )}
          onPress={() => showCategory(tripId, category)}
        />
      ))}
      <SettingsRow
        icon="plus"
        title={t('plannedCosts.add')}
        detail={t('plannedCosts.examples')}
        onPress={() => navigation.navigate('PlannedCost', { tripId })}
      />
      {hasBoughtFuel && questions}
    </Column>
  );
}
