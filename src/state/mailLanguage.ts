import type { Schemas } from '../api/schemas';
import { getDefaultLanguage } from '../i18n';
import { getSessionClient } from './sessionClient';
import { selectProfile } from './sessionSlice';
import { updateSettings } from './settingsSlice';
import type { AppThunk } from './store';

/**
 * Sends the app's language to the server, which writes mail in it. It runs after a pull.
 * Each language is sent once, so that a member's two phones don't keep overwriting each other.
 */
export function syncMailLanguage(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { settings } = getState();
    const language = settings.language ?? getDefaultLanguage(services.deviceLocale);
    if (language === settings.syncedLanguage) {
      return;
    }
    if (language !== selectProfile(getState()).member.language) {
      const request: Schemas['ProfileUpdateRequest'] = { language };
      await dispatch(getSessionClient()).patch('/me', request, { signal });
    }
    await dispatch(updateSettings({ syncedLanguage: language }));
  };
}
