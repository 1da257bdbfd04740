import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { followPosition, usePosition } from '../store';

/** Keeps the position fresh while this screen is in front, once the traveller has allowed it. */
export function useFollowPosition(): void {
  const isGranted = usePosition(({ permission }) => permission === 'granted');
  useFocusEffect(useCallback(() => (isGranted ? followPosition() : undefined), [isGranted]));
}
