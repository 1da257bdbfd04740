import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { chromium } from 'playwright-core';
import { servePreview } from '../../dev/preview/serve.ts';
import { freePort, LOOPBACK } from '../../dev/stack/ports.ts';
import { startApi, type ApiOptions } from './api.ts';
import { openPhone, type Phone, type PhoneOptions } from './phone.ts';
import buildOnce from './preview-setup.ts';

const SETUP = path.join(import.meta.dirname, '../../dev/setup.sh');

interface ProductOptions extends ApiOptions {
  sentryDsn?: string;
  browserArgs?: string[];
  /**
   * Without this the map loads, lays out and answers taps, but its canvas stays blank. Painting
   * it with no graphics card is half of a journey's time, so only ask where pixels are looked at.
   */
  paintsMap?: boolean;
}

export type Product = Awaited<ReturnType<typeof startProduct>>;

/** The real API, the app's browser preview, and a Chromium to open phones in. */
export async function startProduct({
  sentryDsn,
  browserArgs = [],
  paintsMap = Boolean(process.env.PAINT_MAP),
  ...options
}: ProductOptions = {}) {
  const removeBuild = process.env.PREVIEW_DIR ? null : await buildOnce();
  const port = await freePort();
  const url = `http://${LOOPBACK}:${port}`;
  const api = await startApi({ ...options, env: { CORS_ORIGINS: url, ...options.env } });
  const preview = await servePreview({
    outDir: process.env.PREVIEW_DIR,
    port,
    apiUrl: api.url,
    sentryDsn,
  });
  const browser = await chromium.launch({
    executablePath: execFileSync('bash', [SETUP, 'chromium-path'], { encoding: 'utf8' }).trim(),
    args: [
      '--use-angle=swiftshader-webgl',
      '--enable-unsafe-swiftshader',
      ...(paintsMap ? [] : ['--disable-gl-drawing-for-tests']),
      ...browserArgs,
    ],
  });
  const phones: Phone[] = [];

  return {
    api,
    url,
    phones,
    /** A fresh install, at the sign-in screen. */
    async newPhone(phoneOptions: PhoneOptions = {}) {
      const phone = await openPhone({ browser, api, url }, phoneOptions);
      phones.push(phone);
      return phone;
    },
    /** A fresh install, signed in to a new account or to `email`'s. */
    async signedInPhone({ email, ...phoneOptions }: PhoneOptions & { email?: string } = {}) {
      const phone = await this.newPhone(phoneOptions);
      await phone.signIn(email);
      return phone;
    },
    async stop() {
      await browser.close();
      await Promise.all([preview.close(), api.stop()]);
      if (removeBuild) {
        removeBuild();
        delete process.env.PREVIEW_DIR;
      }
    },
  };
}
