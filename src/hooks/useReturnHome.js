import { TabActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { runAfterPaint } from '../utils/runAfterPaint.js';

/**
 * For the result of a scan. Returns a function that goes to Home, and makes the system's Back land
 * there too: the scanner would read the same code again.
 */
export function useReturnHome() {
  const navigation = useNavigation();
  useEffect(() => {
    const target = navigation.getState().routes[0].state?.key;
    runAfterPaint(() => {
      if (target && navigation.isFocused())
        navigation.dispatch({ ...TabActions.jumpTo('Home'), target });
    });
  }, [navigation]);
  return () => navigation.popTo('Tabs', { screen: 'Home' });
}
