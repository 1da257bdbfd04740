import { useNavigation } from '@react-navigation/native';
import { localDay } from '@sulear/core/calendar';
import { roadAhead, type Itinerary } from '@sulear/core/itinerary';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DistanceBadge } from '../../../components/trips/DistanceBadge';
import { stopName } from '../../../components/trips/stop-name';
import { StopNumber } from '../../../components/trips/StopNumber';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { attempt } from '../../../components/ui/feedback';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { colors, space } from '../../../theme';
import { reachStop } from '../../stops';

interface NextStopProps {
  itinerary: Itinerary;
  /** Offers to mark the stop as reached. */
  underWay: boolean;
}

// The second of a double tap would reach the stop after it too.
const DOUBLE_TAP_MS = 700;

export function NextStop({ itinerary, underWay }: NextStopProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tappedAt = useRef(0);
  const ahead = roadAhead(itinerary, null);
  if (!ahead) {
    return null;
  }
  const { stop, index } = ahead.stop;
  const name = stopName(ahead.stop);

  function arrive(): void {
    if (Date.now() - tappedAt.current > DOUBLE_TAP_MS) {
      void attempt(reachStop(stop, localDay(), t('home.arrivedAt', { name })));
    }
    tappedAt.current = Date.now();
  }

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Stop', { tripId: stop.tripId, stopId: stop.id })}
        style={styles.stop}>
        <StopNumber number={index + 1} />
        <Row spread wrap style={styles.words}>
          <Column style={styles.name}>
            <Text variant="caption">{t('home.nextStop')}</Text>
            <Text variant="cardTitle">{name}</Text>
          </Column>
          <DistanceBadge km={ahead.stopKm} approximate={ahead.atLeast} />
        </Row>
      </Touchable>
      {underWay && (
        <Touchable
          aria-label={`${t('home.arrived')}: ${name}`}
          onPress={arrive}
          style={styles.arrived}>
          <Icon name="map-marker-check-outline" />
          <Text variant="small">{t('home.arrived')}</Text>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 0,
    marginHorizontal: space.l,
    marginBottom: space.s,
    padding: 0,
  },
  stop: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.s, padding: space.m },
  words: { flex: 1, rowGap: space.xs },
  name: { maxWidth: '100%' },
  arrived: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderLeftWidth: 1,
    borderColor: colors.hairline,
  },
});
