import type { StaticScreenProps } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import type { TripView } from '../trip-view';
import { WithTrip } from './WithTrip';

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
