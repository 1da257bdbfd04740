import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import type { Stroke } from './route-shapes';

interface MapKeyProps {
  strokes: Stroke[];
  hasFuelGap: boolean;
  bottom: number;
}

const SAMPLES = [
  { look: 'gravel', pieces: 1 },
  { look: 'ferry', pieces: 3 },
  { look: 'approximate', pieces: 2 },
] as const;
const FUEL_GAP = { look: 'fuelGap', pieces: 1 } as const;

/** Less of the route than this is too short to see. */
const VISIBLE_SHARE = 0.01;

/** Names the lines that are not plain road. A route with none has no key. */
export function MapKey({ strokes, hasFuelGap, bottom }: MapKeyProps): ReactNode {
  const { t } = useTranslation();
  const visibleKm = sumBy(strokes, stroke => stroke.km) * VISIBLE_SHARE;
  const shown = SAMPLES.filter(
    ({ look }) => sumBy(strokes, stroke => (stroke.look === look ? stroke.km : 0)) > visibleKm,
  );
  return (
    <View aria-hidden testID="map-key" style={[styles.key, { bottom }]}>
      {(hasFuelGap ? [FUEL_GAP, ...shown] : shown).map(({ look, pieces }) => (
        <Row key={look} gap="xs" style={styles.entry}>
          <View style={styles.sample}>
            {Array.from({ length: pieces }, (_, piece) => (
              <View key={piece} style={styles[look]} />
            ))}
          </View>
          <Text variant="small" color="onShellMuted" allowFontScaling={false}>
            {t(`routeWords.looks.${look}`)}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    position: 'absolute',
    left: space.l,
    borderRadius: radius.badge,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  entry: { paddingHorizontal: space.xs, paddingVertical: 1 },
  sample: { flexDirection: 'row', justifyContent: 'space-between', width: space.l },
  gravel: {
    flex: 1,
    height: 6,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.warningOnShell,
  },
  fuelGap: { flex: 1, height: 8, borderRadius: radius.pill, backgroundColor: colors.warning },
  ferry: { width: 3.5, height: 3.5, borderRadius: radius.pill, backgroundColor: colors.onShell },
  approximate: { width: 6, height: 3, backgroundColor: colors.warningOnShell },
});
