import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { TextField } from '../../components/TextField.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useRosterPreview } from '../../hooks/useRosterImport.js';
import { useToast } from '../../hooks/useToast.js';
import { RosterPreview } from './RosterPreview.js';

function RosterSourceForm({ roster, pastedText, onPastedTextChange }) {
  const { t } = useTranslation('identification');
  const hasPastedText = pastedText.trim() !== '';
  const footer = hasPastedText && (
    <Button
      label={t('import.previewRows')}
      isLoading={roster.isPending}
      onPress={() => roster.previewText(pastedText)}
    />
  );
  return (
    <Screen
      title={t('members.import')}
      footer={
        <>
          <ErrorBanner error={roster.error} />
          {footer}
        </>
      }
    >
      <OfflineBanner />
      <Card title={t('import.fileTitle')}>
        <AppText variant="caption">{t('import.fileHint')}</AppText>
        <Button
          variant={hasPastedText ? 'secondary' : 'primary'}
          icon="file-upload-outline"
          label={t('import.chooseFile')}
          isLoading={roster.isPending && !hasPastedText}
          isDisabled={roster.isPending}
          onPress={roster.previewFile}
        />
      </Card>
      <Card>
        <TextField
          label={t('import.pasteLabel')}
          hint={t('import.pasteHint')}
          placeholder={t('import.pasteExample')}
          value={pastedText}
          onChange={onPastedTextChange}
          multiline
          autoCorrect={false}
          inputStyle={styles.pasteInput}
        />
      </Card>
    </Screen>
  );
}

export function ImportRosterScreen({ navigation, point }) {
  const { t } = useTranslation('identification');
  const { showToast } = useToast();
  const [pastedText, setPastedText] = useState('');
  const roster = useRosterPreview(point.id);
  const { allowLeaving } = useDiscardGuard(pastedText !== '' || roster.preview !== null);

  function closeImport() {
    showToast(t('import.done', { count: roster.preview.changes.length }));
    allowLeaving();
    navigation.goBack();
  }

  return roster.preview ? (
    <RosterPreview pointId={point.id} roster={roster} onImported={closeImport} />
  ) : (
    <RosterSourceForm roster={roster} pastedText={pastedText} onPastedTextChange={setPastedText} />
  );
}

const styles = StyleSheet.create({
  pasteInput: { height: 150, textAlignVertical: 'top' },
});
