paths:
  /sample-projects:
    get:
      operationId: listSampleProjects
      tags: [sample-projects]
      summary: List sample projects
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
      responses:
        '200':
          description: One page of sample projects
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SampleProjectPage' }
        default: { $ref: '#/components/responses/Problem' }
  /sample-projects/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getSampleProject
      tags: [sample-projects]
      summary: Read one sample project
      responses:
        '200':
          description: The sample project
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SampleProject' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: putSampleProject
      tags: [sample-projects]
      summary: Create or replace one sample project
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SampleProjectInput' }
      responses:
        '200':
          description: The stored sample project
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SampleProject' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteSampleProject
      tags: [sample-projects]
      summary: Delete one sample project
      parameters:
        - $ref: '#/components/parameters/ExpectedVersion'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: Deleted
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    SampleProjectInput:
      type: object
      required: [version, name]
      properties:
        version: { $ref: '#/components/schemas/Version' }
        name: { $ref: '#/components/schemas/Name' }
        positions:
          description: Flat, as in a document.
          type: array
          maxItems: 20000
          items: { $ref: '#/components/schemas/Position' }
    SampleProject:
      allOf:
        - $ref: '#/components/schemas/SampleProjectInput'
        - type: object
          required: [version, name, positions, id, createdAt, updatedAt]
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
            createdAt: { $ref: '#/components/schemas/Timestamp' }
            updatedAt: { $ref: '#/components/schemas/Timestamp' }
    SampleProjectPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/SampleProject' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
