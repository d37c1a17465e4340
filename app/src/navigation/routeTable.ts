import type { ReactNode } from 'react';

export interface RouteDefinition {
  /** A screen, which takes `RouteProps` of its own name. */
  component: (props: never) => ReactNode;
  /** Slides up from the bottom. */
  isModal?: boolean;
}

export type RouteTable<Params> = Record<keyof Params, RouteDefinition>;
