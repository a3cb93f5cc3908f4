import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../hooks/useAdapters.js';
import { useDialog } from '../hooks/useDialog.js';
import { formatCoordinates, parseCoordinates } from '../utils/coordinates.js';
import { Banner } from './Banner.js';
import { Button } from './Button.js';
import { TextField } from './TextField.js';

/** `status` is `'idle'`, `'locating'`, `'denied'` or `'unavailable'`. */
function usePositionRequest(onPosition) {
  const { t } = useTranslation();
  const { location } = useAdapters();
  const { confirm } = useDialog();
  const [status, setStatus] = useState('idle');

  const requestPosition = async () => {
    let permission = await location.getPermission();
    if (permission === 'undetermined') {
      const isAccepted = await confirm({
        title: t('location.explainTitle'),
        message: t('location.explainMessage'),
        confirmLabel: t('actions.continue'),
      });
      if (!isAccepted) return;
      permission = await location.requestPermission();
    }
    setStatus(permission === 'granted' ? 'locating' : 'denied');
    if (permission !== 'granted') return;
    const position = await location.getPosition();
    setStatus(position ? 'idle' : 'unavailable');
    if (position) onPosition(position);
  };

  return { status, requestPosition };
}

/** Coordinates, typed or read from the phone. `onChange` gets `{ lat, lng }`, or null for bad text. */
export function LocationField({ initialValue, onChange, error, ref }) {
  const { t } = useTranslation();
  const { location } = useAdapters();
  const [text, setText] = useState(initialValue ? formatCoordinates(initialValue) : '');
  const handleChange = (newText) => {
    setText(newText);
    onChange(parseCoordinates(newText));
  };
  const { status, requestPosition } = usePositionRequest((position) =>
    handleChange(formatCoordinates(position)),
  );

  return (
    <>
      <TextField
        ref={ref}
        label={t('location.label')}
        hint={t('location.hint')}
        value={text}
        onChange={handleChange}
        error={error}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <Button
        variant="secondary"
        isCompact
        icon="crosshairs-gps"
        label={t('location.useCurrent')}
        isLoading={status === 'locating'}
        onPress={requestPosition}
      />
      {status === 'unavailable' && <Banner tone="warning" message={t('location.unavailable')} />}
      {status === 'denied' && (
        <Banner
          tone="warning"
          message={t('location.denied')}
          action={{ label: t('actions.openSettings'), onPress: location.openSettings }}
        />
      )}
    </>
  );
}
