paths:
  /imports/contacts:
    post:
      operationId: importContacts
      tags: [imports]
      summary: Import contacts from CSV
      x-body-limit-mb: 50
      x-timeout-seconds: 600
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/CsvImportForm' }
      responses:
        '200':
          description: What was imported, or would be
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CsvImportReport' }
        default: { $ref: '#/components/responses/Problem' }
  /imports/products:
    post:
      operationId: importProducts
      tags: [imports]
      summary: Import products from CSV
      x-body-limit-mb: 50
      x-timeout-seconds: 600
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/CsvImportForm' }
      responses:
        '200':
          description: What was imported, or would be
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CsvImportReport' }
        default: { $ref: '#/components/responses/Problem' }
  /imports/documents:
    post:
      operationId: importDocuments
      tags: [imports]
      summary: Import a document file as drafts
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
                file:
                  description: JSON of the schema DocumentFile.
                  type: string
                  format: binary
      responses:
        '200':
          description: What was imported
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DocumentImportReport' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    CsvImportForm:
      type: object
      required: [file]
      properties:
        file:
          description: Up to 50 MB and 200,000 rows.
          type: string
          format: binary
        mapping:
          description: JSON of the schema ImportMapping. The default is the suggested mapping.
          type: string
        hasHeader:
          description: False if the file has no column headings.
          type: boolean
        updateExisting: { type: boolean }
        dryRun: { type: boolean }
    ImportMapping:
      description: One entry for each column, in the file's order.
      type: array
      items: { $ref: '#/components/schemas/ColumnMapping' }
    ColumnMapping:
      type: object
      required: [field]
      properties:
        field:
          description: A key of the report's fields, or "ignore".
          type: string
        decimalSeparator:
          description: Decides values such as 1,234.
          type: string
          pattern: '^[.,]?$'
    ImportColumn:
      type: object
      required: [header, field, samples]
      properties:
        header: { type: string }
        field: { type: string }
        samples:
          type: array
          items: { type: string }
        ambiguousValue:
          description: A value whose decimal separator the file doesn't determine.
          type: string
        decimalSeparator:
          description: The mapping's answer to ambiguousValue.
          type: string
    ImportField:
      type: object
      required: [key, label, isRepeatable]
      properties:
        key: { type: string }
        label: { type: string }
        isRepeatable:
          description: Whether several columns may map to the field.
          type: boolean
    SkippedRow:
      type: object
      required: [rowNumber, message]
      properties:
        rowNumber:
          description: As a spreadsheet numbers the row.
          type: integer
        message: { type: string }
    ImportPreviewRow:
      type: object
      required: [rowNumber, isUpdate, name, details]
      properties:
        rowNumber: { type: integer }
        isUpdate: { type: boolean }
        name: { type: string }
        details:
          type: array
          items: { type: string }
        sellPrice: { type: string }
    CsvImportReport:
      type: object
      required:
        [
          createdCount,
          updatedCount,
          skippedCount,
          skippedRows,
          createdSupplierCount,
          unpricedCount,
          columns,
          fields,
          previewRows,
        ]
      properties:
        createdCount: { type: integer }
        updatedCount: { type: integer }
        skippedCount: { type: integer }
        skippedRows:
          description: The first 10,000.
          type: array
          items: { $ref: '#/components/schemas/SkippedRow' }
        createdSupplierCount: { type: integer }
        unpricedCount:
          description: New products whose sales price is 0.
          type: integer
        mappingProblem:
          description: In a dry run, why an import with this mapping would be rejected.
          type: string
        columns:
          description: Can be sent back as the mapping.
          type: array
          items: { $ref: '#/components/schemas/ImportColumn' }
        fields:
          type: array
          items: { $ref: '#/components/schemas/ImportField' }
        previewRows:
          type: array
          items: { $ref: '#/components/schemas/ImportPreviewRow' }
    DocumentImportResult:
      type: object
      required: [label, draftId, notes]
      properties:
        label: { type: string }
        draftId:
          description: Null if the document was skipped.
          allOf: [{ $ref: '#/components/schemas/NullableUuid' }]
        notes:
          description: Why it was skipped, or what was not carried over.
          type: array
          items: { type: string }
    DocumentImportReport:
      type: object
      required: [createdCount, results]
      properties:
        createdCount: { type: integer }
        results:
          description: In the file's order.
          type: array
          items: { $ref: '#/components/schemas/DocumentImportResult' }
