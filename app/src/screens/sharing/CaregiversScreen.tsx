import type { Baby } from '@moonwren/core';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Notice } from '@components/ui';
import { useBabies } from '@hooks/useBabies';
import { useIsOffline } from '@hooks/useIsOffline';
import { useRunWithPremium } from '@hooks/usePremium';
import { useRecords } from '@hooks/useRecords';
import { useSession } from '@hooks/useServices';
import { useUser } from '@hooks/useUser';
import type { RouteProps } from '@navigation/types';
import { RequireBaby } from '@screens/babies/RequireBaby';
import { DisplayNameSheet } from '@screens/settings/components/DisplayNameSheet';
import { CaregiversFrame } from './components/CaregiversFrame';
import { InviteCard } from './components/InviteCard';
import { useInvites } from './hooks/useInvites';

function OwnerView({ baby }: { baby: Baby }) {
  const { t } = useTranslation(['sharing', 'common']);
  const { displayName } = useUser();
  const isOffline = useIsOffline();
  const runWithPremium = useRunWithPremium();
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);
  const { query, creation, confirmRevocation } = useInvites(baby.id);
  const hasSeveralBabies = useBabies().filter(({ ownerId }) => ownerId === baby.ownerId).length > 1;
  const invites = query.data ?? [];
  const hasCaregiver = useRecords('memberships', { babyIds: [baby.id] }).length > 1;

  const footer = (
    <ActionButton
      main
      emphasis={invites.length > 0 ? 'tinted' : 'filled'}
      icon={UserPlus}
      label={t(invites.length > 0 ? 'invite.createAnother' : 'invite.create')}
      disabled={isOffline}
      isBusy={creation.isPending}
      onPress={() =>
        runWithPremium(() => (displayName ? creation.mutate() : setIsNameSheetOpen(true)))
      }
    />
  );
  return (
    <>
      <CaregiversFrame
        baby={baby}
        description={t(hasSeveralBabies ? 'ownerIntroPerBaby' : 'ownerIntro', { name: baby.name })}
        isEmpty={!hasCaregiver && invites.length === 0}
        footer={footer}>
        {query.isError && !isOffline && (
          <Notice
            accent="warning"
            message={t('invite.loadFailed')}
            action={{ label: t('common:retry'), onPress: query.refetch }}
          />
        )}
        {invites.map((invite) => (
          <InviteCard
            key={invite.code}
            invite={invite}
            babyName={baby.name}
            onRevoke={() => confirmRevocation(invite.code)}
          />
        ))}
      </CaregiversFrame>
      {isNameSheetOpen && (
        <DisplayNameSheet onClose={() => setIsNameSheetOpen(false)} onSaved={creation.mutate} />
      )}
    </>
  );
}

export function CaregiversScreen({ route }: RouteProps<'Caregivers'>) {
  const { t } = useTranslation('sharing');
  const { userId } = useSession();
  return (
    <RequireBaby babyId={route.params.babyId} kind="pushed" title={t('title')}>
      {(baby) =>
        baby.ownerId === userId ? (
          <OwnerView baby={baby} />
        ) : (
          <CaregiversFrame baby={baby} description={t('caregiverIntro', { name: baby.name })} />
        )
      }
    </RequireBaby>
  );
}
