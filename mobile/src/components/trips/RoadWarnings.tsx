import {
  HIGH_ROAD_METRES,
  NOTABLE_GRAVEL_KM,
  type RoadFacts,
  type Travel,
} from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';
import type { IconName } from '../ui/Icon';
import { useFormat } from '../../i18n/format';

interface RoadWarningsProps {
  travel: Travel;
  facts: RoadFacts | null;
}

interface Warning {
  icon: IconName;
  label: string;
}

const LONG_FERRY_KM = 10;
/** The streets at the two ends of a paved highway often have no surface on the map. */
const SMALL_SHARE = 0.03;

export function isMuchUnknown({ km, unknownKm }: Travel): boolean {
  return unknownKm > km * SMALL_SHARE;
}

export function useRoadWarnings({ gravelKm, ferryKm }: Travel, facts: RoadFacts | null): Warning[] {
  const { t } = useTranslation();
  const format = useFormat();
  const metres = facts?.highest?.metres ?? 0;
  const warnings: (Warning | false)[] = [
    gravelKm >= NOTABLE_GRAVEL_KM && {
      icon: 'road-variant',
      label: t('routeWords.gravel', { km: format.km(gravelKm) }),
    },
    metres > HIGH_ROAD_METRES && { icon: 'image-filter-hdr', label: format.metres(metres) },
    ferryKm >= LONG_FERRY_KM && {
      icon: 'ferry',
      label: t('route.byFerry', { km: format.km(ferryKm) }),
    },
  ];
  return warnings.filter(warning => warning !== false);
}

/** Badges for a wrapping row, with only what is worth a warning on a leg or a day. */
export function RoadWarnings({ travel, facts }: RoadWarningsProps): ReactNode {
  return useRoadWarnings(travel, facts).map(warning => (
    <Badge key={warning.icon} tone="warning" {...warning} />
  ));
}
