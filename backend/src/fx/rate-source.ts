import { addDays, localDay } from '@sulear/core/calendar';
import type { FxAnswer } from '@sulear/core/contract';
import { HOME_CURRENCY, isCurrency, MAIN_CURRENCIES } from '@sulear/core/money';
import { calendarDaySchema } from '@sulear/core/records';
import { z } from 'zod';

export type DatedRates = Omit<FxAnswer, 'base'>;

const TIMEOUT_MS = 4000;
const MAX_BYTES = 1_000_000;
/** Beyond this, a table is upside down or for another base. */
const MAX_DOLLAR_MOVE = 3;

const tableSchema = z.record(z.string(), z.unknown());
const rateSchema = z
  .union([z.number(), z.string().transform(Number)])
  .pipe(z.number().min(1e-9).max(1e9));
const unixDaySchema = z
  .number()
  .transform(seconds => new Date(seconds * 1000).toISOString().slice(0, 10));

const publishedSchema = tableSchema
  .transform(
    json =>
      ({
        base: json.base ?? json.base_code ?? HOME_CURRENCY,
        date: json.date ?? json.timestamp ?? json.time_last_update_unix,
        table: json.rates ?? json.conversion_rates ?? json.brl,
      }) as unknown,
  )
  .pipe(
    z.object({
      base: z.string(),
      date: z.union([calendarDaySchema, unixDaySchema]),
      table: tableSchema,
    }),
  );

/** Turns a source's JSON into what one real buys, and throws when it is no table of rates. */
export function readRates(json: unknown): DatedRates {
  const { base, date, table } = publishedSchema.parse(json);
  const perBase = new Map<string, number>();
  for (const [name, value] of Object.entries({ [base]: 1, ...table })) {
    const code = name.toUpperCase();
    // Sources leave blanks for rare currencies. One in the region's spoils the whole answer.
    if (
      MAIN_CURRENCIES.includes(code) ||
      (isCurrency(code) && rateSchema.safeParse(value).success)
    ) {
      perBase.set(code, rateSchema.parse(value));
    }
  }
  z.literal(1).parse(perBase.get(base.toUpperCase()));
  const reais = rateSchema.parse(perBase.get(HOME_CURRENCY));
  return {
    date,
    rates: Object.fromEntries([...perBase].map(([code, rate]) => [code, rate / reais])),
  };
}

export async function fetchRates(url: string): Promise<DatedRates> {
  const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  for await (const chunk of response.body ?? []) {
    bytes += chunk.length;
    if (!response.ok || bytes > MAX_BYTES) {
      const code = response.ok ? 'TOO_LARGE' : `HTTP_${response.status}`;
      throw Object.assign(new Error('The rate source gave no rates.'), { code });
    }
    chunks.push(chunk);
  }
  return readRates(await new Response(Buffer.concat(chunks)).json());
}

export function canFollow(last: DatedRates, next: DatedRates): boolean {
  const move = (next.rates.USD ?? NaN) / (last.rates.USD ?? NaN);
  return next.date <= addDays(localDay(), 1) && Math.max(move, 1 / move) <= MAX_DOLLAR_MOVE;
}
