import type { Language } from '@sulear/core/money';
import Negotiator from 'negotiator';

/** Portuguese, unless the Accept-Language header prefers English. */
export function languageOf(acceptLanguage: string | undefined): Language {
  const negotiator = new Negotiator({ headers: { 'accept-language': acceptLanguage } });
  return negotiator.language(['pt', 'en']) === 'en' ? 'en' : 'pt';
}
