import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { useCardTap } from '../../hooks/useCardTap.js';
import { openAboveTabs } from '../../navigation/openAboveTabs.js';
import { CardTapView } from './CardTapView.js';

export function TouchCardScreen({ navigation }) {
  const { t } = useTranslation('card');
  const cardTap = useCardTap();
  const isFocused = useIsFocused();

  const selectCard = useEffectEvent(async () => {
    const card = await cardTap.selectOwnCard();
    if (card) openAboveTabs(navigation, 'CardScan', { card });
  });
  useEffect(() => {
    if (isFocused) selectCard();
  }, [isFocused]);

  const isNewCard = cardTap.state.error?.code === 'cardNotLinked';
  const linkAction = {
    label: t('link.thisCard'),
    onPress: () => navigation.replace('CardAndBiometrics', { startsLinking: true }),
  };
  return (
    <Screen
      title={t('tap.title')}
      footer={
        <Button variant="secondary" label={t('actions.cancel')} onPress={navigation.goBack} />
      }
    >
      <OfflineBanner />
      <CardTapView cardTap={cardTap} nextAction={isNewCard ? linkAction : null} />
    </Screen>
  );
}
