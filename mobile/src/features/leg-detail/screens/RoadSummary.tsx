import type { RoadFacts, Travel } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isMuchUnknown } from '../../../components/trips/RoadWarnings';
import { Badge } from '../../../components/ui/Badge';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { facts, unbroken } from '../../../i18n/route-words';
import { useTollPrice } from './use-toll-price';

interface RoadSummaryProps {
  travel: Travel;
  tolls: RoadFacts['tolls'];
}

/** For a wrapping row: the surface, ferries and tolls of a road whose facts are known. */
export function RoadSummary({ travel, tolls }: RoadSummaryProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const tollPrice = useTollPrice();
  const { km, gravelKm, unknownKm, ferryKm } = travel;
  const paved = km > 0 && gravelKm === 0 && !isMuchUnknown(travel);
  const unknown = { km: format.km(unknownKm) };
  const surface =
    unknownKm > 0
      ? t(paved ? 'legDetail.pavedBut' : 'routeWords.unknownSurface', unknown)
      : paved && t('legDetail.paved');
  return (
    <>
      {gravelKm > 0 && (
        <Badge
          tone="warning"
          icon="road-variant"
          label={t('routeWords.gravel', { km: format.km(gravelKm) })}
        />
      )}
      <Text variant="caption">
        {facts(
          surface,
          ferryKm > 0 && t('route.byFerry', { km: format.km(ferryKm) }),
          tolls.length > 0
            ? facts(t('legDetail.tolls', { count: tolls.length }), tollPrice(tolls))
            : unbroken(t('legDetail.noTolls')),
        )}
      </Text>
    </>
  );
}
