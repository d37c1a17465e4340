import { ChatThreadsScreen } from '@screens/ai/ChatThreadsScreen';
import { ChatScreen } from '@screens/ai/ChatScreen';
import type { RouteTable } from '../routeTable';

export type AiParams = {
  ChatThreads: undefined;
  Chat: { threadId?: string; question?: string } | undefined;
};

export const aiRoutes: RouteTable<AiParams> = {
  ChatThreads: { getComponent: () => ChatThreadsScreen },
  Chat: { getComponent: () => ChatScreen },
};
