import { useEffect, useState } from 'react';

const DOUBLE_TAP_WINDOW_MS = 400;

/**
 * True just after mounting. A consequential control that appears under the finger stays disabled that long,
 * so that the second tap of a double tap does not press it.
 */
export function useIsNewlyMounted(): boolean {
  const [isNewlyMounted, setIsNewlyMounted] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsNewlyMounted(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, []);

  return isNewlyMounted;
}
