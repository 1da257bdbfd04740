import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from './Text';
import { useIsSlow } from './use-is-slow';

interface SlowNoteProps {
  waiting: boolean;
}

/** Explains a wait once it is long, since a weak signal can hold an answer for a minute. */
export function SlowNote({ waiting }: SlowNoteProps): ReactNode {
  const { t } = useTranslation();
  return (
    useIsSlow(waiting) && (
      <Text variant="caption" aria-live="polite">
        {t('common.slow')}
      </Text>
    )
  );
}
