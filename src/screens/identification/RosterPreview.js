import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { OptionPicker } from '../../components/OptionPicker.js';
import { PagedList } from '../../components/PagedList.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Screen } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { StatRow } from '../../components/StatRow.js';
import { StatTile } from '../../components/StatTile.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRosterImport } from '../../hooks/useRosterImport.js';
import { RosterPreviewRow } from './RosterPreviewRow.js';

function getSectionName({ cause, previous }) {
  if (cause) return 'skipped';
  return previous ? 'updated' : 'added';
}

function PreviewSummary({ roster, addedCount, isBusy }) {
  const { t } = useTranslation('identification');
  const { formatNumber } = useFormat();
  const { source, sheetName, sheetNames, changes, errors, unchangedCount, ignoredHeadings } =
    roster.preview;
  const notes = [
    unchangedCount > 0 && t('import.unchanged', { count: unchangedCount }),
    ignoredHeadings.length > 0 && t('import.ignored', { headings: ignoredHeadings.join(', ') }),
  ].filter(Boolean);
  const renderTile = (name, count, color) => (
    <StatTile
      label={t(`import.tiles.${name}`)}
      value={formatNumber(count)}
      color={count > 0 ? color : undefined}
    />
  );
  return (
    <>
      <SectionHeader title={source.fileName || t('import.pastedRows')} />
      {sheetNames.length > 1 && (
        <OptionPicker
          label={t('import.sheet')}
          hint={t('import.sheetHint', { sheetCount: sheetNames.length })}
          options={sheetNames.map((name) => ({ value: name, label: name }))}
          value={sheetName}
          isDisabled={isBusy}
          onChange={roster.previewSheet}
        />
      )}
      <StatRow>
        {renderTile('added', addedCount, 'success')}
        {renderTile('updated', changes.length - addedCount, 'warning')}
        {renderTile('skipped', errors.length, 'error')}
      </StatRow>
      {notes.length > 0 && <Banner message={notes.join('\n')} />}
    </>
  );
}

/** Shows what `roster.preview` would change, the bad rows first, and imports it. */
export function RosterPreview({ pointId, roster, onImported }) {
  const { t } = useTranslation('identification');
  const { changes, errors, sheetName } = roster.preview;
  const importing = useRosterImport(pointId, changes);
  const isBusy = importing.isPending || roster.isPending;
  const additions = useMemo(() => changes.filter(({ previous }) => !previous), [changes]);
  const rows = useMemo(
    () => [...errors, ...changes.filter(({ previous }) => previous), ...additions],
    [errors, changes, additions],
  );
  const progressValues = { savedCount: importing.savedCount, totalCount: changes.length };

  const footer = (
    <>
      <ErrorBanner error={importing.error ?? roster.error} />
      {(importing.isPending || importing.savedCount > 0) && (
        <ProgressBar
          progress={importing.savedCount / changes.length}
          label={t('import.progress', progressValues)}
        />
      )}
      {changes.length > 0 ? (
        <Button
          label={t('import.submit', { count: changes.length })}
          isLoading={isBusy}
          onPress={() => importing.mutate(undefined, { onSuccess: onImported })}
        />
      ) : (
        <Button label={t('import.chooseAnother')} onPress={roster.clearPreview} />
      )}
    </>
  );
  return (
    <Screen
      title={t('import.previewTitle')}
      leading={importing.isPending ? 'none' : 'back'}
      onBack={roster.clearPreview}
      footer={footer}
      isScrollable={false}
    >
      <PagedList
        query={{ data: rows, refetch: () => isBusy || roster.previewSheet(sheetName) }}
        header={<PreviewSummary roster={roster} addedCount={additions.length} isBusy={isBusy} />}
        getKey={({ rowNumber }) => String(rowNumber)}
        getSectionTitle={(row) => t(`import.sections.${getSectionName(row)}`)}
        renderItem={(row) => <RosterPreviewRow row={row} />}
      />
    </Screen>
  );
}
