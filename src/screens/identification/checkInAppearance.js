export const PURPOSE_ICONS = {
  attendance: 'clipboard-check-outline',
  entry: 'door-open',
  service: 'ticket-confirmation-outline',
  parking: 'parking',
};

export const METHOD_ICONS = {
  phoneBiometric: 'qrcode',
  pin: 'qrcode',
  cardTap: 'contactless-payment',
  cardBiometric: 'face-recognition',
  serverBiometric: 'face-recognition',
};

export const OUTCOME_TONES = {
  admitted: 'success',
  present: 'success',
  in: 'success',
  out: 'primary',
  excused: 'warning',
  absent: 'neutral',
  refused: 'error',
};
