import { type QueryClient, useMutation, useQueryClient } from '@tanstack/react-query';

import { invalidateLibrary } from './queryClient';
import { getWriteErrorNotice } from './writeErrorNotice';
import { useShowSnackbar } from '../../components/Snackbar';
import { useServices } from '../../context/ServicesContext';
import type { Services } from '../../services/services';

interface MutationOptions<Input> {
  /** True when the caller shows the error itself. Otherwise it appears in a snackbar. */
  hasInlineError?: boolean;
  /** Replaces the reload of every query after a successful write. */
  updateQueries?: (queryClient: QueryClient, input: Input) => void;
}

/** Runs `write`, then reloads every query on screen. */
export function useLibraryMutation<Input = void, Result = void>(
  write: (services: Services, input: Input) => Promise<Result>,
  { hasInlineError = false, updateQueries = invalidateLibrary }: MutationOptions<Input> = {},
) {
  const services = useServices();
  const queryClient = useQueryClient();
  const showSnackbar = useShowSnackbar();
  return useMutation({
    mutationFn: (input: Input) => write(services, input),
    onSuccess: (_result, input) => updateQueries(queryClient, input),
    onError: error => {
      // A bulk deletion can fail after some of its batches have committed.
      invalidateLibrary(queryClient);
      if (!hasInlineError) {
        const { title, message } = getWriteErrorNotice(error);
        showSnackbar({ message: `${title} ${message}` });
      }
    },
  });
}
