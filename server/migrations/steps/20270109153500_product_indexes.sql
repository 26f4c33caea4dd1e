-- +goose Up
DROP INDEX products_kind;
-- Nearly all of a large catalog is material without a revenue account. It enters none of these indexes.
CREATE INDEX products_kind ON products (company_id, kind, sort_key, id) WHERE kind <> 'material';
CREATE INDEX products_bundle_items ON products USING gin (bundle_items jsonb_path_ops) WITH (fastupdate = off)
    WHERE kind = 'bundle';
CREATE INDEX products_revenue_account ON products (company_id, id) WHERE revenue_account_id IS NOT NULL;
