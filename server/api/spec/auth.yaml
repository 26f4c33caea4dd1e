paths:
  /auth/request:
    post:
      operationId: requestSignInCode
      tags: [auth]
      summary: Send a one-time code by e-mail
      x-body-limit-mb: 1
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '202':
          description: The mail is queued
        default: { $ref: '#/components/responses/Problem' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      tags: [auth]
      summary: Exchange a one-time code for a session token
      x-body-limit-mb: 1
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInVerification' }
      responses:
        '200':
          description: The new session
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/sign-out:
    post:
      operationId: revokeCurrentSession
      tags: [auth]
      summary: Revoke the session of this request
      responses:
        '204':
          description: Revoked
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
    SignInVerification:
      type: object
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        code:
          type: string
          pattern: '^[0-9]{6}$'
        deviceName: { $ref: '#/components/schemas/ShortText' }
    SignInResult:
      type: object
      required: [token, isNew, companyId]
      properties:
        token:
          type: string
        isNew:
          description: True until the company is saved for the first time.
          type: boolean
        companyId: { $ref: '#/components/schemas/Uuid' }
