import Config from 'react-native-config';

export interface BuildConfig {
  apiUrl: string;
  sentryDsn?: string;
}

if (!Config.API_URL) {
  throw new Error('API_URL was not set when this app was built.');
}

export const config: BuildConfig = {
  apiUrl: Config.API_URL.replace(/\/$/, ''),
  sentryDsn: Config.SENTRY_DSN,
};
