import type { Feature } from 'geojson';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui/feedback';
import type { MapContext, MapExtra } from '../../trips';
import { useSavedServices, type SavedPlace } from '../saved-places';
import { serviceOverlay } from './service-overlay';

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
