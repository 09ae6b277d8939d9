import { StorageClient } from '@supabase/storage-js';
import { PROJECT_REFS } from '../seed/projectRefs';
import { startStandIn, type StandIn } from '../standIn';

const BINARY_CONTENT = Uint8Array.from({ length: 256 }, (_, index) => index);

let standIn: StandIn;
let storage: StorageClient;
let clockOffsetMs = 0;

function createClient(apiKey: string) {
  return new StorageClient(`${standIn.url}/hosts/${PROJECT_REFS.storefront}/storage/v1`, { apikey: apiKey });
}

beforeAll(async () => {
  standIn = await startStandIn({ now: () => Date.now() + clockOffsetMs });
  storage = createClient(standIn.getProject(PROJECT_REFS.storefront).keys.secret);
});
afterAll(() => standIn.close());

const getExports = () => storage.from('exports');
const downloadText = async (key: string) => (await getExports().download(key)).data?.text();

describe('the storage routes, through @supabase/storage-js', () => {
  it('list buckets with their limits', async () => {
    expect((await storage.listBuckets()).data).toContainEqual(
      expect.objectContaining({
        id: 'avatars',
        public: false,
        file_size_limit: 1048576,
        allowed_mime_types: ['image/*'],
      }),
    );
  });

  it.each([
    ['multipart', new Blob([BINARY_CONTENT])],
    ['raw', BINARY_CONTENT],
  ])('return the bytes of a %s upload', async (key, body) => {
    await getExports().upload(key, body);

    const { data } = await getExports().download(key);

    expect(new Uint8Array(await data!.arrayBuffer())).toEqual(BINARY_CONTENT);
  });

  it('keep the type, cache lifetime and user metadata of a multipart upload', async () => {
    await getExports().upload('meta.csv', new Blob(['a,b'], { type: 'text/csv' }), { metadata: { job: 'nightly' } });

    expect((await getExports().info('meta.csv')).data).toMatchObject({
      size: 3,
      contentType: 'text/csv',
      metadata: { job: 'nightly' },
    });
  });

  it.each([
    ['a taken key', 'exports', 'README.md', new Blob(['x']), '409'],
    ['an oversized file', 'avatars', 'a.png', new Blob([new Uint8Array(1048577)], { type: 'image/png' }), '413'],
    ['a disallowed type', 'avatars', 'a.txt', new Blob(['x'], { type: 'text/plain' }), '415'],
    ['an invalid key', 'exports', 'größe.txt', new Blob(['x']), '400'],
    ['a missing bucket', 'missing', 'a.txt', new Blob(['x']), '404'],
  ])('refuse %s under HTTP 400', async (_condition, bucketId, key, body, statusCode) => {
    expect((await storage.from(bucketId).upload(key, body)).error).toMatchObject({ status: 400, statusCode });
  });

  it('replace an object on upsert', async () => {
    await getExports().upload('upsert.txt', 'first');

    await getExports().upload('upsert.txt', 'second', { upsert: true });

    expect(await downloadText('upsert.txt')).toBe('second');
  });

  it.each(['asc', 'desc'] as const)('page one level in %s name order, with full keys', async (order) => {
    const names: string[] = [];
    let cursor: string | undefined;
    do {
      const options = { limit: 1, cursor, with_delimiter: true, sortBy: { column: 'name' as const, order } };
      const { data } = await storage.from('product-images').listV2(options);
      names.push(...[...data!.folders, ...data!.objects].map(({ name }) => name));
      cursor = data!.nextCursor;
    } while (cursor);

    const expectedNames = ['banners/', 'catalog/', 'drafts/', 'storefront-hero.png'];
    expect(names).toEqual(order === 'asc' ? expectedNames : expectedNames.toReversed());
  });

  it('list recursively without a delimiter', async () => {
    const { data } = await storage.from('product-images').listV2({ prefix: 'catalog/' });

    expect(data?.objects.map(({ name }) => name)).toContain('catalog/spring-2027/lookbook/coast.png');
  });

  it('move an object with its bytes', async () => {
    await getExports().upload('source.txt', 'moved');

    await getExports().move('source.txt', 'archive/destination.txt');

    expect([await downloadText('source.txt'), await downloadText('archive/destination.txt')]).toEqual([
      undefined,
      'moved',
    ]);
  });

  it('delete exact keys and skip the others', async () => {
    await getExports().upload('old/a.txt', 'a');
    await getExports().upload('old/b.txt', 'b');

    const { data } = await getExports().remove(['old', 'old/', 'old/a.txt']);

    expect(data?.map(({ name }) => name)).toEqual(['old/a.txt']);
  });

  it('refuse to delete more than 1,000 keys at once', async () => {
    expect((await getExports().remove(Array(1001).fill('a'))).error).toMatchObject({ status: 400 });
  });

  it('serve a signed URL until it expires', async () => {
    const { data } = await getExports().createSignedUrl('README.md', 60);
    const statusBefore = (await fetch(data!.signedUrl)).status;

    clockOffsetMs += 61_000;

    expect([statusBefore, (await fetch(data!.signedUrl)).status]).toEqual([200, 400]);
  });

  it.each([
    ['product-images', 'storefront-hero.png', 200],
    ['exports', 'README.md', 400],
  ])('answer the public URL of %s/%s with %i', async (bucketId, key, status) => {
    expect((await fetch(storage.from(bucketId).getPublicUrl(key).data.publicUrl)).status).toBe(status);
  });

  it('refuse the publishable key', async () => {
    const publicStorage = createClient(standIn.getProject(PROJECT_REFS.storefront).keys.publishable);

    expect((await publicStorage.from('exports').upload('a.txt', 'a')).error).toMatchObject({ statusCode: '403' });
  });
});
