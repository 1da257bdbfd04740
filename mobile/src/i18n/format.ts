import {
  Exact,
  formatMoney,
  formatNumber,
  type DecimalPlaces,
  type Language,
} from '@sulear/core/money';
import type { CalendarDay, Decimal } from '@sulear/core/records';
import dayjs from 'dayjs';
import 'dayjs/locale/pt-br';
import { create } from 'zustand';
import { i18n } from '.';
import { countryName } from './countries';

const DATE_LOCALES: Record<Language, string> = { en: 'en', pt: 'pt-br' };

// A figure never wraps away from its unit.
const NBSP = '\u00a0';

/** Figures, dates and country names as one language writes them. */
export class Format {
  constructor(readonly language: Language) {}

  number(value: number | Decimal, maxDecimals = 0): string {
    return formatNumber(value, this.language, { maxDecimals });
  }

  /** A stored number as the text of a field. It has no grouping, so it reads back the same. */
  editable(value: number | Decimal | null | undefined): string {
    return String(value ?? '').replace('.', this.language === 'pt' ? ',' : '.');
  }

  /** Likewise, with "6.20" for 6.2. */
  editableMoney(amount: Decimal | null | undefined): string {
    return this.editable(amount).replace(/[.,]\d$/, '$&0');
  }

  money(amount: Decimal, currency = 'BRL', places?: DecimalPlaces): string {
    return formatMoney(amount, currency, this.language, places).replace(' ', NBSP);
  }

  /** Without the cents when there are none. */
  roundMoney(amount: Decimal, currency = 'BRL'): string {
    return this.money(amount, currency).replace(/[.,]00$/, '');
  }

  /** A guess, to the nearest real. */
  wholeMoney(amountBRL: Decimal): string {
    return this.roundMoney(Exact(amountBRL).round().toFixed());
  }

  /** With every decimal that it has, since a sum is worked from it. */
  unitPrice(price: Decimal, currency = 'BRL'): string {
    const minDecimals = /^\d{3,}$/.test(price) ? 0 : 2;
    return this.money(price, currency, { minDecimals, maxDecimals: Exact.DP });
  }

  km(km: number): string {
    return `${this.number(km, km < 10 ? 1 : 0)}${NBSP}km`;
  }

  metres(metres: number): string {
    return `${this.number(metres)}${NBSP}m`;
  }

  litres(litres: number): string {
    return `${this.number(litres, 1)}${NBSP}L`;
  }

  /** "0.4 MB", "14 MB", "1.2 GB". Only nothing reads as 0. */
  bytes(bytes: number): string {
    const [amount, unit] = bytes < 999.5e6 ? [bytes / 1e6, 'MB'] : [bytes / 1e9, 'GB'];
    return `${this.number(amount && Math.max(0.1, amount), amount < 10 ? 1 : 0)}${NBSP}${unit}`;
  }

  /** "45 min", "8 h 05", "29 h" */
  duration(minutes: number): string {
    const hours = Math.floor(Math.round(minutes) / 60);
    const rest = Math.round(minutes) % 60;
    if (hours === 0) {
      return `${rest}${NBSP}min`;
    }
    return [this.number(hours), 'h', ...(rest ? [String(rest).padStart(2, '0')] : [])].join(NBSP);
  }

  /** "Mon 1 Feb" */
  day(day: CalendarDay): string {
    return this.dayjs(day).format(`ddd${NBSP}D${NBSP}MMM`);
  }

  /** On two short lines: "Mon, 1 Feb", "1–3, Feb" or "31 Jan–, 2 Feb". */
  stackedDays(first: CalendarDay, last: CalendarDay): string {
    const [from, to] = [this.dayjs(first), this.dayjs(last)];
    if (first === last) {
      return from.format(`ddd\nD${NBSP}MMM`);
    }
    return from.isSame(to, 'month')
      ? `${from.format('D')}–${to.format('D\nMMM')}`
      : [from, to].map(day => day.format(`D${NBSP}MMM`)).join('–\n');
  }

  /** "1 Feb 2027", of a calendar day or an instant */
  date(when: string | number): string {
    return this.dayjs(when).format(`D${NBSP}MMM${NBSP}YYYY`);
  }

  /** "Feb 2027" */
  month(day: CalendarDay): string {
    return this.dayjs(day).format(`MMM${NBSP}YYYY`);
  }

  /** "1 Feb, 14:05" */
  moment(instant: string | number): string {
    return this.dayjs(instant).format(`D${NBSP}MMM, HH:mm`);
  }

  country(code: string): string {
    return countryName(code, this.language);
  }

  private dayjs(when: string | number): dayjs.Dayjs {
    return dayjs(when).locale(DATE_LOCALES[this.language]);
  }
}

const FORMATS: Record<Language, Format> = { en: new Format('en'), pt: new Format('pt') };

export const useFormat = create<Format>(() => FORMATS[i18n.language as Language]);

i18n.on('languageChanged', language => useFormat.setState(FORMATS[language as Language], true));
