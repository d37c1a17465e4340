import { useMutation } from '@tanstack/react-query';
import { useDevicePreference } from '@hooks/useDevicePreference';
import { useServices, useSession } from '@hooks/useServices';
import { completePurchase, PURCHASE_STAGE_KEY, type PurchaseStage } from '@services/purchases';

type StoreRequest =
  { method: 'purchase'; planId: string } | { method: 'restore' | 'getEntitlement' };

export function usePurchase() {
  const services = useServices();
  const session = useSession();
  const { billing } = services.platform;
  const [stage] = useDevicePreference<PurchaseStage>(PURCHASE_STAGE_KEY);
  const {
    mutate,
    data: outcome,
    variables,
    isPending,
  } = useMutation({
    mutationFn: (request: StoreRequest) =>
      completePurchase(services, session, () =>
        request.method === 'purchase'
          ? billing.purchase(request.planId)
          : billing[request.method](),
      ),
  });
  const isReported = outcome !== 'granted' && outcome !== 'cancelled' && outcome !== 'unsent';
  return {
    sendRequest: mutate,
    pendingMethod: isPending ? variables.method : undefined,
    failureCode: isReported ? outcome : undefined,
    hasUnsentReceipt: stage === 'paid',
  };
}
