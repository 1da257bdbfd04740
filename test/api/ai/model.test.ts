import { straightLineKm } from '@sulear/core/geo';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { startApi } from '../../support/api.ts';
import { startFakeModel } from './fake-model.ts';

const REQUEST = { prompt: 'Cruzar os Andes em segredo', vehicle: '4x4', days: 6, country: 'AR' };
const stop = (name, countryCode, nights = 1) => ({ name, countryCode, nights });
const proposal = (...stops) => ({ name: 'Andes', stops });
const CROSSING = proposal(
  stop('Mendoza', 'AR', 2),
  stop('Uspallata', 'AR'),
  stop('Santiago', 'CL', 2),
);

let model;
let api;
let user;
beforeAll(async () => {
  model = await startFakeModel();
  const env = { AI_URL: model.url, AI_MODEL: 'qwen3:8b', AI_API_KEY: 'key', LOG_LEVEL: 'info' };
  api = await startApi({ env });
});
beforeEach(async () => {
  user = await api.signIn();
});
afterAll(() => Promise.all([api?.stop(), model.stop()]));

const draftsLeft = async () => (await user.get('/ai/quota')).body.draftsLeft;
const namesIn = ({ stops }) => stops.map(({ name }) => name);

async function answerTo(...replies) {
  model.willReply(...replies);
  return (await user.post('/ai/draft', REQUEST)).body;
}

it('asks for a chat completion with a JSON schema, the prompt apart from the instructions', async () => {
  await answerTo(CROSSING);
  expect(model.requests).toMatchObject([
    {
      path: '/v1/chat/completions',
      headers: { authorization: 'Bearer key' },
      body: {
        model: 'qwen3:8b',
        stream: false,
        messages: [
          { role: 'system', content: expect.stringMatching(/6 days.*4x4.*AR/s) },
          { role: 'user', content: REQUEST.prompt },
        ],
        response_format: {
          type: 'json_schema',
          json_schema: { schema: { required: ['name', 'stops'] } },
        },
      },
    },
  ]);
  expect(JSON.stringify(model.requests)).not.toMatch(new RegExp(`${user.email}|${user.user.id}`));
});

it("takes the model's names and nights, and the index's coordinates", async () => {
  const stops = CROSSING.stops.map(one => ({ ...one, lat: 0, lon: 0 }));
  const { draft, draftsLeft } = await answerTo(proposal(...stops));
  expect(draft).toMatchObject({ ...CROSSING, planner: 'model', days: 6, notes: [] });
  expect(straightLineKm(draft.stops[1], { lat: -32.59, lon: -69.35 })).toBeLessThan(3);
  expect(draftsLeft).toBe(2);
});

it('reads names as models write them', async () => {
  const { draft } = await answerTo(
    proposal(
      stop('Mendoza, Argentina', 'ar'),
      stop('Ciudad de Mendoza', 'AR'),
      stop('Los Andes', 'CL'),
      stop('Valparaiso (UNESCO)', 'CL'),
    ),
  );
  expect(draft.stops).toMatchObject([
    stop('Mendoza', 'AR', 2),
    stop('Los Andes', 'CL'),
    stop('Valparaíso', 'CL'),
  ]);
});

it('leaves out invented, roadless and too distant places, and says so', async () => {
  const [first, ...rest] = CROSSING.stops;
  const { draft } = await answerTo(
    proposal(
      first,
      stop('Villa Quimera del Cóndor', 'AR'),
      stop('Manaus', 'BR'),
      stop('Ushuaia', 'AR'),
      ...rest,
    ),
  );
  expect(namesIn(draft)).toEqual(namesIn(CROSSING));
  expect(draft.notes).toEqual([
    { code: 'notFound', names: ['Villa Quimera del Cóndor'] },
    { code: 'noRoad', names: ['Manaus'] },
    { code: 'noTime', names: ['Ushuaia'] },
  ]);
});

it('shortens stays and a name that are too long', async () => {
  const { draft } = await answerTo({
    name: `A\0${'a'.repeat(99)}`,
    stops: [stop('Mendoza', 'AR', 9), stop('Santiago', 'CL', 6)],
  });
  expect(draft).toMatchObject({
    name: `A ${'a'.repeat(58)}`,
    days: 6,
    stops: [{ nights: 3 }, { nights: 2 }],
  });
});

it('finds the JSON after thoughts and inside a fence', async () => {
  const { draft } = await answerTo(
    `<think>{hm}</think>\n\`\`\`json\n${JSON.stringify(CROSSING)}\n\`\`\``,
  );
  expect(namesIn(draft)).toEqual(namesIn(CROSSING));
});

const INVALID = [
  'Sure!',
  '{"name": "Andes", "stops": [',
  { name: 'Andes' },
  proposal(stop('Qqq', 'AR'), stop('Www', 'AR')),
];

it.each(INVALID)('retries once after %j, and charges only for a draft', async invalid => {
  expect(await answerTo(invalid, invalid, CROSSING)).toEqual({
    code: 'ai_failed',
    message: "Couldn't build a suggestion",
  });
  expect(model.requests).toHaveLength(2);
  expect(await answerTo(invalid, CROSSING)).toMatchObject({ draftsLeft: 2 });
});

it('says that a failing server is unavailable, and logs its status without the prompt', async () => {
  expect((await answerTo(404)).code).toBe('unavailable');
  expect(await draftsLeft()).toBe(3);
  await expect.poll(() => String(api.logs())).toContain('HTTP_404');
  expect(String(api.logs())).not.toContain('segredo');
});

it('gives the draft back when the phone hangs up', async () => {
  model.willReply(new Promise(() => {}));
  const hangUp = new AbortController();
  const call = fetch(`${api.url}/ai/draft`, {
    method: 'POST',
    headers: { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' },
    body: JSON.stringify(REQUEST),
    signal: hangUp.signal,
  });
  await expect.poll(() => model.requests.length).toBe(1);
  expect(await draftsLeft()).toBe(2);
  hangUp.abort();
  await expect(call).rejects.toThrow();
  await expect.poll(draftsLeft).toBe(3);
});
