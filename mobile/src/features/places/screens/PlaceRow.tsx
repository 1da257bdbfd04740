import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../../components/ui/Column';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { space } from '../../../theme';

interface PlaceRowProps {
  emblem: ReactNode;
  name: string;
  detail: string;
  onPress: () => void;
  disabled?: boolean;
  /** A button of its own, beside the row's. */
  action?: ReactNode;
}

export function PlaceRow({ emblem, name, detail, action, ...press }: PlaceRowProps): ReactNode {
  return (
    <Row style={styles.row}>
      <Touchable testID="place" {...press} style={styles.place}>
        <View style={styles.emblem}>{emblem}</View>
        <Column grow>
          <Text variant="cardTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {detail}
          </Text>
        </Column>
      </Touchable>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: space.xs },
  place: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.s,
  },
  emblem: { alignItems: 'center', width: space.xl },
});
