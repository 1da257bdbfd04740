export { confirmAndLeave, fetchInvitations } from './actions';
export { attachInvitations } from './job';
export { membersOf, useMembers } from './members';
export { CompanionsScreen } from './screens/CompanionsScreen';
export { Invitations } from './screens/Invitations';
export { InviteScreen } from './screens/InviteScreen';
export { JoinScreen } from './screens/JoinScreen';
export { LeaveButton } from './screens/LeaveButton';
