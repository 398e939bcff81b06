/** With at most 300 characters a frame, a report stays under the server's 64 KB. */
const MAX_FRAME_COUNT = 100;
const MAX_FRAME_LENGTH = 300;

/** Hermes's `at name (address at bundle:1:234)` and `at name (native)`, and V8's forms. */
const FRAME_PATTERN = /^\s+at .*(:\d+:\d+\)?|\(native\))$/;

/**
 * The type and frames of a thrown value. Its message is left out, because it
 * can hold a name, a number or typed text.
 */
export function formatStackTrace(error: unknown): string {
  if (!(error instanceof Error)) {
    return 'NonErrorThrown';
  }
  const typeName = /^\w{0,60}Error$/.test(error.name) ? error.name : 'Error';
  // A line of a message can itself look like a frame.
  const messageLines = new Set(String(error.message).split('\n'));
  const frames = (error.stack ?? '')
    .split('\n')
    .filter(
      line =>
        line.length <= MAX_FRAME_LENGTH &&
        FRAME_PATTERN.test(line) &&
        !messageLines.has(line),
    );
  return [typeName, ...frames.slice(0, MAX_FRAME_COUNT)].join('\n');
}
