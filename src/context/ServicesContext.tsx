import { createContext, useSyncExternalStore, type ComponentType } from 'react';

import { useRequiredContext } from './useRequiredContext';
import type { AppServices } from '../services/appServices';
import type { VideoPlayerProps } from '../services/device/media';
import type { Settings } from '../types/settings';

export interface ScreenServices extends AppServices {
  readonly VideoPlayer: ComponentType<VideoPlayerProps>;
}

export const ServicesContext = createContext<ScreenServices | null>(null);

export function useServices(): ScreenServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useSettings(): Settings {
  const { state } = useServices().settings;
  return useSyncExternalStore(state.subscribe, state.getState);
}
