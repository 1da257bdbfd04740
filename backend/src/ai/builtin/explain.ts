import type { DraftNote } from '@sulear/core/contract';
import { MAX_TRIP_NAME } from '@sulear/core/records';
import { HIGHLIGHTS } from '../../places/highlights/index.ts';
import { leftOut, type Task } from '../planner.ts';
import type { Theme } from '../prompt/wish.ts';
import { daysOf, type Visit } from '../tour/schedule.ts';
import { nameOf, type Spot } from '../tour/spot.ts';
import { destinationsOf, type Candidates } from './candidates.ts';
import { themesMissedBy } from './choose-stops.ts';

const IN = { pt: 'em', es: 'en', en: 'in' };

function asTheme(place: Spot, language: string): Theme {
  return { name: nameOf(place, language), has: spot => spot === place };
}

/** The places and regions that the traveller named. */
export function namedIn({ wish }: Task): Theme[] {
  const places = [wish.start, ...wish.places, wish.end].filter(spot => spot !== null);
  return [...wish.regions, ...places.map(place => asTheme(place, wish.language))];
}

/** What the draft lacks of what was asked for, and why. */
export function notesOn(visits: Visit[], task: Task, candidates: Candidates): DraftNote[] {
  const { wish, roads } = task;
  const namesOf = (themes: Theme[] = []): string[] => themes.map(theme => theme.name);
  const offered = [...candidates.offersFor(visits.map(visit => visit.spot)).keys()];
  const known = [...HIGHLIGHTS, ...destinationsOf(wish), ...roads.unreachable];

  function reasonFor(theme: Theme): 'notThere' | 'noRoad' | 'noTime' {
    const spots = wish.interests.includes(theme) ? [...offered, ...roads.unreachable] : known;
    const fitting = spots.filter(theme.has);
    if (!fitting.length) {
      return 'notThere';
    }
    return fitting.every(spot => roads.unreachable.has(spot)) ? 'noRoad' : 'noTime';
  }

  const asked = [...namedIn(task), ...wish.interests];
  const missed = Object.groupBy(themesMissedBy(visits, asked), reasonFor);
  return [
    ...(asked.length || wish.origin ? [] : [{ code: 'nothingRecognised' } as const]),
    ...leftOut('notFound', wish.unknownNames),
    ...leftOut('noRoad', namesOf(missed.noRoad)),
    ...leftOut('noTime', namesOf(missed.noTime)),
    ...leftOut('notThere', namesOf(missed.notThere)),
  ];
}

/** "Atacama e Salar de Uyuni em 15 dias", after what was asked for or else the best stops. */
export function titleOf(visits: Visit[], task: Task): string {
  const { language, start, end } = task.wish;
  const stops = visits.map(visit => visit.spot).filter(spot => spot !== start);
  const reached = namedIn(task).filter(({ has }) => stops.some(has));
  const best = stops.sort((a, b) => b.stars - a.stars).slice(0, 2);
  const subjects = reached.length ? reached : best.map(spot => asTheme(spot, language));
  const names = [...new Set(subjects.map(subject => subject.name.replace(/ \(.*/, '')))];
  if (start && end && visits[0]!.spot === start && visits.at(-1)!.spot === end) {
    return `${nameOf(start, language)} – ${nameOf(end, language)}`;
  }
  const days = new Intl.NumberFormat(language, { style: 'unit', unit: 'day', unitDisplay: 'long' });
  const length = `${IN[language]} ${days.format(daysOf(visits, task))}`;
  const titles = [3, 2, 1].map(
    count => `${new Intl.ListFormat(language).format(names.slice(0, count))} ${length}`,
  );
  return titles.find(title => title.length <= MAX_TRIP_NAME) ?? names[0]!;
}
