import type { ChecklistItem } from '../records/index.ts';

export interface Readiness {
  ready: number;
  pending: number;
  /** Never 100 while anything is pending. */
  percent: number;
}

export function readiness(items: readonly Pick<ChecklistItem, 'done'>[]): Readiness {
  const ready = items.filter(item => item.done).length;
  const pending = items.length - ready;
  const percent = Math.round((100 * ready) / (items.length || 1));
  return { ready, pending, percent: pending > 0 ? Math.min(99, percent) : percent };
}
