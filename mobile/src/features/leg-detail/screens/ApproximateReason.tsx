import type { Leg } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useBusy } from '../../../components/ui/use-busy';
import { useNetwork } from '../../../data/network';
import { retryLeg, useRoutingFailed } from '../../legs';

interface ApproximateReasonProps {
  leg: Leg;
}

/** Why a leg has no road from the server, and what can be done about it. */
export function ApproximateReason({ leg }: ApproximateReasonProps): ReactNode {
  const { t } = useTranslation();
  const online = useNetwork(network => network.online);
  const failed = useRoutingFailed();
  const [retrying, whileRetrying] = useBusy();
  const unanswered = !online ? 'offline' : failed ? 'failed' : 'routing';
  const reason = leg.approximate && leg.approximate !== 'offline' ? leg.approximate : unanswered;
  return (
    <>
      <Text variant="caption">
        {t(`route.reasons.${reason}`)}
        {reason !== 'routing' && !leg.onRoad && ` ${t('route.fuelUnknown')}`}
      </Text>
      {(reason === 'noRoad' || reason === 'failed') && (
        <Row>
          <Button
            small
            look="outline"
            icon="refresh"
            label={t('common.retry')}
            busy={retrying}
            onPress={() => whileRetrying(retryLeg(leg.key))}
          />
        </Row>
      )}
    </>
  );
}
