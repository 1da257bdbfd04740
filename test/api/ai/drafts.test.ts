import { draftAnswerSchema } from '@sulear/core/contract';
import { buildItinerary, wantedPairs } from '@sulear/core/itinerary';
import { stopBodySchema, tripBodySchema } from '@sulear/core/records';
import { sumBy } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { lineOf } from '../../../core/src/itinerary/testing/views.ts';
import { startApi } from '../../support/api.ts';
import { hasGeo } from '../../support/shared.ts';
import { PROMPTS } from './prompts.ts';
import * as fc from 'fast-check';

const PATAGONIA = PROMPTS[0];
/** A list of its own, so that adding a prompt does not change what the seed draws. */
const JUMBLE_WORDS = `de a até e pela sem saindo voltando ida volta sul norte inteira from to skip ,
  Ushuaia Curitiba salta gramado Manaus Chapecó Alegre Quito Patagônia Atacama Bahia Nordeste Chile
  Colombia Ruta 40 interoceânica praias geleiras vinho balsa constructor __proto__`.split(/\s+/);

function useApi(map) {
  let api;
  let user;
  beforeAll(async () => {
    api = await startApi({ map });
    user = await api.signIn();
  });
  afterAll(() => api?.stop());

  async function ask(request) {
    await api.sql('DELETE FROM draft_counts');
    return user.post('/ai/draft', { vehicle: 'car', country: 'BR', ...request });
  }

  /** The draft, checked as the trip that the app would make of it. */
  async function draftOf(request) {
    const { draft } = draftAnswerSchema.parse((await ask(request)).body);
    const vehicle = request.vehicle ?? 'car';
    const trip = tripBodySchema.parse({ ...draft, vehicleType: vehicle });
    const stops = draft.stops.map((stop, order) => ({
      ...stopBodySchema.parse({ ...stop, order, tripId: crypto.randomUUID() }),
      id: String(order),
    }));
    const legs = new Map();
    for (const { key, from, to } of wantedPairs(trip, stops)) {
      const pairs = [{ from, to }];
      const { body } = await user.post('/routes/legs', { vehicle, avoid: trip.avoid, pairs });
      expect(body.legs[0].state, key).toBe('ok');
      legs.set(key, body.legs[0]);
    }
    expect(stops.length).toBeGreaterThan(1);
    expect(stops.filter((stop, at) => stop.name === stops[at + 1]?.name)).toEqual([]);
    const itinerary = buildItinerary(trip, stops, legs, []);
    expect(itinerary.totals.days).toBe(draft.days);
    // Some roads, as from Caleta Tortel to Villa O'Higgins, pass no town in two days.
    const missesTown = ({ to }) =>
      to.kind === 'night' &&
      !to.town &&
      to.leg.course.towns.some(({ atKm }) => atKm > 5 && atKm < to.leg.course.lengthKm - 5);
    expect(itinerary.days.filter(missesTown).map(lineOf)).toEqual([]);
    expect(draft.days).toBeLessThanOrEqual(request.days);
    return { ...draft, names: draft.stops.map(stop => stop.name) };
  }

  return { ask, draftOf };
}

/** The way there and back may lie outside the region, but not most of the trip. */
function expectMostlyIn(isInRegion, { stops }) {
  const nights = some => sumBy(some, stop => stop.nights + 1);
  expect(nights(stops.filter(isInRegion)) / nights(stops)).toBeGreaterThan(0.5);
}

describe.skipIf(!hasGeo)('built-in drafts on the map of South America', () => {
  const { draftOf } = useApi('geo');

  it.each(PROMPTS)('$request.prompt', async ({ request, isInRegion, expected }) => {
    const draft = await draftOf(request);
    expectMostlyIn(isInRegion, draft);
    expect(draft.days).toBeGreaterThanOrEqual(request.days - 1);
    const facts = [...draft.names, `^${draft.names[0]}`, `${draft.names.at(-1)}$`];
    for (const fact of expected) {
      expect(facts.includes(fact.replace('!', '')), `${fact} in ${draft.names}`).toBe(
        fact[0] !== '!',
      );
    }
  });

  it('goes down one road and comes back up the other', async () => {
    const prompt = 'de Porto Alegre até Ushuaia, descendo pela Ruta 3 e subindo pela Ruta 40';
    const { names } = await draftOf({ prompt, days: 30, vehicle: '4x4' });
    const inOrder = ['Puerto Madryn', 'Ushuaia', 'El Calafate', 'San Carlos de Bariloche'];
    expect(names.filter(name => inOrder.includes(name))).toEqual(inOrder);
  });

  it('sends only a vehicle fit for it along a rough road', async () => {
    const request = { prompt: 'o altiplano da Bolívia', days: 14, country: 'BO' };
    expect((await draftOf({ ...request, vehicle: '4x4' })).names).toContain('Laguna Colorada');
    expect((await draftOf({ ...request, vehicle: 'motorhome' })).names).not.toContain(
      'Laguna Colorada',
    );
  });

  it('leaves the region for an interest that is asked for beside it', async () => {
    const { names } = await draftOf({ prompt: 'missoes e cataratas', days: 7 });
    expect(names.join()).toMatch(/Iguaçu|Iguazú/);
  });

  it('takes towns from the map where the catalogue has nothing', async () => {
    const { names } = await draftOf({ prompt: 'uns dias em Sinop e arredores', days: 5 });
    expect(names).toEqual(expect.arrayContaining(['Sinop', 'Sorriso']));
  });
});

describe('built-in drafts on the sample roads', () => {
  const { ask, draftOf } = useApi('sample');

  it.each(PROMPTS.filter(prompt => prompt.onSample))('$request.prompt', async prompt => {
    expectMostlyIn(prompt.isInRegion, await draftOf(prompt.request));
  });

  it.each(['AR', 'BR', 'CL', 'UY', 'PY', 'BO', 'PE', 'CO', 'FR'])(
    'keeps ten days in Patagonia there, starting from %s',
    async country => {
      const draft = await draftOf({ ...PATAGONIA.request, vehicle: '4x4', country });
      expect(draft).toMatchObject({ planner: 'builtin', name: 'Patagonia', days: 10 });
      expect(draft.stops.every(PATAGONIA.isInRegion)).toBe(true);
      const { countryCode } = draft.stops[0];
      expect(draft.notes).toEqual(
        countryCode === country ? [] : [{ code: 'startsElsewhere', countryCode }],
      );
    },
  );

  it('enters a far region at the end nearer to the start country', async () => {
    const { stops } = await draftOf({ ...PATAGONIA.request, country: 'BR' });
    expect(stops[0].lat).toBe(Math.max(...stops.map(stop => stop.lat)));
  });

  it('refuses rather than go elsewhere when no road reaches anything named', async () => {
    const { body } = await ask({ prompt: 'Quito to Cartagena with coffee farms', days: 18 });
    expect(body.code).toBe('ai_failed');
  });

  it('starts in the start country when the days allow', async () => {
    const { stops } = await draftOf({ prompt: 'Patagônia de moto', days: 35 });
    expect(stops[0].countryCode).toBe('BR');
  });

  it.each([
    ['de São Paulo a Ushuaia', 3, { code: 'noTime', names: ['Ushuaia'] }],
    ['Patagônia saindo de São Paulo', 2, { code: 'noTime', names: ['Patagônia'] }],
    ['Gramado e depois Xyzzqwv', 4, { code: 'notFound', names: ['Xyzzqwv'] }],
    ['Lima, Cusco e Manaus', 40, { code: 'noRoad', names: ['Manaus'] }],
    ['geleiras do Uruguai', 6, { code: 'notThere', names: ['geleiras'] }],
    ['alguma coisa bem legal', 5, { code: 'nothingRecognised' }],
    ['duas semanas no Uruguai', 6, { code: 'otherDaysInPrompt', days: 14 }],
    ['só a Serra Gaúcha', 60, { code: 'spareDays', days: expect.any(Number) }],
  ])('says what became of "%s" in %i days', async (prompt, days, note) => {
    expect((await draftOf({ prompt, days })).notes).toContainEqual(note);
  });

  it.each([
    ['Salta', 'Mendoza'],
    ['Mendoza', 'Salta'],
  ])('goes to %s and comes back by %s', async (there, back) => {
    const prompt = `${there} saindo de Curitiba, voltando por ${back}`;
    const { names } = await draftOf({ prompt, days: 20 });
    expect(names.filter(name => name === there || name === back)).toEqual([there, back]);
  });

  it('keeps to a daily limit and avoids what the prompt refuses', async () => {
    const prompt = 'Montevidéu e Buenos Aires sem balsa, no máximo 4 horas por dia';
    expect(await draftOf({ prompt, days: 9 })).toMatchObject({
      dailyDrivingHours: 4,
      avoid: ['ferries'],
    });
  });

  it("names stops in the app's language", async () => {
    const request = { prompt: 'Montevideo and Punta del Este', days: 5 };
    expect((await draftOf(request)).names).toContain('Montevideo');
    expect((await draftOf({ ...request, language: 'pt' })).names).toContain('Montevidéu');
  });

  it('answers any jumble of words with a draft that fits, or with ai_failed', async () => {
    const word = fc.oneof(
      { weight: 9, arbitrary: fc.constantFrom(...JUMBLE_WORDS) },
      { weight: 1, arbitrary: fc.string({ unit: 'grapheme', maxLength: 4 }) },
    );
    const request = fc.record({
      prompt: fc
        .array(word, { maxLength: 25, size: 'max' })
        .map(some => `${some.join(' ')} de viagem.`),
      days: fc.integer({ min: 1, max: 30 }),
    });
    await fc.assert(
      fc.asyncProperty(request, async ({ prompt, days }) => {
        const { body } = await ask({ prompt, days });
        expect(body.draft?.days <= days || body.code).toBeOneOf([true, 'ai_failed']);
      }),
      { numRuns: 40, examples: [[{ prompt: 'ida e volta pela Bahia', days: 3 }]] },
    );
  });
});
