import {
  borderSuggestions,
  everListed,
  vehicleSuggestions,
  type Listed,
} from '@sulear/core/checklist';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { VEHICLE_ICONS } from '../../../components/trips/VehicleField';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { attempt, showToast } from '../../../components/ui/feedback';
import { Flag } from '../../../components/ui/Flag';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { space } from '../../../theme';
import type { TripView } from '../../trips';
import { addSuggestions } from '../actions';

/** The vehicle's set, and the papers of each country on the route, while they have more to add. */
export function SuggestedSets({ content, itinerary }: TripView): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, vehicleType } = content.trip;
  const sets = [
    {
      title: t('vehicle.setFor', { vehicle: t(`common.vehicles.${vehicleType}`) }),
      picture: <Icon name={VEHICLE_ICONS[vehicleType]} />,
      suggest: (listed: Listed) => vehicleSuggestions(vehicleType, listed),
    },
    ...itinerary.countries
      .flatMap(({ countryCode }) => countryCode ?? [])
      .map(country => ({
        title: t('vehicle.papersFor', { country: format.country(country) }),
        picture: <Flag country={country} />,
        suggest: (listed: Listed) => borderSuggestions(country, vehicleType, listed),
      })),
  ];

  return sets.map(({ title, picture, suggest }) => {
    const count = suggest(everListed(content)).length;
    const tell = (): void => showToast({ message: t('vehicle.added', { count }) });
    return (
      count > 0 && (
        <Card
          key={title}
          onPress={() => attempt(addSuggestions(id, suggest).then(tell))}
          style={styles.set}>
          <Row gap="m">
            {picture}
            <Column grow>
              <Text variant="strong">{title}</Text>
              <Text variant="caption">{t('vehicle.items', { count })}</Text>
            </Column>
            <Icon name="playlist-plus" />
          </Row>
        </Card>
      )
    );
  });
}

const styles = StyleSheet.create({ set: { paddingVertical: space.s } });
