import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** A machine-readable `error.code`, such as `storage_failed` or `ERR_NETWORK`. */
const ERROR_CODE_PATTERN = /^[A-Za-z]+(_[A-Za-z]+)+$/;

/** The lines of a multi-line message can be parsed as frames, so names in it are left out. */
function redactFrame({ function: name, filename, lineno, colno, in_app }, message) {
  return { function: message.includes(name) ? undefined : name, filename, lineno, colno, in_app };
}

/** A message can quote a note, an email or a token, and no pattern finds them all: it is dropped. */
function redactException({ type, value = '', stacktrace, mechanism }) {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace && {
      frames: stacktrace.frames.map((frame) => redactFrame(frame, value)),
    },
  };
}

/** Builds the event from allowed fields, so that nothing which the SDK adds later is sent. */
function redactEvent(event, { originalException }) {
  if (!event.exception) return null;
  const { event_id, timestamp, level, platform, release, environment, sdk, debug_meta } = event;
  const code = originalException?.code;
  return {
    ...{ event_id, timestamp, level, platform, release, environment, sdk, debug_meta },
    exception: { values: event.exception.values.map(redactException) },
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    tags: ERROR_CODE_PATTERN.test(code) ? { code } : {},
  };
}

/**
 * Starts Sentry, which also reports uncaught errors and unhandled rejections. Off without a DSN.
 * @param {Pick<Sentry.ReactNativeOptions, 'dsn' | 'transport'>} [options]
 * @returns {{captureError: (error: unknown) => void}}
 */
export function createCrashReports({ dsn = process.env.EXPO_PUBLIC_SENTRY_DSN, transport } = {}) {
  if (!dsn) return { captureError() {} };

  Sentry.init({
    dsn,
    transport,
    release: `fadeline@${Constants.expoConfig.version}`,
    beforeSend: redactEvent,
    // The native SDKs send their own events, which bypass `beforeSend`, and keep unsent ones on disk.
    enableNative: false,
    enableAutoSessionTracking: false,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    sendDefaultPii: false,
  });
  return { captureError: (error) => Sentry.captureException(error) };
}
