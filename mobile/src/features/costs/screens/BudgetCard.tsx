import { useNavigation } from '@react-navigation/native';
import type { Decimal, Trip } from '@sulear/core/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useFormat } from '../../../i18n/format';
import { space, type ColorName } from '../../../theme';
import type { Costs } from '../estimate';
import { BudgetInput } from './BudgetInput';
import { BudgetTrack } from './BudgetTrack';
import { SumRow } from './SumRow';

interface BudgetCardProps {
  trip: Trip;
  costs: Costs;
}

export function BudgetCard({ trip, costs }: BudgetCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [editing, setEditing] = useState(false);
  const { estimate, spent, projected, balanceNow, balanceAtEnd } = costs;
  const overAtEnd = balanceAtEnd?.overspendBRL;

  const figure = (
    name: 'spent' | 'remaining' | 'overspend',
    amount: Decimal,
    color?: ColorName,
  ): ReactNode => (
    <Column accessible style={name !== 'spent' && styles.right}>
      <Text variant="caption" color={color}>
        {t(`costs.${name}`)}
      </Text>
      <Text testID={name} variant="cardTitle" color={color}>
        {format.money(amount)}
      </Text>
    </Column>
  );

  return (
    <Card style={styles.card}>
      {trip.budgetBRL === null || editing ? (
        <BudgetInput trip={trip} onSaved={() => setEditing(false)} />
      ) : (
        <Touchable
          aria-label={t('costs.editBudget', { amount: format.money(trip.budgetBRL) })}
          onPress={() => setEditing(true)}>
          <Text variant="section">{t('costs.budget')}</Text>
          <Row spread>
            <Text variant="screenTitle">{format.roundMoney(trip.budgetBRL)}</Text>
            <Icon name="pencil-outline" color="muted" />
          </Row>
        </Touchable>
      )}
      <BudgetTrack costs={costs} />
      <Row spread wrap style={styles.figures}>
        {figure('spent', spent.totalBRL)}
        {balanceNow?.overspendBRL
          ? figure('overspend', balanceNow.overspendBRL, 'danger')
          : balanceNow && figure('remaining', balanceNow.remainingBRL)}
      </Row>
      {balanceAtEnd && (
        <SumRow
          label={t('costs.projected')}
          amountBRL={projected.totalBRL}
          color={overAtEnd ? 'warning' : undefined}
          working={t(overAtEnd ? 'money.over' : 'costs.under', {
            amount: format.money(overAtEnd ?? balanceAtEnd.remainingBRL),
          })}
          notes={[t(estimate.fuel ? 'costs.leavesOut' : 'costs.leavesOutFuel')]}
          onPress={() => navigation.navigate('Projection', { tripId: trip.id })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.s },
  figures: { paddingBottom: space.xs },
  right: { alignItems: 'flex-end', marginLeft: 'auto' },
});
