import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { WithTrip } from '../../components/trips/WithTrip';
import { RouteOptionsForm } from './RouteOptionsForm';

export function RouteOptionsScreen({ route }: StaticScreenProps<{ tripId: string }>): ReactNode {
  return (
    <WithTrip tripId={route.params.tripId}>
      {({ content }) => <RouteOptionsForm trip={content.trip} />}
    </WithTrip>
  );
}
