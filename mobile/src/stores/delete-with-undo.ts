import type { BodyInputOf, ChildKind, RecordOf } from '@sulear/core/records';
import { i18n } from '../i18n';
import { showToast } from './feedback';
import { editRecords } from './library';

/** Deletes at once, without a question, and offers the record back in a toast. */
export async function deleteWithUndo<K extends ChildKind>(
  kind: K,
  record: RecordOf<K>,
  message: string,
): Promise<void> {
  await editRecords(edit => edit.remove(record.id));
  const restore = (): Promise<unknown> =>
    editRecords(edit => edit.put(kind, record.id, record as BodyInputOf<K>));
  showToast({ message, action: { label: i18n.t('common.undo'), run: restore } });
}
