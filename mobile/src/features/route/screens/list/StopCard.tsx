import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StopNumber } from '../../../../components/trips/StopNumber';
import { Card } from '../../../../components/ui/Card';
import { Row } from '../../../../components/ui/Row';
import { Touchable } from '../../../../components/ui/Touchable';
import { colors, space } from '../../../../theme';
import type { StopOnRoute } from './route-items';
import { StopSummary } from './StopSummary';

interface StopCardProps extends StopOnRoute {
  /** Its copy is being dragged. */
  lifted?: boolean;
  handle?: ReactNode;
  tools?: ReactNode;
}

export function StopCard({ lifted, handle, tools, ...summary }: StopCardProps): ReactNode {
  const navigation = useNavigation();
  const { planned } = summary;
  const { id: stopId, tripId } = planned.stop;
  return (
    <Card
      testID="stop"
      style={[styles.card, lifted && styles.lifted, Boolean(tools) && styles.open]}>
      <Row gap="xs">
        <Touchable
          onPress={() => navigation.navigate('Stop', { tripId, stopId })}
          style={styles.body}>
          <StopNumber number={planned.index + 1} reached={planned.reached} />
          <StopSummary {...summary} />
        </Touchable>
        {handle}
      </Row>
      {tools}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  lifted: { opacity: 0.35 },
  open: { borderColor: colors.shell },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.s,
    paddingLeft: space.m,
  },
});
