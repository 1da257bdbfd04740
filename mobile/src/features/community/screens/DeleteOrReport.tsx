import type { Post, Reply } from '@sulear/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { attempt, confirm, showToast } from '../../../components/ui/feedback';
import { IconButton } from '../../../components/ui/IconButton';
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
  const kind = 'postId' in item ? 'reply' : 'post';

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: t(`community.of.${kind}.deleteTitle`),
      message: t(`community.of.${kind}.deleteMessage`),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (sure && (await attempt(deleteWriting(item)))) {
      onDeleted?.();
    }
  }

  async function report(): Promise<void> {
    const sure = await confirm({
      title: t(`community.of.${kind}.reportTitle`),
      message: t('community.reportMessage'),
      confirmLabel: t('community.report'),
    });
    if (sure && (await attempt(reportWriting(item)))) {
      showToast({ message: t(`community.of.${kind}.reported`) });
    }
  }

  return (
    <IconButton
      icon={isOwn ? 'trash-can-outline' : 'flag-outline'}
      color={color}
      label={t(`community.of.${kind}.${isOwn ? 'delete' : 'report'}`)}
      onPress={isOwn ? remove : report}
    />
  );
}
