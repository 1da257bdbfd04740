import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Card } from './Card';
import { Row } from './Row';
import { Text } from './Text';

interface SumCardProps {
  title: string;
  emblem?: ReactNode;
  /** What its rows come to. */
  total?: string;
  /** A button under the rows. */
  action?: ReactNode;
  testID?: string;
  children: ReactNode;
}

/** A titled card of SumRows. */
export function SumCard({
  title,
  emblem,
  total,
  action,
  testID,
  children,
}: SumCardProps): ReactNode {
  return (
    <Card testID={testID} style={[styles.card, !action && styles.endsOnRow]}>
      <Row wrap style={styles.title}>
        {emblem}
        <Text role="heading" variant="section">
          {title}
        </Text>
        {total ? (
          <Text testID="total" variant="cardTitle" style={styles.total}>
            {total}
          </Text>
        ) : null}
      </Row>
      {children}
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  endsOnRow: { paddingBottom: space.xs },
  title: { paddingBottom: space.m },
  total: { marginLeft: 'auto' },
});
