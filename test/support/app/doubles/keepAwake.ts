import { useEffect } from 'react';

/** The display stays on while this is not empty. */
export const keepAwakeTags = new Set();

export function useKeepAwake(tag) {
  useEffect(() => {
    keepAwakeTags.add(tag);
    return () => void keepAwakeTags.delete(tag);
  }, [tag]);
}
