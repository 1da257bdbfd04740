import { hash } from 'node:crypto';
import type { SyncPhone } from './sync-phone';
import { ROUND_TRIP_MS } from './sync-travellers';

const DAY = 86_400_000;
const CLOCK_ERRORS = [0, 3, 90_000, DAY / 24, DAY, 365 * DAY].flatMap(error => [error, -error]);

// Such as "1000", or "501-1000" to share the seeds among several runs.
const [last, first = 1] = (process.env.SYNC_SEEDS ?? '15').split('-').map(Number).reverse();
export const SEEDS = Array.from({ length: last - first + 1 }, (_, index) => first + index);

class Mishap extends Error {}

function diceOf(seed: number) {
  let draws = 0;
  const random = () => hash('sha256', `${seed} ${draws++}`, 'buffer').readUInt32BE() / 2 ** 32;
  return {
    chance: (probability: number) => random() < probability,
    pick: <Item>(items: Item[]) => items[Math.floor(random() * items.length)],
  };
}

/** Phones that are used and synced at random, while everything goes wrong. */
export abstract class Simulation {
  /** The true time, which only the server knows. */
  time = Date.UTC(2027, 0, 1);
  readonly phones: SyncPhone[] = [];
  protected readonly dice: ReturnType<typeof diceOf>;
  protected readonly syncing = new Set<SyncPhone>();
  private readonly strays: (() => Promise<unknown>)[] = [];
  private stepBegan = 0;

  constructor(seed: number) {
    this.dice = diceOf(seed);
  }

  /** Somebody uses the phone. */
  protected abstract act(phone: SyncPhone): Promise<unknown>;

  /** A request reaches the server. */
  protected abstract deliver(phone: SyncPhone, request): ReturnType<SyncPhone['deliver']>;

  add(phone: SyncPhone) {
    phone.clockError = this.dice.pick(CLOCK_ERRORS);
    this.phones.push(phone);
  }

  async step() {
    this.stepBegan = this.time += this.dice.pick([1, ROUND_TRIP_MS + 1, DAY / 100, DAY / 4]);
    await this.happen();
  }

  /** The network is mended, and each phone syncs until none has news. */
  async settle() {
    for (const phone of [...this.phones, ...this.phones]) {
      await phone.sync(request => this.deliver(phone, request));
    }
  }

  private async happen() {
    const { dice } = this;
    const phone = dice.pick(this.phones);
    this.time += dice.pick([1, 50, 1000]);
    if (dice.chance(0.1)) {
      await dice.pick(this.strays.slice(-3))?.();
    }
    await (this.syncing.has(phone) || dice.chance(0.75) ? this.act(phone) : this.sync(phone));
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
    if (this.dice.chance(0.2)) {
      // It arrives, again or for the first time, after the phone has moved on.
      this.strays.push(() => this.deliver(phone, request));
    }
    await this.onTheWay();
    const answer = await this.deliver(phone, request);
    await this.onTheWay();
    if (this.dice.chance(0.1)) {
      this.quitDuringNextWrite(phone, this.dice.chance(0.5));
    }
    return answer;
  }

  private async onTheWay() {
    const { dice } = this;
    const isEarly = () => this.time - this.stepBegan < ROUND_TRIP_MS / 3;
    this.time += isEarly() ? dice.pick([5, 200, 5000]) : 1;
    while (isEarly() && dice.chance(0.25)) {
      await this.happen();
    }
    if (dice.chance(0.12)) {
      throw new Mishap(dice.pick(['lost', 'quit']));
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
}
