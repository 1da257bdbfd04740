import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test, vi } from 'vitest';
import { RecordBook } from '../../data/db/record-book';
import { openUserDatabase } from '../../data/db/user-database';
import { fetchPlacesAt } from './api';
import { completePlaces } from './job';

vi.mock('./api', () => ({ fetchPlacesAt: vi.fn() }));

const SEA = { lat: -35, lon: -40 };
const LAND = { lat: -26.07, lon: -65.98 };
const answer = ({ lon }) =>
  lon === SEA.lon ? { name: null, countryCode: null } : { name: 'Cafayate', countryCode: 'AR' };
const server = vi.mocked(fetchPlacesAt);

beforeEach(() => void server.mockReset().mockImplementation(async points => points.map(answer)));

async function bookWith(stops, lodgings = []) {
  const book = await RecordBook.open(await openUserDatabase(randomUUID()));
  const tripId = await book.edit(edit => {
    const { id } = edit.create('trip', { name: 'Ruta 40', vehicleType: 'car' });
    stops.forEach((stop, order) => edit.create('stop', { name: '', ...stop, tripId: id, order }));
    lodgings.forEach(lodging =>
      edit.create('lodging', {
        type: 'camping',
        nights: 1,
        currency: 'BRL',
        ...lodging,
        tripId: id,
      }),
    );
    return id;
  });
  const known = new Map();
  return {
    book,
    content: () => book.library[tripId],
    complete: () => completePlaces(book, known, new AbortController().signal),
  };
}

test('only what is missing is filled in, 500 points to a request', async () => {
  const unnamed = Array.from({ length: 498 }, (_, index) => ({ ...LAND, lat: -26 - index / 1000 }));
  const { content, complete } = await bookWith(
    [{ ...LAND, name: 'Bodega' }, { ...LAND, countryCode: 'CL' }, ...unnamed],
    [{ lat: -25, lon: -66, name: 'Camping Luz y Fuerza' }],
  );
  await complete();
  expect(server.mock.calls.map(([points]) => points.length)).toEqual([500, 1]);
  expect([...content().stops.slice(0, 3), ...content().lodgings]).toMatchObject([
    { name: 'Bodega', countryCode: 'AR' },
    { name: 'Cafayate', countryCode: 'CL' },
    { name: 'Cafayate', countryCode: 'AR' },
    { name: 'Camping Luz y Fuerza', countryCode: 'AR' },
  ]);
});

test('a pin at sea is asked about once, and left as it is', async () => {
  const { content, complete } = await bookWith([SEA]);
  const before = content();
  await complete();
  await complete();
  expect(server).toHaveBeenCalledOnce();
  expect(content()).toBe(before);
});

test('an answer that comes after an edit undoes none of it', async () => {
  const { book, content, complete } = await bookWith([LAND, LAND, LAND]);
  const [renamed, moved, deleted] = content().stops;
  server.mockImplementationOnce(async points => {
    await book.edit(edit => {
      edit.update('stop', renamed.id, { name: 'Lunch' });
      edit.update('stop', moved.id, SEA);
      edit.remove(deleted.id);
    });
    return points.map(answer);
  });
  await complete();
  expect(content().stops).toMatchObject([
    { name: 'Lunch', countryCode: 'AR' },
    { ...SEA, name: '', countryCode: null },
  ]);
});
