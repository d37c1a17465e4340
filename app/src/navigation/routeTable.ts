import type { ReactNode } from 'react';

export interface RouteDefinition {
  /**
   * Returns a screen, which takes `RouteProps` of its own name. Metro inlines imports, so a phone
   * evaluates the screen's module at this call instead of at start-up.
   */
  getComponent(): (props: never) => ReactNode;
  /** Slides up from the bottom. */
  isModal?: boolean;
}

export type RouteTable<Params> = Record<keyof Params, RouteDefinition>;
