import { useEffect, useState } from 'react';

const PATIENCE_MS = 5_000;

/** Whether a wait has lasted long enough to need explaining. */
export function useIsSlow(waiting: boolean): boolean {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = waiting ? setTimeout(() => setSlow(true), PATIENCE_MS) : undefined;
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [waiting]);
  return waiting && slow;
}
