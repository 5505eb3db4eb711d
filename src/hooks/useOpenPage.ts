import { showToast } from '../components/ui';
import { useServices } from './useServices';

/** Returns a function that opens `url` in the browser, or shows it in a toast if that fails. */
export function useOpenPage(): (url: string) => void {
  const { links } = useServices().platform;
  return (url) => {
    links
      .openUrl(url)
      .catch(() => showToast({ tone: 'error', message: `That page didn’t open. You can read it at ${url}` }));
  };
}
