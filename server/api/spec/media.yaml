paths:
  /media:
    post:
      operationId: uploadMedia
      tags: [media]
      summary: Upload an image
      description: JPEG, PNG, GIF or WebP, up to 15 MB and 50 megapixels. An id is stored once.
      x-body-limit-mb: 15
      x-timeout-seconds: 600
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                id: { $ref: '#/components/schemas/Uuid' }
                file: { type: string, format: binary }
      responses:
        '200':
          description: The stored image
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MediaUpload' }
        default: { $ref: '#/components/responses/Problem' }
  /media/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getMedia
      tags: [media]
      summary: Read an image
      parameters:
        - name: size
          in: query
          schema: { $ref: '#/components/schemas/MediaSize' }
      responses:
        '200':
          description: The image
          content:
            image/*:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    MediaUpload:
      type: object
      required: [url]
      properties:
        url: { $ref: '#/components/schemas/MediaUrl' }
    MediaSize:
      type: string
      enum: [full, thumbnail]
