import { roadAhead } from '@sulear/core/itinerary';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { south } from '../../../../core/src/itinerary/testing/trips.ts';
import { along } from '../../../../core/src/itinerary/testing/views.ts';
import { device } from '../../testing/device';
import { maplibre } from '../../testing/maplibre';
import { attachPosition, followPosition, requestPosition, usePosition } from './store';

const allowsCoarse = vi.hoisted(() => vi.fn());
vi.mock('react-native', () => ({
  Platform: { OS: 'android' },
  PermissionsAndroid: { check: allowsCoarse },
  AppState: { addEventListener: (_, listener) => ({ remove: device.watch('appState', listener) }) },
}));

const { requestPermissions, addListener, removeListener } = maplibre.LocationManager;
const fix = (latitude, longitude) => ({ coords: { latitude, longitude } });

beforeEach(() => {
  vi.resetAllMocks();
  return attachPosition();
});

test('nothing is asked at the start, and "approximate only" counts as a yes', async () => {
  expect(requestPermissions).not.toHaveBeenCalled();
  requestPermissions.mockResolvedValue(false);
  allowsCoarse.mockResolvedValue(true);
  expect(await requestPosition()).toBe(true);
});

test("a refusal outlasts a restart, until the phone's settings allow it", async () => {
  allowsCoarse.mockResolvedValue(false);
  await requestPosition();
  usePosition.setState(usePosition.getInitialState());
  const detach = await attachPosition();
  expect(usePosition.getState().permission).toBe('denied');

  allowsCoarse.mockResolvedValue(true);
  device.returnToApp();
  await expect.poll(() => usePosition.getState().permission).toBe('unasked');
  expect(requestPermissions).toHaveBeenCalledOnce();
  detach();
});

test('an old fix is not shown, and a position is forgotten when its map closes', async () => {
  addListener.mockImplementation(listener => listener(fix(-23.5, -46.6)));
  const stop = followPosition();
  expect(usePosition.getState().position).toBeNull();

  const [listener] = addListener.mock.lastCall;
  listener(fix(-32.6, -69.3));
  expect(usePosition.getState().position).toMatchObject({ lat: -32.6, lon: -69.3 });
  stop();
  await expect.poll(() => usePosition.getState().position).toBeNull();
  expect(removeListener).toHaveBeenCalledWith(listener);
});

test('driving back with the far stop unmarked, home and the fuel before it are ahead', () => {
  const { itinerary } = along([0, 360, 0], {
    at: ['Mendoza', 'Santiago', 'Mendoza'].map(name => ({ name })),
    roads: [{ fuelAtKm: [120, 280] }, { fuelAtKm: [80, 240] }],
  });
  const leaveMap = followPosition();
  const [listener] = addListener.mock.lastCall;
  [201, 200.9, 200.5, 200].map(south).forEach(({ lat, lon }) => listener(fix(lat, lon)));
  leaveMap();
  onTestFinished(followPosition());

  expect(addListener).toHaveBeenCalledOnce();
  expect(roadAhead(itinerary, usePosition.getState().position)).toMatchObject({
    stop: { stop: { name: 'Mendoza' } },
    stopKm: 200,
    fuelKm: 80,
  });
});
