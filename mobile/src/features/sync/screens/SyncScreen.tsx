import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/ui/Column';
import { List } from '../../../components/ui/List';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useContentPadding } from '../../../components/ui/use-content-padding';
import { useSync } from '../store';
import { RefusedRecord } from './RefusedRecord';
import { SyncSummary } from './SyncSummary';

export function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const refused = useSync(sync => sync.refused);
  return (
    <Screen title={t('sync.title')} leave="close">
      <List
        data={refused}
        keyExtractor={record => record.id}
        renderItem={({ item }) => <RefusedRecord record={item} />}
        contentContainerStyle={useContentPadding()}
        ListHeaderComponent={
          <Column gap="xl">
            <SyncSummary />
            {refused.length > 0 && (
              <Column gap="xs">
                <Text role="heading" variant="section">
                  {t('sync.refused')}
                </Text>
                <Text>{t('sync.refusedHelp')}</Text>
              </Column>
            )}
          </Column>
        }
      />
    </Screen>
  );
}
