import { createSelector } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { getCongregationDate } from '../domain/deadlines';
import type { CalendarDate, Profile } from '../domain/records';
import { selectNow, selectToday } from './clockSlice';
import { selectProfile } from './sessionSlice';
import type { AppDispatch, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Only for screens that are shown while a member's data is on the phone. */
export function useProfile(): Profile {
  return useAppSelector(selectProfile);
}

/** The current time, which changes each minute. */
export function useNow(): Date {
  return useAppSelector(selectNow);
}

/** Today in the phone's time zone. */
export function useToday(): CalendarDate {
  return useAppSelector(selectToday);
}

const selectCongregationDate = createSelector([selectNow, selectProfile], (now, profile) =>
  getCongregationDate(now, profile.congregation),
);

/** Today in the congregation's time zone. */
export function useCongregationDate(): CalendarDate {
  return useAppSelector(selectCongregationDate);
}
