import type { Place } from '@sulear/core/contract';
import type { PlannedStop } from '@sulear/core/itinerary';
import type { Point } from '@sulear/core/records';
import type { ReactNode } from 'react';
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
import type { PickedPlace } from '../search';
import { coordinatesText } from './coordinates-text';
import { useCountryOptions } from './use-country-options';
import { usePickedPlace } from './use-picked-place';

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

export function PlaceCard({ spot, stops, onClose, onCover, children }: PlaceCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const countries = useCountryOptions();
  const { place, isNaming, isAtSea, isInDoubt, pickCountry } = usePickedPlace(spot, stops);
  const { name, countryCode } = place;
  const country = countryCode && format.country(countryCode);
  const details = 'name' in spot ? [spot.region, country] : [country, coordinatesText(spot)];

  return (
    <FloatingCard testID="place-card" onClose={onClose} onCover={onCover}>
      <Row gap="m">
        <Flag country={countryCode} />
        <Column grow aria-live="polite">
          <Text role="heading" variant="button" numberOfLines={2}>
            {name || t('places.pin')}
          </Text>
          <Text variant="caption">{isNaming ? t('places.naming') : facts(...details)}</Text>
        </Column>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} style={styles.close} />
      </Row>
      {pickCountry && countryCode && (
        <Column gap="xs">
          <Text variant="caption" color={isInDoubt ? 'warning' : undefined}>
            {t(isInDoubt ? 'places.countryByHand' : 'places.country')}
          </Text>
          <Select
            label={t('places.country')}
            options={countries}
            value={countryCode}
            onChange={pickCountry}
          />
        </Column>
      )}
      {isAtSea ? (
        <Notice tone="warning" icon="waves" message={t('places.atSea')} />
      ) : (
        children(place)
      )}
    </FloatingCard>
  );
}

const styles = StyleSheet.create({ close: { marginRight: -space.s } });
