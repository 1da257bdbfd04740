import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure, isNoSignal } from './feedback';
import { Notice } from './Notice';

interface FailureNoticeProps {
  error: unknown;
  /** What to say instead when the signal is the cause. */
  withNoSignal?: string;
  onRetry: () => unknown;
}

/** Stands in for the part of a screen that the server did not give. */
export function FailureNotice({ error, withNoSignal, onRetry }: FailureNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      icon="cloud-off-outline"
      message={(isNoSignal(error) && withNoSignal) || describeFailure(error)}
      action={{ label: t('common.retry'), onPress: () => void onRetry() }}
    />
  );
}
