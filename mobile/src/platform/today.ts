import { localDay } from '@sulear/core/calendar';
import type { CalendarDay } from '@sulear/core/records';
import { AppState } from 'react-native';
import { create } from 'zustand';

const MINUTE_MS = 60_000;

/** The date on the phone's clock, for whatever shows it or depends on it. */
export const useToday = create<CalendarDay>(() => localDay());

/**
 * Keeps `useToday` right. It looks as each minute begins, not only at midnight, because no event
 * tells of a new time zone or a clock that was set.
 */
export function watchToday(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function look(): void {
    useToday.setState(localDay(), true);
    clearTimeout(timer);
    timer = setTimeout(look, MINUTE_MS - (Date.now() % MINUTE_MS));
  }

  look();
  const foreground = AppState.addEventListener('change', state => state === 'active' && look());
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}
