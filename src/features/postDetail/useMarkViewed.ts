import { useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';
import { markPostViewed } from '../../database/postEdits';

export function useMarkViewed(postId: string): void {
  const { database } = useServices();
  useEffect(() => {
    // Reading must work on a full disk, so the user is not told of a failure.
    markPostViewed(database, postId).catch(error =>
      console.warn(`last_viewed_at of post ${postId} was not written`, error),
    );
  }, [database, postId]);
}
