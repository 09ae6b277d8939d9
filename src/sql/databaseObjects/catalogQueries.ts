import { quoteLiteral } from '../quoting';
import type { SqlStatement } from '../statement';

// Signatures and definitions are run again later, possibly by a role with another search path. These settings make
// PostgreSQL qualify every name and print floats exactly. A batch takes no parameters, so values are quoted.
const EXACT_OUTPUT_SETTINGS = 'set local search_path = pg_catalog; set local extra_float_digits = 3;';

const ROUTINE_COLUMNS = `
  routine.oid,
  namespace.nspname as "schemaName",
  routine.proname as name,
  case routine.prokind when 'p' then 'procedure' else 'function' end as kind,
  pg_get_function_identity_arguments(routine.oid) as "identityArguments",
  pg_get_function_result(routine.oid) as "returnType",
  language.lanname as language,
  case when routine.prosecdef then 'definer' else 'invoker' end as security`;

const ROUTINE_SOURCE = `
  pg_proc routine
  join pg_namespace namespace on namespace.oid = routine.pronamespace
  join pg_language language on language.oid = routine.prolang`;

/** Lists functions and procedures, without aggregates, window functions and extension members. */
export function buildRoutineListQuery(schemaName: string): SqlStatement {
  return {
    query: `${EXACT_OUTPUT_SETTINGS}
      select ${ROUTINE_COLUMNS}
      from ${ROUTINE_SOURCE}
      where namespace.nspname = ${quoteLiteral(schemaName)} and routine.prokind in ('f', 'p')
        and not exists (
          select from pg_depend where classid = 'pg_proc'::regclass and objid = routine.oid and deptype = 'e'
        )
      order by routine.proname, "identityArguments"`,
  };
}

export function buildRoutineDetailQuery(oid: number): SqlStatement {
  return {
    query: `${EXACT_OUTPUT_SETTINGS}
      select ${ROUTINE_COLUMNS},
        pg_get_function_arguments(routine.oid) as arguments,
        pg_get_functiondef(routine.oid) as definition,
        coalesce(pg_get_function_sqlbody(routine.oid), routine.prosrc) as body,
        routine.prosqlbody is not null as "hasStandardBody",
        case routine.provolatile when 'i' then 'immutable' when 's' then 'stable' else 'volatile' end as volatility,
        (
          select substring(setting from '^search_path=(.*)') from unnest(routine.proconfig) setting
          where starts_with(setting, 'search_path=')
        ) as "searchPath",
        obj_description(routine.oid, 'pg_proc') as comment,
        exists (
          select from pg_depend where classid = 'pg_proc'::regclass and objid = routine.oid and deptype = 'e'
        ) as "isExtensionMember"
      from ${ROUTINE_SOURCE}
      where routine.oid = ${quoteLiteral(String(oid))} and routine.prokind in ('f', 'p')`,
  };
}

/** Includes extension members such as moddatetime, and of the built-in functions the one that is meant for users. */
export function buildTriggerFunctionQuery(): SqlStatement {
  return {
    query: `
      select routine.oid, namespace.nspname as "schemaName", routine.proname as name
      from pg_catalog.pg_proc routine
      join pg_catalog.pg_namespace namespace on namespace.oid = routine.pronamespace
      where routine.prorettype = 'pg_catalog.trigger'::regtype
        and (namespace.nspname <> 'pg_catalog' or routine.proname = 'suppress_redundant_updates_trigger')
      order by namespace.nspname, routine.proname`,
  };
}

/** Omits constraint enforcement triggers and the copies on partitions. The tgtype bits are those of pg_trigger.h. */
export function buildTriggerListQuery(schemaName: string): SqlStatement {
  return {
    query: `${EXACT_OUTPUT_SETTINGS}
      select trigger.oid,
        trigger.tgname as name,
        namespace.nspname as "schemaName",
        class.relname as "tableName",
        class.relkind = 'v' as "isOnView",
        case trigger.tgenabled
          when 'D' then 'disabled' when 'R' then 'replica' when 'A' then 'always' else 'enabled'
        end as mode,
        case when trigger.tgtype & 2 > 0 then 'before' when trigger.tgtype & 64 > 0 then 'instead of' else 'after' end
          as timing,
        array_remove(array[
          case when trigger.tgtype & 4 > 0 then 'insert' end,
          case when trigger.tgtype & 16 > 0 then 'update' end,
          case when trigger.tgtype & 8 > 0 then 'delete' end,
          case when trigger.tgtype & 32 > 0 then 'truncate' end
        ], null) as events,
        routine.oid as "functionOid",
        routine_namespace.nspname as "functionSchemaName",
        routine.proname as "functionName",
        pg_get_triggerdef(trigger.oid, true) as definition
      from pg_trigger trigger
      join pg_class class on class.oid = trigger.tgrelid
      join pg_namespace namespace on namespace.oid = class.relnamespace
      join pg_proc routine on routine.oid = trigger.tgfoid
      join pg_namespace routine_namespace on routine_namespace.oid = routine.pronamespace
      where namespace.nspname = ${quoteLiteral(schemaName)} and not trigger.tgisinternal and trigger.tgparentid = 0
      order by class.relname, trigger.tgname`,
  };
}

export function buildExtensionListQuery(): SqlStatement {
  return {
    query: `
      select available.name,
        coalesce(available.installed_version, available.default_version) as version,
        available.comment as description,
        namespace.nspname as "installedSchemaName",
        version.schema as "fixedSchemaName",
        array(
          select required::text from unnest(version.requires) required
          where required not in (select extname from pg_catalog.pg_extension)
        ) as "missingRequirements"
      from pg_catalog.pg_available_extensions available
      left join pg_catalog.pg_available_extension_versions version
        on version.name = available.name and version.version = available.default_version
      left join pg_catalog.pg_extension extension on extension.extname = available.name
      left join pg_catalog.pg_namespace namespace on namespace.oid = extension.extnamespace
      order by available.name`,
  };
}
