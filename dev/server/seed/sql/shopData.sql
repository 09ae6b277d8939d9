insert into customers (email, full_name, country, user_id, is_subscribed, created_at)
select email, full_name,
  case when user_number = 1 then 'SE'
    else pg_temp.get_random_element('country' || user_number, '{DE,DE,US,US,GB,FR,SE,NL,ES,IT,JP,BR,IN,CA}') end,
  id, user_number % 3 = 1, created_at
from seed_users where email is not null order by user_number desc;

insert into addresses (customer_id, street, city, postal_code)
select id,
  1 + pg_temp.get_random_integer('house' || id, 140) || ' '
    || pg_temp.get_random_element('street' || id, '{Mill Lane,Harbour Road,Linden Street,Park Avenue,Station Square}'),
  '{"DE": "Berlin", "US": "Portland", "GB": "Leeds", "FR": "Lyon", "SE": "Malmö", "NL": "Utrecht", "ES": "Sevilla",
    "IT": "Torino", "JP": "Kyoto", "BR": "São Paulo", "IN": "Pune", "CA": "Halifax"}'::jsonb ->> country,
  10000 + pg_temp.get_random_integer('postal' || id, 89999)
from customers where id % 3 = 0 or email = 'mara@example.com' order by id;

insert into categories (name, parent_id)
values ('Clothing', null), ('Accessories', null), ('Home', null), ('Shirts', 1), ('Outerwear', 1), ('Footwear', 1),
  ('Bags', 2), ('Scarves and hats', 2), ('Textiles', 3);

insert into products (name, price, category_id, sku, tags, attributes, is_active, updated_at)
select item.name || ', ' || color.name, item.price + pg_temp.get_random_integer(item.name || color.name, 5) * 2.5,
  item.category_id, 'NW-' || 1000 + row_number() over product_order,
  array[item.material, pg_temp.get_random_element(color.name || item.name, '{new,sale,bestseller,organic}')],
  jsonb_build_object('color', color.name, 'material', item.material, 'weight_grams', round(item.price * 7)),
  row_number() over product_order % 19 <> 0, now() - row_number() over product_order * interval '7 hours'
from (
  values ('Linen shirt', 49.90, 4, 'linen'), ('Oxford shirt', 54.00, 4, 'cotton'), ('Pocket tee', 19.90, 4, 'cotton'),
    ('Field jacket', 129.00, 5, 'cotton'), ('Rain parka', 149.00, 5, 'nylon'), ('Quilted vest', 74.50, 5, 'nylon'),
    ('Rain boots', 62.50, 6, 'rubber'), ('Trail socks', 9.90, 6, 'wool'), ('Felt slippers', 34.00, 6, 'wool'),
    ('Canvas tote', 22.50, 7, 'canvas'), ('Day pack', 68.00, 7, 'canvas'), ('Card wallet', 27.90, 7, 'leather'),
    ('Wool scarf', 38.00, 8, 'wool'), ('Ribbed beanie', 18.50, 8, 'wool'), ('Bucket hat', 24.00, 8, 'cotton'),
    ('Throw blanket', 84.00, 9, 'wool'), ('Tea towel', 8.50, 9, 'linen'), ('Cushion cover', 21.00, 9, 'linen'),
    ('Work apron', 32.00, 9, 'canvas'), ('Knit cardigan', 92.00, 5, 'wool')
) as item (name, price, category_id, material),
  unnest(string_to_array('moss rust navy sand slate ochre ivory charcoal plum sage clay denim olive coral pine oat ink '
    'fog cedar berry teal', ' ')) with ordinality as color (name, color_index)
window product_order as (order by color.color_index, item.price, item.name)
order by color.color_index, item.price, item.name;

-- Customer ids ascend with the sign-up date, so an order's customer is chosen among the earlier ids.
insert into orders (customer_id, status, note, placed_at)
select
  case when order_age in (0, 17, 41, 66) then (select id from customers where email = 'mara@example.com')
    else 1 + pg_temp.get_random_integer(
      'buyer' || order_age, ((select count(*) from customers) * (3001 - order_age) / 3002 + 1)::int)
  end,
  case when order_age = 0 then 'paid'
    when order_age < 70 then pg_temp.get_random_element('status' || order_age, '{paid,paid,paid,shipped,shipped,pending}')
    else pg_temp.get_random_element('status' || order_age,
      '{delivered,delivered,delivered,delivered,delivered,shipped,shipped,paid,paid,refunded,cancelled}')
  end::order_status,
  case when order_age % 6 = 1 then pg_temp.get_random_element('note' || order_age,
    '{Leave at the door,Gift wrap please,Call before delivery,Ring twice,Deliver after 17:00}') end,
  now() - order_age * interval '3 hours 50 minutes' - pg_temp.get_random_integer('time' || order_age, 9000) * interval '1 s'
from generate_series(2999, 0, -1) as order_age;

insert into order_items (order_id, product_id, quantity, unit_price)
select orders.id, products.id, 1 + pg_temp.get_random_integer('quantity' || orders.id || line_number, 7) / 6, price
from orders
cross join generate_series(1, 1 + pg_temp.get_random_integer('lines' || orders.id, 3)) as line_number
join products on products.id = 1 + pg_temp.get_random_integer('product' || orders.id || '/' || line_number, 420)
order by orders.id, line_number;

update orders set total = 4.90 + (select sum(line_total) from order_items where order_id = orders.id);
cluster orders using orders_pkey;

insert into shipments (id, order_id, address_id, carrier, tracking_number, shipped_on)
select md5('shipment' || orders.id)::uuid, orders.id, addresses.id,
  pg_temp.get_random_element('carrier' || orders.id, '{DHL,UPS,PostNord,DPD}'),
  upper(left(md5('tracking' || orders.id), 12)), least(placed_at::date + 1, current_date)
from orders join addresses using (customer_id) where status in ('shipped', 'delivered');

insert into coupons (code, kind, amount, category_id, expires_on)
select campaign || amount, case when amount = 5 then 'fixed' else 'percent' end::discount_kind, amount,
  nullif(pg_temp.get_random_integer(campaign, 4), 0),
  case when campaign <> 'WELCOME' then current_date + pg_temp.get_random_integer(campaign || amount, 200) - 40 end
from unnest('{WELCOME,SPRING,SUMMER,AUTUMN,WINTER,FRIEND,LOYAL,STUDENT,OUTLET}'::text[]) as campaign,
  unnest('{5,10,15,20}'::int[]) as amount;

insert into reviews (product_id, customer_id, rating, body, created_at)
select product_id, customer_id, rating,
  (array['Fell apart after two washes.', 'Runs small, had to send it back.', 'Fine for the price.',
    'Lovely fabric and quick delivery.', 'My favourite thing this year. Ordering another!'])[rating],
  least(placed_at + interval '9 days', now())
from order_items join orders on orders.id = order_id,
  lateral (select pg_temp.get_random_element('rating' || order_items.id, '{1,2,3,3,4,4,4,5,5,5,5}')::int) as score (rating)
where order_items.id % 7 = 0 order by order_items.id;

insert into carts (id, user_id, coupon_code, items, updated_at)
select md5('cart' || user_number)::uuid, id, case when user_number % 4 = 1 then 'WELCOME10' end,
  jsonb_build_array(jsonb_build_object('product_id', user_number, 'quantity', 1 + user_number % 2)), signed_in_at
from seed_users where user_number <= 120 and user_number % 2 = 1;

insert into warehouses values ('BER', 'Berlin', '07:00'), ('RTM', 'Rotterdam', '06:30'), ('PDX', 'Portland', '08:00');

insert into inventory
select code, id, pg_temp.get_random_integer('stock' || code || id, 90) from warehouses, products order by code, id;

insert into page_views (platform, product_id, viewed_at)
select pg_temp.get_random_element('platform' || view_age, '{web,web,ios,android}'),
  1 + pg_temp.get_random_integer('viewed' || view_age, 420), now() - view_age * interval '97 seconds'
from generate_series(900, 1, -1) as view_age;

insert into audit_log
select updated_at, 'products', 'UPDATE', jsonb_build_object('id', id, 'old_price', price + 5, 'new_price', price)
from products where id % 5 = 0 order by updated_at;

select vault.create_secret(secret, name, description)
from (
  values ('example-payment-key-4f9a1c', 'payment_api_key', 'Used by the checkout function'),
    ('example-mail-key-77b2e0', 'mail_api_key', 'Order confirmation mails'),
    ('example-webhook-secret-c81d35', 'shipping_webhook_secret', '')
) as secrets (secret, name, description);

insert into extensions.statement_statistics (
  userid, queryid, query, calls, total_exec_time, min_exec_time, max_exec_time, mean_exec_time, stddev_exec_time, rows,
  shared_blks_hit, shared_blks_read
)
select role_name::regrole, ('x' || left(md5(query), 16))::bit(64)::int8, query, calls, calls * mean_ms, mean_ms / 4,
  mean_ms * 6, mean_ms, mean_ms / 3, calls * rows_per_call, calls * 38, (calls * mean_ms / 90)::int8
from (
  values
    ('anon', 'select * from products where name ilike $1 order by price limit $2', 48210, 38.4, 20),
    ('authenticated', 'select * from orders where customer_id = $1 order by placed_at desc', 91544, 2.1, 3),
    ('authenticated', 'select * from reviews where customer_id = $1', 12877, 24.9, 2),
    ('service_role', 'select * from monthly_revenue order by month desc', 1440, 412.7, 16),
    ('authenticated', 'update carts set items = $1 where id = $2', 66302, 0.8, 1),
    ('anon', 'insert into page_views (platform, product_id) values ($1, $2)', 402118, 0.3, 1),
    ('service_role', 'select sum(quantity) from order_items where product_id = $1', 8640, 57.2, 1),
    (':owner_role', 'refresh materialized view product_ratings', 168, 1290.5, 0)
) as statements (role_name, query, calls, mean_ms, rows_per_call);
