import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** A form whose fields hold what was typed, and which submits what the schema makes of it. */
export function useSchemaForm<Typed extends FieldValues, Values>(
  schema: z.ZodType<Values, Typed>,
  initial: NoInfer<Typed>,
): UseFormReturn<Typed, unknown, Values> {
  return useForm<Typed, unknown, Values>({
    resolver: standardSchemaResolver(schema),
    defaultValues: initial as DefaultValues<Typed>,
  });
}
