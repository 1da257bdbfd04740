import type { Bbox } from '@sulear/core/geo';
import type { Itinerary } from '@sulear/core/itinerary';
import type { MapRegion } from '@sulear/core/offline-maps';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { tripBounds } from '../../../components/map/camera';
import { detailAt, detailToFrame } from '../../../components/map/route-shapes';
import { TripMap } from '../../../components/map/TripMap';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { colors, size, space } from '../../../theme';
import { coverageOverlay } from './coverage-overlay';
import { CoverageLegend } from './CoverageLegend';
import type { RoadRange } from './use-coverage';

interface CoverageMapProps {
  itinerary: Itinerary;
  coverage: RoadRange[][];
  offRoute: MapRegion[];
  /** How much of the map's foot the drawer covers. */
  bottom: number;
  /** The drawer is raised over all of it. */
  isCovered: boolean;
  focus: Bbox | null;
  onFocus: (focus: Bbox | null) => void;
}

export function CoverageMap({
  itinerary,
  coverage,
  offRoute,
  bottom,
  isCovered,
  focus,
  onFocus,
}: CoverageMapProps): ReactNode {
  const { t } = useTranslation();
  const top = useSafeAreaInsets().top + space.m + size.target;
  const ranges = useMemo(() => coverage.flat(), [coverage]);
  const whole = useMemo(() => tripBounds(itinerary), [itinerary]);
  const [detail, setDetail] = useState(detailToFrame(whole));
  const overlay = useMemo(
    () => coverageOverlay(ranges, offRoute, detail),
    [ranges, offRoute, detail],
  );
  // The overlay draws the known roads, which leaves the pins and the straight lines.
  const rest = useMemo(
    () => ({ stops: itinerary.stops, legs: itinerary.legs.filter(leg => !leg.onRoad) }),
    [itinerary],
  );

  return (
    <>
      <TripMap
        itinerary={rest}
        covered={{ top, bottom }}
        focus={focus ?? whole}
        overlays={[overlay]}
        onFocus={onFocus}
        onView={({ zoom }) => setDetail(detailAt(zoom))}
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
      <View aria-hidden={isCovered} style={styles.top}>
        <ScreenHeader title={t('offlineMaps.title')} leave="back" />
        {new Set(ranges.map(range => range.covered)).size > 1 && <CoverageLegend />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  top: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
});
