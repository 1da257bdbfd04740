import { useNavigation } from '@react-navigation/native';
import { homeTrip } from '@sulear/core/itinerary';
import { memo, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { useLibrary } from '../../../data/library';
import { useToday } from '../../../platform/today';
import { Invitations } from '../../companions';
import { useLegs } from '../../legs';
import { SyncPill } from '../../sync';
import { WithTrip } from '../../trips';
import { ActiveTripCard } from './ActiveTripCard';
import { FirstTrip } from './FirstTrip';
import { HomeFooter } from './HomeFooter';

export function HomeScreen(): ReactNode {
  const library = useLibrary();
  const legs = useLegs();
  const today = useToday();
  const tripId = useMemo(
    () => homeTrip(Object.values(library), legs, today)?.trip.id,
    [library, legs, today],
  );
  return <Home tripId={tripId} />;
}

const Home = memo(function Home({ tripId }: { tripId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  // Each day opens at the top, where its drive or its question is.
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [today]);

  const showCommunity = (): void =>
    navigation.navigate('Tabs', { screen: 'CommunityTab', params: { screen: 'Feed', pop: true } });

  const community = {
    look: 'raised',
    label: t('community.title'),
    onPress: showCommunity,
  } as const;

  return (
    <Column grow>
      <ScreenHeader title="Sulear" actions={<SyncPill />} />
      {tripId ? (
        <>
          <ScrollContent ref={scroller} style={styles.trip}>
            <Invitations atMost={1} />
            <WithTrip tripId={tripId}>{view => <ActiveTripCard {...view} />}</WithTrip>
          </ScrollContent>
          <HomeFooter>
            <Button
              small
              look="white"
              icon="plus"
              label={t('costs.addExpense')}
              onPress={() => navigation.navigate('ExpenseForm', { tripId })}
              style={styles.addExpense}
            />
            <Button small {...community} style={styles.community} />
          </HomeFooter>
        </>
      ) : (
        <ScrollContent style={styles.noTrip}>
          <Invitations atMost={1} />
          <FirstTrip />
          <Button icon="account-group-outline" {...community} />
        </ScrollContent>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  noTrip: { flexGrow: 1, paddingTop: 0 },
  trip: { flexGrow: 1, paddingTop: 0, paddingBottom: 0 },
  addExpense: { flexGrow: 3 },
  community: { flexGrow: 1 },
});
