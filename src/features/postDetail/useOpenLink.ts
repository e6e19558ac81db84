import { useShowSnackbar } from '../../components/Snackbar';
import { useServices } from '../../context/ServicesContext';

export function useOpenLink() {
  const { linkOpener } = useServices();
  const showSnackbar = useShowSnackbar();
  return (url: string) => {
    linkOpener.openUrl(url).catch(() => {
      showSnackbar({ message: 'No app on this phone could open that link.' });
    });
  };
}
