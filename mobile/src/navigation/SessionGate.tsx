import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Trouble } from '../components/ui/Trouble';
import { resumeSession, SignInScreen, useSession } from '../features/account';
import { SignedIn } from './SignedIn';

export function SessionGate(): ReactNode {
  const { t } = useTranslation();
  const status = useSession(session => session.status);
  const userId = useSession(session => session.user?.id);

  switch (status) {
    case 'starting':
      return null;
    case 'signedOut':
      return <SignInScreen />;
    case 'signedIn':
      return <SignedIn key={userId} />;
    case 'unreadable':
      return <Trouble message={t('common.unreadable')} onRetry={resumeSession} />;
  }
}
