import type { Baby } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import BabyIcon from 'lucide-react-native/icons/baby';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { ActionButton, ListPanel, ListRow, Row } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { useRecords } from '@hooks/useRecords';
import { useSession } from '@hooks/useServices';
import { formatAge } from '@i18n/formatDuration';

const AREA_LINKS = [
  { route: 'Growth', accent: 'growth' },
  { route: 'Pumping', accent: 'pump' },
  { route: 'Health', accent: 'health' },
] as const;

export function BabyLinks({ baby: { id: babyId, name, birthDate, ownerId } }: { baby: Baby }) {
  const { t } = useTranslation('more');
  const { navigate } = useNavigation();
  const today = useCurrentDate();
  const isOwner = useSession().userId === ownerId;
  const otherMemberCount = useRecords('memberships', { babyIds: [babyId] }).length - 1;
  return (
    <>
      <ListPanel>
        <ListRow
          icon={BabyIcon}
          accent="feed"
          title={isOwner ? t('profile', { name }) : name}
          summary={formatAge(birthDate, today)}
          onPress={isOwner ? () => navigate('BabyProfile', { babyId }) : undefined}
        />
        <ListRow
          icon={Users}
          accent="diaper"
          title={t('caregivers')}
          summary={
            otherMemberCount > 0
              ? t('otherMembers', { count: otherMemberCount })
              : t('noCaregivers')
          }
          onPress={() => navigate('Caregivers', { babyId })}
        />
      </ListPanel>
      <Row align="stretch">
        {AREA_LINKS.map(({ route, accent }) => (
          <ActionButton
            key={route}
            fill
            accent={accent}
            label={t(route)}
            onPress={() => navigate(route)}
          />
        ))}
      </Row>
    </>
  );
}
