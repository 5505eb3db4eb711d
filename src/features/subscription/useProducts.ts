import { useEffect, useState } from 'react';
import type { LoadStatus } from '../../domain/loadStatus';
import { useServices } from '../../hooks/useServices';
import type { StoreProduct } from '../../platform/billing';

type ProductsState = { status: LoadStatus; products: StoreProduct[] };

const LOADING_STATE: ProductsState = { status: 'loading', products: [] };

/** Loads the store's prices. An empty list counts as a failure, since nothing can be bought. */
export function useProducts() {
  const { purchases } = useServices();
  const [state, setState] = useState(LOADING_STATE);
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    purchases.getProducts().then(
      (products) => setState({ status: products.length > 0 ? 'ready' : 'failed', products }),
      () => setState({ status: 'failed', products: [] }),
    );
  }, [isLoading, purchases]);

  return { ...state, reloadProducts: () => setState(LOADING_STATE) };
}
