import { confirm, showToast } from '../../../components/ui/feedback';
import { i18n } from '../../../i18n';
import { deleteAccount, exportData } from '../../account/actions';
import { signOut } from '../../account/session';
import { useSubscription } from '../../subscription/store';
import { syncBeforeLeaving } from '../../sync/job';

export async function exportAndTell(): Promise<void> {
  if (!(await exportData())) {
    showToast({ message: i18n.t('settings.exportedInPart') });
  }
}

export async function confirmAndSignOut(): Promise<void> {
  const count = await syncBeforeLeaving();
  const question = {
    title: i18n.t('settings.unsentTitle', { count }),
    message: i18n.t('settings.unsentMessage'),
    confirmLabel: i18n.t('settings.signOutAnyway'),
  };
  if (count === 0 || (await confirm(question))) {
    await signOut();
  }
}

export async function confirmAndDeleteAccount(): Promise<void> {
  const message = i18n.t('settings.deleteMessage');
  const subscribed = useSubscription.getState().grants.billing.active;
  const confirmed = await confirm({
    title: i18n.t('settings.deleteTitle'),
    message: subscribed ? `${message} ${i18n.t('settings.deleteKeepsPlan')}` : message,
    confirmLabel: i18n.t('settings.deleteConfirm'),
    destructive: true,
  });
  if (confirmed) {
    await deleteAccount();
  }
}
