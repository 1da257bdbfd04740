// Gradle and Xcode run this before each build: `node check-settings.js debug|release`.
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');

const SETTING = /^(?:export\s+)?(API_URL|SENTRY_DSN)\s*=\s*([^\s"']*)$/;
const COMMENT_OR_BLANK = /^\s*(#|$)/;
/** On iOS, react-native-config embeds whichever file this one names. */
const IOS_OVERRIDE = '/tmp/envfile';

function addressProblems({ API_URL, SENTRY_DSN }, isRelease) {
  const schemes = isRelease ? ['https'] : ['http', 'https'];
  return Object.entries({ API_URL, ...(SENTRY_DSN && { SENTRY_DSN }) })
    .filter(([, url]) => !URL.canParse(url) || !schemes.includes(url.split('://')[0]))
    .map(([name]) => `${name} must be an ${schemes.join(' or ')} address.`);
}

function fileProblems(file, isRelease) {
  // Without it, react-native-config would take the working folder's .env, maybe the server's.
  if (!existsSync(file)) {
    return [`${file} is missing. Copy mobile/.env.example to it.`];
  }
  const settings = {};
  const strayLines = [];
  for (const [index, line] of readFileSync(file, 'utf8').split(/\r?\n/).entries()) {
    const [, name, value] = SETTING.exec(line) ?? [];
    if (name) {
      settings[name] = value;
    } else if (!COMMENT_OR_BLANK.test(line)) {
      strayLines.push(
        `Line ${index + 1} of ${file} would be built into the app. ` +
          'Only API_URL=address and SENTRY_DSN=address may be, with no quotes or comment.',
      );
    }
  }
  return [...strayLines, ...addressProblems(settings, isRelease)];
}

const isRelease = !/^debug/i.test(process.argv[2]);
const file = path.resolve(__dirname, '..', process.env.ENVFILE || '.env');
const problems = [
  ...fileProblems(file, isRelease),
  existsSync(IOS_OVERRIDE) && `Delete ${IOS_OVERRIDE}, which overrides the settings file.`,
  isRelease && process.env.ENTRY_FILE && 'Unset ENTRY_FILE: a release starts from index.js.',
].filter(Boolean);

// Xcode shows the lines that start so.
problems.forEach(problem => console.error(`error: ${problem}`));
process.exitCode = problems.length > 0 ? 1 : 0;
