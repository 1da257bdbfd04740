import type { Point } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/ui/Column';
import { describeFailure } from '../../../components/ui/feedback';
import { Icon } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { Skeleton } from '../../../components/ui/Skeleton';
import { useNetwork } from '../../../data/network';
import { useFormat } from '../../../i18n/format';
import { PlaceRow, usePlacesNear, type PickedPlace } from '../../places';

interface CampsiteListProps {
  near: Point;
  onChoose: (place: PickedPlace) => void;
}

const CAMPSITE_REACH_KM = 40;

export function CampsiteList({ near, onChoose }: CampsiteListProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useNetwork(network => network.online);
  const {
    data = [],
    error,
    isFetching,
    refetch,
  } = usePlacesNear(near, ['campsite'], CAMPSITE_REACH_KM);

  if (data.length === 0 && (error || isFetching)) {
    return error ? (
      <Notice
        icon="cloud-off-outline"
        message={online ? describeFailure(error) : t('lodging.campsitesOffline')}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
      />
    ) : (
      <Skeleton cards={1} />
    );
  }
  if (data.length === 0) {
    return <Notice message={t('lodging.noCampsites', { km: format.km(CAMPSITE_REACH_KM) })} />;
  }
  return (
    <Column>
      {data.map((campsite, index) => {
        const name = campsite.name || t('places.kinds.campsite');
        return (
          <PlaceRow
            key={index}
            emblem={<Icon name="tent" />}
            name={name}
            detail={t('lodging.away', { km: format.km(campsite.km) })}
            onPress={() => onChoose({ ...campsite, name })}
          />
        );
      })}
    </Column>
  );
}
