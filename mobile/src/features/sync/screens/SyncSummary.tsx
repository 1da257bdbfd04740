import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { attempt } from '../../../components/ui/feedback';
import { Icon } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { SlowNote } from '../../../components/ui/SlowNote';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { useSessionExpired } from '../../account';
import { syncNow } from '../job';
import { useSync } from '../store';
import { useSyncStatus } from './use-sync-status';

export function SyncSummary(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { icon, label, state, needsAttention } = useSyncStatus();
  const { running, failure, unsent, syncedAt } = useSync();
  const expired = useSessionExpired();

  return (
    <Column gap="m">
      <Card>
        <Row gap="m">
          <Icon name={icon} size={32} color={needsAttention ? 'warning' : 'heading'} />
          <Column grow>
            <Text variant="button">{label}</Text>
            <Text variant="caption">
              {syncedAt === null
                ? t('sync.neverSynced')
                : t('sync.lastSynced', { when: format.moment(syncedAt) })}
            </Text>
          </Column>
        </Row>
        {unsent > 0 && <Text>{t('sync.waiting', { count: unsent })}</Text>}
      </Card>
      {state === 'synced' && <Notice message={t('sync.safe')} />}
      {state === 'offline' && <Notice message={t('sync.offline')} />}
      {state === 'failing' && failure && (
        <Notice tone="warning" message={t(`failures.${failure}`)} />
      )}
      {failure === 'update_required' && <Notice tone="warning" message={t('sync.update')} />}
      {expired ? (
        <Button label={t('sync.signInAgain')} onPress={() => navigation.navigate('SignInAgain')} />
      ) : (
        <Button
          icon="sync"
          label={t('sync.now')}
          busy={running}
          onPress={() => attempt(syncNow())}
        />
      )}
      <SlowNote waiting={running} />
    </Column>
  );
}
