import type { Unsubscribe } from '../platform/services';
import { getDatabase } from '../state/AppContext';
import { addLocalDataListener } from '../state/localDataListener';
import { selectSessionStatus } from '../state/sessionSlice';
import type { AppThunk } from '../state/store';
import { selectHasSynced } from '../state/syncSlice';
import { readWidgetContent } from './widgetContent';

/** Redraws the widget after each change that the running app makes or pulls. */
export function startWidgetUpdates(): AppThunk<Unsubscribe> {
  return dispatch =>
    dispatch(
      addLocalDataListener({
        tables: ['logEntries', 'reports', 'monthSettings'],
        selectors: [selectHasSynced],
        effect: () => dispatch(updateWidget()),
      }),
    );
}

function updateWidget(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, context) => {
    const { widget } = context.services;
    if (!(await widget.isPlaced())) {
      return;
    }
    switch (selectSessionStatus(getState())) {
      case 'starting':
        return;
      case 'startupFailed':
        return widget.drawContent({ status: 'unavailable' });
      case 'signedIn':
        return widget.drawContent(await readWidgetContent(getDatabase(context), context.services));
      default:
        return widget.drawContent({ status: 'signedOut' });
    }
  };
}
