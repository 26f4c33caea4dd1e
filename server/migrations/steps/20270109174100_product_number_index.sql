-- +goose Up
-- Finds the highest assigned number without reading the catalog.
CREATE INDEX products_assigned_number ON products (company_id, (substr(number_key, 3)::bigint))
    WHERE number_key ~ '^p-[0-9]{1,18}$';
