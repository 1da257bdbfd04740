import { BED_REACH_KM } from '@sulear/core/itinerary';
import { MAX_IMPORTED_LODGINGS, type PlaceList } from '@sulear/core/route-file';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import type { LodgingForTrip } from '../near-lodging';

interface NearbyLodgingProps {
  places: PlaceList;
  /** Undefined while it is being worked out. */
  found: LodgingForTrip | undefined;
}

export function NearbyLodging({ places, found }: NearbyLodgingProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (!found) {
    return <Text>{t('routeFiles.near.looking')}</Text>;
  }
  const { near, known, lodgings } = found;
  const others = places.count - places.lodgings.length;
  const counted = (count: number): { count: number; number: string } => ({
    count,
    number: format.number(count),
  });
  const sentences = [
    t('routeFiles.near.count', {
      near: format.number(near),
      all: format.number(places.lodgings.length),
      km: format.km(BED_REACH_KM),
    }),
    known && t('routeFiles.near.known', counted(known)),
    near - known > lodgings.length &&
      t('routeFiles.near.cut', { most: format.number(MAX_IMPORTED_LODGINGS) }),
    others && t('routeFiles.near.others', counted(others)),
    lodgings.length && t('routeFiles.near.hint'),
  ];
  return <Text>{sentences.filter(Boolean).join(' ')}</Text>;
}
