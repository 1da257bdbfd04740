import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm } from '../ui/feedback';

/** Asks before the screen is left with unsaved typing, unless it is leaving because it saved. */
export function useDiscardGuard(unsaved: boolean, isSaving: () => boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(unsaved, async ({ data }) => {
    const leave =
      isSaving() ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        destructive: true,
      }));
    if (leave) {
      navigation.dispatch(data.action);
    }
  });
}
