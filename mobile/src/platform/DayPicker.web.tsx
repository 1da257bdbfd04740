import type { CSSProperties, ReactNode } from 'react';
import { View } from 'react-native';
import type { DayPickerProps } from './DayPicker';

export function DayPicker({ label, value, onChange, children }: DayPickerProps): ReactNode {
  return (
    <View>
      <View aria-hidden>{children}</View>
      <input
        type="date"
        aria-label={label}
        value={value ?? ''}
        onClick={event => event.currentTarget.showPicker()}
        onChange={event => event.target.value && onChange(event.target.value)}
        style={unseen}
      />
    </View>
  );
}

const unseen: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
};
