-- +goose Up
ALTER TABLE price_lists ADD FOREIGN KEY (company_id) REFERENCES companies (id);
CREATE INDEX products_kind ON products (company_id, kind);
