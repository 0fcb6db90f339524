import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const SNAP_STEPS = [0, 0.01, 0.05, 0.1] as const;

/** Each setting falls back to its default by itself, so one odd value costs no other. */
export const settingsSchema = z.object({
  cloudSync: z.boolean().catch(true),
  diagnostics: z.boolean().catch(true),
  snap: z.literal(SNAP_STEPS).catch(0.05),
  defaultType: z.enum(['transient', 'continuous']).catch('transient'),
  listen: z.boolean().catch(false),
  sort: z.enum(['edited', 'name']).catch('edited'),
  exportFormat: z.string().catch('swift'),
});

export type Settings = z.infer<typeof settingsSchema>;

interface SettingsState extends Settings {
  /** Nothing may leave the phone before the stored choices are known. */
  loaded: boolean;
}

const initialState: SettingsState = { ...settingsSchema.parse({}), loaded: false };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsLoaded: (_state, { payload }: PayloadAction<Settings>) => ({ ...payload, loaded: true }),
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({ ...state, ...payload }),
  },
});

export const { settingsLoaded, settingsChanged } = settingsSlice.actions;
