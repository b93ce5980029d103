-- A trusted extension: the database's owner may create it.
CREATE EXTENSION IF NOT EXISTS btree_gist;
