import {
  crossingDay,
  ferryRideAt,
  heightAt,
  type Crossing,
  type Sides,
} from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/ui/Column';
import { Flag } from '../../../components/ui/Flag';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { facts, useRouteWords } from '../../../i18n/route-words';
import { kmFromStop } from '../crossing-words';

interface CrossingHeadingProps {
  crossing: Crossing;
  sides: Sides | null;
}

export function CrossingHeading({ crossing, sides }: CrossingHeadingProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRouteWords();
  const { leg, atKm } = crossing;
  const { heights } = leg.course;
  const ride = ferryRideAt(leg, atKm);
  const { day, date } = crossingDay(crossing);
  return (
    <Column gap="xs" testID="crossing">
      {sides && (
        <Row wrap gap="xs">
          <Flag country={sides.left.countryCode} />
          <Text variant="cardTitle">{words.country(sides.left.countryCode)} →</Text>
          <Flag country={sides.entered.countryCode} />
          <Text variant="cardTitle">{words.country(sides.entered.countryCode)}</Text>
        </Row>
      )}
      {ride && (
        <Row>
          <Icon name="ferry" size={20} />
          <Text variant="cardTitle">
            {facts(t('crossings.ferry', { km: format.km(ride.km) }), format.duration(ride.minutes))}
          </Text>
        </Row>
      )}
      <Text variant="caption">
        {facts(
          t('routeWords.day', { day }),
          date && format.day(date),
          kmFromStop(crossing, format),
          !ride && heights && format.metres(heightAt(heights, atKm)),
        )}
      </Text>
    </Column>
  );
}
