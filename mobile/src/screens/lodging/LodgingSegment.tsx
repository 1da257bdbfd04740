import type { ReactNode } from 'react';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { Text } from '../../components/ui/Text';
import type { SegmentProps } from '../trip-detail/segment-props';

export function LodgingSegment({ content }: SegmentProps): ReactNode {
  return (
    <ScrollContent>
      <Text>{content.trip.name}</Text>
    </ScrollContent>
  );
}
