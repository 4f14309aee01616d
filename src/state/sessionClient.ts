import type { ApiError } from '../api/ApiError';
import { createApiClient, type ApiClient } from '../api/client';
import { AppError } from '../domain/errors';
import { selectProfile, sessionExpired } from './sessionSlice';
import { eraseLocalData, updateProfile } from './sessionThunks';
import type { AppThunk } from './store';

/** Returns a client that sends the session's token and acts on the server's refusal of it. */
export function getSessionClient(): AppThunk<ApiClient> {
  return (dispatch, getState, { services }) => {
    const { token } = getState().session;
    if (!token) {
      throw new AppError('signed_out', 'The session has no token.');
    }
    return createApiClient(services.apiUrl, {
      token,
      onRefusal(error) {
        // A late response to an earlier session must not end the current one.
        if (token === getState().session.token) {
          dispatch(handleSessionRefusal(error)).catch(console.error);
        }
      },
    });
  };
}

function handleSessionRefusal({ code }: ApiError): AppThunk<Promise<void>> {
  return (dispatch, getState, { services }) => {
    if (code === 'member_deleted') {
      return dispatch(eraseLocalData());
    }
    if (code === 'not_a_member') {
      const { member } = selectProfile(getState());
      return dispatch(updateProfile({ member: { ...member, active: false } }));
    }
    dispatch(sessionExpired());
    return services.keystore.deleteSecret('sessionToken');
  };
}
