import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { OverlayHost } from '../components/OverlayHost.js';
import { colors } from '../constants/theme.js';

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
};

const DOCUMENT_TITLE = { formatter: () => 'Tích' };

export function NavigationRoot({ initialState, children }) {
  return (
    <NavigationContainer theme={THEME} documentTitle={DOCUMENT_TITLE} initialState={initialState}>
      <OverlayHost>{children}</OverlayHost>
    </NavigationContainer>
  );
}
