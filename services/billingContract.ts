export interface Product {
  id: string;
  /** As the store would show it, in the buyer's currency. */
  price: string;
}

/** Each call rejects with a message that the user can read. Lists hold product ids. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Resolves once the purchase is complete. */
  buy(productId: string): Promise<void>;
  /** Brings the store account's earlier purchases to this installation. */
  restore(): Promise<void>;
  getActiveEntitlements(): Promise<string[]>;
}
