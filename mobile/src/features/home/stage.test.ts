import { daysOffPlan } from '@sulear/core/itinerary';
import { expect, test } from 'vitest';
import { along, changed, editOf, lineOf } from '../../../../core/src/itinerary/testing/views';
import { stageOf } from './stage';

const fields = { startDate: '2027-03-06' };
const trip = () =>
  along([0, 200, 300, 400], { fields, at: { 1: { nights: 2 }, 2: { nights: 1 } } });
const reached = (view, index, reachedOn) => changed(view, editOf(view, index, { reachedOn }));

test("tomorrow's drive shows on the day before leaving, and no sooner", () => {
  expect(stageOf(trip(), '2027-03-04')).toMatchObject({ startsIn: 2, tomorrow: null });
  expect(lineOf(stageOf(trip(), '2027-03-05').tomorrow)).toBe('s0 → s1 200');
});

test('a day is a drive until its stop is reached, and a rest day never is', () => {
  const there = reached(trip(), 1, '2027-03-06');
  expect(stageOf(trip(), '2027-03-06').isDriving).toBe(true);
  expect(['06', '07', '08'].map(day => stageOf(there, `2027-03-${day}`).isDriving)).toEqual([
    false,
    false,
    true,
  ]);
});

test('a trip with no dates, or no road, has no day to show but is under way', () => {
  const undated = along([0, 200], { fields: { status: 'active', startDate: null } });
  for (const view of [undated, along([0], { fields })]) {
    expect(stageOf(view, '2027-03-06')).toMatchObject({ kind: 'waiting', underWay: true });
  }
});

test('a trip left unmarked past its end still asks, until it is ended', () => {
  expect(stageOf(trip(), '2027-04-01')).toMatchObject({ kind: 'question', day: null });
  expect(stageOf(changed(trip(), { trip: { status: 'done' } }), '2027-04-01').kind).toBe('done');
});

test('a mark that 1.0.0 stored ahead of its day leaves the plan as it was', () => {
  const mistyped = { reachedOn: '2027-05-20', updatedAt: Date.parse('2027-03-06T20:00Z') };
  const view = changed(trip(), editOf(trip(), 1, mistyped));
  expect(daysOffPlan(view.content, view.answers)).toBe(0);
  expect(view.itinerary.lastReached).toMatchObject({ index: 1, date: '2027-03-06' });
  expect(lineOf(stageOf(view, '2027-03-08').day)).toBe('s1 → s2 100');
});

test('skipping a stop on the road wins back a lost day, but not one skipped at home', () => {
  const late = reached(trip(), 1, '2027-03-07');
  const daysLateIfSkippedOn = skippedOn => {
    const editedOnTheRoad = { skipped: true, skippedOn, updatedAt: Date.parse('2027-03-08T12:00') };
    const { content, answers } = changed(late, editOf(late, 2, editedOnTheRoad));
    return daysOffPlan(content, answers);
  };
  expect(daysOffPlan(late.content, late.answers)).toBe(1);
  expect(['2027-03-08', '2027-02-01'].map(daysLateIfSkippedOn)).toEqual([0, 1]);
});
