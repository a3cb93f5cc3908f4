import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { useOwnCheckIns } from '../../hooks/useCheckIns.js';
import { CheckInList } from './CheckInList.js';

export function MyCheckInsScreen({ navigation }) {
  const { t } = useTranslation('identification');
  const query = useOwnCheckIns();
  return (
    <Screen title={t('own.title')} isScrollable={false}>
      <CheckInList
        isOwn
        query={query}
        empty={
          <EmptyState
            icon="clipboard-check-outline"
            title={t('own.emptyTitle')}
            message={t('own.emptyMessage')}
            action={{
              label: t('own.scan'),
              icon: 'qrcode-scan',
              onPress: () => navigation.popTo('Tabs', { screen: 'Scan' }),
            }}
          />
        }
      />
    </Screen>
  );
}
