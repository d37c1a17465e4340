import type { AxiosInstance } from 'axios';

export async function submitReceipt(http: AxiosInstance, receipt: string): Promise<void> {
  await http.post('/billing/receipt', { receipt });
}
