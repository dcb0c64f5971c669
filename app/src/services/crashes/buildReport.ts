import type {
  Breadcrumb,
  ErrorEvent,
  Exception,
  StackFrame,
} from '@sentry/react-native';
import pick from 'lodash/pick';

export const UPLOAD_BREADCRUMB_CATEGORY = 'upload.failure';

/** An error's `name` is writable, so any other value is reported as `Error`. */
const ERROR_TYPES = [
  'AbortError',
  'AggregateError',
  'ApiError',
  'EntryTooLargeError',
  'InvalidStateError',
  'Invariant Violation',
  'NotAllowedError',
  'NotFoundError',
  'QuotaExceededError',
  'RangeError',
  'ReferenceError',
  'Refusal',
  'SecurityError',
  'StorageWriteError',
  'SyntaxError',
  'TypeError',
  'UnhandledRejection',
  'URIError',
  'ZodError',
];

/** The iOS bundle, the Android bundle, or a browser script named by its content hash. */
const BUNDLE_FILENAME =
  /^app:\/\/\/(main\.jsbundle|index\.android\.bundle|[\w-]+-[0-9a-f]{32}\.js)$/;

/** The SDK parses the lines of a multi-line message as frames too, so only positions in a bundle are kept. */
function buildFrames(frames: StackFrame[] = []): StackFrame[] {
  return frames
    .filter(
      ({ filename = '', lineno }) =>
        BUNDLE_FILENAME.test(filename) && lineno !== undefined,
    )
    .map(frame => pick(frame, 'filename', 'lineno', 'colno', 'in_app'));
}

function buildException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_TYPES.find(knownType => knownType === type) ?? 'Error',
    mechanism: mechanism && pick(mechanism, 'type', 'handled'),
    stacktrace: { frames: buildFrames(stacktrace?.frames) },
  };
}

function buildBreadcrumbs(breadcrumbs: Breadcrumb[] = []): Breadcrumb[] {
  return breadcrumbs
    .filter(({ category }) => category === UPLOAD_BREADCRUMB_CATEGORY)
    .map(({ category, timestamp, data }) => ({
      category,
      timestamp,
      data: pick(data, 'kind', 'attempt', 'httpStatus'),
    }));
}

/** Copies the allow-listed fields of `event`. Error messages are not among them, since they may quote a record. */
export function buildReport(event: ErrorEvent): ErrorEvent {
  return {
    ...pick(
      event,
      'type',
      'event_id',
      'timestamp',
      'level',
      'release',
      'environment',
    ),
    platform: 'javascript',
    tags: pick(event.tags, 'platform', 'screen'),
    exception: { values: event.exception?.values?.map(buildException) },
    breadcrumbs: buildBreadcrumbs(event.breadcrumbs),
  };
}
