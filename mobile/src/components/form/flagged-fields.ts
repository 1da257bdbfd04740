import { createContext, use, useEffect, type Dispatch, type SetStateAction } from 'react';

/** Collects the labels of a form's bad fields, which may be scrolled out of sight. */
export const FlaggedFields = createContext<Dispatch<SetStateAction<string[]>> | null>(null);

export function useFlagField(label: string, flagged: boolean): void {
  const setLabels = use(FlaggedFields);
  useEffect(() => {
    if (!flagged) {
      return;
    }
    setLabels?.(labels => [...labels, label]);
    return () => setLabels?.(labels => labels.filter(other => other !== label));
  }, [flagged, label, setLabels]);
}
