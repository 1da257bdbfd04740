import { useEffect, useRef } from 'react';
import { attempt, dismissQuestion } from '../ui/feedback';

/**
 * Awaits the server for a form. If the traveller closes the form meanwhile, the rest of the save does
 * not run, since it would navigate from another screen, and a failure shows as a toast.
 */
export type WhileOpen = <Answer>(answer: Promise<Answer>) => Promise<Answer>;

export function useServerWait(): { whileOpen: WhileOpen; isWaiting: () => boolean } {
  const waiting = useRef(false);
  const open = useRef(true);
  useEffect(() => {
    open.current = true;
    return () => void (open.current = false);
  }, []);

  const whileOpen: WhileOpen = async answer => {
    waiting.current = true;
    await answer.catch(() => undefined);
    waiting.current = false;
    if (!open.current) {
      await attempt(answer);
      throw new Error('The form was closed.');
    }
    // The question about closing without an answer no longer holds.
    dismissQuestion();
    return answer;
  };

  return { whileOpen, isWaiting: () => waiting.current };
}
