import { nodeHashing } from '../../../../test/fakes/device';
import { ApiError } from '../../../api/apiError';
import { resolveNewProjectStatus, type Project } from '../../../api/projects';
import { DAY_MS, MINUTE_MS } from '../../../format/dates';
import { getFieldErrors, newProjectFormSchema } from '../newProjectForm';
import { generatePassword } from '../passwordGeneration';

const VALID_VALUES = { organizationSlug: 'acme', name: 'shop', password: 'twelve-chars', regionCode: '' };

describe('the form schema', () => {
  it.each([
    [{ organizationSlug: '' }, 'Choose an organization.'],
    [{ name: '   ' }, 'Enter a name.'],
    [{ name: 'n'.repeat(65) }, 'Use at most 64 characters.'],
    [{ password: 'p'.repeat(11) }, 'Use at least 12 characters.'],
    [{ password: '🔑'.repeat(6) }, 'Use at least 12 characters.'],
    [{ password: 'pasted-with-a-space ' }, 'Remove the space at the start or end.'],
  ])('rejects %j', (values, expectedMessage) => {
    const { error } = newProjectFormSchema.safeParse({ ...VALID_VALUES, ...values });

    expect(error?.issues.map(({ message }) => message)).toEqual([expectedMessage]);
  });

  it.each(['n', 'n'.repeat(64), '🚀'.repeat(64)])('accepts and trims the name %s', (name) => {
    expect(newProjectFormSchema.parse({ ...VALID_VALUES, name: ` ${name} ` }).name).toBe(name);
  });
});

describe('getFieldErrors', () => {
  it.each([
    ['db_pass: Too weak, use more words', [{ fieldName: 'password', message: 'Too weak, use more words' }]],
    [
      'name: Too short,region_selection.code: Invalid option',
      [
        { fieldName: 'name', message: 'Too short' },
        { fieldName: 'regionCode', message: 'Invalid option' },
      ],
    ],
    ['Project with name "region" already exists in your organization.', [{ fieldName: 'name' }]],
    ['Region ap-east-1 is at capacity.', [{ fieldName: 'regionCode' }]],
    ['The organization has reached its limit of active free projects.', [{ fieldName: 'organizationSlug' }]],
    ['Project creation is disabled.', []],
  ])('assigns "%s"', (message, expectedErrors) => {
    expect(getFieldErrors(new ApiError('rejected', message))).toMatchObject(expectedErrors);
  });

  it('assigns a failure whose outcome is unknown to no field', () => {
    expect(getFieldErrors(new ApiError('server', 'Region is down'))).toEqual([]);
  });
});

describe('generatePassword', () => {
  it('returns 24 characters that need no escaping in a URL', () => {
    expect(generatePassword(nodeHashing)).toMatch(/^[\w-]{24}$/);
  });

  it('maps the same number of byte values to each character', () => {
    const characters = Array.from({ length: 256 }, (_, byte) =>
      generatePassword({ createRandomBytes: () => Uint8Array.of(byte) }),
    );

    const counts = characters.map((character) => characters.filter((other) => other === character).length);

    expect(new Set(counts)).toEqual(new Set([4]));
  });
});

describe('resolveNewProjectStatus', () => {
  it.each([
    ['UNKNOWN', MINUTE_MS, 'COMING_UP'],
    ['UNKNOWN', DAY_MS, 'UNKNOWN'],
    ['INIT_FAILED', MINUTE_MS, 'INIT_FAILED'],
  ])('reports %s at the age of %i ms as %s', (wireStatus, ageMs, expectedStatus) => {
    const project = { wireStatus, createdAt: new Date(0).toISOString() } as Project;

    expect(resolveNewProjectStatus(project, ageMs).wireStatus).toBe(expectedStatus);
  });
});
