import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
} from 'react';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';
import type { FocusTarget } from '../services/device/system';

// Sheets and dialogs are layers of plain views. iOS cannot present a native modal, a picker or the
// share sheet while another modal is opening or closing, so the app uses no native Modal.

const BASE_LAYER_ID = 'base';

interface LayerActions {
  /** Puts the layer on top, and returns the function that removes it. */
  openLayer(layerId: string): () => void;
  /** Notes the control that gets the focus back when the layer is uncovered. */
  setReturnFocus(layerId: string, target: RefObject<FocusTarget | null>): void;
}

/** The layer that a component is rendered in. */
export const LayerIdContext = createContext(BASE_LAYER_ID);
const TopLayerIdContext = createContext(BASE_LAYER_ID);
const LayerActionsContext = createContext<LayerActions | null>(null);

export function LayerProvider({ children }: PropsWithChildren): ReactElement {
  const { accessibility } = useServices().device;
  const [layerIds, setLayerIds] = useState([BASE_LAYER_ID]);
  const returnTargetsRef = useRef(new Map<string, RefObject<FocusTarget | null>>());
  const topLayerId = layerIds[layerIds.length - 1];

  const actions = useMemo<LayerActions>(
    () => ({
      openLayer: (layerId) => {
        setLayerIds((ids) => [...ids, layerId]);
        return () => {
          returnTargetsRef.current.delete(layerId);
          setLayerIds((ids) => ids.filter((id) => id !== layerId));
        };
      },
      setReturnFocus: (layerId, target) => returnTargetsRef.current.set(layerId, target),
    }),
    [],
  );

  useEffect(() => {
    const target = returnTargetsRef.current.get(topLayerId)?.current;
    if (target) accessibility.moveFocus(target);
  }, [accessibility, topLayerId]);

  return (
    <LayerActionsContext value={actions}>
      <TopLayerIdContext value={topLayerId}>{children}</TopLayerIdContext>
    </LayerActionsContext>
  );
}

export function useLayerActions(): LayerActions {
  return useRequiredContext(LayerActionsContext, 'LayerProvider');
}

/** Whether a sheet or dialog is open above the calling component. */
export function useIsCovered(): boolean {
  return useContext(TopLayerIdContext) !== useContext(LayerIdContext);
}

/** Returns a function that makes `target` the control to which the focus returns in this layer. */
export function useReturnFocus(target: RefObject<FocusTarget | null>): () => void {
  const actions = useLayerActions();
  const layerId = useContext(LayerIdContext);
  return useCallback(() => actions.setReturnFocus(layerId, target), [actions, layerId, target]);
}
