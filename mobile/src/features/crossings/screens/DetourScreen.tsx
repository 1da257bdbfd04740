import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TripMap } from '../../../components/map/TripMap';
import { stopName } from '../../../components/trips/stop-name';
import { Button } from '../../../components/ui/Button';
import { FailureNotice } from '../../../components/ui/FailureNotice';
import { attempt } from '../../../components/ui/feedback';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { Skeleton } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';
import { useBottomClearance } from '../../../components/ui/use-content-padding';
import { radius, space } from '../../../theme';
import { useClosurePreview } from '../../legs';
import { useSceneryInSight } from '../../offline-maps';
import { tripScreen, type TripView } from '../../trips';
import { closeWithUndo, type ClosedSpot } from '../actions';
import { closureName } from '../crossing-words';
import { DetourCost } from './DetourCost';
import { leaveCrossing } from './show-crossing';

interface DetourProps extends TripView {
  spot: ClosedSpot;
}

const MAP_SHARE = 0.34;

export const DetourScreen = tripScreen(Detour);

/** What closing a crossing would do. Nothing is saved until its button is tapped. */
function Detour({ content, itinerary, spot }: DetourProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clearance = useBottomClearance();
  const { height } = useWindowDimensions();
  const { preview, error, retry } = useClosurePreview(content, spot);
  const detour = useMemo(() => {
    const legs = preview?.rerouted ?? [];
    return { legs, stops: legs.flatMap(leg => [leg.from, leg.to]) };
  }, [preview]);
  const { underlay, onView } = useSceneryInSight();
  const found = detour.legs.length > 0;

  async function close(): Promise<void> {
    await closeWithUndo(content.trip.id, spot);
    leaveCrossing();
  }

  return (
    <Screen title={t('crossings.detour.title')} leave="close">
      <ScrollContent>
        <Text variant="cardTitle">
          {t('crossings.detour.without', { name: closureName(spot) })}
        </Text>
        {preview?.stuck.map(({ from, to }) => (
          <Notice
            key={from.index}
            tone="warning"
            message={t('crossings.detour.noRoad', { from: stopName(from), to: stopName(to) })}
          />
        ))}
        {preview?.stuck.length === 0 && !found && <Notice message={t('crossings.gone')} />}
        {preview && found && (
          <>
            {/* Gravel and fuel gaps come before the map, to be in sight with the button. */}
            <DetourCost preview={preview} itinerary={itinerary} />
            <View style={[styles.map, { height: height * MAP_SHARE }]}>
              <TripMap itinerary={detour} spot={spot} underlays={[underlay]} onView={onView} />
            </View>
          </>
        )}
        {!preview && (
          <>
            {error ? <FailureNotice error={error} onRetry={retry} /> : <Skeleton cards={2} />}
            <Text>{t('crossings.detour.later')}</Text>
          </>
        )}
      </ScrollContent>
      <View style={[styles.footer, { paddingBottom: clearance }]}>
        {preview && !found ? (
          <Button label={t('crossings.detour.keep')} onPress={() => navigation.goBack()} />
        ) : (
          <Button
            look={found || error ? 'black' : 'outline'}
            label={t(found ? 'crossings.detour.take' : 'crossings.detour.markClosed')}
            onPress={() => attempt(close())}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', borderRadius: radius.card },
  footer: { paddingTop: space.m, paddingHorizontal: space.gutter },
});
