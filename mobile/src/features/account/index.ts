export { deleteAccount, refreshAccount, renameAccount } from './actions';
export { fetchOwnWriting } from './api';
export { resumeSession, setUserStores, signOut, type UserStores } from './session';
export { useSession, useSessionExpired } from './store';
export { SignInScreen } from './screens/SignInScreen';
export { SignInSteps } from './screens/SignInSteps';
