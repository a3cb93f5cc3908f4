import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { Card } from '../../components/Card.js';
import { IconButton } from '../../components/IconButton.js';
import { ListRow } from '../../components/ListRow.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { useDialog } from '../../hooks/useDialog.js';
import { useSession } from '../../hooks/useSession.js';
import { useToastedRequest } from '../../hooks/useToastedRequest.js';

export function DevicesScreen() {
  const { t } = useTranslation('profile');
  const { confirm } = useDialog();
  const { user, deviceId } = useSession();
  const { sendRequest, isSubmitting } = useToastedRequest('revokeDevice');
  const { [deviceId]: currentDevice, ...otherDevices } = user.devices;
  const otherEntries = Object.entries(otherDevices).sort(
    ([, first], [, second]) => second.createdAt - first.createdAt,
  );

  async function revokeDevice(id, { name }) {
    const isConfirmed = await confirm({
      title: t('devices.question', { name }),
      message: t('devices.consequence'),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sendRequest(
      { deviceId: id },
      { summary: t('devices.revoke', { name }), successMessage: t('devices.revoked', { name }) },
    );
  }

  const describeDevice = ({ name, createdAt }) => ({
    title: name,
    subtitle: t('devices.since', { createdAt }),
  });
  return (
    <Screen title={t('links.Devices')}>
      <OfflineBanner />
      {currentDevice && (
        <Card isList title={t('devices.current')}>
          <ListRow icon="cellphone-check" tone="success" {...describeDevice(currentDevice)} />
        </Card>
      )}
      {otherEntries.length > 0 && (
        <Card isList title={t('devices.others')}>
          {otherEntries.map(([id, device]) => (
            <ListRow
              key={id}
              icon="cellphone"
              {...describeDevice(device)}
              trailing={
                <IconButton
                  icon="logout"
                  color="error"
                  label={t('devices.revoke', { name: device.name })}
                  isDisabled={isSubmitting}
                  onPress={() => revokeDevice(id, device)}
                />
              }
            />
          ))}
        </Card>
      )}
      <Banner message={otherEntries.length > 0 ? t('devices.advice') : t('devices.noOthers')} />
    </Screen>
  );
}
