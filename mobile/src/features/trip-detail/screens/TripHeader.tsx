import type { Trip } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { OfflineMapsButton } from '../../offline-maps';

interface TripHeaderProps {
  trip: Trip;
  onMore: () => void;
}

// The gutters and the two buttons, and a letter of the large title.
const BESIDE_TITLE = 144;
const LETTER_WIDTH = 13;

export function TripHeader({ trip, onMore }: TripHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isShort = trip.name.length * LETTER_WIDTH * fontScale <= width - BESIDE_TITLE;
  return (
    <Row>
      <Text role="heading" variant={isShort ? 'drawerTitle' : 'cardTitle'} numberOfLines={2} grow>
        {trip.name}
      </Text>
      <OfflineMapsButton tripId={trip.id} />
      <IconButton look="outline" icon="dots-horizontal" label={t('route.more')} onPress={onMore} />
    </Row>
  );
}
