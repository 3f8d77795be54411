import { create } from 'zustand';

/** `status` is loading, signedOut, noCompany or ready. */
export const useSession = create(() => ({ status: 'loading', user: null }));
