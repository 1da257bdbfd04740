import type { PlaceKind } from '@sulear/core/contract';
import type { IconName } from '../../../components/ui/Icon';

export const PLACE_ICONS: Record<PlaceKind, IconName> = {
  city: 'city-variant-outline',
  town: 'home-city-outline',
  village: 'home-group',
  hamlet: 'home-outline',
  park: 'pine-tree',
  sight: 'camera-outline',
  pass: 'image-filter-hdr',
  fuel: 'gas-station-outline',
  campsite: 'tent',
  hotel: 'bed-outline',
  hostel: 'bunk-bed-outline',
  hospital: 'hospital-box-outline',
  mechanic: 'wrench-outline',
  tyres: 'tire',
  neighbourhood: 'home-group',
  museum: 'bank-outline',
  airport: 'airplane',
};
