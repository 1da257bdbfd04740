import type { RoadFacts, Travel } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isMuchUnknown } from '../../../components/trips/RoadWarnings';
import { Badge } from '../../../components/ui/Badge';
import { Row } from '../../../components/ui/Row';
import { useFormat } from '../../../i18n/format';
import { facts } from '../../../i18n/route-words';
import { useTollPrice } from './use-toll-price';

interface RoadSummaryProps {
  travel: Travel;
  tolls: RoadFacts['tolls'];
}

/** The surface, ferries and tolls of a road whose facts are known. */
export function RoadSummary({ travel, tolls }: RoadSummaryProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const tollPrice = useTollPrice();
  const { km, gravelKm, unknownKm, ferryKm } = travel;
  const paved = km > 0 && gravelKm === 0 && !isMuchUnknown(travel);
  return (
    <Row wrap gap="xs" testID="road-summary">
      {paved && (
        <Badge
          icon="road"
          label={
            unknownKm > 0
              ? t('legDetail.pavedBut', { km: format.km(unknownKm) })
              : t('legDetail.paved')
          }
        />
      )}
      {gravelKm > 0 && (
        <Badge
          tone="warning"
          icon="road-variant"
          label={t('routeWords.gravel', { km: format.km(gravelKm) })}
        />
      )}
      {unknownKm > 0 && !paved && (
        <Badge
          icon="help-circle-outline"
          label={t('routeWords.unknownSurface', { km: format.km(unknownKm) })}
        />
      )}
      {ferryKm > 0 && <Badge icon="ferry" label={t('route.byFerry', { km: format.km(ferryKm) })} />}
      <Badge
        icon="cash"
        label={
          tolls.length > 0
            ? facts(t('legDetail.tolls', { count: tolls.length }), tollPrice(tolls))
            : t('legDetail.noTolls')
        }
      />
    </Row>
  );
}
