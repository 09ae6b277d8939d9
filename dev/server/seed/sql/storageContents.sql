-- The platform keeps the bytes in S3. A table lets them survive a restart along with the rest of the project.
create table storage.object_contents (
  object_id uuid primary key references storage.objects on delete cascade,
  content bytea not null
);
alter table storage.object_contents enable row level security;
grant select on storage.object_contents to :owner_role;

create index objects_bucket_id_name_idx on storage.objects (bucket_id, name collate "C");
