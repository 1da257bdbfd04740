import { MAX_PLACE_NAME } from '@sulear/core/records';
import { maxBy } from 'es-toolkit/array/maxBy';
import { range } from 'es-toolkit/math/range';
import { z } from 'zod';
import { giveWay } from '../../fair/caller.ts';
import type { PlacesService } from '../../places/places.service.ts';
import { leftOut, Planner, type Tour, type Task } from '../planner.ts';
import { shareNights, type Visit } from '../tour/schedule.ts';
import { isSameSite, nameOf, toSite, type Site } from '../tour/site.ts';
import type { ChatClient } from './chat-client.ts';

const ATTEMPTS = 2;
const MAX_STOPS = 60;
/** Lets a name be translated or shortened, but not become another. */
const MOST_NAME_COST = 2.2;
const LANGUAGE_NAMES = { pt: 'Portuguese', es: 'Spanish', en: 'English' };

const proposalSchema = z.object({
  name: z.string().trim().min(1),
  stops: z
    .array(
      z.object({
        name: z.string().min(1).max(MAX_PLACE_NAME),
        countryCode: z.string().length(2),
        nights: z.int().min(0).max(60),
      }),
    )
    .min(2)
    .max(MAX_STOPS),
});
type Proposal = z.infer<typeof proposalSchema>;

function instructionsFor({ request, wish, days, dailyHours }: Task): string {
  return [
    'You plan overland road trips in South America. The user describes the trip that they want.',
    `It lasts at most ${days} days, with at most ${dailyHours} hours of driving a day.`,
    `The vehicle is: ${request.vehicle}.`,
    `It starts in the country with ISO code ${request.country}, unless the user names a start.`,
    'Answer with JSON only: {"name": string, "stops": [{"name", "countryCode", "nights"}]}.',
    `The trip's name is a short title in ${LANGUAGE_NAMES[wish.language]}, without its duration.`,
    'List the stops in driving order, the start first. Each is one real town, park or pass that a',
    'road reaches, under its local name alone, with its two-letter ISO country code and the nights',
    'spent there, 0 for passing through.',
  ].join('\n');
}

/** Two names for one place, or a stop left out between them, can make a place follow itself. */
function withoutRepeats(visits: Visit[]): Visit[] {
  const merged: Visit[] = [];
  for (const visit of visits) {
    const last = merged.at(-1);
    if (last && isSameSite(last.site, visit.site)) {
      last.nights += visit.nights;
    } else {
      merged.push({ ...visit });
    }
  }
  return merged;
}

/** The position of the stop that costs the most driving. The start, and a return to it, stay. */
function costliest(stops: Site[], { roads }: Task): number {
  return maxBy(range(1, stops.length), at => {
    const [from, site, to] = [stops[at - 1]!, stops[at]!, stops[at + 1]];
    if (to) {
      return roads.detour({ from, to }, site);
    }
    return isSameSite(site, stops[0]!) ? -Infinity : roads.minutes(from, site);
  })!;
}

/** Leaves out what no road reaches, and then what the days do not allow. */
async function makeDrivable(proposed: Visit[], task: Task): Promise<Visit[] | null> {
  await giveWay(task.hangUp);
  const wanted = withoutRepeats(proposed.filter(({ site }) => !task.roads.unreachable.has(site)));
  const stops = wanted.map(visit => visit.site);
  if (stops.length < 2) {
    return null;
  }
  if (!(await task.roads.join(stops))) {
    return makeDrivable(wanted, task);
  }
  return (
    shareNights(wanted, task, visit => visit.nights) ??
    makeDrivable(wanted.toSpliced(costliest(stops, task), 1), task)
  );
}

/** The model proposes only names. Coordinates come from the place index, and legs from the router. */
export class ModelPlanner extends Planner {
  readonly kind = 'model';

  constructor(
    private readonly chat: ChatClient,
    private readonly places: PlacesService,
  ) {
    super();
  }

  async plan(task: Task): Promise<Tour | null> {
    const question = {
      system: instructionsFor(task),
      user: task.request.prompt,
      schema: proposalSchema,
    };
    for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
      const proposal = await this.chat.ask(question, task.hangUp);
      const tour = proposal && (await this.ground(proposal, task));
      if (tour) {
        return tour;
      }
    }
    return null;
  }

  private async ground({ name, stops }: Proposal, task: Task): Promise<Tour | null> {
    const found: Visit[] = [];
    const unknown: string[] = [];
    for (const stop of stops) {
      await giveWay(task.hangUp);
      const site = this.locate(stop, found.at(-1)?.site);
      if (site) {
        found.push({ site, nights: stop.nights });
      } else {
        unknown.push(stop.name);
      }
    }
    const visits = await makeDrivable(found, task);
    if (!visits) {
      return null;
    }
    const dropped = found.filter(({ site }) => !visits.some(kept => isSameSite(kept.site, site)));
    const namesOf = (unreachable: boolean): string[] =>
      dropped
        .filter(({ site }) => task.roads.unreachable.has(site) === unreachable)
        .map(({ site }) => nameOf(site, task.wish.language));
    const notes = [
      ...leftOut('notFound', unknown),
      ...leftOut('noRoad', namesOf(true)),
      ...leftOut('noTime', namesOf(false)),
    ];
    return { name, visits, notes };
  }

  private locate({ name, countryCode }: Proposal['stops'][number], near?: Site): Site | null {
    // Models add glosses, as in "Aguas Calientes (Machu Picchu)" or "Bariloche, Patagonia".
    const match = [name, name.split(/[,(/]| - /)[0]!]
      .flatMap(text => [`${text}, ${countryCode}`, text])
      .flatMap(query => this.places.match(query, { literal: true, near }))
      .find(
        ({ place, cost }) =>
          cost <= MOST_NAME_COST &&
          place.kind !== 'fuel' &&
          place.countryCode === countryCode.toUpperCase(),
      );
    return match ? toSite(match.place) : null;
  }
}
