import { expect, test } from 'vitest';
import { tripBodySchema } from './trip.ts';

const problem = fields =>
  tripBodySchema.safeParse({ name: 'Patagônia', vehicleType: 'car', ...fields }).error?.issues[0]
    .message;

test.each([
  [{ name: 'a'.repeat(60) }, undefined],
  [{ name: '🏔'.repeat(60) }, undefined],
  [{ name: 'a'.repeat(61) }, 'tooLong:60'],
  [{ name: '   ' }, 'required'],
  [{ name: 'a\0b' }, 'badCharacter'],
  [{ name: 'a\ud83cb' }, 'badCharacter'],
  [{ kmPerLitre: '0.5' }, 'between:1:50'],
  [{ kmPerLitre: '50.01' }, 'between:1:50'],
  [{ kmPerLitre: '50' }, undefined],
  [{ budgetBRL: '0.00' }, 'mustBePositive'],
  [{ startDate: '2027-02-30' }, 'badDate'],
])('a trip with %j gives %s', (fields, expected) => {
  expect(problem(fields)).toBe(expected);
});
