import { buildDeleteActionExpression } from '../deleteAction';
import type { SqlStatement, TableName } from '../statement';

function buildColumnNameList(tableOid: string, columnNumbers: string): string {
  return `array(
    select attname::text from unnest(${columnNumbers}) with ordinality as member (number, position)
    join pg_catalog.pg_attribute on attrelid = ${tableOid} and attnum = member.number
    order by member.position)`;
}

/** `conf` selects the referenced end of pg_constraint's column pairs, and `con` the referencing end. */
function buildRelationList(thisEnd: 'con' | 'conf', otherEnd: 'con' | 'conf'): string {
  return `
    select coalesce(json_agg(relation order by relation."tableName", relation.name), '[]') from (
      select key.conname as name, ${buildDeleteActionExpression('key')} as "deleteAction",
        other_namespace.nspname as "schemaName", other.relname as "tableName",
        ${buildColumnNameList('class.oid', `key.${thisEnd}key`)} as "columnNames",
        ${buildColumnNameList('other.oid', `key.${otherEnd}key`)} as "otherColumnNames",
        array(
          select attname::text from pg_catalog.pg_attribute join pg_catalog.pg_type type on type.oid = atttypid
          where attrelid = other.oid and typcategory = 'S' order by attnum
        ) as "otherTextColumnNames"
      from pg_catalog.pg_constraint key
      join pg_catalog.pg_class other on other.oid = key.${otherEnd}relid
      join pg_catalog.pg_namespace other_namespace on other_namespace.oid = other.relnamespace
      where key.contype = 'f' and key.${thisEnd}relid = class.oid
        -- A foreign key is repeated for each partition of its other end.
        and not exists (
          select from pg_catalog.pg_constraint parent
          where parent.oid = key.conparentid and parent.${thisEnd}relid = class.oid)
    ) relation`;
}

const DOMAINS = `
  domain_chain as (
    select oid as domain_oid, typbasetype as base_oid, typtypmod as modifier, typnotnull as is_not_null
    from pg_catalog.pg_type where typtype = 'd'
    union all
    select domain_oid, typbasetype, greatest(modifier, typtypmod), is_not_null or typnotnull
    from domain_chain join pg_catalog.pg_type on oid = base_oid and typtype = 'd'
  ),
  domains as (
    select domain_chain.* from domain_chain join pg_catalog.pg_type on oid = base_oid and typtype <> 'd'
  )`;

const COLUMN_LIST = `
  select coalesce(json_agg(definition order by attnum), '[]')
  from pg_catalog.pg_attribute
  join pg_catalog.pg_type declared on declared.oid = atttypid
  left join domains domain on domain.domain_oid = atttypid
  join pg_catalog.pg_type base on base.oid = coalesce(domain.base_oid, atttypid)
  join pg_catalog.pg_namespace base_namespace on base_namespace.oid = base.typnamespace
  left join pg_catalog.pg_type element on element.oid = base.typelem and element.typarray = base.oid
  left join domains element_domain on element_domain.domain_oid = element.oid
  join pg_catalog.pg_type scalar on scalar.oid = coalesce(element_domain.base_oid, element.oid, base.oid)
  left join pg_catalog.pg_attrdef on adrelid = attrelid and adnum = attnum
  cross join lateral (
    select attname as name,
      case when declared.typtype = 'd' then declared.typname::text else concat(
        regexp_replace(coalesce(element.typname, base.typname), '^bpchar$', 'char'),
        case when atttypmod >= 0 then substring(format_type(atttypid, atttypmod) from '[(].*[)]') end,
        case when element.oid is not null then '[]' end
      ) end as "typeLabel",
      format('%I.%I', base_namespace.nspname, base.typname) as "baseType",
      base_namespace.nspname as "baseTypeSchemaName",
      declared.typtype = 'd' as "isDomain",
      coalesce(element.typdelim = ',', false) as "isArray",
      case when scalar.typtype = 'b' then scalar.typname end as "scalarTypeName",
      greatest(atttypmod, domain.modifier, element_domain.modifier) as "typeModifier",
      case when scalar.typtype = 'e' then array(
        select enumlabel::text from pg_catalog.pg_enum where enumtypid = scalar.oid order by enumsortorder
      ) end as "enumLabels",
      scalar.typtype in ('e', 'r', 'm') or scalar.oid in ('varchar'::regtype, 'cidr'::regtype) or exists (
        select from pg_catalog.pg_opclass join pg_catalog.pg_am method on method.oid = opcmethod
        join pg_catalog.pg_amop on amopfamily = opcfamily
        join pg_catalog.pg_operator operator on operator.oid = amopopr
        -- The ordering of hstore has operators of other names.
        where amname = 'btree' and opcdefault and opcintype = scalar.oid and oprname = '>'
      ) as "hasOrdering",
      not (attnotnull or coalesce(domain.is_not_null, false)) as "isNullable",
      coalesce(pg_get_expr(adbin, adrelid, true), declared.typdefault) as "defaultExpression",
      case when attidentity <> '' then 'identity' when attgenerated <> '' then 'expression' end as generation,
      col_description(attrelid, attnum) as comment
  ) definition
  where attrelid = class.oid and attnum > 0 and not attisdropped`;

const CONSTRAINT_LIST = `
  select coalesce(json_agg(json_build_object(
    'name', own.conname,
    'type', own.contype,
    'columnNames', ${buildColumnNameList('class.oid', 'own.conkey')},
    'definition', pg_get_constraintdef(own.oid, true)
  ) order by strpos('pufcx', own.contype::text), own.conname), '[]')
  from pg_catalog.pg_constraint own
  where own.conrelid = class.oid and own.contype in ('p', 'u', 'f', 'c', 'x')
    and not exists (
      select from pg_catalog.pg_constraint parent where parent.oid = own.conparentid and parent.conrelid = class.oid)`;

/** Everything that the grid and the row form need to know about a table, as one row. No row: no such table. */
export function buildTableDefinitionQuery({ schemaName, tableName }: TableName): SqlStatement {
  return {
    query: `
      with recursive ${DOMAINS}
      select namespace.nspname as "schemaName", class.relname as "tableName", class.relkind::text as kind,
        obj_description(class.oid, 'pg_class') as comment,
        class.relrowsecurity as "hasRowSecurity",
        class.relkind = 'r' and exists (select from pg_catalog.pg_inherits where inhparent = class.oid) as "isInherited",
        (${COLUMN_LIST}) as columns,
        (${CONSTRAINT_LIST}) as constraints,
        (${buildRelationList('con', 'conf')}) as "foreignKeys",
        (${buildRelationList('conf', 'con')}) as "references"
      from pg_catalog.pg_class class
      join pg_catalog.pg_namespace namespace on namespace.oid = class.relnamespace
      where namespace.nspname = $1 and class.relname = $2 and class.relkind in ('r', 'p', 'v', 'm', 'f')`,
    parameters: [schemaName, tableName],
  };
}
