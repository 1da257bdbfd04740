import { useNavigation } from '@react-navigation/native';
import { INVITATION_DAYS, newInvitationSchema, type NewInvitation } from '@sulear/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/use-schema-form';
import type { WhileOpen } from '../../../components/form/use-server-wait';
import { showToast } from '../../../components/ui/feedback';
import { Notice } from '../../../components/ui/Notice';
import { useSession } from '../../account';
import type { TripView } from '../../trips';
import { invite } from '../actions';

const schema = newInvitationSchema.refine(
  ({ email }) => email !== useSession.getState().user?.email,
  { path: ['email'], message: 'ownEmail' },
);

export function InviteScreen({ content: { trip } }: TripView): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useSession(session => session.user?.displayName);
  const form = useSchemaForm(schema, { email: '' });

  async function send(invitation: NewInvitation, whileOpen: WhileOpen): Promise<void> {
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
      <Notice
        message={t('companions.inviteHelp', { name })}
        action={{
          label: t('companions.rename'),
          onPress: () => navigation.navigate('AccountForm'),
        }}
      />
    </FormScreen>
  );
}
