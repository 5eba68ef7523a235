import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import type { NearbyAddress } from '@/api/generated/schema';
import type { Coordinates } from '@/lib/coordinates/coordinates';
import { MINUTE_MS } from '@/lib/time';
import { useIsOnline } from '@/stores/sync-store';
import { useServices } from '@/stores/use-services';

export interface AddressLookup {
  /** False while the server is out of reach, and when it has no addresses. */
  isAvailable: boolean;
  /** Resolves to null when the server knows no address near the position. */
  request: UseMutationResult<NearbyAddress | null, Error, Coordinates>;
}

export function useAddressLookup(): AddressLookup {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const config = useQuery({
    queryKey: ['serverConfig'],
    queryFn: () => api.request((client) => client.GET('/api/v1/config')),
    enabled: isOnline,
    staleTime: MINUTE_MS,
  });
  const request = useMutation({
    mutationFn: async ({ lat, lon }: Coordinates) => {
      const params = { query: { lat, lon } };
      const lookup = await api.request((client) =>
        client.GET('/api/v1/addresses/nearest', { params }),
      );
      return lookup.address;
    },
  });
  return { isAvailable: isOnline && Boolean(config.data?.hasAddresses), request };
}
