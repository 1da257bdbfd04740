import { nightsSchema } from '@sulear/core/records';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';
import { describeProblem } from '../../i18n/problems';
import { colors, radius, size, typography } from '../../theme';
import { fieldBox } from '../form/FieldFrame';
import { useFlagField } from '../form/flagged-fields';
import { typedNumber } from '../form/typed-values';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';

interface NightsStepperProps {
  name: string;
  label: string;
  /** What shows while the field holds null. */
  automatic?: number;
  autoFocus?: boolean;
}

const typedNights = typedNumber(nightsSchema);

/** Holds nights that are stepped or typed, and NaN, which its schema refuses, for any other text. */
export function NightsStepper({
  name,
  label,
  automatic,
  autoFocus,
}: NightsStepperProps): ReactNode {
  const { field, fieldState } = useController({ name });
  const [typed, setTyped] = useState('');
  const nights: number | undefined = field.value ?? automatic;
  const reading = typedNights.safeParse(typed);
  const isTyped = Object.is(reading.data ?? NaN, field.value);
  useFlagField(label, fieldState.invalid);

  return (
    <>
      <Stepper
        label={label}
        value={nights || 0}
        min={0}
        max={nightsSchema.maxValue!}
        onChange={field.onChange}>
        <TextInput
          ref={field.ref}
          aria-label={label}
          inputMode="numeric"
          autoFocus={autoFocus}
          selectTextOnFocus
          placeholder="–"
          placeholderTextColor={colors.muted}
          value={isTyped ? typed : String(nights ?? '')}
          onChangeText={text => {
            setTyped(text);
            field.onChange(typedNights.safeParse(text).data ?? NaN);
          }}
          style={[styles.input, fieldState.invalid && fieldBox.invalid]}
        />
      </Stepper>
      {fieldState.invalid && (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {describeProblem(reading.error?.issues[0]?.message ?? '')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    width: 64,
    minHeight: size.target,
    padding: 0,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.sheet,
    fontFamily: typography.cardTitle.fontFamily,
    fontSize: typography.cardTitle.fontSize,
    color: colors.heading,
    textAlign: 'center',
  },
});
