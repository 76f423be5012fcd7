import { useId } from 'react';

/**
 * Returns an id that is unique to the calling component instance and valid inside `url(#id)`.
 * On the web, ids are document-wide, and a gradient that resolves to a hidden screen does not render.
 */
export function useGradientId(): string {
  return `gradient${useId().replace(/[^\w-]/g, '')}`;
}
