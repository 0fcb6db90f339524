export const MAX_SECONDS = 30;
export const MAX_EVENTS = 256;
export const MAX_POINTS = 8192;
export const MIN_DURATION = 0.01;
export const MAX_ENVELOPE_STAGE = 5;
export const MAX_NAME = 60;
export const MAX_FOLDER_NAME = 40;
export const MAX_COMPARED = 4;

/** How long a transient is drawn, and waited for at the end of playback. */
export const TRANSIENT_SECONDS = 0.03;

export const TOO_LONG = `A pattern can't be longer than ${MAX_SECONDS} s.`;
export const TOO_MANY_EVENTS = `A pattern can't hold more than ${MAX_EVENTS} events.`;
export const TOO_MANY_POINTS = "A pattern can't hold more than 8,192 curve points.";
