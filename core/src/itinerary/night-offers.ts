import type { LegTown } from '../contract/index.ts';
import { onceEach } from '../geo/index.ts';
import type { HeldDrive } from '../records/index.ts';
import {
  dayCost,
  heightCost,
  isSuddenHeight,
  nameOf,
  NO_PLACE,
  placeCost,
  type Moment,
} from './choose-nights.ts';
import { minutesAt } from './course.ts';
import { habitsOf, straightKmThrough } from './drives.ts';
import { formerRoadsOf } from './former-roads.ts';
import { drivenKmOn } from './legs.ts';
import { isFoundBed, placesAlong } from './night-places.ts';
import { isWayside } from './stop-places.ts';
import { addNightStop, placeName, type StopChange, type TripChange } from './trip-change.ts';
import type { Day, Drive, NightPlace, RoadNight, TripView } from './types.ts';

const MAX_OTHER_TOWNS = 4;

/** A town to spend a night on the road in. */
export interface NightOffer extends NightPlace {
  night: RoadNight;
  town: LegTown;
  /** The day that would end there, and the next one driven. */
  before: Pick<Day, 'km' | 'minutes'>;
  after: Pick<Day, 'km' | 'minutes'>;
  /** One of the two would be over the daily limit. */
  isLong: boolean;
  /** It is above 3,000 m, after a night below 2,500 m. */
  isHigh: boolean;
}

interface Offers {
  /** The town that the night is in now. */
  own: NightOffer | null;
  /** In driving order. */
  others: NightOffer[];
}

const placesOf = onceEach((drive: Drive) => placesAlong(drive.legs));

function positionOf({ drive, minutes }: RoadNight): number {
  return drive.nights.findIndex(place => place.minutes === minutes);
}

/**
 * The towns that fit between the nights on either side, on the night's own leg: one beyond a stop
 * would change that stop's date. Only a night with no town is offered those of a very long day.
 */
export function offersFor({ content, itinerary }: TripView, night: RoadNight): Offers {
  const { drive, leg } = night;
  const end = drive.legs[drive.legs.length - 1]!.to;
  if (leg.to.behind || night.stay || isFoundBed(end)) {
    return { own: null, others: [] };
  }
  const habits = habitsOf(content.trip);
  const limit = habits.limitMinutes;
  const position = positionOf(night);
  const last: Moment = drive.nights[position - 1] ?? {
    minutes: 0,
    metres: drive.legs[0]!.from.metres,
  };
  const nextMinutes = drive.nights[position + 1]?.minutes ?? drive.minutes;
  const twoDays = ({ minutes }: NightPlace): number[] => [
    minutes - last.minutes,
    nextMinutes - minutes,
  ];
  const arriving = itinerary.days[night.day - 1]!;
  const leaving = itinerary.days[night.day + night.nights - 1]!;

  function offerOf(place: NightPlace): NightOffer {
    const km = Math.round(drivenKmOn({ leg, fromKm: night.atKm, toKm: place.atKm }));
    const minutes = Math.round(
      minutesAt(leg.course, place.atKm) - minutesAt(leg.course, night.atKm),
    );
    return {
      ...place,
      night,
      town: place.town!,
      before: { km: arriving.km + km, minutes: arriving.minutes + minutes },
      after: { km: leaving.km - km, minutes: leaving.minutes - minutes },
      isLong: twoDays(place).some(day => Math.round(day) > limit),
      isHigh: isSuddenHeight(last.metres, place.metres),
    };
  }

  const others = placesOf(drive)
    .filter(place => place.leg === leg && place.town && place.town.name !== night.town?.name)
    .map(place => {
      const [before, after] = twoDays(place).map(minutes => dayCost(minutes, limit));
      return { place, cost: before! + after! + placeCost(place, habits) + heightCost(last, place) };
    })
    .filter(({ cost }) => cost < (night.town ? NO_PLACE : 2 * NO_PLACE))
    .sort((a, b) => a.cost - b.cost)
    .slice(0, MAX_OTHER_TOWNS)
    .map(({ place }) => offerOf(place))
    .sort((a, b) => a.minutes - b.minutes);
  return { own: night.town && offerOf(drive.nights[position]!), others };
}

/** A whole drive, or its length before or after an offer, as it is to stay. */
function hold(
  drive: Drive,
  after?: NightOffer,
  before?: NightOffer,
): Omit<HeldDrive, 'toStopId' | 'hours'> {
  const start = after?.minutes ?? 0;
  const stops = [drive.legs[0]!.from, ...drive.legs.map(leg => leg.to)]
    .filter(
      ({ index }) =>
        index >= (after?.leg.to.index ?? 0) && index < (before?.leg.to.index ?? Infinity),
    )
    .map(({ stop }) => stop);
  const nights = drive.nights.slice(
    after && positionOf(after.night) + 1,
    before && positionOf(before.night),
  );
  return {
    minutes: Math.round((before ?? drive).minutes - start),
    straightKm: straightKmThrough([after?.town ?? [], stops, before?.town ?? []].flat()),
    nights: nights.map(place => {
      const name = nameOf(place);
      return { minutes: Math.round(place.minutes - start), town: name && placeName(name) };
    }),
  };
}

/** An automatic night depends on the road after it, so the drives that end at one are held too. */
function drivesLeadingTo({ itinerary }: TripView, drive: Drive): Drive[] {
  const earlier = [];
  for (let index = itinerary.drives.indexOf(drive); index > 0; index--) {
    const leaving = itinerary.drives[index]!.legs[0]!;
    if (leaving.from.stop.nights !== null) {
      break;
    }
    earlier.push(itinerary.drives[index - 1]!);
    if (!isWayside(itinerary.legs[leaving.from.index - 1]!, leaving)) {
      break;
    }
  }
  return earlier;
}

/** The same on every phone, and not that of a stop which was added for this night and then moved. */
function nightKey({ content }: TripView, night: RoadNight): string {
  const { from, to, roadNights } = night.leg;
  const keyOf = (turn: number): string =>
    `${from.stop.id} ${to.stop.id} ${roadNights.indexOf(night)} ${turn}`;
  const taken = new Set(content.stops.map(stop => stop.addedFor));
  let turn = 0;
  while (taken.has(keyOf(turn))) {
    turn++;
  }
  return keyOf(turn);
}

/**
 * Makes the town a stop of one night. The drives on either side are held to the days that they
 * have now, which counting each afresh, or routing its legs afresh, could change.
 */
export function takeOffer(view: TripView, offer: NightOffer): TripChange {
  const { night, leg, town, countryCode } = offer;
  const { drive } = night;
  const hours = view.content.trip.dailyDrivingHours;
  const startOf = ({ legs }: Drive): string => legs[0]!.from.stop.id;
  const endOf = ({ legs }: Drive): string => legs[legs.length - 1]!.to.stop.id;

  const stay = {
    drive: { ...hold(drive, offer), toStopId: endOf(drive), hours },
    leavesOn: view.content.trip.roadStays[night.date ?? ''] ?? null,
  };
  const heldBefore = (id: string): StopChange[] => [
    { id: startOf(drive), drive: { ...hold(drive, undefined, offer), toStopId: id, hours } },
    ...drivesLeadingTo(view, drive).map(each => ({
      id: startOf(each),
      drive: { ...hold(each), toStopId: endOf(each), hours },
    })),
  ];
  if (!offer.part) {
    const { id } = leg.from.stop;
    return { stops: [{ id, nights: 1, ...stay }], amendedStops: heldBefore(id) };
  }
  const { name, lat, lon, kind: placeKind = 'town' } = town;
  const formerRoads = formerRoadsOf(leg, town, offer.atKm, view.content.trip.vehicleType);
  const addedFor = nightKey(view, night);
  const { id, newStop, amendedStops } = addNightStop(
    view.content,
    { name, lat, lon, countryCode, placeKind, formerRoads, addedFor, ...stay },
    leg.to.index,
  );
  return { newStop, amendedStops: [...amendedStops, ...heldBefore(id)] };
}
