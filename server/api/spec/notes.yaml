paths:
  /notes:
    get:
      operationId: listNotes
      tags: [notes]
      summary: List notes
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - name: targetType
          in: query
          schema: { $ref: '#/components/schemas/NoteTargetType' }
        - name: targetId
          in: query
          schema: { $ref: '#/components/schemas/Uuid' }
      responses:
        '200':
          description: One page of notes
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotePage' }
        default: { $ref: '#/components/responses/Problem' }
  /notes/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getNote
      tags: [notes]
      summary: Read one note
      responses:
        '200':
          description: The note
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Note' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: putNote
      tags: [notes]
      summary: Create or replace one note
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NoteInput' }
      responses:
        '200':
          description: The stored note
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Note' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteNote
      tags: [notes]
      summary: Delete one note
      parameters:
        - $ref: '#/components/parameters/ExpectedVersion'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: Deleted
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    NoteTargetType:
      type: string
      enum: [contact, product, site]
    NoteInput:
      type: object
      required: [version, targetType, targetId, text]
      properties:
        version: { $ref: '#/components/schemas/Version' }
        targetType: { $ref: '#/components/schemas/NoteTargetType' }
        targetId: { $ref: '#/components/schemas/Uuid' }
        text: { $ref: '#/components/schemas/LongText' }
        writtenAt:
          description: When the note was written, which precedes createdAt on an offline device. Defaults to now.
          allOf: [{ $ref: '#/components/schemas/Timestamp' }]
    Note:
      allOf:
        - $ref: '#/components/schemas/NoteInput'
        - type: object
          required:
            [
              version,
              targetType,
              targetId,
              text,
              writtenAt,
              id,
              createdAt,
              updatedAt,
            ]
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
            createdAt: { $ref: '#/components/schemas/Timestamp' }
            updatedAt: { $ref: '#/components/schemas/Timestamp' }
    NotePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Note' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
