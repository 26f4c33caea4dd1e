paths:
  /documents/{id}/e-invoice:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getEInvoice
      tags: [documents]
      summary: Read the EN 16931 XML of a final invoice or credit note
      description: If the document was finalized without required data, the answer is 422 e_invoice_incomplete.
      responses:
        '200':
          description: The Cross Industry Invoice. It never changes.
          headers:
            Content-Disposition:
              required: true
              schema: { type: string }
          content:
            application/xml:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
