export const MODALITY_ICONS = {
  face: 'face-recognition',
  hand: 'hand-front-left-outline',
  fingerprint: 'fingerprint',
};

export const LOCATION_APPEARANCE = {
  card: { icon: 'credit-card-outline', tone: 'success' },
  server: { icon: 'cloud-lock-outline', tone: 'primary' },
};
