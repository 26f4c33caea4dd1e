openapi: 3.0.3
info:
  title: Corbel API
  version: 1.0.0
  description: Every record belongs to the company of the session. Decimals are strings.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [system]
      summary: Report that the server accepts requests
      security: []
      responses:
        '200':
          description: The server accepts requests
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer }
  parameters:
    RecordId:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Uuid' }
    ExpectedVersion:
      name: version
      in: query
      required: true
      schema: { $ref: '#/components/schemas/Version' }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 500 }
    Cursor:
      name: cursor
      in: query
      schema: { type: string, maxLength: 2000 }
    SeenCursor:
      name: seenCursor
      in: query
      description: >-
        The client's cursor in the change feed. If a note, measurement or site of the record changed
        after it, the deletion fails with `stale_version`.
      schema: { type: string, maxLength: 2000 }
    Search:
      name: search
      in: query
      description: Words that must all occur, ignoring letter case, accents and order.
      schema: { type: string, maxLength: 200 }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A request that repeats the key of a successful one changes nothing and succeeds.
      schema: { type: string, maxLength: 100 }
  responses:
    Problem:
      description: The request failed
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/ProblemDetails' }
  schemas:
    ProblemDetails:
      type: object
      required: [status, title, code, detail]
      properties:
        status: { type: integer }
        title: { type: string }
        code:
          type: string
          description: Stable identifier of the cause, such as stale_version.
        detail:
          type: string
          description: The cause in words that a user can read.
        errors:
          type: array
          items: { $ref: '#/components/schemas/FieldError' }
    FieldError:
      type: object
      required: [field, message]
      properties:
        field: { type: string }
        message: { type: string }
    Uuid: { type: string, format: uuid }
    NullableUuid:
      {
        type: string,
        format: uuid,
        nullable: true,
        x-go-type-skip-optional-pointer: false,
      }
    Version:
      description: Zero to create a record, otherwise the version last read.
      type: integer
      minimum: 0
    NextCursor:
      { type: string, nullable: true, x-go-type-skip-optional-pointer: false }
    Timestamp: { type: string, format: date-time }
    NullableTimestamp:
      {
        type: string,
        format: date-time,
        nullable: true,
        x-go-type-skip-optional-pointer: false,
      }
    Date: &date
      type: string
      format: date
      x-error-message: Enter a valid date from 1900 on, such as 2027-03-15.
      x-go-type: civil.Date
      x-go-type-import: { path: corbel/server/internal/civil }
    NullableDate:
      { <<: *date, nullable: true, x-go-type-skip-optional-pointer: false }
    Decimal: &decimal
      type: string
      pattern: '^-?[0-9]{1,12}(\.[0-9]{1,4})?$'
      x-error-message: Enter a number with up to 12 digits and 4 decimals, such as "12.5".
      x-go-type: decimal.Decimal
      x-go-type-import: { path: github.com/shopspring/decimal }
    Amount: &amount
      <<: *decimal
      pattern: '^-?[0-9]{1,15}(\.[0-9]{1,2})?$'
      x-error-message: Enter an amount with up to 15 digits and 2 decimals, such as "12.50".
    NullableAmount:
      { <<: *amount, nullable: true, x-go-type-skip-optional-pointer: false }
    Percentage: &percentage
      <<: *decimal
      pattern: '^([0-9]{1,2}(\.[0-9]{1,4})?|100(\.0{1,4})?)$'
      x-error-message: Enter a percentage from "0" to "100".
    NullablePercentage:
      {
        <<: *percentage,
        nullable: true,
        x-go-type-skip-optional-pointer: false,
      }
    Name: { type: string, minLength: 1, maxLength: 200 }
    ShortText: { type: string, maxLength: 300 }
    LongText: { type: string, maxLength: 20000 }
    Unit: { type: string, maxLength: 20 }
    EmailAddress: { type: string, minLength: 3, maxLength: 254 }
    CountryCode: { type: string, pattern: '^([A-Z]{2})?$' }
    TextMap:
      type: object
      maxProperties: 200
      additionalProperties: { type: string, maxLength: 2000 }
    MediaUrl: &mediaUrl
      description: Path of an uploaded image, relative to the server URL.
      type: string
      pattern: '^/media/[0-9a-f-]{36}$'
    NullableMediaUrl:
      { <<: *mediaUrl, nullable: true, x-go-type-skip-optional-pointer: false }
    TaxTreatment:
      type: string
      enum: [standard, reverseCharge, exempt]
    NullableTaxTreatment:
      nullable: true
      x-go-type-skip-optional-pointer: false
      allOf: [{ $ref: '#/components/schemas/TaxTreatment' }]
    Address:
      type: object
      properties:
        street: { $ref: '#/components/schemas/ShortText' }
        zip: { $ref: '#/components/schemas/ShortText' }
        city: { $ref: '#/components/schemas/ShortText' }
        country: { $ref: '#/components/schemas/CountryCode' }
