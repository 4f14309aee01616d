import { addListener } from '@reduxjs/toolkit';
import type { AppContext } from './AppContext';
import type { AppDispatch, RootState } from './store';

/** Dispatching this adds a store listener and returns the function that removes it. */
export const addAppListener = addListener.withTypes<RootState, AppDispatch, AppContext>();
