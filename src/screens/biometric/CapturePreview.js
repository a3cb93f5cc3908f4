import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { CAPTURE_ASPECT_RATIO } from '../../constants/capture.js';
import { colors, radii } from '../../constants/theme.js';
import { useAdapters } from '../../hooks/useAdapters.js';
import { CaptureOutline } from './CaptureOutline.js';

/** The camera and its outline, as large as the space allows. */
export function CapturePreview({ modality, hasError, ...cameraProps }) {
  const { t } = useTranslation('payment');
  const { Preview } = useAdapters().capture;
  const [width, setWidth] = useState(0);
  const [hasMountError, setHasMountError] = useState(false);

  const fitFrame = ({ nativeEvent: { layout } }) =>
    setWidth(Math.min(layout.width, layout.height * CAPTURE_ASPECT_RATIO));

  if (hasMountError) {
    const action = { label: t('actions.retry'), onPress: () => setHasMountError(false) };
    return <Banner tone="error" message={t('camera.unavailable')} action={action} />;
  }
  return (
    <View style={styles.area} onLayout={fitFrame}>
      <View style={[styles.frame, { width }]}>
        <Preview
          modality={modality}
          style={StyleSheet.absoluteFill}
          onMountError={() => setHasMountError(true)}
          {...cameraProps}
        />
        <CaptureOutline
          modality={modality}
          color={hasError ? 'accent' : 'onDark'}
          isMirrored={cameraProps.facing === 'front'}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, minHeight: 200, alignItems: 'center', justifyContent: 'center' },
  frame: {
    position: 'absolute',
    aspectRatio: CAPTURE_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.shell,
    backgroundColor: colors.onDarkFaint,
  },
});
