import type { Fare } from '../../models/api';
import type { LegFare, TripFare } from '../../models/fare';

/** Converts a decimal string such as "15.20" to integer centavos, without a fractional float. */
export function parseCentavos(amountMXN: string): number {
  const [pesos, centavos = ''] = amountMXN.split('.');
  return Number(pesos) * 100 + Number(centavos.padEnd(2, '0'));
}

function isFreeAfter(fare: Fare, previousFare: Fare | undefined): boolean {
  if (!fare.transferFree) return false;
  if (fare.transferFreeFrom.length === 0) return true;
  return previousFare !== undefined && fare.transferFreeFrom.includes(previousFare.id);
}

function calculateLegFare(fares: readonly (Fare | undefined)[], legIndex: number): LegFare {
  const fare = fares[legIndex];
  if (!fare) return { centavos: null, isFreeTransfer: false, paymentMethods: [] };
  const isFreeTransfer = legIndex > 0 && isFreeAfter(fare, fares[legIndex - 1]);
  const fullCentavos = fare.amountMXN === null ? null : parseCentavos(fare.amountMXN);
  return {
    centavos: isFreeTransfer ? 0 : fullCentavos,
    isFreeTransfer,
    paymentMethods: fare.paymentMethods,
  };
}

/** Prices a trip from the fare of each leg in travel order; undefined is an unknown fare. */
export function calculateTripFare(fares: readonly (Fare | undefined)[]): TripFare {
  const legs = fares.map((_, legIndex) => calculateLegFare(fares, legIndex));

  let totalCentavos = 0;
  let discountCentavos = 0;
  legs.forEach(({ centavos }, legIndex) => {
    // The discount is earned by an earlier paid boarding.
    const discountPercent = totalCentavos > 0 ? (fares[legIndex]?.transferDiscountPercent ?? 0) : 0;
    discountCentavos += Math.floor(((centavos ?? 0) * discountPercent) / 100);
    totalCentavos += centavos ?? 0;
  });
  const isTotalKnown = legs.every(({ centavos }) => centavos !== null);

  return {
    legs,
    totalCentavos: isTotalKnown ? totalCentavos : null,
    discountedCentavos:
      isTotalKnown && discountCentavos > 0 ? totalCentavos - discountCentavos : null,
    paymentMethods: legs[0].paymentMethods.filter((method) =>
      legs.every(({ paymentMethods }) => paymentMethods.includes(method)),
    ),
  };
}
