import type { Leg } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Rail } from '../../../../components/trips/Rail';
import { Notice } from '../../../../components/ui/Notice';
import { useSampleRoads } from '../../../legs';
import { explainSampleRoads } from '../SampleRoadsBadge';

interface BeyondSampleRoadsProps {
  leg: Leg;
}

// The sample's simplified lines can pass this far from a town that is on them.
const ON_THE_SAMPLE_KM = 10;

export function BeyondSampleRoads({ leg }: BeyondSampleRoadsProps): ReactNode {
  const { t } = useTranslation();
  const { from, to } = leg.offRoadKm;
  const beyond = leg.approximate === 'noRoad' || Math.max(from ?? 0, to ?? 0) > ON_THE_SAMPLE_KM;
  const sample = useSampleRoads([leg]);
  return (
    sample &&
    beyond && (
      <Rail testID="leg-note">
        <Notice
          message={t('route.beyondSampleRoads')}
          action={{ label: t('route.loadFullMap'), onPress: explainSampleRoads }}
        />
      </Rail>
    )
  );
}
