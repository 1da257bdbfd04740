import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../../components/ui/SettingsRow';
import { useMapsNavigation } from './use-maps-navigation';
import { useMapsSpace } from './use-maps-space';

export function SavedMapsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useMapsNavigation();
  return (
    <SettingsRow
      icon="tray-arrow-down"
      title={t('offlineMaps.title')}
      detail={useMapsSpace().words}
      onPress={() => navigation.navigate('SavedMaps')}
    />
  );
}
