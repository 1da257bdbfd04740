import type { Place } from '@sulear/core/contract';
import { straightLineKm } from '@sulear/core/geo';
import { leastBy, type PlannedStop } from '@sulear/core/itinerary';
import type { Point } from '@sulear/core/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Select } from '../../../components/form/Select';
import { FloatingCard } from '../../../components/map/FloatingCard';
import { Column } from '../../../components/ui/Column';
import { Flag } from '../../../components/ui/Flag';
import { IconButton } from '../../../components/ui/IconButton';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { facts } from '../../../i18n/route-words';
import { space } from '../../../theme';
import { usePlaceAt, type PickedPlace } from '../search';
import { coordinatesText } from './coordinates-text';
import { useCountryOptions } from './use-country-options';

interface PlaceCardProps {
  /** A search's result, or a bare point that the card looks up. */
  spot: Place | Point;
  /** With no signal, the country offered is that of the nearest of these. */
  stops: PlannedStop[];
  onClose: () => void;
  onCover: (height: number) => void;
  /** The buttons that take the place. They never wait for the look-up. */
  children: (place: PickedPlace) => ReactNode;
}

const HOME_COUNTRY = 'BR';

export function PlaceCard({ spot, stops, onClose, onCover, children }: PlaceCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const countries = useCountryOptions();
  const found = 'name' in spot ? spot : null;
  const lookUp = usePlaceAt(found ? null : spot);
  const [picked, setPicked] = useState<string>();

  const known = found ?? lookUp.data;
  const byHand =
    picked ?? leastBy(stops, ({ stop }) => straightLineKm(stop, spot))?.countryCode ?? HOME_COUNTRY;
  const countryCode = lookUp.isError ? byHand : (known?.countryCode ?? null);
  const isCountryGuessed = lookUp.isError && !picked;
  const name = known?.name ?? '';
  const country = known?.countryCode && format.country(known.countryCode);
  const details = found ? [found.region, country] : [country, coordinatesText(spot)];

  return (
    <FloatingCard testID="place-card" onClose={onClose} onCover={onCover}>
      <Row gap="m">
        <Flag country={countryCode} />
        <Column grow aria-live="polite">
          <Text role="heading" variant="button" numberOfLines={2}>
            {name || t('places.pin')}
          </Text>
          <Text variant="caption">{lookUp.isLoading ? t('places.naming') : facts(...details)}</Text>
        </Column>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} style={styles.close} />
      </Row>
      {lookUp.isError && (
        <Column gap="xs">
          <Text variant="caption" color="warning">
            {t('places.countryByHand')}
          </Text>
          <Select
            label={t('places.country')}
            options={countries}
            value={byHand}
            onChange={setPicked}
          />
        </Column>
      )}
      {lookUp.data?.countryCode === null ? (
        <Notice tone="warning" icon="waves" message={t('places.atSea')} />
      ) : (
        children({
          lat: spot.lat,
          lon: spot.lon,
          name,
          countryCode,
          isCountryGuessed,
          kind: found?.kind,
        })
      )}
    </FloatingCard>
  );
}

const styles = StyleSheet.create({ close: { marginRight: -space.s } });
