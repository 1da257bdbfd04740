import type { RoadAhead } from '@sulear/core/itinerary';
import { useTranslation } from 'react-i18next';
import { stopName } from '../../../components/trips/stop-name';
import { useFormat } from '../../../i18n/format';

/** "365 km to San Pedro de Atacama" */
export function useToStopWords(): (ahead: RoadAhead) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ atLeast, stopKm, stop }) =>
    t(atLeast ? 'position.atLeastToStop' : 'position.toStop', {
      km: format.km(stopKm),
      name: stopName(stop),
    });
}
