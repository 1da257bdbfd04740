import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { stopName } from '../../../../components/trips/stop-name';
import { Badge } from '../../../../components/ui/Badge';
import { Column } from '../../../../components/ui/Column';
import { Row } from '../../../../components/ui/Row';
import { Text } from '../../../../components/ui/Text';
import { useFormat } from '../../../../i18n/format';
import { facts, useRouteWords } from '../../../../i18n/route-words';
import { space } from '../../../../theme';
import { useIsAtSea } from '../../../places';
import type { StopOnRoute } from './route-items';

export function StopSummary({ planned, isLast, offRoadKm }: StopOnRoute): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRouteWords();
  const { index, nights, daysLate, reached, stop } = planned;
  const role = index === 0 ? 'start' : isLast ? 'end' : 'driveThrough';
  const atSea = useIsAtSea(stop);
  const warnings = [
    atSea && t('route.atSea'),
    daysLate > 0 && t('route.late', { count: daysLate }),
    offRoadKm && t('route.offRoad', { km: format.km(offRoadKm) }),
  ].filter(warning => typeof warning === 'string');

  return (
    <Column grow>
      <Text variant="cardTitle" numberOfLines={2} testID="stop-name">
        {stopName(planned)}
      </Text>
      <Text variant="caption">
        {facts(
          words.when(planned),
          nights > 0 ? t('common.nights', { count: nights }) : t(`route.${role}`),
          reached && t('route.reached'),
          stop.plannedDate && t('route.pinned', { day: format.day(stop.plannedDate) }),
        )}
      </Text>
      {stop.note ? (
        <Text variant="caption" color="body" numberOfLines={1}>
          {stop.note}
        </Text>
      ) : null}
      {warnings.length > 0 && (
        <Row wrap style={styles.warnings}>
          {warnings.map(warning => (
            <Badge key={warning} tone="warning" label={warning} />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ warnings: { marginTop: space.xs } });
