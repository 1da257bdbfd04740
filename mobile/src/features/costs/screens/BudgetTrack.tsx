import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import type { Costs } from '../estimate';

interface BudgetTrackProps {
  costs: Costs;
}

/** What is spent of the budget, with the forecast behind it. Nothing without a budget. */
export function BudgetTrack({ costs: { budgetNow, budgetAtEnd } }: BudgetTrackProps): ReactNode {
  const { t } = useTranslation();
  return (
    budgetNow && (
      <ProgressBar
        label={t('money.budgetUsed')}
        share={budgetNow.share}
        expectedShare={budgetAtEnd?.share}
        color={budgetNow.overspendBRL ? 'danger' : 'shell'}
      />
    )
  );
}
