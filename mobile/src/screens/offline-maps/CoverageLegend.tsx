import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../components/ui/Column';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { colors, radius, space } from '../../theme';
import { COVERAGE_COLORS } from './coverage-overlay';

export function CoverageLegend(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column aria-hidden style={styles.legend}>
      {(['covered', 'uncovered'] as const).map(kind => (
        <Row key={kind}>
          <View style={[styles.line, { backgroundColor: COVERAGE_COLORS[kind] }]} />
          <Text variant="small" color="onShellMuted">
            {t(`offlineMaps.legend.${kind}`)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  legend: {
    alignSelf: 'flex-start',
    marginLeft: space.l,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.badge,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  line: { width: space.l, height: space.xs, borderRadius: radius.pill },
});
