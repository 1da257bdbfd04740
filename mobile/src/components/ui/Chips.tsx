import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChipsProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value?: Value;
  /** In place of `value`, where several may be chosen. `onChange` then gives the one tapped. */
  ticked?: readonly Value[];
  onChange: (value: Value) => void;
  /** Outlines the chosen one, for a place under a bar whose own choice is black. */
  quiet?: boolean;
  /** They share out the width, so that they keep to one line on a narrow phone. */
  fills?: boolean;
}

/** One of a few choices, all in sight and one tap away. */
export function Chips<Value>({
  label,
  choices,
  value,
  ticked,
  onChange,
  quiet,
  fills,
}: ChipsProps<Value>): ReactNode {
  return (
    <View
      role={ticked ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.chips, fills && styles.close]}>
      {choices.map(choice => {
        const chosen = ticked ? ticked.includes(choice.value) : choice.value === value;
        const box = chosen ? 'checkbox-marked' : 'checkbox-blank-outline';
        const icon = ticked ? box : choice.icon;
        const ink = chosen && !quiet ? 'onShell' : 'heading';
        return (
          <Touchable
            key={String(choice.value)}
            role={ticked ? 'checkbox' : 'radio'}
            aria-checked={chosen}
            onPress={() => onChange(choice.value)}
            style={[
              styles.chip,
              quiet && styles.quiet,
              fills && styles.filling,
              chosen && (quiet ? styles.outlined : styles.chosen),
            ]}>
            {icon && <Icon name={icon} size={18} color={ink} />}
            <Text variant="strong" color={ink}>
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  close: { gap: space.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.well,
  },
  quiet: { paddingHorizontal: space.m, borderWidth: 2, borderColor: colors.well },
  filling: { flexGrow: 1, paddingHorizontal: space.xs },
  outlined: { borderColor: colors.shell, backgroundColor: colors.sheet },
  chosen: { backgroundColor: colors.shell },
});
