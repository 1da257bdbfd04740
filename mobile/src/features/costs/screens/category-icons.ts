import type { ExpenseCategory } from '@sulear/core/records';
import type { IconName } from '../../../components/ui/Icon';

export const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  fuel: 'gas-station-outline',
  lodging: 'bed-outline',
  food: 'silverware-fork-knife',
  tolls: 'boom-gate-outline',
  border: 'passport',
  maintenance: 'wrench-outline',
  other: 'tag-outline',
};
