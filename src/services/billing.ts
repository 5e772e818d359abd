import type { Tier } from '@/store/api/generated';

export type PaidTier = Exclude<Tier, 'free'>;
export type PurchaseOutcome = 'purchased' | 'canceled';

/** The signed-in member's account on the server, which is the authority on tiers. */
export interface BillingAccount {
  fetchTier(): Promise<Tier>;
  redeemReceipt(receipt: string): Promise<void>;
}

export interface Billing {
  /** While false, `purchase` rejects. */
  readonly arePurchasesOpen: boolean;
  getTier(account: BillingAccount): Promise<Tier>;
  /** Rejects when the payment or the redemption of its receipt fails. */
  purchase(tier: PaidTier, account: BillingAccount): Promise<PurchaseOutcome>;
  /** Redeems the receipt of an earlier purchase, if there is one. */
  restore(account: BillingAccount): Promise<void>;
}

/** Billing without an app store. There are no receipts, and the operator grants tiers. */
export const serverBilling: Billing = {
  arePurchasesOpen: false,
  getTier: (account) => account.fetchTier(),
  purchase: (tier) => Promise.reject(new Error(`cannot buy tier ${tier}: purchases are not open`)),
  restore: () => Promise.resolve(),
};
