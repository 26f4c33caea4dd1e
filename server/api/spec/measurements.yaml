paths:
  /measurements:
    get:
      operationId: listMeasurements
      tags: [measurements]
      summary: List measurements
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - name: siteId
          in: query
          schema: { $ref: '#/components/schemas/Uuid' }
      responses:
        '200':
          description: One page of measurements
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MeasurementPage' }
        default: { $ref: '#/components/responses/Problem' }
  /measurements/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getMeasurement
      tags: [measurements]
      summary: Read one measurement
      responses:
        '200':
          description: The measurement
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Measurement' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: putMeasurement
      tags: [measurements]
      summary: Create or replace one measurement
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MeasurementInput' }
      responses:
        '200':
          description: The stored measurement
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Measurement' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteMeasurement
      tags: [measurements]
      summary: Delete one measurement
      parameters:
        - $ref: '#/components/parameters/ExpectedVersion'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: Deleted
        default: { $ref: '#/components/responses/Problem' }
  /sites/{id}/measurement-sheet:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getMeasurementSheet
      tags: [measurements]
      summary: Print the measurements of one site
      responses:
        '200':
          description: The measurement sheet
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    MeasurementShape:
      type: string
      enum: [rectangle, triangle, circle, trapezoid, cuboid, cylinder]
    MeasurementUnit:
      type: string
      enum: [m, m2, m3]
    MeasurementCalculation:
      description: The formula as it prints, with decimal points, such as "5.00 × 3.00". The server does not evaluate it.
      type: string
      maxLength: 300
    MeasurementDeductionRow:
      type: object
      required: [amount]
      properties:
        label: { $ref: '#/components/schemas/ShortText' }
        dims: { $ref: '#/components/schemas/MeasurementDims' }
        count: { $ref: '#/components/schemas/MeasurementCount' }
        calculation: { $ref: '#/components/schemas/MeasurementCalculation' }
        isIgnored:
          description: The opening is listed but too small to be deducted. Its amount is zero.
          type: boolean
        amount: { $ref: '#/components/schemas/Decimal' }
    MeasurementDims:
      description: Lengths in metres by name, and optionally a roof's pitch in degrees.
      type: object
      maxProperties: 20
      additionalProperties: { $ref: '#/components/schemas/Decimal' }
    MeasurementCount:
      description: How many times the shape occurs. Defaults to 1.
      type: integer
      minimum: 1
      maximum: 9999
    MeasurementInput:
      type: object
      required: [version, shape, dims]
      properties:
        version: { $ref: '#/components/schemas/Version' }
        siteId: { $ref: '#/components/schemas/NullableUuid' }
        label: { $ref: '#/components/schemas/ShortText' }
        shape: { $ref: '#/components/schemas/MeasurementShape' }
        resultType:
          description: Which of the shape's results the app calculated, such as area, walls or perimeter.
          type: string
          maxLength: 40
        dims: { $ref: '#/components/schemas/MeasurementDims' }
        count: { $ref: '#/components/schemas/MeasurementCount' }
        calculation: { $ref: '#/components/schemas/MeasurementCalculation' }
        grossResult:
          description: The value of calculation. If both are sent, result is this less deductions. Otherwise this is result plus deductions.
          allOf: [{ $ref: '#/components/schemas/Decimal' }]
        deductionRows:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/MeasurementDeductionRow' }
        deductions:
          description: Replaced by the sum of deductionRows, if there are any.
          allOf: [{ $ref: '#/components/schemas/Decimal' }]
        result:
          description: Without a calculation, the server computes a plain area or volume itself. Any other result is required.
          x-go-type-skip-optional-pointer: false
          allOf: [{ $ref: '#/components/schemas/Decimal' }]
        unit: { $ref: '#/components/schemas/MeasurementUnit' }
    Measurement:
      allOf:
        - $ref: '#/components/schemas/MeasurementInput'
        - type: object
          required:
            [
              version,
              siteId,
              label,
              shape,
              resultType,
              dims,
              count,
              calculation,
              grossResult,
              deductionRows,
              deductions,
              result,
              unit,
              id,
              createdAt,
              updatedAt,
            ]
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
            createdAt: { $ref: '#/components/schemas/Timestamp' }
            updatedAt: { $ref: '#/components/schemas/Timestamp' }
    MeasurementPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Measurement' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
