import { quoteIdentifier } from '../quoting';
import type { SqlStatement } from '../statement';

// Neither statement has CASCADE: PostgreSQL then refuses, and names what is missing or what depends on the extension.

interface ExtensionName {
  name: string;
  /** The schema that the extension's control file requires. */
  fixedSchemaName: string | null;
}

export function buildCreateExtensionStatement(extension: ExtensionName, schemaName: string): SqlStatement {
  const schemaClause = extension.fixedSchemaName === null ? `\nwith schema ${quoteIdentifier(schemaName)}` : '';
  return { query: `create extension ${quoteIdentifier(extension.name)}${schemaClause};` };
}

export function buildDropExtensionStatement(extensionName: string): SqlStatement {
  return { query: `drop extension ${quoteIdentifier(extensionName)};` };
}
