import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../context/ServicesContext';
import { syncEntitlement } from '../entitlement/purchases';
import { invalidateLibrary } from '../features/library/queryClient';
import { useAppStateListener } from '../features/library/useAppStateListener';
import { useLibraryMutation } from '../features/library/useLibraryMutation';
import { collectGarbage } from '../mediaFiles/garbageCollection';
import type { Billing } from '../services/billing';

/** The work of start-up and of each return to the foreground. No screen waits for it. */
export function useLibraryMaintenance(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const purchaseSync = useLibraryMutation(({ database }, billing: Billing) =>
    syncEntitlement(database, billing),
  );

  function syncPurchase() {
    if (services.billing !== null) {
      purchaseSync.mutate(services.billing);
    }
  }

  const handleStart = useEffectEvent(() => {
    collectGarbage(services);
    syncPurchase();
  });
  useEffect(() => handleStart(), []);

  useAppStateListener(state => {
    if (state === 'active') {
      // The share extension may have saved posts in the meantime.
      invalidateLibrary(queryClient);
      syncPurchase();
    }
  });
}
