import { captureException, init } from '@sentry/react-native';
import { getBrand, getModel, getSystemName, getSystemVersion } from 'react-native-device-info';
import { config } from './config';
import { scrubReport } from './crash-report-scrubber';

export function startCrashReports(): void {
  if (!config.sentryDsn) {
    return;
  }
  const contexts = {
    device: { brand: getBrand(), model: getModel() },
    os: { name: getSystemName(), version: getSystemVersion() },
  };
  init({
    dsn: config.sentryDsn,
    beforeSend: event => scrubReport(event, contexts),
    // A native crash is sent without passing `beforeSend`, so the native side must gather nothing.
    // On iOS it would otherwise note each request, and a tile's address is a location.
    maxBreadcrumbs: 0,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableCaptureFailedRequests: false,
    enableMemoryIntrospection: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    tracePropagationTargets: [],
    sendDefaultPii: false,
  });
}

/** For a fault that the app survives. */
export function reportError(error: unknown): void {
  console.error(error);
  captureException(error);
}
