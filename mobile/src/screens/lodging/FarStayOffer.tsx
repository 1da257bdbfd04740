import { straightLineKm } from '@sulear/core/geo';
import type { Itinerary, Stay } from '@sulear/core/itinerary';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import { useFormat } from '../../i18n/format';
import { attempt } from '../../stores/feedback';
import { makeStopOf } from '../../stores/lodgings';

interface FarStayOfferProps {
  stay: Stay;
  plan: Itinerary;
}

export function FarStayOffer({
  stay: { lodging, nearestStop },
  plan,
}: FarStayOfferProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const adding = useRef(false);

  async function addOnce(): Promise<void> {
    if (!adding.current) {
      adding.current = true;
      await attempt(makeStopOf(lodging, plan));
      adding.current = false;
    }
  }

  return (
    <Notice
      icon="map-marker-distance"
      message={
        nearestStop
          ? t('lodging.far', { km: format.km(straightLineKm(lodging, nearestStop.stop)) })
          : t('lodging.notOnRoute')
      }
      action={{ label: t('lodging.makeStop'), onPress: addOnce }}
    />
  );
}
