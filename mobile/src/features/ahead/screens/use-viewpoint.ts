import type { Fix } from '@sulear/core/itinerary';
import { useEffect, useMemo, useState } from 'react';
import { attempt } from '../../../components/ui/feedback';
import { requestPosition, useFollowPosition, usePosition } from '../../position';

export interface Viewpoint {
  fix: Fix | null;
  /** Why there is no fix, so that the list starts from the last stop reached. */
  reason: 'denied' | 'searching' | 'chosen';
  lookFromStop: (wanted: boolean) => void;
}

/** Where the list starts from. Opening the screen is the tap that asks for the position. */
export function useViewpoint(): Viewpoint {
  const permission = usePosition(state => state.permission);
  // Only a real move changes it, so the list is not worked out again every few metres.
  const trail = usePosition(state => state.position?.trail);
  const [isFromStop, lookFromStop] = useState(false);
  useFollowPosition();
  useEffect(() => void (permission === 'unasked' && attempt(requestPosition())), [permission]);

  const fix = useMemo(
    () => (trail && !isFromStop ? { ...trail[1], trail } : null),
    [trail, isFromStop],
  );
  const withoutFix = permission === 'denied' ? 'denied' : 'searching';
  return { fix, reason: isFromStop ? 'chosen' : withoutFix, lookFromStop };
}
