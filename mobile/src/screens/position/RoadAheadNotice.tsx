import { roadAhead } from '@sulear/core/itinerary';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { stopName } from '../../components/places/stop-name';
import type { TripView } from '../../components/trips/WithTrip';
import { Notice } from '../../components/ui/Notice';
import { useFormat } from '../../i18n/format';
import { usePosition } from '../../stores/position';

/** The road distances from the traveller's position to the next stop and the next fuel. */
export function RoadAheadNotice({ plan }: TripView): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { permission, position } = usePosition();
  const ahead = useMemo(() => position && roadAhead(plan, position), [plan, position]);

  if (permission !== 'granted' || plan.legs.length === 0) {
    return null;
  }
  if (!ahead) {
    return (
      <Notice
        icon="crosshairs"
        message={t(position ? 'position.offRoute' : 'position.searching')}
      />
    );
  }
  const toStop = t(ahead.atLeast ? 'position.atLeastToStop' : 'position.toStop', {
    km: format.km(ahead.stopKm),
    name: stopName(ahead.stop),
  });
  const toFuel =
    ahead.fuelKm === null
      ? t('position.noFuel')
      : t('position.toFuel', { km: format.km(ahead.fuelKm) });
  return <Notice tone="distance" icon="crosshairs-gps" message={`${toStop}\n${toFuel}`} />;
}
