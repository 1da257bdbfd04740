export { membersOf, useMembers } from './members';
