import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { size, space } from '../../../theme';

interface MenuItemProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** It leads to more items, so the menu stays open. */
  hasMore?: boolean;
}

export const CloseMenu = createContext(() => {});

export function MenuItem({ icon, label, onPress, hasMore }: MenuItemProps): ReactNode {
  const closeMenu = useContext(CloseMenu);
  return (
    <Touchable
      onPress={() => {
        if (!hasMore) {
          closeMenu();
        }
        onPress();
      }}
      style={styles.item}>
      <Icon name={icon} />
      <Text variant="cardTitle" grow>
        {label}
      </Text>
      {hasMore && <Icon name="chevron-right" color="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.l,
    minHeight: size.field,
    paddingRight: space.s,
  },
});
