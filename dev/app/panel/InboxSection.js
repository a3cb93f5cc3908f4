import { formatVietnamTime } from '@tich/domain/time';
import { ActionRow, Section } from './controls.js';
import { useDevQuery } from './useDevQuery.js';

export function InboxSection() {
  const messages = useDevQuery('listMessages') ?? [];
  return (
    <Section title="SMS inbox" hint={messages.length === 0 && 'One-time codes arrive here.'}>
      {messages.map(({ to, text, sentAtMs }) => (
        <ActionRow
          key={`${to} ${sentAtMs}`}
          title={`${to.replace('+84', '0')} · ${formatVietnamTime(sentAtMs, 'HH:mm:ss')}`}
          detail={text}
        >
          <output>{text.match(/\d{6}/)?.[0]}</output>
        </ActionRow>
      ))}
    </Section>
  );
}
