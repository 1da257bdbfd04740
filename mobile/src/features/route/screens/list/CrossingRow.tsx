import type { Row as PlanRow } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Rail } from '../../../../components/trips/Rail';
import { Row } from '../../../../components/ui/Row';
import { Text } from '../../../../components/ui/Text';
import { useFormat } from '../../../../i18n/format';
import { facts, useRouteWords } from '../../../../i18n/route-words';
import { colors } from '../../../../theme';

interface CrossingRowProps {
  crossing: Extract<PlanRow, { kind: 'border' | 'ferry' }>;
}

export function CrossingRow({ crossing }: CrossingRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRouteWords();
  const isFerry = crossing.kind === 'ferry';
  // On a straight line, nobody knows where the border falls.
  const border = crossing.leg.onRoad
    ? t('route.borderAfter', { km: format.km(crossing.afterKm) })
    : t('route.border');
  return (
    <Rail testID={crossing.kind} icon={isFerry ? 'ferry' : 'boom-gate-outline'}>
      <Row>
        <Row wrap style={styles.words}>
          <Text variant="strong">
            {isFerry ? t('route.ferry', { km: format.km(crossing.km) }) : border}
          </Text>
          <Text variant="caption">
            {facts(isFerry && format.duration(crossing.minutes), words.wait(crossing.waitMinutes))}
          </Text>
        </Row>
        {!isFerry && (
          <View aria-hidden style={styles.border}>
            <Svg width="100%" height={2}>
              <Line x1={0} y1={1} x2="100%" y2={1} stroke={colors.outline} strokeDasharray="4 4" />
            </Svg>
          </View>
        )}
      </Row>
    </Rail>
  );
}

const styles = StyleSheet.create({ words: { flexShrink: 1 }, border: { flex: 1 } });
