paths:
  /documents:
    get:
      operationId: listDocuments
      tags: [documents]
      summary: List documents
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - name: type
          in: query
          schema: { $ref: '#/components/schemas/DocumentType' }
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/DocumentStatus' }
        - name: contactId
          in: query
          x-go-type-skip-optional-pointer: false
          schema: { $ref: '#/components/schemas/Uuid' }
      responses:
        '200':
          description: One page of documents
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DocumentPage' }
        default: { $ref: '#/components/responses/Problem' }
  /documents/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getDocument
      tags: [documents]
      summary: Read one document
      responses:
        '200':
          description: The document
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: putDocument
      tags: [documents]
      summary: Create or replace one document
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DocumentInput' }
      responses:
        '200':
          description: The stored document
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteDocument
      tags: [documents]
      summary: Delete one document
      parameters:
        - $ref: '#/components/parameters/ExpectedVersion'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: Deleted
        default: { $ref: '#/components/responses/Problem' }
  /documents/{id}/finalize:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: finalizeDocument
      tags: [documents]
      summary: Number, post and lock a draft
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FinalizeRequest' }
      responses:
        '200':
          description: The final document; a repeated request returns the same number
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Problem' }
  /documents/{id}/pdf:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getDocumentPdf
      tags: [documents]
      summary: Read the PDF of a document
      responses:
        '200':
          description: The PDF. That of a final document never changes.
          headers:
            Content-Disposition:
              required: true
              schema: { type: string }
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /documents/{id}/send:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: sendDocument
      tags: [documents]
      summary: Mail the PDF of a final document
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SendRequest' }
      responses:
        '202':
          description: The mail is queued
        default: { $ref: '#/components/responses/Problem' }
  /documents/{id}/archive:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: archiveDocument
      tags: [documents]
      summary: Archive a document
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The stored document
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Problem' }
  /documents/{id}/restore:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: restoreDocument
      tags: [documents]
      summary: Take a document out of the archive
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The stored document
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Problem' }
  /documents/{id}/accept:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: acceptOffer
      tags: [documents]
      summary: Record that the customer accepted a final offer
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The stored document
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Problem' }
  /documents/{id}/decline:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: declineOffer
      tags: [documents]
      summary: Record that the customer declined a final offer
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The stored document
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Problem' }
  /documents/{id}/reopen:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: reopenOffer
      tags: [documents]
      summary: Withdraw the recorded decision on an offer
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The stored document
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Problem' }
  /documents/{id}/mail-text:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getDocumentMailText
      tags: [documents]
      summary: Read the subject and message that a send request defaults to
      responses:
        '200':
          description: The standard text in the company's language
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MailText' }
        default: { $ref: '#/components/responses/Problem' }
  /previews:
    post:
      operationId: createPreview
      tags: [documents]
      summary: Lay out a document as it would print; nothing is stored
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PreviewRequest' }
      responses:
        '200':
          description: The pages and their warnings
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Preview' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    DocumentType:
      type: string
      enum:
        [
          inquiry,
          offer,
          order,
          purchaseOrder,
          deliveryNote,
          invoice,
          partialInvoice,
          finalInvoice,
          creditNote,
          hourlyReport,
          repairOrder,
          reminder,
        ]
    DocumentStatus:
      type: string
      enum: [draft, final, sent, partlyPaid, paid, cancelled, archived]
    PriceMode:
      type: string
      enum: [net, gross]
    PositionKind:
      type: string
      enum: [title, lot, trade, item, text]
    DeliveryStatus:
      type: string
      enum: [queued, sent, failed]
    FinalizeRequest:
      type: object
      required: [version]
      properties:
        version: { $ref: '#/components/schemas/Version' }
        expectedGrossTotal:
          description: The total that the user confirmed. If the deductions now give another, the answer is 409 totals_changed.
          allOf: [{ $ref: '#/components/schemas/NullableAmount' }]
    MailText:
      type: object
      required: [subject, message]
      properties:
        subject: { type: string }
        message: { type: string }
    SendRequest:
      type: object
      required: [recipients]
      properties:
        recipients:
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/EmailAddress' }
        subject: { $ref: '#/components/schemas/ShortText' }
        message: { $ref: '#/components/schemas/LongText' }
        signatureId:
          description: Attaches the copy with this signature instead of the original.
          allOf: [{ $ref: '#/components/schemas/NullableUuid' }]
    PositionComponent:
      description: A bundle component as it was when the position was added, with nested bundles expanded.
      type: object
      required: [productId, qtyPerUnit]
      properties:
        productId: { $ref: '#/components/schemas/Uuid' }
        productNumber: { $ref: '#/components/schemas/ShortText' }
        productKind: { $ref: '#/components/schemas/ProductKind' }
        name: { $ref: '#/components/schemas/ShortText' }
        unit: { $ref: '#/components/schemas/Unit' }
        qtyPerUnit: { $ref: '#/components/schemas/Decimal' }
        unitPrice: { $ref: '#/components/schemas/Decimal' }
        unitCost: { $ref: '#/components/schemas/Decimal' }
    Position:
      type: object
      required: [id, kind]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        parentId:
          x-omitempty: false
          x-omitzero: false
          allOf: [{ $ref: '#/components/schemas/NullableUuid' }]
        sort:
          x-omitempty: false
          x-omitzero: false
          description: Order among the positions with the same parent.
          type: integer
        kind: { $ref: '#/components/schemas/PositionKind' }
        itemNumber:
          description: Prints in place of the outline number.
          allOf: [{ $ref: '#/components/schemas/ShortText' }]
        sourcePositionId:
          description: The item of the source document whose quantity this one bills or credits.
          allOf: [{ $ref: '#/components/schemas/NullableUuid' }]
        text:
          x-omitempty: false
          x-omitzero: false
          allOf: [{ $ref: '#/components/schemas/LongText' }]
        description: { $ref: '#/components/schemas/LongText' }
        productId: { $ref: '#/components/schemas/NullableUuid' }
        productNumber: { $ref: '#/components/schemas/ShortText' }
        productKind: { $ref: '#/components/schemas/ProductKind' }
        qty:
          x-omitempty: false
          x-omitzero: false
          allOf: [{ $ref: '#/components/schemas/Decimal' }]
        unit:
          x-omitempty: false
          x-omitzero: false
          allOf: [{ $ref: '#/components/schemas/Unit' }]
        unitPrice:
          x-omitempty: false
          x-omitzero: false
          allOf: [{ $ref: '#/components/schemas/Decimal' }]
        discountPct:
          x-omitempty: false
          x-omitzero: false
          allOf: [{ $ref: '#/components/schemas/Percentage' }]
        vatRate:
          description: Null selects the company default.
          allOf: [{ $ref: '#/components/schemas/NullablePercentage' }]
        isOptional:
          type: boolean
        isPriceManual:
          type: boolean
        isDiscountManual:
          type: boolean
        unitCost: { $ref: '#/components/schemas/Decimal' }
        unitLaborPrice:
          description: The part of unitPrice that is labor.
          allOf: [{ $ref: '#/components/schemas/Decimal' }]
        components:
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/PositionComponent' }
        timeEntryIds:
          type: array
          maxItems: 5000
          items: { $ref: '#/components/schemas/Uuid' }
        lineNet:
          x-omitempty: false
          x-omitzero: false
          description: Computed. For a group, the sum of its children.
          allOf: [{ $ref: '#/components/schemas/Amount' }]
    VatAmount:
      type: object
      required: [vatRate, net, vat]
      properties:
        vatRate: { $ref: '#/components/schemas/Percentage' }
        net: { $ref: '#/components/schemas/Amount' }
        vat: { $ref: '#/components/schemas/Amount' }
    Deduction:
      description: An earlier document whose amounts the totals leave out.
      type: object
      required: [documentId, number, vatBreakdown]
      properties:
        documentId: { $ref: '#/components/schemas/Uuid' }
        number: { type: string }
        vatBreakdown:
          description: For an invoice, its amounts less its credit notes.
          type: array
          items: { $ref: '#/components/schemas/VatAmount' }
    Delivery:
      type: object
      required: [id, recipients, status, failureMessage, queuedAt, completedAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        recipients:
          type: array
          items: { $ref: '#/components/schemas/EmailAddress' }
        status: { $ref: '#/components/schemas/DeliveryStatus' }
        failureMessage:
          description: Why the delivery failed, in words that a user can read.
          type: string
        queuedAt: { $ref: '#/components/schemas/Timestamp' }
        completedAt: { $ref: '#/components/schemas/NullableTimestamp' }
    DocumentInput:
      type: object
      required: [type]
      properties:
        version: { $ref: '#/components/schemas/Version' }
        type: { $ref: '#/components/schemas/DocumentType' }
        contactId:
          description: Required to finalize.
          allOf: [{ $ref: '#/components/schemas/NullableUuid' }]
        siteId: { $ref: '#/components/schemas/NullableUuid' }
        sourceDocId: { $ref: '#/components/schemas/NullableUuid' }
        tenderId:
          description: The imported GAEB tender that an offer answers. A copy may keep it.
          allOf: [{ $ref: '#/components/schemas/NullableUuid' }]
        date: { $ref: '#/components/schemas/Date' }
        dueDate:
          description: For an offer, the last day of its validity. For a purchase order, the delivery date.
          allOf: [{ $ref: '#/components/schemas/NullableDate' }]
        serviceStartDate: { $ref: '#/components/schemas/NullableDate' }
        serviceEndDate: { $ref: '#/components/schemas/NullableDate' }
        subject: { $ref: '#/components/schemas/ShortText' }
        introText: { $ref: '#/components/schemas/LongText' }
        closingText: { $ref: '#/components/schemas/LongText' }
        buyerReference: { $ref: '#/components/schemas/ShortText' }
        fault:
          description: For a repair order, what the customer reported.
          allOf: [{ $ref: '#/components/schemas/LongText' }]
        workDone: { $ref: '#/components/schemas/LongText' }
        isCancellation:
          description: >-
            Makes a credit note that repeats the amounts of its invoice deduct the earlier credit
            notes, so that it credits exactly the rest.
          type: boolean
        taxTreatment: { $ref: '#/components/schemas/TaxTreatment' }
        priceMode: { $ref: '#/components/schemas/PriceMode' }
        fixedPrice: { $ref: '#/components/schemas/NullableAmount' }
        positions:
          description: Flat. Absent from the items of a list.
          x-omitempty: false
          x-omitzero: true
          type: array
          maxItems: 20000
          items: { $ref: '#/components/schemas/Position' }
    Document:
      allOf:
        - $ref: '#/components/schemas/DocumentInput'
        - type: object
          required:
            [
              version,
              type,
              contactId,
              siteId,
              sourceDocId,
              tenderId,
              date,
              dueDate,
              serviceStartDate,
              serviceEndDate,
              subject,
              introText,
              closingText,
              buyerReference,
              fault,
              workDone,
              isCancellation,
              taxTreatment,
              priceMode,
              fixedPrice,
              id,
              createdAt,
              updatedAt,
              number,
              status,
              orderId,
              isOpening,
              itemCount,
              timeEntryIds,
              adjustmentNet,
              vatBreakdown,
              deductions,
              netTotal,
              vatTotal,
              grossTotal,
              paidTotal,
              creditedTotal,
              writtenOffTotal,
              feeTotal,
              balance,
              dunningLevel,
              finalizedAt,
              sentAt,
              acceptedAt,
              declinedAt,
              signedAt,
              cancelledAt,
              archivedAt,
              pdfUrl,
              deliveries,
            ]
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
            createdAt: { $ref: '#/components/schemas/Timestamp' }
            updatedAt: { $ref: '#/components/schemas/Timestamp' }
            number:
              type: string
              nullable: true
              x-go-type-skip-optional-pointer: false
            status: { $ref: '#/components/schemas/DocumentStatus' }
            orderId:
              description: The nearest order up the sourceDocId chain.
              allOf: [{ $ref: '#/components/schemas/NullableUuid' }]
            isOpening:
              description: An unpaid invoice carried over from earlier books. It has no PDF.
              type: boolean
            timeEntryIds:
              description: The distinct time entries of all positions.
              type: array
              items: { $ref: '#/components/schemas/Uuid' }
            itemCount:
              type: integer
            adjustmentNet: { $ref: '#/components/schemas/Amount' }
            vatBreakdown:
              description: The amounts of the positions, before deductions.
              type: array
              items: { $ref: '#/components/schemas/VatAmount' }
            deductions:
              type: array
              items: { $ref: '#/components/schemas/Deduction' }
            netTotal:
              description: Like vatTotal and grossTotal, what remains after the deductions.
              allOf: [{ $ref: '#/components/schemas/Amount' }]
            vatTotal: { $ref: '#/components/schemas/Amount' }
            grossTotal: { $ref: '#/components/schemas/Amount' }
            paidTotal: { $ref: '#/components/schemas/Amount' }
            creditedTotal: { $ref: '#/components/schemas/Amount' }
            writtenOffTotal: { $ref: '#/components/schemas/Amount' }
            feeTotal:
              description: Reminder fees, less those waived.
              allOf: [{ $ref: '#/components/schemas/Amount' }]
            balance: { $ref: '#/components/schemas/Amount' }
            dunningLevel:
              type: integer
            finalizedAt: { $ref: '#/components/schemas/NullableTimestamp' }
            sentAt: { $ref: '#/components/schemas/NullableTimestamp' }
            acceptedAt: { $ref: '#/components/schemas/NullableTimestamp' }
            declinedAt: { $ref: '#/components/schemas/NullableTimestamp' }
            signedAt: { $ref: '#/components/schemas/NullableTimestamp' }
            cancelledAt: { $ref: '#/components/schemas/NullableTimestamp' }
            archivedAt: { $ref: '#/components/schemas/NullableTimestamp' }
            pdfUrl:
              type: string
              nullable: true
              x-go-type-skip-optional-pointer: false
            deliveries:
              type: array
              items: { $ref: '#/components/schemas/Delivery' }
    DocumentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Document' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
