import type { Bbox } from '@sulear/core/geo';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DrawerRest } from '../../../components/map/Drawer';
import { MapWithDrawer } from '../../../components/map/MapWithDrawer';
import { Notice } from '../../../components/ui/Notice';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { Text } from '../../../components/ui/Text';
import { useServerMap } from '../../../data/server-map';
import { space } from '../../../theme';
import type { TripView } from '../../trips';
import { useTripMaps } from '../trip-maps';
import { CoverageMap } from './CoverageMap';
import { MapsNotices } from './MapsNotices';
import { MapsSummary } from './MapsSummary';
import { OffRouteCard } from './OffRouteCard';
import { RegionCard } from './RegionCard';
import { StreetDetailRow } from './StreetDetailRow';
import { UpdateCard } from './UpdateCard';
import { uncoveredKm, useCoverage } from './use-coverage';

export function OfflineMaps(trip: TripView): ReactNode {
  const { t } = useTranslation();
  const { content, itinerary } = trip;
  const maps = useTripMaps(trip);
  const coverage = useCoverage(maps);
  // With no build, the server has not been heard from yet.
  const serverHasMap = useServerMap(({ build, tileBuild }) => !build || tileBuild !== null);
  const listed = maps.stretches.filter(({ region }) => serverHasMap || region);
  const [rest, setRest] = useState<DrawerRest>('middle');
  const [focus, setFocus] = useState<Bbox | null>(null);

  function show(place: Bbox): void {
    setFocus([...place]);
    setRest(rest === 'full' ? 'middle' : rest);
  }

  return (
    <MapWithDrawer
      rest={rest}
      onRest={setRest}
      renderMap={bottom => (
        <CoverageMap
          itinerary={itinerary}
          coverage={coverage}
          offRoute={maps.offRoute}
          bottom={bottom}
          isCovered={rest === 'full'}
          focus={focus}
          onFocus={setFocus}
        />
      )}
      header={
        <MapsSummary
          trip={trip}
          maps={maps}
          uncoveredKm={uncoveredKm(coverage.flat())}
          serverHasMap={serverHasMap}
        />
      }>
      <ScrollContent style={styles.list}>
        {serverHasMap ? (
          <MapsNotices itinerary={itinerary} maps={maps} />
        ) : (
          <Notice tone="warning" message={t('offlineMaps.noMap')} />
        )}
        <UpdateCard />
        {listed.map(map => (
          <RegionCard
            key={map.index}
            trip={trip}
            map={map}
            uncoveredKm={uncoveredKm(coverage[map.index]!)}
            onShow={show}
          />
        ))}
        {listed.length > 1 && <Text variant="caption">{t('offlineMaps.shared')}</Text>}
        {serverHasMap && <StreetDetailRow tripId={content.trip.id} />}
        {maps.offRoute.map(region => (
          <OffRouteCard key={region.countryCode} trip={trip} region={region} onShow={show} />
        ))}
      </ScrollContent>
    </MapWithDrawer>
  );
}

const styles = StyleSheet.create({ list: { paddingTop: space.s, gap: space.s } });
