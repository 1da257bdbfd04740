import type { Day } from '@sulear/core/itinerary';
import { LODGING_ICONS } from '../../components/trips/lodging-icons';
import type { IconName } from '../../components/ui/Icon';
import { i18n } from '../../i18n';

export function spareWords(daysToSpare: number): string {
  return daysToSpare < 0
    ? i18n.t('days.over', { count: -daysToSpare })
    : i18n.t('days.spare', { count: daysToSpare });
}

/** Where a day's night is spent. Null with no night, and for one behind that had no entry. */
export function bedOf(
  { to, stay, hasNight }: Day,
  behind: boolean,
): { icon: IconName; words: string } | null {
  if (stay) {
    return { icon: LODGING_ICONS[stay.lodging.type], words: stay.lodging.name };
  }
  if (!hasNight || behind) {
    return null;
  }
  if (to.kind === 'stop') {
    return { icon: 'bed-outline', words: i18n.t('days.noPlace') };
  }
  return to.part?.ferry
    ? { icon: 'ferry', words: i18n.t('days.onBoard') }
    : { icon: 'weather-night', words: i18n.t(to.town ? 'days.suggested' : 'days.noTown') };
}
