import { screen } from '@testing-library/react-native';

import { pressLabel, pressText, renderApp, typeText } from '../../../../test/renderApp';

describe('Projects', () => {
  it('narrows the list to the search text', async () => {
    await renderApp();

    await typeText('Search projects', ' RECIPE');

    expect(screen.getByText('recipe-box')).toBeOnTheScreen();
    expect(screen.queryByText('storefront-prod')).not.toBeOnTheScreen();
  });

  it('narrows the list to one organization', async () => {
    await renderApp();

    await pressText('Personal');

    expect(screen.getByText('recipe-box')).toBeOnTheScreen();
    expect(screen.queryByText('storefront-prod')).not.toBeOnTheScreen();
  });

  it('labels a status that it does not know with the wire value', async () => {
    const project = {
      ref: 'abc',
      name: 'new',
      organization_slug: 'o',
      region: 'r',
      status: 'HIBERNATING',
      created_at: '',
    };
    await renderApp({
      arrange: ({ standIn }) => standIn.addFault({ path: '/v1/projects', effect: { status: 200, body: [project] } }),
    });

    expect(await screen.findByText('Hibernating')).toBeOnTheScreen();
  });

  it('keeps the cached list through an offline launch and the launch after it', async () => {
    const app = await renderApp({ arrange: ({ phone }) => phone.connectivity.setConnected(false) });
    await screen.findByText('Offline');

    app.restart();

    expect(await screen.findByText('storefront-prod')).toBeOnTheScreen();
  });

  it('reopens the last project at launch, with Projects behind it', async () => {
    const app = await renderApp();
    await pressText('recipe-box');
    await screen.findByLabelText('Search tables');

    app.restart();
    await screen.findByLabelText(/^Project menu: recipe-box/);
    app.pressSystemBack();

    expect(await screen.findByLabelText('Search projects')).toBeOnTheScreen();
  });
});

describe('system back on Projects', () => {
  it('acceptance check 11: asks before exiting, and Cancel stays', async () => {
    const app = await renderApp();
    await screen.findByText('storefront-prod');

    app.pressSystemBack();
    await screen.findByText('Exit the app?');
    await pressLabel('Cancel');

    expect(await screen.findByText('storefront-prod')).toBeOnTheScreen();
    expect(app.phone.backButton.exitApp).not.toHaveBeenCalled();
  });

  it('exits on Exit', async () => {
    const app = await renderApp();
    await screen.findByText('storefront-prod');

    app.pressSystemBack();
    await pressLabel('Exit');

    expect(app.phone.backButton.exitApp).toHaveBeenCalledTimes(1);
  });
});
