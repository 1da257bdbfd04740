import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { describeFailure } from './feedback';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon="cloud-off-outline" message={describeFailure(error)}>
      <Button look="outline" icon="refresh" label={t('common.retry')} onPress={() => onRetry()} />
    </EmptyState>
  );
}
