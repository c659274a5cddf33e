import {
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { usePalette, useReduceMotion } from '../context/AppearanceContext';
import { LayerIdContext, useIsCovered, useLayerActions } from '../context/LayerContext';
import { useServices } from '../context/ServicesContext';
import { useStableCallback } from '../hooks/useStableCallback';

const ENTRANCE_MS = 200;

interface OverlayProps extends PropsWithChildren {
  readonly label: string;
  readonly testID: string;
  /** Called for the system's back or escape gesture and for a tap on the scrim. */
  readonly onDismiss: () => void;
  /** Positions the children within the window. */
  readonly style?: StyleProp<ViewStyle>;
  readonly slideDistance?: number;
}

/** A modal layer over the whole window. Render it beside `ScreenFrame`, not inside. */
export function Overlay(props: OverlayProps): ReactElement {
  const { systemBack } = useServices().device;
  const layerActions = useLayerActions();
  const layerId = useId();
  const dismissOverlay = useStableCallback(props.onDismiss);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return layerActions.openLayer(layerId);
  }, [layerActions, layerId]);
  useEffect(() => systemBack.subscribe(dismissOverlay), [systemBack, dismissOverlay]);

  return (
    <LayerIdContext value={layerId}>
      <OverlayContent {...props} />
    </LayerIdContext>
  );
}

function OverlayContent({
  label,
  testID,
  onDismiss,
  style,
  slideDistance = 0,
  children,
}: OverlayProps): ReactElement {
  const palette = usePalette();
  const isCovered = useIsCovered();
  const reducesMotion = useReduceMotion();
  const [entrance] = useState(() => new Animated.Value(reducesMotion ? 1 : 0));
  const [translateY] = useState(() =>
    entrance.interpolate({ inputRange: [0, 1], outputRange: [slideDistance, 0] }),
  );

  useEffect(() => {
    const animation = Animated.timing(entrance, {
      toValue: 1,
      duration: ENTRANCE_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [entrance]);

  return (
    <Animated.View
      role="dialog"
      aria-label={label}
      aria-modal={!isCovered}
      aria-hidden={isCovered}
      onAccessibilityEscape={onDismiss}
      testID={testID}
      style={[StyleSheet.absoluteFill, styles.clipped, { opacity: entrance }]}
    >
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={onDismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
        <Animated.View style={[styles.passThrough, style, { transform: [{ translateY }] }]}>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  passThrough: { flex: 1, pointerEvents: 'box-none' },
});
