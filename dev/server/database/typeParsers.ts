import { types, TypeOverrides, type CustomTypesConfig } from 'pg';

const { builtins } = types;
const TEXT_ARRAY_OID: number = 1009;
const TEXT_OIDS = [builtins.DATE, builtins.INTERVAL, builtins.TIMESTAMP, builtins.TIMESTAMPTZ, 600 /* point */];
/** The array types of timestamp, date, timestamptz and point. */
const TEXT_ARRAY_OIDS = [1115, 1182, 1185, 1017];

/** The type parsers of postgres-meta, which determine the JSON values of the query endpoint. */
export function createTypeParsers(): CustomTypesConfig {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(builtins.INT8, (text) => (Number.isSafeInteger(Number(text)) ? Number(text) : text));
  for (const oid of TEXT_OIDS) parsers.setTypeParser(oid, (text) => text);
  for (const oid of TEXT_ARRAY_OIDS) parsers.setTypeParser(oid, types.getTypeParser(TEXT_ARRAY_OID));
  return parsers;
}
