import type { Bbox } from '@sulear/core/geo';
import type { Itinerary } from '@sulear/core/itinerary';
import type { MapRegion } from '@sulear/core/offline-maps';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { tripBounds } from '../../../components/map/camera';
import { TripMap } from '../../../components/map/TripMap';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { colors, size, space } from '../../../theme';
import { coverageOverlay } from './coverage-overlay';
import { CoverageLegend } from './CoverageLegend';
import type { RoadPart } from './use-coverage';

interface CoverageMapProps {
  plan: Itinerary;
  coverage: RoadPart[][];
  offRoute: MapRegion[];
  /** How much of the map's foot the drawer covers. */
  bottom: number;
  focus: Bbox | null;
  onFocus: (focus: Bbox | null) => void;
}

export function CoverageMap({
  plan,
  coverage,
  offRoute,
  bottom,
  focus,
  onFocus,
}: CoverageMapProps): ReactNode {
  const { t } = useTranslation();
  const top = useSafeAreaInsets().top + space.m + size.target;
  const parts = useMemo(() => coverage.flat(), [coverage]);
  const overlay = useMemo(() => coverageOverlay(parts, offRoute), [parts, offRoute]);
  // The overlay draws the known roads, which leaves the pins and the straight lines.
  const rest = useMemo(
    () => ({ stops: plan.stops, legs: plan.legs.filter(leg => !leg.onRoad) }),
    [plan],
  );
  const whole = useMemo(() => tripBounds(plan), [plan]);

  return (
    <>
      <TripMap
        plan={rest}
        covered={{ top, bottom }}
        focus={focus ?? whole}
        overlays={[overlay]}
        onFocus={onFocus}
      />
      <View aria-hidden style={styles.shade}>
        <Svg width="100%" height={top + space.xl}>
          <Defs>
            <LinearGradient id="shade" x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0.55} stopColor={colors.shell} />
              <Stop offset={1} stopColor={colors.shell} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#shade)" />
        </Svg>
      </View>
      <View style={styles.top}>
        <ScreenHeader title={t('offlineMaps.title')} leave="back" />
        {new Set(parts.map(part => part.covered)).size > 1 && <CoverageLegend />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  top: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
});
