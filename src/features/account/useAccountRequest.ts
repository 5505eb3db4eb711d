import { useState } from 'react';
import { Keyboard } from 'react-native';
import { type AccountFailure, toAccountFailure } from './accountFailure';

type RequestState<Name> = { name: Name; failure?: AccountFailure };

/** Runs one named request at a time, and keeps the failure of the latest. */
export function useAccountRequest<Name extends string>() {
  const [request, setRequest] = useState<RequestState<Name> | null>(null);
  const pendingName = request && !request.failure ? request.name : null;

  async function runRequest(name: Name, sendRequest: () => Promise<void>): Promise<void> {
    if (pendingName !== null) return;
    // On a small phone the keyboard would cover the spinner and any failure.
    Keyboard.dismiss();
    setRequest({ name });
    try {
      await sendRequest();
      setRequest(null);
    } catch (error) {
      setRequest({ name, failure: toAccountFailure(error) });
    }
  }

  return {
    pendingName,
    failure: request?.failure && { ...request.failure, name: request.name },
    runRequest,
    clearFailure: () => setRequest((current) => (current?.failure ? null : current)),
  };
}
