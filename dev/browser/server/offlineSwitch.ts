import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Connect } from 'vite';
import { API_PATH, DEV_ROUTES, DEVICE_COOKIE } from '../protocol';

const DEVICE_COOKIE_PATTERN = new RegExp(`${DEVICE_COOKIE}=([\\w-]+)`);

function getDeviceId(request: IncomingMessage): string | undefined {
  return request.headers.cookie?.match(DEVICE_COOKIE_PATTERN)?.[1];
}

/**
 * Closes the connection of every API request from an offline device, including those in flight.
 * The app's own files still load, as they do from a phone's storage.
 */
export function createOfflineSwitch(): Connect.NextHandleFunction {
  const offlineDeviceIds = new Set<string>();
  const deviceIdByOpenResponse = new Map<ServerResponse, string>();

  function disconnectDevice(deviceId: string): void {
    offlineDeviceIds.add(deviceId);
    for (const [response, responseDeviceId] of deviceIdByOpenResponse) {
      if (responseDeviceId === deviceId) {
        response.destroy();
      }
    }
  }

  return (request, response, next) => {
    const deviceId = getDeviceId(request);
    if (deviceId && request.url === DEV_ROUTES.offline) {
      if (request.method === 'PUT') {
        disconnectDevice(deviceId);
      } else if (request.method === 'DELETE') {
        offlineDeviceIds.delete(deviceId);
      }
      response.end();
    } else if (!deviceId || !request.url?.startsWith(`${API_PATH}/`)) {
      next();
    } else if (offlineDeviceIds.has(deviceId)) {
      response.destroy();
    } else {
      deviceIdByOpenResponse.set(response, deviceId);
      response.on('close', () => deviceIdByOpenResponse.delete(response));
      next();
    }
  };
}
