import type { Post, Reply } from '@sulear/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, showToast } from '../../../components/ui/feedback';
import { IconButton } from '../../../components/ui/IconButton';
import { useBusy } from '../../../components/ui/use-busy';
import type { ColorName } from '../../../theme';
import { useSession } from '../../account';
import { deleteWriting, reportWriting } from '../store';

interface DeleteOrReportProps {
  item: Post | Reply;
  color?: ColorName;
  onDeleted?: () => void;
}

/** The author may delete a post or reply; anyone else may report it. */
export function DeleteOrReport({
  item,
  color = 'muted',
  onDeleted,
}: DeleteOrReportProps): ReactNode {
  const { t } = useTranslation();
  const isOwn = useSession(session => session.user?.id === item.authorId);
  const [busy, whileBusy] = useBusy();
  const kind = 'postId' in item ? 'reply' : 'post';

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: t(`community.of.${kind}.deleteTitle`),
      message: t(`community.of.${kind}.deleteMessage`),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (sure) {
      await whileBusy(deleteWriting(item).then(onDeleted));
    }
  }

  async function report(): Promise<void> {
    const sure = await confirm({
      title: t(`community.of.${kind}.reportTitle`),
      message: t('community.reportMessage'),
      confirmLabel: t('community.report'),
    });
    if (sure) {
      const message = t(`community.of.${kind}.reported`);
      await whileBusy(reportWriting(item).then(() => showToast({ message })));
    }
  }

  return (
    <IconButton
      icon={isOwn ? 'trash-can-outline' : 'flag-outline'}
      color={color}
      busy={busy}
      label={t(`community.of.${kind}.${isOwn ? 'delete' : 'report'}`)}
      onPress={isOwn ? remove : report}
    />
  );
}
