import { confirmAction, getProjectUrl, pressLabel, pressText, typeText } from '../../../test/renderApp';
import { createStorageFixture } from '../../screens/storage/__tests__/storageFixture';
import { countRemoval, countRows, type WriteCase } from './writeCase';

const BUCKET_ID = 'return-photos';
const MOVE_REQUEST = { path: '/object/move' };

const inBucket: Pick<WriteCase, 'url' | 'arrange'> = {
  url: getProjectUrl(`storage/browse?bucketId=${BUCKET_ID}`),
  arrange: ({ standIn }) => createStorageFixture(standIn, BUCKET_ID).insertObjects(['a.txt', 'archive/old.txt']),
};
const selectObjects = (keyPattern: string) =>
  `storage.objects where bucket_id = '${BUCKET_ID}' and name like '${keyPattern}'`;

export const NEW_DIRECTORY_CASE: WriteCase = {
  ...inBucket,
  name: 'a new folder',
  request: { method: 'POST', path: '/damaged/' },
  async submit() {
    await pressLabel('Folder menu');
    await pressText('New folder');
    await typeText('Folder name', 'damaged');
    await pressLabel('Create folder');
  },
  countEffects: countRows(selectObjects('damaged/%')),
  typedText: 'damaged',
};

export const FILE_RENAME_CASE: WriteCase = {
  ...inBucket,
  name: 'a file rename',
  request: MOVE_REQUEST,
  async submit() {
    await pressText('a.txt');
    await pressText('Rename');
    await typeText('File name', 'b.txt');
    await pressLabel('Rename file');
  },
  countEffects: countRows(selectObjects('b.txt')),
  evidenceText: 'Your change probably went through, so it should now be at b.txt.',
};

export const STORAGE_CASES: WriteCase[] = [
  {
    ...inBucket,
    name: 'an upload',
    request: { method: 'POST', path: '/new.txt' },
    async submit({ phone }) {
      phone.filePicker.selectFile('new.txt', 'text/plain', Buffer.from('new'));
      await pressLabel('Upload');
    },
    countEffects: countRows(selectObjects('new%')),
    warningText: 'Connection lost. It may have arrived.',
  },
  NEW_DIRECTORY_CASE,
  FILE_RENAME_CASE,
  {
    ...inBucket,
    name: 'a file move',
    request: MOVE_REQUEST,
    async submit() {
      await pressText('a.txt');
      await pressText('Move');
      await pressText('archive');
      await pressLabel('Move here');
    },
    countEffects: countRows(selectObjects('archive/a.txt')),
    evidenceText: 'Your change probably went through, so it should now be at archive/a.txt.',
  },
  {
    ...inBucket,
    name: 'a file delete',
    request: { method: 'DELETE', path: '/object/' },
    async submit() {
      await pressText('a.txt');
      await pressText('Delete');
      await confirmAction('Delete file');
    },
    countEffects: countRemoval(selectObjects('a.txt')),
    warningText: '1 file (8 B) may still be there',
  },
];
