import { z } from 'zod';
import { buildPreview } from './build.ts';
import { servePreview } from './serve.ts';

const { PORT, API_URL, INBOX_URL, OUT_DIR, SENTRY_DSN } = z
  .object({
    PORT: z.coerce.number(),
    API_URL: z.url(),
    INBOX_URL: z.url(),
    OUT_DIR: z.string(),
    SENTRY_DSN: z.string().optional(),
  })
  .parse(process.env);

await buildPreview(OUT_DIR, { watch: true });
await servePreview({
  outDir: OUT_DIR,
  port: PORT,
  apiUrl: API_URL,
  inboxUrl: INBOX_URL,
  sentryDsn: SENTRY_DSN,
});
