import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import moment from 'moment';
import type { MailboxMessage } from '../../server/mailbox';
import { DEV_ROUTES } from '../protocol';
import { Section } from './Section';

const POLL_INTERVAL_MS = 1000;
const VISIBLE_MESSAGE_COUNT = 4;

export function MailboxSection() {
  const { data: messages = [], error } = useQuery({
    queryKey: [DEV_ROUTES.mailbox],
    queryFn: async () => (await axios.get<MailboxMessage[]>(DEV_ROUTES.mailbox)).data,
    refetchInterval: POLL_INTERVAL_MS,
  });

  return (
    <Section
      title="Mailbox"
      emptyText="Sign in with any email address, and its code arrives here."
      error={error}>
      {messages
        .slice(-VISIBLE_MESSAGE_COUNT)
        .reverse()
        .map(({ to, subject, sentAt, code }) => (
          <div key={sentAt + to} className="row">
            <span>
              <strong>{to}</strong>
              <span className="muted">{moment(sentAt).format('LTS')}</span>
            </span>
            {code ? <span className="code">{code}</span> : subject}
          </div>
        ))}
    </Section>
  );
}
