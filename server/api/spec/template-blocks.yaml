components:
  schemas:
    TemplateType:
      description: A document type or a report type.
      type: string
      x-go-type: string
      enum:
        - inquiry
        - offer
        - order
        - purchaseOrder
        - deliveryNote
        - invoice
        - partialInvoice
        - finalInvoice
        - creditNote
        - hourlyReport
        - repairOrder
        - reminder
        - measurementSheet
        - billOfQuantities
        - billOfMaterials
        - projectAccounting
        - profitAndLoss
        - balanceSheet
        - taxSummary
        - journal
        - accountLedger
    PageSize:
      type: string
      enum: [a4, letter]
      x-go-type: design.PageSize
      x-go-type-import: { path: corbel/server/internal/design }
    Color: { type: string, pattern: '^#[0-9A-Fa-f]{6}$' }
    TemplateBlocks:
      type: array
      maxItems: 200
      items: { $ref: '#/components/schemas/TemplateBlock' }
    TemplateBlock:
      type: object
      x-go-type: design.Block
      x-go-type-import: { path: corbel/server/internal/design }
      additionalProperties: false
      required: [type]
      properties:
        id:
          description: Repeated in the elements, warnings and conditions of a preview.
          type: string
          maxLength: 64
        type:
          type: string
          enum:
            - text
            - field
            - formula
            - image
            - table
            - totals
            - condition
            - line
            - box
            - chart
            - columns
            - spacer
            - pageBreak
            - signature
            - paymentQr
        name:
          description: Identifies the block in the designer and is never printed.
          type: string
          maxLength: 100
        text:
          description: For text. May contain expressions in double braces.
          type: string
          maxLength: 20000
        label:
          description: For field, formula and signature.
          type: string
          maxLength: 300
        field:
          description: For field. A path from the field catalog.
          type: string
          maxLength: 300
        expression:
          description: For formula and condition.
          type: string
          maxLength: 1000
        format:
          description: For a formula with a numeric result.
          type: string
          enum: [number, money, percent]
        imageUrl:
          description: For image. Absent for the company logo.
          allOf: [{ $ref: '#/components/schemas/MediaUrl' }]
        source:
          description: For table.
          type: string
          enum: [positions, timeEntries, deductions, reminder, report]
        columns:
          description: For a table of positions.
          type: array
          maxItems: 9
          items:
            type: object
            additionalProperties: false
            required: [key]
            properties:
              key:
                type: string
                enum:
                  - number
                  - productNumber
                  - text
                  - qty
                  - unit
                  - unitPrice
                  - discountPct
                  - vatRate
                  - lineNet
              label: { type: string, maxLength: 60 }
        hasGroupTotals:
          description: For a table of positions.
          type: boolean
        chartType: { type: string, enum: [bar, line, pie] }
        blocks:
          description: The content of a box or condition, or one block for each of the columns.
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/TemplateBlock' }
        elseBlocks:
          description: For a condition whose expression is false.
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/TemplateBlock' }
        style: { $ref: '#/components/schemas/BlockStyle' }
    BlockStyle:
      description: Lengths are points. Nested blocks inherit fontSize, weight, color and align.
      type: object
      x-go-type: design.Style
      x-go-type-import: { path: corbel/server/internal/design }
      additionalProperties: false
      properties:
        fontSize: { type: number, minimum: 5, maximum: 48 }
        weight: { type: string, enum: [regular, bold] }
        color: { $ref: '#/components/schemas/Color' }
        align: { type: string, enum: [left, center, right] }
        verticalAlign:
          description: For columns.
          type: string
          enum: [top, middle, bottom]
        accentColor:
          description: For the header of a table, the last row of totals and a chart's first series.
          allOf: [{ $ref: '#/components/schemas/Color' }]
        backgroundColor: { $ref: '#/components/schemas/Color' }
        borderColor: { $ref: '#/components/schemas/Color' }
        cornerRadius: { type: number, minimum: 0, maximum: 40 }
        padding: { type: number, minimum: 0, maximum: 40 }
        spaceBefore: { type: number, minimum: 0, maximum: 200 }
        spaceAfter: { type: number, minimum: 0, maximum: 200 }
        width:
          description: Absent for the available width, which columns share equally.
          type: number
          minimum: 0
          maximum: 600
        height:
          description: The height of an image, chart, spacer or line, or the least height of a box.
          type: number
          minimum: 0
          maximum: 300
        keepWithNext:
          description: Keeps the block on the same page as the start of the next one.
          type: boolean
