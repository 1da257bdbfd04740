import { showToast } from '../../components/ui/feedback';
import type { RecordEdit } from '../../data/db/record-edit';
import { editRecords, type Library } from '../../data/library';
import { i18n } from '../../i18n';

/**
 * Says what was done, in a toast whose button makes the edit that takes it back. The sync after the
 * first edit brings other phones' changes, so `undo` must write only what that edit changed.
 */
export function offerUndo(
  message: string,
  undo: (edit: RecordEdit, library: Library) => unknown,
): void {
  showToast({ message, action: { label: i18n.t('common.undo'), run: () => editRecords(undo) } });
}

/** Deletes at once, without a question, and offers the record back in a toast. */
export async function deleteWithUndo(id: string, message: string): Promise<void> {
  await editRecords(edit => edit.remove(id));
  offerUndo(message, edit => edit.restore(id));
}
