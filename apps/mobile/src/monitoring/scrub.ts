import type { Event, Exception } from '@sentry/react-native';

/** A stack is parsed from text that starts with the error's message, so a frame counts only if it is in a bundle. */
const BUNDLE_FILE = /(?:^|\/)([\w.-]+\.(?:js|bundle|jsbundle))$/;
const IDENTIFIER = /^[\w$#.<>]{1,80}$/;

function identifier(name: string | undefined): string | undefined {
  return name && IDENTIFIER.test(name) ? name : undefined;
}

function scrubException({ type, stacktrace }: Exception): Exception {
  const frames = stacktrace?.frames?.flatMap(({ filename = '', function: name, lineno, colno }) => {
    const file = BUNDLE_FILE.exec(filename)?.[1];
    return file ? [{ filename: `app:///${file}`, function: identifier(name), lineno, colno }] : [];
  });
  return { type: identifier(type) ?? 'Error', stacktrace: { frames } };
}

/** Builds a new event from the few fields that cannot hold a patient's data. An error's message is not one. */
export function scrub<Kind extends Event>(event: Kind): Kind {
  const { type, event_id, timestamp, start_timestamp, level, platform, release, environment, sdk } = event;
  const trace = event.contexts?.trace;
  const allowed: Event = {
    ...{ type, event_id, timestamp, start_timestamp, level, platform, release, environment, sdk },
    // We name every trace ourselves, after a route's pattern.
    transaction: type === 'transaction' ? event.transaction : undefined,
    exception: event.exception && { values: event.exception.values?.map(scrubException) },
    contexts: trace && { trace: { trace_id: trace.trace_id, span_id: trace.span_id, op: trace.op } },
  };
  return allowed as Kind;
}
