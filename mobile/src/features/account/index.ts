export { deleteAccount, renameAccount, useAccountRefresh } from './actions';
export { fetchAccount, fetchOwnWriting } from './api';
export { resumeSession, setUserStores, signOut, type UserStores } from './session';
export { useSession, useSessionExpired } from './store';
export { SignInScreen } from './screens/SignInScreen';
export { SignInSteps } from './screens/SignInSteps';
