import {
  useNavigation,
  type NavigationProp,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { WithTrip, type RouteList, type TripSegment } from '../../trips';
import { TripDetail } from './TripDetail';

type Params = { tripId: string; segment: TripSegment; list?: RouteList };

export function TripDetailScreen({ route: { params } }: StaticScreenProps<Params>): ReactNode {
  const navigation = useNavigation<NavigationProp<{ TripDetail: Params }>>();
  const onSegment = useCallback(
    (segment: TripSegment) => navigation.setParams({ segment }),
    [navigation],
  );
  return (
    <WithTrip tripId={params.tripId}>
      {view => <TripDetail {...view} segment={params.segment} onSegment={onSegment} />}
    </WithTrip>
  );
}
