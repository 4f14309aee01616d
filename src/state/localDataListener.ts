import { i18n } from '../i18n';
import type { Unsubscribe } from '../platform/services';
import { selectToday } from './clockSlice';
import { addAppListener } from './listeners';
import { tablesChanged, type TableTag } from './localApi';
import type { AppThunk, RootState } from './store';

interface LocalDataListener {
  tables: TableTag[];
  selectors?: ((state: RootState) => unknown)[];
  effect(): Promise<void>;
}

/**
 * Runs `effect` after a change to the session, the date, the language, one of `tables` or the value
 * of one of `selectors`. Runs never overlap, and any changes during a run queue a single further one.
 */
export function addLocalDataListener({
  tables,
  selectors = [],
  effect,
}: LocalDataListener): AppThunk<Unsubscribe> {
  return dispatch => {
    const allSelectors = [(state: RootState) => state.session, selectToday, ...selectors];
    let lastRun = Promise.resolve();
    let isRunQueued = false;

    function queueRun(): void {
      if (!isRunQueued) {
        isRunQueued = true;
        lastRun = lastRun.then(runEffect).catch(console.error);
      }
    }

    function runEffect(): Promise<void> {
      isRunQueued = false;
      return effect();
    }

    i18n.on('languageChanged', queueRun);
    const removeStoreListener = dispatch(
      addAppListener({
        predicate: (action, state, previousState) =>
          (tablesChanged.match(action) && tables.some(table => action.payload.includes(table))) ||
          allSelectors.some(select => select(state) !== select(previousState)),
        effect: queueRun,
      }),
    );

    return () => {
      i18n.off('languageChanged', queueRun);
      removeStoreListener();
    };
  };
}
