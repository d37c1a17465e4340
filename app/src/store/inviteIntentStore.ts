import { create } from 'zustand';

/** True from "I have an invite" on Welcome until the invite screen has opened after sign-in. */
export const useInviteIntent = create<boolean>(() => false);
