import { hash } from 'node:crypto';
import type { StoredRecord } from '@sulear/core/records';
import type { SyncPhone } from './sync-phone';

/** Clocks that agree make ties; the others are a moment, a day or years out. */
const CLOCK_ERRORS = [0, 0, 0, 3, -3, 86_400_000, -86_400_000, 3e11, -3e11];

const CHILDREN = {
  stop: name => ({ name, order: 1, lat: -33, lon: -69 }),
  lodging: name => ({ name, type: 'camping', lat: -33, lon: -69, nights: 1, currency: 'ARS' }),
  checklistItem: title => ({ title, section: 'Tools' }),
  expense: note => ({
    amount: '9',
    amountBRL: '9',
    currency: 'BRL',
    rateToBRL: '1',
    note,
    category: 'fuel',
    date: '2027-02-01',
  }),
};
const BODIES = { ...CHILDREN, trip: name => ({ name, vehicleType: 'car' }) };

class Mishap extends Error {}

/** Phones on one account that edit and sync at random, while everything goes wrong. */
export class Simulation {
  /** Every version of every record that any phone saved. */
  readonly versions = new Map<string, StoredRecord[]>();
  private readonly syncing = new Set<SyncPhone>();
  private readonly strays: (() => Promise<unknown>)[] = [];
  private readonly clockErrors = new Map<SyncPhone, number>();
  private time = 1.8e12;
  private draws = 0;

  constructor(
    private readonly seed: number,
    private readonly phones: SyncPhone[],
  ) {}

  async step() {
    const phone = this.pick(this.phones);
    if (this.chance(0.15)) {
      this.clockErrors.set(phone, this.pick(CLOCK_ERRORS));
    }
    this.time += this.pick([0, 0, 1, 5_000]);
    phone.clock = this.time + (this.clockErrors.get(phone) ?? 0);
    if (this.chance(0.1)) {
      await this.pick(this.strays)?.();
    }
    await (this.syncing.has(phone) || this.chance(0.65) ? this.edit(phone) : this.sync(phone));
  }

  /** The network is mended, and each phone syncs until none has news. */
  async settle() {
    const state = () => JSON.stringify(this.phones.map(phone => [...phone.book.records]));
    for (let before; before !== state();) {
      before = state();
      for (const phone of this.phones) {
        await phone.sync(request => this.deliver(phone, request));
      }
    }
  }

  private edit(phone: SyncPhone) {
    return phone.book.edit(edit => {
      const target = this.pick(
        [...phone.book.records.values()].filter(
          ({ body, tripId }) => body && phone.book.library[tripId],
        ),
      );
      const text = `Draw ${this.draws}`;
      if (!target || this.chance(0.05)) {
        edit.create('trip', BODIES.trip(text));
      } else if (this.chance(0.3)) {
        // Now and then, more than one push and one pull can hold.
        for (let count = this.chance(0.01) ? 520 : 1; count > 0; count--) {
          const kind = this.pick(Object.keys(CHILDREN));
          edit.create(kind, { ...BODIES[kind](text), tripId: target.tripId });
        }
      } else if (this.chance(0.15)) {
        edit.remove(target.id);
      } else {
        edit.update(target.kind, target.id, BODIES[target.kind](text));
      }
      edit.written.forEach(record => this.note(record));
    });
  }

  private async sync(phone: SyncPhone) {
    this.syncing.add(phone);
    try {
      await phone.sync(request => this.travel(phone, request));
    } catch (error) {
      if (!(error instanceof Mishap)) {
        throw error;
      }
      if (error.message === 'quit') {
        await phone.restart();
      }
    }
    this.syncing.delete(phone);
  }

  private async travel(phone: SyncPhone, request) {
    if (this.chance(0.2)) {
      // It arrives, again or for the first time, long after the phone has moved on.
      this.strays.push(() => this.deliver(phone, request));
    }
    await this.onTheWay();
    const answer = await this.deliver(phone, request);
    await this.onTheWay();
    if (this.chance(0.1)) {
      this.quitDuringNextWrite(phone, this.chance(0.5));
    }
    return answer;
  }

  private async onTheWay() {
    while (this.chance(0.25)) {
      await this.step();
    }
    if (this.chance(0.15)) {
      throw new Mishap(this.pick(['lost', 'quit']));
    }
  }

  private quitDuringNextWrite({ db }: SyncPhone, committed: boolean) {
    const { write } = db;
    db.write = async statements => {
      db.write = write;
      // An insert without its values fails last, and so rolls the transaction back.
      const failing = [...statements, ['INSERT INTO sync (id) VALUES (2)']];
      await (committed ? write(statements) : write(failing).catch(() => {}));
      throw new Mishap('quit');
    };
  }

  private deliver(phone: SyncPhone, request) {
    // The copies of a rescued trip are the only records that no edit made.
    request.records.filter(({ id }) => !this.versions.has(id)).forEach(copy => this.note(copy));
    return phone.deliver(request);
  }

  private note({ id, kind, tripId, updatedAt, deleted, body }: StoredRecord) {
    const earlier = this.versions.get(id) ?? [];
    this.versions.set(id, [...earlier, { id, kind, tripId, updatedAt, deleted, body }]);
  }

  private random() {
    return hash('sha256', `${this.seed} ${this.draws++}`, 'buffer').readUInt32BE() / 2 ** 32;
  }

  private chance(probability: number) {
    return this.random() < probability;
  }

  private pick<Item>(items: Item[]) {
    return items[Math.floor(this.random() * items.length)];
  }
}
