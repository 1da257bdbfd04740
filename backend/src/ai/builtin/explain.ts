import type { DraftNote } from '@sulear/core/contract';
import { MAX_TRIP_NAME } from '@sulear/core/records';
import { uniq } from 'es-toolkit/array/uniq';
import { HIGHLIGHTS } from '../../places/highlights/index.ts';
import { leftOut, type Task } from '../planner.ts';
import type { Theme } from '../prompt/themes.ts';
import type { Visit } from '../tour/schedule.ts';
import { nameOf, type Site } from '../tour/site.ts';
import { destinationsOf, type Candidates } from './candidates.ts';
import { themesMissedBy } from './sketch.ts';

const LISTS = {
  pt: new Intl.ListFormat('pt'),
  es: new Intl.ListFormat('es'),
  en: new Intl.ListFormat('en'),
};

function asTheme(place: Site, language: string): Theme {
  return { name: nameOf(place, language), has: site => site === place };
}

/** The places and regions that the traveller named. */
export function namedIn({ wish }: Task): Theme[] {
  const places = [wish.start, ...wish.places, wish.end].filter(site => site !== null);
  return [...wish.regions, ...places.map(place => asTheme(place, wish.language))];
}

/** What the draft lacks of what was asked for, and why. */
export function notesOn(visits: Visit[], task: Task, candidates: Candidates): DraftNote[] {
  const { wish, roads } = task;
  const namesOf = (themes: Theme[] = []): string[] => themes.map(theme => theme.name);
  const known = [...HIGHLIGHTS, ...wish.towns, ...destinationsOf(wish), ...roads.unreachable];
  const inBounds = wish.regions.length ? known.filter(site => candidates.inRegions(site)) : known;

  function reasonFor(theme: Theme): 'notThere' | 'noRoad' | 'noTime' {
    const sites = wish.interests.includes(theme) ? inBounds : known;
    const fitting = sites.filter(theme.has);
    if (!fitting.length) {
      return 'notThere';
    }
    return fitting.every(site => roads.unreachable.has(site)) ? 'noRoad' : 'noTime';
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

/**
 * "Atacama e Salar de Uyuni", after what was asked for or else the best stops. It has no number of
 * days, which any edit of the draft or the trip can change.
 */
export function titleOf(visits: Visit[], task: Task): string {
  const { language, start, end, regions } = task.wish;
  const stops = visits.map(visit => visit.site).filter(site => site !== start);
  // A region stands for the places in it.
  const places = destinationsOf(task.wish).filter(place => !regions.some(({ has }) => has(place)));
  const reached = [...regions, ...places.map(place => asTheme(place, language))].filter(({ has }) =>
    stops.some(has),
  );
  const best = stops.sort((a, b) => b.stars - a.stars).slice(0, 2);
  const subjects = reached.length ? reached : best.map(site => asTheme(site, language));
  const names = uniq(subjects.map(subject => subject.name.replace(/ \(.*/, '')));
  if (start && end && visits[0]!.site === start && visits.at(-1)!.site === end) {
    return `${nameOf(start, language)} – ${nameOf(end, language)}`;
  }
  const titles = [3, 2, 1].map(count => LISTS[language].format(names.slice(0, count)));
  return titles.find(title => title.length <= MAX_TRIP_NAME) ?? names[0]!;
}
