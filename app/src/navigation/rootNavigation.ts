import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import type { AppParams, TabParams } from './types';

/** Navigates from toasts and notifications, which outlive the screen that created them. */
export const rootNavigation = createNavigationContainerRef<AppParams>();

export function openEntry(eventId: string): void {
  rootNavigation.dispatch(StackActions.push('Entry', { eventId }));
}

/** Closes every pushed screen and selects `tab`. */
export function returnToTab(tab: keyof TabParams): void {
  rootNavigation.dispatch(StackActions.popTo('Home', { screen: tab }));
}
