import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import '../../strings';
import { cameraOn } from './camera';
import { namedDots } from './named-dots';
import { lineFeature, pointFeature } from './overlays';
import { spotOverlay } from './spot-overlay';
import { pinAt } from './stop-pins';
import { TripMap } from './TripMap';
import { MapCanvas } from '../../platform/map/MapCanvas';
import { BLANK_STYLE, styleUrl } from '../../platform/map-style';

jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

const having = prop => screen.container.queryAll(({ props }) => props[prop]);
const maps = () => having('mapStyle');
const styles = () => maps().map(({ props }) => props.mapStyle);
const camera = cameraOn(
  [-70, -33, -68, -32],
  { top: 0, right: 0, bottom: 0 },
  { width: 390, height: 844 },
);
const map = overlay => <MapCanvas label="Map" overlays={[overlay]} camera={camera} interactive />;
const BLANK = JSON.stringify(BLANK_STYLE);
const SPOT = { lat: -32.5, lon: -69 };

async function layOut() {
  for (const view of having('onLayout')) {
    await fireEvent.layout(view, { width: 390, height: 844 });
  }
}

async function wait(ms) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  await layOut();
}

describe('a map with no style at hand', () => {
  beforeEach(async () => {
    jest.useFakeTimers();
    await render(map(spotOverlay(SPOT)));
    await layOut();
  });
  afterEach(() => jest.useRealTimers());

  it('draws on a blank ground while it waits with no word, as Android does', async () => {
    const [waiting] = maps();
    await wait(2_000);
    expect(styles()).toEqual([styleUrl(), BLANK]);
    expect(maps()[1].queryAll(({ props }) => props.layerType === 'circle')).toHaveLength(2);

    await fireEvent(waiting, 'didFinishLoadingStyle');
    expect(maps().map(shown => shown === waiting)).toEqual([true]);
  });

  it('does so at once on a failure, as on iOS, until the style can be had', async () => {
    await fireEvent(maps()[0], 'didFailLoadingMap');
    await layOut();
    expect(styles()).toEqual([BLANK]);

    jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce({ json: async () => BLANK_STYLE });
    await wait(10_000);
    await fireEvent(maps()[0], 'didFinishLoadingStyle');
    expect(styles()).toEqual([styleUrl()]);
  });

  it('keeps a saved style that then fails to be renewed', async () => {
    await fireEvent(maps()[0], 'didFinishLoadingStyle');
    await fireEvent(maps()[0], 'didFailLoadingMap');
    await wait(60_000);
    expect(styles()).toEqual([styleUrl()]);
  });
});

describe('a tap on pins that lie on the route, under a marker', () => {
  const stops = [-69, -60, -60.01].map((lon, index) => ({
    stop: { id: `stop ${index}`, name: 'Halt', lat: SPOT.lat, lon },
    index,
  }));
  const itinerary = { stops, legs: [] };

  async function tap(lon) {
    const heard = { onPress: jest.fn(), onFocus: jest.fn() };
    await render(<TripMap itinerary={itinerary} spot={SPOT} {...heard} />);
    await layOut();
    const pins = having('data').find(({ props }) => props.id === 'pins');
    NativeModules.MLRNMapViewModule.tapped = {
      'route-road': [lineFeature([], { look: 'road' })],
      'pin-disc': JSON.parse(pins.props.data).features,
      'spot-halo': [pointFeature(SPOT)],
    };
    const nativeEvent = { lngLat: [lon, SPOT.lat], point: [0, 0] };
    await act(() => maps()[0].props.onPress({ nativeEvent }));
    return heard;
  }

  it('gives the nearest pin, and the route last', async () => {
    const [, features] = (await tap(-69)).onPress.mock.lastCall;
    expect(pinAt(features).stopId).toBe('stop 0');
    expect(features.at(-1).properties).toEqual({ look: 'road' });
  });

  it('opens the cluster, if that is nearest', async () => {
    const { onFocus, onPress } = await tap(-60);
    expect(onFocus).toHaveBeenCalledWith(
      [-60.01, SPOT.lat, -60, SPOT.lat].map(edge => expect.closeTo(edge, 4)),
    );
    expect(onPress).not.toHaveBeenCalled();
  });
});

it('keeps shapes out of a source that waits for glyphs', async () => {
  await render(map(namedDots('ends', 'onShell', [{ ...SPOT, name: 'YPF' }])));
  await layOut();
  expect(
    having('data').map(source => [
      JSON.parse(source.props.data).features.length,
      ...source.children.map(({ props }) => props.layerType),
    ]),
  ).toEqual([
    [1, 'circle'],
    [1, 'symbol'],
  ]);
});

it('does not write an unchanged overlay out again', async () => {
  const overlay = spotOverlay(null);
  const data = { ...overlay.data, toJSON: jest.fn(() => overlay.data) };
  await render(map({ ...overlay, data }));
  await layOut();
  await screen.rerender(map({ ...overlay, data }));
  expect(data.toJSON).toHaveBeenCalledTimes(1);
});
