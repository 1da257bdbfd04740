import { useNavigation } from '@react-navigation/native';
import { nightPriceIn, PRICED_STYLES } from '@sulear/core/estimate';
import { tripBodySchema, type NightPrices } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { changedValues } from '../../../../components/form/changed-values';
import { FormScreen } from '../../../../components/form/FormScreen';
import { NumberField } from '../../../../components/form/NumberField';
import { byLanguage } from '../../../../components/form/typed-values';
import { useSchemaForm } from '../../../../components/form/use-schema-form';
import { Notice } from '../../../../components/ui/Notice';
import { useFormat } from '../../../../i18n/format';
import { typedReais } from '../../../money';
import type { TripView } from '../../../trips';
import { changeNightPrices } from '../../estimate';

interface NightPricesFormProps extends TripView {
  /** Without one, the prices are the whole trip's. */
  countryCode?: string;
}

const UNPRICED: NightPrices = { camping: null, lodging: null };
const { camping, lodging } = tripBodySchema.shape.nightPrices.unwrap().shape;
const schema = z.object({ camping: typedReais(camping), lodging: typedReais(lodging) });

export function NightPricesForm({
  content: { trip },
  countryCode,
}: NightPricesFormProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const own = countryCode ? trip.countryNightPrices[countryCode] : trip.nightPrices;
  const inheritsFrom = countryCode ? trip : { ...trip, nightPrices: UNPRICED };
  const form = useSchemaForm(schema, {
    camping: format.editableMoney(own?.camping),
    lodging: format.editableMoney(own?.lodging),
  });

  async function save(nightPrices: NightPrices): Promise<void> {
    await changeNightPrices(trip.id, countryCode, changedValues(form, nightPrices));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={
        countryCode
          ? t('nightPrices.inCountry', { country: format.country(countryCode) })
          : t('nightPrices.prices')
      }
      form={form}
      onSubmit={save}>
      {PRICED_STYLES.map(style => {
        const { unitPriceBRL, source } = nightPriceIn(inheritsFrom, null, style);
        return (
          <NumberField
            key={style}
            name={style}
            label={t(`nightPrices.fields.${style}`)}
            prefix="R$"
            settle={byLanguage}
            hint={t('nightPrices.blank', {
              price: format.roundMoney(unitPriceBRL),
              source: t(`nightPrices.sources.${source}`),
            })}
          />
        );
      })}
      <Notice message={t('nightPrices.replaced')} />
    </FormScreen>
  );
}
