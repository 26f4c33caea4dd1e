paths:
  /products:
    get:
      operationId: listProducts
      tags: [catalog]
      summary: List products
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - name: kind
          in: query
          schema: { $ref: '#/components/schemas/ProductKind' }
      responses:
        '200':
          description: One page of products
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProductPage' }
        default: { $ref: '#/components/responses/Problem' }
  /products/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getProduct
      tags: [catalog]
      summary: Read one product
      responses:
        '200':
          description: The product
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Product' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: putProduct
      tags: [catalog]
      summary: Create or replace one product
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProductInput' }
      responses:
        '200':
          description: The stored product
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Product' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteProduct
      tags: [catalog]
      summary: Delete one product
      parameters:
        - $ref: '#/components/parameters/ExpectedVersion'
        - $ref: '#/components/parameters/SeenCursor'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: Deleted
        default: { $ref: '#/components/responses/Problem' }
  /products/{id}/archive:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: archiveProduct
      tags: [catalog]
      summary: Archive a product
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The stored product
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Product' }
        default: { $ref: '#/components/responses/Problem' }
  /products/{id}/restore:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: restoreProduct
      tags: [catalog]
      summary: Take a product out of the archive
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The stored product
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Product' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ProductKind:
      type: string
      enum: [material, service, labor, bundle]
    DiscountTier:
      type: object
      required: [minQty, percent]
      properties:
        minQty: { $ref: '#/components/schemas/Decimal' }
        percent: { $ref: '#/components/schemas/Percentage' }
    BundleItem:
      type: object
      required: [productId, qtyPerUnit]
      properties:
        productId: { $ref: '#/components/schemas/Uuid' }
        qtyPerUnit: { $ref: '#/components/schemas/Decimal' }
    ProductInput:
      type: object
      required: [version, name]
      properties:
        version: { $ref: '#/components/schemas/Version' }
        number:
          description: Unique within the company, ignoring letter case. The server assigns one when it is empty.
          type: string
          maxLength: 60
        kind: { $ref: '#/components/schemas/ProductKind' }
        name: { $ref: '#/components/schemas/Name' }
        description: { $ref: '#/components/schemas/LongText' }
        techData: { $ref: '#/components/schemas/TextMap' }
        buyPrice:
          description: Per buyUnit. Computed for a bundle with components.
          allOf: [{ $ref: '#/components/schemas/Decimal' }]
        buyUnit: { $ref: '#/components/schemas/Unit' }
        sellPrice:
          description: Per sellUnit. Computed for a bundle with components.
          allOf: [{ $ref: '#/components/schemas/Decimal' }]
        sellUnit: { $ref: '#/components/schemas/Unit' }
        unitFactor:
          description: Sell units per buy unit.
          allOf: [{ $ref: '#/components/schemas/Decimal' }]
        buyMin: { $ref: '#/components/schemas/Decimal' }
        buyMultiple:
          description: Zero disables rounding.
          allOf: [{ $ref: '#/components/schemas/Decimal' }]
        sellMin: { $ref: '#/components/schemas/Decimal' }
        sellMultiple:
          description: Zero disables rounding.
          allOf: [{ $ref: '#/components/schemas/Decimal' }]
        vatRate:
          description: Null selects the company default.
          allOf: [{ $ref: '#/components/schemas/NullablePercentage' }]
        supplierId: { $ref: '#/components/schemas/NullableUuid' }
        revenueAccountId: { $ref: '#/components/schemas/NullableUuid' }
        imageUrls:
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/MediaUrl' }
        discountTiers:
          type: array
          maxItems: 50
          items: { $ref: '#/components/schemas/DiscountTier' }
        bundleItems:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/BundleItem' }
    Product:
      allOf:
        - $ref: '#/components/schemas/ProductInput'
        - type: object
          required:
            [
              version,
              number,
              kind,
              name,
              description,
              techData,
              buyPrice,
              buyUnit,
              sellPrice,
              sellUnit,
              unitFactor,
              buyMin,
              buyMultiple,
              sellMin,
              sellMultiple,
              vatRate,
              supplierId,
              revenueAccountId,
              imageUrls,
              discountTiers,
              bundleItems,
              id,
              createdAt,
              updatedAt,
              archivedAt,
            ]
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
            createdAt: { $ref: '#/components/schemas/Timestamp' }
            updatedAt: { $ref: '#/components/schemas/Timestamp' }
            archivedAt: { $ref: '#/components/schemas/NullableTimestamp' }
    ProductPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Product' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
