import type { RoadAhead } from '@sulear/core/itinerary';
import { useTranslation } from 'react-i18next';
import { stopName } from '../../../components/trips/stop-name';
import { useFormat } from '../../../i18n/format';

/** "365 km to San Pedro de Atacama" */
export function useToStopWords(): (ahead: Omit<RoadAhead, 'slices'>) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ahead => {
    const words = ahead.atLeast ? 'atLeastToStop' : ahead.approximate ? 'aboutToStop' : 'toStop';
    return t(`position.${words}`, { km: format.km(ahead.stopKm), name: stopName(ahead.stop) });
  };
}
