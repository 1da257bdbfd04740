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
  value: Value;
  onChange: (value: Value) => void;
  /** Outlines the chosen one, for a place under a bar whose own choice is black. */
  quiet?: boolean;
}

/** One of a few choices, all in sight and one tap away. */
export function Chips<Value>({
  label,
  choices,
  value,
  onChange,
  quiet,
}: ChipsProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {choices.map(choice => {
        const chosen = choice.value === value;
        const ink = chosen && !quiet ? 'onShell' : 'heading';
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(choice.value)}
            style={[
              styles.chip,
              quiet && styles.quiet,
              chosen && (quiet ? styles.outlined : styles.chosen),
            ]}>
            {choice.icon && <Icon name={choice.icon} size={18} color={ink} />}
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
  outlined: { borderColor: colors.shell, backgroundColor: colors.sheet },
  chosen: { backgroundColor: colors.shell },
});
