import { useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cacheKeys } from '@api/cacheKeys';
import { ActionButton, LoadingView, Notice, Screen, Typography } from '@components/ui';
import { useIsOffline } from '@hooks/useIsOffline';
import { usePlatform } from '@hooks/useServices';
import { i18n } from '@i18n/i18n';
import { BillingError, type BillingPlan } from '@platform/billing';
import { MAX_BAR_FONT_SCALE } from '@theme/textStyles';
import { PlanPicker } from './components/PlanPicker';
import { PremiumBenefits } from './components/PremiumBenefits';
import { useCloseOnGrant } from './useCloseOnGrant';
import { usePurchase } from './usePurchase';

function describeTerms({ period, price, trialDays }: BillingPlan): string {
  return i18n.t(trialDays > 0 ? 'premium:trialTerms' : 'premium:terms', {
    count: trialDays,
    price: i18n.t(`premium:price.${period}`, { price }),
  });
}

function describePlansFailure(error: unknown, isOffline: boolean): string {
  if (error instanceof BillingError && error.code === 'unavailable') {
    return i18n.t('premium:failure.unavailable');
  }
  return i18n.t(isOffline ? 'premium:offline' : 'premium:plansFailed');
}

export function PaywallScreen() {
  const { t } = useTranslation(['premium', 'common']);
  const { billing } = usePlatform();
  const isOffline = useIsOffline();
  const plansQuery = useQuery({
    queryKey: cacheKeys.billingPlans,
    queryFn: () => billing.getPlans(),
  });
  const [selectedPlanId, setSelectedPlanId] = useState<string>();
  const { sendRequest, pendingMethod, failureCode, hasUnsentReceipt } = usePurchase();
  useCloseOnGrant();

  if (hasUnsentReceipt) {
    const retryButton = (
      <ActionButton
        main
        label={t('common:retry')}
        isBusy={pendingMethod !== undefined}
        onPress={() => sendRequest({ method: 'getEntitlement' })}
      />
    );
    return (
      <Screen kind="modal" title={t('title')} footer={retryButton}>
        <Notice title={t('unsent.title')} message={t('unsent.message')} />
        <PremiumBenefits />
      </Screen>
    );
  }

  const plans = plansQuery.data ?? [];
  const plan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  const footer = plan ? (
    <>
      {isOffline && <Notice icon={CloudOff} message={t('offline')} />}
      {failureCode && !isOffline && (
        <Notice accent="warning" message={t(`failure.${failureCode}`)} />
      )}
      <Typography
        variant="small"
        tone="textSoft"
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {describeTerms(plan)}
      </Typography>
      <ActionButton
        main
        label={plan.trialDays > 0 ? t('startTrial', { count: plan.trialDays }) : t('subscribe')}
        disabled={isOffline || pendingMethod === 'restore'}
        isBusy={pendingMethod === 'purchase'}
        onPress={() => sendRequest({ method: 'purchase', planId: plan.id })}
      />
    </>
  ) : (
    !plansQuery.isPending && (
      <Notice
        accent="warning"
        message={describePlansFailure(plansQuery.error, isOffline)}
        action={{ label: t('common:retry'), onPress: plansQuery.refetch }}
      />
    )
  );
  return (
    <Screen kind="modal" title={t('title')} footer={footer}>
      <PremiumBenefits />
      {plansQuery.isPending && <LoadingView />}
      {plan && (
        <>
          <PlanPicker plans={plans} selectedPlanId={plan.id} onSelect={setSelectedPlanId} />
          <ActionButton
            emphasis="plain"
            label={t('restore')}
            disabled={isOffline || pendingMethod === 'purchase'}
            isBusy={pendingMethod === 'restore'}
            onPress={() => sendRequest({ method: 'restore' })}
          />
        </>
      )}
    </Screen>
  );
}
