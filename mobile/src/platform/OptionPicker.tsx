import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { colors } from '../theme';
import { singleTap } from './double-tap';

export interface Option {
  value: string;
  label: string;
}

export interface OptionPickerProps {
  label: string;
  options: Option[];
  value: string;
  onChange: (value: string) => void;
  /** What the traveller sees and taps. */
  children: ReactNode;
}

/** iOS's picker is a wheel, unfolded on a tap. The others open a list, so they lie unseen on top. */
export function OptionPicker({
  label,
  options,
  value,
  onChange,
  children,
}: OptionPickerProps): ReactNode {
  const [unfolded, setUnfolded] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const picker = (
    <Picker
      accessibilityLabel={label}
      aria-label={label}
      prompt={label}
      selectedValue={value}
      onValueChange={chosen => onChange(chosen)}
      itemStyle={styles.wheel}
      style={!isWheel && styles.unseen}>
      {options.map(option => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <View>
        <View aria-hidden>{children}</View>
        {picker}
      </View>
    );
  }
  return (
    <View>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={options.find(option => option.value === value)?.label}
        aria-expanded={unfolded}
        onPress={singleTap(() => {
          Keyboard.dismiss();
          setUnfolded(!unfolded);
        })}>
        {children}
      </Pressable>
      {unfolded && picker}
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    // TalkBack skips what is wholly transparent.
    opacity: Platform.OS === 'android' ? 0.01 : 0,
  },
  wheel: { color: colors.heading },
});
