import { ExportScreen } from '@screens/export/ExportScreen';
import { ImportScreen } from '@screens/import/ImportScreen';
import type { RouteTable } from '../routeTable';

export type TransferParams = {
  Export: undefined;
  Import: undefined;
};

export const transferRoutes: RouteTable<TransferParams> = {
  Export: { getComponent: () => ExportScreen },
  Import: { getComponent: () => ImportScreen },
};
