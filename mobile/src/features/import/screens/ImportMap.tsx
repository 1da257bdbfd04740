import { bboxOf, toLonLat } from '@sulear/core/geo';
import { buildItinerary } from '@sulear/core/itinerary';
import type { ImportedRoute } from '@sulear/core/route-file';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { overlayOf, pointFeature } from '../../../components/map/overlays';
import { TripMap } from '../../../components/map/TripMap';
import type { OverlayLayer } from '../../../platform/map/types';
import { colors, radius } from '../../../theme';
import { previewTrip } from '../../trips';

interface ImportMapProps {
  route: ImportedRoute;
}

const TRACK: OverlayLayer[] = [
  { id: 'track', type: 'line', paint: { 'line-color': colors.onShell, 'line-width': 3 } },
];
const DOTS: OverlayLayer[] = [
  {
    id: 'dots',
    type: 'circle',
    paint: {
      'circle-radius': 3,
      'circle-color': colors.onShell,
      'circle-stroke-color': colors.shell,
      'circle-stroke-width': 1,
    },
  },
];

/** More pins than this would hide the track, so all but the ends become dots. */
const MAX_PINS = 8;

/** The file's own points and track. Roads come once it is a trip. */
export function ImportMap({ route }: ImportMapProps): ReactNode {
  const height = Math.max(150, useWindowDimensions().height * 0.33);
  const drawing = useMemo(() => {
    const { trip, stops } = previewTrip({
      trip: { name: route.format, vehicleType: 'car' },
      stops: route.stops,
    });
    const geometry = { type: 'LineString' as const, coordinates: route.outline };
    const itinerary = buildItinerary(trip, stops, new Map(), []);
    const pinned = itinerary.stops.filter(
      ({ index }) => stops.length <= MAX_PINS || index === 0 || index === stops.length - 1,
    );
    return {
      itinerary: { ...itinerary, stops: pinned, legs: [] },
      overlays: [
        overlayOf(
          'track',
          TRACK,
          route.outline.length > 1 ? [{ type: 'Feature', properties: {}, geometry }] : [],
        ),
        overlayOf(
          'dots',
          DOTS,
          stops.map(stop => pointFeature(stop)),
        ),
      ],
      focus: bboxOf([...route.outline, ...stops.map(toLonLat)]),
    };
  }, [route]);

  return (
    <View style={[styles.frame, { height }]}>
      <TripMap {...drawing} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', borderRadius: radius.card } });
