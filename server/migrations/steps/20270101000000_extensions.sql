-- +goose Up
-- Search indexes combine company_id with the trigrams of search_text.
-- Both extensions are trusted, so the owner of the database can create them.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;
