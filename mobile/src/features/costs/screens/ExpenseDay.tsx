import { sumBRL } from '@sulear/core/money';
import type { CalendarDay, Expense } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { colors, space } from '../../../theme';

interface ExpenseDayProps {
  day: CalendarDay;
  /** All of the trip's, in order of date. */
  expenses: readonly Expense[];
  /** Where the day starts among them. */
  start: number;
}

/** The heading of one day's expenses, with their total. */
export function ExpenseDay({ day, expenses, start }: ExpenseDayProps): ReactNode {
  const format = useFormat();
  let end = start;
  while (expenses[end]?.date === day) {
    end++;
  }
  const totalBRL = sumBRL(expenses.slice(start, end).map(({ amountBRL }) => amountBRL));
  return (
    <Row spread accessible style={styles.day}>
      <Text variant="small">{format.date(day)}</Text>
      <Text variant="caption">{format.money(totalBRL)}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  day: {
    paddingTop: space.m,
    paddingBottom: space.xs,
    marginBottom: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
});
