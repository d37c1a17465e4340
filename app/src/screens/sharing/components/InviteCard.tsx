import { formatInviteCode, toLocalDate, type Invite } from '@moonwren/core';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { ActionButton, Column, Panel, Row, Typography } from '@components/ui';
import { useIsOffline } from '@hooks/useIsOffline';
import { useNow } from '@hooks/useNow';
import { useShareText } from '@hooks/useShareText';
import { formatCalendarDate, formatDayAndTime } from '@i18n/formatTime';

interface InviteCardProps {
  invite: Invite;
  babyName: string;
  onRevoke(): unknown;
}

export function InviteCard({ invite, babyName, onRevoke }: InviteCardProps) {
  const { t } = useTranslation(['sharing', 'common']);
  const shareText = useShareText();
  const now = useNow();
  const isOffline = useIsOffline();
  const code = formatInviteCode(invite.code);

  function shareInvite() {
    const date = formatCalendarDate(toLocalDate(invite.expiresAt));
    return shareText(t('invite.message', { name: babyName, code, date }));
  }

  return (
    <Panel role="group" aria-label={t('invite.title')}>
      <Column gap="tiny" align="center">
        <Typography variant="label" tone="textSoft">
          {t('invite.title')}
        </Typography>
        <Typography variant="hero" align="center" maxFontSizeMultiplier={1} selectable>
          {code}
        </Typography>
        <Typography variant="small" tone="textMuted" align="center">
          {t('invite.terms', { time: formatDayAndTime(invite.expiresAt, now) })}
        </Typography>
      </Column>
      <Row align="stretch">
        <ActionButton
          fill
          emphasis="neutral"
          label={t('invite.revoke')}
          disabled={isOffline}
          onPress={onRevoke}
        />
        <ActionButton
          fill
          emphasis="filled"
          icon={Share}
          label={t('common:share')}
          onPress={shareInvite}
        />
      </Row>
    </Panel>
  );
}
