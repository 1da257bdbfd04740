import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm } from '../ui/feedback';

interface Saving {
  isSaving: () => boolean;
  /** For the server, so it is the traveller who is leaving. */
  isWaiting: () => boolean;
}

/** Asks before the screen is left with unsaved typing, unless it is leaving because it saved. */
export function useDiscardGuard(unsaved: boolean, { isSaving, isWaiting }: Saving): void {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(unsaved, async ({ data }) => {
    const words = isWaiting() ? 'unanswered' : 'discard';
    const leave =
      (isSaving() && !isWaiting()) ||
      (await confirm({
        title: t(`common.${words}.title`),
        message: t(`common.${words}.message`),
        confirmLabel: t(`common.${words}.confirm`),
        cancelLabel: t(`common.${words}.cancel`),
        destructive: true,
      }));
    if (leave) {
      navigation.dispatch(data.action);
    }
  });
}
