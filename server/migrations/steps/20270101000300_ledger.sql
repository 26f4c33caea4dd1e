-- +goose Up
ALTER TABLE accounts
    ADD FOREIGN KEY (company_id) REFERENCES companies (id),
    -- Deferred, because a change of chart template exchanges numbers between accounts.
    ADD CONSTRAINT accounts_number_unique UNIQUE (company_id, number) DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE account_assignments
    ADD FOREIGN KEY (company_id, account_id) REFERENCES accounts (company_id, id);

ALTER TABLE journal_entries ADD FOREIGN KEY (company_id) REFERENCES companies (id);
CREATE INDEX journal_entries_date ON journal_entries (company_id, date, id);
CREATE INDEX journal_entries_document ON journal_entries (company_id, document_id) WHERE document_id IS NOT NULL;

ALTER TABLE journal_lines
    ADD FOREIGN KEY (company_id, entry_id) REFERENCES journal_entries (company_id, id),
    ADD FOREIGN KEY (company_id, account_id) REFERENCES accounts (company_id, id),
    ADD CONSTRAINT journal_lines_one_side CHECK (least(debit, credit) = 0 AND greatest(debit, credit) > 0),
    ADD CONSTRAINT journal_lines_open_item CHECK (role <> 'receivables' OR open_item_id IS NOT NULL);
CREATE INDEX journal_lines_account ON journal_lines (company_id, account_id, date);

-- +goose StatementBegin
CREATE FUNCTION reject_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE integrity_constraint_violation USING MESSAGE = format('table %s is append-only', TG_TABLE_NAME);
END $$;
-- +goose StatementEnd

-- Requiring line 0 makes the primary key reject a later statement that adds lines to an entry.
-- +goose StatementBegin
CREATE FUNCTION check_entries_balanced() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF EXISTS (
        SELECT FROM inserted_lines GROUP BY company_id, entry_id
        HAVING sum(debit) <> sum(credit) OR bool_and(line_index <> 0)
    ) THEN
        RAISE integrity_constraint_violation
            USING MESSAGE = 'the lines of a journal entry must balance and be inserted in one statement';
    END IF;
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER journal_entries_append_only BEFORE UPDATE OR DELETE ON journal_entries
    FOR EACH ROW EXECUTE FUNCTION reject_change();
CREATE TRIGGER journal_lines_append_only BEFORE UPDATE OR DELETE ON journal_lines
    FOR EACH ROW EXECUTE FUNCTION reject_change();
CREATE TRIGGER journal_lines_balanced AFTER INSERT ON journal_lines
    REFERENCING NEW TABLE AS inserted_lines
    FOR EACH STATEMENT EXECUTE FUNCTION check_entries_balanced();
