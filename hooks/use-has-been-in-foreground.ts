import { useState, useSyncExternalStore } from 'react';

import { useServices } from './use-services';

/** False while iOS has launched the app in the background, for a notification action. */
export function useHasBeenInForeground(): boolean {
  const { device } = useServices();
  const isInForeground = useSyncExternalStore(device.subscribeToForeground, device.isInForeground);
  const [hasBeenInForeground, setHasBeenInForeground] = useState(isInForeground);
  if (isInForeground && !hasBeenInForeground) setHasBeenInForeground(true);
  return hasBeenInForeground;
}
