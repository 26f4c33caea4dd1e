-- +goose Up
ALTER TABLE templates ADD FOREIGN KEY (company_id) REFERENCES companies (id);
CREATE UNIQUE INDEX templates_default ON templates (company_id, doc_type) WHERE NOT is_variant;
