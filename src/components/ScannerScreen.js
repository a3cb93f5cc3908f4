import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CodeScanner } from './CodeScanner.js';
import { ScreenHeader } from './ScreenHeader.js';

/** A CodeScanner that fills the screen. `children` follow the header. */
export function ScannerScreen({ title, onClose, children, ...scannerProps }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const closeAction = { icon: 'close', label: t('actions.close'), onPress: onClose };
  const header = (
    <>
      {isFocused && <StatusBar style="light" />}
      <ScreenHeader title={title} color="onDark" leadingAction={closeAction} actions={[]} />
      {children}
    </>
  );
  return (
    <CodeScanner
      header={header}
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      {...scannerProps}
    />
  );
}
