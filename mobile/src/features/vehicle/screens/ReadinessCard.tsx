import { readiness } from '@sulear/core/checklist';
import type { ChecklistItem } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';

interface ReadinessCardProps {
  checklist: ChecklistItem[];
}

export function ReadinessCard({ checklist }: ReadinessCardProps): ReactNode {
  const { t } = useTranslation();
  const { ready, pending, percent } = readiness(checklist);
  return (
    <Card>
      <Text variant="section">{t('vehicle.preparation')}</Text>
      {checklist.length === 0 ? (
        <Text>{t('vehicle.empty')}</Text>
      ) : (
        <>
          <Row spread wrap>
            <Text variant="screenTitle">{percent}%</Text>
            <Text variant="caption">{t('vehicle.counts', { ready, pending })}</Text>
          </Row>
          <ProgressBar label={t('vehicle.preparation')} share={percent / 100} />
        </>
      )}
    </Card>
  );
}
