import { useNavigation } from '@react-navigation/native';
import { straightLineKm } from '@sulear/core/geo';
import { routeStops, statusOf } from '@sulear/core/itinerary';
import type { Stop, Trip } from '@sulear/core/records';
import { maxBy } from 'es-toolkit/array/maxBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { VEHICLE_ICONS } from '../../../components/trips/VehicleField';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { attempt } from '../../../components/ui/feedback';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Row';
import { SwipeToDelete } from '../../../components/ui/SwipeToDelete';
import { Text } from '../../../components/ui/Text';
import type { TripContent } from '../../../data/library';
import { useStanding, type Standing } from '../../../data/sharing';
import { useFormat } from '../../../i18n/format';
import { facts } from '../../../i18n/route-words';
import { useToday } from '../../../platform/today';
import { space } from '../../../theme';
import { confirmAndLeave, useMembers } from '../../companions';
import { confirmAndDiscardCopy } from '../../sync';
import { confirmAndDeleteTrip, showTrip } from '../../trips';

interface TripCardProps {
  content: TripContent;
}

const ON_SWIPE: Record<Standing, (trip: Trip) => Promise<unknown>> = {
  maker: confirmAndDeleteTrip,
  heir: confirmAndDeleteTrip,
  companion: confirmAndLeave,
  former: confirmAndDiscardCopy,
};

/** The two ends, and between them the farthest stop of a round trip. */
function outline(stops: Stop[]): string[] {
  const [first, ...rest] = stops;
  const last = rest.pop();
  if (!first?.name || !last?.name) {
    return [];
  }
  const turn = first.name === last.name ? maxBy(rest, stop => straightLineKm(first, stop)) : null;
  return turn?.name ? [first.name, turn.name, last.name] : [first.name, last.name];
}

export function TripCard({ content: { trip, stops } }: TripCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const route = routeStops(stops);
  const names = outline(route);
  const status = statusOf({ trip, stops }, useToday());
  const standing = useStanding(trip.id);
  const people = useMembers(trip.id).length;

  return (
    <View style={styles.place}>
      <SwipeToDelete
        icon={standing === 'companion' ? 'exit-to-app' : undefined}
        onDelete={() => attempt(ON_SWIPE[standing](trip))}>
        {swiping => (
          <>
            <Card testID="trip" onPress={() => swiping || showTrip(trip.id)}>
              <Text variant="button" style={styles.name}>
                {trip.name}
              </Text>
              {names.length > 0 && <Text numberOfLines={2}>{names.join(' → ')}</Text>}
              <Text variant="caption">
                {facts(
                  trip.startDate && format.date(trip.startDate),
                  t('common.stops', { count: route.length }),
                )}
              </Text>
              <Row wrap>
                <Badge
                  label={t(`trips.statuses.${status}`)}
                  tone={status === 'active' ? 'strong' : 'neutral'}
                />
                <Badge
                  label={t(`common.vehicles.${trip.vehicleType}`)}
                  icon={VEHICLE_ICONS[trip.vehicleType]}
                />
                {people > 1 && (
                  <Badge
                    label={t('companions.people', { count: people })}
                    icon="account-multiple-outline"
                  />
                )}
                {standing === 'former' && <Badge label={t('companions.former')} tone="warning" />}
              </Row>
            </Card>
            <IconButton
              icon="pencil-outline"
              color="muted"
              label={t('trips.editNamed', { name: trip.name })}
              onPress={() => navigation.navigate('TripForm', { tripId: trip.id })}
              style={styles.edit}
            />
          </>
        )}
      </SwipeToDelete>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { marginTop: space.m },
  name: { marginRight: space.xxl, marginBottom: -space.xs },
  edit: { position: 'absolute', top: 6, right: 6 },
});
