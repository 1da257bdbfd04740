import {
  crossingDay,
  crossingPlace,
  crossingsOf,
  isRestOfRide,
  isSameCrossing,
  type Crossing,
  type Itinerary,
  type PlannedStop,
  type TripView,
} from '../itinerary/index.ts';
import { Exact, toBRL } from '../money/index.ts';
import type { CrossingPlace, Decimal, PlannedCost, Trip } from '../records/index.ts';

/** One crossing of a border or a ferry, on a known road. */
export interface Passage {
  crossing: Crossing;
  place: CrossingPlace;
}

/** amount × people × times, converted at its own rate and rounded once. */
export interface PlannedLine {
  cost: PlannedCost;
  people: number;
  /** How often the route meets it: never once its stop or crossing has left the route. */
  times: number;
  stop: PlannedStop | null;
  crossing: Crossing | null;
  /** Where it first falls. Null for the whole trip. */
  countryCode: string | null;
  /** The first and last day of each time. None for the whole trip. */
  days: [number, number][];
  costBRL: Decimal;
}

/** A ferry that a border cuts in two is one ride. */
export function passagesOf(itinerary: Itinerary): Passage[] {
  return withPlaces(crossingsOf(itinerary));
}

/** Finding a crossing's place decodes its whole leg. */
function withPlaces(crossings: readonly Crossing[]): Passage[] {
  return crossings.flatMap(crossing => {
    const place = isRestOfRide(crossing) ? null : crossingPlace(crossing);
    return place ? [{ crossing, place }] : [];
  });
}

export function costsAt(costs: readonly PlannedCost[], place: CrossingPlace): PlannedCost[] {
  return costs.filter(({ crossing }) => crossing && isSameCrossing(crossing, place));
}

/** Each ride on a ferry for which no cost is planned. */
export function unpricedFerries({ content, itinerary }: TripView): Passage[] {
  const ferries = crossingsOf(itinerary).filter(({ kind }) => kind === 'ferry');
  return withPlaces(ferries).filter(({ place }) => !costsAt(content.plannedCosts, place)[0]);
}

/** The first time at each place. */
export function distinctPassages(passages: readonly Passage[]): Passage[] {
  return passages.filter(
    passage => passages.find(({ place }) => isSameCrossing(place, passage.place)) === passage,
  );
}

/** What a cost comes to for everyone, each time that it is met. */
export function wholePrice(
  { amount, currency, perPerson }: PlannedCost,
  { travellers }: Trip,
): Pick<PlannedCost, 'amount' | 'currency'> {
  return {
    amount: Exact(amount)
      .times(perPerson ? travellers : 1)
      .toFixed(),
    currency,
  };
}

export function plannedLines({ content, itinerary }: TripView): PlannedLine[] {
  const { trip, plannedCosts } = content;
  const passages = plannedCosts.some(cost => cost.crossing) ? passagesOf(itinerary) : [];
  return plannedCosts.map((cost): PlannedLine => {
    const stop = itinerary.stops.find(planned => planned.stop.id === cost.stopId) ?? null;
    const met = passages.filter(
      ({ place }) => cost.crossing && isSameCrossing(cost.crossing, place),
    );
    const crossing = met[0]?.crossing ?? null;
    const times = cost.crossing ? met.length : Number(!cost.stopId || stop !== null);
    const people = cost.perPerson ? trip.travellers : 1;
    const amount = Exact(cost.amount).times(people * times);
    return {
      cost,
      people,
      times,
      stop,
      crossing,
      countryCode: (crossing ? (crossing.part ?? crossing.leg.to) : stop)?.countryCode ?? null,
      days: stop
        ? [[stop.day, stop.day + stop.nights]]
        : met.map(passage => crossingDay(passage.crossing).day).map(day => [day, day]),
      costBRL: toBRL(amount.toFixed(), cost.rateToBRL ?? '1'),
    };
  });
}
