import { describe, expect, it } from 'vitest';
import { parseChart, readChart } from './chart.ts';

describe('parseChart', () => {
  it('joins corridors where their coordinates are the same', () => {
    const { places, links } = parseChart(`
      # Up the valley
      -32.891 | -68.827 | Mendoza   | city 880000, fuel
      -32.593 | -69.346 | Uspallata | town | 120.5 | 95 | AR | trunk, RN 7, toll | fuel at 20, 66

      -32.593 | -69.346 | Uspallata | fuel
      -31.648 | -69.473 | Barreal   | | 110 | 120 | AR | secondary, gravel
    `);
    expect(places.map(place => Object.fromEntries(place.notes))).toEqual([
      { city: '880000', fuel: '' },
      { town: '', fuel: '' },
      {},
    ]);
    expect(links).toMatchObject([
      { km: 120.5, minutes: 95, roadClass: 'trunk', ref: 'RN 7', toll: true, gravel: false },
      { km: 110, country: 'AR', roadClass: 'secondary', ref: undefined, gravel: true },
    ]);
    expect(links.map(link => link.fuelAtKm)).toEqual([[20, 66], []]);
    expect(links[1].from).toBe(links[0].to);
  });

  it.each([
    ['-32,593 | -69.346 | Uspallata', '"-32,593" is not a number'],
    ['-32.593 | -69.346 | Uspallata | petrol', '"petrol" is none of'],
    ['-32.593 | -69.346 | Uspallata | | 120 | 95 | AR | RN 7', '"RN 7" is none of'],
    ['-32.593 | -69.346 | Uspallata | | 120 | 95 | AR | trunk | fuel at 130', 'is not within'],
  ])('names the fault and the row in %s', (row, fault) => {
    const parse = () => parseChart(`-32.891 | -68.827 | Mendoza\n${row}`);
    expect(parse).toThrow(fault);
    expect(parse).toThrow(row);
  });
});

describe('the chart', () => {
  const { places, links } = readChart();
  const named = name => places.find(place => place.name === name);

  /** The link in pieces, with a place of its own at each fuel mark. */
  function cutAtFuel({ from, to, km, toll, fuelAtKm }) {
    const station = () => ({ name: `fuel before ${to.name}`, notes: new Map([['fuel', '']]) });
    const ends = [from, ...fuelAtKm.map(station), to];
    const marks = [0, ...fuelAtKm, km];
    return ends
      .slice(1)
      .map((end, at) => ({ from: ends[at], to: end, km: marks[at + 1] - marks[at], toll }));
  }
  const pieces = links.flatMap(cutAtFuel);

  /** The road km from the nearest of `sources` to each place that they lead to. */
  function kmFrom(sources) {
    const reached = new Map(sources.map(place => [place, 0]));
    const kmTo = place => reached.get(place) ?? Infinity;
    const ways = pieces.flatMap(({ from, to, km }) => [
      { from, to, km },
      { from: to, to: from, km },
    ]);
    const isShorter = ({ from, to, km }) => kmTo(from) + km < kmTo(to);
    while (ways.some(isShorter)) {
      ways.forEach(way => isShorter(way) && reached.set(way.to, kmTo(way.from) + way.km));
    }
    return kmTo;
  }

  it('is one network', () => {
    const kmTo = kmFrom([named('São Paulo')]);
    expect(links.filter(({ to }) => kmTo(to) === Infinity).map(({ to }) => to.name)).toEqual([]);
  });

  it('changes country at its border posts and nowhere else', () => {
    const countriesAt = new Map(places.map(place => [place, new Set()]));
    for (const { from, to, country } of links) {
      countriesAt.get(from).add(country);
      countriesAt.get(to).add(country);
    }
    const wrong = places.filter(
      place => place.notes.has('border') !== countriesAt.get(place).size > 1,
    );
    expect(wrong.map(place => place.name)).toEqual([]);
  });

  it('has fuel all along the toll roads, and none between Jama and San Pedro', () => {
    const kmToFuel = kmFrom(
      pieces.flatMap(({ from, to }) => [from, to]).filter(place => place.notes.has('fuel')),
    );
    const gapAround = ({ from, to, km }) => kmToFuel(from) + km + kmToFuel(to);
    const dry = pieces.filter(piece => piece.toll && gapAround(piece) > 200);
    expect(dry.map(({ to }) => to.name)).toEqual([]);
    expect(gapAround(pieces.find(({ from }) => from === named('Paso de Jama')))).toBeGreaterThan(
      150,
    );
  });
});
