import type { CaptureInterruption } from '../../src/services/device/audio';

/** The `detail` of each CustomEvent that a test or the console can dispatch on `window`. */
interface SimulatedEventDetails {
  'koeori:interrupt': CaptureInterruption;
  /** The remaining space of the file store in bytes. Null removes the limit. */
  'koeori:free-bytes': number | null;
}

export function subscribeToSimulatedEvent<Name extends keyof SimulatedEventDetails>(
  name: Name,
  listener: (detail: SimulatedEventDetails[Name]) => void,
): () => void {
  const handleEvent = (event: Event): void =>
    listener((event as CustomEvent<SimulatedEventDetails[Name]>).detail);
  window.addEventListener(name, handleEvent);
  return () => window.removeEventListener(name, handleEvent);
}
