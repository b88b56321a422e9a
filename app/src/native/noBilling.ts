import type { Billing } from '../ports/Billing';

/** The app takes no billing library. docs/phone-builds.md says how to connect one. */
export const noBilling: Billing = {
    connected: false,
    prices: async () => ({}),
    purchase: async () => ({ status: 'unavailable' }),
    restore: async () => [],
    finish: async () => {},
};
