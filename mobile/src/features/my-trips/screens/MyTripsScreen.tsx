import { useNavigation } from '@react-navigation/native';
import { statusOf } from '@sulear/core/itinerary';
import type { TripStatus } from '@sulear/core/records';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { List } from '../../../components/ui/List';
import { Row } from '../../../components/ui/Row';
import { Screen } from '../../../components/ui/Screen';
import { SettingsRow } from '../../../components/ui/SettingsRow';
import { useContentPadding } from '../../../components/ui/use-content-padding';
import { useDeletedTrips, useLibrary, type TripContent } from '../../../data/library';
import { useToday } from '../../../platform/today';
import { space } from '../../../theme';
import { Invitations } from '../../companions';
import { startImport } from '../../import';
import { useAwaitsFirstSync } from '../../sync';
import { showRecentlyDeleted } from '../../trips';
import { TripCard } from './TripCard';

const RANK: Record<TripStatus, number> = { active: 0, planning: 1, done: 2 };

function ListHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Row wrap style={styles.actions}>
        <Button
          small
          icon="plus"
          label={t('trips.newTrip')}
          onPress={() => navigation.navigate('TripForm')}
          style={styles.action}
        />
        <Button
          small
          look="outline"
          icon="file-import-outline"
          label={t('routeFiles.import')}
          onPress={startImport}
          style={styles.action}
        />
        <Button
          small
          look="outline"
          icon="content-paste"
          label={t('paste.title')}
          onPress={() => navigation.navigate('Paste')}
          style={styles.action}
        />
      </Row>
      <Invitations cardStyle={styles.invitation} />
    </>
  );
}

// The list redraws every card when this is a new function, and it lies under each open trip.
const renderTrip = ({ item }: { item: TripContent }): ReactElement => (
  <TripCard key={item.trip.id} content={item} />
);

export function MyTripsScreen(): ReactNode {
  const { t } = useTranslation();
  const library = useLibrary();
  const deletedCount = useDeletedTrips(deleted => Object.keys(deleted).length);
  const whyEmpty = useAwaitsFirstSync() ? t('sync.awaitsFirst') : t('trips.empty');
  const today = useToday();
  const trips = useMemo(
    () =>
      Object.values(library)
        .map(content => ({ content, rank: RANK[statusOf(content, today)] }))
        .sort((a, b) => a.rank - b.rank || b.content.trip.updatedAt - a.content.trip.updatedAt)
        .map(({ content }) => content),
    [library, today],
  );

  return (
    <Screen title={t('trips.title')}>
      <List
        data={trips}
        keyExtractor={({ trip }) => trip.id}
        renderItem={renderTrip}
        contentContainerStyle={useContentPadding()}
        ListHeaderComponent={ListHeader}
        ListEmptyComponent={<EmptyState icon="map-marker-path" message={whyEmpty} />}
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={
          deletedCount > 0 ? (
            <SettingsRow
              icon="trash-can-outline"
              title={t('recentlyDeleted.title')}
              detail={t('recentlyDeleted.trips', { count: deletedCount })}
              onPress={showRecentlyDeleted}
            />
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { rowGap: space.s },
  action: { flexGrow: 1 },
  invitation: { marginTop: space.m },
  footer: { marginTop: space.s, paddingHorizontal: space.l },
});
