paths:
  /price-lists:
    get:
      operationId: listPriceLists
      tags: [catalog]
      summary: List price lists
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
      responses:
        '200':
          description: One page of price lists
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PriceListPage' }
        default: { $ref: '#/components/responses/Problem' }
  /price-lists/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getPriceList
      tags: [catalog]
      summary: Read one price list
      responses:
        '200':
          description: The price list
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PriceList' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: putPriceList
      tags: [catalog]
      summary: Create or replace one price list
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PriceListInput' }
      responses:
        '200':
          description: The stored price list
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PriceList' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deletePriceList
      tags: [catalog]
      summary: Delete one price list
      parameters:
        - $ref: '#/components/parameters/ExpectedVersion'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: Deleted
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    PriceListEntry:
      type: object
      required: [productId, price]
      properties:
        productId: { $ref: '#/components/schemas/Uuid' }
        price:
          description: Net, per sellUnit.
          allOf: [{ $ref: '#/components/schemas/Decimal' }]
    PriceListInput:
      description: The IDs of contacts and products stay in a list after their deletion.
      type: object
      required: [version, name]
      properties:
        version: { $ref: '#/components/schemas/Version' }
        name: { $ref: '#/components/schemas/Name' }
        contactIds:
          type: array
          maxItems: 10000
          uniqueItems: true
          items: { $ref: '#/components/schemas/Uuid' }
        entries:
          description: At most one for each product.
          type: array
          maxItems: 10000
          items: { $ref: '#/components/schemas/PriceListEntry' }
    PriceList:
      allOf:
        - $ref: '#/components/schemas/PriceListInput'
        - type: object
          required:
            [version, name, contactIds, entries, id, createdAt, updatedAt]
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
            createdAt: { $ref: '#/components/schemas/Timestamp' }
            updatedAt: { $ref: '#/components/schemas/Timestamp' }
    PriceListPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/PriceList' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
