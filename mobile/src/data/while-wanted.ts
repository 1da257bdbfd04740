interface Watched {
  subscribe(listener: () => void): () => void;
}

interface Want {
  lifetime: AbortSignal;
  /** Asked again whenever one of `watched` changes. */
  isWanted: () => boolean;
  watched: Watched[];
}

/** Runs one piece of a job, with a signal that stops it once it is no longer wanted. */
export async function whileWanted<Result>(
  { lifetime, isWanted, watched }: Want,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const turn = new AbortController();
  const check = (): void => void ((lifetime.aborted || !isWanted()) && turn.abort());
  const watchers = watched.map(store => store.subscribe(check));
  lifetime.addEventListener('abort', check);
  try {
    check();
    return await work(turn.signal);
  } finally {
    watchers.forEach(unwatch => unwatch());
    lifetime.removeEventListener('abort', check);
  }
}
