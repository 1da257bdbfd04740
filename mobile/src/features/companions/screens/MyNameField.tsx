import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/form/TextField';

/** For an account with no name of its own, whose companions would otherwise see a number. */
export function MyNameField({ autoFocus }: { autoFocus?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      name="displayName"
      label={t('companions.myName')}
      hint={t('companions.myNameHint')}
      autoCapitalize="words"
      autoFocus={autoFocus}
    />
  );
}
