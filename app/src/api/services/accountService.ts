import { HttpStatusCode, type AxiosInstance } from 'axios';
import { getApiFailure } from '../errors';

/** Repeats a request that got no reply; a 401 then means that the first one took effect. */
export async function deleteAccount(http: AxiosInstance): Promise<void> {
  // A captive portal answers 200, which must not count as a deletion.
  const sendRequest = () =>
    http.delete('/account', { validateStatus: (status) => status === HttpStatusCode.NoContent });
  try {
    await sendRequest();
  } catch (error) {
    if (getApiFailure(error).code !== 'network') {
      throw error;
    }
    await sendRequest().catch((retryError: unknown) => {
      if (getApiFailure(retryError).status !== HttpStatusCode.Unauthorized) {
        throw retryError;
      }
    });
  }
}
