components:
  schemas:
    PreviewRequest:
      description: >-
        The data is a stored document, an unsaved one, or the sample of docType, in that order of
        precedence. Template fields that are absent come from the company's template.
      type: object
      properties:
        documentId: { $ref: '#/components/schemas/NullableUuid' }
        document:
          x-go-type-skip-optional-pointer: false
          allOf: [{ $ref: '#/components/schemas/DocumentInput' }]
        docType: { $ref: '#/components/schemas/TemplateType' }
        pageSize: { $ref: '#/components/schemas/PageSize' }
        header: { $ref: '#/components/schemas/TemplateBlocks' }
        blocks: { $ref: '#/components/schemas/TemplateBlocks' }
        footer: { $ref: '#/components/schemas/TemplateBlocks' }
    Preview:
      type: object
      x-go-type: drawing.Result
      x-go-type-import: { path: corbel/server/internal/drawing }
      required: [pages, warnings, conditions]
      properties:
        pages:
          type: array
          items: { $ref: '#/components/schemas/PreviewPage' }
        warnings:
          type: array
          items: { $ref: '#/components/schemas/PreviewWarning' }
        conditions:
          description: The outcome of each condition block that was evaluated.
          type: array
          items:
            type: object
            required: [blockId, isShown]
            properties:
              blockId: { type: string }
              isShown: { type: boolean }
        chart:
          description: The data that chart blocks draw. Absent if there is none.
          type: object
          required: [labels, series]
          properties:
            labels: { type: array, items: { type: string } }
            series:
              type: array
              items:
                type: object
                required: [name, values]
                properties:
                  name: { type: string }
                  values:
                    description: One decimal for each label.
                    type: array
                    items: { type: string }
    PreviewPage:
      description: Lengths are points from the top left corner.
      type: object
      x-go-type: drawing.Page
      x-go-type-import: { path: corbel/server/internal/drawing }
      required: [width, height, elements]
      properties:
        width: { type: number }
        height: { type: number }
        elements:
          type: array
          items: { $ref: '#/components/schemas/PageElement' }
    PageElement:
      description: A drawing primitive with its bounding box.
      type: object
      x-go-type: drawing.Element
      x-go-type-import: { path: corbel/server/internal/drawing }
      required: [kind, blockId, x, 'y', width, height]
      properties:
        kind: { type: string, enum: [text, rect, path, image] }
        blockId: { type: string }
        x: { type: number }
        'y': { type: number }
        width: { type: number }
        height: { type: number }
        text: { type: string }
        font: { type: string, description: PostScript name. }
        fontSize: { type: number }
        baseline:
          { type: number, description: Distance from y to the baseline. }
        fill: { $ref: '#/components/schemas/Color' }
        stroke: { $ref: '#/components/schemas/Color' }
        strokeWidth: { type: number }
        cornerRadius: { type: number }
        points:
          description: Pairs of coordinates relative to x and y. A path with a fill is closed.
          type: array
          items: { type: array, items: { type: number } }
        imageUrl: { $ref: '#/components/schemas/MediaUrl' }
    PreviewWarning:
      type: object
      x-go-type: drawing.Warning
      x-go-type-import: { path: corbel/server/internal/drawing }
      required: [blockId, code, message]
      properties:
        blockId: { type: string }
        code:
          type: string
          enum:
            - unknown_field
            - invalid_expression
            - missing_glyph
            - missing_image
            - missing_data
            - overflow
        message:
          {
            type: string,
            description: The cause in words that a user can read.,
          }
