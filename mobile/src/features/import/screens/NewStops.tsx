import { placeInTrip } from '@sulear/core/imported-trip';
import type { ImportedStop } from '@sulear/core/route-file';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/ui/Text';
import type { TripContent } from '../../../data/library';
import { useItinerary } from '../../legs';

interface NewStopsProps {
  content: TripContent;
  stops: ImportedStop[];
}

export function NewStops({ content, stops }: NewStopsProps): ReactNode {
  const { t } = useTranslation();
  const itinerary = useItinerary(content);
  const added = useMemo(
    () => placeInTrip(itinerary, stops).filter(place => place.isNew),
    [itinerary, stops],
  );
  const where = added.every(({ index }) => index === itinerary.stops.length) ? 'atEnd' : 'along';
  return (
    <Text>
      {added.length > 0
        ? t(`routeFiles.newStops.${where}`, { count: added.length })
        : t('routeFiles.noNewStops')}
    </Text>
  );
}
