import type { NightOffer } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { facts, unbroken } from '../../../i18n/route-words';
import { colors, space } from '../../../theme';

interface TownCardProps {
  offer: NightOffer;
  suggested: boolean;
  onPress: () => void;
}

export function TownCard({ offer, suggested, onPress }: TownCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { town, night, metres, before, after, isLong, isHigh } = offer;
  const { kind, population = 0, campsites = 0 } = town;
  const height = metres !== null && format.metres(metres);
  const about = facts(
    kind && t(`places.kinds.${kind}`),
    population > 0 && unbroken(t('days.people', { people: format.number(population) })),
    height,
    campsites > 0 && unbroken(t('days.campsites', { count: campsites })),
  );

  const drive = (day: number, { km, minutes }: NightOffer['before']): ReactNode => (
    <Column grow>
      <Text variant="caption">{t('routeWords.day', { day })}</Text>
      <Text variant="strong">{facts(format.km(km), format.duration(minutes))}</Text>
    </Column>
  );

  return (
    <Card testID="town" onPress={onPress} style={[styles.card, suggested && styles.suggested]}>
      <Column>
        <Row>
          <Text variant="cardTitle" grow>
            {town.name}
          </Text>
          {suggested && <Badge tone="strong" label={t('days.suggested')} />}
        </Row>
        {about !== '' && <Text variant="caption">{about}</Text>}
      </Column>
      <Row>
        {drive(night.day, before)}
        {drive(night.day + night.nights, after)}
      </Row>
      {(isLong || isHigh) && (
        <Row wrap>
          {isLong && <Badge tone="warning" icon="clock-alert-outline" label={t('days.longDay')} />}
          {isHigh && <Badge tone="warning" icon="sleep" label={t('days.highNight', { height })} />}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.m },
  suggested: { borderColor: colors.shell },
});
