import type { Trip } from '@sulear/core/records';
import { attempt, confirm } from '../../../components/ui/feedback';
import { i18n } from '../../../i18n';
import { deleteTrip } from '../actions';

/** Tells whether the trip is gone. */
export async function confirmAndDeleteTrip({ id, name }: Trip): Promise<boolean> {
  const confirmed = await confirm({
    title: i18n.t('trips.deleteTitle', { name }),
    message: i18n.t('trips.deleteMessage'),
    confirmLabel: i18n.t('common.delete'),
    destructive: true,
  });
  return confirmed && attempt(deleteTrip(id));
}
