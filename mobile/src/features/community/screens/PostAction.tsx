import { useNavigation } from '@react-navigation/native';
import type { Post } from '@sulear/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { attempt, confirm, showToast } from '../../../components/ui/feedback';
import { IconButton } from '../../../components/ui/IconButton';
import { useSession } from '../../account';
import { deletePost, reportPost } from '../store';

interface PostActionProps {
  post: Post;
}

/** The author may delete a post; anyone else may report it. */
export function PostAction({ post }: PostActionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = useSession(session => session.user?.id === post.authorId);

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: t('community.deleteTitle'),
      message: t('community.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (sure && (await attempt(deletePost(post.id)))) {
      navigation.goBack();
    }
  }

  async function report(): Promise<void> {
    const sure = await confirm({
      title: t('community.reportTitle'),
      message: t('community.reportMessage'),
      confirmLabel: t('community.report'),
    });
    if (sure && (await attempt(reportPost(post.id)))) {
      showToast({ message: t('community.reported') });
    }
  }

  return isOwn ? (
    <IconButton
      icon="trash-can-outline"
      color="onShell"
      label={t('community.deletePost')}
      onPress={remove}
    />
  ) : (
    <IconButton
      icon="flag-outline"
      color="onShell"
      label={t('community.reportPost')}
      onPress={report}
    />
  );
}
