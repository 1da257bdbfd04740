import { useNavigation } from '@react-navigation/native';
import type { Forecast } from '@sulear/core/estimate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/ui/Column';
import { Flag } from '../../../components/ui/Flag';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { TallyRow } from './forecast/TallyRow';

interface CountryChartProps {
  tripId: string;
  forecast: Forecast;
}

export function CountryChart({ tripId, forecast: { countries } }: CountryChartProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Column>
      {countries.size === 0 && <Text>{t('estimate.noRoute')}</Text>}
      {[...countries].map(([countryCode, tally]) => (
        <TallyRow
          key={countryCode}
          emblem={<Flag country={countryCode} />}
          name={countryCode ? format.country(countryCode) : t('forecast.noCountry')}
          tally={tally}
          among={[...countries.values()]}
          onPress={() => navigation.navigate('CountryEstimate', { tripId, countryCode })}
        />
      ))}
    </Column>
  );
}
