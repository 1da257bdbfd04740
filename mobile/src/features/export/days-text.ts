import { pointOfHalt, type Certainty, type Halt, type TripView } from '@sulear/core/itinerary';
import { SETTLEMENT_KINDS } from '@sulear/core/places';
import { dayName, haltName } from '../../components/trips/stop-name';
import { i18n } from '../../i18n';
import { Format, useFormat } from '../../i18n/format';
import { facts } from '../../i18n/route-words';
import { dayRows, type DayRow } from '../days';

/** Without the marks that would cut it in two when it is pasted back. */
function nameOf(halt: Halt): string {
  return haltName(halt).replace(/ ?(?: [-–—/] |[:;|→·]) ?/g, ', ');
}

/** A town's name finds it. Any other place needs a link, for a friend as for Sulear. */
function pinOf(halt: Halt): string | false {
  const isFound =
    halt.kind === 'stop'
      ? !halt.stop.isRenamed && SETTLEMENT_KINDS.some(kind => kind === halt.stop.placeKind)
      : Boolean(halt.town ?? halt.part?.ferry);
  const { lat, lon } = pointOfHalt(halt);
  return (
    !isFound && `📍 ${nameOf(halt)}: https://maps.google.com/?q=${lat.toFixed(5)},${lon.toFixed(5)}`
  );
}

function distanceOf({ km, approximate }: Certainty & { km: number }, format: Format): string {
  return approximate ? i18n.t('routeWords.approx', { km: format.km(km) }) : format.km(km);
}

function headingOf({ first, last }: DayRow, format: Format): string {
  return first === last
    ? facts(
        i18n.t('routeWords.day', { day: first.day }),
        first.date && `${format.day(first.date)} ${first.date.slice(0, 4)}`,
      )
    : facts(
        i18n.t('exporting.days', { first: first.day, last: last.day }),
        first.date && `${format.date(first.date)} – ${format.date(last.date!)}`,
      );
}

function linesOf(row: DayRow, format: Format): string[] {
  const { first: day, noted } = row;
  const drives = day.slices.length > 0;
  const halts = [...new Set([day.from, ...day.stops, day.to])];
  const notes = noted.flatMap(planned =>
    planned.stop
      .note!.split(/\s*\n\s*/)
      .map(line => `📝 ${planned === day.to ? '' : `${nameOf(planned)}: `}${line}`),
  );
  return [
    `*${headingOf(row, format)}*`,
    drives
      ? halts.map(nameOf).join(' → ')
      : dayName(day).replace(haltName(day.to), () => nameOf(day.to)),
    drives && facts(distanceOf(day, format), format.duration(day.minutes)),
    ...halts.slice(day.day === 1 ? 0 : 1).map(pinOf),
    day.stay && `🛏️ ${day.stay.lodging.name}`,
    ...notes,
  ].flatMap(line => line || []);
}

/** The trip day by day, in the marks that WhatsApp shows as bold. Paste a plan reads it back. */
export function daysText({ content, itinerary }: TripView): string {
  const format = useFormat.getState();
  const { totals } = itinerary;
  const summary = facts(i18n.t('common.days', { count: totals.days }), distanceOf(totals, format));
  return [
    [`*${content.trip.name}*`, summary],
    ...dayRows(itinerary, null).map(row => linesOf(row, format)),
  ]
    .map(lines => lines.join('\n'))
    .join('\n\n');
}
