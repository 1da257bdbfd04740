import type { BuildConfig } from './config';

declare const BUILD_CONFIG: BuildConfig;

/** The page that hosts the app defines it. */
export const config: BuildConfig = BUILD_CONFIG;
