import type { Billing, BillingAccount, PaidTier, PurchaseOutcome } from '@/services/billing';
import type { Tier } from '@/store/api/generated';

/** An app store in memory. Only the dev server accepts its receipts. */
export class FakeBilling implements Billing {
  readonly arePurchasesOpen = true;
  behavior: 'succeed' | 'cancel' | 'fail' = 'succeed';
  tier: Tier = 'free';

  async getTier() {
    return this.tier;
  }

  async purchase(tier: PaidTier, account: BillingAccount): Promise<PurchaseOutcome> {
    if (this.behavior === 'fail') {
      throw new Error(`the payment for tier ${tier} was declined`);
    }
    if (this.behavior === 'cancel') {
      return 'canceled';
    }
    this.tier = tier;
    await this.restore(account);
    return 'purchased';
  }

  async restore(account: BillingAccount) {
    if (this.tier !== 'free') {
      await account.redeemReceipt(`fake:${this.tier}`);
    }
  }
}
