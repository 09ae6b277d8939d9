import { skipToken, useQuery } from '@tanstack/react-query';

import { fetchRegions, type Region } from '../../api/projectCreation';
import { queryKeys } from '../../state/queryClient';
import { useSession } from '../../state/session';

// The region list is a beta endpoint, and its failure should not block creation.
const FALLBACK_REGIONS: Region[] = [
  { type: 'smartGroup', code: 'americas', name: 'Americas' },
  { type: 'smartGroup', code: 'emea', name: 'Europe' },
  { type: 'smartGroup', code: 'apac', name: 'Asia-Pacific' },
];

export interface RegionSelection {
  regions: Region[];
  selectedRegion: Region | undefined;
  isLoading: boolean;
  isFallback: boolean;
  refetch: () => unknown;
}

/** Resolves `regionCode` against the organization's regions. An empty one selects the platform's recommendation. */
export function useRegionSelection(organizationSlug: string, regionCode: string): RegionSelection {
  const { credentialId, management } = useSession();
  const { data, isError, isLoading, refetch } = useQuery({
    queryKey: queryKeys.account(credentialId, ['regions', organizationSlug]),
    queryFn: organizationSlug ? ({ signal }) => fetchRegions(management, organizationSlug, signal) : skipToken,
  });
  const isFallback = isError && !data;
  const regions = isFallback ? FALLBACK_REGIONS : (data?.regions ?? []);
  const selectedRegion = regions.find(({ code, status }) => !status && code === (regionCode || data?.recommendedCode));

  return { regions, selectedRegion, isLoading, isFallback, refetch };
}
