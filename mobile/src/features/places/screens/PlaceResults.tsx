import type { Place } from '@sulear/core/contract';
import type { Point } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../../../components/ui/FailureNotice';
import { Icon } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { Skeleton } from '../../../components/ui/Skeleton';
import type { PlaceSearch } from '../search';
import { coordinatesText } from './coordinates-text';
import { FoundPlaces, type FoundPlacesProps } from './FoundPlaces';
import { PlaceRow } from './PlaceRow';

interface PlaceResultsProps extends Pick<FoundPlacesProps, 'near' | 'onQuickAdd'> {
  search: PlaceSearch;
  onChoose: (spot: Place | Point) => void;
}

export function PlaceResults({ search, onChoose, ...found }: PlaceResultsProps): ReactNode {
  const { t } = useTranslation();

  switch (search.status) {
    case 'blank':
      return null;
    case 'searching':
      return <Skeleton cards={1} />;
    case 'slow':
      return <Notice icon="timer-sand" message={t('places.slow')} />;
    case 'badCoordinates':
      return <Notice tone="danger" message={t(`places.problems.${search.problem}`)} />;
    case 'coordinates':
      return (
        <PlaceRow
          emblem={<Icon name="crosshairs" />}
          name={coordinatesText(search.point)}
          detail={t('places.coordinates')}
          onPress={() => onChoose(search.point)}
        />
      );
    case 'failed':
      return (
        <FailureNotice
          error={search.error}
          withNoSignal={t('places.offline')}
          onRetry={search.retry}
        />
      );
    case 'found':
      return search.places.length === 0 ? (
        <Notice icon="map-search-outline" message={t('places.none')} />
      ) : (
        <FoundPlaces search={search} onChoose={onChoose} {...found} />
      );
  }
}
