import type { Pregnancy } from '@moonwren/core';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView, Screen } from '@components/ui';
import { useRecord } from '@hooks/useRecords';

export function MissingRecordScreen() {
  const { t } = useTranslation('wellness');
  return (
    <Screen title={t('title')}>
      <EmptyView icon={Trash} title={t('missing.title')} message={t('missing.message')} />
    </Screen>
  );
}

interface RequirePregnancyProps {
  pregnancyId: string;
  children(pregnancy: Pregnancy): ReactNode;
}

export function RequirePregnancy({ pregnancyId, children }: RequirePregnancyProps) {
  const pregnancy = useRecord('pregnancies', pregnancyId);
  return pregnancy ? children(pregnancy) : <MissingRecordScreen />;
}
