import { useNavigation } from '@react-navigation/native';
import { cachedRate, formatRate } from '@sulear/core/money';
import { own } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../../components/ui/SettingsRow';
import { useFormat } from '../../../i18n/format';
import { facts, unbroken } from '../../../i18n/route-words';
import { useRates } from '../../money';

interface CurrencyRowProps {
  tripId: string;
  currency: string;
}

export function CurrencyRow({ tripId, currency }: CurrencyRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const cached = useRates();
  const rate = cached && cachedRate(cached.rates, currency);
  const names: Record<string, string> = t('money.currencies', { returnObjects: true });
  return (
    <SettingsRow
      icon="cash"
      title={own(names, currency) ?? currency}
      detail={
        rate
          ? facts(unbroken(formatRate(rate, currency, format.language)), format.date(cached.date))
          : t('money.noRate', { currency })
      }
      onPress={() => navigation.navigate('Converter', { tripId, startIn: currency })}
    />
  );
}
