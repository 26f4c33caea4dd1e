-- +goose Up
CREATE TRIGGER documents_final_flow_content BEFORE UPDATE ON documents
    FOR EACH ROW EXECUTE FUNCTION reject_final_column_change('fault', 'work_done', 'is_cancellation', 'deductions');
CREATE UNIQUE INDEX documents_active_final_invoice ON documents (company_id, order_id)
    WHERE type = 'finalInvoice' AND finalized_at IS NOT NULL AND cancelled_at IS NULL;

ALTER TABLE signatures ADD FOREIGN KEY (company_id, document_id) REFERENCES documents (company_id, id);
CREATE INDEX signatures_document ON signatures (company_id, document_id);
CREATE TRIGGER signatures_append_only BEFORE UPDATE OR DELETE ON signatures
    FOR EACH ROW EXECUTE FUNCTION reject_change();
