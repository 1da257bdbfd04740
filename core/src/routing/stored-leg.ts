import type { LegAnswer, RoadLeg } from '../contract/index.ts';

/** What a leg from 1.0.0 lacks. */
export const NO_FACTS: Pick<RoadLeg, 'spans' | 'marks' | 'heights' | 'build'> = {
  spans: [],
  marks: [],
  heights: null,
  build: null,
};

export function writeStoredLeg(answer: LegAnswer): string {
  return JSON.stringify(answer);
}

export function readStoredLeg(stored: string): LegAnswer {
  const answer = JSON.parse(stored) as LegAnswer;
  return answer.state === 'ok' ? { ...NO_FACTS, ...answer } : answer;
}
