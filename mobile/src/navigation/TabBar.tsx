import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { CapsuleBar } from '../components/ui/CapsuleBar';
import { colors, floating, size, space } from '../theme';

const TABS = [
  { key: 'HomeTab', icon: 'home-variant-outline' },
  { key: 'TripsTab', icon: 'map-marker-path' },
  { key: 'PlanTab', icon: 'creation' },
  { key: 'CommunityTab', icon: 'account-group-outline' },
  { key: 'SettingsTab', icon: 'cog-outline' },
] as const;

// Below this width, five Portuguese labels need the gutters' room.
const NARROW = 360;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const selected = state.routes[state.index]!.name;
  return (
    <Bar selected={selected} navigation={navigation} bottom={Math.max(insets.bottom, space.m)} />
  );
}

interface BarProps extends Pick<BottomTabBarProps, 'navigation'> {
  selected: string;
  bottom: number;
}

// The state changes with every screen that opens inside a tab, and the bar does not.
const Bar = memo(function Bar({ selected, navigation, bottom }: BarProps): ReactNode {
  const { t } = useTranslation();
  const side = useWindowDimensions().width < NARROW ? space.xs : space.gutter;
  const typing = useKeyboardState(keyboard => keyboard.isVisible);

  function open(name: string): void {
    // A tab's stack hears this, and goes back to its first screen when it is already in front.
    const target = navigation.getState().routes.find(route => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== selected) {
      navigation.navigate(name);
    }
  }

  return typing ? null : (
    <CapsuleBar
      items={TABS.map(tab => ({ ...tab, label: t(`common.tabs.${tab.key}`) }))}
      selected={selected}
      onSelect={open}
      style={[styles.bar, { left: side, right: side, bottom }]}
    />
  );
});

const styles = StyleSheet.create({
  bar: { ...floating, position: 'absolute', height: size.tabBar, backgroundColor: colors.sheet },
});
