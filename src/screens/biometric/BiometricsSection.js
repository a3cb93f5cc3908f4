import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { useBiometricTemplates, useMemberTemplates } from '../../hooks/useBiometricTemplates.js';
import { TemplateList } from './TemplateList.js';

function listWritableCards(cards) {
  return cards.filter(({ status }) => status === 'active').map(({ id, last4 }) => ({ id, last4 }));
}

/** The user's own biometrics. Each of `cards` has `{ id, last4, status }`. */
export function BiometricsSection({ cards }) {
  return <TemplateList query={useBiometricTemplates()} cards={listWritableCards(cards)} />;
}

/** The biometrics on a member's identity-only `card`, for the point's administrator. */
export function MemberBiometricsSection({ card, memberName }) {
  const { t } = useTranslation('biometric');
  const query = useMemberTemplates(card.id);
  if (query.error?.code === 'cardNotOwned') return <Banner message={t('section.sharedCard')} />;
  return <TemplateList query={query} cards={listWritableCards([card])} memberName={memberName} />;
}
