import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const SCRIPT = /^[\w:/.@-]+\.(?:\w*bundle|jsx?|tsx?)$/;
const IDENTIFIER = /^[A-Za-z_$<][\w$.<>]*$/;

function identifier(name = ''): string | undefined {
  return IDENTIFIER.test(name) ? name : undefined;
}

// A stack begins with the message, and a line of it that holds an address is read as a frame.
function scrubFrames(frames: StackFrame[] = []): StackFrame[] {
  return frames
    .filter(({ filename = '', lineno }) => SCRIPT.test(filename) && lineno !== undefined)
    .map(frame => ({
      filename: frame.filename,
      function: identifier(frame.function),
      lineno: frame.lineno,
      colno: frame.colno,
      in_app: frame.in_app,
    }));
}

function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type: identifier(type) ?? 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: scrubFrames(stacktrace?.frames) },
  };
}

/**
 * Builds the report afresh from what is known to be safe, so that whatever a later SDK adds stays
 * out. Messages and breadcrumbs can quote a coordinate, a search or an address, so none is kept.
 */
export function scrubReport(event: ErrorEvent, contexts: ErrorEvent['contexts']): ErrorEvent {
  const { event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } =
    event;
  return {
    type: undefined,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    contexts,
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}
