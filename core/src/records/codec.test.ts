import { expect, test } from 'vitest';
import { z } from 'zod';
import { faultIn, readBody, writeBody } from './codec.ts';
import { KINDS } from './kinds.ts';
import { tripBodySchema } from './trip.ts';

const price = { pricePerLitre: '1600', currency: 'ARS', rateToBRL: '0.004' };
const newer = {
  name: 'Andes',
  vehicleType: 'bicycle',
  fuelKind: 'hydrogen',
  avoid: ['tolls', 'tunnels'],
  countryFuelPrices: { AR: { ...price, brand: 'YPF' } },
  mascot: 'Llama',
};

test("reading fills in defaults, and shows a newer version's choices as ones that it has", () => {
  expect(readBody(tripBodySchema, newer)).toEqual(
    tripBodySchema.parse({
      name: 'Andes',
      vehicleType: 'other',
      avoid: ['tolls'],
      countryFuelPrices: { AR: price },
    }),
  );
  expect(faultIn(tripBodySchema, newer)).toBeUndefined();
});

test('saving all that was shown changes nothing', () => {
  expect(writeBody(tripBodySchema, newer, structuredClone(readBody(tripBodySchema, newer)))).toBe(
    newer,
  );
});

test('a change keeps what this version does not know, however deep', () => {
  const change = {
    avoid: ['ferries'],
    countryFuelPrices: { AR: { ...price, pricePerLitre: '1700' } },
  };
  expect(writeBody(tripBodySchema, newer, change)).toEqual({
    ...newer,
    avoid: ['ferries', 'tunnels'],
    countryFuelPrices: { AR: { ...price, pricePerLitre: '1700', brand: 'YPF' } },
  });
});

test("a value past this version's limit is shown, and blocks no edit of another", () => {
  const long = { ...newer, name: 'a'.repeat(80) };
  const shown = readBody(tripBodySchema, long);
  expect(writeBody(tripBodySchema, long, { ...shown, travellers: 3 })).toEqual({
    ...long,
    travellers: 3,
  });
  expect(() => writeBody(tripBodySchema, long, { name: 'b'.repeat(80) })).toThrow('tooLong:60');
});

test.each(Object.entries(KINDS))(
  'a %s stays readable whatever other versions and merges do',
  (_, { schema }) => {
    expect(schema.def.checks ?? [], 'a merge can break a rule across fields').toEqual([]);
    for (const [key, field] of Object.entries(schema.shape)) {
      if (field instanceof z.ZodEnum) {
        expect(field.options, key).toContain(readBody(schema, { [key]: 'newer' })[key]);
      }
    }
  },
);
