import type { Bbox } from '@sulear/core/geo';
import type { Point } from '@sulear/core/records';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { MapCanvas } from '../../platform/map/MapCanvas';
import type { MapCanvasProps, MapView, Overlay } from '../../platform/map/types';
import { colors, space } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { tripBounds } from './camera';
import { MapCredit, roomForCredit } from './MapCredit';
import { MapKey } from './MapKey';
import { routeOverlay } from './route-overlay';
import { detailAt, detailToFrame, strokesOf, type DrawnRoute } from './route-shapes';
import { spotOverlay } from './spot-overlay';
import { pinAt, StopPins, WORLD } from './stop-pins';
import { useCamera } from './use-camera';

interface TripMapProps {
  itinerary: DrawnRoute;
  /** How much of the map's top and bottom other things cover. */
  covered?: { top: number; bottom: number };
  /** What counts as the whole route, when more than the itinerary is drawn. */
  bounds?: Bbox;
  /** What to frame instead of the whole route. The map moves whenever it is a new box. */
  focus?: Bbox | null;
  /** A point that the traveller is deciding about. Left out on a map that never has one. */
  spot?: Point | null;
  /** Drawn between the route and its pins. Always the same ids, with empty data to hide one. */
  overlays?: Overlay[];
  /** Likewise, under the route. */
  underlays?: Overlay[];
  /** An underlay marks road with no fuel, which the key then names. */
  hasFuelGap?: boolean;
  /** They float on the right, over the one that frames the route. */
  buttons?: ReactNode;
  /** Asked for by a tap on a cluster. Without it the map is a still picture. */
  onFocus?: (focus: Bbox | null) => void;
  onView?: (view: MapView) => void;
  /** A pin's feature has a `stopId`. */
  onPress?: MapCanvasProps['onPress'];
}

const BUTTON_ROOM = 36;
const UNSETTLED: MapView = { zoom: 4, bounds: WORLD };

export function TripMap({
  itinerary,
  covered,
  bounds,
  focus = null,
  spot,
  overlays = [],
  underlays = [],
  hasFuelGap = false,
  buttons,
  onFocus,
  onView,
  onPress,
}: TripMapProps): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState(UNSETTLED);
  const { top = 0, bottom = 0 } = covered ?? {};
  const whole = useMemo(() => bounds ?? tripBounds(itinerary), [bounds, itinerary]);
  const detail = view === UNSETTLED ? detailToFrame(whole) : detailAt(view.zoom);
  const isStill = !onFocus;
  const right = isStill ? 0 : BUTTON_ROOM;

  const strokes = useMemo(() => strokesOf(itinerary), [itinerary]);
  const route = useMemo(() => routeOverlay(strokes, detail), [strokes, detail]);
  const pins = useMemo(() => new StopPins(itinerary.stops), [itinerary]);
  // Most edits and pans leave every pin as it was, and the map then has nothing to lay out again.
  const pinsJson = useMemo(() => JSON.stringify(pins.overlayIn(view, right)), [pins, view, right]);
  const pinOverlay = useMemo((): Overlay => JSON.parse(pinsJson), [pinsJson]);
  const marker = useMemo(() => (spot === undefined ? [] : [spotOverlay(spot)]), [spot]);
  const creditRoom = useMemo(() => roomForCredit(view, bottom), [view, bottom]);
  const { camera, hold, release } = useCamera(whole, focus, { top, right, bottom });

  const press: MapCanvasProps['onPress'] = (point, features) => {
    const clusterId = pinAt(features).cluster_id;
    Keyboard.dismiss();
    if (clusterId) {
      return onFocus?.(pins.boundsOfCluster(clusterId));
    }
    hold();
    onPress?.(point, features);
  };

  return (
    <View style={styles.map}>
      <MapCanvas
        label={t('common.map')}
        overlays={[...underlays, route, ...overlays, pinOverlay, ...marker, creditRoom]}
        camera={camera}
        interactive={!isStill}
        onSettle={settled => {
          setView(settled);
          onView?.(settled);
        }}
        onGesture={onFocus && hold}
        onPress={onFocus && press}
      />
      {onFocus && <MapKey strokes={strokes} hasFuelGap={hasFuelGap} bottom={bottom + space.xs} />}
      <View style={[styles.corner, { bottom: bottom + space.xs }]}>
        {!spot && buttons}
        {onFocus && itinerary.stops.length > 0 && !spot && (
          <IconButton
            look="floating"
            icon="fit-to-screen-outline"
            label={t('routeWords.fitRoute')}
            onPress={() => {
              onFocus(null);
              release();
            }}
          />
        )}
        <MapCredit />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.shell },
  corner: {
    position: 'absolute',
    right: space.l,
    alignItems: 'flex-end',
    gap: space.s,
    pointerEvents: 'box-none',
  },
});
