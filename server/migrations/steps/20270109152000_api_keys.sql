-- +goose Up
ALTER TABLE api_keys ADD FOREIGN KEY (company_id) REFERENCES companies (id) ON DELETE CASCADE;
