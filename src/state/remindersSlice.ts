import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Instant } from '../domain/records';
import type { NotificationPermission } from '../platform/services';
import type { AppThunk } from './store';

interface RemindersState {
  /** Null until it has been read from the operating system. */
  permission: NotificationPermission | null;
  nextReportReminderAt: Instant | null;
}

const INITIAL_STATE: RemindersState = { permission: null, nextReportReminderAt: null };

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState: INITIAL_STATE,
  reducers: {
    permissionRead(state, action: PayloadAction<NotificationPermission>) {
      state.permission = action.payload;
    },
    nextReportReminderChanged(state, action: PayloadAction<Instant | null>) {
      state.nextReportReminderAt = action.payload;
    },
  },
});

export const { permissionRead, nextReportReminderChanged } = remindersSlice.actions;

export function refreshNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(permissionRead(await services.notifications.getPermission()));
  };
}

/** Shows the system's prompt, or its settings once it no longer prompts. */
export function enableNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (getState().reminders.permission === 'denied') {
      await services.notifications.openSystemSettings();
    } else {
      dispatch(permissionRead(await services.notifications.requestPermission()));
    }
  };
}
