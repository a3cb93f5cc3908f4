import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { IconButton } from '../../components/IconButton.js';
import { ListRow } from '../../components/ListRow.js';
import { Sheet } from '../../components/Sheet.js';
import { LOCATION_APPEARANCE } from './templateAppearance.js';

function TemplateRow({ template, onRemove }) {
  const { t } = useTranslation('biometric');
  const { location, cardLast4, createdAt, consent } = template;
  const title = t(`locationTitles.${location}`, { last4: cardLast4 });
  const lines = [t('section.addedOn', { createdAt })];
  if (consent.giver) lines.push(t('section.consentBy', { name: consent.giver.fullName }));
  return (
    <ListRow
      {...LOCATION_APPEARANCE[location]}
      title={title}
      subtitle={lines.join('\n')}
      trailing={
        <IconButton
          icon="delete-outline"
          color="error"
          label={t('remove.action', { title })}
          onPress={() => onRemove(template)}
        />
      }
    />
  );
}

/** Each place that keeps `modality`. */
export function TemplateSheet({ modality, templates, onEnroll, onRemove, onClose }) {
  const { t } = useTranslation('biometric');
  const footer = onEnroll && (
    <Button
      variant="secondary"
      icon="camera-outline"
      label={t('section.enrollAgain')}
      onPress={onEnroll}
    />
  );
  return (
    <Sheet isVisible title={t(`modalities.${modality}`)} onClose={onClose} footer={footer}>
      {templates.map((template) => (
        <TemplateRow key={template.id} template={template} onRemove={onRemove} />
      ))}
    </Sheet>
  );
}
