paths:
  /sites:
    get:
      operationId: listSites
      tags: [sites]
      summary: List sites
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - name: contactId
          in: query
          schema: { $ref: '#/components/schemas/Uuid' }
      responses:
        '200':
          description: One page of sites
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SitePage' }
        default: { $ref: '#/components/responses/Problem' }
  /sites/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getSite
      tags: [sites]
      summary: Read one site
      responses:
        '200':
          description: The site
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Site' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: putSite
      tags: [sites]
      summary: Create or replace one site
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteInput' }
      responses:
        '200':
          description: The stored site
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Site' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteSite
      tags: [sites]
      summary: Delete one site
      parameters:
        - $ref: '#/components/parameters/ExpectedVersion'
        - $ref: '#/components/parameters/SeenCursor'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: Deleted
        default: { $ref: '#/components/responses/Problem' }
  /sites/{id}/archive:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: archiveSite
      tags: [sites]
      summary: Archive one site
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The stored site
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Site' }
        default: { $ref: '#/components/responses/Problem' }
  /sites/{id}/restore:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: restoreSite
      tags: [sites]
      summary: Take one site out of the archive
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The stored site
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Site' }
        default: { $ref: '#/components/responses/Problem' }
  /sites/{id}/photos:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: changeSitePhotos
      tags: [sites]
      summary: Add and remove photos
      description: Takes no version, so photos from several devices never conflict.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SitePhotoChange' }
      responses:
        '200':
          description: The stored site
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Site' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    SitePhotoUrls:
      type: array
      maxItems: 1000
      items: { $ref: '#/components/schemas/MediaUrl' }
    SitePhotoChange:
      type: object
      properties:
        added: { $ref: '#/components/schemas/SitePhotoUrls' }
        removed: { $ref: '#/components/schemas/SitePhotoUrls' }
    SiteInput:
      type: object
      required: [version, name]
      properties:
        version: { $ref: '#/components/schemas/Version' }
        contactId: { $ref: '#/components/schemas/NullableUuid' }
        name: { $ref: '#/components/schemas/Name' }
        address: { $ref: '#/components/schemas/Address' }
        lat:
          type: number
          format: double
          nullable: true
          x-go-type-skip-optional-pointer: false
          minimum: -90
          maximum: 90
        lng:
          type: number
          format: double
          nullable: true
          x-go-type-skip-optional-pointer: false
          minimum: -180
          maximum: 180
        photoUrls: { $ref: '#/components/schemas/SitePhotoUrls' }
    Site:
      allOf:
        - $ref: '#/components/schemas/SiteInput'
        - type: object
          required:
            [
              version,
              contactId,
              name,
              address,
              lat,
              lng,
              photoUrls,
              id,
              createdAt,
              updatedAt,
              archivedAt,
            ]
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
            createdAt: { $ref: '#/components/schemas/Timestamp' }
            updatedAt: { $ref: '#/components/schemas/Timestamp' }
            archivedAt: { $ref: '#/components/schemas/NullableTimestamp' }
    SitePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Site' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
