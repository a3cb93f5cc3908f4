import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CodeScanner } from '../../components/CodeScanner.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';

export function ReaderCodeScanner({ title, onScan, onClose }) {
  const { t } = useTranslation('card');
  const insets = useSafeAreaInsets();
  const backAction = { icon: 'arrow-left', label: t('actions.back'), onPress: onClose };
  return (
    <>
      <StatusBar style="light" />
      <CodeScanner
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        header={
          <ScreenHeader title={title} color="onDark" leadingAction={backAction} actions={[]} />
        }
        hint={t('reader.scanHint')}
        onScan={onScan}
      />
    </>
  );
}
