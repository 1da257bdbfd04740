import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { accountChangeSchema, type AccountChange, type Invitation } from '@sulear/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../components/form/FormScreen';
import { useSchemaForm } from '../../../components/form/use-schema-form';
import type { WhileOpen } from '../../../components/form/use-server-wait';
import { renameAccount } from '../../account';
import { accept } from '../actions';
import { MyNameField } from './MyNameField';

/** Accepts an invitation, for an account that has yet to choose a name. */
export function JoinScreen({ route }: StaticScreenProps<{ invitation: Invitation }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { invitation } = route.params;
  const form = useSchemaForm(accountChangeSchema, { displayName: '' });

  async function join(change: AccountChange, whileOpen: WhileOpen): Promise<void> {
    await whileOpen(renameAccount(change));
    await whileOpen(accept(invitation));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('companions.joinTitle')}
      subtitle={invitation.tripName}
      form={form}
      submitLabel={t('companions.acceptInvitation')}
      onSubmit={join}>
      <MyNameField autoFocus />
    </FormScreen>
  );
}
