import DateTimePicker from '@react-native-community/datetimepicker';
import { localDay } from '@sulear/core/calendar';
import type { CalendarDay } from '@sulear/core/records';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, Pressable, View } from 'react-native';
import { colors } from '../theme';

export interface DayPickerProps {
  label: string;
  language: string;
  value: CalendarDay | null;
  onChange: (day: CalendarDay) => void;
  /** What the traveller sees and taps. */
  children: ReactNode;
}

export function DayPicker({
  label,
  language,
  value,
  onChange,
  children,
}: DayPickerProps): ReactNode {
  const [open, setOpen] = useState(false);
  const inline = Platform.OS === 'ios';

  function toggle(): void {
    Keyboard.dismiss();
    setOpen(!open);
    // iOS's calendar opens on today, and reports no tap on the day that it already shows.
    if (inline && !open && !value) {
      onChange(localDay());
    }
  }

  return (
    <View>
      <Pressable role="button" accessibilityHint={label} aria-expanded={open} onPress={toggle}>
        {children}
      </Pressable>
      {open && (
        <DateTimePicker
          mode="date"
          // At noon, because where clocks change at midnight some days have none.
          value={new Date(`${value ?? localDay()}T12:00:00`)}
          onValueChange={(_, date) => {
            setOpen(inline);
            onChange(localDay(date));
          }}
          onDismiss={() => setOpen(false)}
          {...(inline && {
            display: 'inline',
            locale: language,
            themeVariant: 'light',
            accentColor: colors.shell,
          })}
        />
      )}
    </View>
  );
}
