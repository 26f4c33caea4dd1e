paths:
  /time-entries:
    get:
      operationId: listTimeEntries
      tags: [time-entries]
      summary: List time entries, newest first
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/TimeEntryStartDate'
        - $ref: '#/components/parameters/TimeEntryEndDate'
        - $ref: '#/components/parameters/TimeEntrySiteId'
        - $ref: '#/components/parameters/TimeEntryWorker'
      responses:
        '200':
          description: One page of time entries
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeEntryPage' }
        default: { $ref: '#/components/responses/Problem' }
  /time-entries/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getTimeEntry
      tags: [time-entries]
      summary: Read one time entry
      responses:
        '200':
          description: The time entry
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeEntry' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: putTimeEntry
      tags: [time-entries]
      summary: Create or replace one time entry that is not billed
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TimeEntryInput' }
      responses:
        '200':
          description: The stored time entry
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeEntry' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteTimeEntry
      tags: [time-entries]
      summary: Delete one time entry that is not billed
      parameters:
        - $ref: '#/components/parameters/ExpectedVersion'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: Deleted
        default: { $ref: '#/components/responses/Problem' }
  /exports/time-entries:
    get:
      operationId: exportTimeEntries
      tags: [time-entries]
      summary: Export time entries for payroll, by worker and date
      parameters:
        - $ref: '#/components/parameters/TimeEntryStartDate'
        - $ref: '#/components/parameters/TimeEntryEndDate'
        - $ref: '#/components/parameters/TimeEntrySiteId'
        - $ref: '#/components/parameters/TimeEntryWorker'
      responses:
        '200':
          description: CSV with the language and separators of the company's locale
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    TimeEntryStartDate:
      name: startDate
      in: query
      schema: { $ref: '#/components/schemas/Date' }
    TimeEntryEndDate:
      name: endDate
      in: query
      description: Inclusive.
      schema: { $ref: '#/components/schemas/Date' }
    TimeEntrySiteId:
      name: siteId
      in: query
      schema: { $ref: '#/components/schemas/Uuid' }
    TimeEntryWorker:
      name: worker
      in: query
      schema: { $ref: '#/components/schemas/ShortText' }
  schemas:
    TimeOfDay:
      type: string
      pattern: '^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$'
      x-error-message: Enter a time from 00:00 to 24:00.
    TimeEntryInput:
      type: object
      required: [version, date, start, end]
      properties:
        version: { $ref: '#/components/schemas/Version' }
        siteId: { $ref: '#/components/schemas/NullableUuid' }
        date: { $ref: '#/components/schemas/Date' }
        start: { $ref: '#/components/schemas/TimeOfDay' }
        end: { $ref: '#/components/schemas/TimeOfDay' }
        breakMin: { type: integer, minimum: 0, maximum: 1440 }
        activity: { $ref: '#/components/schemas/ShortText' }
        worker: { $ref: '#/components/schemas/ShortText' }
        isNonBillable:
          description: The time is not charged by the hour, as on a fixed-price job.
          type: boolean
    TimeEntry:
      allOf:
        - $ref: '#/components/schemas/TimeEntryInput'
        - type: object
          required:
            [
              version,
              siteId,
              date,
              start,
              end,
              breakMin,
              activity,
              worker,
              isNonBillable,
              id,
              createdAt,
              updatedAt,
              minutes,
              documentId,
            ]
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
            createdAt: { $ref: '#/components/schemas/Timestamp' }
            updatedAt: { $ref: '#/components/schemas/Timestamp' }
            minutes:
              description: End minus start minus break.
              type: integer
            documentId:
              description: The final invoice that bills and locks the entry.
              nullable: true
              x-go-type-skip-optional-pointer: false
              allOf: [{ $ref: '#/components/schemas/NullableUuid' }]
    TimeEntryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/TimeEntry' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
