import { beforeEach, expect, test } from 'vitest';
import { singleTap } from './double-tap';

let now = 0;
let done;
beforeEach(() => {
  now += 10_000;
  done = [];
});

function tap(name, { after = 0, y = 300, repeats = false } = {}) {
  now += after;
  const press = singleTap(() => done.push(name), repeats ? name : undefined);
  press({ nativeEvent: { pageX: 340, pageY: y, timestamp: now } });
}

test('a double tap spares the row that slides under the finger', () => {
  tap('delete jack');
  tap('delete rope', { after: 180, y: 309 });
  expect(done).toEqual(['delete jack']);
});

test('rows deleted one after another, at the same spot, all go', () => {
  ['jack', 'rope', 'tent'].forEach(name => tap(name, { after: 500 }));
  expect(done).toEqual(['jack', 'rope', 'tent']);
});

test('quick ticks down a list all count', () => {
  ['jack', 'rope', 'tent'].forEach((name, row) => tap(name, { after: 150, y: 300 + 36 * row }));
  expect(done).toEqual(['jack', 'rope', 'tent']);
});

test('a stepper counts every tap, except the second of the one that opened its screen', () => {
  tap('open');
  tap('more', { after: 150, repeats: true });
  expect(done).toEqual(['open']);
  [900, 120, 120].forEach(after => tap('more', { after, repeats: true }));
  expect(done).toEqual(['open', 'more', 'more', 'more']);
});

test("a screen reader's presses all count", () => {
  const press = singleTap(() => done.push('next'));
  press({ nativeEvent: {}, timeStamp: now });
  press({ nativeEvent: {}, timeStamp: now + 50 });
  expect(done).toHaveLength(2);
});
