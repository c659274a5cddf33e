import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';

/** Has a screen reader speak `message` whenever it changes. */
export function useAnnouncement(message: string | null | undefined): void {
  const { accessibility } = useServices().device;
  useEffect(() => {
    if (message) accessibility.announceMessage(message);
  }, [accessibility, message]);
}
