import type { Draft, DraftNote, DraftRequest } from '@sulear/core/contract';
import { MAX_TRIP_NAME } from '@sulear/core/records';
import type { Caller } from '../fair/caller.ts';
import { Refusal } from '../http/refusal.ts';
import type { PlaceIndex } from '../places/place-index.ts';
import type { PlacesService } from '../places/places.service.ts';
import type { LegsService } from '../routes/legs.service.ts';
import type { Settings } from '../settings/settings.ts';
import { BuiltinPlanner } from './builtin/builtin-planner.ts';
import { ChatClient } from './model/chat-client.ts';
import { ModelPlanner } from './model/model-planner.ts';
import type { Planner, Task, Tour } from './planner.ts';
import { readWish } from './prompt/wish.ts';
import { RoadChart } from './tour/road-chart.ts';
import { Roads } from './tour/roads.ts';
import { daysOf } from './tour/schedule.ts';
import { nameOf } from './tour/site.ts';

/** Where the draft departs from the form's start country and days. */
function departures({ visits }: Tour, task: Task): DraftNote[] {
  const { request, wish } = task;
  const first = visits[0]!.site;
  const spareDays = request.days - daysOf(visits, task);
  const notes: DraftNote[] = [];
  if (first.countryCode !== request.country && first !== wish.start && !wish.origin?.has(first)) {
    notes.push({ code: 'startsElsewhere', countryCode: first.countryCode });
  }
  // A week may mean 7 days or 8, and a fortnight 14 or 15.
  if (wish.days && Math.abs(wish.days - request.days) > 1) {
    notes.push({ code: 'otherDaysInPrompt', days: wish.days });
  }
  if (spareDays > 0) {
    notes.push({ code: 'spareDays', days: spareDays });
  }
  return notes;
}

function asTripName(title: string): string {
  const characters = [
    ...title
      .toWellFormed()
      .replace(/\p{Cc}+/gu, ' ')
      .replace(/^./, first => first.toUpperCase()),
  ];
  return characters.slice(0, MAX_TRIP_NAME).join('').trim();
}

/** Turns a prompt into a draft. It knows no user, and keeps nothing. */
export class Drafter {
  private readonly chart = new RoadChart();
  private readonly planner: Planner;

  constructor(
    settings: Settings,
    index: PlaceIndex,
    private readonly places: PlacesService,
    private readonly legs: LegsService,
  ) {
    this.planner = settings.AI_URL
      ? new ModelPlanner(new ChatClient(settings.AI_URL, settings), places)
      : new BuiltinPlanner(index);
  }

  async draft(request: DraftRequest, caller: Caller): Promise<Draft> {
    const wish = readWish(request, this.places);
    const { avoid, dailyHours, language } = wish;
    const roads = new Roads(this.chart, pairs =>
      this.legs.legs({ vehicle: request.vehicle, avoid, pairs }, caller),
    );
    const task = { request, wish, roads, dailyHours, days: request.days, hangUp: caller.hangUp };
    const tour = await this.planner.plan(task);
    if (!tour) {
      throw new Refusal('ai_failed', "Couldn't build a suggestion");
    }
    return {
      name: asTripName(tour.name),
      planner: this.planner.kind,
      stops: tour.visits.map(({ site, nights }) => {
        const { lat, lon, countryCode } = site;
        return { name: nameOf(site, language), lat, lon, countryCode, nights };
      }),
      days: daysOf(tour.visits, task),
      dailyDrivingHours: dailyHours,
      avoid,
      notes: [...tour.notes, ...departures(tour, task)],
    };
  }
}
