import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { AppText } from '../components/AppText';
import { formatElapsedTime, getElapsedMilliseconds, type Timer } from '../domain/timer';
import { useServices } from '../platform/ServicesContext';

const REFRESH_INTERVAL_MS = 1000;

/** The only part of Home that renders each second, and only while Home is focused. */
export function ElapsedTime({ timer }: { timer: Timer }): ReactElement {
  const { clock } = useServices();
  const readElapsedTime = useCallback(
    () => formatElapsedTime(getElapsedMilliseconds(timer, clock.getNow())),
    [timer, clock],
  );
  const [elapsedTime, setElapsedTime] = useState(readElapsedTime);

  useFocusEffect(
    useCallback(() => {
      setElapsedTime(readElapsedTime());
      if (timer.runningSince) {
        const interval = setInterval(() => setElapsedTime(readElapsedTime()), REFRESH_INTERVAL_MS);
        return () => clearInterval(interval);
      }
    }, [timer, readElapsedTime]),
  );

  return (
    <AppText
      role="timer"
      numberOfLines={1}
      adjustsFontSizeToFit
      variant="statistic"
      color={timer.runningSince ? 'accent' : 'text'}
    >
      {elapsedTime}
    </AppText>
  );
}
