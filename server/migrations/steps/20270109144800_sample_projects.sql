-- +goose Up
ALTER TABLE sample_projects ADD FOREIGN KEY (company_id) REFERENCES companies (id);
CREATE INDEX sample_projects_search ON sample_projects USING gin (company_id, search_text gin_trgm_ops);
