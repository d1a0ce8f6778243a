import { PRODUCT_CATALOG, type Product } from '@/services/billing';

const MONTHS_PER_YEAR = 12;

export function isWholeHomeProduct(productId: string): boolean {
  return PRODUCT_CATALOG.some(
    ({ id, plan }) => id === productId && plan === 'wholeHome',
  );
}

/** Returns how much less an annual `product` costs than 12 months of its plan, rounded down. */
export function calculateSavingPercent(
  product: Product,
  products: readonly Product[],
): number {
  const monthly = products.find(
    ({ plan, period }) => plan === product.plan && period === 'monthly',
  );
  if (product.period !== 'annual' || !monthly) return 0;
  const yearMicros = monthly.priceMicros * MONTHS_PER_YEAR;
  const savedMicros = yearMicros - product.priceMicros;
  return savedMicros > 0 ? Math.floor((100 * savedMicros) / yearMicros) : 0;
}
