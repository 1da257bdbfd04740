import { useFocusEffect } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { lookForInvitations } from '../job';
import { useInvitations } from '../store';
import { InvitationCard } from './InvitationCard';

interface InvitationsProps {
  atMost?: number;
  cardStyle?: StyleProp<ViewStyle>;
}

/** A card for each invitation that waits for this account's answer, newest first. */
export function Invitations({ atMost, cardStyle }: InvitationsProps): ReactNode {
  useFocusEffect(lookForInvitations);
  return useInvitations()
    .slice(0, atMost)
    .map(invitation => (
      <InvitationCard key={invitation.id} invitation={invitation} style={cardStyle} />
    ));
}
