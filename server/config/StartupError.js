/** A start-up failure whose one-line message tells the operator what to do. */
export class StartupError extends Error {
  name = 'StartupError';
}
