import { useLayoutEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { i18n } from '../../i18n';
import { confirm, type Question } from '../ui/feedback';

type Doubt = Pick<Question, 'title' | 'message'>;

const doubtsByForm = new WeakMap<object, Map<string, Doubt>>();

/** Makes the form ask before it saves a value of this field that is valid but unlikely. */
export function useDoubt(name: string, doubt: Doubt | null): void {
  const { control } = useFormContext();
  useLayoutEffect(() => {
    const doubts = doubtsByForm.get(control) ?? new Map<string, Doubt>();
    if (doubt) {
      doubtsByForm.set(control, doubts.set(name, doubt));
    }
    return () => void doubts.delete(name);
  });
}

/** Asks about each doubt of a form, and names the first field that the traveller will correct. */
export async function fieldToCorrect(control: object): Promise<string | null> {
  const answers = {
    confirmLabel: i18n.t('common.saveAnyway'),
    cancelLabel: i18n.t('common.correct'),
  };
  for (const [name, doubt] of [...(doubtsByForm.get(control) ?? [])]) {
    if (!(await confirm({ ...doubt, ...answers, destructive: true }))) {
      return name;
    }
  }
  return null;
}
