import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Chips } from '../../../components/ui/Chips';
import { Column } from '../../../components/ui/Column';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { BalancesCard } from '../../split';
import type { TripView } from '../../trips';
import { useCosts } from '../estimate';
import { BudgetCard } from './BudgetCard';
import { CategoryChart } from './CategoryChart';
import { CountryChart } from './CountryChart';
import { ExportExpensesButton } from './ExportExpensesButton';

export type CostsView = 'categories' | 'countries' | 'expenses';

interface CostsSummaryProps extends TripView {
  views: CostsView[];
  shown: CostsView | undefined;
  onShow: (view: CostsView) => void;
  onAddExpense: () => void;
  onButtonsLayout: (event: LayoutChangeEvent) => void;
}

/** All that stands above the list of expenses. */
export function CostsSummary({
  views,
  shown,
  onShow,
  onAddExpense,
  onButtonsLayout,
  ...view
}: CostsSummaryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { trip } = view.content;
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
      <BalancesCard content={view.content} />
      {shown ? (
        <Chips
          quiet
          fills
          label={t('forecast.show')}
          choices={views.map(value => ({ value, label: t(`forecast.views.${value}`) }))}
          value={shown}
          onChange={onShow}
        />
      ) : (
        <Text variant="caption">{t('estimate.noRoute')}</Text>
      )}
      {shown === 'categories' && <CategoryChart {...view} costs={costs} />}
      {shown === 'countries' && <CountryChart tripId={trip.id} forecast={costs.forecast} />}
      {shown === 'expenses' && <ExportExpensesButton {...view} />}
    </Column>
  );
}

const styles = StyleSheet.create({ add: { flexGrow: 1 } });
