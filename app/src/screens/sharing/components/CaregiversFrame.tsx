import type { Baby } from '@moonwren/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { EmptyView, Notice, Screen, Typography, type ScreenProps } from '@components/ui';
import { useIsOffline } from '@hooks/useIsOffline';
import { usePausedBabyIds } from '../hooks/usePausedBabyIds';
import { MemberList } from './MemberList';
import { PausedNotices } from './PausedNotices';

interface CaregiversFrameProps extends Pick<ScreenProps, 'footer' | 'children'> {
  baby: Baby;
  description: string;
  /** True if there is neither a caregiver nor an open invite. */
  isEmpty?: boolean;
}

/** The parts of the Caregivers screen that every member sees. `children` precede the members. */
export function CaregiversFrame({
  baby,
  description,
  isEmpty,
  footer,
  children,
}: CaregiversFrameProps) {
  const { t } = useTranslation('sharing');
  const isOffline = useIsOffline();
  const isPaused = usePausedBabyIds().includes(baby.id);
  return (
    <Screen title={t('title')} subtitle={baby.name} footer={footer}>
      {isOffline && <Notice icon={CloudOff} message={t('offline')} />}
      {isPaused && <PausedNotices babyIds={[baby.id]} />}
      {children}
      <MemberList baby={baby} isPaused={isPaused} />
      {isEmpty ? (
        <EmptyView icon={Users} accent="diaper" title={t('empty')} message={description} />
      ) : (
        <Typography variant="detail" tone="textSoft">
          {description}
        </Typography>
      )}
    </Screen>
  );
}
