import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { UserFacingError } from '../../api/userFacingError';
import { SECOND_MS } from '../../format/dates';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useIdentityCheck } from '../../navigation/useIdentityCheck';
import { useServices } from '../../services/ServicesContext';
import { useScreenCaptureBlock } from './useScreenCaptureBlock';

const REVEAL_DURATION_MS = 30 * SECOND_MS;

export interface RevealTarget {
  id: string;
  /** Names the secret in the identity prompt and in accessibility labels. */
  label: string;
  fetchValue: () => Promise<string>;
}

export type RevealState =
  | { status: 'pending'; id: string }
  | { status: 'failed'; id: string; error: Error }
  /** `deadline` is the monotonic time at which `value` is masked again. */
  | { status: 'revealed'; id: string; value: string; deadline: number };

export interface SecretReveal {
  /** Null while every value is masked. */
  state: RevealState | null;
  reveal: (target: RevealTarget) => Promise<void>;
  mask: () => void;
}

/** Reveals one secret of a screen at a time. Its value lives in this hook's state only, never in a cache or a store. */
export function useSecretReveal(): SecretReveal {
  const { clock, lifecycle } = useServices();
  const navigation = useNavigation();
  const checkIdentity = useIdentityCheck();
  const waitForCaptureBlock = useScreenCaptureBlock();
  const isVisible = useIsScreenVisible();
  const [state, setState] = useState<RevealState | null>(null);
  const isCheckingIdentityRef = useRef(false);
  /** Incremented to discard a fetch that is in flight. */
  const attemptRef = useRef(0);

  function mask(): void {
    attemptRef.current += 1;
    setState(null);
  }
  const maskFromEffect = useEffectEvent(mask);

  useEffect(() => navigation.addListener('blur', () => maskFromEffect()), [navigation]);
  useEffect(() => lifecycle.subscribe((status) => status === 'background' && maskFromEffect()), [lifecycle]);
  useEffect(() => {
    if (state?.status !== 'revealed') return;
    return clock.schedule(() => maskFromEffect(), state.deadline - clock.getMonotonicTime());
  }, [clock, state]);

  async function fetchState({ id, fetchValue }: RevealTarget): Promise<RevealState> {
    if (!(await waitForCaptureBlock())) {
      throw new UserFacingError("Couldn't block screenshots, so the value stays hidden. Open this screen again.");
    }
    const value = await fetchValue();
    return { status: 'revealed', id, value, deadline: clock.getMonotonicTime() + REVEAL_DURATION_MS };
  }

  async function reveal(target: RevealTarget): Promise<void> {
    if (isCheckingIdentityRef.current) return;
    mask();
    isCheckingIdentityRef.current = true;
    const isOwner = await checkIdentity(`Reveal ${target.label}`).finally(() => {
      isCheckingIdentityRef.current = false;
    });
    if (!isOwner || !navigation.isFocused()) return;

    // Android's passcode prompt sends the app to the background, so the attempt starts after it.
    const attempt = attemptRef.current;
    setState({ status: 'pending', id: target.id });
    const nextState = await fetchState(target).catch((error: Error): RevealState => ({
      status: 'failed',
      id: target.id,
      error,
    }));
    if (attempt === attemptRef.current) setState(lifecycle.getStatus() === 'background' ? null : nextState);
  }

  // iOS is `inactive` under the app switcher, but also for a moment after Face ID, so that hides the value and keeps it.
  const isConcealed = state?.status === 'revealed' && !isVisible;
  return { state: isConcealed ? null : state, reveal, mask };
}
