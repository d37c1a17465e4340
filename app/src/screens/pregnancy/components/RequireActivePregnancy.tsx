import type { Pregnancy } from '@moonwren/core';
import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView, Screen } from '@components/ui';
import { useActivePregnancy } from '../hooks/useActivePregnancy';

interface RequireActivePregnancyProps {
  /** For a form: keeps it mounted, with its input, after the pregnancy is archived. */
  keepsMounted?: boolean;
  /** Renders the whole screen. */
  children(pregnancy: Pregnancy): ReactNode;
}

/** Renders `children` with the active pregnancy or, without one, a pushed screen that says so. */
export function RequireActivePregnancy({ keepsMounted, children }: RequireActivePregnancyProps) {
  const { t } = useTranslation('pregnancy');
  const activePregnancy = useActivePregnancy();
  const [initialPregnancy] = useState(activePregnancy);
  const pregnancy = activePregnancy ?? (keepsMounted ? initialPregnancy : undefined);
  return pregnancy ? (
    children(pregnancy)
  ) : (
    <Screen title="">
      <EmptyView icon={Archive} title={t('closed.title')} message={t('closed.message')} />
    </Screen>
  );
}
