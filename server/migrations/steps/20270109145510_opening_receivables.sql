-- +goose Up
-- A cancelled opening receivable frees its number for the corrected one.
DROP INDEX documents_number_unique;
CREATE UNIQUE INDEX documents_number_unique ON documents (company_id, number)
    WHERE number IS NOT NULL AND NOT (is_opening AND cancelled_at IS NOT NULL);

CREATE TRIGGER documents_final_opening BEFORE UPDATE OF is_opening ON documents
    FOR EACH ROW EXECUTE FUNCTION reject_final_column_change('is_opening');
