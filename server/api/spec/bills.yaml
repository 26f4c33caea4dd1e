paths:
  /bills:
    get:
      operationId: listBills
      tags: [bills]
      summary: List bills
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - name: siteId
          in: query
          x-go-type-skip-optional-pointer: false
          schema: { $ref: '#/components/schemas/Uuid' }
        - name: purchaseOrderId
          in: query
          x-go-type-skip-optional-pointer: false
          schema: { $ref: '#/components/schemas/Uuid' }
      responses:
        '200':
          description: One page of bills
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BillPage' }
        default: { $ref: '#/components/responses/Problem' }
  /bills/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getBill
      tags: [bills]
      summary: Read one bill
      responses:
        '200':
          description: The bill
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Bill' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: putBill
      tags: [bills]
      summary: Create or replace one bill; a posting that changes is reversed and posted anew
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BillInput' }
      responses:
        '200':
          description: The stored bill
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Bill' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteBill
      tags: [bills]
      summary: Reverse the postings of one bill and remove it
      parameters:
        - $ref: '#/components/parameters/ExpectedVersion'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: Deleted
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    BillLine:
      type: object
      description: The amounts as the supplier states them. Both are negative on a supplier's credit.
      required: [net]
      properties:
        accountId:
          description: An expense or asset account. Null selects the account assigned to the expense role.
          allOf: [{ $ref: '#/components/schemas/NullableUuid' }]
        vatRate:
          {
            allOf: [{ $ref: '#/components/schemas/Percentage' }],
            x-omitzero: false,
            x-omitempty: false,
          }
        net: { $ref: '#/components/schemas/Amount' }
        vat:
          {
            allOf: [{ $ref: '#/components/schemas/Amount' }],
            x-omitzero: false,
            x-omitempty: false,
          }
    BillPayment:
      type: object
      required: [id, date, amount, method]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        date: { $ref: '#/components/schemas/Date' }
        amount:
          description: Negative for a refund from the supplier.
          allOf: [{ $ref: '#/components/schemas/Amount' }]
        method: { $ref: '#/components/schemas/PaymentMethod' }
        isCashDiscount:
          description: The amount was deducted, not paid. It lowers the cost and the VAT of each line.
          type: boolean
        note: { $ref: '#/components/schemas/ShortText' }
    BillInput:
      type: object
      required: [version, date, description, lines]
      properties:
        version: { $ref: '#/components/schemas/Version' }
        date: { $ref: '#/components/schemas/Date' }
        dueDate: { $ref: '#/components/schemas/NullableDate' }
        description: { $ref: '#/components/schemas/Name' }
        reference:
          description: The supplier's invoice or receipt number.
          allOf: [{ $ref: '#/components/schemas/ShortText' }]
        contactId: { $ref: '#/components/schemas/NullableUuid' }
        siteId: { $ref: '#/components/schemas/NullableUuid' }
        purchaseOrderId: { $ref: '#/components/schemas/NullableUuid' }
        isReverseCharge:
          description: The company owes the VAT to the tax office and pays the supplier the net.
          type: boolean
        isOpeningBalance:
          description: Unpaid when the books were opened. It posts to opening balances, not to expenses.
          type: boolean
        lines:
          type: array
          minItems: 1
          maxItems: 100
          items: { $ref: '#/components/schemas/BillLine' }
        payments:
          type: array
          maxItems: 100
          items: { $ref: '#/components/schemas/BillPayment' }
        receiptUrls:
          type: array
          maxItems: 10
          items: { $ref: '#/components/schemas/MediaUrl' }
    Bill:
      allOf:
        - { $ref: '#/components/schemas/BillInput' }
        - type: object
          required:
            [
              id,
              version,
              createdAt,
              updatedAt,
              date,
              dueDate,
              description,
              reference,
              contactId,
              siteId,
              purchaseOrderId,
              isReverseCharge,
              isOpeningBalance,
              lines,
              payments,
              receiptUrls,
              netTotal,
              grossTotal,
              balance,
            ]
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
            createdAt: { $ref: '#/components/schemas/Timestamp' }
            updatedAt: { $ref: '#/components/schemas/Timestamp' }
            netTotal: { $ref: '#/components/schemas/Amount' }
            grossTotal: { $ref: '#/components/schemas/Amount' }
            balance: { $ref: '#/components/schemas/Amount' }
    BillPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Bill' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
