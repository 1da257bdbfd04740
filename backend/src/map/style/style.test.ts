import {
  createExpression,
  featureFilter,
  validateStyleMin,
} from '@maplibre/maplibre-gl-style-spec';
import { expect, it } from 'vitest';
import { mapStyle } from './index.ts';
import { NAME } from './tokens.ts';

const styleOf = build =>
  mapStyle(
    'https://api.example.com',
    { minZoom: 0, maxZoom: 14, attribution: '©' },
    { minZoom: 0, maxZoom: 8, attribution: '', tileSize: 256 },
    build,
  );
const style = styleOf('a1');

const layersDrawing = (sourceLayer, properties, zoom) =>
  style.layers.filter(
    layer =>
      layer['source-layer'] === sourceLayer &&
      zoom >= (layer.minzoom ?? 0) &&
      zoom < (layer.maxzoom ?? 24) &&
      featureFilter(layer.filter, 'filter').filter({ zoom }, { type: 2, properties }),
  );

const textOf = (expression, properties) =>
  createExpression(expression, 'text-field').value.evaluate({ zoom: 10 }, { properties });

it('is a valid MapLibre style', () => {
  expect(validateStyleMin(style)).toEqual([]);
});

it('uses two font stacks, since a phone saves all of each', () => {
  const labels = style.layers.filter(layer => layer.type === 'symbol');
  expect(new Set(labels.map(layer => layer.layout['text-font'].join()))).toEqual(
    new Set(['Geist Medium', 'Geist Bold']),
  );
});

it.each(['motorway', 'trunk', 'primary', 'secondary', 'tertiary', 'minor', 'service'])(
  'draws a %s road once, dashed only if unpaved',
  kind => {
    const dashed = surface =>
      layersDrawing('transportation', { class: kind, surface }, 14).map(
        layer => 'line-dasharray' in layer.paint,
      );
    expect([undefined, 'paved', 'unpaved'].map(dashed)).toEqual([[false], [false], [true]]);
  },
);

it("enlarges the overview's highways only for a phone that has no saved roads", () => {
  const highwaysAt = zoom => layersDrawing('transportation', { class: 'trunk' }, zoom);
  expect([highwaysAt(7), highwaysAt(8)]).toMatchObject([[{ maxzoom: 8 }], [{ minzoom: 8 }]]);
  const plain = styleOf(undefined).layers.find(({ id }) => id === 'base-highway');
  expect([plain.minzoom, plain.maxzoom]).toEqual([4, undefined]);
});

it('draws country borders at every zoom, but not at sea', () => {
  for (let zoom = 0; zoom <= 16; zoom++) {
    expect(layersDrawing('boundary', { admin_level: 2 }, zoom)).not.toEqual([]);
    expect(layersDrawing('boundary', { admin_level: 2, maritime: 1 }, zoom)).toEqual([]);
  }
});

it('labels in Portuguese where it can, else with any name that the tiles have', () => {
  expect(textOf(NAME, { name: 'Montevideo', 'name:pt': 'Montevidéu' })).toBe('Montevidéu');
  expect(textOf(NAME, { name: 'Uspallata' })).toBe('Uspallata');
  expect(textOf(NAME, { 'name:latin': 'Encamp' })).toBe('Encamp');
});

it("shows the first of a road's numbers, and no empty shield", () => {
  const road = { class: 'trunk', ref: 'BR-116;BR-290' };
  const [shield] = layersDrawing('transportation_name', road, 10);
  expect(textOf(shield.layout['text-field'], road)).toBe('BR-116');
  expect(layersDrawing('transportation_name', { class: 'trunk' }, 10)).toEqual([]);
});
