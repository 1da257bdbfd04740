import { useNavigation } from '@react-navigation/native';
import type { Party } from '@sulear/core/balances';
import { formatRate, HOME_CURRENCY } from '@sulear/core/money';
import type { Expense } from '@sulear/core/records';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../../components/ui/Column';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useFormat } from '../../../i18n/format';
import { facts } from '../../../i18n/route-words';
import { colors, radius, space } from '../../../theme';
import { SplitLine } from '../../split';
import { CATEGORY_ICONS } from './category-icons';

interface ExpenseRowProps {
  expense: Expense;
  party: Party;
}

export const ExpenseRow = memo(function ExpenseRow({ expense, party }: ExpenseRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, tripId, amount, currency, rateToBRL, amountBRL, category, note, litres, odometerKm } =
    expense;
  const fillUp = facts(
    litres && format.litres(Number(litres)),
    odometerKm !== null && format.km(odometerKm),
  );
  return (
    <Touchable
      testID="expense"
      onPress={() => navigation.navigate('ExpenseForm', { tripId, expenseId: id })}
      style={styles.row}>
      <View style={styles.disc}>
        <Icon name={CATEGORY_ICONS[category]} size={20} />
      </View>
      <Column grow>
        <Row spread wrap>
          <Text variant="strong">{t(`costs.categories.${category}`)}</Text>
          <Text variant="strong">{format.money(amountBRL)}</Text>
        </Row>
        {note ? <Text numberOfLines={2}>{note}</Text> : null}
        {fillUp ? <Text variant="caption">{fillUp}</Text> : null}
        {currency !== HOME_CURRENCY && (
          <Text variant="caption">
            {facts(
              format.roundMoney(amount, currency),
              formatRate(rateToBRL, currency, format.language),
            )}
          </Text>
        )}
        <SplitLine party={party} expense={expense} />
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingVertical: space.s },
  disc: { padding: space.s, borderRadius: radius.pill, backgroundColor: colors.well },
});
