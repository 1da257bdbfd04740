import { useState } from 'react';
import { attempt } from './feedback';

/** For a control that waits on an action: whether one is under way, and how to attempt it. */
export function useBusy(): [boolean, (action: Promise<unknown>) => Promise<void>] {
  const [busy, setBusy] = useState(false);

  async function whileBusy(action: Promise<unknown>): Promise<void> {
    setBusy(true);
    await attempt(action);
    setBusy(false);
  }

  return [busy, whileBusy];
}
