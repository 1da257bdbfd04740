import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Option } from '../../platform/OptionPicker';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Select } from './Select';

interface SelectFieldProps extends FieldProps {
  options: Option[];
}

export function SelectField({ name, options, ...frame }: SelectFieldProps): ReactNode {
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame {...frame} problem={fieldState.error?.message}>
      <Select
        label={frame.label}
        options={options}
        value={field.value ?? ''}
        invalid={fieldState.invalid}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
