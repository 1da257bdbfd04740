import type { LodgingType } from '@sulear/core/records';
import type { IconName } from '../ui/Icon';

export const LODGING_ICONS: Record<LodgingType, IconName> = {
  camping: 'tent',
  lodging: 'bed-outline',
  overnight: 'weather-night',
};
