import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { radius, size, space } from '../../../theme';
import { COVERAGE_COLORS } from './coverage-overlay';

export function CoverageLegend(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="l" aria-hidden style={styles.legend}>
      {(['covered', 'uncovered'] as const).map(kind => (
        <Row key={kind}>
          <View style={[styles.line, { backgroundColor: COVERAGE_COLORS[kind] }]} />
          <Text variant="small" color="onShellMuted">
            {t(`offlineMaps.legend.${kind}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // A subtitle, clear of the part of the map that the route is framed in.
  legend: { marginTop: -space.gutter, marginLeft: size.target + space.m, pointerEvents: 'none' },
  line: { width: space.l, height: space.xs, borderRadius: radius.pill },
});
