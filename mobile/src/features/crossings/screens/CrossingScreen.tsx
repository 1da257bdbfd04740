import type { ReactNode } from 'react';
import { Screen } from '../../../components/ui/Screen';
import { tripScreen, type TripView } from '../../trips';

interface CrossingDetailProps extends TripView {
  crossingKey: string;
}

export const CrossingScreen = tripScreen(CrossingDetail);

function CrossingDetail({ content }: CrossingDetailProps): ReactNode {
  return (
    <Screen title={content.trip.name} leave="back">
      {null}
    </Screen>
  );
}
