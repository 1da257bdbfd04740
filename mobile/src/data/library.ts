import { create } from 'zustand';
import type { Library, TripContent } from './db/library-index';
import type { RecordEdit } from './db/record-edit';
import { workspace, type Attach } from './workspace';

export type { Library, TripContent };

export const useLibrary = create<Library>(() => ({}));

export const attachLibrary: Attach = ({ book }) => {
  const publish = (): void => useLibrary.setState(book.library, true);
  publish();
  const unsubscribe = book.subscribe(publish);
  return () => {
    unsubscribe();
    useLibrary.setState({}, true);
  };
};

/** Undefined once the trip is deleted, which another phone can do at any time. */
export function useTripContent(tripId: string): TripContent | undefined {
  return useLibrary(library => library[tripId]);
}

/** How every action changes trip data: one transaction, planned on the latest records. */
export function editRecords<Result>(
  change: (edit: RecordEdit, library: Library) => Result,
): Promise<Result> {
  return workspace().book.edit(change);
}
