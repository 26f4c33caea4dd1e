-- +goose Up
ALTER TABLE products
    ADD FOREIGN KEY (company_id) REFERENCES companies (id),
    ADD FOREIGN KEY (company_id, supplier_id) REFERENCES contacts (company_id, id),
    -- Only deleted products lose their account: the server keeps an account that another product uses.
    ADD FOREIGN KEY (company_id, revenue_account_id) REFERENCES accounts (company_id, id)
        ON DELETE SET NULL (revenue_account_id);
CREATE UNIQUE INDEX products_number_unique ON products (company_id, number_key) WHERE deleted_at IS NULL;
CREATE INDEX products_search ON products USING gin (company_id, search_text gin_trgm_ops);
