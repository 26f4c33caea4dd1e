paths:
  /documents/{id}/bill-of-quantities:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getBillOfQuantities
      tags: [documents]
      summary: Print the positions of a document as a bill of quantities
      parameters:
        - name: hasPrices
          in: query
          description: Without it, the price columns stay empty.
          schema: { type: boolean }
      responses:
        '200':
          description: The PDF
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /documents/{id}/bill-of-materials:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: printBillOfMaterials
      tags: [documents]
      summary: Print the material that a client has summed up for a document; nothing is stored
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [rows]
              properties:
                rows:
                  type: array
                  minItems: 1
                  maxItems: 20000
                  items: { $ref: '#/components/schemas/MaterialRow' }
      responses:
        '200':
          description: The PDF
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    MaterialRow:
      type: object
      required: [name, neededQty, purchaseQty]
      properties:
        productNumber: { $ref: '#/components/schemas/ShortText' }
        name: { $ref: '#/components/schemas/LongText' }
        supplierName: { $ref: '#/components/schemas/ShortText' }
        neededQty: { $ref: '#/components/schemas/Decimal' }
        neededUnit: { $ref: '#/components/schemas/Unit' }
        purchaseQty: { $ref: '#/components/schemas/Decimal' }
        purchaseUnit: { $ref: '#/components/schemas/Unit' }
