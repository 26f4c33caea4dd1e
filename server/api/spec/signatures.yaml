paths:
  /documents/{id}/signatures:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: createSignature
      tags: [documents]
      summary: Add a customer's signature to a final offer, hourly report, delivery note or repair order
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignatureInput' }
      responses:
        '200':
          description: The signature, which never changes. The same id is stored once.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Signature' }
        default: { $ref: '#/components/responses/Problem' }
  /documents/{id}/signatures/{signatureId}/pdf:
    parameters:
      - $ref: '#/components/parameters/RecordId'
      - $ref: '#/components/parameters/SignatureId'
    get:
      operationId: getSignedPdf
      tags: [documents]
      summary: Read the copy of a document that carries a signature
      responses:
        '200':
          description: The signed copy, which never changes
          headers:
            Content-Disposition:
              required: true
              schema: { type: string }
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /documents/{id}/signatures/{signatureId}/preview:
    parameters:
      - $ref: '#/components/parameters/RecordId'
      - $ref: '#/components/parameters/SignatureId'
    get:
      operationId: getSignedPreview
      tags: [documents]
      summary: Lay out the signed copy
      responses:
        '200':
          description: The pages
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Preview' }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    SignatureId:
      name: signatureId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Uuid' }
  schemas:
    SignatureInput:
      type: object
      required: [id, signerName, strokes]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        signerName: { $ref: '#/components/schemas/Name' }
        signedAt:
          description: When the customer signed. An absent or future time means now.
          allOf: [{ $ref: '#/components/schemas/Timestamp' }]
        strokes:
          description: Polylines of [x, y] points in any unit, with y growing downwards.
          x-go-type: '[][][2]float64'
          type: array
          minItems: 1
          maxItems: 200
          items:
            type: array
            minItems: 1
            maxItems: 10000
            items:
              type: array
              minItems: 2
              maxItems: 2
              items: { type: number, minimum: 0, maximum: 10000 }
    Signature:
      allOf:
        - $ref: '#/components/schemas/SignatureInput'
        - type: object
          required: [signedAt, documentId, version, createdAt, updatedAt]
          properties:
            documentId: { $ref: '#/components/schemas/Uuid' }
            version: { $ref: '#/components/schemas/Version' }
            createdAt: { $ref: '#/components/schemas/Timestamp' }
            updatedAt: { $ref: '#/components/schemas/Timestamp' }
