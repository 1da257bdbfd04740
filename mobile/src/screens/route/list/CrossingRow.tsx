import type { Row as PlanRow } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { facts, useRouteWords } from '../use-route-words';
import { Rail } from './Rail';

interface CrossingRowProps {
  crossing: Extract<PlanRow, { kind: 'border' | 'ferry' }>;
}

export function CrossingRow({ crossing }: CrossingRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRouteWords();
  const isFerry = crossing.kind === 'ferry';
  // On a straight line, nobody knows where the border falls.
  const border = crossing.leg.onRoad
    ? t('route.borderAfter', { km: format.km(crossing.afterKm) })
    : t('route.border');
  return (
    <Rail testID={crossing.kind} icon={isFerry ? 'ferry' : 'boom-gate-outline'}>
      <Row wrap>
        <Text variant="strong">
          {isFerry ? t('route.ferry', { km: format.km(crossing.km) }) : border}
        </Text>
        <Text variant="caption">
          {facts(isFerry && format.duration(crossing.minutes), words.wait(crossing.waitMinutes))}
        </Text>
      </Row>
    </Rail>
  );
}
