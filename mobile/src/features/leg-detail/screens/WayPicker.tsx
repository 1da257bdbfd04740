import { useNavigation } from '@react-navigation/native';
import type { Leg } from '@sulear/core/itinerary';
import type { Trip } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { FailureNotice } from '../../../components/ui/FailureNotice';
import { Row } from '../../../components/ui/Row';
import { Skeleton } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';
import { useNetwork } from '../../../data/network';
import { space } from '../../../theme';
import type { WayChoices } from './use-way-choices';
import { WayCard } from './WayCard';

interface WayPickerProps extends WayChoices {
  trip: Trip;
  leg: Leg;
}

/** A leg's ways side by side or, while there are none to choose from, why not. */
export function WayPicker({ trip, leg, choices, error, retry }: WayPickerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useNetwork(network => network.online);
  const waiting = online && !choices && !error;
  const failed = online && error !== null;
  const hasChoice = choices?.some(choice => !choice.taken) ?? false;
  const onOwnWay = hasChoice && !leg.approximate && !choices?.some(choice => choice.taken);
  const search = failed ? 'failed' : 'looking';
  const status = choices ? 'onlyOne' : online ? search : 'offline';
  const kinds = leg.avoid.map(kind => t(`ways.kinds.${kind}`)).join(', ');

  return (
    <Column gap="xs">
      <Row>
        <Text variant={hasChoice ? 'section' : 'caption'} aria-live="polite" grow>
          {hasChoice ? t('ways.title') : t(`ways.status.${status}`)}
        </Text>
        <Button
          small
          look="plain"
          icon="tune-variant"
          label={t('ways.avoid')}
          onPress={() =>
            navigation.navigate('LegOptions', { tripId: trip.id, stopId: leg.from.stop.id })
          }
          style={styles.avoid}
        />
      </Row>
      {waiting && <Skeleton cards={1} />}
      {failed && <FailureNotice error={error} onRetry={retry} />}
      {onOwnWay && <Text variant="caption">{t('ways.ownWay')}</Text>}
      {hasChoice && (
        <View role="radiogroup" aria-label={t('ways.title')} style={styles.cards}>
          {choices?.map(choice => (
            <WayCard key={choice.index} choice={choice} present={leg} />
          ))}
        </View>
      )}
      {leg.avoid.length + trip.avoid.length > 0 && (
        <Text variant="caption">
          {kinds ? t('ways.avoiding', { kinds }) : t('ways.avoidingNothing')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  avoid: { marginRight: -space.m },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});
