import path from 'node:path';
import type { Client } from 'pg';
import { COLORS, drawAvatar, drawLandscape, drawProduct, PRODUCT_NAMES } from './storage/illustrations';
import { insertObject } from './storage/insertObject';
import { createPdf } from './storage/pdf';

const HOUR_MS = 60 * 60 * 1000;
const PALETTE = Object.values(COLORS);

const MIME_TYPES: Record<string, string> = {
  '.png': 'image/png',
  '.pdf': 'application/pdf',
  '.csv': 'text/csv',
  '.json': 'application/json',
  '.md': 'text/markdown',
};

type SeedFile = [key: string, content: Buffer];

function createProductFiles(prefix: string, colorOffset: number, width: number): SeedFile[] {
  return PRODUCT_NAMES.map((productName, index) => [
    `${prefix}${productName}.png`,
    drawProduct(productName, PALETTE[(index + colorOffset) % PALETTE.length] ?? COLORS.olive, width),
  ]);
}

function createCatalogFiles(): SeedFile[] {
  return [
    ...createProductFiles('catalog/spring-2027/', 0, 560),
    ['catalog/spring-2027/size-guide.pdf', createPdf(['Size guide', 'S: 92 cm', 'M: 100 cm', 'L: 108 cm'])],
    ['catalog/spring-2027/lookbook/coast.png', drawLandscape(COLORS.teal, 0, 560)],
    ['catalog/spring-2027/lookbook/dunes.png', drawLandscape(COLORS.sand, 1, 560)],
    ['catalog/spring-2027/lookbook/highlands.png', drawLandscape(COLORS.olive, 2, 560)],
    ...createProductFiles('catalog/spring-2027/thumbnails/', 0, 96),
    ...createProductFiles('catalog/autumn-2026/', 3, 360),
    ['banners/winter-sale.png', drawLandscape(COLORS.plum, 3, 560)],
    ['drafts/.emptyFolderPlaceholder', Buffer.alloc(0)],
    ['storefront-hero.png', drawLandscape(COLORS.rust, 2, 560)],
  ];
}

async function createAvatarFiles(client: Client): Promise<SeedFile[]> {
  const { rows } = await client.query<{ id: string }>('select id from auth.users order by created_at desc limit 12');
  return rows.map(({ id }, index) => [`${id}.png`, drawAvatar(PALETTE[index % PALETTE.length] ?? COLORS.olive)]);
}

async function createInvoiceFiles(client: Client): Promise<SeedFile[]> {
  const { rows } = await client.query<{ id: string; total: string }>(
    'select id::text, total::text from orders order by orders.id desc limit 64',
  );
  return rows.map(({ id, total }) => [`invoice-${id}.pdf`, createPdf(['Northwind', `Order ${id}`, `Total ${total}`])]);
}

async function createExportFiles(client: Client): Promise<SeedFile[]> {
  const { rows: products } = await client.query<{ sku: string; name: string; price: string }>(
    'select sku, name, price::text from products order by id limit 60',
  );
  const csvLines = ['sku,name,price', ...products.map(({ sku, name, price }) => `${sku},"${name}",${price}`)];
  return [
    ['README.md', Buffer.from('# Exports\n\nThe nightly job writes the price list\nand the product feed here.\n')],
    ['price-list.csv', Buffer.from(`${csvLines.join('\n')}\n`)],
    ['product-feed.json', Buffer.from(JSON.stringify(products, null, 2))],
  ];
}

/** Adds the shop's buckets and objects. `client` is connected to the new database as the superuser. */
export async function seedStorage(client: Client): Promise<void> {
  await client.query(`
    insert into storage.buckets (id, name, public, file_size_limit, allowed_mime_types) values
      ('avatars', 'avatars', false, 1048576, '{image/*}'),
      ('exports', 'exports', false, null, null),
      ('invoices', 'invoices', false, null, '{application/pdf}'),
      ('product-images', 'product-images', true, 5242880, null),
      ('return-photos', 'return-photos', false, 10485760, null)`);

  const filesByBucketId = {
    avatars: await createAvatarFiles(client),
    exports: await createExportFiles(client),
    invoices: await createInvoiceFiles(client),
    'product-images': createCatalogFiles(),
  };
  for (const [bucketId, files] of Object.entries(filesByBucketId)) {
    for (const [index, [key, content]] of files.entries()) {
      const mimeType = MIME_TYPES[path.extname(key)] ?? 'application/octet-stream';
      const time = new Date(Date.now() - (index + 1) * 31.3 * HOUR_MS);
      await insertObject(client, { bucketId, key, content, mimeType, cacheControl: 'max-age=3600', time });
    }
  }
}
