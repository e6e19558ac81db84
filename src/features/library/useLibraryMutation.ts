import { useMutation, useQueryClient } from '@tanstack/react-query';

import { invalidateLibrary } from './queryClient';
import { getWriteErrorNotice } from './writeErrorNotice';
import { useShowSnackbar } from '../../components/Snackbar';
import { useServices } from '../../context/ServicesContext';
import type { Services } from '../../services/services';

interface MutationOptions {
  /** True when the caller shows the error itself. Otherwise it appears in a snackbar. */
  hasInlineError?: boolean;
}

/** Runs `write`, then reloads every query on screen. */
export function useLibraryMutation<Input = void, Result = void>(
  write: (services: Services, input: Input) => Promise<Result>,
  { hasInlineError = false }: MutationOptions = {},
) {
  const services = useServices();
  const queryClient = useQueryClient();
  const showSnackbar = useShowSnackbar();
  return useMutation({
    mutationFn: (input: Input) => write(services, input),
    onError: error => {
      if (!hasInlineError) {
        const { title, message } = getWriteErrorNotice(error);
        showSnackbar({ message: `${title} ${message}` });
      }
    },
    onSettled: () => invalidateLibrary(queryClient),
  });
}
