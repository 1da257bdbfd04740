import type { ReactNode } from 'react';
import { useDraft } from '../store';
import { DraftView } from './DraftView';

export function DraftScreen(): ReactNode {
  const draft = useDraft(state => state.kept);
  return draft && <DraftView draft={draft} />;
}
