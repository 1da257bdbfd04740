import { MAPS_CAP_BYTES, type Shortage } from '@sulear/core/offline-maps';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../../components/ui/feedback';
import { useBusy } from '../../../components/ui/use-busy';
import { useFormat } from '../../../i18n/format';
import { useMapsNavigation } from './use-maps-navigation';

interface Download {
  /** Its size and the space for it are being checked. */
  busy: boolean;
  download: () => Promise<void>;
}

/** Starts a download, or says how much space to free. */
export function useDownload(start: () => Promise<Shortage | null>): Download {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useMapsNavigation();
  const [busy, whileBusy] = useBusy();

  async function explain({ of, bytesToFree }: Shortage): Promise<void> {
    const manage = await confirm({
      title: t('offlineMaps.shortage.title'),
      message: t(`offlineMaps.shortage.${of}`, {
        size: format.bytes(bytesToFree),
        cap: format.bytes(MAPS_CAP_BYTES),
      }),
      confirmLabel: t('offlineMaps.shortage.manage'),
      cancelLabel: t('common.close'),
    });
    if (manage) {
      navigation.navigate('SavedMaps', undefined, { pop: true });
    }
  }

  return {
    busy,
    download: () => whileBusy(start().then(shortage => shortage && explain(shortage))),
  };
}
