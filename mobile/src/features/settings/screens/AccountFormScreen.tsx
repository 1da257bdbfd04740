import { useNavigation } from '@react-navigation/native';
import { accountChangeSchema, type AccountChange } from '@sulear/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/use-schema-form';
import type { WhileOpen } from '../../../components/form/use-server-wait';
import { Notice } from '../../../components/ui/Notice';
import { renameAccount, useSession } from '../../account';
import { syncBriefly } from '../../sync';

export function AccountFormScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const displayName = useSession(session => session.user?.displayName ?? '');
  const form = useSchemaForm(accountChangeSchema, { displayName });

  async function save(change: AccountChange, whileOpen: WhileOpen): Promise<void> {
    await whileOpen(renameAccount(change));
    // The name comes back on each shared trip.
    void syncBriefly();
    navigation.goBack();
  }

  return (
    <FormScreen title={t('settings.account')} form={form} onSubmit={save}>
      <TextField name="displayName" label={t('settings.displayName')} autoCapitalize="words" />
      <Notice message={t('settings.displayNameHelp')} />
    </FormScreen>
  );
}
