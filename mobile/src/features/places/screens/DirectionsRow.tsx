import { useNavigation } from '@react-navigation/native';
import { readCoordinates } from '@sulear/core/geo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/ui/Icon';
import { PlaceRow } from './PlaceRow';

interface DirectionsRowProps {
  text: string;
  tripId: string;
  onTaken: () => void;
}

/** For a directions link in the search, whose results are only its end: offers all of its stops. */
export function DirectionsRow({ text, tripId, onTaken }: DirectionsRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reading = readCoordinates(text);
  return reading && 'spots' in reading ? (
    <PlaceRow
      emblem={<Icon name="map-marker-path" />}
      name={t('paste.directions', { count: reading.spots.length })}
      detail={t('paste.importAll')}
      onPress={() => {
        onTaken();
        navigation.navigate('PastePreview', { text, tripId });
      }}
    />
  ) : null;
}
