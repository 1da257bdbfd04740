import type { Decimal } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { colors, space, type ColorName } from '../../theme';
import { Column } from './Column';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SumRowProps {
  emblem?: ReactNode;
  label: string;
  /** The arithmetic that gives the amount. */
  working?: string;
  /** Where its figures come from. */
  notes?: (string | false | undefined)[];
  amountBRL?: Decimal;
  /** Words in the place of the amount. */
  outcome?: string;
  color?: ColorName;
  /** It adds up the rows above it. */
  total?: boolean;
  onPress?: () => void;
  /** Makes the row a choice, in place of a way to another screen. */
  checked?: boolean;
}

/** One line of a sum, under a rule. */
export function SumRow({
  emblem,
  label,
  working,
  notes = [],
  amountBRL,
  outcome,
  color,
  total,
  onPress,
  checked,
}: SumRowProps): ReactNode {
  const format = useFormat();
  const variant = total ? 'cardTitle' : 'strong';
  const figure = outcome ?? (amountBRL && format.money(amountBRL));
  const frame = {
    testID: total ? 'sum-total' : 'sum-row',
    style: [styles.row, total && styles.total],
  };
  const line = (
    <>
      {emblem}
      <Column grow>
        <Row spread wrap>
          <Text variant={variant} color={color}>
            {label}
          </Text>
          {figure !== undefined && (
            <Text testID="amount" variant={variant} color={color} style={styles.amount}>
              {figure}
            </Text>
          )}
        </Row>
        {working ? <Text testID="working">{working}</Text> : null}
        {notes.filter(Boolean).map((note, index) => (
          <Text key={index} variant="caption">
            {note}
          </Text>
        ))}
      </Column>
    </>
  );
  const isChoice = checked !== undefined;
  const radio = checked ? 'radiobox-marked' : 'radiobox-blank';
  return onPress ? (
    <Touchable
      {...frame}
      role={isChoice ? 'radio' : 'button'}
      aria-checked={checked}
      onPress={onPress}>
      {line}
      <View style={!isChoice && styles.chevron}>
        <Icon
          name={isChoice ? radio : 'chevron-right'}
          color={checked ? 'shell' : 'muted'}
          size={20}
        />
      </View>
    </Touchable>
  ) : (
    <View accessible {...frame}>
      {line}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.m,
    paddingVertical: space.m,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  total: { borderColor: colors.heading },
  amount: { marginLeft: 'auto' },
  chevron: { marginLeft: -space.s, marginRight: -space.s },
});
