import {useEffect, useState} from 'react';

const LOCK_DURATION_MS = 400;

/** `isLocked` is true for a moment after `startLock`, so that a control can ignore a second tap. */
export function useDoubleTapLock({isInitiallyLocked = false} = {}) {
  const [isLocked, setLocked] = useState(isInitiallyLocked);

  useEffect(() => {
    if (isLocked) {
      const timer = setTimeout(() => setLocked(false), LOCK_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isLocked]);

  return {isLocked, startLock: () => setLocked(true)};
}
