import { expect, it } from 'vitest';
import { legOf, marksOf, straightPath } from './testing/paths.ts';

const countries = [['AR', 100], ['CL']];
const TOWNS = [
  ['Este', 'town', 90],
  ['Oeste', 'village', 112, { countryCode: 'CL' }],
];

it.each([
  [
    'its post',
    [
      ['Aduana Argentina', 'pass', 100],
      ['Paso Jama', 'pass', 99],
    ],
    'Paso Jama',
  ],
  ['its pass', [['Portezuelo del Cajón', 'pass', 101]], 'Portezuelo del Cajón'],
  [
    'a post down the valley',
    [['Complejo Fronterizo Toro', 'pass', 120]],
    'Complejo Fronterizo Toro',
  ],
  [
    'its towns, when the post has no real name',
    [['Centro de Frontera', 'pass', 100]],
    'Este – Oeste',
  ],
  ['its towns, and not a pass on the way', [['Paso Garibaldi', 'pass', 85]], 'Este – Oeste'],
  [
    "its towns, and not another road's post",
    [['Paso Fronterizo Sur', 'pass', 100, { offKm: 9 }]],
    'Este – Oeste',
  ],
])('names a border after %s', (_, posts, name) => {
  const leg = legOf(straightPath([[200, 200]], { countries }), [...TOWNS, ...posts]);
  expect(marksOf(leg, 'border')).toMatchObject([{ name, atKm: 100, from: 'AR', to: 'CL' }]);
});

it('names a side that has no town nearby after its nearest sight', () => {
  const places = [
    TOWNS[0],
    ['Laguna Verde', 'sight', 108, { countryCode: 'CL' }],
    ['Lejos', 'town', 144, { countryCode: 'CL' }],
  ];
  expect(legOf(straightPath([[200, 200]], { countries }), places).marks).toMatchObject([
    { name: 'Este – Laguna Verde' },
  ]);
});

it('leaves a border in the wilds unnamed, and a brief dip over one unmarked', () => {
  const dipping = [['AR', 50], ['CL', 51], ...countries];
  expect(legOf(straightPath([[200, 200]], { countries: dipping })).marks).toMatchObject([
    { name: null, atKm: 100 },
  ]);
});

it.each([
  ['Primera Angostura', 'Primera Angostura'],
  ['Balsa', 'Este – Oeste'],
  ['BR-319', 'Este – Oeste'],
])('marks the ferry "%s" once, though it crosses a border', (ref, name) => {
  const ferry = { surface: 'ferry', ref };
  const path = straightPath(
    [
      [90, 90],
      [5, 20, ferry],
      [15, 60, ferry],
      [90, 90],
    ],
    { countries },
  );
  expect(legOf(path, TOWNS).marks).toMatchObject([
    { kind: 'ferry', name, atKm: 90, km: 20 },
    { kind: 'border', name: 'Este – Oeste' },
  ]);
});
