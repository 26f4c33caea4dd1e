import { createContext, useContext, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { SheetExitTransition } from './SheetExitTransition';

const OverlayRegistryContext = createContext(null);
const OverlayLayersContext = createContext([]);

const upsertLayer = (layers, layer) =>
  layers.some(({ id }) => id === layer.id)
    ? layers.map(current => (current.id === layer.id ? layer : current))
    : [...layers, layer];

export const useOverlayRegistry = () => useContext(OverlayRegistryContext);

export const useTopLayer = () =>
  useContext(OverlayLayersContext).findLast(layer => layer.isVisible);

/** Holds the stack of overlay layers in the order in which they opened. */
export const OverlayProvider = ({ children }) => {
  const [layers, setLayers] = useState([]);
  const exitTransitionRef = useRef(null);

  const registry = useMemo(
    () => ({
      exitTransitionRef,
      setLayer: layer => setLayers(current => upsertLayer(current, layer)),
      removeLayer: id =>
        setLayers(current => current.filter(layer => layer.id !== id)),
      startExitTransition: sheetHeight =>
        exitTransitionRef.current?.start(sheetHeight),
    }),
    [],
  );

  return (
    <OverlayRegistryContext value={registry}>
      <OverlayLayersContext value={layers}>{children}</OverlayLayersContext>
    </OverlayRegistryContext>
  );
};

/**
 * Draws the layers above `children` as plain views. Native Modals are avoided
 * because iOS presents one view controller at a time: a second Modal, the
 * camera or the share sheet fails to open while one is being dismissed.
 */
export const OverlayHost = ({ children }) => {
  const layers = useContext(OverlayLayersContext);
  const { exitTransitionRef } = useOverlayRegistry();
  const topLayer = useTopLayer();

  useHardwareBack(Boolean(topLayer), () => topLayer.onRequestClose());

  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        aria-hidden={Boolean(topLayer)}
        style={styles.fill}
      >
        {children}
      </View>
      <SheetExitTransition ref={exitTransitionRef} />
      {layers.map(layer => (
        <View
          key={layer.id}
          collapsable={false}
          aria-hidden={layer !== topLayer}
          style={[StyleSheet.absoluteFill, !layer.isVisible && styles.hidden]}
        >
          {layer.element}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  // Unlike `display: 'none'`, this keeps the layout, which virtualized lists depend on.
  hidden: {
    opacity: 0,
    pointerEvents: 'none',
    transform: [{ translateX: '-100%' }],
  },
});
