import { emailSchema, signInCodeSchema } from '@sulear/core/contract';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../../components/ui/Button';
import { showToast } from '../../../components/ui/feedback';
import { useBusy } from '../../../components/ui/use-busy';
import type { MailedCode } from '../api';
import { requestCode, signIn } from '../session';
import { SignInStep } from './SignInStep';

// Mail apps copy a code with the spaces round it, and people type it in threes.
const typedCodeSchema = z
  .string()
  .transform(text => text.replace(/[\s-]/g, ''))
  .pipe(signInCodeSchema);

interface SignInStepsProps {
  knownEmail?: string;
}

export function SignInSteps({ knownEmail = '' }: SignInStepsProps): ReactNode {
  const { t } = useTranslation();
  const [email, setEmail] = useState(knownEmail);
  const [sent, setSent] = useState<MailedCode | null>(null);
  const [resending, whileResending] = useBusy();
  const lifetime = useRef(new AbortController());
  useEffect(() => {
    const controller = (lifetime.current = new AbortController());
    return () => controller.abort();
  }, []);

  async function sendCode(address: string): Promise<void> {
    const mailed = await requestCode(address, lifetime.current.signal);
    setEmail(address);
    setSent(mailed);
  }

  async function resend(): Promise<void> {
    const mailed = await requestCode(email);
    setSent(shown => shown && mailed);
    showToast({ message: t(mailed === 'long' ? 'failures.limits.codes' : 'signIn.resent') });
  }

  return sent ? (
    <SignInStep
      key="code"
      title={t('signIn.codeTitle')}
      help={sent === 'long' ? t('failures.limits.codes') : t('signIn.codeHelp', { email })}
      schema={typedCodeSchema}
      field={{ label: t('signIn.code'), inputMode: 'numeric', autoComplete: 'one-time-code' }}
      submitLabel={t('signIn.signIn')}
      onSubmit={code => signIn(email, code, lifetime.current.signal)}>
      <Button
        small
        look="plain"
        label={t('signIn.resend')}
        busy={resending}
        onPress={() => whileResending(resend())}
      />
      <Button small look="plain" label={t('signIn.otherEmail')} onPress={() => setSent(null)} />
    </SignInStep>
  ) : (
    <SignInStep
      key="email"
      title={t('signIn.emailTitle')}
      help={t('signIn.emailHelp')}
      schema={emailSchema}
      initial={email}
      field={{ label: t('signIn.email'), inputMode: 'email', autoComplete: 'email' }}
      submitLabel={t('signIn.sendCode')}
      onSubmit={sendCode}
    />
  );
}
