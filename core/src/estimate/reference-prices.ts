import { currencyOf } from '../money/index.ts';
import { FUEL_KINDS, type CalendarDay, type Decimal, type FuelKind } from '../records/index.ts';

interface Survey {
  date: CalendarDay;
  /** The source names no day, so show the month alone. */
  monthOnly?: true;
  source: string;
  url: string;
}

export interface ReferencePrice extends Survey {
  fuelKind: FuelKind;
  /** As the pump names it. */
  product: string;
  pricePerLitre: Decimal;
  currency: string;
}

type Prices = Partial<Record<FuelKind, [product: string, pricePerLitre: Decimal]>>;

const SURVEYS: Record<string, Survey & { prices: Prices }> = {
  BR: {
    date: '2026-03-15',
    source: 'Veloe/Fipe',
    url: 'https://logweb.com.br/?p=315143',
    prices: { petrol: ['Gasolina comum', '6.64'], diesel: ['Diesel', '7.17'] },
  },
  AR: {
    date: '2026-08-16',
    source: 'combustibles.ar',
    url: 'https://github.com/William10101995/argly/blob/23218a2/data/combustibles/latest.json',
    prices: {
      petrol: ['Nafta súper', '2175'],
      diesel: ['Gasoil grado 2', '2298'],
      premiumDiesel: ['Gasoil grado 3', '2540.5'],
    },
  },
  CL: {
    date: '2026-09-27',
    source: 'CNE (Santiago)',
    url: 'https://github.com/eduardoapatat/radar-bencina-cl/blob/081156e/src/data/prices.json',
    prices: { petrol: ['Gasolina 93', '1444'], diesel: ['Diésel', '1368'] },
  },
  // The price for local plates. Foreign ones may be charged more.
  BO: {
    date: '2026-01-13',
    source: 'DS 5516',
    url: 'https://www.reduno.com.bo/economia/gasolina-diesel-y-gnv-en-bolivia-estos-son-los-precios-fijados-tras-el-ds-5516-20261147411',
    prices: { petrol: ['Gasolina especial', '6.96'], diesel: ['Diésel oíl', '9.8'] },
  },
  // Peru's pumps sell by the US gallon; these are per litre.
  PE: {
    date: '2026-03-09',
    source: 'Caretas (Lima)',
    url: 'https://caretas.pe/?p=794999',
    prices: { petrol: ['Gasohol regular', '5.07'], diesel: ['Diésel', '5.23'] },
  },
  UY: {
    date: '2026-01-01',
    monthOnly: true,
    source: 'Ursea',
    url: 'https://www.cronista.com/uruguay/actualidad-uy/la-unidad-reguladora-de-servicios-de-energia-y-agua-publico-precios-de-referencia-al-publico/',
    prices: { petrol: ['Súper 95', '77.79'], diesel: ['Gasoil 50-S', '48.9'] },
  },
  PY: {
    date: '2025-09-19',
    source: 'Petropar',
    url: 'https://www.elpoder.com.py/nacionales/2025/09/19/petropar-aplica-nueva-rebaja-g-250-menos-por-litro-desde-este-viernes',
    prices: {
      petrol: ['Oikoite 93', '6240'],
      diesel: ['Porã', '6800'],
      premiumDiesel: ['Mbarete', '8600'],
    },
  },
};

/** Prices to offer for a country. None enters an estimate until the traveller takes it. */
export function referencePrices(countryCode: string): ReferencePrice[] {
  const found = SURVEYS[countryCode];
  if (!found) {
    return [];
  }
  const { prices, ...survey } = found;
  const currency = currencyOf(countryCode);
  return FUEL_KINDS.flatMap(fuelKind => {
    const price = prices[fuelKind];
    return price
      ? [{ ...survey, fuelKind, product: price[0], pricePerLitre: price[1], currency }]
      : [];
  });
}
