import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { PosterScreen } from '../../components/PosterScreen.js';
import { QueryScreen } from '../../components/QueryScreen.js';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation.js';
import { usePosterCode } from '../../hooks/useIdentificationPoints.js';
import { useToast } from '../../hooks/useToast.js';

export function CheckInPosterScreen({ point }) {
  const { t } = useTranslation('identification');
  const { showToast } = useToast();
  const query = usePosterCode(point.id);
  const replacing = useConfirmedMutation('replacePosterCode', {
    onSuccess: () => showToast(t('poster.replaced')),
  });
  const dialog = {
    title: t('poster.replaceTitle'),
    message: t('poster.replaceMessage'),
    confirmLabel: t('poster.replaceConfirm'),
  };
  return (
    <QueryScreen title={t('poster.title')} query={query}>
      {({ qrPayload }) => (
        <PosterScreen
          title={t('poster.title')}
          fileName={point.name}
          poster={{
            title: point.name,
            subtitle: point.address,
            payload: qrPayload,
            caption: t(`poster.captions.${point.purpose}`),
          }}
        >
          <Button
            variant="dangerText"
            icon="autorenew"
            label={t('poster.replace')}
            isLoading={replacing.isPending}
            onPress={() => replacing.confirmAndMutate(dialog, { pointId: point.id })}
          />
        </PosterScreen>
      )}
    </QueryScreen>
  );
}
