import { useEffect } from 'react';
import { create } from 'zustand';

/** How many forms are open. While one is, another phone's delete must leave it a trip to save to. */
export const useOpenForms = create<number>(() => 0);

/** Counts a form until the result is called. */
export function countOpenForm(): () => void {
  useOpenForms.setState(count => count + 1, true);
  return () => useOpenForms.setState(count => count - 1, true);
}

/** A form that is part of a larger screen is open only while it holds unsaved typing. */
export function useCountAsOpenForm(isOpen = true): void {
  useEffect(() => (isOpen ? countOpenForm() : undefined), [isOpen]);
}
