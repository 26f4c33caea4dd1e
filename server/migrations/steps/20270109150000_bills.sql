-- +goose Up
ALTER TABLE bills
    ADD FOREIGN KEY (company_id) REFERENCES companies (id),
    ADD FOREIGN KEY (company_id, contact_id) REFERENCES contacts (company_id, id),
    ADD FOREIGN KEY (company_id, site_id) REFERENCES sites (company_id, id),
    ADD FOREIGN KEY (company_id, purchase_order_id) REFERENCES documents (company_id, id);
CREATE INDEX bills_site ON bills (company_id, site_id) WHERE site_id IS NOT NULL;
CREATE INDEX bills_purchase_order ON bills (company_id, purchase_order_id) WHERE purchase_order_id IS NOT NULL;
CREATE INDEX bills_search ON bills USING gin (company_id, search_text gin_trgm_ops);

ALTER TABLE manual_entries ADD FOREIGN KEY (company_id) REFERENCES companies (id);

CREATE UNIQUE INDEX account_assignments_key ON account_assignments (company_id, role, coalesce(vat_rate, -1));

ALTER TABLE journal_entries
    ADD FOREIGN KEY (company_id, bill_id) REFERENCES bills (company_id, id),
    ADD FOREIGN KEY (company_id, manual_entry_id) REFERENCES manual_entries (company_id, id),
    ADD FOREIGN KEY (company_id, reversed_entry_id) REFERENCES journal_entries (company_id, id);
CREATE INDEX journal_entries_bill ON journal_entries (company_id, bill_id) WHERE bill_id IS NOT NULL;
CREATE INDEX journal_entries_manual_entry ON journal_entries (company_id, manual_entry_id) WHERE manual_entry_id IS NOT NULL;
CREATE INDEX journal_entries_by_payment ON journal_entries (company_id, payment_id) WHERE payment_id IS NOT NULL;
CREATE UNIQUE INDEX journal_entries_reversal ON journal_entries (company_id, reversed_entry_id) WHERE reversed_entry_id IS NOT NULL;
