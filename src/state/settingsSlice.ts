import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../domain/records';
import { DEFAULT_REMINDER_SETTINGS, type ReminderSettings } from '../domain/reminders';
import type { SettingsStorage } from '../platform/services';
import { sessionClosed } from './sessionSlice';
import type { AppThunk } from './store';

export type Appearance = 'dark' | 'light' | 'system';

interface Settings extends ReminderSettings {
  /** Null follows the phone's language. */
  language: Language | null;
  /** The language that this phone last sent to the server. */
  syncedLanguage: Language | null;
  appearance: Appearance;
}

const STORAGE_KEY = 'settings';

const DEFAULT_SETTINGS: Settings = {
  language: null,
  syncedLanguage: null,
  appearance: 'dark',
  ...DEFAULT_REMINDER_SETTINGS,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: builder => builder.addCase(sessionClosed, () => DEFAULT_SETTINGS),
});

export const { settingsChanged } = settingsSlice.actions;

export async function readSettings(storage: SettingsStorage): Promise<Settings> {
  return { ...DEFAULT_SETTINGS, ...JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}') };
}

/** Applies `changes` at once, and rejects if they could not be stored. */
export function updateSettings(changes: Partial<Settings>): AppThunk<Promise<void>> {
  return (dispatch, getState, { services }) => {
    dispatch(settingsChanged(changes));
    return services.settingsStorage.setItem(STORAGE_KEY, JSON.stringify(getState().settings));
  };
}
