import { useNavigation } from '@react-navigation/native';
import { homeTrip } from '@sulear/core/itinerary';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { useLibrary } from '../../../data/library';
import { useToday } from '../../../platform/today';
import { useLegs } from '../../legs';
import { SyncPill } from '../../sync';
import { WithTrip } from '../../trips';
import { ActiveTripCard } from './ActiveTripCard';
import { FirstTrip } from './FirstTrip';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const library = useLibrary();
  const legs = useLegs();
  const today = useToday();
  const tripId = useMemo(
    () => homeTrip(Object.values(library), legs, today)?.trip.id,
    [library, legs, today],
  );
  const showCommunity = (): void =>
    navigation.navigate('Tabs', { screen: 'CommunityTab', params: { screen: 'Feed', pop: true } });

  return (
    <Column grow>
      <ScreenHeader title="Sulear" actions={<SyncPill />} />
      <ScrollContent style={styles.content}>
        {tripId ? (
          <>
            <WithTrip tripId={tripId}>{view => <ActiveTripCard {...view} />}</WithTrip>
            <Button
              look="white"
              icon="plus"
              label={t('costs.addExpense')}
              onPress={() => navigation.navigate('ExpenseForm', { tripId })}
            />
          </>
        ) : (
          <FirstTrip />
        )}
        <Button
          look="raised"
          icon="account-group-outline"
          label={t('community.title')}
          onPress={showCommunity}
        />
      </ScrollContent>
    </Column>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingTop: 0 } });
