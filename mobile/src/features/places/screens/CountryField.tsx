import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame, type FieldProps } from '../../../components/form/FieldFrame';
import { Select } from '../../../components/form/Select';
import { useCountryOptions } from './use-country-options';

/** Holds a country's code, or null. */
export function CountryField({ name, ...frame }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const countries = useCountryOptions();
  return (
    <FieldFrame {...frame} problem={fieldState.error?.message}>
      <Select
        label={frame.label}
        options={
          frame.optional ? [{ value: '', label: t('places.noCountry') }, ...countries] : countries
        }
        value={field.value ?? ''}
        invalid={fieldState.invalid}
        onChange={code => field.onChange(code || null)}
      />
    </FieldFrame>
  );
}
