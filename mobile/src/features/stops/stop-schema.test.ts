import { expect, test } from 'vitest';
import { stopSchema } from './stop-schema';

function problemsOf(saved, reachedOn) {
  const stop = { id: 'b', order: 2, name: 'Salta', reachedOn: saved };
  const schema = stopSchema(
    stop,
    [{ id: 'a', order: 1, reachedOn: '2027-02-03' }, stop],
    '2027-02-05',
  );
  const { error } = schema.safeParse({ ...stop, point: { lat: 0, lon: 0 }, index: 1, reachedOn });
  return error?.issues.map(({ path, message }) => `${path}: ${message}`);
}

test.each([
  ['next month', null, '2027-03-05', ['reachedOn: reachedInFuture']],
  ['before the stop before', null, '2027-02-02', ['reachedOn: reachedBeforeEarlier']],
  ['today', null, '2027-02-05', undefined],
  ['a wrong day that is left as it was', '2027-03-05', '2027-03-05', undefined],
])('reached on %s', (_, saved, typed, problems) => {
  expect(problemsOf(saved, typed)).toEqual(problems);
});
