// These are thunks, not endpoints, because erasing the phone aborts RTK Query's pending requests.
import { Buffer } from 'buffer';
import { ApiError } from '../api/ApiError';
import type { Schemas } from '../api/schemas';
import { writeExport } from '../database/exportRepository';
import { getDatabase } from './AppContext';
import { selectToday } from './clockSlice';
import { getSessionClient } from './sessionClient';
import { eraseLocalData, updateProfile } from './sessionThunks';
import { passwordResetExpired } from './signInSlice';
import type { AppThunk } from './store';

export function setPassword(request: Schemas['PasswordRequest']): AppThunk<Promise<void>> {
  return async dispatch => {
    try {
      const api = dispatch(getSessionClient());
      const { data: member } = await api.put<Schemas['Member']>('/me/password', request);
      await dispatch(updateProfile({ member }));
    } catch (error) {
      if (error instanceof ApiError && error.code === 'current_password_required') {
        dispatch(passwordResetExpired());
      }
      throw error;
    }
  };
}

/** Offers everything in the local database to the share sheet, as one JSON file. */
export function exportLocalData(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, context) => {
    const { clock, shareSheet } = context.services;
    const database = getDatabase(context);
    await shareSheet.shareFile({
      name: `sheaf-${selectToday(getState())}.json`,
      mimeType: 'application/json',
      writeChunks: appendChunk =>
        writeExport(database, clock.getNow(), text =>
          appendChunk(Buffer.from(text).toString('base64')),
        ),
    });
  };
}

/** Files the deletion request, and erases the phone only once the server has accepted it. */
export function requestDeletion(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(getSessionClient()).post('/deletion-requests');
    await dispatch(eraseLocalData());
  };
}
