paths:
  /sessions:
    get:
      operationId: listSessions
      tags: [auth]
      summary: List the user's signed-in devices, most recently used first
      responses:
        '200':
          description: The sessions that have not expired
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionList' }
        default: { $ref: '#/components/responses/Problem' }
  /sessions/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    delete:
      operationId: revokeSession
      tags: [auth]
      summary: Revoke one of the user's sessions and close its sockets
      responses:
        '204':
          description: The user has no such session any more
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    SessionList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/DeviceSession' }
    DeviceSession:
      type: object
      required: [id, deviceName, createdAt, lastUsedAt, isCurrent]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        deviceName: { $ref: '#/components/schemas/ShortText' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        lastUsedAt: { $ref: '#/components/schemas/Timestamp' }
        isCurrent:
          description: True for the session of this request.
          type: boolean
