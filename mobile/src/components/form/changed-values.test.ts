import { expect, test } from 'vitest';
import { changedValues } from './changed-values';

test('only the fields that differ from how the form opened are saved, as they were read', () => {
  const form = {
    formState: {
      defaultValues: { name: 'Andes', avoid: ['tolls'], tank: '12', date: '2027-02-01' },
    },
    getValues: () => ({ name: 'Andes', avoid: ['tolls'], tank: '12,5', date: null }),
  };
  const submitted = { name: 'Andes', avoid: ['tolls'], tank: 12.5, date: null };
  expect(changedValues(form, submitted)).toEqual({ tank: 12.5, date: null });
});
