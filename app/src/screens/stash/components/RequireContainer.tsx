import type { ContainerState } from '@moonwren/core';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView, Screen } from '@components/ui';
import { useStashSnapshot } from '../hooks/useStash';

interface RequireContainerProps {
  containerId: string;
  /** Renders the whole screen. */
  children(state: ContainerState): ReactNode;
}

export function RequireContainer({ containerId, children }: RequireContainerProps) {
  const { t } = useTranslation('stash', { keyPrefix: 'container' });
  const state = useStashSnapshot().index.getState(containerId);
  return state ? (
    children(state)
  ) : (
    <Screen title={t('title')}>
      <EmptyView icon={Trash} title={t('missing.title')} message={t('missing.message')} />
    </Screen>
  );
}
