import type { RouteTable } from '../routeTable';

export type PhotosParams = Record<never, never>;

export const photosRoutes: RouteTable<PhotosParams> = {};
