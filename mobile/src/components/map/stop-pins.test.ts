import { expect, test } from 'vitest';
import { StopPins } from './stop-pins';

// 455 points wide.
const VIEW = { zoom: 5, bounds: [-70, -40, -60, -30] };

function pinsAt(lons, reachedCount = 0, name = 'Halt') {
  const stops = lons.map((lon, index) => ({
    stop: { id: String(index), name, lat: -35, lon },
    index,
    reached: index < reachedCount,
  }));
  return new StopPins(stops)
    .overlayIn(VIEW, 0)
    .data.features.map(pin => pin.properties)
    .sort((a, b) => a.number - b.number);
}

test('a name keeps away from the edge that its pin is near', () => {
  expect(pinsAt([-71, -69, -65, -61]).map(pin => pin.edge)).toEqual([
    null,
    'west',
    'neither',
    'east',
  ]);
});

test('a long name is cut short', () => {
  const labelOf = name => pinsAt([-65], 0, name)[0].name;
  expect(labelOf('Campsite in Presidencia Roque Sáenz Peña')).toBe('Campsite in Presidencia…');
  expect(labelOf('San Carlos de Bariloche')).toBe('San Carlos de Bariloche');
});

test('the start of a round trip is one pin, which becomes its end once the trip is under way', () => {
  expect(pinsAt([-62, -68, -62]).map(pin => pin.number)).toEqual([1, 2]);
  expect(pinsAt([-62, -68, -62], 1).map(pin => pin.number)).toEqual([2, 3]);
});

test('a cluster stands at the stop where most nights are spent, and keeps its name', () => {
  const stops = [
    ['Salta', -24.79, -65.41, 0],
    ['Toconao', -23.19, -68.01, 1],
    ['San Pedro de Atacama', -22.91, -68.2, 3],
    ['', -22.92, -68.29, 5],
    ['El Tatio', -22.33, -68.01, 0],
  ].map(([name, lat, lon, nights], index) => ({
    stop: { id: name, name, lat, lon },
    index,
    nights,
  }));
  const { features } = new StopPins(stops).overlayIn({ ...VIEW, zoom: 3 }, 0).data;
  expect(
    features
      .map(({ properties, geometry }) => [properties.number, properties.name, geometry.coordinates])
      .sort(),
  ).toEqual([
    [1, 'Salta', [-65.41, -24.79]],
    [3, 'San Pedro de Atacama\u00a0+3', [-68.2, -22.91]],
  ]);
});
