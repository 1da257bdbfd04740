import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../../../components/ui/Icon';
import { Row } from '../../../../components/ui/Row';
import { Text } from '../../../../components/ui/Text';
import { Touchable } from '../../../../components/ui/Touchable';
import { colors, radius, space } from '../../../../theme';

interface EstimatePartProps {
  icon: IconName;
  /** What a screen reader says for the icon. */
  name: string;
  figure: string;
  detail: string;
  onPress: () => void;
}

/** The whole trip's fuel, or its lodging. */
export function EstimatePart({
  icon,
  name,
  figure,
  detail,
  onPress,
}: EstimatePartProps): ReactNode {
  return (
    <Touchable aria-label={`${name}: ${detail}, ${figure}`} onPress={onPress} style={styles.part}>
      <Row gap="xs">
        <Icon name={icon} size={18} />
        <Text variant="caption" style={styles.detail}>
          {detail}
        </Text>
        <Icon name="chevron-right" color="muted" size={18} />
      </Row>
      <Text variant="cardTitle">{figure}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  part: {
    flexGrow: 1,
    minWidth: '45%',
    gap: 2,
    paddingVertical: space.s,
    paddingLeft: space.m,
    paddingRight: space.xs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.sheet,
  },
  detail: { flexGrow: 1 },
});
