import { useNavigation } from '@react-navigation/native';
import { MAP_FONTS } from '@sulear/core/contract';
import type { Lodging } from '@sulear/core/records';
import { useMemo } from 'react';
import { overlayOf, pointFeature } from '../../../components/map/overlays';
import type { Overlay, OverlayLayer } from '../../../platform/map/types';
import { colors } from '../../../theme';
import type { MapContext, MapExtra } from '../../trips';

// The halo is wider than a stop's pin, so an entry at a stop shows round it.
const LAYERS: OverlayLayer[] = [
  {
    id: 'lodging-halo',
    type: 'circle',
    paint: { 'circle-radius': 18, 'circle-color': colors.onShell, 'circle-opacity': 0.28 },
  },
  {
    id: 'lodging-dot',
    type: 'circle',
    paint: {
      'circle-radius': 5,
      'circle-color': colors.onShell,
      'circle-stroke-color': colors.shell,
      'circle-stroke-width': 2,
    },
  },
  {
    id: 'lodging-name',
    type: 'symbol',
    minzoom: 7,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [MAP_FONTS.regular],
      'text-size': 12,
      'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
      'text-radial-offset': 1.7,
    },
    paint: {
      'text-color': colors.onShell,
      'text-halo-color': colors.shell,
      'text-halo-width': 1.5,
    },
  },
];

function overlaysOf(lodgings: Lodging[]): Overlay[] {
  const pins = lodgings.map(lodging =>
    pointFeature(lodging, { lodgingId: lodging.id, name: lodging.name }),
  );
  return [overlayOf('lodgings', LAYERS, pins)];
}

/** On the Lodging segment, the map shows each entry, and a tap on one opens it. */
export function useLodgingPins({ content: { trip, lodgings }, segment }: MapContext): MapExtra {
  const navigation = useNavigation();
  const shown = segment === 'lodging';
  return {
    overlays: useMemo(() => overlaysOf(shown ? lodgings : []), [shown, lodgings]),
    onPress: features => {
      const lodgingId = features.map(feature => feature.properties?.lodgingId).find(Boolean);
      if (lodgingId) {
        navigation.navigate('LodgingForm', { tripId: trip.id, lodgingId });
      }
      return Boolean(lodgingId);
    },
  };
}
