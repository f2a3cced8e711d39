import { requireApiError } from '../services/api/ApiError';
import { useRuntime } from './useRuntime';

/** Returns a function that loads the profile after a write. Its failure is not the write's: the next poll repairs it. */
export function useReloadProfile() {
    const { loadProfile } = useRuntime();
    return () => loadProfile().catch(requireApiError);
}
