import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { SetPortalElementsContext } from '../context/PortalContext.js';

/**
 * Draws `children` in OverlayHost, with the navigation of the screen that opened them. The app uses
 * this in place of React Native's Modal, because iOS presents only one of two sibling Modals.
 */
export function Portal({ children }) {
  const id = useId();
  const setElementsById = use(SetPortalElementsContext);
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);

  // A keyboard that the screen below left open would cover the overlay.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  useLayoutEffect(() => {
    const element = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>
    );
    setElementsById((elementsById) => new Map(elementsById).set(id, element));
  }, [id, children, navigation, route, setElementsById]);

  useLayoutEffect(
    () => () =>
      setElementsById((elementsById) => new Map([...elementsById].filter(([key]) => key !== id))),
    [id, setElementsById],
  );

  return null;
}
