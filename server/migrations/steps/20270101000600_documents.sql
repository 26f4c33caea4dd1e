-- +goose Up
ALTER TABLE documents
    ADD FOREIGN KEY (company_id) REFERENCES companies (id),
    ADD FOREIGN KEY (company_id, contact_id) REFERENCES contacts (company_id, id),
    ADD FOREIGN KEY (company_id, source_doc_id) REFERENCES documents (company_id, id),
    ADD CONSTRAINT documents_numbered_when_final CHECK ((number IS NULL) = (finalized_at IS NULL));
CREATE UNIQUE INDEX documents_number_unique ON documents (company_id, number) WHERE number IS NOT NULL;
CREATE INDEX documents_contact ON documents (company_id, contact_id) WHERE contact_id IS NOT NULL;
CREATE INDEX documents_source ON documents (company_id, source_doc_id) WHERE source_doc_id IS NOT NULL;
CREATE INDEX documents_order ON documents (company_id, order_id) WHERE order_id IS NOT NULL;
CREATE INDEX documents_search ON documents USING gin (company_id, search_text gin_trgm_ops);

ALTER TABLE document_positions
    ADD FOREIGN KEY (company_id, document_id) REFERENCES documents (company_id, id) ON DELETE CASCADE;
ALTER TABLE document_snapshots
    ADD FOREIGN KEY (company_id, document_id) REFERENCES documents (company_id, id);
ALTER TABLE journal_entries
    ADD FOREIGN KEY (company_id, document_id) REFERENCES documents (company_id, id);

-- The trigger's arguments name the locked columns. A step that adds a column adds its own trigger.
-- +goose StatementBegin
CREATE FUNCTION reject_final_column_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    old_row jsonb;
    new_row jsonb;
    locked_column text;
BEGIN
    IF OLD.finalized_at IS NULL THEN
        RETURN NEW;
    END IF;
    old_row := to_jsonb(OLD);
    new_row := to_jsonb(NEW);
    FOREACH locked_column IN ARRAY TG_ARGV LOOP
        IF NOT old_row ? locked_column THEN
            RAISE undefined_column USING MESSAGE = format('trigger %s names unknown column %s', TG_NAME, locked_column);
        END IF;
        IF old_row -> locked_column <> new_row -> locked_column THEN
            RAISE integrity_constraint_violation
                USING MESSAGE = format('document %s is final: column %s cannot change', OLD.id, locked_column);
        END IF;
    END LOOP;
    RETURN NEW;
END $$;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE FUNCTION reject_final_positions_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF EXISTS (
        SELECT FROM documents
        WHERE company_id = OLD.company_id AND id = OLD.document_id AND finalized_at IS NOT NULL
    ) THEN
        RAISE integrity_constraint_violation
            USING MESSAGE = format('document %s is final: its positions cannot change', OLD.document_id);
    END IF;
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER documents_final_content BEFORE UPDATE ON documents
    FOR EACH ROW EXECUTE FUNCTION reject_final_column_change(
        'type', 'number', 'finalized_at', 'deleted_at', 'contact_id', 'site_id', 'source_doc_id', 'order_id',
        'date', 'due_date', 'service_start_date', 'service_end_date',
        'subject', 'intro_text', 'closing_text', 'buyer_reference', 'tax_treatment', 'price_mode', 'fixed_price',
        'adjustment_net', 'vat_breakdown', 'net_total', 'vat_total', 'gross_total'
    );
CREATE TRIGGER document_positions_final AFTER UPDATE OR DELETE ON document_positions
    FOR EACH ROW EXECUTE FUNCTION reject_final_positions_change();
-- The foreign key of a snapshot that cannot be deleted also keeps its final document.
CREATE TRIGGER document_snapshots_append_only BEFORE UPDATE OR DELETE ON document_snapshots
    FOR EACH ROW EXECUTE FUNCTION reject_change();
