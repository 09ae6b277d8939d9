import { startTestProject, type TestProject } from '../../../test/projectClient';
import { describeError } from '../../components/errorDescription';
import { buildVaultPreview } from '../../sql/secrets/vaultStatements';
import { fetchApiKeySummaries, fetchApiKeyValue } from '../apiKeyList';
import { createVaultSecret, deleteVaultSecret, fetchVaultSecrets, fetchVaultValue, updateVaultSecret } from '../vault';

const VALUE = ` O'Neil \\ $$ ; -- $1 🙂\nsecond line\n`;

let project: TestProject;

beforeAll(async () => {
  project = await startTestProject();
});
beforeEach(async () => {
  project.standIn.clearFaults();
  project.standIn.state.missingPermissions = {};
  await project.executeSql('delete from vault.secrets');
});
afterAll(() => project.standIn.close());

async function createSecret() {
  await createVaultSecret(project.client, { name: 'token', description: 'For tests', value: VALUE });
  return (await fetchVaultSecrets(project.client))![0].id;
}

describe('Vault', () => {
  it('stores a value exactly as typed', async () => {
    expect(await fetchVaultValue(project.client, await createSecret())).toBe(VALUE);
  });

  it('keeps the value out of SQL text and previews', async () => {
    await createSecret();

    const queries = project.standIn.requests.map(({ body }) => JSON.parse(body || '{}').query);
    expect([...queries, buildVaultPreview({ name: 'token', value: VALUE })].join()).not.toContain('Neil');
  });

  it('keeps the fields that an edit leaves out', async () => {
    await updateVaultSecret(project.client, await createSecret(), { name: 'renamed' });

    expect(await project.executeSql('select name, description, decrypted_secret from vault.decrypted_secrets')).toEqual(
      [{ name: 'renamed', description: 'For tests', decrypted_secret: VALUE }],
    );
  });

  it('names a duplicate name as the cause', async () => {
    await createSecret();

    await expect(createSecret()).rejects.toThrow('Another secret already uses this name.');
  });

  it('refuses to edit a secret that was deleted', async () => {
    const secretId = await createSecret();
    await deleteVaultSecret(project.client, secretId);

    await expect(updateVaultSecret(project.client, secretId, { value: 'x' })).rejects.toThrow('no longer exists');
  });

  it('drops error text that quotes the value', async () => {
    const message = `Failed to run sql query: ERROR:  22023: bad value "${VALUE}"\nCONTEXT: $1 = O'Neil...`;
    project.standIn.addFault({ path: '/database/query', effect: { status: 400, body: { message } } });

    const error = await createSecret().catch((caughtError) => caughtError);

    expect(JSON.stringify([error, describeError(error)])).not.toContain('Neil');
  });

  it('has no list when the extension is absent', async () => {
    const { client, standIn } = project;
    await standIn.executeAdminSql(client.ref, 'alter schema vault rename to hidden_vault');
    const secrets = await fetchVaultSecrets(client);
    await standIn.executeAdminSql(client.ref, 'alter schema hidden_vault rename to vault');

    expect(secrets).toBeNull();
  });
});

describe('API keys', () => {
  const findKey = async (type: string) =>
    (await fetchApiKeySummaries(project.client)).find((key) => key.type === type)!;

  it('are summarized without their values', async () => {
    expect(JSON.stringify(await fetchApiKeySummaries(project.client))).not.toMatch(/sb_|eyJ/);
  });

  it('are told apart when they share the name default', async () => {
    expect(await fetchApiKeyValue(project.client, await findKey('secret'))).toMatch(/^sb_secret_[\w-]+$/);
  });

  it('reveal only public keys to a token without the reveal permission', async () => {
    project.standIn.state.missingPermissions = { good: ['api_gateway_keys_secret_read'] };

    expect(await fetchApiKeyValue(project.client, await findKey('publishable'))).toMatch(/^sb_publishable_/);
    await expect(fetchApiKeyValue(project.client, await findKey('secret'))).rejects.toMatchObject({
      kind: 'forbidden',
    });
  });
});
