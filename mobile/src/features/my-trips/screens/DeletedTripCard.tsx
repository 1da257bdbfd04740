import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { attempt } from '../../../components/ui/feedback';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useBusy } from '../../../components/ui/use-busy';
import { useDeletedTrips, type DeletedTrip } from '../../../data/library';
import { useStanding } from '../../../data/sharing';
import { facts } from '../../../i18n/route-words';
import { space } from '../../../theme';
import { LeaveButton, useMembers } from '../../companions';
import { KeptMapsRow } from '../../offline-maps';
import { daysUntilErased } from '../../sync';
import { restoreAndTell, showMyTrips } from '../../trips';
import { confirmAndEraseTrip } from '../actions';

interface DeletedTripCardProps {
  deleted: DeletedTrip;
}

const FEW_DAYS = 3;

export function DeletedTripCard({ deleted }: DeletedTripCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [erasing, whileErasing] = useBusy();
  const { trip, stops, expenses, unseenWork } = deleted;
  const { name } = trip;
  const days = daysUntilErased(deleted);
  const standing = useStanding(trip.id);
  const [owner] = useMembers(trip.id);

  async function erase(): Promise<void> {
    await whileErasing(confirmAndEraseTrip(deleted));
    if (Object.keys(useDeletedTrips.getState()).length === 0 && navigation.isFocused()) {
      showMyTrips();
    }
  }

  return (
    <Card testID="deleted-trip" style={styles.card}>
      <Text variant="button">{name}</Text>
      <Row wrap spread>
        <Text variant="caption">
          {facts(
            t('common.stops', { count: stops.length }),
            expenses.length > 0 && t('recentlyDeleted.expenses', { count: expenses.length }),
          )}
        </Text>
        <Badge
          icon="clock-outline"
          tone={days <= FEW_DAYS ? 'warning' : 'neutral'}
          label={t('recentlyDeleted.daysLeft', { count: days })}
        />
      </Row>
      {unseenWork !== null && <Text color="warning">{t('recentlyDeleted.unseenWork')}</Text>}
      <KeptMapsRow trip={trip} />
      {standing === 'companion' ? (
        <>
          <Text>{t('recentlyDeleted.ownersToRestore', { name: owner?.displayName })}</Text>
          <LeaveButton trip={trip} />
        </>
      ) : (
        <Row wrap style={styles.actions}>
          <Button
            small
            label={t('trips.restore')}
            aria-label={t('recentlyDeleted.restoreNamed', { name })}
            disabled={erasing}
            onPress={() =>
              attempt(restoreAndTell(trip).then(restored => restored && showMyTrips()))
            }
            style={styles.action}
          />
          <Button
            small
            look="dangerPlain"
            label={t('recentlyDeleted.erase')}
            aria-label={t('recentlyDeleted.eraseNamed', { name })}
            busy={erasing}
            onPress={erase}
            style={styles.action}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space.m },
  actions: { marginTop: space.xs },
  action: { flexGrow: 1 },
});
