import { confirm, showToast } from '../../components/ui/feedback';
import { useLibrary, type DeletedTrip } from '../../data/library';
import { i18n } from '../../i18n';
import { eraseTripNow } from '../sync';

export async function confirmAndEraseTrip(deleted: DeletedTrip): Promise<void> {
  const { id, name } = deleted.trip;
  const confirmed = await confirm({
    title: i18n.t('recentlyDeleted.eraseTitle', { name }),
    message: i18n.t('recentlyDeleted.eraseMessage'),
    confirmLabel: i18n.t('recentlyDeleted.eraseConfirm'),
    destructive: true,
  });
  if (confirmed && !(await eraseTripNow(deleted))) {
    const why = id in useLibrary.getState() ? 'restoredMeanwhile' : 'changedMeanwhile';
    showToast({ message: i18n.t(`recentlyDeleted.${why}`, { name }), tone: 'error' });
  }
}
