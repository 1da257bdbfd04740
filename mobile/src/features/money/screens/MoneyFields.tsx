import { CURRENCIES, currencyNamedIn, currencySymbol } from '@sulear/core/money';
import { useMemo, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fieldBox, FieldFrame } from '../../../components/form/FieldFrame';
import { NumberField } from '../../../components/form/NumberField';
import type { TextFieldProps } from '../../../components/form/TextField';
import { Column } from '../../../components/ui/Column';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { OptionPicker } from '../../../platform/OptionPicker';
import { fonts, space, typography } from '../../../theme';
import { settleAmount, type MoneyForm } from './typed-money';

type MoneyFieldsProps = Omit<TextFieldProps, 'name'>;

/** The amount and currency of the form's `money`. A RateField must stand in the same form. */
export function MoneyFields(amount: MoneyFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController<MoneyForm, 'money.currency'>({
    name: 'money.currency',
  });
  const { getValues } = useFormContext<MoneyForm>();
  const options = useMemo(() => {
    const names: Record<string, string> = t('money.currencies', { returnObjects: true });
    return CURRENCIES.map(value => ({
      value,
      label: names[value] ? `${value} · ${names[value]}` : value,
    }));
  }, [t]);
  const symbol = currencySymbol(field.value);

  /** A pasted "15.000 CLP" must not pass for reais. */
  function takeCurrencyOf(text: string): void {
    const named = currencyNamedIn(text);
    if (named) {
      field.onChange(named);
    }
  }

  return (
    <Row style={styles.fields}>
      <Column grow>
        <NumberField
          name="money.amount"
          prefix={symbol === field.value ? undefined : symbol}
          settle={text => settleAmount({ ...getValues('money'), amount: text })}
          onChange={({ nativeEvent }) => takeCurrencyOf(nativeEvent.text)}
          style={styles.amount}
          {...amount}
        />
      </Column>
      <View style={styles.currency}>
        <FieldFrame label={t('money.currency')} problem={fieldState.error?.message}>
          <OptionPicker
            label={t('money.currency')}
            options={options}
            value={field.value}
            onChange={field.onChange}>
            <View style={[fieldBox.resting, styles.code, fieldState.error && fieldBox.invalid]}>
              <Text variant="cardTitle" grow>
                {field.value}
              </Text>
              <Icon name="chevron-down" color="muted" />
            </View>
          </OptionPicker>
        </FieldFrame>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  amount: { fontFamily: fonts.bold, fontSize: typography.button.fontSize },
  currency: { width: '36%' },
  code: { gap: 0, paddingRight: space.s },
});
