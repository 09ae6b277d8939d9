-- Views, routines, triggers and policies. They are created after the data, so that loading it fires no trigger.
set role :owner_role;

create view monthly_revenue with (security_invoker) as
select date_trunc('month', placed_at)::date as month, count(*) as order_count, sum(total) as revenue
from orders where status not in ('refunded', 'cancelled') group by 1 order by 1 desc;

create materialized view product_ratings as
select product_id, count(*) as review_count, round(avg(rating), 2) as average_rating from reviews group by product_id;

create function current_customer_id() returns int8 language sql stable security definer set search_path = '' as $$
  select id from public.customers where user_id = auth.uid()
$$;

create function search_products(search_text text, max_results int4 default 20) returns setof products
language sql stable as $$
  select * from public.products where name ilike '%' || search_text || '%' order by name limit max_results
$$;
comment on function search_products is 'Products whose name contains the text.';

create function customer_lifetime_value(customer_id int8) returns numeric language sql stable as $$
  select coalesce(sum(total), 0) from public.orders where orders.customer_id = customer_lifetime_value.customer_id
$$;

create function customer_lifetime_value(customer_email text) returns numeric language sql stable as $$
  select public.customer_lifetime_value(id) from public.customers where email = customer_email
$$;

create procedure cancel_stale_orders(max_age interval default '7 days') language plpgsql as $$
begin
  update public.orders set status = 'cancelled' where status = 'pending' and placed_at < now() - max_age;
end $$;

create function set_updated_at() returns trigger language plpgsql as $$
begin
  new.updated_at := now();
  return new;
end $$;

create function log_price_change() returns trigger language plpgsql security definer set search_path = '' as $$
begin
  insert into public.audit_log (table_name, action, details)
  values (tg_table_name, tg_op, jsonb_build_object('id', new.id, 'old_price', old.price, 'new_price', new.price));
  return new;
end $$;

create function handle_new_user() returns trigger language plpgsql security definer set search_path = '' as $$
begin
  insert into public.customers (email, full_name, user_id)
  values (new.email, new.raw_user_meta_data ->> 'full_name', new.id) on conflict do nothing;
  return new;
end $$;

create trigger products_set_updated_at before update on products for each row execute function set_updated_at();
create trigger carts_set_updated_at before update on carts for each row execute function set_updated_at();
create trigger products_log_price_change after update of price on products
for each row when (old.price <> new.price) execute function log_price_change();
create trigger on_auth_user_created after insert on auth.users
for each row when (new.email is not null) execute function handle_new_user();

do $$
declare
  table_name text;
begin
  for table_name in select tablename from pg_tables where schemaname = 'public' and tablename <> 'coupons' loop
    execute format('alter table %I enable row level security', table_name);
  end loop;
end $$;

create policy "Customers read their own profile" on customers for select to authenticated
using (user_id = (select auth.uid()));
create policy "Customers update their own profile" on customers for update to authenticated
using (user_id = (select auth.uid())) with check (user_id = (select auth.uid()));
create policy "Customers manage their own addresses" on addresses to authenticated
using (customer_id = current_customer_id());
create policy "Customers read their own orders" on orders for select to authenticated
using (customer_id = current_customer_id());
create policy "Customers place orders" on orders for insert to authenticated
with check (customer_id = current_customer_id() and status = 'pending');
create policy "Customers read their own order items" on order_items for select to authenticated
using (order_id in (select id from orders));
create policy "Anyone reads active products" on products for select using (is_active);
create policy "Anyone reads categories" on categories for select using (true);
create policy "Anyone reads reviews" on reviews for select using (true);
create policy "Customers write reviews" on reviews for insert to authenticated
with check (customer_id = current_customer_id());
create policy "Anonymous users cannot review" on reviews as restrictive for insert to authenticated
with check ((auth.jwt() ->> 'is_anonymous')::boolean is not true);
create policy "Users manage their own cart" on carts to authenticated using (user_id = (select auth.uid()));
create policy "Anyone records page views" on page_views for insert to anon, authenticated with check (true);

-- audit_log has no API grant, like a table that was just created.
grant all on all tables in schema public to service_role;
revoke all on audit_log from service_role;
grant select on products, categories, reviews, coupons, customers, orders, order_items to anon, authenticated;
grant select, insert, update, delete on customers, addresses, orders, reviews, carts to authenticated;
grant insert on page_views to anon, authenticated;

reset role;
