import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { space } from '../../../theme';
import type { TripView } from '../../trips';
import { useCosts } from '../estimate';
import { BudgetCard } from './BudgetCard';
import { CategoryChart } from './CategoryChart';
import { EstimateCard } from './estimate/EstimateCard';
import { ExportExpensesButton } from './ExportExpensesButton';

interface CostsSummaryProps extends TripView {
  onAddExpense: () => void;
  onButtonsLayout: (event: LayoutChangeEvent) => void;
}

/** All that stands above the list of expenses. */
export function CostsSummary({
  onAddExpense,
  onButtonsLayout,
  ...view
}: CostsSummaryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { trip, expenses } = view.content;
  const costs = useCosts(view);
  return (
    <Column gap="m">
      <BudgetCard trip={trip} costs={costs} />
      <Row wrap onLayout={onButtonsLayout}>
        <Button
          small
          icon="plus"
          label={t('costs.addExpense')}
          onPress={onAddExpense}
          style={styles.add}
        />
        <Button
          small
          look="outline"
          icon="swap-horizontal"
          label={t('costs.converter')}
          onPress={() => navigation.navigate('Converter', { tripId: trip.id })}
        />
      </Row>
      <EstimateCard {...view} estimate={costs.estimate} />
      {costs.spent.categories.length > 0 && <CategoryChart spent={costs.spent} />}
      <Column gap="s" style={styles.expenses}>
        <Text role="heading" variant="section">
          {t('costs.expenses')}
        </Text>
        {expenses.length === 0 && <Text>{t('costs.noExpenses')}</Text>}
        {expenses.length > 0 && <ExportExpensesButton content={view.content} />}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ add: { flexGrow: 1 }, expenses: { paddingTop: space.m } });
