import { useCallback, useEffect, useState } from 'react';
import { useStyleUrl } from '../map-style';

const PATIENCE_MS = 2_000;
const RECHECK_MS = 10_000;

type Status = 'awaited' | 'late' | 'failed' | 'loaded';

interface BaseStyle {
  /** The style to load. Null from its failure until it can be had again. */
  url: string | null;
  /** The overlays need a blank ground meanwhile. */
  isMissing: boolean;
  onLoad: () => void;
  onFailure: () => void;
}

/**
 * With no connection Android waits for a style for ever, and tells of no failure. So a style is also
 * missing when it is late. The wait goes on, because a saved style may only be slow to read.
 */
export function useBaseStyle(): BaseStyle {
  const url = useStyleUrl();
  const [lastUrl, setLastUrl] = useState(url);
  const [status, setStatus] = useState<Status>('awaited');
  if (url !== lastUrl) {
    setLastUrl(url);
    setStatus('awaited');
  }

  useEffect(() => {
    if (status === 'awaited') {
      const timer = setTimeout(
        () => setStatus(now => (now === 'awaited' ? 'late' : now)),
        PATIENCE_MS,
      );
      return () => clearTimeout(timer);
    }
    if (status === 'failed') {
      const timer = setInterval(async () => {
        const answer = await fetch(url)
          .then(response => response.json())
          .catch(() => null);
        setStatus(now => (now === 'failed' && answer?.layers ? 'late' : now));
      }, RECHECK_MS);
      return () => clearInterval(timer);
    }
  }, [status, url]);

  return {
    url: status === 'failed' ? null : url,
    isMissing: status === 'late' || status === 'failed',
    onLoad: useCallback(() => setStatus('loaded'), []),
    // A saved style that has expired loads, and then fails to be renewed.
    onFailure: useCallback(() => setStatus(now => (now === 'loaded' ? now : 'failed')), []),
  };
}
