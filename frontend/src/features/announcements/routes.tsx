import type { FeatureRoutes } from '@/navigation/feature-routes';

export const announcementsRoutes: FeatureRoutes = {};
