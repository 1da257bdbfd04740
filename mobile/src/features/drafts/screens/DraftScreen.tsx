import { StackActions, useNavigation } from '@react-navigation/native';
import type { Bbox } from '@sulear/core/geo';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DrawerRest } from '../../../components/map/Drawer';
import { DrawerTitle } from '../../../components/map/DrawerTitle';
import { MapWithDrawer } from '../../../components/map/MapWithDrawer';
import { TripMap } from '../../../components/map/TripMap';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { attempt } from '../../../components/ui/feedback';
import { List } from '../../../components/ui/List';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { Text } from '../../../components/ui/Text';
import { useContentPadding } from '../../../components/ui/use-content-padding';
import { facts, useRouteWords } from '../../../i18n/route-words';
import { colors, size } from '../../../theme';
import { showTrip } from '../../trips';
import {
  createTripFromDraft,
  editDraftStops,
  useDraft,
  useDraftItinerary,
  type AiDraft,
} from '../store';
import { DraftLeg } from './DraftLeg';
import { DraftNotes } from './DraftNotes';
import { DraftStopCard } from './DraftStopCard';

export function DraftScreen(): ReactNode {
  const draft = useDraft(state => state.kept);
  return draft && <DraftView draft={draft} />;
}

interface DraftViewProps {
  draft: AiDraft;
}

function DraftView({ draft }: DraftViewProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const words = useRouteWords();
  const top = useSafeAreaInsets().top + size.tabBar;
  const [rest, setRest] = useState<DrawerRest>('middle');
  const [focus, setFocus] = useState<Bbox | null>(null);
  const itinerary = useDraftItinerary(draft);
  const creation = useMutation({ mutationFn: () => attempt(create()) });
  const hasStops = draft.stops.length > 0;

  async function create(): Promise<void> {
    const trip = await createTripFromDraft(draft);
    if (trip) {
      navigation.dispatch(StackActions.popTo('NewDraft'));
      showTrip(trip.id);
    }
  }

  return (
    <MapWithDrawer
      rest={rest}
      onRest={setRest}
      renderMap={bottom => (
        <>
          <TripMap
            itinerary={itinerary}
            covered={{ top, bottom }}
            focus={focus}
            onFocus={setFocus}
          />
          <View aria-hidden={rest === 'full'} style={styles.title}>
            <ScreenHeader title={t('drafts.suggestion')} leave="back" />
          </View>
        </>
      )}
      header={
        <>
          <DrawerTitle>
            <Text role="heading" variant="button" numberOfLines={2}>
              {draft.response.name}
            </Text>
            <Text variant="caption">
              {hasStops
                ? facts(
                    words.travel(itinerary.totals),
                    t('common.days', { count: itinerary.totals.days }),
                  )
                : t('common.stops', { count: 0 })}
            </Text>
          </DrawerTitle>
          <Button
            small
            icon="check"
            label={t('trips.createTrip')}
            disabled={!hasStops}
            busy={creation.isPending}
            onPress={() => creation.mutate()}
          />
        </>
      }>
      <List
        data={itinerary.stops}
        keyExtractor={({ stop }) => stop.id}
        contentContainerStyle={useContentPadding()}
        ListHeaderComponent={hasStops ? <DraftNotes draft={draft.response} /> : null}
        ListEmptyComponent={
          <EmptyState icon="map-marker-path" message={t('drafts.emptied')}>
            <Button
              look="outline"
              label={t('drafts.restore')}
              onPress={() => attempt(editDraftStops(() => draft.response.stops))}
            />
          </EmptyState>
        }
        renderItem={({ item, index }) => {
          const leg = itinerary.legs[index];
          return (
            <>
              <DraftStopCard planned={item} stop={draft.stops[index]!} />
              {leg && <DraftLeg leg={leg} days={itinerary.days} />}
            </>
          );
        }}
      />
    </MapWithDrawer>
  );
}

const styles = StyleSheet.create({
  title: { position: 'absolute', left: 0, right: 0, backgroundColor: colors.scrim },
});
