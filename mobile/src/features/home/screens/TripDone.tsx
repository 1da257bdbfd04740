import { useNavigation } from '@react-navigation/native';
import { certaintyOf } from '@sulear/core/itinerary';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { stopName } from '../../../components/trips/stop-name';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { attempt } from '../../../components/ui/feedback';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { facts, unbroken, useRouteWords } from '../../../i18n/route-words';
import { BalancesCard } from '../../split';
import { canReopen, reopenTrip, type TripView } from '../../trips';

/** How far a finished trip came, and what to do next. */
export function TripDone({ content, itinerary }: TripView): ReactNode {
  const { t } = useTranslation();
  const words = useRouteWords();
  const navigation = useNavigation();
  const end = itinerary.lastReached;
  const driven = itinerary.legs.slice(0, end?.index ?? 0);
  const km = sumBy(driven, leg => leg.km);

  return (
    <Column gap="m">
      {end && driven.length > 0 && (
        <Text>
          {facts(
            t('home.cameTo', { name: stopName(end) }),
            words.distance(km, certaintyOf(driven)),
            unbroken(t('common.days', { count: end.day })),
          )}
        </Text>
      )}
      <BalancesCard content={content} />
      <Row wrap>
        {canReopen(content) && (
          <Button
            small
            look="outline"
            label={t('trips.reopen')}
            onPress={() => attempt(reopenTrip(content.trip))}
            style={styles.action}
          />
        )}
        <Button
          small
          icon="plus"
          label={t('trips.newTrip')}
          onPress={() => navigation.navigate('TripForm')}
          style={styles.action}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
