import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { startInbox } from '../inbox/inbox.ts';
import { localUrl, type Ports } from './addresses.ts';
import { LOCAL_SETTINGS, startApiServer } from './api.ts';
import { hasGeo, prepareMapDataAloud, type MapSettings } from './map-data.ts';
import { isListening, LOOPBACK } from './ports.ts';
import { startPostgres } from './postgres.ts';
import { startProgram, type Program } from './program.ts';
import { step } from './progress.ts';
import { settings, STATE_DIR } from './state.ts';

/** Starts all that `make up` serves. */
export async function startStack(ports: Ports): Promise<Program[]> {
  const fake = settings.API === 'fake';
  const map = fake ? undefined : await prepareMap();
  const postgres =
    fake || settings.DATABASE_URL
      ? undefined
      : await step('Starting PostgreSQL', () => startPostgres(path.join(STATE_DIR, 'postgres')));
  const inbox = await step('Starting the mail inbox', () => startInbox(ports.inbox));

  const origins = [localUrl(ports.app), `http://${LOOPBACK}:${ports.app}`, settings.CORS_ORIGINS];
  const env = {
    ...LOCAL_SETTINGS,
    DATABASE_URL: postgres?.url,
    DELETIONS_FILE: path.join(STATE_DIR, 'deletions.jsonl'),
    SMTP_URL: inbox.smtpUrl,
    ...settings,
    ...map,
    PUBLIC_URL: settings.LAN_HOST
      ? `http://${settings.LAN_HOST}:${ports.api}`
      : localUrl(ports.api),
    CORS_ORIGINS: origins.filter(Boolean).join(),
  };
  const servers = await step(
    `Starting the ${fake ? 'fake server' : 'API'} and building the app`,
    say => {
      for (const name of ['DATABASE_URL', 'SMTP_URL'].filter(name => settings[name])) {
        say(`Using your ${name}`);
      }
      return Promise.all([
        startApiServer(
          ports.api,
          { env, onLine: logTo('api.log') },
          settings.LAN_HOST && '0.0.0.0',
        ),
        startPreview(ports),
      ]);
    },
  );
  return postgres ? [postgres, ...servers] : servers;
}

/** Nothing is built for a MAP_DATA_DIR that comes without an extract: it is served as it is. */
async function prepareMap(): Promise<MapSettings | undefined> {
  const { OSM_EXTRACT: extract, MAP_TILES: tiles, MAP_TERRAIN: terrain, MAP_DATA_DIR } = settings;
  if (extract) {
    return prepareMapDataAloud({ extract, tiles, terrain });
  }
  if (MAP_DATA_DIR) {
    return undefined;
  }
  const map = await prepareMapDataAloud(hasGeo && settings.MAP !== 'sample' ? 'geo' : 'sample');
  return { ...map, MAP_TILES: tiles ?? map.MAP_TILES, MAP_TERRAIN: terrain ?? map.MAP_TERRAIN };
}

async function startPreview(ports: Ports): Promise<Program> {
  const preview = startProgram('The browser preview', [process.execPath, 'dev/preview/main.ts'], {
    env: {
      PORT: String(ports.app),
      API_URL: localUrl(ports.api),
      INBOX_URL: localUrl(ports.inbox),
      SENTRY_DSN: settings.SENTRY_DSN,
      OUT_DIR: path.join(STATE_DIR, 'preview'),
    },
    onLine: logTo('preview.log'),
  });
  await preview.until(() => isListening(ports.app));
  return preview;
}

function logTo(name: string): (line: string) => void {
  const file = createWriteStream(path.join(STATE_DIR, name));
  return line => file.write(`${line}\n`);
}
