import {
  downloadFile,
  stopDownload,
  stopUpload,
  uploadFiles,
  type UploadResultT,
} from '@dr.pogodin/react-native-fs';
import type { FileTransfer } from '../files';

const TRANSFER_TIMEOUT_MS = 120_000;

/** An Android upload has no timeout, and an interrupted iOS download never settles. */
function waitForJob<Result>(
  { jobId, promise }: { jobId: number; promise: Promise<Result> },
  stopJob: (jobId: number) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`File transfer timed out after ${TRANSFER_TIMEOUT_MS} ms`));
      stopJob(jobId);
    }, TRANSFER_TIMEOUT_MS);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

/** `path` is absolute. */
export async function uploadFromPath({ path, url, headers }: FileTransfer) {
  // iOS takes the Content-Type from `filetype`, Android from `headers`.
  const filetype = new Headers(headers).get('Content-Type') ?? undefined;
  const job = uploadFiles({
    toUrl: url,
    method: 'PUT',
    headers,
    binaryStreamOnly: true,
    files: [{ filename: 'upload', filepath: path, filetype }],
  });
  const { statusCode, body } = await waitForJob(job, stopUpload).catch(
    (error: Error & { result?: UploadResultT }) => {
      // A status of 400 or above rejects, with the response attached.
      if (error.result) return error.result;
      throw error;
    },
  );
  // On iOS a network failure resolves with no status.
  if (!statusCode) throw new Error(`Upload to ${url} received no response`);
  return { status: statusCode, body };
}

/** `path` is absolute. A failed download may leave a partial file there. */
export async function downloadToPath({ path, url, headers }: FileTransfer) {
  const job = downloadFile({ fromUrl: url, toFile: path, headers, cacheable: false });
  const { statusCode } = await waitForJob(job, stopDownload);
  return { status: statusCode };
}
