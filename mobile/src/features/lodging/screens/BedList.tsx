import type { Point } from '@sulear/core/records';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chips } from '../../../components/ui/Chips';
import { Column } from '../../../components/ui/Column';
import { FailureNotice } from '../../../components/ui/FailureNotice';
import { Icon } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { Skeleton } from '../../../components/ui/Skeleton';
import { useFormat } from '../../../i18n/format';
import { facts } from '../../../i18n/route-words';
import { PLACE_ICONS, PlaceRow, usePlacesNear, type PickedPlace } from '../../places';
import type { TypedLodging } from './lodging-schema';

interface BedListProps {
  near: Point;
  onChoose: (place: PickedPlace) => void;
}

const REACH_KM = 40;

export function BedList({ near, onChoose }: BedListProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const type = useWatch<TypedLodging, 'type'>({ name: 'type' });
  const [wantsRoom, setWantsRoom] = useState(type === 'lodging');
  // Asked for apart, since a town's hotels would crowd out the campsites on its edge.
  const campsites = usePlacesNear(near, ['campsite'], REACH_KM);
  const rooms = usePlacesNear(near, ['hotel', 'hostel'], REACH_KM);
  const [wanted, other] = wantsRoom ? [rooms, campsites] : [campsites, rooms];
  const data = (wanted.data?.length || wanted.isFetching ? wanted.data : other.data) ?? [];
  const error = wanted.error ?? other.error;
  const isFetching = wanted.isFetching || other.isFetching;
  const refetch = (): Promise<unknown> => Promise.all([wanted.refetch(), other.refetch()]);

  if (data.length === 0 && (error || isFetching)) {
    return error ? (
      <FailureNotice error={error} withNoSignal={t('lodging.bedsOffline')} onRetry={refetch} />
    ) : (
      <Skeleton cards={1} />
    );
  }
  if (data.length === 0) {
    return <Notice message={t('lodging.noBeds', { km: format.km(REACH_KM) })} />;
  }
  return (
    <Column>
      {wanted.data?.length && other.data?.length ? (
        <Chips
          label={t('lodging.bedsNearby')}
          choices={[
            { value: false, label: t('lodging.campsites') },
            { value: true, label: t('lodging.rooms') },
          ]}
          value={wantsRoom}
          onChange={setWantsRoom}
        />
      ) : null}
      {data.map((bed, index) => {
        const kind = t(`places.kinds.${bed.kind}`);
        const name = bed.name || kind;
        return (
          <PlaceRow
            key={index}
            emblem={<Icon name={PLACE_ICONS[bed.kind]} />}
            name={name}
            detail={facts(name !== kind && kind, t('lodging.away', { km: format.km(bed.km) }))}
            onPress={() => onChoose({ ...bed, name })}
          />
        );
      })}
    </Column>
  );
}
