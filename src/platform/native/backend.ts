import { createLazyBackend } from './firebase/lazyBackend';

/** Loads Firebase on first use, because starting it costs launch time and can make a request. */
export const nativeBackend = createLazyBackend(async () => {
  const { getProductionBackend } = await import('./firebase/productionBackend');
  return getProductionBackend();
});
