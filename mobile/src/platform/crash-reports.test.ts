import { readFileSync } from 'node:fs';
import { init } from '@sentry/react-native';
import { expect, test, vi } from 'vitest';
import { config } from './config';
import { startCrashReports } from './crash-reports';

vi.mock('react-native-device-info', () => ({
  getBrand: () => 'motorola',
  getModel: () => 'moto g54',
  getSystemName: () => 'Android',
  getSystemVersion: () => '15',
}));

const SECRET = 'https://api.example.com/places/search?q=Cachi&lat=-25.12 ana@example.com';

test('a report is made only with a DSN, and holds only the stack and the model of phone', () => {
  startCrashReports();
  expect(init).not.toHaveBeenCalled();
  config.sentryDsn = 'https://key@sentry.example.com/1';
  startCrashReports();
  const [options] = vi.mocked(init).mock.lastCall;
  expect(options).toMatchObject({ maxBreadcrumbs: 0, enableNetworkBreadcrumbs: false });

  const frames = ['app:///index.android.bundle', 'app:///main.jsbundle'].map(filename => ({
    filename,
    function: 'RecordBook.commit',
    lineno: 1,
    colno: 48_211,
  }));
  const leaks = [{ filename: SECRET, lineno: 1 }, { filename: '/map/tiles/14/5181/9373.pbf' }];
  const stacktrace = {
    frames: [...leaks, ...frames.map(frame => ({ ...frame, vars: { SECRET } }))],
  };
  const report = options.beforeSend({
    message: SECRET,
    user: { email: SECRET },
    request: { url: SECRET },
    extra: { SECRET },
    tags: { SECRET },
    contexts: { device: { name: SECRET } },
    breadcrumbs: [{ type: 'http', data: { url: SECRET } }],
    addedByALaterSdk: SECRET,
    exception: {
      values: [{ type: 'TypeError', value: SECRET, mechanism: { data: { SECRET } }, stacktrace }],
    },
  });

  expect(JSON.stringify(report)).not.toMatch(/Cachi|25\.12|example|5181/);
  expect(report).toMatchObject({
    contexts: { device: { model: 'moto g54' }, os: { name: 'Android' } },
    exception: { values: [{ type: 'TypeError', stacktrace: { frames } }] },
  });
});

test('the native SDKs, which nothing scrubs, write no report of their own', () => {
  config.sentryDsn = 'https://key@sentry.example.com/1';
  startCrashReports();
  expect(vi.mocked(init).mock.lastCall[0]).toMatchObject({
    enableNativeCrashHandling: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableMetricKit: false,
  });
  // It would replace the manifest's.
  expect(vi.mocked(init).mock.lastCall[0]).not.toHaveProperty('sampleRate');
  expect(
    readFileSync(
      new URL('../../android/app/src/main/AndroidManifest.xml', import.meta.url),
      'utf8',
    ),
  ).toContain('android:name="io.sentry.sample-rate" android:value="0.0"');
});
