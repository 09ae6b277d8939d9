import type { SqlStatement } from '../statement';

/**
 * Lists what PostgREST serves from `schemaName`. `inputs` are the fields that a request body must have, as
 * `[name, pg_type.typcategory]` pairs. Functions with unnamed arguments are left out: a JSON body cannot name them.
 */
export function buildEndpointListQuery(schemaName: string): SqlStatement {
  return {
    query: `
      with namespace as (select oid from pg_catalog.pg_namespace where nspname = $1)
      select 'relation-' || class.oid as id,
        case when class.relkind in ('v', 'm') then 'view' else 'table' end as kind,
        class.relname::text as name,
        null as signature,
        class.relrowsecurity as "hasRowSecurity",
        true as "returnsSet",
        attributes."columnNames",
        attributes.inputs
      from pg_catalog.pg_class class
      cross join lateral (
        select coalesce(array_agg(attname::text order by attnum), '{}') as "columnNames",
          coalesce(
            json_agg(json_build_array(attname, type.typcategory) order by attnum)
              filter (where attnotnull and not atthasdef and attidentity = ''),
            '[]'
          ) as inputs
        from pg_catalog.pg_attribute
        join pg_catalog.pg_type type on type.oid = atttypid
        where attrelid = class.oid and attnum > 0 and not attisdropped
      ) attributes
      where class.relnamespace = (select oid from namespace)
        and class.relkind in ('r', 'p', 'v', 'm', 'f') and not class.relispartition

      union all

      select 'function-' || routine.oid, 'function', routine.proname::text,
        pg_catalog.pg_get_function_identity_arguments(routine.oid),
        false,
        routine.proretset,
        coalesce(
          arguments.output_names,
          array(
            select attname::text from pg_catalog.pg_attribute
            where attrelid = return_type.typrelid and attnum > 0 and not attisdropped order by attnum
          )
        ),
        coalesce(arguments.inputs, '[]')
      from pg_catalog.pg_proc routine
      join pg_catalog.pg_type return_type on return_type.oid = routine.prorettype
      cross join lateral (
        select array_agg(name order by position) filter (where mode in ('o', 'b', 't') and name <> '') as output_names,
          json_agg(json_build_array(name, typcategory) order by position)
            filter (where is_input and input_number <= routine.pronargs - routine.pronargdefaults) as inputs,
          bool_or(is_input and coalesce(name, '') = '') as has_unnamed_input
        from (
          select argument.*, type.typcategory, input.is_input,
            count(*) filter (where input.is_input) over (order by position) as input_number
          from unnest(coalesce(routine.proallargtypes, routine.proargtypes::oid[]), routine.proargnames, routine.proargmodes)
            with ordinality as argument (type_oid, name, mode, position)
          join pg_catalog.pg_type type on type.oid = argument.type_oid
          cross join lateral (select coalesce(argument.mode, 'i') in ('i', 'b', 'v') as is_input) input
        ) argument
      ) arguments
      where routine.pronamespace = (select oid from namespace) and routine.prokind = 'f'
        and return_type.typname not in ('trigger', 'event_trigger')
        and arguments.has_unnamed_input is not true
        and not exists (
          select from pg_catalog.pg_depend
          where classid = 'pg_catalog.pg_proc'::regclass and objid = routine.oid and deptype = 'e'
        )

      order by name, signature`,
    parameters: [schemaName],
  };
}
