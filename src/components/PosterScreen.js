import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme.js';
import { useImageExport } from '../hooks/useImageExport.js';
import { Button } from './Button.js';
import { QrPoster } from './QrPoster.js';
import { Screen } from './Screen.js';

/** A screen that shows a QrPoster, with buttons to print it and to share it as an image. */
export function PosterScreen({
  poster,
  posterComponent: Poster = QrPoster,
  fileName,
  children,
  ...screenProps
}) {
  const { t } = useTranslation();
  const { viewRef, shareImage, printImage, isBusy } = useImageExport(fileName);
  const buttonProps = { isDisabled: isBusy, style: styles.button };
  const footer = (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        icon="printer-outline"
        label={t('actions.print')}
        onPress={printImage}
        {...buttonProps}
      />
      <Button
        icon="share-variant-outline"
        label={t('actions.share')}
        onPress={shareImage}
        {...buttonProps}
      />
    </View>
  );
  return (
    <Screen footer={footer} {...screenProps}>
      <Poster ref={viewRef} {...poster} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
