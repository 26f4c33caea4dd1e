paths:
  /accounts:
    get:
      operationId: listAccounts
      tags: [ledger]
      summary: List accounts
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
      responses:
        '200':
          description: One page of accounts
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountPage' }
        default: { $ref: '#/components/responses/Problem' }
  /accounts/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getAccount
      tags: [ledger]
      summary: Read one account
      responses:
        '200':
          description: The account
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: putAccount
      tags: [ledger]
      summary: Create or replace one account
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountInput' }
      responses:
        '200':
          description: The stored account
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteAccount
      tags: [ledger]
      summary: Delete one account
      parameters:
        - $ref: '#/components/parameters/ExpectedVersion'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: Deleted
        default: { $ref: '#/components/responses/Problem' }
  /journal-entries:
    get:
      operationId: listJournalEntries
      tags: [ledger]
      summary: List journal entries, newest first
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - name: documentId
          in: query
          x-go-type-skip-optional-pointer: false
          schema: { $ref: '#/components/schemas/Uuid' }
        - name: billId
          in: query
          x-go-type-skip-optional-pointer: false
          schema: { $ref: '#/components/schemas/Uuid' }
        - name: startDate
          in: query
          schema: { $ref: '#/components/schemas/Date' }
        - name: endDate
          in: query
          schema: { $ref: '#/components/schemas/Date' }
        - name: search
          in: query
          description: Words that must all occur in the description, ignoring letter case.
          schema: { type: string, maxLength: 200 }
        - name: accountId
          in: query
          description: Entries with a line on this account.
          schema: { $ref: '#/components/schemas/Uuid' }
        - name: accountTypes
          in: query
          description: Entries with a line on an account of one of these types.
          explode: false
          schema:
            { type: array, items: { $ref: '#/components/schemas/AccountType' } }
        - name: isManual
          in: query
          description: True selects the postings of manual entries.
          schema: { type: boolean }
        - name: taxCategories
          in: query
          description: Entries with a line in one of these categories, at vatRate if that is given.
          explode: false
          schema:
            { type: array, items: { $ref: '#/components/schemas/TaxCategory' } }
        - name: vatRate
          in: query
          schema: { type: string, pattern: '^[0-9]{1,3}(\.[0-9]{1,4})?$' }
      responses:
        '200':
          description: One page of journal entries
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JournalEntryPage' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    AccountType:
      type: string
      enum: [asset, liability, equity, revenue, expense, tax]
    AccountInput:
      type: object
      required: [version, number, name, type]
      properties:
        version: { $ref: '#/components/schemas/Version' }
        number:
          type: string
          minLength: 1
          maxLength: 20
        name: { $ref: '#/components/schemas/Name' }
        type: { $ref: '#/components/schemas/AccountType' }
    Account:
      allOf:
        - $ref: '#/components/schemas/AccountInput'
        - type: object
          required: [version, number, name, type, id, createdAt, updatedAt]
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
            createdAt: { $ref: '#/components/schemas/Timestamp' }
            updatedAt: { $ref: '#/components/schemas/Timestamp' }
    AccountPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Account' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    TaxCategory:
      type: string
      enum:
        [
          sales,
          reverseChargeSales,
          exemptSales,
          purchases,
          reverseChargePurchases,
        ]
    JournalLine:
      type: object
      required: [accountId, debit, credit, vatRate, openItemId]
      properties:
        accountId: { $ref: '#/components/schemas/Uuid' }
        debit: { $ref: '#/components/schemas/Amount' }
        credit: { $ref: '#/components/schemas/Amount' }
        vatRate: { $ref: '#/components/schemas/NullablePercentage' }
        openItemId:
          description: On a receivables line, the open item whose balance it changes.
          allOf: [{ $ref: '#/components/schemas/NullableUuid' }]
    JournalEntry:
      type: object
      required:
        [
          id,
          date,
          createdAt,
          description,
          documentId,
          paymentId,
          billId,
          manualEntryId,
          reversedEntryId,
          isReversed,
          lines,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        date: { $ref: '#/components/schemas/Date' }
        description:
          type: string
        documentId: { $ref: '#/components/schemas/NullableUuid' }
        paymentId: { $ref: '#/components/schemas/NullableUuid' }
        billId: { $ref: '#/components/schemas/NullableUuid' }
        manualEntryId: { $ref: '#/components/schemas/NullableUuid' }
        reversedEntryId:
          description: The entry that this one reverses.
          allOf: [{ $ref: '#/components/schemas/NullableUuid' }]
        isReversed:
          type: boolean
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        lines:
          type: array
          items: { $ref: '#/components/schemas/JournalLine' }
    JournalEntryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/JournalEntry' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
