import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { Screen } from '../../components/Screen.js';

const SECTION_NAMES = ['stored', 'biometrics', 'sensors', 'shared', 'control'];

export function PrivacyScreen() {
  const { t } = useTranslation('profile');
  return (
    <Screen title={t('links.Privacy')}>
      {SECTION_NAMES.map((name) => (
        <Card key={name} title={t(`privacy.${name}.title`)}>
          <AppText>{t(`privacy.${name}.text`)}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
