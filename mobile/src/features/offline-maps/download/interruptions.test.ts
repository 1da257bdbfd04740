import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { startApi } from '../../../../../test/support/api.ts';
import { startLink } from '../../../../../test/support/link.ts';
import { answerQuestion, useFeedback } from '../../../components/ui/feedback';
import { useNetwork, watchNetwork } from '../../../data/network';
import { workspace } from '../../../data/workspace';
import { config } from '../../../platform/config';
import { device } from '../../../testing/device';
import { planTrip, signInAfresh, TOWNS } from '../../../testing/map-phone';
import { eraseAccount } from '../../account/session';
import { updateTrip } from '../../trips/actions';

let api, link, trip;

beforeAll(async () => {
  api = await startApi({ env: { PUBLIC_URL: config.apiUrl } });
  link = await startLink(Number(new URL(config.apiUrl).port), api.url);
  return watchNetwork();
});
afterAll(() => Promise.all([link.close(), api.stop()]));

beforeEach(async () => {
  await signInAfresh(api);
  trip = await planTrip(TOWNS.mendoza, TOWNS.uspallata);
});

afterEach(async () => {
  link.reset();
  device.setNetwork('wifi');
  await eraseAccount(workspace().userId);
});

async function downloadOnMobileData() {
  const asked = trip.download();
  await expect.poll(() => useFeedback.getState().question).not.toBeNull();
  answerQuestion(true);
  await asked;
}

/** What was on its way is dropped, and nothing more gets through. */
function loseNetwork() {
  link.reset();
  link.cut = true;
  device.setNetwork('none');
}

function findNetwork(type) {
  link.reset();
  device.setNetwork(type);
}

describe.each(['cells', 'tiles'])('while a map’s %s are on their way', files => {
  function holdUp() {
    const { promise, resolve } = Promise.withResolvers();
    link.hangs = { test: path => path.startsWith(`/map/${files}/`) && !resolve() };
    return promise;
  }

  test('after a night in the background the download goes on, and the evening’s edit is sent', async () => {
    await Promise.all([holdUp(), trip.download()]);
    device.leaveApp();
    loseNetwork();
    await updateTrip(trip.id, { name: 'By night' });
    await trip.reach('queued');

    findNetwork('wifi');
    device.returnToApp();
    await trip.reach('ready');
    expect(trip.states.AR.join()).not.toMatch(/failed|paused/);
    await expect
      .poll(() => api.sql('SELECT body FROM records WHERE id = $1', [trip.id]))
      .toMatchObject([{ body: { name: 'By night' } }]);
    await expect
      .poll(useNetwork.getState)
      .toEqual({ online: true, weak: false, mobileData: false });
  });

  test('Wi-Fi gives way to mobile data: it pauses, and goes on only after a yes', async () => {
    await Promise.all([holdUp(), trip.download()]);
    loseNetwork();
    findNetwork('cellular');
    await trip.reach('paused');
    expect(trip.states.AR.at(-1)).toBe('paused: mobileData');

    await Promise.all([holdUp(), downloadOnMobileData()]);
    loseNetwork();
    findNetwork('wifi');
    await trip.reach('ready');
    expect(trip.states.AR.join()).not.toMatch(/failed/);
  });
});

test('in the background, a download that keeps failing waits between its tries', async () => {
  const timers = vi.spyOn(globalThis, 'setTimeout');
  onTestFinished(() => timers.mockRestore());
  const isBackingOff = () => timers.mock.calls.some(([run]) => run.name === 'wake');
  link.halvesCells = Infinity;
  device.leaveApp();
  await trip.download();
  await expect.poll(isBackingOff, { timeout: 60_000 }).toBe(true);

  link.reset();
  device.returnToApp();
  await trip.reach('ready');
  expect(trip.states.AR.join()).not.toMatch(/failed/);
});
