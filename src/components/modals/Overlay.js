import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import { useContext, useId, useLayoutEffect } from 'react';
import { FormProvider, useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { useOverlayRegistry } from './OverlayHost';

/**
 * Renders `children` in a layer of OverlayHost, with the navigation and form
 * contexts of this position in the tree. The layer is hidden, and keeps its
 * state, while another screen covers its own.
 */
export const Overlay = ({ onRequestClose, children }) => {
  const id = useId();
  const { setLayer, removeLayer } = useOverlayRegistry();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const form = useFormContext();
  const isVisible = useIsScreenFocused();

  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, [isVisible]);

  useLayoutEffect(() => {
    const element = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          {form ? <FormProvider {...form}>{children}</FormProvider> : children}
        </NavigationRouteContext>
      </NavigationContext>
    );
    setLayer({ id, element, isVisible, onRequestClose });
  });

  useLayoutEffect(() => () => removeLayer(id), [id, removeLayer]);

  return null;
};
