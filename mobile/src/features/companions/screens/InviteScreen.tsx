import { useNavigation } from '@react-navigation/native';
import {
  accountChangeSchema,
  INVITATION_DAYS,
  isChosenName,
  newInvitationSchema,
} from '@sulear/core/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/use-schema-form';
import type { WhileOpen } from '../../../components/form/use-server-wait';
import { showToast } from '../../../components/ui/feedback';
import { Notice } from '../../../components/ui/Notice';
import { renameAccount, useSession } from '../../account';
import type { TripView } from '../../trips';
import { invite } from '../actions';
import { MyNameField } from './MyNameField';

const schema = newInvitationSchema
  .extend(accountChangeSchema.partial().shape)
  .refine(({ email }) => email !== useSession.getState().user?.email, {
    path: ['email'],
    message: 'ownEmail',
  });

export function InviteScreen({ content: { trip } }: TripView): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useSession(session => session.user?.displayName ?? '');
  const [isNamed] = useState(isChosenName(name));
  const form = useSchemaForm(schema, { email: '', ...(!isNamed && { displayName: '' }) });

  async function send(
    { displayName, ...invitation }: z.output<typeof schema>,
    whileOpen: WhileOpen,
  ): Promise<void> {
    if (displayName) {
      await whileOpen(renameAccount({ displayName }));
    }
    const { email, accepted } = await whileOpen(invite(trip.id, invitation));
    if (accepted) {
      return form.setError('email', { message: 'alreadyOnTrip' });
    }
    showToast({ message: t('companions.sent', { email }) });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <FormScreen
      title={t('companions.inviteTitle')}
      subtitle={trip.name}
      form={form}
      submitLabel={t('companions.send')}
      onSubmit={send}>
      <TextField
        name="email"
        label={t('companions.email')}
        hint={t('companions.emailHint', { days: INVITATION_DAYS })}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
      />
      {!isNamed && <MyNameField />}
      {isNamed ? (
        <Notice
          message={t('companions.inviteHelp', { name })}
          action={{
            label: t('companions.rename'),
            onPress: () => navigation.navigate('AccountForm'),
          }}
        />
      ) : (
        <Notice message={t('companions.inviteHelpUnnamed')} />
      )}
    </FormScreen>
  );
}
