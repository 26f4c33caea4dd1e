-- +goose Up
ALTER TABLE payments ADD FOREIGN KEY (company_id, document_id) REFERENCES documents (company_id, id);
CREATE INDEX payments_document ON payments (company_id, document_id);
ALTER TABLE journal_entries ADD FOREIGN KEY (company_id, payment_id) REFERENCES payments (company_id, id);
