export const IMPORT_KINDS = 'Thrum JSON, AHAP, .haptic, a backup, a sound or MIDI';
