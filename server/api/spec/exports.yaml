paths:
  /exports/contacts:
    get:
      operationId: exportContacts
      tags: [exports]
      summary: Export every contact
      responses:
        '200':
          description: CSV with the separators of the company's locale
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /exports/products:
    get:
      operationId: exportProducts
      tags: [exports]
      summary: Export every product
      responses:
        '200':
          description: CSV with the separators of the company's locale
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /exports/documents:
    get:
      operationId: exportDocuments
      tags: [exports]
      summary: Export documents with their positions and contacts
      x-timeout-seconds: 600
      parameters:
        - name: documentId
          in: query
          schema: { $ref: '#/components/schemas/Uuid' }
        - name: startDate
          in: query
          schema: { $ref: '#/components/schemas/Date' }
        - name: endDate
          in: query
          description: Inclusive.
          schema: { $ref: '#/components/schemas/Date' }
      responses:
        '200':
          description: The document file
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DocumentFile' }
        default: { $ref: '#/components/responses/Problem' }
  /exports/archive:
    get:
      operationId: exportArchive
      tags: [exports]
      summary: Export all records, PDFs and images
      x-timeout-seconds: 3600
      responses:
        '200':
          description: A ZIP file, streamed
          content:
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    DocumentFile:
      type: object
      required: [format, formatVersion, documents]
      properties:
        format:
          description: Always "corbel-documents".
          type: string
        formatVersion: { type: integer }
        currency:
          description: An import rejects any but the company's.
          type: string
        documents:
          type: array
          items: { $ref: '#/components/schemas/DocumentFileEntry' }
    DocumentFileEntry:
      description: An export holds every field of Document and Contact. An import reads these.
      type: object
      required: [document]
      properties:
        document: { $ref: '#/components/schemas/DocumentInput' }
        contact: { $ref: '#/components/schemas/ContactInput' }
