alter table users add check (locale in ('en', 'es'));
