import { createSlice } from '@reduxjs/toolkit';
import { sessionOpened } from './sessionSlice';

const INITIAL_STATE = { canResetPassword: false };

/** For a while after a sign-in by link, the server takes a new password without the current one. */
export const signInSlice = createSlice({
  name: 'signIn',
  initialState: INITIAL_STATE,
  reducers: {
    signedInByLink: () => ({ canResetPassword: true }),
    passwordResetExpired: () => INITIAL_STATE,
  },
  extraReducers: builder => builder.addCase(sessionOpened, () => INITIAL_STATE),
});

export const { signedInByLink, passwordResetExpired } = signInSlice.actions;
