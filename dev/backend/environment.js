/** The backend's settings and secrets in development and tests. None protects anything real. */
export function createDevEnvironment({ smsUrl, bankUrl }) {
  return {
    KANNEL_URL: smsUrl,
    KANNEL_USERNAME: 'tich',
    KANNEL_PASSWORD: 'dev-kannel-password',
    SMS_SENDER: 'Tich',
    BANK_URL: bankUrl,
    BANK_PARTNER_ID: 'tich-dev',
    BANK_API_SECRET: 'dev-bank-api-secret',
    BANK_WEBHOOK_SECRET: 'dev-bank-webhook-secret',
    PARTNER_BANK_BIN: '970418',
    VIRTUAL_ACCOUNT_PREFIX: 'TICH',
    CREDENTIAL_HASH_KEY: '01'.repeat(32),
    CARD_MASTER_KEYS: `1:${'02'.repeat(16)}`,
    TEMPLATE_MASTER_KEYS: `1:${'03'.repeat(32)}`,
  };
}
