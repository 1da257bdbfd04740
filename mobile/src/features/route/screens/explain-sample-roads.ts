import { confirm } from '../../../components/ui/feedback';
import { i18n } from '../../../i18n';

export function explainSampleRoads(): void {
  void confirm({
    title: i18n.t('route.sampleRoads'),
    message: i18n.t('route.sampleRoadsHelp'),
    confirmLabel: i18n.t('common.close'),
    cancelLabel: null,
  });
}
