import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../../components/ui/Column';
import { EmptyState } from '../../../components/ui/EmptyState';
import { List } from '../../../components/ui/List';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useContentPadding } from '../../../components/ui/use-content-padding';
import { useDeletedTrips, useLibrary, type TripContent } from '../../../data/library';
import { space } from '../../../theme';
import { useMapRegions } from '../store';
import { TripMapsCard } from './TripMapsCard';
import { UpdateCard } from './UpdateCard';
import { useMapsSpace } from './use-maps-space';

/** Every trip's maps, and the space that they take together. */
export function SavedMapsScreen(): ReactNode {
  const { t } = useTranslation();
  const regions = useMapRegions(state => state.regions);
  const used = useMapsSpace();
  const rank = ({ trip }: TripContent): number =>
    Number(regions.some(region => region.tripId === trip.id));
  const trips = Object.values(useLibrary()).sort(
    (a, b) => rank(b) - rank(a) || b.trip.updatedAt - a.trip.updatedAt,
  );
  const deleted = Object.values(useDeletedTrips()).filter(rank);

  return (
    <Screen title={t('offlineMaps.title')} leave="back">
      <List
        data={[...trips, ...deleted]}
        keyExtractor={({ trip }) => trip.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <TripMapsCard key={item.trip.id} content={item} />
          </View>
        )}
        contentContainerStyle={useContentPadding()}
        ListHeaderComponent={
          <>
            <Column gap="s" style={styles.space}>
              <Text variant="cardTitle">{used.words}</Text>
              <ProgressBar label={used.words} share={used.share} />
            </Column>
            <UpdateCard />
          </>
        }
        ListEmptyComponent={<EmptyState icon="map-outline" message={t('offlineMaps.noTrips')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  space: { marginBottom: space.m },
  item: { marginTop: space.s },
});
