import type { TableName } from '../../sql/statement';
import { getPolicyFormValues, type PolicyFormValues } from './policyForm';

const OWN_ROW = '(select auth.uid()) = user_id';
const OWN_DIRECTORY = "bucket_id = 'avatars'\nand (storage.foldername(name))[1] = (select auth.uid())::text";

const TABLE_TEMPLATES: Partial<PolicyFormValues>[] = [
  { name: 'Anyone can read', roles: ['anon', 'authenticated'], using: 'true' },
  { name: 'Signed-in users can read', using: 'true' },
  { name: 'Users read their own rows', using: OWN_ROW },
  { name: 'Users add their own rows', command: 'INSERT', check: OWN_ROW },
  { name: 'Users change their own rows', command: 'UPDATE', using: OWN_ROW, check: OWN_ROW },
  { name: 'Users delete their own rows', command: 'DELETE', using: OWN_ROW },
  {
    name: 'Require two-factor sign-in',
    command: 'ALL',
    kind: 'restrictive',
    using: "(select auth.jwt() ->> 'aal') = 'aal2'",
  },
];

const STORAGE_TEMPLATES: Partial<PolicyFormValues>[] = [
  { name: 'Anyone can read a bucket', roles: ['anon', 'authenticated'], using: "bucket_id = 'avatars'" },
  { name: 'Users read their own folder', using: OWN_DIRECTORY },
  { name: 'Users upload to their own folder', command: 'INSERT', check: OWN_DIRECTORY },
  { name: 'Users delete from their own folder', command: 'DELETE', using: OWN_DIRECTORY },
];

export function getPolicyTemplates({ schemaName, tableName }: TableName): PolicyFormValues[] {
  const templates = schemaName === 'storage' && tableName === 'objects' ? STORAGE_TEMPLATES : TABLE_TEMPLATES;
  return templates.map((template) => ({ ...getPolicyFormValues(null), ...template }));
}
