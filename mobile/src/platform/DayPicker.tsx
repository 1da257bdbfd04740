import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { localDay } from '@sulear/core/calendar';
import type { CalendarDay } from '@sulear/core/records';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, Pressable, View } from 'react-native';
import { colors } from '../theme';
import { singleTap } from './double-tap';

export interface DayPickerProps {
  label: string;
  language: string;
  value: CalendarDay | null;
  onChange: (day: CalendarDay) => void;
  /** What the traveller sees and taps. */
  children: ReactNode;
}

/** Android's calendar is a dialog. iOS's unfolds under the field. */
export function DayPicker({
  label,
  language,
  value,
  onChange,
  children,
}: DayPickerProps): ReactNode {
  const [unfolded, setUnfolded] = useState(false);
  const calendar = {
    mode: 'date' as const,
    // At noon, because where clocks change at midnight some days have none.
    value: new Date(`${value ?? localDay()}T12:00:00`),
    onValueChange: (_: unknown, date: Date) => onChange(localDay(date)),
  };

  function press(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      // As a component, the open dialog would jump back to `value` whenever the form redraws.
      return DateTimePickerAndroid.open(calendar);
    }
    setUnfolded(!unfolded);
    // iOS's calendar opens on today, and reports no tap on the day that it already shows.
    if (!unfolded && !value) {
      onChange(localDay());
    }
  }

  return (
    <View>
      <Pressable
        role="button"
        accessibilityHint={label}
        aria-expanded={unfolded}
        onPress={singleTap(press)}>
        {children}
      </Pressable>
      {unfolded && (
        <DateTimePicker
          {...calendar}
          display="inline"
          locale={language}
          themeVariant="light"
          accentColor={colors.shell}
        />
      )}
    </View>
  );
}
