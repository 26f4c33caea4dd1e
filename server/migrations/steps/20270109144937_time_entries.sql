-- +goose Up
ALTER TABLE time_entries ADD FOREIGN KEY (company_id, site_id) REFERENCES sites (company_id, id);
ALTER TABLE time_entries ADD FOREIGN KEY (company_id, document_id) REFERENCES documents (company_id, id);
CREATE INDEX time_entries_site ON time_entries (company_id, site_id);
CREATE INDEX time_entries_document ON time_entries (company_id, document_id);
CREATE INDEX time_entries_search ON time_entries USING gin (company_id, search_text gin_trgm_ops);
