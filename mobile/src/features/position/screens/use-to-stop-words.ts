import type { RoadAhead } from '@sulear/core/itinerary';
import { useTranslation } from 'react-i18next';
import { stopName } from '../../../components/trips/stop-name';
import { useFormat } from '../../../i18n/format';
import type { RoadBack } from '../road-back';

/** "365 km to San Pedro de Atacama" */
export function useToStopWords(): (ahead: RoadAhead | RoadBack) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ahead => {
    const words = !('atLeast' in ahead)
      ? 'aboutToStop'
      : ahead.atLeast
        ? 'atLeastToStop'
        : 'toStop';
    return t(`position.${words}`, { km: format.km(ahead.stopKm), name: stopName(ahead.stop) });
  };
}
