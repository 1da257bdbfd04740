import type { Estimate } from '@sulear/core/estimate';
import type { Itinerary, Totals } from '@sulear/core/itinerary';
import type { Decimal } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/ui/Card';
import { Column } from '../../../../components/ui/Column';
import { Flag } from '../../../../components/ui/Flag';
import { Row } from '../../../../components/ui/Row';
import { Text } from '../../../../components/ui/Text';
import { useFormat } from '../../../../i18n/format';
import { facts, unbroken, useRouteWords } from '../../../../i18n/route-words';
import { colors, space } from '../../../../theme';

interface CountrySummaryProps {
  itinerary: Itinerary;
  costs: Estimate;
}

export function CountrySummary({ itinerary, costs }: CountrySummaryProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRouteWords();

  const line = (
    name: string,
    totals: Totals,
    costBRL: Decimal = '0',
    flag?: ReactNode,
  ): ReactNode => (
    <Column key={name}>
      <Row>
        {flag}
        <Text variant="cardTitle" grow>
          {name}
        </Text>
        {Number(costBRL) > 0 && <Text variant="strong">{format.wholeMoney(costBRL)}</Text>}
      </Row>
      <Text variant="caption">
        {facts(
          words.travel(totals),
          totals.nights > 0 && unbroken(t('common.nights', { count: totals.nights })),
        )}
      </Text>
      {totals.gravelKm + totals.waitMinutes + totals.ferryKm > 0 && (
        <Text variant="caption">
          {facts(
            words.gravel(totals),
            totals.ferryKm > 0 && t('route.byFerry', { km: format.km(totals.ferryKm) }),
            words.wait(totals.waitMinutes),
          )}
        </Text>
      )}
    </Column>
  );

  return (
    <Card testID="by-country" style={styles.card}>
      <Text role="heading" variant="section">
        {t('route.byCountry')}
      </Text>
      {itinerary.countries.map(({ countryCode, ...totals }) =>
        line(
          words.country(countryCode),
          totals,
          costs.countries.find(cost => cost.countryCode === countryCode)?.totalBRL,
          <Flag country={countryCode} />,
        ),
      )}
      {itinerary.countries.length > 1 && (
        <View style={styles.total}>{line(t('route.total'), itinerary.totals, costs.totalBRL)}</View>
      )}
      {Number(costs.totalBRL) > 0 && (
        <Text variant="caption">{t(costs.fuel ? 'route.costsNote' : 'route.lodgingOnlyNote')}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.m },
  total: { paddingTop: space.m, borderTopWidth: 1, borderColor: colors.hairline },
});
