import type { ReactElement } from 'react';

import { isApiError } from '../../api/apiError';
import type { Exchange, ExchangeInput } from '../../hooks/useExchange';
import type { ButtonProps } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ErrorBanner } from '../ErrorBanner';
import { WriteStatus } from '../WriteStatus';

interface ExchangeFooterProps {
  exchange: Omit<Exchange<ExchangeInput>, 'send'>;
  /** True when the request that failed changes nothing, so that its outcome needs no warning. */
  isFailedRequestRead?: boolean;
  sendButton: Pick<ButtonProps, 'label' | 'variant' | 'onPress'>;
}

/** Both buttons are always there, so that Cancel never appears under the second tap of a double tap. */
export function ExchangeFooter({ exchange, isFailedRequestRead, sendButton }: ExchangeFooterProps): ReactElement {
  const { error, result, isInFlight, isPending, isDisabled } = exchange;
  const primary = { ...sendButton, isLoading: isPending, isDisabled };
  const secondary = isInFlight
    ? { label: 'Cancel', onPress: exchange.cancel }
    : { label: 'Response', isDisabled: !result, onPress: () => exchange.setIsResultOpen(true) };

  function renderStatus(): ReactElement | null {
    if (!error || !isFailedRequestRead) return <WriteStatus write={exchange} failureTitle="Couldn't send" />;
    return isApiError(error, 'aborted') ? null : <ErrorBanner error={error} />;
  }

  return (
    <>
      {renderStatus()}
      <ButtonRow secondary={secondary} primary={primary} />
    </>
  );
}
