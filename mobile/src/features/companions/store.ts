import type { Invitation, SentInvitation } from '@sulear/core/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { create } from 'zustand';
import { fetchSent } from './api';

/** The open invitations for this account's address, newest first. */
export const useInvitations = create<Invitation[]>(() => []);

export const SENT = { queryKey: ['sentInvitations'] };

/** Those to one of the account's own trips that wait for an answer. */
export function useOpenInvitations(tripId: string): UseQueryResult<SentInvitation[]> {
  return useQuery({
    ...SENT,
    queryFn: fetchSent,
    select: all => all.filter(sent => sent.tripId === tripId),
  });
}
