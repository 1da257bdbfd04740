import { useSession, useSessionExpired } from '@sulear/mobile/src/features/account';
import { useFormat } from '@sulear/mobile/src/i18n/format';
import { useEffect, useState, type ReactNode } from 'react';
import { WORDS } from './words';

interface Message {
  to: string;
  text: string;
  receivedAt: string;
}

interface InboxPanelProps {
  inboxUrl: string;
}

const POLL_MS = 1_000;

export function InboxPanel({ inboxUrl }: InboxPanelProps): ReactNode {
  const words = WORDS[useFormat().language];
  const expired = useSessionExpired();
  const signingIn = useSession(session => session.status === 'signedOut') || expired;
  const [messages, setMessages] = useState<Message[]>([]);

  useEffect(() => {
    if (!signingIn) {
      return;
    }
    const since = new Date().toISOString();
    const timer = setInterval(async () => {
      const answer = await fetch(`${inboxUrl}/messages?limit=4`).catch(() => null);
      const newest: Message[] = (await answer?.json()) ?? [];
      setMessages(newest.filter(message => message.receivedAt > since));
    }, POLL_MS);
    return () => {
      clearInterval(timer);
      setMessages([]);
    };
  }, [inboxUrl, signingIn]);

  return (
    signingIn && (
      <>
        <header>
          <h2>{words.inbox}</h2>
          <p>{words.inboxHelp}</p>
        </header>
        {messages.map(({ to, text, receivedAt }) => (
          <article key={receivedAt + to}>
            ✉ {to}
            <strong>{/\b\d{6}\b/.exec(text)?.[0]}</strong>
          </article>
        ))}
      </>
    )
  );
}
