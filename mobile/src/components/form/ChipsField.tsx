import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Chips, type Choice } from '../ui/Chips';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface ChipsFieldProps<Value> extends FieldProps {
  choices: Choice<Value>[];
}

export function ChipsField<Value>({ name, choices, ...frame }: ChipsFieldProps<Value>): ReactNode {
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame {...frame} problem={fieldState.error?.message}>
      <Chips label={frame.label} choices={choices} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
