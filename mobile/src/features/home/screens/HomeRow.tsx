import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/ui/Column';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { colors, space } from '../../../theme';

interface HomeRowProps {
  icon: IconName;
  title: string;
  detail: string;
  warns?: boolean;
  onPress: () => void;
  /** A second control, in the chevron's place. */
  children?: ReactNode;
}

export function HomeRow({
  icon,
  title,
  detail,
  warns,
  onPress,
  children,
}: HomeRowProps): ReactNode {
  return (
    <Row style={[styles.row, Boolean(children) && styles.withControl]}>
      <Touchable onPress={onPress} style={styles.link}>
        <Icon name={icon} size={20} />
        <Column grow>
          <Text variant="strong">{title}</Text>
          {detail !== '' && (
            <Text variant="caption" color={warns ? 'warning' : undefined}>
              {detail}
            </Text>
          )}
        </Column>
        {!children && <Icon name="chevron-right" size={20} color="muted" />}
      </Touchable>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs, borderTopWidth: 1, borderColor: colors.hairline },
  withControl: { paddingVertical: space.s },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.m, paddingVertical: 2 },
});
