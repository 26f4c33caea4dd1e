-- +goose Up
ALTER TABLE sites ADD FOREIGN KEY (company_id) REFERENCES companies (id);
ALTER TABLE sites ADD FOREIGN KEY (company_id, contact_id) REFERENCES contacts (company_id, id);
CREATE INDEX sites_contact ON sites (company_id, contact_id);
CREATE INDEX sites_search ON sites USING gin (company_id, search_text gin_trgm_ops);

ALTER TABLE notes ADD FOREIGN KEY (company_id) REFERENCES companies (id);
CREATE INDEX notes_target ON notes (company_id, target_id);
CREATE INDEX notes_search ON notes USING gin (company_id, search_text gin_trgm_ops);

ALTER TABLE measurements ADD FOREIGN KEY (company_id) REFERENCES companies (id);
ALTER TABLE measurements ADD FOREIGN KEY (company_id, site_id) REFERENCES sites (company_id, id);
CREATE INDEX measurements_site ON measurements (company_id, site_id);
CREATE INDEX measurements_search ON measurements USING gin (company_id, search_text gin_trgm_ops);
