import { isDeepStrictEqual } from 'node:util';
import { KINDS } from '@sulear/core/records';
import type { SyncPhone } from './sync-phone';

/** No round trip of the simulation takes longer, and no two rival edits are closer. */
export const ROUND_TRIP_MS = 60_000;

const ODDS = {
  restore: 3,
  startTrip: 1,
  add: 6,
  addOnce: 4,
  geocode: 3,
  renumber: 1,
  delete: 3,
  change: 24,
};
const DEEDS = Object.entries(ODDS).flatMap(([deed, odds]) => Array(odds).fill(deed));

const GEOCODED = { name: 'A town nearby', countryCode: 'BO' };

/** Something that a person sets: the change for a fresh number, and how to read it back. */
const thing = (change, read?) => ({
  change,
  read: read ?? (shown => Object.keys(change(1)).map(key => shown[key])),
});
const priceIn = country =>
  thing(
    (n, { countryNightPrices: { [country]: replaced, ...others } = {} } = {}) => ({
      countryNightPrices: n % 3 ? { ...others, [country]: { camping: `${n}` } } : others,
    }),
    shown => shown.countryNightPrices?.[country]?.camping,
  );
const place = thing(
  n => ({ lat: -n / 1000, lon: -60 - n / 1000, countryCode: [null, 'AR', 'CL'][n % 3] }),
  ({ lat, lon, countryCode }) => [
    lat,
    lon,
    countryCode === GEOCODED.countryCode ? null : countryCode,
  ],
);
const money = n => ({ currency: ['ARS', 'CLP'][n % 2], rateToBRL: `0.${n}` });

export const THINGS = {
  trip: {
    name: thing(n => ({ name: `Trip ${n}` })),
    vehicle: thing(n => ({ vehicleType: ['car', '4x4'][n % 2] })),
    budget: thing(n => ({ budgetBRL: n % 4 ? `${n}` : null })),
    argentina: priceIn('AR'),
    chile: priceIn('CL'),
  },
  stop: {
    place,
    name: thing(
      n => ({ name: n % 3 ? `Stop ${n}` : '' }),
      ({ name }) => name.replace(GEOCODED.name, ''),
    ),
    order: thing(
      n => ({ order: n * 1000 }),
      ({ order }) => Math.floor(order / 1000),
    ),
  },
  expense: {
    money: thing(n => ({ ...money(n), amount: `${n}`, amountBRL: `${n}.5` })),
    category: thing(n => ({ category: ['fuel', 'tolls', 'other'][n % 3] })),
    date: thing(n => ({ date: `2027-02-1${n % 10}` })),
    note: thing(n => ({ note: `Note ${n}` })),
  },
  lodging: {
    place,
    name: thing(n => ({ name: `Camp ${n}`, type: 'camping', nights: 1 })),
    cost: thing(n => ({ ...money(n), cost: `${n}` })),
  },
  checklistItem: {
    title: thing(n => ({ title: `Item ${n}`, section: 'Tools' })),
    tick: thing(n => ({ done: n % 2 === 1, doneAt: n % 2 ? n : null })),
  },
};

export const listed = content =>
  Object.keys(THINGS).flatMap(kind =>
    [content[KINDS[kind].list] ?? []].flat().map(shown => ({ kind, shown })),
  );

/**
 * People who use the phones, and a diary of what they did. It is kept in the order in which things
 * truly happened, and knows nothing of stamps or merges.
 */
export class Travellers {
  /** By id: whether the last person to touch it wanted it, and the last value of each thing. */
  readonly diary = new Map();
  /** By id: new expenses that have not reached a server that still had their trip. */
  readonly undelivered = new Map();
  private numbers = 0;

  constructor(private readonly dice) {}

  /** Notes the values that a record has, as a person gave them. */
  note(kind, shown, things = Object.keys(THINGS[kind])) {
    const { id, tripId = id } = shown;
    const entry = this.diary.get(id) ?? {
      kind,
      tripId,
      number: this.diary.size,
      wanted: true,
      values: {},
      touched: new Map(),
    };
    things.forEach(name => (entry.values[name] = THINGS[kind][name].read(shown)));
    this.diary.set(id, entry);
    return entry;
  }

  act(phone: SyncPhone, time: number) {
    const { dice, diary } = this;
    const isFree = id =>
      [...(diary.get(id)?.touched ?? [])].every(
        ([other, at]) => other === phone || time - at > ROUND_TRIP_MS,
      );
    return phone.book.edit((edit, library) => {
      const content = dice.pick(Object.values(library).filter(({ trip }) => diary.has(trip.id)));
      const target = content && this.pick(listed(content).filter(({ shown }) => isFree(shown.id)));
      const deleted = dice.pick(
        [...phone.book.records.values()].filter(
          ({ id, kind, deleted, body }) =>
            deleted && body && phone.kinds[kind] && diary.has(id) && isFree(id),
        ),
      );
      const deed = dice.pick(DEEDS);
      if (deleted && deed === 'restore') {
        edit.restore(deleted.id);
        diary.get(deleted.id).wanted = true;
      } else if (!target || deed === 'startTrip') {
        this.create(phone, edit, 'trip');
      } else if (deed === 'add') {
        const kind = dice.pick(
          Object.keys(THINGS).filter(name => name !== 'trip' && phone.kinds[name]),
        );
        // Now and then, more than one push and one pull can hold.
        for (let count = dice.chance(0.001) ? 520 : 1; count > 0; count--) {
          this.create(phone, edit, kind, content.trip.id);
        }
      } else if (deed === 'addOnce') {
        this.addOnce(phone, edit, content, isFree);
      } else if (deed === 'geocode') {
        content.stops.forEach(({ id }) => edit.geocode(id, GEOCODED));
        return;
      } else if (deed === 'renumber') {
        content.stops
          .filter(({ id }) => isFree(id))
          .forEach(({ id, order }) => edit.amend('stop', id, { order: order + 1 }));
      } else if (deed === 'delete') {
        this.remove(phone, edit, target.shown.id);
      } else {
        this.change(phone, edit, target);
      }
      edit.written.forEach(({ id }) => diary.get(id).touched.set(phone, time));
    });
  }

  /** Ids are random, so a seed repeats only if their order plays no part. */
  private pick(records) {
    const numberOf = ({ shown }) => this.diary.get(shown.id).number;
    return this.dice.pick(records.sort((a, b) => numberOf(a) - numberOf(b)));
  }

  /** Undefined if that phone's version has no such field or choice. */
  private draw(phone, kind, name, shown?) {
    const change = THINGS[kind][name].change((this.numbers += this.dice.pick([1, 2, 3])), shown);
    const { shape } = phone.kinds[kind].schema;
    return Object.keys(change).every(key => shape[key]?.safeParse(change[key]).success)
      ? change
      : undefined;
  }

  private create(phone, edit, kind, tripId?) {
    const changes = Object.keys(THINGS[kind])
      .map(name => [name, this.draw(phone, kind, name)])
      .filter(([, change]) => change);
    const body = Object.assign(
      { tripId, category: 'food' },
      ...changes.map(([, change]) => change),
    );
    const { id } = edit.create(kind, body);
    this.note(
      kind,
      { ...body, id },
      changes.map(([name]) => name),
    );
    if (kind === 'expense') {
      this.undelivered.set(id, { phone, tripId, note: body.note });
    }
  }

  /** As a careless form would: it saves every value that it showed. */
  private change(phone, edit, { kind, shown }) {
    const name = this.dice.pick(Object.keys(THINGS[kind]));
    const typed = { ...shown, ...this.draw(phone, kind, name, shown) };
    const { read } = THINGS[kind][name];
    if (!isDeepStrictEqual(read(typed), read(shown))) {
      edit.update(kind, shown.id, typed);
      this.note(kind, typed, [name]).wanted ||= kind !== 'trip';
      this.undelivered.delete(shown.id);
    }
  }

  private remove(phone, edit, id) {
    edit.remove(id);
    Object.assign(this.diary.get(id), {
      wanted: false,
      deleter: phone,
      seen: phone.book.recordsOf(id),
    });
    for (const [expenseId, expense] of this.undelivered) {
      if (expense.phone === phone && [expenseId, expense.tripId].includes(id)) {
        this.undelivered.delete(expenseId);
      }
    }
  }

  private addOnce(phone, edit, { trip: { id: tripId }, lodgings = [] }, isFree) {
    const stay = this.dice.chance(0.6) && this.pick(lodgings.map(shown => ({ shown })))?.shown;
    const suggestion = this.dice.pick(['oil', 'tyres']);
    const held = phone.book
      .recordsOf(tripId)
      .find(({ body }) => (stay ? body.lodgingId === stay.id : body.suggestion === suggestion));
    if (held && !(held.deleted && isFree(held.id))) {
      return;
    }
    const { id: lodgingId, cost: amount } = stay || {};
    const added = stay
      ? edit.addOnce(
          'expense',
          {
            ...stay,
            lodgingId,
            amount,
            amountBRL: amount,
            category: 'lodging',
            date: '2027-02-01',
          },
          { amount: edit.stampOf('lodging', lodgingId, 'cost') },
        )
      : edit.addOnce('checklistItem', { tripId, suggestion, section: 'Tools', title: suggestion });
    const entry = this.note(stay ? 'expense' : 'checklistItem', added, []);
    // The stay's cost was typed by somebody too, at a time that this diary does not follow.
    delete entry.values.money;
    if (held) {
      const { tick } = entry.values;
      Object.assign(entry, { wanted: true, values: tick ? { tick } : {} });
    }
  }
}
