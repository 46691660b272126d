import { type DestinationStream, type Logger, pino } from 'pino';

/** An error's message can quote a patient's data, so only its type, code and stack frames are kept. */
function withoutMessage(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack
    ?.replace(error.message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  return { type: error.constructor.name, code: 'code' in error ? error.code : undefined, frames };
}

/** Log an error as `log.error({ err }, 'fixed words')`. Given no words, pino would use its message. */
export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: withoutMessage } }, destination);
}
