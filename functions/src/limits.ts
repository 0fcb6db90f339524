export const HOUR_MS = 60 * 60 * 1000;
export const RETENTION_MS = 30 * 24 * HOUR_MS;
export const MAX_BODY_BYTES = 4096;

// Anyone can post, so these two bound what Firestore can be made to write.
export const MAX_INSTANCES = 2;
/** For each instance and each kind of report, so that timings never crowd crashes out. */
export const WRITES_PER_HOUR = 200;
