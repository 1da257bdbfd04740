import { RECENTLY_DELETED_DAYS } from '@sulear/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui/EmptyState';
import { List } from '../../../components/ui/List';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useContentPadding } from '../../../components/ui/use-content-padding';
import { useDeletedTrips } from '../../../data/library';
import { DeletedTripCard } from './DeletedTripCard';

/** A delete that is still unsent is the latest. */
const UNSENT = Number.MAX_SAFE_INTEGER;

export function RecentlyDeletedScreen(): ReactNode {
  const { t } = useTranslation();
  const trips = Object.values(useDeletedTrips()).sort(
    (a, b) => (b.erasesAt ?? UNSENT) - (a.erasesAt ?? UNSENT),
  );

  return (
    <Screen title={t('recentlyDeleted.title')} leave="back">
      <List
        data={trips}
        keyExtractor={({ trip }) => trip.id}
        renderItem={({ item }) => <DeletedTripCard key={item.trip.id} deleted={item} />}
        contentContainerStyle={useContentPadding()}
        ListHeaderComponent={
          <Text>{t('recentlyDeleted.help', { days: RECENTLY_DELETED_DAYS })}</Text>
        }
        ListEmptyComponent={
          <EmptyState icon="trash-can-outline" message={t('recentlyDeleted.empty')} />
        }
      />
    </Screen>
  );
}
