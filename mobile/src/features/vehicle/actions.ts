import { suggestionId, type EntryPaper, type Suggestion } from '@sulear/core/checklist';
import { ORDER_GAP, type BodyInputOf, type ChecklistItem } from '@sulear/core/records';
import { editRecords } from '../../data/library';
import { i18n } from '../../i18n';

type NewItem = Pick<BodyInputOf<'checklistItem'>, 'section' | 'title' | 'suggestion'>;

function append(
  tripId: string,
  itemsAfter: (listed: ChecklistItem[]) => NewItem[],
): Promise<ChecklistItem[]> {
  return editRecords((edit, library) => {
    const listed = library[tripId]?.checklist ?? [];
    const last = listed.at(-1)?.order ?? 0;
    return itemsAfter(listed).map((item, index) => {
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
  suggest: (listed: ChecklistItem[]) => Suggestion[],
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
