import { INVITATION_DAYS, RECENTLY_DELETED_DAYS } from '@sulear/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { Text } from '../../../components/ui/Text';

const TOPICS = [
  ['position', 'crosshairs-gps'],
  ['trips', 'lock-outline'],
  ['sharing', 'account-multiple-outline'],
  ['deleted', 'trash-can-outline'],
  ['searches', 'magnify'],
  ['posts', 'account-group-outline'],
  ['crashes', 'bug-outline'],
  ['account', 'export-variant'],
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.privacy')} leave="close">
      <ScrollContent>
        {/* With no control here, a keyboard needs this to reach the text and scroll it. */}
        <Column gap="m" tabIndex={0}>
          {TOPICS.map(([topic, icon]) => (
            <Card key={topic}>
              <Row gap="m">
                <Icon name={icon} />
                <Text role="heading" variant="cardTitle" grow>
                  {t(`about.${topic}.title`, { days: RECENTLY_DELETED_DAYS })}
                </Text>
              </Row>
              <Text>{t(`about.${topic}.text`, { invitationDays: INVITATION_DAYS })}</Text>
            </Card>
          ))}
        </Column>
      </ScrollContent>
    </Screen>
  );
}
