import type { Leg } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { facts, useRouteWords } from '../../i18n/route-words';
import { Badge } from '../ui/Badge';

interface FuelGapWarningsProps {
  leg: Leg;
}

/** With no range to strain, a shorter gap is not worth a warning. */
const NOTABLE_GAP_KM = 100;

/** Badges for a wrapping row. */
export function FuelGapWarnings({ leg }: FuelGapWarningsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRouteWords();
  return leg.fuelGaps
    .filter(gap => gap.spareLitres !== null || gap.km >= NOTABLE_GAP_KM)
    .map(({ km, atLeast, kmOnLeg, spareLitres }, index) => (
      <Badge
        key={index}
        tone="warning"
        icon={spareLitres ? 'alert-outline' : 'gas-station-outline'}
        label={facts(
          t('route.fuelGap', { km: words.atLeast(format.km(km), atLeast) }),
          kmOnLeg < km && t('route.onThisLeg', { km: format.km(kmOnLeg) }),
          spareLitres !== null && t('route.spareLitres', { litres: format.number(spareLitres) }),
        )}
      />
    ));
}
