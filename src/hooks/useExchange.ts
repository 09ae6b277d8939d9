import { useRef, useState } from 'react';

import { sendExchange, type ExchangeRequest, type ExchangeResponse } from '../api/exchange';
import { useServices } from '../services/ServicesContext';
import type { Confirmation } from '../state/confirmation';
import { useProject } from './useProject';
import { useWrite, type WriteState } from './useWrite';

export interface ExchangeInput {
  request: ExchangeRequest;
  confirmation?: Confirmation;
}

export interface Exchange<Input extends ExchangeInput> extends WriteState {
  send: (input: Input) => Promise<void>;
  /** True from the end of the confirmation until the response. */
  isInFlight: boolean;
  cancel: () => void;
  /** The latest response, with the input that produced it. It lives in this hook only, never in a cache. */
  result: { input: Input; response: ExchangeResponse } | null;
  isResultOpen: boolean;
  setIsResultOpen: (isOpen: boolean) => void;
}

/** Sends a request that the user composed. `isRead` allows it in read-only mode. */
export function useExchange<Input extends ExchangeInput>({ isRead }: { isRead: boolean }): Exchange<Input> {
  const services = useServices();
  const { client } = useProject();
  const abortControllerRef = useRef<AbortController>(null);
  const [isInFlight, setIsInFlight] = useState(false);
  const [result, setResult] = useState<Exchange<Input>['result']>(null);
  const [isResultOpen, setIsResultOpen] = useState(false);

  const { run, ...writeState } = useWrite<Input, ExchangeResponse>({
    requiresPro: true,
    isAllowedWhenReadOnly: isRead,
    invalidates: isRead ? [] : [['rows']],
    getConfirmation: ({ confirmation }) => confirmation ?? null,
    execute({ request }) {
      abortControllerRef.current = new AbortController();
      setResult(null);
      setIsInFlight(true);
      const { signal } = abortControllerRef.current;
      return sendExchange(services, client, request, signal).finally(() => setIsInFlight(false));
    },
    isFailureResult: ({ status }) => status >= 400,
    onSuccess(response, input) {
      setResult({ input, response });
      setIsResultOpen(true);
    },
  });

  return {
    ...writeState,
    send: run,
    isInFlight,
    cancel: () => abortControllerRef.current?.abort(),
    result,
    isResultOpen,
    setIsResultOpen,
  };
}
