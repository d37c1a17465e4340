import { createContext, useContext, useLayoutEffect, useState, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';

interface ModalLayerProps {
  /** The accessible name. */
  label: string;
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onClose(): void;
  children: ReactNode;
}

type SetChildLayer = (layer: ModalLayerProps | undefined) => void;

const ParentLayerContext = createContext<SetChildLayer | undefined>(undefined);

/**
 * Renders nested layers in one native modal. UIKit applies a dismissal to the presented child if
 * there is one, so two nested modals that unmount together can leave the outer one blocking input.
 */
function IosLayerStack({ onClose, children }: ModalLayerProps) {
  const [childLayer, setChildLayer] = useState<ModalLayerProps>();
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={childLayer !== undefined}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}>
        <ParentLayerContext value={setChildLayer}>{children}</ParentLayerContext>
      </View>
      {childLayer && <IosLayerStack {...childLayer} />}
    </>
  );
}

/** A transparent full-screen layer that is open while it is mounted. Layers may be nested. */
export function ModalLayer(props: ModalLayerProps) {
  const setChildLayer = useContext(ParentLayerContext);
  useLayoutEffect(() => {
    setChildLayer?.(props);
    return () => setChildLayer?.(undefined);
  }, [setChildLayer, props]);

  if (setChildLayer) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.label}
      onRequestClose={props.onClose}>
      {Platform.OS === 'ios' ? <IosLayerStack {...props} /> : props.children}
    </Modal>
  );
}
