-- +goose Up
ALTER TABLE write_offs
    ADD FOREIGN KEY (company_id, document_id) REFERENCES documents (company_id, id),
    ADD FOREIGN KEY (company_id, payment_id) REFERENCES payments (company_id, id);
CREATE INDEX write_offs_document ON write_offs (company_id, document_id);

ALTER TABLE journal_entries ADD FOREIGN KEY (company_id, write_off_id) REFERENCES write_offs (company_id, id);
CREATE INDEX journal_entries_write_off ON journal_entries (company_id, write_off_id) WHERE write_off_id IS NOT NULL;
