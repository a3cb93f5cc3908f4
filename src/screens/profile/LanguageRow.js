import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '@tich/domain/schemas/common';
import { ListRow } from '../../components/ListRow.js';
import { OptionSheet } from '../../components/OptionSheet.js';
import { useDocumentUpdate } from '../../hooks/useDocumentUpdate.js';
import { useLanguage } from '../../hooks/useLanguage.js';
import { useSession } from '../../hooks/useSession.js';

/** The language is this phone's, so it changes offline too. The profile's copy is for the staff. */
export function LanguageRow() {
  const { t } = useTranslation('profile');
  const { language, changeLanguage } = useLanguage();
  const { user } = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const update = useDocumentUpdate(`users/${user.id}`);

  function selectLanguage(nextLanguage) {
    changeLanguage(nextLanguage);
    update.mutate({ language: nextLanguage });
  }

  return (
    <>
      <ListRow
        icon="web"
        title={t('language')}
        subtitle={t(`account:languages.${language}`)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`account:languages.${value}`) }))}
        value={language}
        onChange={selectLanguage}
      />
    </>
  );
}
