import type { Baby } from '@moonwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard, useHasUnsavedInput } from '@components/form';
import { SegmentedControl } from '@components/ui';
import type { RouteProps } from '@navigation/types';
import { RequireBaby } from '@screens/babies/RequireBaby';
import { getCurrentInstant } from '@store/clock';
import { BreastTimer } from './components/BreastTimer';
import { BottleFormScreen, useBottleForm } from './forms/BottleForm';

const FEED_METHODS = ['breast', 'bottle'] as const;
export type FeedMethod = (typeof FEED_METHODS)[number];

interface FeedTabsProps {
  baby: Baby;
  method: FeedMethod;
  onChangeMethod(method: FeedMethod): void;
}

function FeedTabs({ baby, method, onChangeMethod }: FeedTabsProps) {
  const { t } = useTranslation('babyCare');
  // The form lives here so that its input survives a look at the other tab.
  const bottleForm = useBottleForm({ baby });
  const [defaultStart, setDefaultStart] = useState(() => bottleForm.getValues('start'));
  const hasBottleInput = useHasUnsavedInput(bottleForm.control);
  useDiscardGuard(method === 'breast' && hasBottleInput);

  function changeMethod(nextMethod: FeedMethod) {
    // A top-up bottle starts now, not when the breastfeed's screen was opened.
    if (bottleForm.getValues('start') === defaultStart) {
      const now = getCurrentInstant();
      bottleForm.setValue('start', now);
      setDefaultStart(now);
    }
    onChangeMethod(nextMethod);
  }

  const header = (
    <SegmentedControl
      label={t('feed.method')}
      options={FEED_METHODS.map((value) => ({ value, label: t(`feed.${value}`) }))}
      value={method}
      onChange={changeMethod}
    />
  );
  return method === 'breast' ? (
    <BreastTimer baby={baby} header={header} />
  ) : (
    <BottleFormScreen form={bottleForm} header={header} />
  );
}

export function FeedScreen({ navigation, route }: RouteProps<'Feed'>) {
  const { t } = useTranslation('entries');
  const { babyId, method = 'breast' } = route.params;
  return (
    <RequireBaby babyId={babyId} kind="modal" title={t('category.feed')}>
      {(baby) => (
        <FeedTabs
          baby={baby}
          method={method}
          onChangeMethod={(nextMethod) => navigation.setParams({ method: nextMethod })}
        />
      )}
    </RequireBaby>
  );
}
