import { screen, waitFor } from '@testing-library/react-native';

import type { FaultEffect } from '../../dev/server/standIn';
import { renderApp } from '../../test/renderApp';
import { ALL_SCREENS, getScreenUrl, type CatalogScreen } from '../../test/screenCatalog';

// No request succeeds here, so the ids need not exist.
const UUID = '00000000-0000-4000-8000-000000000000';
const SCREEN_IDS = { ':userId': UUID, ':functionOid': '1', ':secretId': UUID };

const FAULTS: [FaultEffect, RegExp][] = [
  ['unauthorized', /^Replace your token$/],
  ['forbidden', /^Token lacks permission$/],
  ['rate_limited', /^Rate limited, retry in \d+ s$/],
  ['server_error', /^The platform had a problem$/],
  ['drop_connection', /^Offline$/],
  ['malformed', /^Unexpected reply$/],
];

/** A project screen must show the fault of its own requests, so the project list keeps working behind it. */
function getFaultPath({ path }: CatalogScreen, effect: FaultEffect) {
  return path === '' || effect === 'drop_connection' ? '/' : /^(?!\/v1\/projects$)/;
}

function expectSettledState(message: RegExp) {
  expect(screen.getAllByText(message)).not.toHaveLength(0);
  expect(screen.queryAllByLabelText('Loading').length).toBe(0);
}

describe.each(ALL_SCREENS.filter(({ isLocal }) => !isLocal))('the screen at /$path', (catalogScreen) => {
  const url = getScreenUrl(catalogScreen, SCREEN_IDS);

  function renderWithFault(effect: FaultEffect) {
    const path = getFaultPath(catalogScreen, effect);
    return renderApp({ url, isPro: true, arrange: ({ standIn }) => standIn.addFault({ path, effect }) });
  }

  it.each(FAULTS)('explains a %s reply', async (effect, message) => {
    await renderWithFault(effect);

    await waitFor(() => expectSettledState(message));
  });

  it('stops waiting for a request that hangs', async () => {
    const app = await renderWithFault('hang');

    await waitFor(() => {
      if (screen.queryAllByText('No answer in time').length === 0) app.phone.clock.advance(61_000);
      expectSettledState(/^No answer in time$/);
    });
  });

  it('says that the phone is offline', async () => {
    await renderApp({ url, isPro: true, arrange: ({ phone }) => phone.connectivity.setConnected(false) });

    await waitFor(() => expectSettledState(/^Offline$/));
  });
});
