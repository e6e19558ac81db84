import { useEffect, useState } from 'react';

/** Returns true once `condition` has held for `durationMs`, by default since the mount. */
export function useHasLasted(durationMs: number, condition = true): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (condition) {
      const timer = setTimeout(() => setHasLasted(true), durationMs);
      return () => {
        clearTimeout(timer);
        setHasLasted(false);
      };
    }
  }, [condition, durationMs]);
  return condition && hasLasted;
}
