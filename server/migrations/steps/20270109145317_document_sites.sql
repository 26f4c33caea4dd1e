-- +goose Up
ALTER TABLE documents ADD FOREIGN KEY (company_id, site_id) REFERENCES sites (company_id, id);
CREATE INDEX documents_site ON documents (company_id, site_id) WHERE site_id IS NOT NULL;
