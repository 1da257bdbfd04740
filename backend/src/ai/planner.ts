import type { DraftNote, DraftRequest } from '@sulear/core/contract';
import { uniq } from 'es-toolkit/array/uniq';
import type { Wish } from './prompt/wish.ts';
import type { Allowance, Visit } from './tour/schedule.ts';

export interface Task extends Allowance {
  request: DraftRequest;
  wish: Wish;
  /** Fires when nobody waits for the draft any more. */
  hangUp: AbortSignal;
}

/** At least two stops, joined by routed roads, that fit the days. */
export interface Tour {
  name: string;
  visits: Visit[];
  notes: DraftNote[];
}

export abstract class Planner {
  abstract readonly kind: 'model' | 'builtin';
  /** Null when it can make nothing of the task. */
  abstract plan(task: Task): Promise<Tour | null>;
}

type LeftOut = Extract<DraftNote, { names: string[] }>;

/** The note that names what was left out for one reason, if anything was. */
export function leftOut(code: LeftOut['code'], names: string[]): LeftOut[] {
  return names.length ? [{ code, names: uniq(names) }] : [];
}
