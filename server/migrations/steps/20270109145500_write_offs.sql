-- +goose Up
ALTER TABLE write_offs
    ADD FOREIGN KEY (company_id, document_id) REFERENCES documents (company_id, id),
    ADD FOREIGN KEY (company_id, payment_id) REFERENCES payments (company_id, id);
CREATE INDEX write_offs_document ON write_offs (company_id, document_id);
