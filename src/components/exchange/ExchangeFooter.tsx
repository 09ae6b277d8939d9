import type { ReactElement } from 'react';

import { isApiError } from '../../api/apiError';
import type { Exchange, ExchangeInput } from '../../hooks/useExchange';
import { Button, type ButtonProps } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ErrorBanner } from '../ErrorBanner';
import { WriteStatus } from '../WriteStatus';

interface ExchangeFooterProps {
  exchange: Omit<Exchange<ExchangeInput>, 'send'>;
  /** True when the request that failed changes nothing, so that its outcome needs no warning. */
  isFailedRequestRead?: boolean;
  sendButton: Pick<ButtonProps, 'label' | 'variant' | 'onPress'>;
}

/** The send button, beside Cancel while the request is in flight and beside the last response afterwards. */
export function ExchangeFooter({ exchange, isFailedRequestRead, sendButton }: ExchangeFooterProps): ReactElement {
  const { error, result, isInFlight, isPending, isDisabled } = exchange;
  const primary = { ...sendButton, isLoading: isPending, isDisabled };

  function getSecondaryButton(): ButtonProps | null {
    if (isInFlight) return { label: 'Cancel', onPress: exchange.cancel };
    return result && { label: 'Last response', onPress: () => exchange.setIsResultOpen(true) };
  }

  function renderStatus(): ReactElement | null {
    if (!error || !isFailedRequestRead) return <WriteStatus write={exchange} failureTitle="Couldn't send" />;
    return isApiError(error, 'aborted') ? null : <ErrorBanner error={error} />;
  }

  const secondary = getSecondaryButton();
  return (
    <>
      {renderStatus()}
      {secondary ? <ButtonRow secondary={secondary} primary={primary} /> : <Button {...primary} />}
    </>
  );
}
