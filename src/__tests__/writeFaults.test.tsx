import { act, screen, waitFor } from '@testing-library/react-native';

import { matchesRequest } from '../../dev/server/middleware/faults';
import { pressLabel, renderApp } from '../../test/renderApp';
import { getIsOffline } from '../state/connection';
import { getQueryClient } from '../state/queryClient';
import { ACCESS_CASES, dropTestRoles, GRANT_CASE, MEMBERSHIP_CASE } from './writeCases/accessCases';
import { API_CASES } from './writeCases/apiCases';
import { AUTH_CASES } from './writeCases/authCases';
import { DATABASE_CASES, ROW_UPDATE_CASE } from './writeCases/databaseCases';
import { PROJECT_CASES } from './writeCases/projectCases';
import { FILE_RENAME_CASE, NEW_DIRECTORY_CASE, STORAGE_CASES } from './writeCases/storageCases';
import type { App, WriteCase } from './writeCases/writeCase';

const UNKNOWN_OUTCOME_TEXT = 'This may have gone through';
const FAILURE_PATTERN = /^Couldn't (?!load)|Nothing was/;

let app: App;

async function launchCase({ url, arrange }: WriteCase) {
  app = await renderApp({ url, arrange, isPro: true });
}

function countSentRequests({ request }: WriteCase) {
  return app.standIn.requests.filter((sentRequest) => matchesRequest(request, sentRequest)).length;
}

/** Calls `listener` when the write's request has ended, before the app learns its result. */
function watchWrite(writeCase: WriteCase, listener: () => void) {
  const { services, phone } = app;
  services.fetch = (input, init) =>
    phone.fetch(input, init).finally(() => {
      const { method = 'GET', body = '' } = init ?? {};
      if (matchesRequest(writeCase.request, { method, path: String(input), body: String(body), headers: {} }))
        listener();
    });
}

/** The platform applies the write, and then the network fails until `reconnect`. */
async function submitAndLoseResponse(writeCase: WriteCase) {
  app.standIn.addFault({ ...writeCase.request, effect: 'drop_response', count: 1 });
  watchWrite(writeCase, () => {
    app.services.fetch = () => Promise.reject(new TypeError('Network request failed'));
    app.phone.connectivity.setConnected(false);
  });
  await writeCase.submit(app);
  await screen.findByText(writeCase.warningText ?? UNKNOWN_OUTCOME_TEXT);
  await waitForRefetches();
}

async function waitForRefetches() {
  await waitFor(() => expect(getQueryClient(app.services).isFetching()).toBe(0));
  // react-query notifies its observers in a timer.
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

async function reconnect() {
  app.services.fetch = app.phone.fetch;
  act(() => app.phone.connectivity.setConnected(true));
  await waitFor(() => expect(getIsOffline(app.services)).toBe(false));
  await waitForRefetches();
}

describe('a write with an unknown outcome', () => {
  afterEach(() => dropTestRoles(app));

  it.each([...DATABASE_CASES, ...AUTH_CASES, ...ACCESS_CASES, ...STORAGE_CASES, ...API_CASES, ...PROJECT_CASES])(
    'applies once, says so truthfully and keeps its input after a lost response: $name',
    async (writeCase) => {
      const { countEffects, typedText, warningText = UNKNOWN_OUTCOME_TEXT, evidenceText } = writeCase;
      await launchCase(writeCase);
      expect(await countEffects(app)).toBe(0);

      await submitAndLoseResponse(writeCase);
      await reconnect();

      expect(countSentRequests(writeCase)).toBe(1);
      expect(await countEffects(app)).toBe(1);
      expect(screen.queryAllByText(evidenceText ?? warningText)).not.toEqual([]);
      expect(screen.queryByText(FAILURE_PATTERN)).not.toBeOnTheScreen();
      expect(app.phone.haptics.play).not.toHaveBeenCalledWith('success');
      if (typedText !== undefined) expect(screen.getByDisplayValue(typedText)).toBeOnTheScreen();
    },
  );

  it('leads to the new name of a renamed file', async () => {
    await launchCase(FILE_RENAME_CASE);
    await submitAndLoseResponse(FILE_RENAME_CASE);
    await reconnect();

    await pressLabel('Open it there');

    expect(await screen.findByText('Copy or share a link')).toBeOnTheScreen();
  });

  it("is not taken for someone else's change when a row is saved again", async () => {
    await launchCase(ROW_UPDATE_CASE);
    await submitAndLoseResponse(ROW_UPDATE_CASE);
    await reconnect();

    await pressLabel('Save 1 change');

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });

  it('is reported although its sheet was closed meanwhile', async () => {
    await launchCase(NEW_DIRECTORY_CASE);
    app.standIn.addFault({ ...NEW_DIRECTORY_CASE.request, effect: 'hang' });
    await NEW_DIRECTORY_CASE.submit(app);
    await waitFor(() => expect(countSentRequests(NEW_DIRECTORY_CASE)).toBe(1));
    await pressLabel('Close');

    app.advanceClock(20_000);

    expect(await screen.findByText(UNKNOWN_OUTCOME_TEXT)).toBeOnTheScreen();
  });

  it('is reported as unknown when the database connection breaks behind the platform', async () => {
    await launchCase(ROW_UPDATE_CASE);
    const body = { message: 'Failed to run sql query: FATAL:  08006: connection failure' };
    app.standIn.addFault({ ...ROW_UPDATE_CASE.request, effect: { status: 400, body } });

    await ROW_UPDATE_CASE.submit(app);

    expect(await screen.findByText(UNKNOWN_OUTCOME_TEXT)).toBeOnTheScreen();
  });

  it.each([GRANT_CASE, MEMBERSHIP_CASE])(
    'is reported as unknown when the read that verifies it is refused: $name',
    async (writeCase) => {
      await launchCase(writeCase);
      watchWrite(writeCase, () => app.standIn.addFault({ path: '/database/query', effect: 'rate_limited' }));

      await writeCase.submit(app);

      expect(await screen.findByText(UNKNOWN_OUTCOME_TEXT)).toBeOnTheScreen();
    },
  );
});
