import { useState } from 'react';

import type { TrackAuthorFilter } from '@/db/repositories/tracks';
import type { Track } from '@/db/schema/tracks';
import { useLocalQuery } from '@/hooks/use-local-query';

const PAGE_SIZE = 20;

interface TrackList {
  tracks: Track[];
  counts: Record<TrackAuthorFilter, number>;
  loadNextPage(): void;
}

export function useTrackList(filter: TrackAuthorFilter): TrackList {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { tracks, counts } = useLocalQuery({
    key: ['tracks', 'finished', filter, limit],
    tables: ['tracks'],
    read: (repositories) => ({
      tracks: repositories.tracks.listFinished(filter, limit),
      counts: {
        own: repositories.tracks.countFinished('own'),
        teammates: repositories.tracks.countFinished('teammates'),
      },
    }),
  });

  function loadNextPage(): void {
    if (limit < counts[filter]) setLimit(limit + PAGE_SIZE);
  }

  return { tracks, counts, loadNextPage };
}
