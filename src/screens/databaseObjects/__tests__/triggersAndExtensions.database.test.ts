import { startTestProject, type TestProject } from '../../../../test/projectClient';
import { fetchExtensions, fetchTriggerFunctions, fetchTriggers } from '../../../api/databaseObjects';
import {
  buildCreateExtensionStatement,
  buildDropExtensionStatement,
} from '../../../sql/databaseObjects/extensionStatements';
import {
  buildCreateTriggerStatement,
  buildDropTriggerStatement,
  buildSetTriggerModeStatement,
} from '../../../sql/databaseObjects/triggerStatements';
import { executeDdl } from '../executeDdl';
import { getTriggerValues, newTriggerSchema, type TriggerValues } from '../triggerForm';

const TABLE = '"Ship ""Log"""';
const TRIGGER = { schemaName: 'public', tableName: 'Ship "Log"', name: 'on "dock"' };

let project: TestProject;

beforeAll(async () => {
  project = await startTestProject();
  await project.executeSql(`
    create function "Write Note"() returns trigger language plpgsql
    as $$ begin new.note := concat_ws('|', 'fired', tg_argv[0], tg_argv[1]); return new; end $$`);
});

beforeEach(() =>
  project.executeSql(`
    drop table if exists ${TABLE};
    create table ${TABLE} (id int primary key, note text, parent_id int references ${TABLE}) partition by list (id);
    create table log_partition partition of ${TABLE} default;`),
);

afterAll(() => project.standIn.close());

async function parseTrigger(values: Partial<TriggerValues>) {
  const triggerFunction = (await fetchTriggerFunctions(project.client)).find(({ name }) => name === 'Write Note');
  const defaultValues = getTriggerValues('timestamp', 'public');
  return newTriggerSchema.safeParse({ ...defaultValues, ...TRIGGER, events: ['insert'], triggerFunction, ...values });
}

async function createTrigger(values: Partial<TriggerValues> = {}) {
  await executeDdl(project.client, buildCreateTriggerStatement((await parseTrigger(values)).data!));
}

async function insertAndGetNote(id = 1) {
  const [{ note }] = await project.executeSql(`insert into ${TABLE} values (${id}) returning note`);
  return note;
}

describe('triggers', () => {
  it('are listed without foreign key triggers and copies on partitions', async () => {
    await createTrigger({ timing: 'after', events: ['insert', 'delete'] });

    expect(await fetchTriggers(project.client, 'public')).toMatchObject([
      { ...TRIGGER, timing: 'after', events: ['insert', 'delete'], mode: 'enabled', functionName: 'Write Note' },
    ]);
  });

  it('fire only when their condition holds', async () => {
    await createTrigger({ condition: 'new.id > 1 -- skip the first' });

    expect([await insertAndGetNote(1), await insertAndGetNote(2)]).toEqual([null, 'fired']);
  });

  it('receive their arguments as text', async () => {
    await createTrigger({ functionArguments: "O'Neil \\, ); --" });

    expect(await insertAndGetNote()).toBe("fired|O'Neil \\|); --");
  });

  it('do not fire while disabled', async () => {
    await createTrigger();

    await executeDdl(project.client, buildSetTriggerModeStatement(TRIGGER, 'disabled'));

    expect(await insertAndGetNote()).toBeNull();
  });

  it('fire again after being enabled', async () => {
    await createTrigger();
    await executeDdl(project.client, buildSetTriggerModeStatement(TRIGGER, 'disabled'));

    await executeDdl(project.client, buildSetTriggerModeStatement(TRIGGER, 'enabled'));

    expect(await insertAndGetNote()).toBe('fired');
  });

  it.each(['always', 'replica'] as const)('can be enabled in the mode %s', async (mode) => {
    await createTrigger();

    await executeDdl(project.client, buildSetTriggerModeStatement(TRIGGER, mode));

    expect(await fetchTriggers(project.client, 'public')).toMatchObject([{ mode }]);
  });

  it('can be created on and dropped from auth.users', async () => {
    await createTrigger({ schemaName: 'auth', tableName: 'users' });
    const [trigger] = await fetchTriggers(project.client, 'auth');

    await executeDdl(project.client, buildDropTriggerStatement(trigger));

    expect(await fetchTriggers(project.client, 'auth')).toEqual([]);
  });

  it.each<[Partial<TriggerValues>, string]>([
    [{ condition: 'true) execute function f(); drop table t; --' }, 'condition'],
    [{ events: [] }, 'events'],
    [{ events: ['truncate'] }, 'level'],
    [{ timing: 'instead of', level: 'statement' }, 'level'],
    [{ triggerFunction: null }, 'triggerFunction'],
  ])('refuse %j on the field %s', async (values, expectedField) => {
    const { error } = await parseTrigger(values);

    expect(error?.issues.map(({ path }) => path[0])).toEqual([expectedField]);
  });
});

describe('extensions', () => {
  async function fetchExtension(extensionName: string) {
    return (await fetchExtensions(project.client)).find(({ name }) => name === extensionName)!;
  }

  async function enableExtension(extensionName: string) {
    await executeDdl(project.client, buildCreateExtensionStatement(await fetchExtension(extensionName), 'extensions'));
  }

  it('are enabled in the chosen schema', async () => {
    await enableExtension('pg_trgm');

    expect(await fetchExtension('pg_trgm')).toMatchObject({ installedSchemaName: 'extensions' });
  });

  it('are disabled when nothing depends on them', async () => {
    await enableExtension('hstore');

    await executeDdl(project.client, buildDropExtensionStatement('hstore'));

    expect(await fetchExtension('hstore')).toMatchObject({ installedSchemaName: null });
  });

  it('are not disabled while a column uses them, and the refusal names the column', async () => {
    await enableExtension('citext');
    await project.executeSql('create table members (email citext)');

    const drop = executeDdl(project.client, buildDropExtensionStatement('citext'));

    await expect(drop).rejects.toThrow('used by column email of table members.');
  });

  it('list the extensions that must be enabled first', async () => {
    expect(await fetchExtension('earthdistance')).toMatchObject({ missingRequirements: ['cube'] });
  });

  it('get no schema clause when their control file fixes the schema', async () => {
    const statement = buildCreateExtensionStatement(await fetchExtension('plpgsql'), 'extensions');

    expect(statement.query).toBe('create extension "plpgsql";');
  });
});
