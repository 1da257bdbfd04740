import type { Bbox } from '@sulear/core/geo';
import type { Itinerary } from '@sulear/core/itinerary';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MapCanvas } from '../../platform/map/MapCanvas';
import type { MapCanvasProps, Overlay } from '../../platform/map/types';
import { colors, radius, space } from '../../theme';
import { Text } from '../ui/Text';
import { cameraOn, tripBounds } from './camera';
import { routeOverlay } from './route-overlay';
import { StopPins } from './stop-pins';

interface TripMapProps {
  plan: Itinerary;
  /** How much of the map's top and bottom other things cover. */
  covered?: { top: number; bottom: number };
  /** What to frame instead of the whole route. The map moves whenever it is a new box. */
  focus?: Bbox | null;
  /** Drawn between the route and its pins. Always the same ids, with empty data to hide one. */
  overlays?: Overlay[];
  /** Asked for by a tap on a cluster. Without it the map is a still picture. */
  onFocus?: (focus: Bbox | null) => void;
  /** A pin's feature has a `stopId`. */
  onPress?: MapCanvasProps['onPress'];
}

export function TripMap({
  plan,
  covered,
  focus,
  overlays,
  onFocus,
  onPress,
}: TripMapProps): ReactNode {
  const { t } = useTranslation();
  const [zoom, setZoom] = useState(4);
  const { top = 0, bottom = 0 } = covered ?? {};

  const route = useMemo(() => routeOverlay(plan), [plan]);
  const pins = useMemo(() => new StopPins(plan.stops), [plan]);
  const pinOverlays = useMemo(() => pins.overlaysAt(zoom), [pins, zoom]);
  const [west, south, east, north] = useMemo(() => tripBounds(plan), [plan]);
  const whole = useMemo((): Bbox => [west, south, east, north], [west, south, east, north]);
  const framed = focus ?? whole;
  const camera = useMemo(() => cameraOn(framed, top, bottom), [framed, top, bottom]);

  return (
    <View style={styles.map}>
      <MapCanvas
        label={t('common.map')}
        overlays={[route, ...(overlays ?? []), ...pinOverlays]}
        camera={camera}
        interactive={onFocus !== undefined}
        onZoom={level => setZoom(Math.floor(level))}
        onPress={(point, features) => {
          const clusterId = features[0]?.properties?.cluster_id;
          return clusterId
            ? onFocus?.(pins.boundsOfCluster(clusterId))
            : onPress?.(point, features);
        }}
      />
      <Text
        variant="caption"
        color="onShellMuted"
        allowFontScaling={false}
        style={[styles.credit, { bottom: bottom + space.xs }]}>
        © OpenMapTiles © OpenStreetMap
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.shell },
  credit: {
    position: 'absolute',
    right: space.s,
    paddingHorizontal: space.xs,
    borderRadius: radius.badge,
    fontSize: 12,
    pointerEvents: 'none',
    backgroundColor: colors.scrim,
  },
});
