import type { PaymentMethod } from './api';

/** Amounts are integer centavos: 0 is free and null is unknown. */
export interface LegFare {
  centavos: number | null;
  isFreeTransfer: boolean;
  paymentMethods: PaymentMethod[];
}

export interface TripFare {
  legs: LegFare[];
  /** Null when the fare of any leg is unknown. */
  totalCentavos: number | null;
  /** The total with the transfer discount, or null when no discount lowers it. */
  discountedCentavos: number | null;
  /** The methods that every leg is known to accept. */
  paymentMethods: PaymentMethod[];
}
