import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/ui/IconButton';
import { useLibrary } from '../../../data/library';
import { showOfflineMaps } from './show-offline-maps';

interface OfflineMapsButtonProps {
  tripId: string;
}

export function OfflineMapsButton({ tripId }: OfflineMapsButtonProps): ReactNode {
  const { t } = useTranslation();
  const hasStops = useLibrary(library => Boolean(library[tripId]?.stops.length));
  if (!hasStops) {
    return null;
  }
  return (
    <IconButton
      look="outline"
      icon="tray-arrow-down"
      label={t('offlineMaps.open')}
      onPress={() => showOfflineMaps(tripId)}
    />
  );
}
