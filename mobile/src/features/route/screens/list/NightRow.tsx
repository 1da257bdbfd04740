import {
  offersFor,
  takeOffer,
  type NightOffer,
  type RoadNight,
  type TripView,
} from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Rail } from '../../../../components/trips/Rail';
import { Column } from '../../../../components/ui/Column';
import { attempt } from '../../../../components/ui/feedback';
import { Row } from '../../../../components/ui/Row';
import { Text } from '../../../../components/ui/Text';
import { Touchable } from '../../../../components/ui/Touchable';
import { facts, useRouteWords } from '../../../../i18n/route-words';
import { space } from '../../../../theme';
import { changeTrip } from '../../../stops';

interface NightRowProps extends TripView {
  night: RoadNight;
}

export function NightRow({ night, ...view }: NightRowProps): ReactNode {
  const { t } = useTranslation();
  const words = useRouteWords();
  const { own } = offersFor(view, night);
  const take = (offer: NightOffer): unknown =>
    attempt(
      changeTrip(
        view.content.trip.id,
        takeOffer(view, offer),
        t('stops.added', { name: offer.town.name }),
      ),
    );
  return (
    <Rail testID="night" icon="weather-night">
      <Column>
        <Row wrap>
          <Text>{t('route.roadNight')}</Text>
          <Text variant="caption">
            {facts(
              words.when(night),
              night.nights > 1 && t('common.nights', { count: night.nights }),
              night.stay?.lodging.name ?? null,
            )}
          </Text>
        </Row>
        {own && (
          <Touchable onPress={() => take(own)} style={styles.offer}>
            <Text color="heading" style={styles.link}>
              {t('route.sleepIn', { town: own.town.name })}
            </Text>
          </Touchable>
        )}
      </Column>
    </Rail>
  );
}

const styles = StyleSheet.create({
  // A full target that takes little more than a line of the list.
  offer: {
    alignSelf: 'flex-start',
    paddingVertical: space.m,
    marginTop: -space.m,
    marginBottom: -6,
  },
  link: { textDecorationLine: 'underline' },
});
