import { bboxOf, toLonLat, type Line } from '@sulear/core/geo';
import type { Itinerary } from '@sulear/core/itinerary';
import type { Point } from '@sulear/core/records';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { overlayOf, pointFeature } from '../../../components/map/overlays';
import { TripMap } from '../../../components/map/TripMap';
import type { OverlayLayer } from '../../../platform/map/types';
import { colors, radius } from '../../../theme';

interface ImportMapProps {
  itinerary: Itinerary;
  /** The file's own line, drawn thin under the roads. */
  outline?: Line;
  dots: Point[];
}

const TRACK: OverlayLayer[] = [
  {
    id: 'track',
    type: 'line',
    paint: { 'line-color': colors.onShell, 'line-width': 2, 'line-opacity': 0.55 },
  },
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

export function ImportMap({ itinerary, outline, dots }: ImportMapProps): ReactNode {
  const height = Math.max(150, useWindowDimensions().height * 0.28);
  const drawing = useMemo(() => {
    const { stops } = itinerary;
    const coordinates = outline ?? [];
    const geometry = { type: 'LineString' as const, coordinates };
    const hasLine = coordinates.length > 1;
    const pinned = stops.filter(
      ({ index }) => stops.length <= MAX_PINS || index === 0 || index === stops.length - 1,
    );
    const legs = itinerary.legs.filter(leg => leg.onRoad || !hasLine);
    return {
      itinerary: { ...itinerary, stops: pinned, legs },
      underlays: [
        overlayOf('track', TRACK, hasLine ? [{ type: 'Feature', properties: {}, geometry }] : []),
      ],
      overlays: [
        overlayOf(
          'dots',
          DOTS,
          dots.map(dot => pointFeature(dot)),
        ),
      ],
      focus: bboxOf([...coordinates, ...stops.map(({ stop }) => toLonLat(stop))]),
    };
  }, [itinerary, outline, dots]);

  return (
    <View style={[styles.frame, { height }]}>
      <TripMap {...drawing} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', borderRadius: radius.card } });
