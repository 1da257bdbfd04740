import {
  everListed,
  suggestionId,
  type EntryPaper,
  type Listed,
  type Suggestion,
} from '@sulear/core/checklist';
import { ORDER_GAP, type BodyInputOf, type ChecklistItem } from '@sulear/core/records';
import { contentOf, editRecords } from '../../data/library';
import { i18n } from '../../i18n';
import { offerUndo } from '../trips';

type NewItem = Pick<BodyInputOf<'checklistItem'>, 'section' | 'title' | 'suggestion'>;

function append(
  tripId: string,
  itemsAfter: (listed: Listed) => NewItem[],
): Promise<ChecklistItem[]> {
  return editRecords((edit, library) => {
    const content = contentOf(library, tripId);
    const last = content.checklist.at(-1)?.order ?? 0;
    return itemsAfter(everListed(content)).map((item, index) => {
      const body = { ...item, tripId, order: last + (index + 1) * ORDER_GAP };
      return item.suggestion
        ? edit.addOnce('checklistItem', body)
        : edit.create('checklistItem', body);
    });
  });
}

export function addChecklistItem(tripId: string, item: NewItem): Promise<unknown> {
  return append(tripId, () => [item]);
}

/** `suggest` sees the list as it is when written, so a double tap adds nothing twice. */
export function addSuggestions(
  tripId: string,
  suggest: (listed: Listed) => Suggestion[],
): Promise<ChecklistItem[]> {
  return append(tripId, listed =>
    suggest(listed).map(suggestion => {
      const { key, section, entry } = suggestion;
      const paper = i18n.t(`suggestedItems.${key}`);
      const title = entry ? i18n.t('vehicle.forEntry', { paper, entry }) : paper;
      return { section, suggestion: suggestionId(suggestion), title };
    }),
  );
}

export function updateChecklistItem(
  id: string,
  { title, section }: Partial<Pick<NewItem, 'title' | 'section'>>,
): Promise<ChecklistItem> {
  return editRecords(edit =>
    edit.update('checklistItem', id, { section, ...(title && { title, renamed: true }) }),
  );
}

/** Undo leaves the suggestion marked as unwanted, which counts only while it is off the list. */
export async function deleteChecklistItem({
  id,
  tripId,
  suggestion,
}: ChecklistItem): Promise<void> {
  await editRecords((edit, library) => {
    edit.remove(id);
    if (suggestion) {
      const before = contentOf(library, tripId).trip.unwantedSuggestions;
      edit.update('trip', tripId, { unwantedSuggestions: { ...before, [suggestion]: true } });
    }
  });
  offerUndo(i18n.t('vehicle.deleted'), edit => edit.restore(id));
}

export function tickChecklistItem(id: string, done: boolean): Promise<ChecklistItem> {
  return editRecords(edit =>
    edit.update('checklistItem', id, { done, doneAt: done ? Date.now() : null }),
  );
}

/** An unlisted paper brings all of its border's to the checklist, which would else read as ready. */
export async function tickPaper(
  tripId: string,
  { item, suggestion }: EntryPaper,
  papers: EntryPaper[],
  done: boolean,
): Promise<ChecklistItem> {
  const unlisted = papers.flatMap(paper => (paper.item ? [] : paper.suggestion!));
  const listed =
    item ?? (await addSuggestions(tripId, () => unlisted))[unlisted.indexOf(suggestion!)];
  return tickChecklistItem(listed!.id, done);
}
