import { localDay } from '@sulear/core/calendar';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/ui/Column';
import { FailureNotice } from '../../../components/ui/FailureNotice';
import { Skeleton } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { withdraw } from '../actions';
import { useMembers } from '../members';
import { useOpenInvitations } from '../store';
import { PersonCard } from './PersonCard';

interface OpenInvitationsProps {
  tripId: string;
}

/** Whom the owner still waits for. */
export function OpenInvitations({ tripId }: OpenInvitationsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const members = useMembers(tripId);
  const { data: open, error, refetch } = useOpenInvitations(tripId);
  // Whoever has just joined is no longer waited for.
  useEffect(() => void refetch({ cancelRefetch: false }), [members, refetch]);

  if (error) {
    return (
      <FailureNotice error={error} withNoSignal={t('companions.needsSignal')} onRetry={refetch} />
    );
  }
  if (!open) {
    return <Skeleton cards={1} />;
  }
  return (
    open.length > 0 && (
      <Column gap="s">
        <Text role="heading" variant="section">
          {t('companions.invited')}
        </Text>
        {open.map(sent => (
          <PersonCard
            key={sent.id}
            name={sent.email}
            detail={t('companions.until', {
              date: format.date(localDay(new Date(sent.expiresAt))),
            })}
            removal={{
              label: t('companions.withdraw'),
              spoken: t('companions.withdrawNamed', { email: sent.email }),
              run: () => withdraw(sent),
            }}
          />
        ))}
      </Column>
    )
  );
}
