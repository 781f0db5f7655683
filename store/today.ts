import { create } from 'zustand';

/** The calendar day that screens count from. It moves on while the app stays open. */
export const useToday = create<string>(() => '');
