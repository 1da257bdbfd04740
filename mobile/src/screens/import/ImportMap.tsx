import { bboxOf, toLonLat } from '@sulear/core/geo';
import { itinerary } from '@sulear/core/itinerary';
import type { ImportedRoute } from '@sulear/core/route-file';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TripMap } from '../../components/map/TripMap';
import type { Overlay } from '../../platform/map/types';
import { previewTrip } from '../../stores/trips';
import { colors, radius } from '../../theme';

interface ImportMapProps {
  route: ImportedRoute;
}

/** The file's own points and track. Roads come once it is a trip. */
export function ImportMap({ route }: ImportMapProps): ReactNode {
  const height = Math.max(150, useWindowDimensions().height * 0.33);
  const drawing = useMemo(() => {
    const { trip, stops } = previewTrip({
      trip: { name: route.format, vehicleType: 'car' },
      stops: route.stops,
    });
    const geometry = { type: 'LineString' as const, coordinates: route.outline };
    const track: Overlay = {
      id: 'track',
      data: {
        type: 'FeatureCollection',
        features: route.outline.length > 1 ? [{ type: 'Feature', properties: {}, geometry }] : [],
      },
      layers: [
        { id: 'track', type: 'line', paint: { 'line-color': colors.onShell, 'line-width': 3 } },
      ],
    };
    return {
      plan: { ...itinerary(trip, stops, new Map(), []), legs: [] },
      overlays: [track],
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
