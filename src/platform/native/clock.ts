import moment from 'moment-timezone';
import { AppState } from 'react-native';
import { MILLISECONDS_PER_MINUTE } from '../../domain/duration';
import type { Clock } from '../services';

export const clock: Clock = {
  getNow: () => new Date(),

  // Unlike Intl, guess() only returns a zone that moment-timezone has data for.
  getTimeZone: () => moment.tz.guess(),

  onTick(listener) {
    let timeout = scheduleTick();

    function scheduleTick(): ReturnType<typeof setTimeout> {
      return setTimeout(emitTick, MILLISECONDS_PER_MINUTE - (Date.now() % MILLISECONDS_PER_MINUTE));
    }

    function emitTick(): void {
      clearTimeout(timeout);
      timeout = scheduleTick();
      listener();
    }

    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        // The phone may have changed zones in the background; `true` refreshes the cached guess.
        moment.tz.guess(true);
        emitTick();
      }
    });

    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  },
};
