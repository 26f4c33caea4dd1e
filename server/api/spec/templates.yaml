paths:
  /templates:
    get:
      operationId: listTemplates
      tags: [templates]
      summary: List the company's own templates
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - name: docType
          in: query
          schema: { $ref: '#/components/schemas/TemplateType' }
      responses:
        '200':
          description: One page of templates
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TemplatePage' }
        default: { $ref: '#/components/responses/Problem' }
  /templates/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getTemplate
      tags: [templates]
      summary: Read one template
      responses:
        '200':
          description: The template
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Template' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: putTemplate
      tags: [templates]
      summary: Create or replace one template
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TemplateInput' }
      responses:
        '200':
          description: The stored template
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Template' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteTemplate
      tags: [templates]
      summary: Delete one template, which restores the built-in one
      parameters:
        - $ref: '#/components/parameters/ExpectedVersion'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: Deleted
        default: { $ref: '#/components/responses/Problem' }
  /template-types:
    get:
      operationId: listTemplateTypes
      tags: [templates]
      summary: Read the built-in template and the fields of every document and report type
      responses:
        '200':
          description: Templates and sample values in the company's locale
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TemplateTypeList' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    TemplateInput:
      description: An absent pageSize, header, blocks or footer is taken from the built-in template.
      type: object
      required: [version, docType]
      properties:
        version: { $ref: '#/components/schemas/Version' }
        docType: { $ref: '#/components/schemas/TemplateType' }
        name: { $ref: '#/components/schemas/ShortText' }
        isVariant:
          description: >-
            A variant prints only where its ID is named, as in a dunning level. Saving any other
            template makes it the default of its type and turns the previous default into a variant.
          type: boolean
        pageSize: { $ref: '#/components/schemas/PageSize' }
        header: { $ref: '#/components/schemas/TemplateBlocks' }
        blocks: { $ref: '#/components/schemas/TemplateBlocks' }
        footer: { $ref: '#/components/schemas/TemplateBlocks' }
    Template:
      allOf:
        - $ref: '#/components/schemas/TemplateInput'
        - type: object
          required:
            [
              version,
              docType,
              name,
              isVariant,
              pageSize,
              header,
              blocks,
              footer,
              id,
              createdAt,
              updatedAt,
            ]
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
            createdAt: { $ref: '#/components/schemas/Timestamp' }
            updatedAt: { $ref: '#/components/schemas/Timestamp' }
    TemplatePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Template' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    TemplateTypeList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/TemplateTypeDescription' }
    TemplateTypeDescription:
      description: The built-in template of a type and the fields that its templates can print.
      type: object
      required: [docType, isReport, pageSize, header, blocks, footer, fields]
      properties:
        docType: { $ref: '#/components/schemas/TemplateType' }
        isReport: { type: boolean }
        pageSize: { $ref: '#/components/schemas/PageSize' }
        header: { $ref: '#/components/schemas/TemplateBlocks' }
        blocks: { $ref: '#/components/schemas/TemplateBlocks' }
        footer: { $ref: '#/components/schemas/TemplateBlocks' }
        fields:
          type: array
          items: { $ref: '#/components/schemas/TemplateField' }
    TemplateField:
      type: object
      required: [path, label, group, kind, sampleValue]
      properties:
        path:
          {
            type: string,
            description: The name of the field in blocks and expressions.,
          }
        label: { type: string }
        group: { type: string, description: The section of the field picker. }
        kind:
          { type: string, enum: [text, money, number, percent, date, boolean] }
        sampleValue: { type: string, description: Formatted as it prints. }
