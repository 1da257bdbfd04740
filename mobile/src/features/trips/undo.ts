import { isSameValue, isTable } from '@sulear/core/records';
import { Pacer } from '@sulear/core/steps';
import { showToast } from '../../components/ui/feedback';
import type { RecordEdit } from '../../data/db/record-edit';
import { editRecords, type Library } from '../../data/library';
import { i18n } from '../../i18n';

/**
 * Says what was done, in a toast whose button makes the edit that takes it back. The sync after the
 * first edit brings other phones' changes, so an undo must write only what that edit changed. What
 * took several edits, so as not to hold the screen, is taken back in as many.
 */
export function offerUndo(
  message: string,
  ...undos: ((edit: RecordEdit, library: Library) => unknown)[]
): void {
  async function run(): Promise<void> {
    const pacer = new Pacer();
    for (const undo of undos) {
      await editRecords(undo);
      await pacer.rest();
    }
  }
  showToast({ message, action: { label: i18n.t('common.undo'), run } });
}

/**
 * The values that take an edit back, apart from those that another phone has replaced since. A
 * table goes back entry by entry, as it merges.
 */
export function valuesToRestore<T extends object>(
  before: T,
  written: Partial<T>,
  now: T | undefined,
  tables: readonly (keyof T)[] = [],
): Partial<T> {
  const restored: Partial<T> = {};
  for (const key of now ? (Object.keys(written) as (keyof T)[]) : []) {
    const [was, set, is] = [before[key], written[key], now![key]];
    if (tables.includes(key) && isTable(was) && isTable(set) && isTable(is)) {
      const entries = Object.entries({ ...is, ...valuesToRestore<object>(was, set, is) });
      restored[key] = Object.fromEntries(
        entries.filter(([, value]) => value !== undefined),
      ) as T[keyof T];
    } else if (isSameValue(is, set)) {
      restored[key] = was;
    }
  }
  return restored;
}

/** Deletes at once, without a question, and offers the record back in a toast. */
export async function deleteWithUndo(id: string, message: string): Promise<void> {
  await editRecords(edit => edit.remove(id));
  offerUndo(message, edit => edit.restore(id));
}
