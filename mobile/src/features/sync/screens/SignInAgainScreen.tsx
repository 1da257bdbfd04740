import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { space } from '../../../theme';
import { SignInSteps, useSession, useSessionExpired } from '../../account';

export function SignInAgainScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const email = useSession(session => session.user?.email);
  const expired = useSessionExpired();
  useEffect(() => {
    if (!expired) {
      navigation.goBack();
    }
  }, [expired, navigation]);

  return (
    <Screen title={t('sync.signInAgain')} leave="close">
      <ScrollContent keyboardAccessory={space.huge * 2}>
        <SignInSteps knownEmail={email ?? ''} />
      </ScrollContent>
    </Screen>
  );
}
