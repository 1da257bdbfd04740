import { useIsFocused } from '@react-navigation/native';
import { itineraryOf } from '@sulear/core/itinerary';
import type { StaticScreenProps } from '@react-navigation/native';
import { memo, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { attempt } from '../../../components/ui/feedback';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { useDeletedTrips, useTripContent, type TripContent } from '../../../data/library';
import { useOpenForms } from '../../../data/open-forms';
import { owns, useStanding } from '../../../data/sharing';
import { useLegs, type Legs } from '../../legs';
import { restoreAndTell } from '../actions';
import type { TripView } from '../trip-view';
import { showMyTrips } from './show-trip';

interface WithTripProps {
  tripId: string;
  children: (view: TripView) => ReactNode;
}

/** The root of any screen about one trip, which another phone may delete while it is open. */
export function WithTrip({ tripId, children }: WithTripProps): ReactNode {
  const { t } = useTranslation();
  const deleted = useDeletedTrips(trips => trips[tripId]);
  // A deleted trip still takes changes, so its screens stay until the form on top of them closes.
  const isHeld = useOpenForms(count => count > 0 && deleted !== undefined);
  const content = useTripContent(tripId) ?? (isHeld && deleted);
  const standing = useStanding(tripId);
  const legs = useLegs();
  const inFront = useIsFocused();
  if (content) {
    return (
      <Planned key={tripId} content={content} legs={legs} inFront={inFront} render={children} />
    );
  }
  return (
    <Screen title={t('trips.title')}>
      <ScrollContent>
        <EmptyState icon="trash-can-outline" message={t(deleted ? 'trips.deleted' : 'trips.gone')}>
          {deleted && owns(standing) && (
            <Button
              label={t('trips.restore')}
              onPress={() => attempt(restoreAndTell(deleted.trip))}
            />
          )}
          <Button look="plain" label={t('common.back')} onPress={showMyTrips} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

interface PlannedProps {
  content: TripContent;
  legs: Legs;
  inFront: boolean;
  render: WithTripProps['children'];
}

/** A covered screen keeps the trip as it last showed it, and catches up on coming to the front. */
const Planned = memo(
  function Planned({ content, legs, render }: PlannedProps): ReactNode {
    return render({ content, itinerary: itineraryOf(content, legs) });
  },
  (last, next) => !next.inFront || shallow({ ...last, inFront: true }, next),
);

type ParamsOf<Props> = { tripId: string } & Omit<Props, keyof TripView>;

/** Makes a screen of a component about one trip. Its other props are the screen's params. */
export function tripScreen<Props extends TripView>(
  Content: ComponentType<Props>,
): (props: StaticScreenProps<ParamsOf<Props>>) => ReactNode {
  return function TripScreen({ route: { params } }) {
    return (
      <WithTrip tripId={params.tripId}>
        {view => <Content {...({ ...params, ...view } as TripView as Props)} />}
      </WithTrip>
    );
  };
}
