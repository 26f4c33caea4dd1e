-- +goose Up
-- Searches use an index in the server's memory.
DROP INDEX bills_search, contacts_search, documents_search, measurements_search, notes_search, products_search,
    sample_projects_search, sites_search, time_entries_search;
