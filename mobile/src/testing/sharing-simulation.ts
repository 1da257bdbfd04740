import assert from 'node:assert/strict';
import { uniq } from 'es-toolkit/array/uniq';
import { settleOffer } from '../data/sync/apply-answer';
import { syncPhone, type SyncPhone } from './sync-phone';
import { Simulation } from './sync-simulation';
import { ROUND_TRIP_MS } from './sync-travellers';

const ODDS = {
  startTrip: 1,
  addRecord: 20,
  change: 30,
  deleteOrRestore: 3,
  erase: 2,
  invite: 20,
  accept: 20,
  dismiss: 2,
  remove: 8,
  answerOffer: 4,
  deleteAccount: 1,
};
const DEEDS = Object.entries(ODDS).flatMap(([deed, odds]) => Array(odds).fill(deed));

const REAIS = { currency: 'BRL', rateToBRL: '1', date: '2027-02-01' };

/** Each kind's fixed values, and the fields in which people type numbers that are never used twice. */
const TYPED = {
  trip: [{ vehicleType: 'car' }, ['name', 'budgetBRL']],
  checklistItem: [{}, ['title', 'section']],
  expense: [{ ...REAIS, amountBRL: '6', category: 'food' }, ['note', 'amount']],
  traveller: [{}, ['name']],
  repayment: [{ ...REAIS, amountBRL: '0.70' }, ['amount']],
};

export const typedIn = (records): string[] =>
  records
    .flatMap(({ kind, body }) => (body ? TYPED[kind][1].map(field => body[field]) : []))
    .sort();

/**
 * People who share trips, and a diary of what they did. It knows who was on which trip when each
 * request arrived, and nothing of stamps, revisions or markers.
 */
export class SharingSimulation extends Simulation {
  /** By id: its `maker`, its `members` with the owner first, and `erasedBy`. */
  readonly trips = new Map();
  /** By the number typed, in true order: where and on which phone, and whether it `arrived`. */
  readonly entries = new Map();
  /** By the id of an expense or a repayment: the centavos that it adds to each traveller's balance. */
  readonly owings = new Map();
  /** Each trip that left a phone: the `phone`, `tripId`, the `values` held, its `copyId`, and whether that was `kept`. */
  readonly partings = [];
  /** For each phone, the values that it last held in each trip. */
  private readonly held = new Map<SyncPhone, Map<string, string[]>>();
  /** By id. One that `stands` may still be `declined`, which only its guest knows. */
  private readonly invitations = new Map();
  private readonly acceptedIds = new Set<string>();

  constructor(
    seed: number,
    private readonly server,
  ) {
    super(seed);
  }

  async newPhone(account) {
    return Object.assign(await syncPhone(account, { trueTime: () => this.time }), { account });
  }

  /** Three people, one of them with two phones, all on one trip. */
  async setOut() {
    for (const phones of [2, 1, 1]) {
      await this.signUp(phones);
    }
    const phone = this.dice.pick(this.phones);
    await this.startTrip(phone);
    await phone.sync(request => this.deliver(phone, request));
    const [[tripId, { maker, members }]] = this.trips;
    for (const { account } of this.phones) {
      if (!members.includes(account)) {
        this.acceptedIds.add(await this.server.share(maker, tripId, account));
        members.push(account);
      }
    }
    await this.settle();
  }

  private async signUp(phones: number) {
    const account = await this.server.account(() => this.time);
    for (let count = 0; count < phones; count++) {
      this.add(await this.newPhone(account));
    }
  }

  async answerOffer(phone, keep = this.dice.chance(0.5)) {
    const { book } = phone;
    this.look(phone);
    for (const id of book.progress.offeredTripIds) {
      this.partings.find(each => each.phone === phone && each.copyId === id).kept = keep;
      await book.commit(() => settleOffer(book, id, keep));
    }
  }

  private look(phone) {
    const { book } = phone;
    const shown = [...this.trips.keys()].filter(id => book.records.get(id)?.body);
    for (const [tripId, values] of this.held.get(phone) ?? []) {
      if (!shown.includes(tripId)) {
        // Its owner is offered no copy on erasing it, though they may have one from an earlier leaving.
        const isOwnErasure = this.trips.get(tripId).erasedBy === phone.account;
        const copyId = book.progress.copyIds[tripId];
        const isEarlier = this.partings.some(
          each => each.phone === phone && each.copyId === copyId,
        );
        this.partings.push({
          phone,
          tripId,
          values,
          copyId: isOwnErasure && isEarlier ? null : copyId,
        });
      }
    }
    this.held.set(phone, new Map(shown.map(id => [id, typedIn(book.recordsOf(id))])));
  }

  protected async act(phone) {
    const isAnyLeft = [...this.trips.values()].some(({ members }) => members.length > 0);
    await this[isAnyLeft ? this.dice.pick(DEEDS) : 'startTrip'](phone);
    this.look(phone);
  }

  protected async deliver(phone, request) {
    if (!this.phones.includes(phone)) {
      return assert.rejects(phone.deliver(request), { code: 'account_deleted' });
    }
    this.look(phone);
    const answer = await phone.deliver(request);
    const isOn = tripId => this.trips.get(tripId)?.members.includes(phone.account);
    const taken = request.records.filter(
      ({ tripId }, at) => isOn(tripId) && answer.results[at].reason !== 'wrongClock',
    );
    typedIn(taken).forEach(value => (this.entries.get(value).arrived = true));
    for (const { tripId, body } of [
      ...answer.records,
      ...answer.results.flatMap(({ record }) => record ?? []),
    ]) {
      assert.ok(
        !body || isOn(tripId) !== false,
        'A record reached somebody who is not on its trip.',
      );
    }
    return answer;
  }

  /** Ids are random, so a seed repeats only if trips are taken in the diary's order. */
  private tripIn(shelf: object): string | undefined {
    return this.dice.pick([...this.trips.keys()].filter(id => id in shelf));
  }

  private type(phone, kind, fields, write) {
    const values = Object.fromEntries(
      fields.map((field, at) => [field, `${this.entries.size + at + 1}`]),
    );
    return phone.book.edit(edit => {
      const { id, tripId = id } = write(edit, values);
      for (const field of fields) {
        this.entries.set(values[field], { id, kind, tripId, field, phone, time: this.time });
      }
      return id;
    });
  }

  private create(phone, kind, given = {}) {
    const [fixed, fields] = TYPED[kind];
    return this.type(phone, kind, fields, (edit, values) =>
      edit.create(kind, { ...fixed, ...values, ...given }),
    );
  }

  private async startTrip(phone) {
    const { account } = phone;
    const tripId = await this.create(phone, 'trip');
    this.trips.set(tripId, { maker: account, members: [account] });
    await this.create(phone, 'traveller', { tripId, userId: account.id });
    await this.create(phone, 'traveller', { tripId });
  }

  private async addRecord(phone) {
    const { dice } = this;
    const tripId = this.tripIn(phone.book.library);
    if (!tripId) {
      return;
    }
    const known = phone.book.library[tripId].travellers.map(({ id }) => id);
    const people = [...this.entries.values()].map(({ id }) => id).filter(id => known.includes(id));
    const kind = dice.pick([
      'checklistItem',
      'traveller',
      ...(known[0] ? ['expense', 'expense', 'repayment'] : []),
    ]);
    const payerId = dice.pick(people);
    const sharerIds = uniq([1, 2, 3].map(() => dice.pick(people)));
    const [toId] = sharerIds;
    // Each is a payment of its own, so none has another's turn.
    const ends = { fromId: payerId, toId, turn: this.entries.size };
    const id = await this.create(phone, kind, { tripId, payerId, sharerIds, ...ends });
    if (kind === 'expense') {
      this.owings.set(id, [
        [payerId, 600],
        ...sharerIds.map(each => [each, -600 / sharerIds.length]),
      ]);
    } else if (kind === 'repayment') {
      this.owings.set(id, [
        [payerId, 70],
        [toId, -70],
      ]);
    }
  }

  private async change(phone) {
    const { records, library } = phone.book;
    const held = [...this.entries.values()].filter(
      ({ id, tripId }) => records.has(id) && tripId in library,
    );
    const { id, kind, field } = this.dice.pick(held) ?? {};
    const hasCloseRival = held.some(
      other => other.id === id && other.phone !== phone && this.time - other.time <= ROUND_TRIP_MS,
    );
    if (id && !hasCloseRival) {
      await this.type(phone, kind, [field], (edit, values) => edit.update(kind, id, values));
    }
  }

  private async deleteOrRestore({ book, account }) {
    const id = this.tripIn(book.deletedTrips) ?? this.tripIn(book.library);
    if (this.trips.get(id)?.members[0] === account) {
      this.trips.get(id).mayBeDeleted = true;
      await book.edit(edit => (id in book.library ? edit.remove(id) : edit.restore(id)));
    }
  }

  /** Makes a call that the server must refuse unless it is allowed, and grant unless it has an excuse. */
  private async isGranted(call: Promise<unknown>, isAllowed: boolean, hasExcuse = false) {
    const granted = await call.then(
      () => true,
      error => (['forbidden', 'not_found'].includes(error.code) ? false : Promise.reject(error)),
    );
    assert.ok(
      granted ? isAllowed : !isAllowed || hasExcuse,
      `Wrongly ${granted ? 'granted' : 'refused'}.`,
    );
    return granted;
  }

  private async erase({ book, account }) {
    const id = this.tripIn(book.deletedTrips);
    const trip = this.trips.get(id);
    if (
      id &&
      (await this.isGranted(
        this.server.trips.eraseDeleted(account.id, id),
        [trip.members[0], trip.erasedBy].includes(account),
        true,
      ))
    ) {
      Object.assign(trip, { members: [], erasedBy: account });
      this.close(invitation => invitation.trip === trip);
    }
  }

  private async invite({ book, account }) {
    const tripId = this.tripIn(book.library);
    const trip = this.trips.get(tripId);
    const guest = this.dice.pick(this.phones.filter(phone => phone.account !== account)).account;
    if (trip) {
      const call = this.server.invitations.invite(account.id, tripId, guest.email, 'en');
      const isUnsent = ![...this.entries.values()].some(
        ({ id, arrived }) => id === tripId && arrived,
      );
      if (await this.isGranted(call, trip.members[0] === account, isUnsent || trip.mayBeDeleted)) {
        const { id } = await call;
        this.invitations.set(id, { id, trip, guest, stands: true });
      }
    }
  }

  private close(isOver) {
    [...this.invitations.values()]
      .filter(isOver)
      .forEach(invitation => (invitation.stands = false));
  }

  /** Mostly one of their own, but now and then an old one or somebody else's. */
  private async accept({ account }) {
    const all = [...this.invitations.values()];
    const theirs = all.filter(
      ({ guest, stands, declined }) => stands && !declined && guest === account,
    );
    const waiting = theirs.filter(({ trip }) => !trip.members.includes(account));
    const invitation = this.dice.pick(this.dice.chance(0.8) ? waiting : all);
    const { id, trip } = invitation ?? {};
    if (
      id &&
      (await this.isGranted(
        this.server.invitations.accept(account.id, id),
        theirs.includes(invitation),
        trip.mayBeDeleted,
      ))
    ) {
      this.acceptedIds.add(id);
      trip.members = [...new Set([...trip.members, account])];
    }
  }

  private async dismiss({ account }) {
    const { id, trip, guest, stands, declined } =
      this.dice.pick([...this.invitations.values()]) ?? {};
    const isAllowed =
      stands &&
      !this.acceptedIds.has(id) &&
      [!declined && guest, trip.members[0]].includes(account);
    if (
      id &&
      (await this.isGranted(
        this.server.invitations.dismiss(account.id, id),
        isAllowed,
        trip.mayBeDeleted,
      ))
    ) {
      Object.assign(
        this.invitations.get(id),
        account === guest ? { declined: true } : { stands: false },
      );
    }
  }

  private async remove({ account }) {
    const [id, trip] =
      this.dice.pick(
        [...this.trips].filter(
          ([, { members }]) => members.length > 1 && members.includes(account),
        ),
      ) ?? [];
    if (trip) {
      const [owner] = trip.members;
      const member = this.dice.pick(trip.members);
      const isAllowed = member !== owner && [owner, member].includes(account);
      if (
        await this.isGranted(this.server.trips.removeMember(account.id, id, member.id), isAllowed)
      ) {
        this.part(trip, member);
      }
    }
  }

  private part(trip, account) {
    const isOwner = trip.members[0] === account;
    this.close(invitation => invitation.trip === trip && (isOwner || invitation.guest === account));
    trip.members = trip.members.filter(member => member !== account);
  }

  /** Somebody new takes their place. */
  private async deleteAccount({ account }) {
    const theirs = this.phones.filter(phone => phone.account === account);
    if (!theirs.some(phone => this.syncing.has(phone))) {
      await this.server.accounts.remove(account.id);
      // An invitation that it never answered is for its address, and stays.
      this.trips.forEach(trip => trip.members.includes(account) && this.part(trip, account));
      for (const phone of theirs) {
        this.phones.splice(this.phones.indexOf(phone), 1);
        await phone.db.close();
      }
      await this.signUp(theirs.length);
    }
  }
}
