import { refuse } from './errors';

export const MB = 1024 * 1024;

/** One track, unpacked, in any format. */
export const MAX_TRACK_BYTES = 50 * MB;
/** More than the largest GPX has. Denser formats reach it first. */
export const MAX_POINTS = 1_000_000;
/** The largest import must restore: some 250 bytes a point with its turns, and twice that if corrected. */
export const MAX_JSON_BYTES = 600 * MB;
/** About ten hours of every stream at the app's own rates. */
export const MAX_TRACE_BYTES = 256 * MB;
/** A single tag or comment, or a run's summary, which cannot be read in pieces. */
export const MAX_TOKEN_CHARS = MB;

export function refuseOver(limit: number, size: number): void {
  if (size > limit) refuse('tooLarge', `> ${limit / MB} MB`);
}
