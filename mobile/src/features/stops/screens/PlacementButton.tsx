import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/ui/Column';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { colors, radius, space } from '../../../theme';

interface PlacementButtonProps {
  icon: IconName;
  label: string;
  detail: string;
  note?: string;
  leading?: boolean;
  onPress: () => void;
}

/** One place in the route for a new stop, with its neighbours there. */
export function PlacementButton({
  icon,
  label,
  detail,
  note,
  leading,
  onPress,
}: PlacementButtonProps): ReactNode {
  const ink = leading ? 'onShell' : 'heading';
  return (
    <Touchable onPress={onPress} style={[styles.button, leading && styles.leading]}>
      <Icon name={icon} color={ink} />
      <Column grow>
        <Text variant="cardTitle" color={ink}>
          {label}
        </Text>
        <Text variant="caption" color={leading ? 'onShellMuted' : 'body'} numberOfLines={2}>
          {detail}
        </Text>
        {note !== undefined && (
          <Text variant="small" color={ink}>
            {note}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.s,
    paddingHorizontal: space.m,
    borderRadius: radius.field,
    backgroundColor: colors.well,
  },
  leading: { backgroundColor: colors.shell },
});
