paths:
  /manual-entries:
    get:
      operationId: listManualEntries
      tags: [ledger]
      summary: List manual entries
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of manual entries
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ManualEntryPage' }
        default: { $ref: '#/components/responses/Problem' }
  /manual-entries/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getManualEntry
      tags: [ledger]
      summary: Read one manual entry
      responses:
        '200':
          description: The manual entry
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ManualEntry' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: putManualEntry
      tags: [ledger]
      summary: Post one manual entry; replacing it reverses the earlier posting
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ManualEntryInput' }
      responses:
        '200':
          description: The stored manual entry
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ManualEntry' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteManualEntry
      tags: [ledger]
      summary: Reverse the posting of one manual entry and remove it
      parameters:
        - $ref: '#/components/parameters/ExpectedVersion'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: Deleted
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ManualEntryLine:
      type: object
      required: [accountId, debit, credit]
      properties:
        accountId: { $ref: '#/components/schemas/Uuid' }
        debit: { $ref: '#/components/schemas/Amount' }
        credit: { $ref: '#/components/schemas/Amount' }
    ManualEntryInput:
      type: object
      required: [version, date, description, lines]
      properties:
        version: { $ref: '#/components/schemas/Version' }
        date: { $ref: '#/components/schemas/Date' }
        description: { $ref: '#/components/schemas/Name' }
        reference: { $ref: '#/components/schemas/ShortText' }
        isOpeningBalance:
          description: The difference between debits and credits posts to the opening balance account.
          type: boolean
        lines:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/ManualEntryLine' }
    ManualEntry:
      allOf:
        - { $ref: '#/components/schemas/ManualEntryInput' }
        - type: object
          required:
            [
              id,
              version,
              createdAt,
              updatedAt,
              date,
              description,
              reference,
              isOpeningBalance,
              lines,
            ]
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
            createdAt: { $ref: '#/components/schemas/Timestamp' }
            updatedAt: { $ref: '#/components/schemas/Timestamp' }
    ManualEntryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ManualEntry' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
