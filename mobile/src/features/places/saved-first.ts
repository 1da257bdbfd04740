import type { Place } from '@sulear/core/contract';
import { withNewPlaces } from '@sulear/core/places';
import type { QueryFunction, QueryKey } from '@tanstack/react-query';
import { useNetwork } from '../../data/network';
import { FROM_THE_MAP } from '../../data/server-map';
import { reportError } from '../../platform/crash-reports';

/** The server knows more, so on a good signal its answer is worth a blink. */
const HEAD_START_MS = 400;

interface Sources<Answer> {
  queryKey: QueryKey;
  fromServer: (signal: AbortSignal) => Promise<Answer>;
  fromSaved: () => Promise<Answer>;
  /** Adds an answer to the one on show, and moves nothing of that. */
  follow: (shown: Answer, next: Answer) => Answer;
}

export interface SavedFirstQuery<Answer> {
  queryKey: QueryKey;
  queryFn: QueryFunction<Answer>;
  meta: typeof FROM_THE_MAP;
  gcTime: number;
}

let wasServerLate = false;

/** After one late answer nothing waits for the server, until it has been quick again. */
function comesAtOnce(answer: Promise<unknown>): Promise<boolean> | false {
  const race = new Promise<boolean>(resolve => {
    const timer = setTimeout(() => {
      wasServerLate = true;
      resolve(false);
    }, HEAD_START_MS);
    void answer
      .then(
        () => resolve(true),
        () => resolve(false),
      )
      .finally(() => clearTimeout(timer));
  });
  void race.then(isQuick => (wasServerLate &&= !isQuick));
  return useNetwork.getState().online && !wasServerLate && race;
}

/**
 * A query that a weak signal cannot hold up: what is saved on the phone shows while the server is
 * awaited. Either one answers alone when the other fails.
 */
export function savedFirst<Answer>({
  queryKey,
  fromServer,
  fromSaved,
  follow,
}: Sources<Answer>): SavedFirstQuery<Answer> {
  const queryFn: QueryFunction<Answer> = async ({ client, signal }) => {
    const afterShown = (next: Answer): Answer => {
      const shown = client.getQueryData<Answer>(queryKey);
      return shown === undefined ? next : follow(shown, next);
    };
    const answer = fromServer(signal);
    if (!(await comesAtOnce(answer))) {
      // A long trip's first search takes seconds to index, and must not hold up the server's answer.
      const saved = fromSaved().catch(error => {
        reportError(error);
        return answer;
      });
      const first = await Promise.race([saved, answer.catch(() => saved)]);
      if (!signal.aborted) {
        client.setQueryData(queryKey, afterShown(first));
      }
    }
    return afterShown(await answer);
  };
  // An answer is put together for the screen that shows it, so the next one starts afresh.
  return { queryKey, queryFn, meta: FROM_THE_MAP, gcTime: 0 };
}

/** The server's places go below the saved ones. */
export function savedPlacesFirst<Item extends Place>(
  sources: Omit<Sources<Item[]>, 'follow'>,
): SavedFirstQuery<Item[]> {
  return savedFirst<Item[]>({ ...sources, follow: withNewPlaces });
}
