import 'fake-indexeddb/auto';
import { hoursToKeepDays } from '@sulear/core/imported-trip';
import { itineraryOf } from '@sulear/core/itinerary';
import { tripOfVisits } from '@sulear/core/written-trip';
import { QueryObserver } from '@tanstack/react-query';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { outlineOf, SPREADSHEET } from '../../../../core/src/written-trip/testing/plans.ts';
import { startApi } from '../../../../test/support/api.ts';
import { startLink } from '../../../../test/support/link.ts';
import { dayName } from '../../components/trips/stop-name';
import { useLibrary } from '../../data/library';
import { queryClient } from '../../data/server-data';
import { closeWorkspace } from '../../data/workspace';
import { i18n } from '../../i18n';
import { config } from '../../platform/config';
import { mapPacks } from '../../platform/map-packs/map-packs';
import { shareFile, shareText } from '../../platform/share-file';
import { planTrip, signInAfresh, TOWNS } from '../../testing/map-phone';
import { PLATFORMS } from '../../testing/map-platforms';
import { exportCsv, shareDays } from '../export';
import { saveImport } from '../import';
import { routeWholeTrip } from '../legs';
import { matchQuery, readWriting } from './reading';

let api, link;

beforeAll(async () => {
  api = await startApi({ env: { PUBLIC_URL: config.apiUrl } });
  link = await startLink(Number(new URL(config.apiUrl).port), api.url);
  Object.assign(mapPacks, PLATFORMS[0].packs);
});
beforeEach(() => signInAfresh(api));
afterEach(() => {
  link.reset();
  return closeWorkspace();
});
afterAll(() => Promise.all([link.close(), api.stop()]));

async function pasted(text, more = {}) {
  const written = await readWriting(text);

  const { visits } = await queryClient.fetchQuery(matchQuery(written, text));
  const imported = { ...tripOfVisits(written.title, visits), ...more };
  const tripId = await saveImport(imported, {
    tripId: null,
    name: imported.name,
    vehicleType: 'car',
  });
  const content = useLibrary.getState()[tripId];
  const legs = await routeWholeTrip(content, new Map(), new AbortController().signal);
  return { content, itinerary: itineraryOf(content, legs) };
}

const daysOf = ({ content, itinerary }) => [
  content.trip.name,
  ...itinerary.days.map(day => `${day.date} ${dayName(day)} ${day.to.stop?.note ?? ''}`),
];

test("a plan's long days stay whole", async () => {
  const { itinerary } = await pasted(SPREADSHEET);
  expect(itinerary.totals.days).toBeGreaterThan(5);
  const settings = { dailyDrivingHours: hoursToKeepDays(itinerary, 8) };
  expect((await pasted(SPREADSHEET, { settings })).itinerary.days.at(-1).date).toBe('2027-03-10');
});

test.each(['en', 'pt'])(
  'the text and the CSV come back as the same days, in %s',
  async language => {
    await i18n.changeLanguage(language);
    const view = await pasted(`Volta aos Andes
27/12/2027 Buenos Aires x Mendoza (4 noites)
Obs: vinhos; reserva 123
Obs: levar água
01/01/2028 Camping do Rio -32.6, -69.35
02/01/2028 Los Andes x Santiago (2 noites)`);
    expect(view.itinerary.days.some(day => day.to.kind === 'night')).toBe(true);
    await Promise.all([shareDays(view), exportCsv(view)]);

    const [text] = vi.mocked(shareText).mock.lastCall;
    expect(text).toMatch(/^\*Volta aos Andes\*\n9 d.*\n\n\*D.* 1 · .*27.* 2027\*\nBuenos Aires → /);
    expect(daysOf(await pasted(text))).toEqual(daysOf(view));
    expect(daysOf(await pasted(vi.mocked(shareFile).mock.lastCall[0].text))).toEqual(daysOf(view));
  },
);

test('on a signal that hangs, saved places answer, and the server does when it is back', async () => {
  await (await planTrip(TOWNS.mendoza, TOWNS.uspallata)).saveAll();
  link.hangs = /^\/places/;
  const written = await readWriting('Curitiba\nMendoza (2 noites)\nUspallata');
  const screen = new QueryObserver(queryClient, matchQuery(written, 'hanging'));
  onTestFinished(screen.subscribe(() => {}));
  const shown = () => tripOfVisits('', screen.getCurrentResult().data?.visits ?? []);
  await expect.poll(() => outlineOf(shown())).toBe('Mendoza 2, Uspallata');
  expect(shown().stops[0].note).toBe('Curitiba');

  link.reset();
  await expect.poll(() => screen.getCurrentResult().isFetching).toBe(false);
  await screen.refetch();
  expect(outlineOf(shown())).toBe('Curitiba, Mendoza 2, Uspallata');
});
