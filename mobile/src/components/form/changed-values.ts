import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** The submitted values of the edited fields alone, so that another phone's edit of the rest stays. */
export function changedValues<Typed extends FieldValues, Values extends object>(
  form: UseFormReturn<Typed, unknown, Values>,
  values: Values,
): Partial<Values> {
  const [typed, opened]: (FieldValues | undefined)[] = [
    form.getValues(),
    form.formState.defaultValues,
  ];
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field]) => JSON.stringify(typed?.[field]) !== JSON.stringify(opened?.[field]),
    ),
  ) as Partial<Values>;
}
