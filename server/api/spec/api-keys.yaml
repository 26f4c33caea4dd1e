paths:
  /api-keys:
    get:
      operationId: listApiKeys
      tags: [api-keys]
      summary: List the API keys, newest first
      responses:
        '200':
          description: Every key, without its secret
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApiKeyList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createApiKey
      tags: [api-keys]
      summary: Create an API key
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApiKeyInput' }
      responses:
        '200':
          description: The key with its secret, which no other response contains
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CreatedApiKey' }
        default: { $ref: '#/components/responses/Problem' }
  /api-keys/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    delete:
      operationId: revokeApiKey
      tags: [api-keys]
      summary: Revoke an API key
      responses:
        '204':
          description: Revoked
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ApiKeyInput:
      type: object
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/Name' }
    ApiKey:
      type: object
      required: [id, name, secretSuffix, createdAt, lastUsedAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { $ref: '#/components/schemas/Name' }
        secretSuffix: { type: string }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        lastUsedAt: { $ref: '#/components/schemas/NullableTimestamp' }
    CreatedApiKey:
      type: object
      required: [key, secret]
      properties:
        key: { $ref: '#/components/schemas/ApiKey' }
        secret:
          description: The bearer token.
          type: string
    ApiKeyList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ApiKey' }
