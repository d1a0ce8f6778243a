import { PRODUCT_CATALOG, type Product } from '@/services/billing';

const MONTHS_PER_YEAR = 12;

export function isWholeHomeProduct(productId: string): boolean {
  return PRODUCT_CATALOG.some(
    ({ id, plan }) => id === productId && plan === 'wholeHome',
  );
}

function calculatePlanSavingPercent(
  annual: Product,
  products: readonly Product[],
): number {
  const monthly = products.find(
    ({ plan, period }) => plan === annual.plan && period === 'monthly',
  );
  if (!monthly) return 0;
  const yearMicros = monthly.priceMicros * MONTHS_PER_YEAR;
  const savedMicros = yearMicros - annual.priceMicros;
  return savedMicros > 0 ? Math.floor((100 * savedMicros) / yearMicros) : 0;
}

/** Returns the percentage that every annual product saves over 12 monthly payments, rounded down. */
export function calculateSavingPercent(products: readonly Product[]): number {
  const percents = products
    .filter(({ period }) => period === 'annual')
    .map((annual) => calculatePlanSavingPercent(annual, products));
  return percents.length > 0 ? Math.min(...percents) : 0;
}
