import { useAction } from './useAction';
import { useServices } from '../context/ServicesContext';
import type { Settings } from '../types/settings';

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useServices();
  const runAction = useAction();
  return (changes) => void runAction(() => settings.updateSettings(changes));
}
