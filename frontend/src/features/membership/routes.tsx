import type { FeatureRoutes } from '@/navigation/feature-routes';

export const membershipRoutes: FeatureRoutes = {};
