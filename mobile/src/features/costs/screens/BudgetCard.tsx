import { useNavigation } from '@react-navigation/native';
import type { Decimal, Trip } from '@sulear/core/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { SumRow } from '../../../components/ui/SumRow';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useFormat } from '../../../i18n/format';
import { space, type ColorName } from '../../../theme';
import type { Costs } from '../estimate';
import { BudgetInput } from './BudgetInput';
import { BudgetTrack } from './BudgetTrack';
import { useForecastWords } from './forecast/use-forecast-words';

interface BudgetCardProps {
  trip: Trip;
  costs: Costs;
}

export function BudgetCard({ trip, costs }: BudgetCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [editing, setEditing] = useState(false);
  const words = useForecastWords();
  const { forecast, budgetNow } = costs;
  const { forecastBRL } = forecast;
  const hasPlan = Number(forecast.plannedBRL) > 0;
  const headline = forecastBRL
    ? hasPlan &&
      t(forecast.missing[0] ? 'forecast.atLeast' : 'forecast.about', {
        amount: format.wholeMoney(forecastBRL),
      })
    : t('forecast.finished');
  const [label, ...notes] = [
    headline,
    hasPlan && words.verdict(forecast),
    words.pace(forecast),
    hasPlan && words.missing(forecast),
  ].filter(Boolean);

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
        {figure('spent', forecast.spentBRL)}
        {budgetNow?.overspendBRL
          ? figure('overspend', budgetNow.overspendBRL, 'danger')
          : budgetNow && figure('remaining', budgetNow.remainingBRL)}
      </Row>
      {label && (
        <SumRow
          label={label}
          color={forecast.verdict?.kind === 'over' ? 'warning' : undefined}
          notes={notes}
          onPress={() => navigation.navigate('Forecast', { tripId: trip.id })}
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
