import { useServices } from './useServices';

/** Returns a function that copies `text` and resolves to whether it succeeded. It never rejects. */
export function useCopyText(): (text: string) => Promise<boolean> {
  const { clipboard } = useServices().platform;
  return (text) => clipboard.copyText(text).catch(() => false);
}
