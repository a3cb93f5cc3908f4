import { useTranslation } from 'react-i18next';
import { formatPhone } from '@tich/domain/phone';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { IconBadge } from '../../components/IconBadge.js';
import { ListRow } from '../../components/ListRow.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { useDialog } from '../../hooks/useDialog.js';
import { useSession } from '../../hooks/useSession.js';
import { useSignOut } from '../../hooks/useSignOut.js';
import { LanguageRow } from './LanguageRow.js';
import { PhoneBiometricsRow } from './PhoneBiometricsRow.js';
import { WORK_LINKS } from './workLinks.js';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const { confirm } = useDialog();
  const { user, roles } = useSession();
  const signOut = useSignOut();

  const renderLink = (routeName, icon) =>
    routeName && (
      <ListRow
        key={routeName}
        icon={icon}
        title={t(`links.${routeName}`)}
        onPress={() => navigation.navigate(routeName)}
      />
    );

  async function confirmSignOut() {
    const question = {
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
    };
    if (await confirm(question)) signOut.mutate();
  }

  return (
    <Screen title={t('tabs.Profile')}>
      <OfflineBanner />
      <Card isList>
        <ListRow
          leading={<IconBadge icon="account" tone="accent" size={56} />}
          title={user.fullName}
          subtitle={formatPhone(user.phone)}
          accessibilityHint={t('links.EditName')}
          trailing={<Icon name="pencil-outline" />}
          onPress={() => navigation.navigate('EditName')}
        />
      </Card>
      <Card isList>
        {renderLink('BankAccounts', 'bank-outline')}
        {renderLink('CardAndBiometrics', 'contactless-payment')}
        {renderLink('MyCheckIns', 'clipboard-check-outline')}
      </Card>
      <SectionHeader title={t('sections.work')} />
      <Card isList>
        {WORK_LINKS.map(({ role, icon, routeName, signUpRouteName }) =>
          renderLink(roles.includes(role) ? routeName : signUpRouteName, icon),
        )}
      </Card>
      <SectionHeader title={t('sections.security')} />
      <Card isList>
        <PhoneBiometricsRow />
        {renderLink('ChangePin', 'dialpad')}
        {renderLink('ResetPin', 'lock-reset')}
        {renderLink('Devices', 'cellphone-key')}
        {renderLink('FreezeWallets', 'snowflake')}
      </Card>
      <SectionHeader title={t('sections.general')} />
      <Card isList>
        <LanguageRow />
        {renderLink('FeesAndLimits', 'percent-outline')}
        {renderLink('Privacy', 'shield-lock-outline')}
      </Card>
      <Button
        variant="secondary"
        icon="logout"
        label={t('signOut.action')}
        isLoading={signOut.isPending}
        onPress={confirmSignOut}
      />
      <Button
        variant="dangerText"
        label={t('links.DeleteAccount')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}
