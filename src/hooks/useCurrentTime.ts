import { useEffect, useState, createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Session } from '../services/session/session';

const TICK_INTERVAL_MS = 10_000;

export const CurrentTimeContext = createContext<StoreApi<number> | null>(null);

/** Runs the one timer behind all age labels. Its result is the value of `CurrentTimeContext`. */
export function useCurrentTimeStore({ clock, device, queries }: Session): StoreApi<number> {
  const [store] = useState(() => createStore(clock.getTime));
  useEffect(() => {
    const updateTime = () => store.setState(clock.getTime());
    const timer = setInterval(updateTime, TICK_INTERVAL_MS);
    const unsubscribeFromLifecycle = device.lifecycle.subscribe(updateTime);
    // The stored response may have corrected the clock's offset, and would appear expired.
    const unsubscribeFromChanges = queries.subscribeToStoredChanges(() => {
      if (Math.abs(clock.getTime() - store.getState()) > TICK_INTERVAL_MS) updateTime();
    });
    return () => {
      clearInterval(timer);
      unsubscribeFromLifecycle();
      unsubscribeFromChanges();
    };
  }, [clock, device, queries, store]);
  return store;
}

/**
 * Derives a value from the server time, which lags by up to 10 s. The component renders again only
 * when that value changes, so `selectValue` must return a primitive.
 */
export function useCurrentTime<Value extends string | number | boolean | null>(
  selectValue: (time: number) => Value,
): Value {
  const store = useContext(CurrentTimeContext);
  if (!store) throw new Error('useCurrentTime was called outside CurrentTimeContext');
  return useStore(store, selectValue);
}
