import { toLocalDate, type Baby, type Membership } from '@moonwren/core';
import { sortBy } from 'es-toolkit';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { ActionButton, ListPanel, ListRow } from '@components/ui';
import { useIsOffline } from '@hooks/useIsOffline';
import { useRecords } from '@hooks/useRecords';
import { useSession } from '@hooks/useServices';
import { formatCalendarDate } from '@i18n/formatTime';
import { useEndMembership } from '../hooks/useEndMembership';

export function MemberList({ baby, isPaused }: { baby: Baby; isPaused: boolean }) {
  const { t } = useTranslation('sharing');
  const { userId } = useSession();
  const members = sortBy(useRecords('memberships', { babyIds: [baby.id] }), ['joinedAt']);
  const { removeMember, leaveBaby } = useEndMembership(baby, isPaused);
  const buttonProps = { accent: 'danger', emphasis: 'plain', disabled: useIsOffline() } as const;

  function getTitle({ displayName: name, userId: memberId }: Membership): string {
    if (memberId !== userId) {
      return name ?? t('member.unnamed');
    }
    return name ? t('member.namedYou', { name }) : t('member.you');
  }

  function renderAction(member: Membership) {
    if (member.userId === userId) {
      return (
        <ActionButton
          {...buttonProps}
          label={t('leave.action')}
          onPress={() => leaveBaby(member)}
        />
      );
    }
    return (
      baby.ownerId === userId && (
        <ActionButton
          {...buttonProps}
          label={t('remove.action')}
          aria-label={t('remove.label', { name: getTitle(member) })}
          onPress={() => removeMember(member)}
        />
      )
    );
  }

  // The server creates the owner's membership when the baby first syncs.
  return (
    members.length > 0 && (
      <ListPanel>
        {members.map((member) => {
          const isOwner = member.role === 'owner';
          const date = formatCalendarDate(toLocalDate(member.joinedAt));
          return (
            <ListRow
              key={member.id}
              icon={UserRound}
              accent={isOwner ? 'brand' : 'diaper'}
              title={getTitle(member)}
              summary={isOwner ? t('member.owner') : t('member.joined', { date })}
              action={!isOwner && renderAction(member)}
            />
          );
        })}
      </ListPanel>
    )
  );
}
