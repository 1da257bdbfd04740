import type { Leg } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { useRouteWords } from '../../i18n/route-words';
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
    .map((gap, index) => (
      <Badge
        key={index}
        tone="warning"
        icon={gap.spareLitres ? 'alert-outline' : 'gas-station-outline'}
        label={words.fuelGap(
          gap,
          gap.kmOnLeg < gap.km && t('route.onThisLeg', { km: format.km(gap.kmOnLeg) }),
        )}
      />
    ));
}
