import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Screen } from '../../components/Screen.js';
import { spacing } from '../../constants/theme.js';
import { useCallableMutation } from '../../hooks/useCallableMutation.js';
import { useToast } from '../../hooks/useToast.js';
import { ChipTabs } from './ChipTabs.js';
import { CodeTab } from './CodeTab.js';
import { MembersTab } from './MembersTab.js';
import { StatementTab } from './StatementTab.js';
import { TodayTab } from './TodayTab.js';

const COMPONENT_BY_TAB = {
  today: TodayTab,
  statement: StatementTab,
  members: MembersTab,
  code: CodeTab,
};

function ArchivedBanner({ pointId }) {
  const { t } = useTranslation('identification');
  const { showError } = useToast();
  const restoring = useCallableMutation('setIdentificationPointStatus', { onError: showError });
  return (
    <Banner
      tone="warning"
      icon="archive-outline"
      message={t('point.archived')}
      action={{
        label: t('point.restore'),
        onPress: () => restoring.mutate({ pointId, status: 'active' }),
      }}
    />
  );
}

export function IdentificationPointScreen({ navigation, route, point }) {
  const { t } = useTranslation('identification');
  const [activeTab, setActiveTab] = useState(route.params.initialTab ?? 'today');
  const Tab = COMPONENT_BY_TAB[activeTab];
  const openRoute = (routeName) => navigation.navigate(routeName, { pointId: point.id });

  const actions = [
    {
      icon: 'shield-account-outline',
      label: t('admins.title'),
      onPress: () => openRoute('PointAdmins'),
    },
    {
      icon: 'pencil-outline',
      label: t('form.editTitle'),
      onPress: () => openRoute('IdentificationPointForm'),
    },
  ];
  const footer = point.status === 'active' && activeTab === 'today' && (
    <Button
      icon="contactless-payment"
      label={t('point.startReader')}
      onPress={() => openRoute('CardReader')}
    />
  );

  return (
    <Screen title={point.name} actions={actions} footer={footer} isScrollable={false}>
      <ChipTabs
        names={Object.keys(COMPONENT_BY_TAB)}
        getLabel={(tab) => t(`point.tabs.${tab}`)}
        value={activeTab}
        onChange={setActiveTab}
        style={styles.tabs}
      />
      {point.status === 'archived' && <ArchivedBanner pointId={point.id} />}
      <Tab point={point} onTabChange={setActiveTab} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingBottom: spacing.xs },
});
