import { useEffect } from 'react';

import { useServices } from './use-services';

/** Every screen that can be the first one calls this when it has its content. */
export function useHideSplashScreen(isReady: boolean = true): void {
  const { device } = useServices();
  useEffect(() => {
    if (isReady) device.hideSplashScreen();
  }, [device, isReady]);
}
