import { expect, it } from 'vitest';
import { errorFacts } from './logger.ts';

it('keeps the class, code and frames of an error, and no line of its message', () => {
  const error = Object.assign(new RangeError('No road\n    at -32.88,-68.84'), {
    code: 'E171',
    detail: 'near -32.88',
  });
  const facts = errorFacts(error);
  expect(facts).toMatchObject({ type: 'RangeError', code: 'E171' });
  expect(facts.frames?.[0]).toContain('logger.test.ts');
  expect(JSON.stringify(facts)).not.toContain('32.88');
});

it('keeps nothing of a thrown value that is not an error', () => {
  expect(errorFacts('ana@example.com')).toEqual({ type: 'string' });
});
