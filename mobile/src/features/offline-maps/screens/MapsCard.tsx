import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { space } from '../../../theme';

interface MapsCardProps {
  emblem: ReactNode;
  name: string;
  detail: string;
  tone?: 'warning' | 'danger';
  /** From 0 to 1, for a bar under the words. */
  progress?: number;
  onPress?: () => void;
  /** Its buttons. */
  children: ReactNode;
}

export function MapsCard({
  emblem,
  name,
  detail,
  tone,
  progress,
  onPress,
  children,
}: MapsCardProps): ReactNode {
  const Words = onPress ? Touchable : View;
  return (
    <Card testID="maps" style={styles.card}>
      <Row style={styles.row}>
        <Words onPress={onPress} style={styles.words}>
          {emblem}
          <Column grow>
            <Text variant="cardTitle">{name}</Text>
            <Text variant="caption" color={tone}>
              {detail}
            </Text>
          </Column>
        </Words>
        {children}
      </Row>
      {progress !== undefined && (
        <View style={styles.bar}>
          <ProgressBar label={name} share={progress} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.m, paddingRight: space.xs },
  row: { columnGap: 0 },
  words: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.m },
  bar: { paddingRight: space.m, paddingBottom: space.xs },
});
