import type { IconName } from '../../../components/ui/Icon';
import type { MapsStatus } from '../trip-maps';

export const STATUS_LOOKS: Record<MapsStatus, { icon: IconName; tone?: 'warning' }> = {
  none: { icon: 'tray-arrow-down' },
  partial: { icon: 'alert-circle-outline', tone: 'warning' },
  uncovered: { icon: 'alert-circle-outline', tone: 'warning' },
  downloading: { icon: 'progress-download' },
  old: { icon: 'update' },
  ready: { icon: 'check-circle' },
};
