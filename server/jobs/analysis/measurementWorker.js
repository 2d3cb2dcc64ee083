// The entry point of the analyzer's worker threads.
export { measurePhoto as default } from '../../../domain/measurement/measurePhoto.js';
