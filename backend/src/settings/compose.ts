import { isLoopback } from './loopback.ts';
import { escapeCredentials } from './setting-types.ts';
import { SettingsError, type Environment } from './settings.ts';

const SERVERS = ['DATABASE_URL', 'SMTP_URL', 'VALHALLA_URL', 'FX_URL', 'AI_URL'];

/** The value in the text after a `=`, without its quotes or a comment behind it. */
function unquote(text: string): string {
  const [, single, double] = /^\s*(?:'(.*?)'|"(.*?)")(?:\s+#.*|\s*)$/.exec(text) ?? [];
  return single ?? double?.replace(/\\(["\\$])/g, '$1') ?? text.replace(/\s#.*/, '').trim();
}

function problemWith(name: string, text: string, databasePassword: string): string | undefined {
  const value = unquote(text);
  if (name === 'POSTGRES_PASSWORD' && value.includes('$') && value !== databasePassword) {
    return 'reached PostgreSQL changed at its $; put it in single quotes, then see "Passwords" in docs/operators.md';
  }
  if (/\$[${]/.test(value) && !text.trimStart().startsWith("'")) {
    return 'holds $$ or ${, which may or may not be meant as written; put the exact value in single quotes';
  }
  const server = SERVERS.includes(name) && URL.parse(escapeCredentials(value));
  if (server && isLoopback(server)) {
    return "points at the API's own container; this machine is host.docker.internal";
  }
  return undefined;
}

/**
 * Compose would cut a password at its `$`, so compose.yaml passes the lines of .env as they are
 * written. This gives the values that they stand for. Outside Compose it gives none.
 */
export function readComposeValues(environment: Environment): Environment {
  const { COMPOSE_POSTGRES_PASSWORD: password, ...written } = environment;
  if (password === undefined) {
    return {};
  }
  const values: Environment = {};
  const problems: string[] = [];
  for (const [name, text = ''] of Object.entries(written)) {
    values[name] = unquote(text);
    const problem = problemWith(name, text, password);
    if (problem) {
      problems.push(`${name}: ${problem}`);
    }
  }
  if (problems.length > 0) {
    throw new SettingsError(problems.join('\n'));
  }
  values.DATABASE_URL ||= `postgres://sulear:${encodeURIComponent(password)}@postgres/sulear`;
  return values;
}
