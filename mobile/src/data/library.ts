import { create } from 'zustand';
import type { DeletedTrip, DeletedTrips, Library, TripContent } from './db/library-index';
import { RecordGoneError, type RecordEdit } from './db/record-edit';
import { publishSharing, useSharing } from './sharing';
import { workspace, type Attach } from './workspace';

export type { DeletedTrip, Library, TripContent };

export const useLibrary = create<Library>(() => ({}));
export const useDeletedTrips = create<DeletedTrips>(() => ({}));

export const attachLibrary: Attach = opened => {
  const { book } = opened;
  const publish = (): void => {
    publishSharing(opened);
    useDeletedTrips.setState(book.deletedTrips, true);
    useLibrary.setState(book.library, true);
  };
  publish();
  const unsubscribe = book.subscribe(publish);
  return () => {
    unsubscribe();
    useLibrary.setState({}, true);
    useDeletedTrips.setState({}, true);
    useSharing.setState({}, true);
  };
};

/** Undefined once the trip is deleted, which another phone can do at any time. */
export function useTripContent(tripId: string): TripContent | undefined {
  return useLibrary(library => library[tripId]);
}

/** For an edit that cannot be planned without its trip. */
export function contentOf(library: Library, tripId: string): TripContent {
  const content = library[tripId];
  if (!content) {
    throw new RecordGoneError();
  }
  return content;
}

/**
 * How every action changes trip data: one transaction, planned on the latest records. Its library
 * has the deleted trips too, since they still take changes.
 */
export function editRecords<Result>(
  change: (edit: RecordEdit, library: Library) => Result,
): Promise<Result> {
  const { book } = workspace();
  return book.edit((edit, library) => change(edit, { ...book.deletedTrips, ...library }));
}
