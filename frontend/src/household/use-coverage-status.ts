import { useAccess, useHome } from '@/state/hooks/use-home';

import { type CoverageStatus, getCoverageStatus } from './coverage-status';

export function useCoverageStatus(): CoverageStatus {
  const { coverageExpiresAt } = useAccess();
  return getCoverageStatus(useHome(), coverageExpiresAt, new Date());
}
