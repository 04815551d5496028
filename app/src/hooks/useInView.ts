import { createContext, use, useCallback, useEffect, useRef } from 'react';

/** Provided by whatever hides its children while they stay mounted. */
export const InViewContext = createContext<() => boolean>(() => true);

/** Returns a check of whether the component can still be seen. A change renders nothing. */
export function useInView(shown = true): () => boolean {
  const isParentInView = use(InViewContext);
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = shown;
    return () => {
      isShown.current = false;
    };
  }, [shown]);
  return useCallback(() => isShown.current && isParentInView(), [isParentInView]);
}
