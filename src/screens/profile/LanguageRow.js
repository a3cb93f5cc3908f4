import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '@tich/domain/schemas/common';
import { ListRow } from '../../components/ListRow.js';
import { OptionSheet } from '../../components/OptionSheet.js';
import { useDocumentUpdate } from '../../hooks/useDocumentUpdate.js';
import { useSession } from '../../hooks/useSession.js';
import { useToast } from '../../hooks/useToast.js';

/** Saves the language to the profile, which the session applies on every signed-in phone. */
export function LanguageRow() {
  const { t } = useTranslation('profile');
  const { showError } = useToast();
  const { user } = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const { mutate } = useDocumentUpdate(`users/${user.id}`, { onError: showError });
  return (
    <>
      <ListRow
        icon="web"
        title={t('language')}
        subtitle={t(`account:languages.${user.language}`)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`account:languages.${value}`) }))}
        value={user.language}
        onChange={(language) => mutate({ language })}
      />
    </>
  );
}
