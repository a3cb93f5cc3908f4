import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { columnStyle, spacing } from '../constants/theme.js';
import { useCameraPermission } from '../hooks/useCameraPermission.js';
import { Button } from './Button.js';
import { Card } from './Card.js';
import { EmptyState } from './EmptyState.js';

/** Renders `children` once the camera is allowed. Until then it gives `explanation` and the next step. */
export function CameraPermissionGate({ explanation, children }) {
  const { t } = useTranslation('payment');
  const { permission, requestPermission, openSettings } = useCameraPermission();
  if (!permission) return null;
  if (permission.status === 'granted') return children;

  const isDenied = permission.status === 'denied';
  const allowAction = { label: t('camera.allow'), onPress: requestPermission };
  const settingsAction = {
    label: t('actions.openSettings'),
    icon: 'cog-outline',
    onPress: openSettings,
  };
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Card style={styles.card}>
        <EmptyState
          icon={isDenied ? 'camera-off-outline' : 'camera-outline'}
          title={isDenied ? t('camera.deniedTitle') : t('camera.askTitle')}
          message={explanation}
          action={isDenied ? settingsAction : allowAction}
        >
          {isDenied && permission.canAskAgain && <Button variant="text" {...allowAction} />}
        </EmptyState>
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...columnStyle, flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  card: { padding: 0 },
});
