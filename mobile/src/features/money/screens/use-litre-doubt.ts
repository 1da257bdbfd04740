import { isLikelyLitrePrice } from '@sulear/core/money';
import type { Decimal } from '@sulear/core/records';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDoubt } from '../../../components/form/doubts';
import { useFormat } from '../../../i18n/format';

/** Asks about a litre's price that no pump charges, once the field `name` or the money is edited. */
export function useLitreDoubt(name: string, priceBRL: Decimal | null): void {
  const { t } = useTranslation();
  const format = useFormat();
  const { dirtyFields } = useFormState();
  useDoubt(
    name,
    priceBRL && (dirtyFields[name] || dirtyFields.money) && !isLikelyLitrePrice(priceBRL)
      ? {
          title: t('money.litreDoubt', { price: format.money(priceBRL) }),
          message: t('money.litreDoubtWhy'),
        }
      : null,
  );
}
