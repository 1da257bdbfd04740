import {
  useNavigation,
  type NavigationProp,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { WithTrip, type RouteList, type TripSegment } from '../../trips';
import { TripDetail } from './TripDetail';

type Params = { tripId: string; segment: TripSegment; list?: RouteList };

export function TripDetailScreen({ route: { params } }: StaticScreenProps<Params>): ReactNode {
  const navigation = useNavigation<NavigationProp<{ TripDetail: Params }>>();
  return (
    <WithTrip tripId={params.tripId}>
      {view => (
        <TripDetail
          {...view}
          segment={params.segment}
          onSegment={segment => navigation.setParams({ segment })}
        />
      )}
    </WithTrip>
  );
}
