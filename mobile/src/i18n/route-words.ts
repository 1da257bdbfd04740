import { onceEach } from '@sulear/core/geo';
import type { Certainty, Dated, FuelGap, Totals, Travel } from '@sulear/core/itinerary';
import { i18n } from '.';
import { useFormat, type Format } from './format';

interface RouteWords {
  /** The figure, marked when it is only a lower bound. */
  atLeast(figure: string, isBound: boolean): string;
  distance(km: number, certainty: Certainty): string;
  travel(totals: Totals): string;
  when(moment: Dated): string;
  wait(minutes: number): string | false;
  gravel(travel: Travel): string | false;
  /** `part` says how much of it falls on what is shown. */
  fuelGap(gap: FuelGap, part?: string | false): string;
  country(code: string | null): string;
}

/** Short facts on one line, without those that do not apply. */
export function facts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Keeps a short phrase on one line. */
export function unbroken(phrase: string): string {
  return phrase.replaceAll(' ', '\u00a0');
}

const wordsIn = onceEach((format: Format): RouteWords => {
  const t = i18n.getFixedT(format.language);
  const atLeast: RouteWords['atLeast'] = (figure, isBound) =>
    isBound ? t('routeWords.atLeast', { figure }) : figure;
  const distance: RouteWords['distance'] = (km, certainty) =>
    certainty.approximate && !certainty.atLeast
      ? t('routeWords.approx', { km: format.km(km) })
      : atLeast(format.km(km), certainty.atLeast);
  return {
    atLeast,
    distance,
    travel: totals => facts(distance(totals.km, totals), format.duration(totals.minutes)),
    when: ({ date, day }) => (date ? format.day(date) : t('routeWords.day', { day })),
    wait: minutes =>
      minutes > 0 && unbroken(t('routeWords.wait', { time: format.duration(minutes) })),
    gravel: ({ gravelKm }) =>
      gravelKm > 0 && unbroken(t('routeWords.gravel', { km: format.km(gravelKm) })),
    fuelGap: (gap, part) =>
      facts(
        t('route.fuelGap', { km: atLeast(format.km(gap.km), gap.atLeast) }),
        part,
        gap.spareLitres !== null &&
          t('route.spareLitres', { litres: format.number(gap.spareLitres) }),
      ),
    country: code => (code ? format.country(code) : t('routeWords.unknownCountry')),
  };
});

export function useRouteWords(): RouteWords {
  return wordsIn(useFormat());
}
