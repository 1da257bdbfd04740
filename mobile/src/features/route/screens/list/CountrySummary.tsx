import type { Estimate } from '@sulear/core/estimate';
import type { Itinerary, Totals } from '@sulear/core/itinerary';
import type { Decimal } from '@sulear/core/records';
import { memo, type ReactNode } from 'react';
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

interface SummaryLineProps extends Totals {
  /** Without it, the line is the whole trip's. */
  country?: string | null;
  costBRL?: Decimal;
}

// An edit changes the figures of one or two countries.
const SummaryLine = memo(function SummaryLine({
  country,
  costBRL = '0',
  ...totals
}: SummaryLineProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRouteWords();
  return (
    <Column>
      <Row>
        {country !== undefined && <Flag country={country} />}
        <Text variant="cardTitle" grow>
          {country === undefined ? t('route.total') : words.country(country)}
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
});

export function CountrySummary({ itinerary, costs }: CountrySummaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card testID="by-country" style={styles.card}>
      <Text role="heading" variant="section">
        {t('route.byCountry')}
      </Text>
      {itinerary.countries.map(({ countryCode, ...totals }) => (
        <SummaryLine
          key={countryCode}
          {...totals}
          country={countryCode}
          costBRL={costs.countries.find(cost => cost.countryCode === countryCode)?.totalBRL}
        />
      ))}
      {itinerary.countries.length > 1 && (
        <View style={styles.total}>
          <SummaryLine {...itinerary.totals} costBRL={costs.totalBRL} />
        </View>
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
