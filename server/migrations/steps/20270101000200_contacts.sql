-- +goose Up
ALTER TABLE contacts ADD FOREIGN KEY (company_id) REFERENCES companies (id);
CREATE INDEX contacts_search ON contacts USING gin (company_id, search_text gin_trgm_ops);
