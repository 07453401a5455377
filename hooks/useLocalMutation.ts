import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';

import type { Database } from '@/services/database/database';
import { getDatabase } from '@/stores/database';

export function useLocalMutation<Input = void, Result = void>(
  change: (db: Database, input: Input) => Promise<Result>,
  options?: Pick<UseMutationOptions<Result, Error, Input>, 'onSuccess' | 'onError' | 'onSettled'>,
): UseMutationResult<Result, Error, Input> {
  return useMutation({ mutationFn: (input: Input) => change(getDatabase(), input), ...options });
}
