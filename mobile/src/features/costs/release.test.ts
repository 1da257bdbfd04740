import { randomUUID } from 'node:crypto';
import { copyFileSync, readFileSync } from 'node:fs';
import { budgetUse, estimate, forecast } from '@sulear/core/estimate';
import { itineraryOf } from '@sulear/core/itinerary';
import { expect, test } from 'vitest';
import { fromRelease } from '../../../../test/support/release.ts';
import { RecordBook } from '../../data/db/record-book';
import { openUserDatabase } from '../../data/db/user-database';
import { openSqlite } from '../../platform/sqlite';
import { selectLegs } from '../legs/queries';

const fixture = name => new URL(`../../../../test/fixtures/1.0.0/${name}`, import.meta.url);
const RATES = { ARS: 270 };
// The stored trip's own budget was cleared.
const BUDGET = '5000';

test("a trip stored by 1.0.0 has the spent, remaining and fuel that 1.0.0's own code gives", async () => {
  const userId = randomUUID();
  const empty = await openSqlite(`user-${userId}.sqlite`);
  const [{ file }] = await empty.select('SELECT file FROM pragma_database_list');
  await empty.close();
  copyFileSync(fixture('phone.sqlite'), file);

  const unmigrated = await openSqlite(`user-${userId}.sqlite`);
  const legs = await unmigrated.select('SELECT key, answer FROM legs');
  await unmigrated.close();
  const { library } = JSON.parse(readFileSync(fixture('shown.json'), 'utf8'));
  const { trip, stops, lodgings, expenses } = Object.values(library).find(own => own.stops[0]);
  const old = await fromRelease('core/src/estimate/index.ts');
  const { itinerary } = await fromRelease('core/src/itinerary/index.ts');
  const answers = new Map(legs.map(({ key, answer }) => [key, JSON.parse(answer)]));
  const { km, litres, costBRL } = old.estimate(
    trip,
    itinerary(trip, stops, answers, lodgings),
    RATES,
  ).fuel;
  const spentBRL = old.spending(expenses).totalBRL;
  expect(Math.min(costBRL, spentBRL)).toBeGreaterThan(100);

  const db = await openUserDatabase(userId);
  const content = (await RecordBook.open(db)).library[trip.id];
  const view = { content, itinerary: itineraryOf(content, new Map(await selectLegs(db))) };
  await db.close();
  const estimated = estimate(content.trip, view.itinerary, RATES);
  const now = forecast(view, estimated, RATES, '2027-01-09');
  expect([now.spentBRL, estimated.fuel]).toEqual([spentBRL, { km, litres, costBRL }]);
  expect(budgetUse(BUDGET, now.spentBRL)).toEqual(old.balance(BUDGET, spentBRL));
});
