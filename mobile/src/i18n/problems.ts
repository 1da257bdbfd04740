import { formatNumber, type Language } from '@sulear/core/money';
import { i18n } from '.';
import { problems } from './strings';

/** Words a schema's message, such as `between:1:50`. */
export function describeProblem(message: string): string {
  const [code = '', ...limits] = message.split(':');
  if (!Object.hasOwn(problems.en, code)) {
    return i18n.t('problems.invalid');
  }
  const [first, second] = limits.map(limit =>
    formatNumber(Number(limit), i18n.language as Language, { maxDecimals: 2 }),
  );
  return i18n.t(`problems.${code as keyof typeof problems.en}`, { first, second });
}
