import type { Trip } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { deleteTripMaps } from '../actions';
import { useSpaceUsed } from '../map-sizes';
import { useTripRegions } from '../trip-maps';
import { DeleteMapsButton } from './DeleteMapsButton';

interface KeptMapsRowProps {
  trip: Trip;
}

/** The room that a deleted trip's maps still take, if it has any. */
export function KeptMapsRow({ trip: { id, name } }: KeptMapsRowProps): ReactNode {
  const { t } = useTranslation();
  const regions = useTripRegions(id);
  const size = useFormat().bytes(useSpaceUsed(regions));
  return (
    regions.length > 0 && (
      <Row>
        <Icon name="map-outline" size={20} color="muted" />
        <Text grow>{t('offlineMaps.kept', { size })}</Text>
        <DeleteMapsButton name={name} onDelete={() => deleteTripMaps(id)} />
      </Row>
    )
  );
}
