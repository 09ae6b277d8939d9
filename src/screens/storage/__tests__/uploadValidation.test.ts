import type { Bucket } from '../../../api/storage';
import { findUploadError } from '../upload/uploadValidation';

const MEGABYTE = 1024 * 1024;

function validateFile(byteCount: number, mimeType: string, limits: Partial<Bucket> = {}, projectLimit?: number) {
  const bucket = { id: 'files', isPublic: false, maxByteCount: null, allowedMimeTypes: [], ...limits };
  return findUploadError({ uri: 'file:///a', name: 'a', byteCount, mimeType }, bucket, projectLimit);
}

describe('findUploadError', () => {
  it.each([0, 50 * MEGABYTE])('accepts %i bytes', (byteCount) => {
    expect(validateFile(byteCount, 'image/png')).toBeNull();
  });

  it('refuses one byte over 50 MB, even where the bucket allows more', () => {
    expect(validateFile(50 * MEGABYTE + 1, 'image/png', { maxByteCount: 500 * MEGABYTE })).toBe(
      'Too large by 1 B. Uploads are limited to 50 MB a file.',
    );
  });

  it("names the bucket's limit when it is the lowest", () => {
    expect(validateFile(3 * MEGABYTE, 'image/png', { maxByteCount: MEGABYTE }, 2 * MEGABYTE)).toBe(
      'Too large by 2.0 MB. This bucket is limited to 1.0 MB a file.',
    );
  });

  it("names the project's limit when it is the lowest", () => {
    expect(validateFile(3 * MEGABYTE, 'image/png', {}, 2 * MEGABYTE)).toContain('This project is limited to 2.0 MB');
  });

  it.each(['image/heic', 'Text/Plain; charset=utf-8'])('accepts %s under image/* and text/plain', (mimeType) => {
    expect(validateFile(1, mimeType, { allowedMimeTypes: ['image/*', 'text/plain'] })).toBeNull();
  });

  it('names the allowed types and the refused one', () => {
    expect(validateFile(1, 'application/pdf', { allowedMimeTypes: ['image/*'] })).toBe(
      'This bucket takes image/*, not application/pdf.',
    );
  });
});
