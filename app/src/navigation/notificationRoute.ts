import type { AppParams } from './types';

/** Returns the `data` of a notification that, when pressed, selects `babyId` and opens a screen. */
export function createRouteData<Name extends keyof AppParams>(
  name: Name,
  params: AppParams[Name],
  babyId?: string,
): Record<string, string> {
  return { route: JSON.stringify({ name, params }), ...(babyId !== undefined && { babyId }) };
}

export function parseRouteData(
  data: Record<string, string>,
): { name: keyof AppParams; params?: object } | undefined {
  return data.route === undefined ? undefined : JSON.parse(data.route);
}
