import { useState } from 'react';
import { Keyboard } from 'react-native';
import { type AccountFailure, toAccountFailure } from './accountFailure';

type RequestState<Name> = { name: Name; failure?: AccountFailure };

/** Runs one named request at a time, and keeps the failure of the latest. */
export function useAccountRequest<Name extends string>() {
  const [lastRequest, setLastRequest] = useState<RequestState<Name> | null>(null);
  const pendingRequest = lastRequest && !lastRequest.failure ? lastRequest.name : null;

  async function runRequest(name: Name, sendRequest: () => Promise<void>): Promise<void> {
    if (pendingRequest !== null) return;
    // On a small phone the keyboard would cover the spinner and any failure.
    Keyboard.dismiss();
    setLastRequest({ name });
    try {
      await sendRequest();
      setLastRequest(null);
    } catch (error) {
      setLastRequest({ name, failure: toAccountFailure(error) });
    }
  }

  return {
    pendingRequest,
    failure: lastRequest?.failure && { ...lastRequest.failure, requestName: lastRequest.name },
    runRequest,
    clearFailure: () => setLastRequest((current) => (current?.failure ? null : current)),
  };
}
