paths:
  /sync/changes:
    get:
      operationId: listChanges
      tags: [sync]
      summary: List the changes after a cursor, in commit order
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of changes
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangePage' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Change:
      type: object
      required: [entityType, id, isDeleted, record]
      properties:
        entityType:
          description: The schema name of the record in lower camel case.
          type: string
        id: { $ref: '#/components/schemas/Uuid' }
        isDeleted:
          type: boolean
        record:
          type: object
          nullable: true
          x-go-type: any
    ChangePage:
      type: object
      required: [changes, nextCursor, hasMore, remainingCount]
      properties:
        changes:
          type: array
          items: { $ref: '#/components/schemas/Change' }
        nextCursor:
          type: string
        hasMore:
          type: boolean
        remainingCount:
          description: Number of changes after this page.
          type: integer
