-- +goose Up
-- Each report reads one of these in the order of its groups, without visiting the table.
DROP INDEX journal_lines_account;
CREATE INDEX journal_lines_account ON journal_lines (company_id, account_id, date) INCLUDE (debit, credit);
CREATE INDEX journal_lines_tax ON journal_lines (company_id, tax_category, vat_rate, role, date) INCLUDE (debit, credit)
    WHERE tax_category <> '';
CREATE INDEX journal_lines_manual ON journal_lines (company_id, date) INCLUDE (account_id, debit, credit)
    WHERE role = 'manual';
