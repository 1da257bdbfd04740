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
    // A report that a native SDK writes skips `beforeSend`, and holds the time zone and a message that
    // can quote a coordinate. So those SDKs write none, and only keep ours until there is a signal.
    // Android also needs the sample rate in its manifest.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableMetricKit: false,
    maxBreadcrumbs: 0,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableCaptureFailedRequests: false,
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
