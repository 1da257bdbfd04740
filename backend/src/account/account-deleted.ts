import { Refusal } from '../http/refusal.ts';

/** The one answer on which a phone erases its data. */
export function accountDeleted(): Refusal {
  return new Refusal('account_deleted', 'This account was deleted.');
}
