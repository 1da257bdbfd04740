import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { syncAnswerSchema } from '../contract/index.ts';
import type { StoredRecord } from '../records/index.ts';
import { checkRecord, mergePush } from './index.ts';

const stopVersion = fc.record({
  id: fc.constantFrom('a', 'b', 'c'),
  kind: fc.constant('stop' as const),
  tripId: fc.constant('trip'),
  updatedAt: fc.nat(5),
  deleted: fc.boolean(),
  body: fc.record({ name: fc.string() }),
});

it('keeps the first of the latest versions of each record, however they are batched', () => {
  fc.assert(
    fc.property(fc.array(fc.array(stopVersion)), pushes => {
      const stored = new Map<string, StoredRecord>();
      let count = 0;
      for (const push of pushes) {
        const { writes, added } = mergePush(push, [...stored.values()], Infinity);
        writes.forEach(record => stored.set(record.id, record));
        count += added;
      }
      const latestFirst = pushes.flat().sort((a, b) => b.updatedAt - a.updatedAt);
      for (const { id } of latestFirst) {
        expect(stored.get(id)).toBe(latestFirst.find(version => version.id === id));
      }
      expect(count).toBe(stored.size);
    }),
  );
});

it('answers any JSON in place of a record with a rejection that fits the contract', () => {
  fc.assert(
    fc.property(fc.jsonValue(), sent => {
      const [result] = syncAnswerSchema.shape.results.parse([checkRecord(sent)]);
      expect(result).toMatchObject({ status: 'rejected', reason: 'invalid' });
    }),
  );
});
