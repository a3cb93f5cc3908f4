import { AppError } from '@tich/domain/errors';

const TIMEOUT_MS = 8_000;

/** Sends SMS through Kannel's `sendsms` HTTP interface. A 202 means queued, not delivered. */
export function createKannelSmsGateway({ settings, secrets }) {
  return {
    async sendMessage({ to, text }) {
      const url = new URL('/cgi-bin/sendsms', settings.kannelUrl);
      url.search = new URLSearchParams({
        username: settings.kannelUsername,
        password: secrets.kannelPassword,
        from: settings.smsSender,
        to,
        text,
        // Without UCS-2 coding, Kannel replaces Vietnamese letters with question marks.
        coding: '2',
        charset: 'UTF-8',
      });
      // The URL holds the password and the text, so no error may include it.
      const status = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) }).then(
        (response) => response.text().then(() => response.status),
        (error) => error.name,
      );
      if (status !== 202) {
        throw new AppError('smsUnavailable', `Kannel must answer 202, received ${status}`);
      }
    },
  };
}
