-- Hash-based values, so that every load and every PostgreSQL version produces the same rows.
create function pg_temp.get_random_integer(seed text, upper_bound int) returns int language sql immutable
return ('x' || left(md5(seed), 7))::bit(28)::int % upper_bound;

create function pg_temp.get_random_element(seed text, elements text[]) returns text language sql immutable
return elements[1 + pg_temp.get_random_integer(seed, cardinality(elements))];
