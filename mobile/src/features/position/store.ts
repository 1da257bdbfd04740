import { movedTo, type Fix } from '@sulear/core/itinerary';
import { AppState } from 'react-native';
import { z } from 'zod';
import { create } from 'zustand';
import type { Attach } from '../../data/workspace';
import { reportError } from '../../platform/crash-reports';
import { askForPosition, isPositionAllowedAgain, watchPosition } from '../../platform/position';
import { preference } from '../../platform/preferences';

interface PositionState {
  /** `granted` only after a tap in this run of the app, so that nothing watches unasked. */
  permission: 'unasked' | 'granted' | 'denied';
  /** Held only in memory, and only while a screen shows it. */
  position: Fix | null;
}

export const usePosition = create<PositionState>(() => ({ permission: 'unasked', position: null }));

const wasDenied = preference('positionDenied', z.boolean());

async function noticeNewPermission(): Promise<void> {
  if (usePosition.getState().permission === 'denied' && (await isPositionAllowedAgain())) {
    usePosition.setState({ permission: 'unasked' });
    await wasDenied.forget();
  }
}

export const attachPosition: Attach = async () => {
  const look = (): unknown => noticeNewPermission().catch(reportError);
  usePosition.setState({ permission: (await wasDenied.read()) ? 'denied' : 'unasked' });
  look();
  const foreground = AppState.addEventListener('change', state => {
    watchWhileShown();
    return state === 'active' && look();
  });
  return () => foreground.remove();
};

export async function requestPosition(): Promise<boolean> {
  const granted = await askForPosition();
  usePosition.setState({ permission: granted ? 'granted' : 'denied' });
  await wasDenied.save(!granted);
  return granted;
}

let followers = 0;
let unwatch: (() => void) | null = null;
/** It outlasts a spell in the background, for the direction of travel. */
let lastFix: Fix | null = null;

/**
 * The watch starts anew on each return to the app. Last night's position would otherwise pass for
 * this morning's, and stay for good on an iPhone whose "Allow Once" has run out.
 */
function watchWhileShown(): void {
  if (followers > 0 && AppState.currentState !== 'background') {
    unwatch ??= watchPosition(point => {
      lastFix = movedTo(lastFix, point);
      usePosition.setState({ position: lastFix });
    });
  } else if (unwatch) {
    unwatch();
    unwatch = null;
    usePosition.setState({ position: null });
  }
  if (followers === 0) {
    lastFix = null;
  }
}

/** Screens share one watch, so one that takes over from another keeps the direction of travel. */
export function followPosition(): () => void {
  followers++;
  watchWhileShown();
  return () => {
    followers--;
    // The screen that leaves lets go just before the next one takes hold.
    setTimeout(watchWhileShown, 0);
  };
}
