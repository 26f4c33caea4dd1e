paths:
  /number-ranges:
    get:
      operationId: listNumberRanges
      tags: [documents]
      summary: List number ranges
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
      responses:
        '200':
          description: One page of number ranges
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NumberRangePage' }
        default: { $ref: '#/components/responses/Problem' }
  /number-ranges/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getNumberRange
      tags: [documents]
      summary: Read one number range
      responses:
        '200':
          description: The number range
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NumberRange' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: putNumberRange
      tags: [documents]
      summary: Replace one number range
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NumberRangeInput' }
      responses:
        '200':
          description: The stored number range
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NumberRange' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    NumberRangeInput:
      type: object
      required: [version, prefix, width, nextValue]
      properties:
        version: { $ref: '#/components/schemas/Version' }
        prefix:
          type: string
          maxLength: 20
        includesYear:
          description: Puts the year of the document date and a hyphen after the prefix.
          type: boolean
        width:
          type: integer
          minimum: 1
          maximum: 9
        nextValue:
          type: integer
          minimum: 1
          maximum: 999999999
    NumberRange:
      allOf:
        - $ref: '#/components/schemas/NumberRangeInput'
        - type: object
          required:
            [
              version,
              prefix,
              includesYear,
              width,
              nextValue,
              id,
              createdAt,
              updatedAt,
              documentType,
            ]
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
            createdAt: { $ref: '#/components/schemas/Timestamp' }
            updatedAt: { $ref: '#/components/schemas/Timestamp' }
            documentType: { $ref: '#/components/schemas/DocumentType' }
    NumberRangePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/NumberRange' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
