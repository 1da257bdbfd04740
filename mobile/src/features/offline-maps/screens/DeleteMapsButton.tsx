import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { attempt, confirm } from '../../../components/ui/feedback';
import { IconButton } from '../../../components/ui/IconButton';

interface DeleteMapsButtonProps {
  name: string;
  onDelete: () => Promise<void>;
}

/** It asks first, because with no signal there is no undoing it. */
export function DeleteMapsButton({ name, onDelete }: DeleteMapsButtonProps): ReactNode {
  const { t } = useTranslation();

  async function askAndDelete(): Promise<void> {
    const confirmed = await confirm({
      title: t('offlineMaps.deleting.title', { name }),
      message: t('offlineMaps.deleting.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (confirmed) {
      await attempt(onDelete());
    }
  }

  return (
    <IconButton
      icon="trash-can-outline"
      color="muted"
      label={t('offlineMaps.actions.delete', { name })}
      onPress={askAndDelete}
    />
  );
}
