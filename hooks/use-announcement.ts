import { useEffect } from 'react';

import { useServices } from './use-services';

/** Has a screen reader speak `text` on mount and whenever it changes. */
export function useAnnouncement(text: string): void {
  const { device } = useServices();
  useEffect(() => {
    device.announceText(text);
  }, [device, text]);
}
