paths:
  /documents/{id}/reminders:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: createReminder
      tags: [payments]
      summary: Issue the next reminder of an overdue invoice; the same id issues once
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReminderRequest' }
      responses:
        '200':
          description: The finalized reminder
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ReminderRequest:
      type: object
      required: [id, version]
      properties:
        id:
          description: The ID of the new reminder.
          allOf: [{ $ref: '#/components/schemas/Uuid' }]
        version:
          description: The version of the invoice.
          allOf: [{ $ref: '#/components/schemas/Version' }]
        recipients:
          description: If not empty, the reminder is also mailed to these addresses.
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/EmailAddress' }
