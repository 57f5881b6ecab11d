import { getMediaKeyJobId, SIGNED_URL_LIFETIME_SECONDS } from '@lotmark/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../context/services-context';
import { getJobContentKey } from '../../lib/queries/job-cache';

const URL_STALE_TIME_MS = (SIGNED_URL_LIFETIME_SECONDS * 1000) / 2;

/** An expired URL is kept for offline use, where the image comes from the disk cache by its key. */
export function useMediaUrl(mediaKey: string): UseQueryResult<string> {
  const { mediaStore } = useServices();

  return useQuery({
    queryKey: [...getJobContentKey(getMediaKeyJobId(mediaKey)), 'mediaUrl', mediaKey],
    queryFn: () => mediaStore.getUrl(mediaKey),
    staleTime: URL_STALE_TIME_MS,
  });
}
