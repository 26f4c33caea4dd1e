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
components:
  schemas:
    PaymentMethod:
      type: string
      enum: [bank, cash, card, other]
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
    PaymentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Payment' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
