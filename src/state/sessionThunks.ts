import { createApiClient } from '../api/client';
import type { Schemas } from '../api/schemas';
import {
  createDatabase,
  deleteDatabase,
  openExistingDatabase,
  readSecret,
} from '../database/databaseLifecycle';
import { findProfile, saveProfile } from '../database/profileRepository';
import { markAllPending } from '../database/syncRepository';
import { toFailure } from '../domain/errors';
import { isSameMember, isServerRestored } from '../domain/profiles';
import type { Profile } from '../domain/records';
import { CHANGE_TYPES } from '../domain/syncedRecords';
import { readLastSyncedAt, resetPullCursor } from '../sync/pullCursor';
import { getDatabase } from './AppContext';
import { tablesChanged } from './localApi';
import {
  profileChanged,
  selectProfile,
  sessionClosed,
  sessionOpened,
  startupFailed,
} from './sessionSlice';
import { readSettings, settingsChanged } from './settingsSlice';
import type { AppThunk } from './store';
import { lastSyncedAtChanged } from './syncSlice';

/** Opens what the phone has stored. It needs no connection, and erases nothing if it fails. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    const { services } = context;
    try {
      dispatch(settingsChanged(await readSettings(services.settingsStorage)));
      dispatch(lastSyncedAtChanged(await readLastSyncedAt(services.settingsStorage)));
      context.database = await openExistingDatabase(services);
      const profile = (await context.database?.runQuery(findProfile)) ?? null;
      // The iOS keychain outlives an uninstall, so a token without a profile is ignored.
      const token = profile && (await readSecret(services.keystore, 'sessionToken'));
      dispatch(sessionOpened({ token, profile }));
    } catch (error) {
      dispatch(startupFailed(toFailure(error)));
    }
  };
}

/** Stores a sign-in. Another member's local data is erased first, so the caller warns about it. */
export function startSession(response: Schemas['SignInResponse']): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const previousToken = getState().session.token;
    try {
      await dispatch(storeSession(response));
    } finally {
      // Last, because a 401 for the current token deletes whichever one the keystore holds.
      dispatch(revokeToken(previousToken));
    }
  };
}

function storeSession({ token, ...profile }: Schemas['SignInResponse']): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const storedProfile = getState().session.profile;
    if (!storedProfile || !isSameMember(storedProfile, profile)) {
      await dispatch(eraseLocalData());
      context.database = await createDatabase(context.services);
    } else if (isServerRestored(storedProfile, profile)) {
      // Before the new profile is saved, so that the next sign-in repeats an interrupted attempt.
      await resetPullCursor(context.services.settingsStorage);
      await getDatabase(context).runTransaction(transaction =>
        markAllPending(transaction, profile.member.role),
      );
      dispatch(tablesChanged([...CHANGE_TYPES]));
    }
    await getDatabase(context).runTransaction(transaction => saveProfile(transaction, profile));
    await context.services.keystore.setSecret('sessionToken', token);
    dispatch(sessionOpened({ token, profile }));
  };
}

export function updateProfile(changes: Partial<Profile>): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const profile = { ...selectProfile(getState()), ...changes };
    dispatch(profileChanged(profile));
    await getDatabase(context).runTransaction(transaction => saveProfile(transaction, profile));
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    dispatch(revokeToken(getState().session.token));
    return dispatch(eraseLocalData());
  };
}

/** Erases the database, keys and settings. A failure opens the start-up failure screen. */
export function eraseLocalData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    const { database, services, syncScheduler } = context;
    context.database = null;
    dispatch(sessionClosed());
    try {
      await syncScheduler.runExclusively(async () => {
        await database?.waitUntilIdle();
        await services.keystore.deleteSecret('sessionToken');
        // The pull cursor is deleted first: with a new database, an old cursor would skip records.
        await services.settingsStorage.clear();
        await deleteDatabase(services);
        await services.shareSheet.deleteSharedFiles();
      });
    } catch (error) {
      dispatch(startupFailed({ code: 'erase_failed' }));
      throw error;
    }
  };
}

/** Signing out must work offline, so nothing waits for this request or depends on its result. */
export function revokeToken(token: string | null): AppThunk<void> {
  return (_dispatch, _getState, { services }) => {
    if (token) {
      createApiClient(services.apiUrl, { token })
        .post('/auth/logout')
        .catch(() => {});
    }
  };
}
