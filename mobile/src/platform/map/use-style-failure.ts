import { useCallback, useEffect, useState } from 'react';
import { useStyleUrl } from '../map-style';

const RECHECK_MS = 10_000;

/** Whether the style failed to load, until it can be had again. */
export function useStyleFailure(): [failed: boolean, onFailure: () => void] {
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (!failed) {
      return;
    }
    const timer = setInterval(async () => {
      const answer = await fetch(useStyleUrl.getState())
        .then(response => response.json())
        .catch(() => null);
      setFailed(!answer?.layers);
    }, RECHECK_MS);
    return () => clearInterval(timer);
  }, [failed]);

  return [failed, useCallback(() => setFailed(true), [])];
}
