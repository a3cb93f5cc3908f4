import { z } from 'zod';

const textSchema = z.string('is not set').min(1, 'is empty');
const urlSchema = textSchema.pipe(z.url('must be a URL'));

const keySchema = textSchema
  .regex(/^[0-9a-f]{64}$/i, 'must be 64 hexadecimal digits')
  .transform((hex) => Buffer.from(hex, 'hex'));

/** Parses `1:HEX,2:HEX`. The highest version protects new data and the others open old data. */
function createKeyRingSchema(byteCount) {
  const entryPattern = `[1-9]\\d*:[0-9a-f]{${byteCount * 2}}`;
  return textSchema
    .regex(
      new RegExp(`^${entryPattern}(,${entryPattern})*$`, 'i'),
      `must be a comma-separated list of VERSION:KEY, each KEY ${byteCount * 2} hexadecimal digits`,
    )
    .transform((text) => {
      const entries = text.split(',').map((entry) => entry.split(':'));
      const keys = new Map(
        entries.map(([version, hex]) => [Number(version), Buffer.from(hex, 'hex')]),
      );
      return { keys, currentVersion: Math.max(...keys.keys()) };
    });
}

const SETTINGS = {
  kannelUrl: ['KANNEL_URL', urlSchema],
  kannelUsername: ['KANNEL_USERNAME', textSchema],
  smsSender: ['SMS_SENDER', textSchema],
  bankUrl: ['BANK_URL', urlSchema],
  bankPartnerId: ['BANK_PARTNER_ID', textSchema],
  partnerBankBin: ['PARTNER_BANK_BIN', textSchema.regex(/^\d{6}$/, 'must be 6 digits')],
  virtualAccountPrefix: [
    'VIRTUAL_ACCOUNT_PREFIX',
    textSchema.regex(/^[A-Z0-9]{3,5}$/, 'must be 3 to 5 upper-case letters or digits'),
  ],
};

const SECRETS = {
  kannelPassword: ['KANNEL_PASSWORD', textSchema],
  bankApiSecret: ['BANK_API_SECRET', textSchema],
  bankWebhookSecret: ['BANK_WEBHOOK_SECRET', textSchema],
  credentialHashKey: ['CREDENTIAL_HASH_KEY', keySchema],
  cardMasterKeys: ['CARD_MASTER_KEYS', createKeyRingSchema(16)],
  templateMasterKeys: ['TEMPLATE_MASTER_KEYS', createKeyRingSchema(32)],
};

export const SECRET_NAMES = Object.values(SECRETS).map(([variableName]) => variableName);

/** Reads the settings and secrets from `environment`. The error names each bad one, never its value. */
export function loadConfiguration(environment) {
  const problems = [];
  const parseGroup = (group) =>
    Object.fromEntries(
      Object.entries(group).map(([key, [variableName, schema]]) => {
        const { data, error } = schema.safeParse(environment[variableName]?.trim());
        if (error) problems.push(`${variableName} ${error.issues[0].message}`);
        return [key, data];
      }),
    );
  const configuration = { settings: parseGroup(SETTINGS), secrets: parseGroup(SECRETS) };
  if (problems.length > 0) throw new Error(`Invalid configuration: ${problems.join('; ')}`);
  return configuration;
}
