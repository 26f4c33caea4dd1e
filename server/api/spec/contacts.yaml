paths:
  /contacts:
    get:
      operationId: listContacts
      tags: [contacts]
      summary: List contacts
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - name: role
          in: query
          schema: { $ref: '#/components/schemas/ContactRole' }
      responses:
        '200':
          description: One page of contacts
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ContactPage' }
        default: { $ref: '#/components/responses/Problem' }
  /contacts/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getContact
      tags: [contacts]
      summary: Read one contact
      responses:
        '200':
          description: The contact
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Contact' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: putContact
      tags: [contacts]
      summary: Create or replace one contact
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ContactInput' }
      responses:
        '200':
          description: The stored contact
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Contact' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteContact
      tags: [contacts]
      summary: Delete one contact
      parameters:
        - $ref: '#/components/parameters/ExpectedVersion'
        - $ref: '#/components/parameters/SeenCursor'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: Deleted
        default: { $ref: '#/components/responses/Problem' }
  /contacts/{id}/archive:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: archiveContact
      tags: [contacts]
      summary: Archive one contact
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The stored contact
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Contact' }
        default: { $ref: '#/components/responses/Problem' }
  /contacts/{id}/restore:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: restoreContact
      tags: [contacts]
      summary: Take one contact out of the archive
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The stored contact
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Contact' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ContactRole:
      type: string
      enum: [prospect, supplier, customer]
    Person:
      type: object
      properties:
        name: { $ref: '#/components/schemas/ShortText' }
        phone: { $ref: '#/components/schemas/ShortText' }
        email: { $ref: '#/components/schemas/ShortText' }
    AddressType:
      type: string
      enum: [billing, delivery, other]
    ContactAddress:
      type: object
      properties:
        type: { $ref: '#/components/schemas/AddressType' }
        street: { $ref: '#/components/schemas/ShortText' }
        zip: { $ref: '#/components/schemas/ShortText' }
        city: { $ref: '#/components/schemas/ShortText' }
        country: { $ref: '#/components/schemas/CountryCode' }
    ContactInput:
      type: object
      required: [version, name]
      properties:
        version: { $ref: '#/components/schemas/Version' }
        name: { $ref: '#/components/schemas/Name' }
        roles:
          type: array
          maxItems: 3
          items: { $ref: '#/components/schemas/ContactRole' }
        email: { $ref: '#/components/schemas/ShortText' }
        phone: { $ref: '#/components/schemas/ShortText' }
        persons:
          type: array
          maxItems: 100
          items: { $ref: '#/components/schemas/Person' }
        addresses:
          type: array
          maxItems: 100
          items: { $ref: '#/components/schemas/ContactAddress' }
        attributes: { $ref: '#/components/schemas/TextMap' }
        vatId: { $ref: '#/components/schemas/ShortText' }
        buyerReference: { $ref: '#/components/schemas/ShortText' }
        paymentTermDays:
          description: Null selects the company default.
          type: integer
          nullable: true
          x-go-type-skip-optional-pointer: false
          minimum: 0
          maximum: 365
        taxTreatment:
          description: Null selects the company default.
          allOf: [{ $ref: '#/components/schemas/NullableTaxTreatment' }]
    Contact:
      allOf:
        - $ref: '#/components/schemas/ContactInput'
        - type: object
          required:
            [
              version,
              name,
              roles,
              email,
              phone,
              persons,
              addresses,
              attributes,
              vatId,
              buyerReference,
              paymentTermDays,
              taxTreatment,
              id,
              companyId,
              createdAt,
              updatedAt,
              archivedAt,
            ]
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
            companyId: { $ref: '#/components/schemas/Uuid' }
            createdAt: { $ref: '#/components/schemas/Timestamp' }
            updatedAt: { $ref: '#/components/schemas/Timestamp' }
            archivedAt: { $ref: '#/components/schemas/NullableTimestamp' }
    ContactPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Contact' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
