import { useNavigation } from '@react-navigation/native';
import { Exact, roundBRL } from '@sulear/core/money';
import { decimalSchema } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { changedValues } from '../../../../components/form/changed-values';
import { FormScreen } from '../../../../components/form/FormScreen';
import { NumberField } from '../../../../components/form/NumberField';
import { byLanguage } from '../../../../components/form/typed-values';
import { useSchemaForm } from '../../../../components/form/use-schema-form';
import { useFormat } from '../../../../i18n/format';
import { typedReais } from '../../../money';
import type { TripView } from '../../../trips';
import { FIGURE_TABLES, setFigure, type Figure } from '../../estimate';

interface FigureFormProps extends TripView {
  figure: Figure;
  /** Without one, it is the whole trip's allowance. */
  countryCode?: string;
}

const schema = z.object({
  amountBRL: typedReais(decimalSchema.nullable()).transform(
    amount => amount && roundBRL(Exact(amount)),
  ),
});

export function FigureForm({ content: { trip }, figure, countryCode }: FigureFormProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const own = countryCode ? trip[FIGURE_TABLES[figure]][countryCode] : trip.allowanceBRL;
  const inherited = countryCode && figure === 'allowance' && trip.allowanceBRL;
  const form = useSchemaForm(schema, { amountBRL: format.editableMoney(own) });
  const title = t(`figures.${figure}.title`);

  async function save(values: z.output<typeof schema>): Promise<void> {
    const { amountBRL } = changedValues(form, values);
    if (amountBRL !== undefined) {
      await setFigure(trip.id, figure, countryCode, amountBRL);
    }
    navigation.goBack();
  }

  return (
    <FormScreen
      title={countryCode ? `${title}: ${format.country(countryCode)}` : title}
      form={form}
      onSubmit={save}>
      <NumberField
        name="amountBRL"
        label={t(`figures.${figure}.field`)}
        prefix="R$"
        settle={byLanguage}
        autoFocus
        hint={
          inherited
            ? t('nightPrices.blank', {
                price: format.roundMoney(inherited),
                source: t('figures.allowance.sources.trip').toLowerCase(),
              })
            : t(`figures.${figure}.hint`)
        }
      />
    </FormScreen>
  );
}
