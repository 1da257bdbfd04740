export const HOME_CURRENCY = 'BRL';

export const MAIN_CURRENCIES: readonly string[] = 'BRL ARS CLP BOB PEN UYU PYG COP USD EUR'.split(
  ' ',
);

// ISO 4217's circulating currencies: no funds, metals or withdrawn codes.
const ISO_4217 =
  `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BRL BSD BTN BWP
BYN BZD CAD CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS
GIP GMD GNF GTQ GYD HKD HNL HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD
KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO
NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE SOS
SRD SSP STN SVC SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX USD UYU UZS VED VES VND VUV WST
XAF XCD XCG XOF XPF YER ZAR ZMW ZWG`.split(/\s/);

const KNOWN = new Set([...MAIN_CURRENCIES, ...ISO_4217]);

/** In a picker's order: the region's first, then the rest by code. */
export const CURRENCIES: readonly string[] = [...KNOWN];

export function isCurrency(code: string): boolean {
  return KNOWN.has(code);
}

const NO_CENTS = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
);
const THOUSANDTHS = new Set('BHD IQD JOD KWD LYD OMR TND'.split(' '));

/** How many decimals an amount in this currency has. */
export function minorUnits(currency: string): number {
  if (NO_CENTS.has(currency)) {
    return 0;
  }
  return THOUSANDTHS.has(currency) ? 3 : 2;
}

/** Its prices run to thousands and never to three decimals, so "15.000" has one meaning. */
export function isCountedInThousands(currency: string): boolean {
  return NO_CENTS.has(currency) || currency === 'ARS' || currency === 'COP';
}

// A currency's code starts with its country's, except where it is shared.
const SHARED_CURRENCIES = {
  USD: 'AS BQ EC FM GU IO MH MP PA PR PW SV TC TL VG VI',
  EUR: 'AD AT AX BE BG BL CY DE EE ES FI FR GF GP GR HR IE IT LT LU LV MC ME MF MQ MT NL PM PT RE SI SK SM VA XK YT',
  XCD: 'AG AI DM GD KN LC MS VC',
  XCG: 'CW SX',
  XOF: 'BF BJ CI GW ML NE SN TG',
  XAF: 'CF CG CM GA GQ TD',
  XPF: 'NC PF WF',
  GBP: 'GG GS IM JE',
  AUD: 'KI NR TV',
  DKK: 'FO GL',
  CHF: 'LI',
  MAD: 'EH',
  ILS: 'PS',
};

const COUNTRY_CURRENCIES = new Map([
  ...ISO_4217.map(code => [code.slice(0, 2), code] as const),
  ...Object.entries(SHARED_CURRENCIES).flatMap(([code, countries]) =>
    countries.split(' ').map(country => [country, code] as const),
  ),
]);

/** What people pay with there, or reais when the country is unknown. */
export function currencyOf(countryCode: string | null): string {
  return COUNTRY_CURRENCIES.get(countryCode ?? '') ?? HOME_CURRENCY;
}
