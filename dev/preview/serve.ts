import { preview, type PreviewServer } from 'vite';

interface PreviewOptions {
  outDir: string;
  port: number;
  apiUrl: string;
  inboxUrl?: string;
  sentryDsn?: string;
}

/** Serves a build on loopback. Addresses are given here, so that one build suits any API. */
export function servePreview({ outDir, port, ...config }: PreviewOptions): Promise<PreviewServer> {
  return preview({
    configFile: false,
    envDir: false,
    logLevel: 'error',
    build: { outDir },
    preview: { host: '127.0.0.1', port, strictPort: true },
    plugins: [
      {
        name: 'build-config',
        configurePreviewServer({ middlewares }): void {
          // On loopback, compressing the bundle takes far longer than sending it.
          middlewares.use((request, _, next) => {
            delete request.headers['accept-encoding'];
            next();
          });
          middlewares.use('/config.js', (_, response) => {
            response.setHeader('Content-Type', 'text/javascript');
            response.end(`var BUILD_CONFIG = ${JSON.stringify(config)};`);
          });
        },
      },
    ],
  });
}
