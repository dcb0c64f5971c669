// The entry point for code that runs before sign-in. Metro bundles everything that an entry point exports.
export { createFileName } from './exports/fileName';
export * from './models/account';
export * from './protocol';
export * from './refusal';
export { formatStudentName } from './rules/names';
export * from './serverAddress';
export * from './validation';
