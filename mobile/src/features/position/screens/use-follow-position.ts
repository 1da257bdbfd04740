import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { followPosition, usePosition } from '../store';

/** Keeps the position fresh while this screen is in front, once the traveller has allowed it. */
export function useFollowPosition(): void {
  const isGranted = usePosition(({ permission }) => permission === 'granted');
  const following = useIsFocused() && isGranted;
  useEffect(() => (following ? followPosition() : undefined), [following]);
}
