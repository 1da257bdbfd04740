import { ZodError } from 'zod';
import { create } from 'zustand';
import { ApiError } from '../../data/api/client';
import { RecordGoneError } from '../../data/db/record-edit';
import { i18n } from '../../i18n';
import { describeProblem } from '../../i18n/problems';

export interface Toast {
  message: string;
  tone?: 'error';
  action?: { label: string; run: () => Promise<unknown> };
}

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  /** Null for a message that asks nothing. */
  cancelLabel?: string | null;
  destructive?: boolean;
  /** Each answer does something, so a tap outside or the Back button gives neither. */
  needsAnswer?: boolean;
}

interface FeedbackState {
  toast: Toast | null;
  question: (Question & { resolve: (confirmed: boolean) => void }) | null;
}

export const useFeedback = create<FeedbackState>(() => ({ toast: null, question: null }));

export function showToast(toast: Toast | null): void {
  useFeedback.setState({ toast });
}

/** Clears a toast that is in the way. A failure stays to be read. */
export function dismissToast(): void {
  if (useFeedback.getState().toast?.tone !== 'error') {
    showToast(null);
  }
}

export function confirm(question: Question): Promise<boolean> {
  answerQuestion(false);
  return new Promise(resolve => useFeedback.setState({ question: { ...question, resolve } }));
}

export function answerQuestion(confirmed: boolean): void {
  useFeedback.getState().question?.resolve(confirmed);
  useFeedback.setState({ question: null });
}

export function dismissQuestion(): void {
  if (!useFeedback.getState().question?.needsAnswer) {
    answerQuestion(false);
  }
}

/** Why an action failed, in the traveller's language. */
export function describeFailure(error: unknown): string {
  if (error instanceof ApiError) {
    return i18n.t(error.limit ? `failures.limits.${error.limit}` : `failures.${error.code}`);
  }
  if (error instanceof ZodError) {
    return describeProblem(error.issues[0]?.message ?? '');
  }
  return i18n.t(error instanceof RecordGoneError ? 'failures.gone' : 'failures.device');
}

/** For an action with no form to show its failure in. Tells whether it went through. */
export async function attempt(action: Promise<unknown>): Promise<boolean> {
  try {
    await action;
    return true;
  } catch (error) {
    showToast({ message: describeFailure(error), tone: 'error' });
    return false;
  }
}

/** There is no signal, or one too weak to carry an answer. */
export function isNoSignal(error: unknown): boolean {
  return error instanceof ApiError && (error.code === 'offline' || error.code === 'timeout');
}
