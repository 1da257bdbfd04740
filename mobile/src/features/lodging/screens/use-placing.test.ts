import { createElement } from 'react';
import { renderToString } from 'react-dom/server';
import { createFormControl, FormProvider } from 'react-hook-form';
import { expect, test, vi } from 'vitest';
import { south } from '../../../../../core/src/itinerary/testing/trips.ts';
import { along } from '../../../../../core/src/itinerary/testing/views.ts';
import { answerQuestion, useFeedback } from '../../../components/ui/feedback';
import { Format } from '../../../i18n/format';
import { newEntryText } from './lodging-schema';
import { usePlacing } from './use-placing';

// Here a feature's index leaves out what its screens folder holds.
vi.mock('../../money', () => import('../../money/screens/typed-money'));

const { content, itinerary } = along([0, 200, 550], {
  at: { 1: { nights: 3 }, 2: { countryCode: 'CL' } },
});
const hotel = { ...south(203), name: 'Plaza', countryCode: 'AR', kind: 'hotel' };

function newForm() {
  const form = createFormControl({
    defaultValues: newEntryText(content.trip, itinerary, undefined, new Format('en')),
  });
  form.subscribe({ callback: () => {} });
  const made = vi.fn();
  const Fields = () => made(usePlacing(content.trip, itinerary, true));
  renderToString(createElement(FormProvider, form, createElement(Fields)));
  return { ...made.mock.lastCall[0], values: form.getValues };
}

test('a place found by search is offered its stop’s nights, and its own type', () => {
  const form = newForm();
  form.atPlace({ ...hotel, kind: 'campsite' });
  expect(form.values()).toMatchObject({ nights: 3, type: 'camping', money: { currency: 'ARS' } });
});

test.each([
  [true, { stopId: content.stops[2].id, countryCode: 'CL', point: south(550) }],
  [false, { stopId: null, countryCode: 'AR', point: south(203) }],
])(
  'a stop 350 km away asks first, and with %s the place and the stop still agree',
  async (moves, expected) => {
    const form = newForm();
    form.atPlace(hotel);
    const choosing = form.atStop(content.stops[2].id);
    expect(useFeedback.getState().question.message).toMatch(/347\skm/);
    answerQuestion(moves);
    await choosing;
    expect(form.values()).toMatchObject(expected);
  },
);
