import { statusOf, todayOf, type Day, type Question, type TripView } from '@sulear/core/itinerary';
import type { CalendarDay } from '@sulear/core/records';

/** What Home's card is about. */
export type Stage =
  | { kind: 'today'; day: Day; isDriving: boolean }
  | { kind: 'question'; question: Question; day: Day | null }
  | { kind: 'done' }
  /** The trip has not begun, or has no dates or no road to make days of. */
  | { kind: 'waiting'; startsIn: number; underWay: boolean; tomorrow: Day | null };

export function stageOf(view: TripView, today: CalendarDay): Stage {
  const status = statusOf(view.content, today);
  const { day, question, hasArrived, startsIn, nextDrive } = todayOf(view, today);
  const underWay = status === 'active';
  if (status === 'done') {
    return { kind: 'done' };
  }
  if (question) {
    return { kind: 'question', question, day };
  }
  if (underWay && day && view.itinerary.legs.length > 0) {
    return { kind: 'today', day, isDriving: day.slices.length > 0 && !hasArrived };
  }
  const tomorrow = startsIn === 1 && nextDrive?.day === 1 ? nextDrive : null;
  return { kind: 'waiting', startsIn, underWay, tomorrow };
}
