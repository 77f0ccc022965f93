import { useSnackbar } from '../components/Snackbar';

export const SAVE_FAILURE_MESSAGE = 'Could not save. Free up space on this phone, then try again.';

/** Returns the rejection handler for a write to the phone's database. */
export function useSaveFailureSnackbar(): () => void {
  const showSnackbar = useSnackbar();
  return () => showSnackbar(SAVE_FAILURE_MESSAGE);
}
