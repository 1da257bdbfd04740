const REMINDER_MS = 20_000;

/** Announces a step and, while it is slow, that it is still going. */
export async function step<Result>(
  title: string,
  work: (say: (detail: string) => void) => Promise<Result>,
): Promise<Result> {
  console.log(title);
  const start = performance.now();
  const reminder = setInterval(
    () => say(`still working, ${Math.round((performance.now() - start) / 1000)} s so far`),
    REMINDER_MS,
  );
  function say(detail: string): void {
    console.log(`  ${detail}`);
    reminder.refresh();
  }
  try {
    return await work(say);
  } finally {
    clearInterval(reminder);
  }
}
