import { roadAhead } from '@sulear/core/itinerary';
import { Platform } from 'react-native';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { south } from '../../../../core/src/itinerary/testing/trips.ts';
import { along } from '../../../../core/src/itinerary/testing/views.ts';
import { device } from '../../testing/device';
import { location } from '../../testing/location-module';
import { attachPosition, followPosition, requestPosition, usePosition } from './store';

const USPALLATA = { lat: -32.6, lon: -69.3 };
const position = () => usePosition.getState().position;
let leaveMap;

async function closeMap() {
  leaveMap?.();
  leaveMap = null;
  await expect.poll(() => location.isWatching).toBe(false);
}

/** Taps "my position", and answers the prompt once the app has done all that it does unanswered. */
async function tapAndChoose(choice) {
  const granted = requestPosition();
  await new Promise(setImmediate);
  expect(location.isPrompting).toBe(true);
  location.choose(choice);
  return granted;
}

beforeEach(() => {
  // So that an earlier test's refusal is forgotten.
  location.choose('precise');
  return attachPosition();
});
beforeEach(async () => {
  await expect.poll(() => usePosition.getState().permission).toBe('unasked');
  location.reset();
});
afterEach(closeMap);

describe.each(['android', 'ios'])('on %s', system => {
  beforeEach(() => void (Platform.OS = system));

  test.each(['precise', 'approximate'])('only a tap asks, and "%s" is a yes', async choice => {
    (await attachPosition())();
    device.returnToApp();
    expect(location.isPrompting).toBe(false);
    expect(await tapAndChoose(choice)).toBe(true);
  });

  test("a refusal outlasts a restart, until the phone's settings allow it", async () => {
    expect(await tapAndChoose('refused')).toBe(false);
    usePosition.setState(usePosition.getInitialState());
    (await attachPosition())();
    expect(usePosition.getState().permission).toBe('denied');

    location.choose('precise');
    device.returnToApp();
    await expect.poll(() => usePosition.getState().permission).toBe('unasked');
  });
});

test('a position is forgotten when its map closes, and the next map does not get it back', async () => {
  location.choose('precise');
  leaveMap = followPosition();
  location.moveTo(USPALLATA);
  expect(position()).toMatchObject(USPALLATA);

  await closeMap();
  leaveMap = followPosition();
  expect(position()).toBeNull();
});

test('after a night in the background no old position shows, and "Allow Once" is asked again', () => {
  location.choose('precise');
  leaveMap = followPosition();
  location.moveTo(USPALLATA);
  device.leaveApp();
  location.choose('unasked');

  device.returnToApp();
  expect([position(), location.isPrompting]).toEqual([null, true]);
  location.choose('precise');
  const portillo = { lat: -32.8, lon: -70.1 };
  location.moveTo(portillo);
  expect(position()).toEqual({ ...portillo, trail: [USPALLATA, portillo] });
});

test('driving back with the far stop unmarked, home and the fuel before it are ahead', () => {
  const { itinerary } = along([0, 360, 0], {
    at: ['Mendoza', 'Santiago', 'Mendoza'].map(name => ({ name })),
    roads: [{ fuelAtKm: [120, 280] }, { fuelAtKm: [80, 240] }],
  });
  location.choose('precise');
  const leaveHome = followPosition();
  [201, 200.9, 200.5, 200].map(south).forEach(location.moveTo);
  leaveHome();
  leaveMap = followPosition();

  expect(roadAhead(itinerary, usePosition.getState().position)).toMatchObject({
    stop: { stop: { name: 'Mendoza' } },
    stopKm: 200,
    fuelKm: 80,
  });
});
