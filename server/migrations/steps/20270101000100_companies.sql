-- +goose Up
CREATE UNIQUE INDEX companies_id ON companies (id);
ALTER TABLE companies ADD CONSTRAINT companies_own_id CHECK (company_id = id);

ALTER TABLE users ADD FOREIGN KEY (company_id) REFERENCES companies (id);
ALTER TABLE sessions ADD FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id) ON DELETE CASCADE;
