/** Progress of reading stored data. 'failed' is never to be shown as empty. */
export type LoadStatus = 'loading' | 'ready' | 'failed';
