-- +goose Up
ALTER TABLE tenders ADD FOREIGN KEY (company_id, document_id) REFERENCES documents (company_id, id) ON DELETE CASCADE;
