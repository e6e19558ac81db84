import { useSyncExternalStore } from 'react';

/** The width at which page.css drops the frame and the panel. */
const phoneWidthQuery = window.parent.matchMedia('(max-width: 700px)');
const isEmbedded = window.parent !== window;

function subscribe(listener: () => void) {
  phoneWidthQuery.addEventListener('change', listener);
  return () => phoneWidthQuery.removeEventListener('change', listener);
}

/** False when the preview page shows the app alone, as on a real phone with bars of its own. */
export function useHasSystemBars(): boolean {
  return useSyncExternalStore(subscribe, () => !(isEmbedded && phoneWidthQuery.matches));
}
