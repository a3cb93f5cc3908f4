import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../components/StatusPill.js';
import { useCountdown } from '../../hooks/useCountdown.js';
import { CardFailure } from './CardFailure.js';
import { TouchPrompt } from './TouchPrompt.js';

/** Shows the state of `cardTap`, from `useCardTap`. `nextAction` is as for CardFailure. */
export function CardTapView({ cardTap: { state }, isCompact, nextAction }) {
  const { t } = useTranslation('card');
  const remainingSeconds = useCountdown(state.endsAt ?? null);
  if (state.phase === 'failed') {
    return <CardFailure error={state.error} retry={state.retry} nextAction={nextAction} />;
  }
  const isWaiting = state.phase === 'waiting';
  return (
    <TouchPrompt
      isCompact={isCompact}
      title={state.phase === 'reading' ? t('tap.reading') : t('tap.waiting')}
      message={t('tap.hint')}
    >
      <StatusPill
        tone={isWaiting ? 'warning' : 'primary'}
        icon={isWaiting ? 'timer-outline' : 'contactless-payment'}
        label={isWaiting ? t('tap.secondsLeft', { remainingSeconds }) : t('tap.keepStill')}
      />
    </TouchPrompt>
  );
}
