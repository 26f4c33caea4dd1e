paths:
  /payments:
    get:
      operationId: listPayments
      tags: [payments]
      summary: List payments
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - name: documentId
          in: query
          schema: { $ref: '#/components/schemas/Uuid' }
      responses:
        '200':
          description: One page of payments
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PaymentPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createPayment
      tags: [payments]
      summary: Record and post a payment; the same id posts once
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentInput' }
      responses:
        '200':
          description: The stored payment
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Payment' }
        default: { $ref: '#/components/responses/Problem' }
  /payments/{id}/reverse:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: reversePayment
      tags: [payments]
      summary: Reverse a payment together with its write-offs
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The reversed payment; a repeated request changes nothing
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Payment' }
        default: { $ref: '#/components/responses/Problem' }
  /write-offs:
    get:
      operationId: listWriteOffs
      tags: [payments]
      summary: List write-offs
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - name: documentId
          in: query
          schema: { $ref: '#/components/schemas/Uuid' }
      responses:
        '200':
          description: One page of write-offs
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WriteOffPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createWriteOff
      tags: [payments]
      summary: Settle an open amount without money; the same id posts once
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WriteOffInput' }
      responses:
        '200':
          description: The stored write-off
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WriteOff' }
        default: { $ref: '#/components/responses/Problem' }
  /write-offs/{id}/reverse:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: reverseWriteOff
      tags: [payments]
      summary: Reverse a write-off, so that its amount is open again
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The reversed write-off; a repeated request changes nothing
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WriteOff' }
        default: { $ref: '#/components/responses/Problem' }
  /opening-receivables:
    post:
      operationId: createOpeningReceivable
      tags: [payments]
      summary: Carry over an unpaid invoice from earlier books; the same id posts once
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OpeningReceivableInput' }
      responses:
        '200':
          description: A final invoice with isOpening set
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Problem' }
  /opening-receivables/{id}/cancel:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: cancelOpeningReceivable
      tags: [payments]
      summary: Reverse an opening receivable that has no payments, write-offs or fees
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The cancelled invoice
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    PaymentMethod:
      description: >-
        Such as `bank` (the default), `cash` or `card`. Cash posts to the cash account, and every other
        method to the bank account.
      type: string
      maxLength: 40
    PaymentInput:
      type: object
      required: [id, documentId, amount]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        documentId: { $ref: '#/components/schemas/Uuid' }
        date: { $ref: '#/components/schemas/Date' }
        amount:
          description: Negative for a refund.
          allOf: [{ $ref: '#/components/schemas/Amount' }]
        method: { $ref: '#/components/schemas/PaymentMethod' }
        note: { $ref: '#/components/schemas/ShortText' }
    Payment:
      type: object
      required:
        [
          id,
          version,
          createdAt,
          updatedAt,
          documentId,
          date,
          amount,
          method,
          note,
          recoveredAmount,
          reversedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        version: { $ref: '#/components/schemas/Version' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        documentId: { $ref: '#/components/schemas/Uuid' }
        date: { $ref: '#/components/schemas/Date' }
        amount: { $ref: '#/components/schemas/Amount' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        note: { $ref: '#/components/schemas/ShortText' }
        recoveredAmount:
          description: The part that replaced bad debts. A reversal writes it off again.
          allOf: [{ $ref: '#/components/schemas/Amount' }]
        reversedAt: { $ref: '#/components/schemas/NullableTimestamp' }
    PaymentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Payment' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    WriteOffKind:
      type: string
      enum: [cashDiscount, badDebt, feeWaiver]
    WriteOffInput:
      type: object
      required: [id, documentId, kind]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        documentId: { $ref: '#/components/schemas/Uuid' }
        paymentId:
          description: The short payment that this write-off completes. Reversing it reverses the write-off.
          allOf: [{ $ref: '#/components/schemas/NullableUuid' }]
        kind: { $ref: '#/components/schemas/WriteOffKind' }
        date: { $ref: '#/components/schemas/Date' }
        amount:
          description: Including VAT. The default is what is open of the invoice or, for a fee waiver, of its fees.
          allOf: [{ $ref: '#/components/schemas/NullableAmount' }]
    WriteOff:
      type: object
      required:
        [
          id,
          version,
          createdAt,
          updatedAt,
          documentId,
          paymentId,
          kind,
          date,
          amount,
          vatBreakdown,
          reversedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        version: { $ref: '#/components/schemas/Version' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        documentId: { $ref: '#/components/schemas/Uuid' }
        paymentId: { $ref: '#/components/schemas/NullableUuid' }
        kind: { $ref: '#/components/schemas/WriteOffKind' }
        date: { $ref: '#/components/schemas/Date' }
        amount: { $ref: '#/components/schemas/Amount' }
        vatBreakdown:
          description: The corrected net amount and VAT of each rate. Empty for a fee waiver.
          type: array
          items: { $ref: '#/components/schemas/VatAmount' }
        reversedAt: { $ref: '#/components/schemas/NullableTimestamp' }
    WriteOffPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/WriteOff' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    OpeningReceivableInput:
      type: object
      required: [id, contactId, number, date, amount]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        contactId: { $ref: '#/components/schemas/Uuid' }
        number:
          description: The number that the invoice has in the earlier books.
          type: string
          maxLength: 40
        date: { $ref: '#/components/schemas/Date' }
        dueDate:
          description: The default is the date plus the payment term.
          allOf: [{ $ref: '#/components/schemas/NullableDate' }]
        amount:
          description: What is still owed, including VAT.
          allOf: [{ $ref: '#/components/schemas/Amount' }]
        vatRate:
          description: The rate included in amount. Only a later write-off posts VAT.
          allOf: [{ $ref: '#/components/schemas/Percentage' }]
