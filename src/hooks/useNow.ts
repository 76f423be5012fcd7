import { useEffect, useReducer } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Returns the clock's time, and renders the component again every intervalMs. */
export function useNow(intervalMs: number): Date {
  const { clock } = useServices();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const intervalId = setInterval(requestRender, intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs]);

  return clock.getNow();
}
