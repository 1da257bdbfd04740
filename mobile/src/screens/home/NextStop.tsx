import { roadAhead, type Itinerary } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { stopName } from '../../components/places/stop-name';
import { StopNumber } from '../../components/places/StopNumber';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Column';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { useFormat } from '../../i18n/format';
import { space } from '../../theme';

interface NextStopProps {
  plan: Itinerary;
}

export function NextStop({ plan }: NextStopProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const ahead = roadAhead(plan, null);
  if (!ahead) {
    return plan.legs.length === 0 && <Text>{t('home.addStops')}</Text>;
  }
  const km = format.km(ahead.stopKm);
  return (
    <Card style={styles.card}>
      <Row gap="m">
        <StopNumber number={ahead.stop.index + 1} />
        <Column grow>
          <Text variant="caption">{t('home.nextStop')}</Text>
          <Text variant="cardTitle">{stopName(ahead.stop)}</Text>
        </Column>
        {ahead.atLeast ? (
          <Badge tone="warning" label={t('route.approx', { km })} />
        ) : (
          <Badge tone="distance" label={km} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: space.s, padding: space.m } });
