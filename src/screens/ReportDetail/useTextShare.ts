import { useSnackbar } from '../../components/Snackbar';
import { useServices } from '../../hooks/useServices';

/** The returned function reports its own failure. */
export function useTextShare(): (text: string) => void {
  const { shareSheet } = useServices().device;
  const showSnackbar = useSnackbar();
  return text => {
    shareSheet.shareText(text).catch(() => showSnackbar('Could not share the text. Try again.'));
  };
}
