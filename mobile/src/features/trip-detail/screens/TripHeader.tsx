import type { Trip } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFitsAsTitle } from '../../../components/map/use-fits-as-title';
import { Column } from '../../../components/ui/Column';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { OfflineMapsButton } from '../../offline-maps';

interface TripHeaderProps {
  trip: Trip;
  onMore: () => void;
}

// The gutters and the two buttons.
const BESIDE_TITLE = 144;

export function TripHeader({ trip, onMore }: TripHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isShort = useFitsAsTitle(trip.name, BESIDE_TITLE);
  return (
    <Row>
      <Column grow>
        <Text role="heading" variant={isShort ? 'drawerTitle' : 'cardTitle'} numberOfLines={2}>
          {trip.name}
        </Text>
      </Column>
      <OfflineMapsButton tripId={trip.id} />
      <IconButton look="outline" icon="dots-horizontal" label={t('route.more')} onPress={onMore} />
    </Row>
  );
}
