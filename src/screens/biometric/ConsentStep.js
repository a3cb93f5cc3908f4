import { useTranslation } from 'react-i18next';
import { ENROLLMENT_CAPTURE_COUNTS } from '@tich/domain/biometrics';
import { CONSENT_GIVERS } from '@tich/domain/schemas/biometric';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ChoiceField } from '../../components/ChoiceField.js';
import { FormField } from '../../components/FormField.js';
import { ListRow } from '../../components/ListRow.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { LocationChoice } from './LocationChoice.js';
import { LOCATION_APPEARANCE, MODALITY_ICONS } from './templateAppearance.js';

// CONSENT_VERSION names this text in each record of consent.
function PrivacyNotice({ modality }) {
  const { t } = useTranslation('biometric');
  const iconByTopic = {
    photos: 'image-off-outline',
    template: MODALITY_ICONS[modality],
    removal: 'delete-outline',
  };
  return (
    <Card isList>
      {Object.entries(iconByTopic).map(([topic, icon]) => (
        <ListRow
          key={topic}
          icon={icon}
          tone="accent"
          title={t(`consent.${topic}.title`)}
          subtitle={t(`consent.${topic}.message`, { total: ENROLLMENT_CAPTURE_COUNTS[modality] })}
        />
      ))}
    </Card>
  );
}

function MemberFields({ form, card }) {
  const { t } = useTranslation('biometric');
  const options = CONSENT_GIVERS.map((value) => ({ value, label: t(`consent.givers.${value}`) }));
  return (
    <>
      <Card isList>
        <ListRow
          {...LOCATION_APPEARANCE.card}
          title={t('locationTitles.card', { last4: card.last4 })}
          subtitle={t('consent.cardHint')}
        />
      </Card>
      <FormField
        control={form.control}
        name="role"
        component={ChoiceField}
        label={t('consent.giver')}
        options={options}
      />
      {form.values.role === 'guardian' && (
        <FormField
          control={form.control}
          name="guardianName"
          label={t('consent.guardianName')}
          autoCapitalize="words"
          returnKeyType="done"
        />
      )}
    </>
  );
}

/** Says what is kept and where, and takes the consent. `form` is from `useConsentForm`. */
export function ConsentStep({ title, form, modality, cards, memberName }) {
  const { t } = useTranslation('biometric');
  const footer = (
    <Button
      label={t('actions.continue')}
      isDisabled={!form.values.hasConsented}
      onPress={form.submit}
    />
  );
  return (
    <Screen title={title} footer={footer}>
      <OfflineBanner />
      <PrivacyNotice modality={modality} />
      {memberName ? (
        <MemberFields form={form} card={cards[0]} />
      ) : (
        <FormField control={form.control} name="cardId" component={LocationChoice} cards={cards} />
      )}
      <Card isList>
        <FormField
          control={form.control}
          name="hasConsented"
          component={SwitchRow}
          title={memberName ? t('consent.memberTitle') : t('consent.ownTitle')}
          subtitle={
            memberName ? t('consent.memberMessage', { memberName }) : t('consent.ownMessage')
          }
        />
      </Card>
    </Screen>
  );
}
