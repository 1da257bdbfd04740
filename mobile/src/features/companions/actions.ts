import type { Invitation, Member, NewInvitation, SentInvitation } from '@sulear/core/contract';
import type { Trip } from '@sulear/core/records';
import { confirm, showToast } from '../../components/ui/feedback';
import { ApiError } from '../../data/api/client';
import { queryClient } from '../../data/server-data';
import { applyRemoval } from '../../data/sync/apply-answer';
import { workspace } from '../../data/workspace';
import { i18n } from '../../i18n';
import { syncBriefly, syncOrFail } from '../sync';
import {
  deleteInvitation,
  deleteMember,
  fetchReceived,
  fetchSent,
  postAcceptance,
  postInvitation,
} from './api';
import { lookForInvitations } from './job';
import { SENT, useInvitations } from './store';

/** False if the server has no such thing: another phone came first, or an earlier answer was lost. */
async function wasFound(call: Promise<unknown>): Promise<boolean> {
  try {
    await call;
    return true;
  } catch (error) {
    if (error instanceof ApiError && error.code === 'not_found') {
      return false;
    }
    throw error;
  }
}

/** Also after a failure, since the server may have acted on a call whose answer was lost. */
function refreshSent(): void {
  void queryClient.invalidateQueries(SENT);
}

export async function invite(tripId: string, invitation: NewInvitation): Promise<SentInvitation> {
  // The server must have the trip, under the name that the mail is to give.
  if (workspace().book.pending.has(tripId)) {
    await syncOrFail();
  }
  return postInvitation(tripId, invitation).finally(refreshSent);
}

export async function withdraw({ id, email }: SentInvitation): Promise<void> {
  if (await wasFound(deleteInvitation(id).finally(refreshSent))) {
    showToast({ message: i18n.t('companions.withdrawn', { email }) });
  } else {
    // If it was accepted, this shows the new companion.
    await syncBriefly();
    showToast({ message: i18n.t('companions.notOpen') });
  }
}

function forget({ id }: Invitation): void {
  useInvitations.setState(open => open.filter(invitation => invitation.id !== id), true);
  lookForInvitations();
}

export async function accept(invitation: Invitation): Promise<void> {
  if (await wasFound(postAcceptance(invitation.id))) {
    await syncBriefly();
    showToast({ message: i18n.t('companions.joined', { name: invitation.tripName }) });
  } else {
    showToast({ message: i18n.t('companions.notOpen'), tone: 'error' });
  }
  forget(invitation);
}

export async function confirmAndDecline(invitation: Invitation): Promise<void> {
  const confirmed = await confirm({
    title: i18n.t('companions.declineTitle', { name: invitation.tripName }),
    message: i18n.t('companions.declineMessage'),
    confirmLabel: i18n.t('companions.decline'),
    destructive: true,
  });
  if (confirmed) {
    await wasFound(deleteInvitation(invitation.id));
    forget(invitation);
  }
}

export async function confirmAndRemove(tripId: string, member: Member): Promise<void> {
  const confirmed = await confirm({
    title: i18n.t('companions.removeTitle', { name: member.displayName }),
    message: i18n.t('companions.removeMessage'),
    confirmLabel: i18n.t('companions.remove'),
    destructive: true,
  });
  if (confirmed) {
    await deleteMember(tripId, member.userId);
    await syncOrFail();
  }
}

/** Tells whether the account has left, and so is offered a private copy. */
export async function confirmAndLeave({ id, name }: Trip): Promise<boolean> {
  const { userId, book } = workspace();
  const confirmed = await confirm({
    title: i18n.t('companions.leaveTitle', { name }),
    message: i18n.t('companions.leaveMessage'),
    confirmLabel: i18n.t('companions.leave'),
    destructive: true,
  });
  if (confirmed) {
    // What was entered here reaches the others first.
    await syncOrFail();
    const leaving = deleteMember(id, userId);
    const copyId = (await wasFound(leaving)) ? (await leaving).copyId : null;
    await syncBriefly();
    // No marker comes if the signal has just failed, or a restored backup has forgotten the joining.
    if (!book.records.get(id)?.gone) {
      await book.commit(() => applyRemoval(book, id, copyId));
    }
  }
  return confirmed;
}

/** For Export my data. */
export async function fetchInvitations(): Promise<{
  received: Invitation[];
  sent: SentInvitation[];
}> {
  const [received, sent] = await Promise.all([fetchReceived(), fetchSent()]);
  return { received, sent };
}
