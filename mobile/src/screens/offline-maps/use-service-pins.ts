import { MAP_FONTS } from '@sulear/core/contract';
import { toLonLat } from '@sulear/core/geo';
import type { Feature } from 'geojson';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Overlay, OverlayLayer } from '../../platform/map/types';
import { showToast } from '../../stores/feedback';
import { useSavedServices, type SavedPlace } from '../../stores/saved-places';
import { colors } from '../../theme';
import type { MapContext, MapExtra } from '../trip-detail/map-extra';

const LAYERS: OverlayLayer[] = [
  {
    id: 'service',
    type: 'symbol',
    minzoom: 7,
    layout: {
      'icon-image': ['get', 'kind'],
      // A city's hundreds of stations must leave room for its name and roads.
      'icon-padding': 10,
      'text-field': ['step', ['zoom'], '', 12, ['get', 'name']],
      'text-font': [MAP_FONTS.regular],
      'text-size': 12,
      'text-anchor': 'top',
      'text-offset': [0, 1],
      'text-optional': true,
    },
    paint: {
      'text-color': colors.onShellMuted,
      'text-halo-color': colors.shell,
      'text-halo-width': 1,
    },
  },
];

function serviceOverlay(services: SavedPlace[]): Overlay {
  const features = services.map((place, service): Feature => ({
    type: 'Feature',
    properties: { service, kind: place.kind, name: place.name },
    geometry: { type: 'Point', coordinates: toLonLat(place) },
  }));
  return { id: 'services', data: { type: 'FeatureCollection', features }, layers: LAYERS };
}

/** The saved fuel and campsites on the trip's map. A tap names one and, on the route, offers it. */
export function useServicePins({ content, segment }: MapContext): MapExtra {
  const { t } = useTranslation();
  const services = useSavedServices(content.trip.id);
  const overlay = useMemo(() => serviceOverlay(services ?? []), [services]);

  function placeAt(features: Feature[]): SavedPlace | undefined {
    const place = features.map(({ properties }) => services?.[properties?.service]).find(Boolean);
    return place && { ...place, name: place.name || t(`places.kinds.${place.kind}`) };
  }

  function tellName(features: Feature[]): boolean {
    const place = placeAt(features);
    if (place) {
      showToast({ message: place.name });
    }
    return place !== undefined;
  }

  return { overlays: [overlay], ...(segment === 'route' ? { placeAt } : { onPress: tellName }) };
}
