import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import {
  confirmAction,
  getProjectUrl,
  pressLabel,
  pressText,
  PROJECT_REFS,
  renderApp,
  typeText,
} from '../../../../test/renderApp';
import { setPreference, setProjectReadOnly } from '../../../state/preferences';

type App = Awaited<ReturnType<typeof renderApp>>;

// The empty project's database is the cheapest to copy.
const url = getProjectUrl('sql', PROJECT_REFS.sandbox);
const SECRET_SQL = "select vault.create_secret('hunter2', 'test_key')";

async function openEditor() {
  const app = await renderApp({ url, isPro: true });
  await screen.findByLabelText('SQL');
  return app;
}

async function runSql(sql: string) {
  await typeText('SQL', sql);
  await pressLabel('Run');
}

async function saveSnippet(title: string, sql: string) {
  await typeText('SQL', sql);
  await pressLabel('Snippets');
  await pressLabel("Save editor's SQL");
  await typeText('Name', title);
  await pressLabel('Save');
}

function selectRange(start: number, end: number) {
  fireEvent(screen.getByLabelText('SQL'), 'selectionChange', { nativeEvent: { selection: { start, end } } });
}

const getEditorText = async () => (await screen.findByLabelText('SQL')).props.value;
const getSentBatches = ({ standIn }: App) =>
  standIn.requests.filter(({ body }) => body.includes('/* rowdeck:')).map(({ body }) => JSON.parse(body));

describe('running SQL', () => {
  it('acceptance check 5: the SQL editor opens the Paywall for a free user', async () => {
    await renderApp({ url: getProjectUrl('database', PROJECT_REFS.sandbox) });

    await pressText('SQL editor');

    expect(await screen.findByLabelText(/^Subscribe/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('SQL')).not.toBeOnTheScreen();
  });

  it('acceptance check 6: "select 1 as x" shows one row where x is 1, and appears in History', async () => {
    await openEditor();

    await runSql('select 1 as x');

    expect(await screen.findByTestId('grid-header')).toHaveTextContent('x');
    expect(await screen.findByTestId('grid-row')).toHaveTextContent('1');
    await pressLabel('History');
    expect(await screen.findByText(/^just now · 1 row/)).toBeOnTheScreen();
    expect(screen.getByText('select 1 as x')).toBeOnTheScreen();
  });

  it('acceptance check 7: "drop table t" opens the typed confirmation, and Cancel sends nothing', async () => {
    const app = await openEditor();

    await runSql('drop table t');
    await screen.findByLabelText('Type to confirm');
    await pressLabel('Cancel');

    expect(await screen.findByLabelText('Run')).toBeOnTheScreen();
    expect(getSentBatches(app)).toEqual([]);
  });

  it('asks for DROP although confirmations are off', async () => {
    const app = await openEditor();
    await act(() => setPreference(app.services, 'confirmDestructive', false));

    await runSql('drop table t');

    expect(await screen.findByLabelText('Type to confirm')).toBeOnTheScreen();
  });

  it('runs the selection only', async () => {
    await openEditor();
    await typeText('SQL', 'select 41; select 42');

    selectRange(0, 9);
    await pressLabel('Run selection');

    expect(await screen.findByTestId('grid-row')).toHaveTextContent('41');
  });

  it('runs the new text when a selection was just replaced', async () => {
    await openEditor();
    await typeText('SQL', 'select 1');
    selectRange(7, 8);

    await runSql('select 2');

    expect(await screen.findByTestId('grid-row')).toHaveTextContent('2');
  });

  it('marks the position of an error within a selection', async () => {
    await openEditor();
    await typeText('SQL', 'select 1;\nselect missing');

    selectRange(10, 24);
    await pressLabel('Run selection');

    expect(await screen.findByLabelText('Go to line 2, column 8')).toBeOnTheScreen();
    expect(screen.getByTestId('sql-error-mark', { includeHiddenElements: true })).toHaveTextContent('missing');
  });

  it('sends the read-only flag while the switch is on', async () => {
    const app = await openEditor();
    await act(() => setProjectReadOnly(app.services, PROJECT_REFS.sandbox, true));

    await runSql('create table notes (body text)');

    await screen.findByText(/read-only transaction/);
    expect(getSentBatches(app)).toMatchObject([{ read_only: true }]);
  });

  it('says that the statement may have completed when a cancel is not confirmed', async () => {
    const app = await openEditor();
    app.standIn.addFault({ path: '/database/query', effect: 'hang' });
    await runSql('select 1');

    await pressLabel('Cancel');
    app.advanceClock(10_000);

    expect(await screen.findByText('The statement may have completed')).toBeOnTheScreen();
  });

  it('asks before system back leaves a running query', async () => {
    const app = await openEditor();
    app.standIn.addFault({ path: '/database/query', effect: 'hang' });
    await runSql('select 1');
    await screen.findByText('Running…');

    app.pressSystemBack();

    expect(await screen.findByText('Cancel the running query?')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('uses a keyboard that sends ASCII quotes and hyphens', async () => {
    await openEditor();

    expect(screen.getByLabelText('SQL').props).toMatchObject({
      keyboardType: Platform.OS === 'ios' ? 'ascii-capable' : 'default',
      autoCorrect: false,
      autoCapitalize: 'none',
    });
  });

  it('gives the space of the results to the editor while the keyboard is open', async () => {
    await openEditor();

    await jest.mocked(useKeyboardState).withImplementation(
      () => 300,
      () => typeText('SQL', 'select'),
    );

    expect(screen.getByLabelText('Hide keyboard')).toBeOnTheScreen();
    expect(screen.queryByText('Start with')).not.toBeOnTheScreen();
  });

  it('asks before a snippet replaces text that was never run', async () => {
    await openEditor();
    await typeText('SQL', 'select 7');

    await pressText('Largest tables');
    await pressLabel('Keep editing');

    expect(await getEditorText()).toBe('select 7');
  });

  it('restores the draft after a restart', async () => {
    const app = await openEditor();
    await typeText('SQL', 'select 7');

    app.restart(url);

    expect(await getEditorText()).toBe('select 7');
  });
});

describe('secrets', () => {
  it('writes no secret to the phone, as a draft or in History', async () => {
    const app = await openEditor();

    await runSql(SECRET_SQL);
    await screen.findByText(/^1 row/);
    app.restart(url);

    expect(await getEditorText()).toBe('');
    expect(app.phone.database.readFileText()).not.toContain('hunter2');
  });

  it('does not run a redacted History entry', async () => {
    const app = await openEditor();
    await runSql(SECRET_SQL);
    await screen.findByText(/^1 row/);

    await pressLabel('History');
    await pressText('Redacted');
    await pressLabel('Run');

    expect(await screen.findByText(/^History doesn't keep secrets/)).toBeOnTheScreen();
    expect(screen.queryByText(/^1 row/)).not.toBeOnTheScreen();
    expect(getSentBatches(app)).toHaveLength(1);
  });

  it('does not save a secret as a snippet', async () => {
    await openEditor();

    await saveSnippet('Key', SECRET_SQL);

    expect(await screen.findByText(/holds a password or secret/)).toBeOnTheScreen();
  });
});

describe('snippets', () => {
  it('opens a snippet offline after a cold start', async () => {
    const app = await openEditor();
    await saveSnippet('Seven', 'select 7');
    await screen.findByLabelText('Options for Seven');
    await pressLabel('Close');
    await typeText('SQL', '');
    act(() => app.phone.connectivity.setConnected(false));
    app.restart(url);

    await pressLabel('Snippets');
    await pressText('Seven');

    expect(await getEditorText()).toBe('select 7');
    expect(screen.getByLabelText('Run')).toBeDisabled();
  });

  it('finds a renamed snippet by its new name', async () => {
    await openEditor();
    await saveSnippet('Seven', 'select 7');

    await pressLabel('Options for Seven');
    await pressText('Rename');
    await typeText('Name', 'Lucky number');
    await pressLabel('Save');
    await typeText('Search snippets', 'lucky');

    expect(await screen.findByText('Lucky number')).toBeOnTheScreen();
    expect(screen.queryByText('Starters')).not.toBeOnTheScreen();
  });

  it('deletes a snippet after the typed confirmation', async () => {
    await openEditor();
    await saveSnippet('Seven', 'select 7');

    await pressLabel('Options for Seven');
    await pressText('Delete');
    await confirmAction('Delete snippet');

    await screen.findByText('Starters');
    await waitFor(() => expect(screen.queryByText('Seven')).not.toBeOnTheScreen());
  });
});
