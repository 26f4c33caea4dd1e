paths:
  /reports/project-accounting:
    get:
      operationId: getProjectAccounting
      tags: [reports]
      summary: Compare the revenue and costs of one order or one site
      parameters:
        - $ref: '#/components/parameters/ProjectOrderId'
        - $ref: '#/components/parameters/ProjectSiteId'
      responses:
        '200':
          description: The report
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProjectAccounting' }
        default: { $ref: '#/components/responses/Problem' }
  /reports/project-accounting/pdf:
    get:
      operationId: getProjectAccountingPdf
      tags: [reports]
      summary: Print the project accounting of one order or one site
      parameters:
        - $ref: '#/components/parameters/ProjectOrderId'
        - $ref: '#/components/parameters/ProjectSiteId'
      responses:
        '200':
          description: The PDF
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    ProjectOrderId:
      name: orderId
      in: query
      description: Exactly one of orderId and siteId is required.
      schema: { $ref: '#/components/schemas/Uuid' }
    ProjectSiteId:
      name: siteId
      in: query
      schema: { $ref: '#/components/schemas/Uuid' }
  schemas:
    HourlyCostSource:
      description: Whether hourlyCost averages the project's labor lines or the catalog's labor items.
      type: string
      enum: [positions, catalog, none]
    ProjectAccounting:
      description: Amounts exclude VAT, except paidTotal and balance. Only finalized documents count.
      type: object
      required:
        [
          quotedTotal,
          invoicedTotal,
          writtenOffTotal,
          paidTotal,
          balance,
          minutes,
          hourlyCost,
          hourlyCostSource,
          laborCost,
          materialCost,
          materialBillTotal,
          otherBillTotal,
          stockMaterialCost,
          costTotal,
          margin,
          marginPct,
          isSiteShared,
          documentIds,
          billIds,
        ]
      properties:
        quotedTotal: { $ref: '#/components/schemas/Amount' }
        invoicedTotal: { $ref: '#/components/schemas/Amount' }
        writtenOffTotal: { $ref: '#/components/schemas/Amount' }
        paidTotal: { $ref: '#/components/schemas/Amount' }
        balance: { $ref: '#/components/schemas/Amount' }
        minutes: { type: integer }
        hourlyCost: { $ref: '#/components/schemas/Amount' }
        hourlyCostSource: { $ref: '#/components/schemas/HourlyCostSource' }
        laborCost: { $ref: '#/components/schemas/Amount' }
        materialCost: { $ref: '#/components/schemas/Amount' }
        materialBillTotal: { $ref: '#/components/schemas/Amount' }
        otherBillTotal: { $ref: '#/components/schemas/Amount' }
        stockMaterialCost: { $ref: '#/components/schemas/Amount' }
        costTotal: { $ref: '#/components/schemas/Amount' }
        margin: { $ref: '#/components/schemas/Amount' }
        marginPct: { $ref: '#/components/schemas/NullableAmount' }
        isSiteShared:
          description: The order's site has other orders, so hours and bills that name only the site are left out.
          type: boolean
        documentIds:
          description: The documents behind quotedTotal and invoicedTotal, oldest first.
          type: array
          items: { $ref: '#/components/schemas/Uuid' }
        billIds:
          type: array
          items: { $ref: '#/components/schemas/Uuid' }
