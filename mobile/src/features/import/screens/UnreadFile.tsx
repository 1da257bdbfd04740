import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';

interface UnreadFileProps {
  /** iOS hands a picked file over only once, so there is no plain Retry. */
  onPickAgain: () => unknown;
}

export function UnreadFile({ onPickAgain }: UnreadFileProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="file-alert-outline"
      title={t('routeFiles.unread.title')}
      message={t('routeFiles.unread.message')}>
      <Button label={t('routeFiles.unread.pickAgain')} onPress={() => onPickAgain()} />
    </EmptyState>
  );
}
