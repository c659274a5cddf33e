import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';
import type { Tone } from '../config/colors';

export interface DialogRequest {
  readonly tone: Tone;
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly isDestructive?: boolean;
  /** A second way forward, shown between confirm and cancel. */
  readonly alternativeLabel?: string;
  /** Omitted for a notice, which has one button. */
  readonly cancelLabel?: string;
}

export type DialogAnswer = 'confirm' | 'alternative' | 'cancel';
export type OpenDialog = (request: DialogRequest) => Promise<DialogAnswer>;

export const DialogContext = createContext<OpenDialog | null>(null);

export function useDialog(): OpenDialog {
  return useRequiredContext(DialogContext, 'DialogHost');
}
