-- +goose Up
ALTER TABLE number_ranges ADD FOREIGN KEY (company_id) REFERENCES companies (id);
CREATE UNIQUE INDEX number_ranges_type_unique ON number_ranges (company_id, document_type);
ALTER TABLE allocated_numbers ADD FOREIGN KEY (company_id) REFERENCES companies (id);
