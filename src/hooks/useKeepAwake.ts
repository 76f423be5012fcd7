import { useEffect, useId } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Keeps the screen on while the component is mounted. */
export function useKeepAwake(): void {
  const { keepAwake } = useServices();
  const tag = useId();

  useEffect(() => {
    void keepAwake.activate(tag);
    return () => void keepAwake.deactivate(tag);
  }, [keepAwake, tag]);
}
