import type { FoundPlace, Place } from '@sulear/core/contract';
import { straightLineKm } from '@sulear/core/geo';
import { placeKey } from '@sulear/core/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Flag } from '../../../components/ui/Flag';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { facts } from '../../../i18n/route-words';
import { space } from '../../../theme';
import type { PlaceSearch, SearchOrigin } from '../search';
import { PlaceRow } from './PlaceRow';

export interface FoundPlacesProps {
  search: Extract<PlaceSearch, { status: 'found' }>;
  near?: SearchOrigin;
  onChoose: (place: Place) => void;
  onQuickAdd?: (place: Place) => void;
}

export function FoundPlaces({ search, near, onChoose, onQuickAdd }: FoundPlacesProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { places, stale, server } = search;

  function describe(place: FoundPlace): string {
    const { kind, name, town, region, countryCode } = place;
    // The flag names the country, which leaves room for a town.
    const areas =
      town && town !== name ? [town, region] : [region, countryCode && format.country(countryCode)];
    const where = [...new Set(areas)].filter(Boolean).join(', ');
    return facts(t(`places.kinds.${kind}`), near && format.km(straightLineKm(near, place)), where);
  }

  const notes = [
    server !== 'answered' && t(`places.server.${server}`),
    near?.name && t('places.distancesFrom', { name: near.name }),
  ].filter(Boolean);

  return (
    <>
      {places.map(place => (
        <PlaceRow
          key={`${place.name} ${placeKey(place)}`}
          emblem={<Flag country={place.countryCode} />}
          name={place.name}
          detail={describe(place)}
          disabled={stale}
          onPress={() => onChoose(place)}
          action={
            onQuickAdd && (
              <IconButton
                look="outline"
                icon="plus"
                label={t('route.addNamed', { name: place.name })}
                disabled={stale}
                onPress={() => onQuickAdd(place)}
              />
            )
          }
        />
      ))}
      {notes.length > 0 && (
        <Text variant="caption" style={styles.note}>
          {notes.join(' ')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ note: { padding: space.xs } });
