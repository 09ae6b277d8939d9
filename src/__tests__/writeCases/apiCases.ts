import { screen } from '@testing-library/react-native';

import { confirmAction, getProjectUrl, pressLabel, pressText, typeText } from '../../../test/renderApp';
import { countRemoval, countRows, matchSql, type WriteCase } from './writeCase';

const JSON_BODY = '{"name": "Garden tools"}';
const INVOCATION_PATH = '/functions/v1/echo';

async function composeRequest(tableName: string, method: string) {
  await pressLabel(/^Table or function/);
  await typeText('Search options', tableName);
  await pressText(tableName);
  await pressText(method);
  await pressLabel('Key: Public key');
  await pressText('Secret key');
}

export const API_CASES: WriteCase[] = [
  {
    name: 'an explorer POST',
    url: getProjectUrl('api-explorer'),
    request: { method: 'POST', path: '/rest/v1/categories' },
    async submit() {
      await composeRequest('categories', 'POST');
      await typeText('JSON body', JSON_BODY);
      await pressLabel('Send POST');
    },
    countEffects: countRows("categories where name = 'Garden tools'"),
    typedText: JSON_BODY,
  },
  {
    name: 'an explorer DELETE',
    url: getProjectUrl('api-explorer'),
    request: { method: 'DELETE', path: '/rest/v1/reviews' },
    async submit() {
      await composeRequest('reviews', 'DELETE');
      await pressLabel('Add filter');
      await typeText('Value', '1');
      await pressLabel('Apply filter');
      await screen.findByText('id = 1');
      await pressLabel('Send DELETE');
      await confirmAction('Delete rows');
    },
    countEffects: countRemoval('reviews where id = 1'),
  },
  {
    name: 'a function invocation',
    url: getProjectUrl('edge-function/invoke?slug=echo'),
    request: { path: INVOCATION_PATH },
    async submit() {
      await typeText('JSON body', JSON_BODY);
      await pressLabel('Invoke');
    },
    // The function keeps no state, so its only effect is the call.
    countEffects: ({ standIn }) => standIn.requests.filter(({ path }) => path.endsWith(INVOCATION_PATH)).length,
    typedText: JSON_BODY,
  },
  {
    name: 'a new Vault secret',
    url: getProjectUrl('secrets/form'),
    request: matchSql('vault.create_secret'),
    async submit() {
      await typeText('Name', 'courier_key');
      await typeText('Value', 'typed-value');
      await pressLabel('Save secret');
    },
    countEffects: countRows("vault.secrets where name = 'courier_key'"),
    typedText: 'typed-value',
  },
  {
    name: 'a Vault secret edit',
    url: getProjectUrl('secrets'),
    request: matchSql('vault.update_secret'),
    async submit() {
      await pressText('mail_api_key');
      await pressLabel('Edit');
      await typeText('New value', 'typed-value');
      await pressLabel('Save secret');
    },
    countEffects: countRows("vault.decrypted_secrets where decrypted_secret = 'typed-value'"),
    typedText: 'typed-value',
  },
  {
    name: 'a Vault secret delete',
    url: getProjectUrl('secrets'),
    request: matchSql('delete from vault.secrets'),
    async submit() {
      await pressText('mail_api_key');
      await pressLabel('Delete');
      await confirmAction('Delete secret');
    },
    countEffects: countRemoval("vault.secrets where name = 'mail_api_key'"),
    evidenceText: 'Secret not found',
  },
];
