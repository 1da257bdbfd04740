import { litrePrice } from '@sulear/core/estimate';
import { asThousands, toBRL } from '@sulear/core/money';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NumberField } from '../../../components/form/NumberField';
import { Column } from '../../../components/ui/Column';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { useLitreDoubt, useTypedMoney } from '../../money';
import { expenseSchema, type TypedExpense } from './expense-schema';

/** A fuel expense's litres and odometer. What was typed in them stays in sight in any category. */
export function FillUpFields(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { category, ...texts } = useWatch<TypedExpense>();
  const {
    typed: { currency },
    amount,
    rateToBRL,
  } = useTypedMoney();
  const litres =
    category === 'fuel' ? expenseSchema.shape.litres.safeParse(texts.litres).data : null;
  const price = litres && amount && litrePrice(Number(amount), Number(litres), currency);
  useLitreDoubt('litres', litres && amount && rateToBRL ? toBRL(amount, rateToBRL, litres) : null);

  if (category !== 'fuel' && !texts.litres && !texts.odometerKm) {
    return null;
  }
  return (
    <Column gap="xs">
      <Row style={styles.fields}>
        <Column style={styles.litres}>
          <NumberField name="litres" label={t('expense.litres')} suffix="L" />
        </Column>
        <Column grow>
          <NumberField
            name="odometerKm"
            label={t('expense.odometer')}
            suffix="km"
            inputMode="numeric"
            settle={asThousands}
          />
        </Column>
      </Row>
      <Text variant="caption">
        {price
          ? t('fillUps.aLitre', { price: format.unitPrice(price, currency) })
          : t('expense.fillUpHint')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  litres: { width: '42%' },
});
