import type { Place } from '@sulear/core/contract';
import type { Point } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, describeFailure } from '../../../components/ui/feedback';
import { Flag } from '../../../components/ui/Flag';
import { Icon } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { Skeleton } from '../../../components/ui/Skeleton';
import { useFormat } from '../../../i18n/format';
import { facts } from '../../../i18n/route-words';
import type { PlaceSearch } from '../search';
import { coordinatesText } from './coordinates-text';
import { PlaceRow } from './PlaceRow';

interface PlaceResultsProps {
  search: PlaceSearch;
  onChoose: (spot: Place | Point) => void;
  renderAction?: (place: Place) => ReactNode;
}

export function PlaceResults({ search, onChoose, renderAction }: PlaceResultsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  function describe({ kind, region, countryCode }: Place): string {
    const where = [region, countryCode && format.country(countryCode)].filter(Boolean).join(', ');
    return facts(t(`places.kinds.${kind}`), where);
  }

  switch (search.status) {
    case 'blank':
      return null;
    case 'searching':
      return <Skeleton cards={1} />;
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
    case 'failed': {
      const offline = search.error instanceof ApiError && search.error.code === 'offline';
      return (
        <Notice
          icon="cloud-off-outline"
          message={offline ? t('places.offline') : describeFailure(search.error)}
          action={{ label: t('common.retry'), onPress: search.retry }}
        />
      );
    }
    case 'found':
      return search.places.length === 0 ? (
        <Notice icon="map-search-outline" message={t('places.none')} />
      ) : (
        search.places.map((place, index) => (
          <PlaceRow
            key={index}
            emblem={<Flag country={place.countryCode} />}
            name={place.name}
            detail={describe(place)}
            onPress={() => onChoose(place)}
            action={renderAction?.(place)}
          />
        ))
      );
  }
}
