import { addDays } from '@sulear/core/calendar';
import type { OneMoreNight, PlannedStop, TripChange } from '@sulear/core/itinerary';
import type { CalendarDay } from '@sulear/core/records';
import { stopName } from '../../components/trips/stop-name';
import { confirm } from '../../components/ui/feedback';
import { i18n } from '../../i18n';
import type { Format } from '../../i18n/format';
import { changeTrip, reachStop } from '../stops';

export function arriveAt(planned: PlannedStop, day: CalendarDay): Promise<void> {
  return reachStop(planned.stop, day, i18n.t('home.arrivedAt', { name: stopName(planned) }));
}

/** Marks each stop as reached on its own date, under one Undo. */
export function arriveAsPlanned(stops: PlannedStop[]): Promise<void> {
  const last = stops.at(-1)!;
  return changeTrip(
    last.stop.tripId,
    { stops: stops.map(({ stop, date }) => ({ id: stop.id, reachedOn: date })) },
    i18n.t('home.arrivedAt', { name: stopName(last) }),
  );
}

export function putOffDays(tripId: string, change: TripChange): Promise<void> {
  return changeTrip(tripId, change, i18n.t('home.daysMoved'));
}

function lossesOf({ pinned, paid, daysOver }: OneMoreNight, format: Format): string[] {
  return [
    ...pinned.map(({ stop, daysLate }) =>
      i18n.t('home.breaks.pinned', {
        name: stopName(stop),
        date: format.day(stop.stop.plannedDate!),
        count: daysLate,
      }),
    ),
    ...paid.map(({ lodging }) => i18n.t('home.breaks.paid', { name: lodging.name })),
    ...(daysOver > 0 ? [i18n.t('home.breaks.return', { count: daysOver })] : []),
  ];
}

/** Asks first only when the night would break something. */
export async function stayOneMoreNight(
  tripId: string,
  night: OneMoreNight,
  format: Format,
): Promise<void> {
  const losses = lossesOf(night, format);
  const question = {
    title: i18n.t('home.breaks.title'),
    message: losses.join('\n\n'),
    confirmLabel: i18n.t('home.breaks.stay'),
    cancelLabel: i18n.t('home.breaks.keep'),
  };
  if (losses.length === 0 || (await confirm(question))) {
    const date = format.day(addDays(night.at.date!, night.at.nights + 1));
    await changeTrip(tripId, night.change, i18n.t('home.leavingOn', { date }));
  }
}
