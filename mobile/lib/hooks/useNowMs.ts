/** A clock for rendering. */
import { MINUTE_MS } from '@lajur/core/formats';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** Returns the epoch time. It updates on each whole minute and on return to the foreground. */
export function useNowMs(): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const updateClock = (): void => setNowMs(Date.now());
    const timer = setTimeout(updateClock, MINUTE_MS - (nowMs % MINUTE_MS));
    const unsubscribe = focusManager.subscribe(updateClock);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [nowMs]);

  return nowMs;
}
