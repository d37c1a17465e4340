import type { AxiosInstance } from 'axios';
import { entitlements } from '@moonwren/core';

export async function submitReceipt(http: AxiosInstance, receipt: string): Promise<void> {
  const { data } = await http.post<unknown>('/billing/receipt', { receipt });
  // A captive portal answers 200, which must not count as a delivery.
  entitlements.schema.parse(data);
}
