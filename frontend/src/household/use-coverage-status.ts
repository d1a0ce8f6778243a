import { useState } from 'react';

import { useAccess, useHome } from '@/state/hooks/use-home';

import { type CoverageStatus, getCoverageStatus } from './coverage-status';

export function useCoverageStatus(): CoverageStatus {
  const { coverageExpiresAt } = useAccess();
  const [mountedAt] = useState(() => new Date());
  return getCoverageStatus(useHome(), coverageExpiresAt, mountedAt);
}
