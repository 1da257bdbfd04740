import { isSameValue } from '@sulear/core/records';
import type { SavedPlace } from '@sulear/core/routing';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Feature } from 'geojson';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui/feedback';
import { useNetwork } from '../../../data/network';
import type { MapView, Overlay } from '../../../platform/map/types';
import { useSavedRoads } from '../../saved-roads';
import type { MapContext, MapExtra } from '../../trips';
import { readScenery, sightOf, type Scenery, type Sight } from '../saved-scenery';
import { useMapRegions } from '../store';
import { savedRoadsOverlay } from './saved-roads-overlay';
import { serviceOverlay } from './service-overlay';

const NOTHING: Scenery = { services: [], roads: [], towns: [] };

interface SceneryInSight {
  /** The saved roads and towns, where the map has no tiles. */
  underlay: Overlay;
  services: SavedPlace[];
  onView: (view: MapView) => void;
}

export function useSceneryInSight(): SceneryInSight {
  const [sight, setSight] = useState<Sight | null>(null);
  const lacksTiles = useNetwork(({ online, weak }) => sight !== null && (!online || weak));
  const roadsId = useSavedRoads(({ id }) => id);
  const regionCount = useMapRegions(({ regions }) => regions.length);
  const { services, roads, towns } =
    useQuery({
      queryKey: ['savedScenery', sight, lacksTiles, roadsId, regionCount],
      queryFn: () => (sight ? readScenery(sight, lacksTiles) : NOTHING),
      placeholderData: keepPreviousData,
      staleTime: Infinity,
      gcTime: 0,
      structuralSharing: false,
    }).data ?? NOTHING;
  const underlay = useMemo(() => savedRoadsOverlay(roads, towns), [roads, towns]);

  function onView(view: MapView): void {
    const next = sightOf(view);
    setSight(last => (isSameValue(last, next) ? last : next));
  }

  return { underlay, services, onView };
}

/** The trip's map also has the fuel and campsites. A tap names one and, on the route, offers it. */
export function useSavedScenery({ segment }: MapContext): MapExtra {
  const { t } = useTranslation();
  const { underlay, services, onView } = useSceneryInSight();
  const overlay = useMemo(() => serviceOverlay(services), [services]);

  function placeAt(features: Feature[]): SavedPlace | undefined {
    const place = features.map(({ properties }) => services[properties?.service]).find(Boolean);
    return place && { ...place, name: place.name || t(`places.kinds.${place.kind}`) };
  }

  function tellName(features: Feature[]): boolean {
    const place = placeAt(features);
    if (place) {
      showToast({ message: place.name });
    }
    return place !== undefined;
  }

  return {
    overlays: [overlay],
    underlays: [underlay],
    onView,
    ...(segment === 'route' ? { placeAt } : { onPress: tellName }),
  };
}
