paths:
  /company:
    get:
      operationId: getCompany
      tags: [company]
      summary: Read the company of the session
      responses:
        '200':
          description: The company
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Company' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: putCompany
      tags: [company]
      summary: Replace the company of the session
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CompanyInput' }
      responses:
        '200':
          description: The stored company
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Company' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ChartTemplate:
      type: string
      enum: [none, general, skr03, skr04]
    DunningLevel:
      type: object
      required: [level, days, fee]
      properties:
        level:
          type: integer
          minimum: 1
        days:
          description: Days after the due date.
          type: integer
          minimum: 0
          maximum: 999
        fee: { $ref: '#/components/schemas/Amount' }
        templateId: { $ref: '#/components/schemas/NullableUuid' }
    CompanyInput:
      type: object
      required: [version, name]
      properties:
        version: { $ref: '#/components/schemas/Version' }
        name:
          description: Empty until the company is saved for the first time.
          type: string
          maxLength: 200
        tagline: { $ref: '#/components/schemas/ShortText' }
        ownerName: { $ref: '#/components/schemas/ShortText' }
        taxId:
          description: VAT ID or tax number.
          allOf: [{ $ref: '#/components/schemas/ShortText' }]
        email: { $ref: '#/components/schemas/ShortText' }
        phone: { $ref: '#/components/schemas/ShortText' }
        website: { $ref: '#/components/schemas/ShortText' }
        address: { $ref: '#/components/schemas/Address' }
        bankName: { $ref: '#/components/schemas/ShortText' }
        iban: { $ref: '#/components/schemas/ShortText' }
        bic: { $ref: '#/components/schemas/ShortText' }
        bankAccountNumber: { $ref: '#/components/schemas/ShortText' }
        bankCode:
          description: Sort code or routing number.
          allOf: [{ $ref: '#/components/schemas/ShortText' }]
        currency:
          type: string
          pattern: '^[A-Z]{3}$'
        locale:
          description: Language, number format and date format of documents.
          type: string
          pattern: '^(en|de)-[A-Z]{2}$'
        timeZone:
          description: IANA name.
          allOf: [{ $ref: '#/components/schemas/ShortText' }]
        defaultVat:
          description: The first rate is the default.
          type: array
          minItems: 1
          maxItems: 20
          items: { $ref: '#/components/schemas/Percentage' }
        taxTreatment: { $ref: '#/components/schemas/TaxTreatment' }
        paymentTermDays:
          type: integer
          minimum: 0
          maximum: 365
          x-go-type-skip-optional-pointer: false
        offerValidityDays:
          type: integer
          minimum: 1
          maximum: 365
        logoUrl: { $ref: '#/components/schemas/NullableMediaUrl' }
        dunningLevels:
          type: array
          maxItems: 9
          items: { $ref: '#/components/schemas/DunningLevel' }
        units:
          type: array
          maxItems: 100
          items: { $ref: '#/components/schemas/Unit' }
        chartTemplate: { $ref: '#/components/schemas/ChartTemplate' }
        lockDate:
          description: Nothing posts on or before this date.
          allOf: [{ $ref: '#/components/schemas/NullableDate' }]
        datevAdviserNumber:
          type: integer
          minimum: 1001
          maximum: 9999999
          nullable: true
          x-go-type-skip-optional-pointer: false
        datevClientNumber:
          type: integer
          minimum: 1
          maximum: 99999
          nullable: true
          x-go-type-skip-optional-pointer: false
        ignoredOpeningArea:
          description: Openings up to this size in square metres are not deducted.
          allOf: [{ $ref: '#/components/schemas/Decimal' }]
    Company:
      allOf:
        - $ref: '#/components/schemas/CompanyInput'
        - type: object
          required:
            [
              version,
              name,
              tagline,
              ownerName,
              taxId,
              email,
              phone,
              website,
              address,
              bankName,
              iban,
              bic,
              bankAccountNumber,
              bankCode,
              currency,
              locale,
              timeZone,
              defaultVat,
              taxTreatment,
              paymentTermDays,
              offerValidityDays,
              logoUrl,
              dunningLevels,
              units,
              chartTemplate,
              lockDate,
              ignoredOpeningArea,
              id,
              createdAt,
              updatedAt,
              datevAdviserNumber,
              datevClientNumber,
              isSetupComplete,
              hasPostings,
            ]
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
            createdAt: { $ref: '#/components/schemas/Timestamp' }
            updatedAt: { $ref: '#/components/schemas/Timestamp' }
            hasPostings:
              description: True from the first journal entry on, when the currency is fixed.
              type: boolean
            isSetupComplete:
              type: boolean
