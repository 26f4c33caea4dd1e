paths:
  /account-assignments:
    get:
      operationId: listAccountAssignments
      tags: [ledger]
      summary: List account assignments
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of account assignments
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountAssignmentPage' }
        default: { $ref: '#/components/responses/Problem' }
  /account-assignments/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getAccountAssignment
      tags: [ledger]
      summary: Read one account assignment
      responses:
        '200':
          description: The account assignment
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountAssignment' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: putAccountAssignment
      tags: [ledger]
      summary: Create or replace one account assignment; it applies to later postings
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountAssignmentInput' }
      responses:
        '200':
          description: The stored account assignment
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountAssignment' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteAccountAssignment
      tags: [ledger]
      summary: Delete the assignment of one VAT rate
      parameters:
        - $ref: '#/components/parameters/ExpectedVersion'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: Deleted
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    PostingRole:
      type: string
      enum:
        [
          bank,
          cash,
          receivables,
          payables,
          revenue,
          reverseChargeRevenue,
          exemptRevenue,
          outputVat,
          inputVat,
          reverseChargeOutputVat,
          reverseChargeInputVat,
          cashDiscount,
          reverseChargeCashDiscount,
          badDebt,
          feeIncome,
          expense,
          openingBalance,
        ]
    AccountAssignmentInput:
      type: object
      required: [version, role, accountId]
      properties:
        version: { $ref: '#/components/schemas/Version' }
        role: { $ref: '#/components/schemas/PostingRole' }
        vatRate:
          description: Null in the role's default, which covers every rate without an assignment.
          allOf: [{ $ref: '#/components/schemas/NullablePercentage' }]
        accountId: { $ref: '#/components/schemas/Uuid' }
    AccountAssignment:
      allOf:
        - { $ref: '#/components/schemas/AccountAssignmentInput' }
        - type: object
          required:
            [id, version, createdAt, updatedAt, role, vatRate, accountId]
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
            createdAt: { $ref: '#/components/schemas/Timestamp' }
            updatedAt: { $ref: '#/components/schemas/Timestamp' }
    AccountAssignmentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/AccountAssignment' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
