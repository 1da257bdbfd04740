import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { tripBounds } from '../../../components/map/camera';
import { TripMap } from '../../../components/map/TripMap';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { facts, unbroken } from '../../../i18n/route-words';
import { space } from '../../../theme';
import { showTrip, type TripView } from '../../trips';
import type { Stage } from '../stage';

interface TripCoverProps extends TripView {
  stage: Stage;
  hasMap: boolean;
}

/** The map, the trip's name and how far along it is. It opens the trip. */
export function TripCover({
  content: { trip },
  itinerary,
  stage,
  hasMap,
}: TripCoverProps): ReactNode {
  const { t } = useTranslation();
  const tomorrow = stage.kind === 'waiting' ? stage.tomorrow : null;
  const drive = stage.kind === 'today' && stage.isDriving ? stage.day : tomorrow;
  const isAboutADay = 'day' in stage || tomorrow !== null;
  const route = useMemo(
    () =>
      drive
        ? {
            slices: drive.slices,
            stops: [drive.from, ...drive.stops].filter(halt => halt.kind === 'stop'),
          }
        : itinerary,
    [drive, itinerary],
  );
  const [mapHeight, setMapHeight] = useState(0);
  // The map takes the height that the day's rows leave. A new box frames the route in it again.
  const focus = useMemo(() => (mapHeight > 0 ? tripBounds(route) : null), [route, mapHeight]);

  function progress(): string {
    if (stage.kind === 'done') {
      return t('trips.statuses.done');
    }
    if (stage.kind === 'waiting') {
      const status = stage.underWay ? 'active' : 'planning';
      return stage.startsIn > 0
        ? t('home.leavesIn', { count: stage.startsIn })
        : t(`trips.statuses.${status}`);
    }
    return stage.day
      ? t('home.dayOf', { day: stage.day.day, of: itinerary.totals.days })
      : t('trips.statuses.active');
  }

  return (
    <Touchable onPress={() => showTrip(trip.id)} style={styles.cover}>
      {hasMap && (
        <View
          aria-hidden
          onLayout={event => setMapHeight(event.nativeEvent.layout.height)}
          style={styles.map}>
          <View style={StyleSheet.absoluteFill}>
            <TripMap itinerary={route} focus={focus} />
          </View>
        </View>
      )}
      {isAboutADay ? (
        <Text variant="section" style={styles.words}>
          {facts(trip.name, unbroken(progress()))}
        </Text>
      ) : (
        <View style={styles.words}>
          <Text variant="section">{progress()}</Text>
          <Text variant="drawerTitle">{trip.name}</Text>
          {itinerary.legs.length === 0 && <Text>{t('home.addStops')}</Text>}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cover: { flexGrow: 1 },
  map: { flexGrow: 1, minHeight: 120, margin: -1, pointerEvents: 'none' },
  words: { rowGap: space.xs, padding: space.l, paddingBottom: space.s },
});
