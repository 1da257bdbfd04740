import { NOTABLE_GRAVEL_KM, type Stretch } from '@sulear/core/itinerary';
import type { Decimal } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Flag } from '../../../../components/ui/Flag';
import { Row } from '../../../../components/ui/Row';
import { Text } from '../../../../components/ui/Text';
import { useFormat } from '../../../../i18n/format';
import { facts, unbroken, useRouteWords } from '../../../../i18n/route-words';
import { space } from '../../../../theme';

interface StretchHeaderProps {
  stretch: Stretch;
  costBRL: Decimal;
}

export function StretchHeader({ stretch, costBRL }: StretchHeaderProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRouteWords();
  const { countryCode, minutes, nights, stops } = stretch;
  return (
    <Row wrap spread testID="stretch" style={styles.header}>
      <Row style={styles.country}>
        <Flag country={countryCode} />
        <Text role="heading" variant="section" color="heading">
          {words.country(countryCode)}
        </Text>
      </Row>
      <Text variant="caption">
        {facts(
          minutes > 0 && words.travel(stretch),
          stretch.gravelKm >= NOTABLE_GRAVEL_KM && words.gravel(stretch),
          nights > 0
            ? unbroken(t('common.nights', { count: nights }))
            : stops.length === 0 && t('route.transit'),
          Number(costBRL) > 0 && format.wholeMoney(costBRL),
        )}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { rowGap: 0, paddingVertical: space.s },
  country: { maxWidth: '100%' },
});
