import { useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { describeFailure } from '../ui/feedback';
import { fieldToCorrect } from './doubts';

interface Submission {
  submit: () => Promise<void>;
  /** Why the last try failed. What was typed stays in the form. */
  failure: string | null;
  isUnderWay: () => boolean;
}

/** Validates the form and runs `save` once, however often the button is tapped. */
export function useSubmit<Typed extends FieldValues, Values>(
  form: UseFormReturn<Typed, unknown, Values>,
  save: (values: Values) => Promise<unknown>,
  onRefused?: () => void,
): Submission {
  const [failure, setFailure] = useState<string | null>(null);
  const underWay = useRef(false);

  async function saveIfMeant(values: Values): Promise<unknown> {
    const field = await fieldToCorrect(form.control);
    return field ? form.setFocus(field as Path<Typed>) : save(values);
  }

  async function submit(): Promise<void> {
    if (underWay.current) {
      return;
    }
    underWay.current = true;
    setFailure(null);
    try {
      await form.handleSubmit(saveIfMeant, onRefused)();
    } catch (error) {
      setFailure(describeFailure(error));
      onRefused?.();
    } finally {
      underWay.current = false;
    }
  }

  return { submit, failure, isUnderWay: () => underWay.current };
}
