import { readiness } from '@sulear/core/checklist';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ReadinessLink } from '../../../components/trips/ReadinessLink';
import { Row } from '../../../components/ui/Row';
import { Touchable } from '../../../components/ui/Touchable';
import { useToday } from '../../../platform/today';
import { colors, radius, space } from '../../../theme';
import { BudgetBar } from '../../costs';
import { MapsLink } from '../../offline-maps';
import { showTrip, type TripView } from '../../trips';
import { stageOf } from '../stage';
import { DayHeading } from './DayHeading';
import { DriveRows } from './DriveRows';
import { NextStop } from './NextStop';
import { ReachedQuestion } from './ReachedQuestion';
import { Today } from './Today';
import { TripCover } from './TripCover';
import { TripDone } from './TripDone';

const LEAST_HEIGHT_FOR_MAP = 720;

export function ActiveTripCard(view: TripView): ReactNode {
  const { t } = useTranslation();
  const { itinerary } = view;
  const { trip, checklist } = view.content;
  const { percent } = readiness(checklist);
  const stage = stageOf(view, useToday());
  const hasMap = useSafeAreaFrame().height >= LEAST_HEIGHT_FOR_MAP;

  function renderStage(): ReactNode {
    switch (stage.kind) {
      case 'today':
        return <Today {...view} day={stage.day} isDriving={stage.isDriving} isShort={!hasMap} />;
      case 'question':
        return <ReachedQuestion trip={trip} question={stage.question} isOver={!stage.day} />;
      case 'done':
        return <TripDone {...view} />;
      case 'waiting':
        return (
          <>
            {stage.tomorrow && (
              <>
                <DayHeading {...view} day={stage.tomorrow} drives="firstDay" />
                <DriveRows {...view} day={stage.tomorrow} />
              </>
            )}
            {(stage.underWay || stage.tomorrow?.to !== itinerary.nextStop) && (
              <NextStop itinerary={itinerary} underWay={stage.underWay} />
            )}
          </>
        );
    }
  }

  return (
    <View testID="active-trip" style={[styles.card, hasMap && styles.filling]}>
      <TripCover {...view} stage={stage} hasMap={hasMap} />
      <View style={[styles.body, stage.kind === 'done' && styles.finished]}>
        {renderStage()}
        <Touchable onPress={() => showTrip(trip.id, 'costs')} style={styles.budget}>
          <BudgetBar {...view} />
        </Touchable>
        {stage.kind !== 'done' && (
          <Row spread wrap>
            <ReadinessLink
              icon="car-wrench"
              label={t('home.vehicle', { percent })}
              ready={percent === 100}
              onPress={() => showTrip(trip.id, 'vehicle')}
            />
            <MapsLink {...view} />
          </Row>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radius.drawer,
    borderWidth: 1,
    borderColor: colors.shellHairline,
    backgroundColor: colors.sheet,
  },
  filling: { flexGrow: 1 },
  body: { paddingHorizontal: space.l, paddingBottom: space.xs },
  finished: { paddingBottom: space.l },
  budget: { justifyContent: 'center', marginTop: space.m },
});
