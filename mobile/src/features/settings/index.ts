export { resumeLanguage } from './language';
export { AccountFormScreen } from './screens/AccountFormScreen';
export { CreditsScreen } from './screens/CreditsScreen';
export { PrivacyScreen } from './screens/PrivacyScreen';
export { SettingsScreen } from './screens/SettingsScreen';
export { SubscriptionScreen } from './screens/SubscriptionScreen';
