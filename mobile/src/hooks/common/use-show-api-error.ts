import { useShowToast } from '../../context/toast-context';
import { API_ERROR_NOTICES } from '../../lib/format/describe-api-error';
import type { ApiError } from '../../services/firebase/api-error';

/** For a failure that has no form to show it in. */
export function useShowApiError(): (error: Pick<ApiError, 'reason'>) => void {
  const showToast = useShowToast();
  return ({ reason }) => showToast({ kind: 'warning', message: API_ERROR_NOTICES[reason].title });
}
