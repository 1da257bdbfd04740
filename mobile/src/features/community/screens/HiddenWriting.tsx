import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useHiddenWriting } from '../store';
import { DeleteOrReport } from './DeleteOrReport';

/** Tells the traveller what of theirs reports have hidden, however old it is. */
export function HiddenWriting(): ReactNode {
  const { t } = useTranslation();
  return useHiddenWriting().map(item => (
    <Card key={item.id}>
      <Notice
        tone="warning"
        icon="eye-off-outline"
        message={t(`community.of.${'title' in item ? 'post' : 'reply'}.hidden`)}
      />
      <Row gap="xs">
        <Column grow>
          {'title' in item && <Text variant="strong">{item.title}</Text>}
          <Text numberOfLines={2}>{item.body.replace(/\s+/g, ' ')}</Text>
        </Column>
        <DeleteOrReport item={item} />
      </Row>
    </Card>
  ));
}
