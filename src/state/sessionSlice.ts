import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { AppError, type Failure } from '../domain/errors';
import type { Profile } from '../domain/records';

export type SessionStatus =
  'starting' | 'startupFailed' | 'signedOut' | 'expired' | 'accessDenied' | 'signedIn';

interface Session {
  /** Null after a 401: the member's data stays on the phone until they sign in again. */
  token: string | null;
  /** The owner of the local database. */
  profile: Profile | null;
}

interface SessionState extends Session {
  isStarting: boolean;
  startupFailure: Failure | null;
}

const SIGNED_OUT_STATE: SessionState = {
  token: null,
  profile: null,
  isStarting: false,
  startupFailure: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { ...SIGNED_OUT_STATE, isStarting: true },
  reducers: {
    sessionOpened: (_state, action: PayloadAction<Session>) => ({
      ...SIGNED_OUT_STATE,
      ...action.payload,
    }),
    sessionClosed: () => SIGNED_OUT_STATE,
    sessionExpired: state => ({ ...state, token: null }),
    profileChanged: (state, action: PayloadAction<Profile>) =>
      state.profile?.member.id === action.payload.member.id
        ? { ...state, profile: action.payload }
        : state,
    startupFailed: (_state, action: PayloadAction<Failure>) => ({
      ...SIGNED_OUT_STATE,
      startupFailure: action.payload,
    }),
  },
  selectors: {
    selectSessionStatus(state): SessionStatus {
      if (state.isStarting) {
        return 'starting';
      }
      if (state.startupFailure) {
        return 'startupFailed';
      }
      if (!state.profile) {
        return 'signedOut';
      }
      if (!state.token) {
        return 'expired';
      }
      return state.profile.member.active ? 'signedIn' : 'accessDenied';
    },
    selectProfile(state): Profile {
      if (!state.profile) {
        throw new AppError('signed_out', 'The session has no profile.');
      }
      return state.profile;
    },
  },
});

export const { sessionOpened, sessionClosed, sessionExpired, profileChanged, startupFailed } =
  sessionSlice.actions;
export const { selectSessionStatus, selectProfile } = sessionSlice.selectors;
