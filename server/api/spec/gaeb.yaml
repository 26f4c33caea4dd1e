paths:
  /imports/gaeb:
    post:
      operationId: importTender
      tags: [gaeb]
      summary: Import a GAEB X83 bill of quantities as a draft offer
      x-body-limit-mb: 50
      x-timeout-seconds: 600
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '200':
          description: The new draft and what needs attention
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TenderImportReport' }
        default: { $ref: '#/components/responses/Problem' }
  /documents/{id}/gaeb:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: exportBid
      tags: [gaeb]
      summary: Export an imported offer, draft or final, as a GAEB X84 bid
      responses:
        '200':
          description: The X84 file
          headers:
            Content-Disposition:
              required: true
              schema: { type: string }
          content:
            application/xml:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /documents/{id}/gaeb/notices:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: listBidNotices
      tags: [gaeb]
      summary: List where an offer is incomplete or departs from its X83
      responses:
        '200':
          description: The notices
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/TenderNotice' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    TenderNotice:
      type: object
      required: [title, message, itemNumbers]
      properties:
        title: { type: string }
        message: { type: string }
        itemNumbers:
          description: Empty if the notice is about the whole file.
          type: array
          items: { type: string }
    TenderImportReport:
      type: object
      required: [documentId, subject, itemCount, groupCount, notices]
      properties:
        documentId: { $ref: '#/components/schemas/Uuid' }
        subject: { type: string }
        itemCount: { type: integer }
        groupCount: { type: integer }
        notices:
          type: array
          items: { $ref: '#/components/schemas/TenderNotice' }
