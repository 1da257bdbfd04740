import type { Decimal } from '@sulear/core/records';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/format';

const WORDS = {
  mine: ['split.youOwe', 'split.youAreEven', 'split.youGet'],
  theirs: ['split.owes', 'split.even', 'split.gets'],
} as const;

/** A balance in words, since a minus sign does not say who owes. */
export function useBalanceWords(): (balanceBRL: Decimal, whose?: keyof typeof WORDS) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (balanceBRL, whose = 'theirs') =>
    t(WORDS[whose][Math.sign(Number(balanceBRL)) + 1]!, {
      amount: format.money(balanceBRL.replace('-', '')),
    });
}
