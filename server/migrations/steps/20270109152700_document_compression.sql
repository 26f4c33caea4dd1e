-- +goose Up
-- Both tables are written under the company lock, and lz4 is several times faster than the default.
ALTER TABLE document_positions ALTER COLUMN positions SET COMPRESSION lz4;
ALTER TABLE document_snapshots
    ALTER COLUMN template SET COMPRESSION lz4,
    ALTER COLUMN data SET COMPRESSION lz4;
