import { readManifest } from './map-data/manifest.ts';
import { isLoopback } from './settings/loopback.ts';
import {
  environmentSchema,
  parseSettings,
  type Environment,
  type Settings,
} from './settings/settings.ts';

const EXAMPLE_PASSWORD =
  /change.?(me|it|this)|example|^(your.?)?(pass(word)?|secret|senha|postgres|sulear|admin|root|test)\d*$/i;

/** A check on a URL that leaves a malformed one to the setting's own message. */
function url(holds: (parsed: URL) => boolean): (text: string) => boolean {
  return text => !URL.canParse(text) || holds(new URL(text));
}

const isEncrypted = url(parsed => parsed.protocol === 'https:' || isLoopback(parsed));
const hasOwnPassword = url(({ password }) => !EXAMPLE_PASSWORD.test(password));

const { shape } = environmentSchema;
const NEEDS_HTTPS = 'must be https, unless on this machine';
const NEEDS_PASSWORD = 'holds an example password; choose your own';
const NEEDS_LIMIT = 'cannot be lifted, or codes could be guessed';

const productionSchema = environmentSchema.safeExtend({
  PUBLIC_URL: shape.PUBLIC_URL.refine(isEncrypted, NEEDS_HTTPS),
  CORS_ORIGINS: shape.CORS_ORIGINS.refine(origins => origins.every(isEncrypted), NEEDS_HTTPS),
  DATABASE_URL: shape.DATABASE_URL.refine(hasOwnPassword, NEEDS_PASSWORD),
  SMTP_URL: shape.SMTP_URL.refine(hasOwnPassword, NEEDS_PASSWORD),
  CODES_PER_EMAIL_PER_HOUR: shape.CODES_PER_EMAIL_PER_HOUR.refine(Boolean, NEEDS_LIMIT),
  CODES_PER_EMAIL_PER_DAY: shape.CODES_PER_EMAIL_PER_DAY.refine(Boolean, NEEDS_LIMIT),
  MAP_DATA_DIR: shape.MAP_DATA_DIR.superRefine((dataDir, context) => {
    const roads = readManifest(dataDir)?.roads;
    if (roads !== 'osm') {
      const content = roads ? 'the sample roads' : 'no map data';
      context.addIssue(`holds ${content}; run the build-map command on an OpenStreetMap extract`);
    }
  }),
});

/** Like `readSettings`, but also names each setting that is unsafe before real travellers. */
export function readProductionSettings(environment: Environment): Settings {
  return parseSettings(productionSchema, environment);
}
