import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, radius, space } from '../../theme';
import { CapsuleMarker } from './CapsuleMarker';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CapsuleBarProps<Key extends string> {
  items: { key: Key; label: string; icon?: IconName }[];
  selected: Key;
  onSelect: (key: Key) => void;
  style?: StyleProp<ViewStyle>;
}

/** A row of tabs with a black marker behind the chosen one: the segments, and the tab bar. */
export function CapsuleBar<Key extends string>({
  items,
  selected,
  onSelect,
  style,
}: CapsuleBarProps<Key>): ReactNode {
  const [frames, setFrames] = useState<Partial<Record<Key, LayoutRectangle>>>({});
  const frame = frames[selected];

  return (
    <View role="tablist" style={[styles.bar, style]}>
      {frame && <CapsuleMarker x={frame.x} width={frame.width} />}
      {items.map(({ key, label, icon }) => {
        const ink = key === selected ? 'onShell' : 'heading';
        return (
          <Touchable
            key={key}
            role="tab"
            repeats
            aria-selected={key === selected}
            onPress={() => onSelect(key)}
            onLayout={({ nativeEvent: { layout } }) => {
              // A covered screen can report no size.
              if (layout.width > 0) {
                setFrames(known => ({ ...known, [key]: layout }));
              }
            }}
            style={[styles.tab, key === selected && !frame && styles.unmeasured]}>
            {icon && <Icon name={icon} color={ink} size={20} />}
            <Text
              variant={icon ? 'small' : 'strong'}
              color={ink}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              style={icon && styles.tight}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.well,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.pill,
  },
  unmeasured: { backgroundColor: colors.shell },
  tight: { letterSpacing: -0.3 },
});
