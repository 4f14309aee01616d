import { createApiClient } from '../api/client';
import type { Schemas } from '../api/schemas';
import { listUnsyncedChanges } from '../database/syncRepository';
import { isSameMember } from '../domain/profiles';
import { isUnsent, type Change } from '../domain/syncedRecords';
import { getDatabase } from './AppContext';
import { startSession } from './sessionThunks';
import { signedInByLink } from './signInSlice';
import type { AppThunk } from './store';

export type Credentials = Schemas['LoginRequest'] | Schemas['VerifyRequest'];

/** A sign-in that the server has accepted and the phone has not stored yet. */
export interface VerifiedSignIn {
  response: Schemas['SignInResponse'];
  isByLink: boolean;
  /** Another member's changes that completing this sign-in would erase. */
  unsentRecords: Change[];
}

export function requestSignInLink(request: Schemas['MagicLinkRequest']): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services }) => {
    await createApiClient(services.apiUrl).post('/auth/magic', request);
  };
}

export function verifyCredentials(credentials: Credentials): AppThunk<Promise<VerifiedSignIn>> {
  return async (_dispatch, getState, context) => {
    const isByLink = 'token' in credentials;
    const api = createApiClient(context.services.apiUrl);
    const { data: response } = await api.post<Schemas['SignInResponse']>(
      isByLink ? '/auth/verify' : '/auth/login',
      credentials,
    );
    const { profile } = getState().session;
    const isOtherMember = profile !== null && !isSameMember(profile, response);
    const records = isOtherMember ? await getDatabase(context).runQuery(listUnsyncedChanges) : [];
    return { response, isByLink, unsentRecords: records.filter(isUnsent) };
  };
}

export function completeSignIn({ response, isByLink }: VerifiedSignIn): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(startSession(response));
    if (isByLink) {
      dispatch(signedInByLink());
    }
  };
}
