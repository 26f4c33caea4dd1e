# Code generated from spec/*.yaml by `npm run generate`. DO NOT EDIT.
components:
  parameters:
    Cursor:
      in: query
      name: cursor
      schema:
        maxLength: 2000
        type: string
    ExpectedVersion:
      in: query
      name: version
      required: true
      schema:
        $ref: '#/components/schemas/Version'
    IdempotencyKey:
      description: A request that repeats the key of a successful one changes nothing and succeeds.
      in: header
      name: Idempotency-Key
      schema:
        maxLength: 100
        type: string
    LedgerEndDate:
      description: Included in the period. Defaults to today.
      in: query
      name: endDate
      schema:
        $ref: '#/components/schemas/Date'
    LedgerStartDate:
      description: Defaults to 1 January of the year of endDate.
      in: query
      name: startDate
      schema:
        $ref: '#/components/schemas/Date'
    Limit:
      in: query
      name: limit
      schema:
        maximum: 500
        minimum: 1
        type: integer
    ProjectOrderId:
      description: Exactly one of orderId and siteId is required.
      in: query
      name: orderId
      schema:
        $ref: '#/components/schemas/Uuid'
    ProjectSiteId:
      in: query
      name: siteId
      schema:
        $ref: '#/components/schemas/Uuid'
    RecordId:
      in: path
      name: id
      required: true
      schema:
        $ref: '#/components/schemas/Uuid'
    Search:
      description: Words that must all occur, ignoring letter case, accents and order.
      in: query
      name: search
      schema:
        maxLength: 200
        type: string
    SeenCursor:
      description: The client's cursor in the change feed. If a note, measurement or site of the record changed after it, the deletion fails with `stale_version`.
      in: query
      name: seenCursor
      schema:
        maxLength: 2000
        type: string
    SignatureId:
      in: path
      name: signatureId
      required: true
      schema:
        $ref: '#/components/schemas/Uuid'
    TimeEntryEndDate:
      description: Inclusive.
      in: query
      name: endDate
      schema:
        $ref: '#/components/schemas/Date'
    TimeEntrySiteId:
      in: query
      name: siteId
      schema:
        $ref: '#/components/schemas/Uuid'
    TimeEntryStartDate:
      in: query
      name: startDate
      schema:
        $ref: '#/components/schemas/Date'
    TimeEntryWorker:
      in: query
      name: worker
      schema:
        $ref: '#/components/schemas/ShortText'
  responses:
    Problem:
      content:
        application/problem+json:
          schema:
            $ref: '#/components/schemas/ProblemDetails'
      description: The request failed
  schemas:
    Account:
      allOf:
        - $ref: '#/components/schemas/AccountInput'
        - properties:
            createdAt:
              $ref: '#/components/schemas/Timestamp'
            id:
              $ref: '#/components/schemas/Uuid'
            updatedAt:
              $ref: '#/components/schemas/Timestamp'
          required:
            - version
            - number
            - name
            - type
            - id
            - createdAt
            - updatedAt
          type: object
    AccountAmount:
      properties:
        accountId:
          $ref: '#/components/schemas/Uuid'
        amount:
          $ref: '#/components/schemas/Amount'
        name:
          type: string
        number:
          type: string
      required:
        - accountId
        - number
        - name
        - amount
      type: object
    AccountAssignment:
      allOf:
        - $ref: '#/components/schemas/AccountAssignmentInput'
        - properties:
            createdAt:
              $ref: '#/components/schemas/Timestamp'
            id:
              $ref: '#/components/schemas/Uuid'
            updatedAt:
              $ref: '#/components/schemas/Timestamp'
          required:
            - id
            - version
            - createdAt
            - updatedAt
            - role
            - vatRate
            - accountId
          type: object
    AccountAssignmentInput:
      properties:
        accountId:
          $ref: '#/components/schemas/Uuid'
        role:
          $ref: '#/components/schemas/PostingRole'
        vatRate:
          allOf:
            - $ref: '#/components/schemas/NullablePercentage'
          description: Null in the role's default, which covers every rate without an assignment.
        version:
          $ref: '#/components/schemas/Version'
      required:
        - version
        - role
        - accountId
      type: object
    AccountAssignmentPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/AccountAssignment'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    AccountInput:
      properties:
        name:
          $ref: '#/components/schemas/Name'
        number:
          maxLength: 20
          minLength: 1
          type: string
        type:
          $ref: '#/components/schemas/AccountType'
        version:
          $ref: '#/components/schemas/Version'
      required:
        - version
        - number
        - name
        - type
      type: object
    AccountPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Account'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    AccountType:
      enum:
        - asset
        - liability
        - equity
        - revenue
        - expense
        - tax
      type: string
    Address:
      properties:
        city:
          $ref: '#/components/schemas/ShortText'
        country:
          $ref: '#/components/schemas/CountryCode'
        street:
          $ref: '#/components/schemas/ShortText'
        zip:
          $ref: '#/components/schemas/ShortText'
      type: object
    AddressType:
      enum:
        - billing
        - delivery
        - other
      type: string
    Amount:
      pattern: ^-?[0-9]{1,15}(\.[0-9]{1,2})?$
      type: string
      x-error-message: Enter an amount with up to 15 digits and 2 decimals, such as "12.50".
      x-go-type: decimal.Decimal
      x-go-type-import:
        path: github.com/shopspring/decimal
    ApiKey:
      properties:
        createdAt:
          $ref: '#/components/schemas/Timestamp'
        id:
          $ref: '#/components/schemas/Uuid'
        lastUsedAt:
          $ref: '#/components/schemas/NullableTimestamp'
        name:
          $ref: '#/components/schemas/Name'
        secretSuffix:
          type: string
      required:
        - id
        - name
        - secretSuffix
        - createdAt
        - lastUsedAt
      type: object
    ApiKeyInput:
      properties:
        name:
          $ref: '#/components/schemas/Name'
      required:
        - name
      type: object
    ApiKeyList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/ApiKey'
          type: array
      required:
        - items
      type: object
    BalanceSheet:
      description: The tax accounts are assets if their sum is a debit, and liabilities otherwise.
      properties:
        assetRows:
          items:
            $ref: '#/components/schemas/AccountAmount'
          type: array
        assetTotal:
          $ref: '#/components/schemas/Amount'
        currentProfit:
          allOf:
            - $ref: '#/components/schemas/Amount'
          description: The profit from 1 January to date.
        date:
          $ref: '#/components/schemas/Date'
        equityRows:
          items:
            $ref: '#/components/schemas/AccountAmount'
          type: array
        equityTotal:
          allOf:
            - $ref: '#/components/schemas/Amount'
          description: The sum of equityRows, retainedProfit and currentProfit.
        liabilityRows:
          items:
            $ref: '#/components/schemas/AccountAmount'
          type: array
        liabilityTotal:
          $ref: '#/components/schemas/Amount'
        retainedProfit:
          allOf:
            - $ref: '#/components/schemas/Amount'
          description: The profit of earlier calendar years.
      required:
        - date
        - assetTotal
        - liabilityTotal
        - equityTotal
        - assetRows
        - liabilityRows
        - equityRows
        - retainedProfit
        - currentProfit
      type: object
    Bill:
      allOf:
        - $ref: '#/components/schemas/BillInput'
        - properties:
            balance:
              $ref: '#/components/schemas/Amount'
            createdAt:
              $ref: '#/components/schemas/Timestamp'
            grossTotal:
              $ref: '#/components/schemas/Amount'
            id:
              $ref: '#/components/schemas/Uuid'
            netTotal:
              $ref: '#/components/schemas/Amount'
            updatedAt:
              $ref: '#/components/schemas/Timestamp'
          required:
            - id
            - version
            - createdAt
            - updatedAt
            - date
            - dueDate
            - description
            - reference
            - contactId
            - siteId
            - purchaseOrderId
            - isReverseCharge
            - isOpeningBalance
            - lines
            - payments
            - receiptUrls
            - netTotal
            - grossTotal
            - balance
          type: object
    BillInput:
      properties:
        contactId:
          $ref: '#/components/schemas/NullableUuid'
        date:
          $ref: '#/components/schemas/Date'
        description:
          $ref: '#/components/schemas/Name'
        dueDate:
          $ref: '#/components/schemas/NullableDate'
        isOpeningBalance:
          description: Unpaid when the books were opened. It posts to opening balances, not to expenses.
          type: boolean
        isReverseCharge:
          description: The company owes the VAT to the tax office and pays the supplier the net.
          type: boolean
        lines:
          items:
            $ref: '#/components/schemas/BillLine'
          maxItems: 100
          minItems: 1
          type: array
        payments:
          items:
            $ref: '#/components/schemas/BillPayment'
          maxItems: 100
          type: array
        purchaseOrderId:
          $ref: '#/components/schemas/NullableUuid'
        receiptUrls:
          items:
            $ref: '#/components/schemas/MediaUrl'
          maxItems: 10
          type: array
        reference:
          allOf:
            - $ref: '#/components/schemas/ShortText'
          description: The supplier's invoice or receipt number.
        siteId:
          $ref: '#/components/schemas/NullableUuid'
        version:
          $ref: '#/components/schemas/Version'
      required:
        - version
        - date
        - description
        - lines
      type: object
    BillLine:
      description: The amounts as the supplier states them. Both are negative on a supplier's credit.
      properties:
        accountId:
          allOf:
            - $ref: '#/components/schemas/NullableUuid'
          description: An expense or asset account. Null selects the account assigned to the expense role.
        net:
          $ref: '#/components/schemas/Amount'
        vat:
          allOf:
            - $ref: '#/components/schemas/Amount'
          x-omitempty: false
          x-omitzero: false
        vatRate:
          allOf:
            - $ref: '#/components/schemas/Percentage'
          x-omitempty: false
          x-omitzero: false
      required:
        - net
      type: object
    BillPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Bill'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    BillPayment:
      properties:
        amount:
          allOf:
            - $ref: '#/components/schemas/Amount'
          description: Negative for a refund from the supplier.
        date:
          $ref: '#/components/schemas/Date'
        id:
          $ref: '#/components/schemas/Uuid'
        isCashDiscount:
          description: The amount was deducted, not paid. It lowers the cost and the VAT of each line.
          type: boolean
        method:
          $ref: '#/components/schemas/PaymentMethod'
        note:
          $ref: '#/components/schemas/ShortText'
      required:
        - id
        - date
        - amount
        - method
      type: object
    BlockStyle:
      additionalProperties: false
      description: Lengths are points. Nested blocks inherit fontSize, weight, color and align.
      properties:
        accentColor:
          allOf:
            - $ref: '#/components/schemas/Color'
          description: For the header of a table, the last row of totals and a chart's first series.
        align:
          enum:
            - left
            - center
            - right
          type: string
        backgroundColor:
          $ref: '#/components/schemas/Color'
        borderColor:
          $ref: '#/components/schemas/Color'
        color:
          $ref: '#/components/schemas/Color'
        cornerRadius:
          maximum: 40
          minimum: 0
          type: number
        fontSize:
          maximum: 48
          minimum: 5
          type: number
        height:
          description: The height of an image, chart, spacer or line, or the least height of a box.
          maximum: 300
          minimum: 0
          type: number
        keepWithNext:
          description: Keeps the block on the same page as the start of the next one.
          type: boolean
        padding:
          maximum: 40
          minimum: 0
          type: number
        spaceAfter:
          maximum: 200
          minimum: 0
          type: number
        spaceBefore:
          maximum: 200
          minimum: 0
          type: number
        verticalAlign:
          description: For columns.
          enum:
            - top
            - middle
            - bottom
          type: string
        weight:
          enum:
            - regular
            - bold
          type: string
        width:
          description: Absent for the available width, which columns share equally.
          maximum: 600
          minimum: 0
          type: number
      type: object
      x-go-type: design.Style
      x-go-type-import:
        path: corbel/server/internal/design
    BundleItem:
      properties:
        productId:
          $ref: '#/components/schemas/Uuid'
        qtyPerUnit:
          $ref: '#/components/schemas/Decimal'
      required:
        - productId
        - qtyPerUnit
      type: object
    Change:
      properties:
        entityType:
          description: The schema name of the record in lower camel case.
          type: string
        id:
          $ref: '#/components/schemas/Uuid'
        isDeleted:
          type: boolean
        record:
          nullable: true
          type: object
          x-go-type: any
      required:
        - entityType
        - id
        - isDeleted
        - record
      type: object
    ChangePage:
      properties:
        changes:
          items:
            $ref: '#/components/schemas/Change'
          type: array
        hasMore:
          type: boolean
        nextCursor:
          type: string
        remainingCount:
          description: Number of changes after this page.
          type: integer
      required:
        - changes
        - nextCursor
        - hasMore
        - remainingCount
      type: object
    ChartTemplate:
      enum:
        - none
        - general
        - skr03
        - skr04
      type: string
    Color:
      pattern: ^#[0-9A-Fa-f]{6}$
      type: string
    ColumnMapping:
      properties:
        decimalSeparator:
          description: Decides values such as 1,234.
          pattern: ^[.,]?$
          type: string
        field:
          description: A key of the report's fields, or "ignore".
          type: string
      required:
        - field
      type: object
    Company:
      allOf:
        - $ref: '#/components/schemas/CompanyInput'
        - properties:
            createdAt:
              $ref: '#/components/schemas/Timestamp'
            hasPostings:
              description: True from the first journal entry on, when the currency is fixed.
              type: boolean
            id:
              $ref: '#/components/schemas/Uuid'
            isSetupComplete:
              type: boolean
            updatedAt:
              $ref: '#/components/schemas/Timestamp'
          required:
            - version
            - name
            - tagline
            - ownerName
            - taxId
            - email
            - phone
            - website
            - address
            - bankName
            - iban
            - bic
            - bankAccountNumber
            - bankCode
            - currency
            - locale
            - timeZone
            - defaultVat
            - taxTreatment
            - paymentTermDays
            - offerValidityDays
            - logoUrl
            - dunningLevels
            - units
            - chartTemplate
            - lockDate
            - ignoredOpeningArea
            - id
            - createdAt
            - updatedAt
            - datevAdviserNumber
            - datevClientNumber
            - isSetupComplete
            - hasPostings
          type: object
    CompanyInput:
      properties:
        address:
          $ref: '#/components/schemas/Address'
        bankAccountNumber:
          $ref: '#/components/schemas/ShortText'
        bankCode:
          allOf:
            - $ref: '#/components/schemas/ShortText'
          description: Sort code or routing number.
        bankName:
          $ref: '#/components/schemas/ShortText'
        bic:
          $ref: '#/components/schemas/ShortText'
        chartTemplate:
          $ref: '#/components/schemas/ChartTemplate'
        currency:
          pattern: ^[A-Z]{3}$
          type: string
        datevAdviserNumber:
          maximum: 9999999
          minimum: 1001
          nullable: true
          type: integer
          x-go-type-skip-optional-pointer: false
        datevClientNumber:
          maximum: 99999
          minimum: 1
          nullable: true
          type: integer
          x-go-type-skip-optional-pointer: false
        defaultVat:
          description: The first rate is the default.
          items:
            $ref: '#/components/schemas/Percentage'
          maxItems: 20
          minItems: 1
          type: array
        dunningLevels:
          items:
            $ref: '#/components/schemas/DunningLevel'
          maxItems: 9
          type: array
        email:
          $ref: '#/components/schemas/ShortText'
        iban:
          $ref: '#/components/schemas/ShortText'
        ignoredOpeningArea:
          allOf:
            - $ref: '#/components/schemas/Decimal'
          description: Openings up to this size in square metres are not deducted.
        locale:
          description: Language, number format and date format of documents.
          pattern: ^(en|de)-[A-Z]{2}$
          type: string
        lockDate:
          allOf:
            - $ref: '#/components/schemas/NullableDate'
          description: Nothing posts on or before this date.
        logoUrl:
          $ref: '#/components/schemas/NullableMediaUrl'
        name:
          description: Empty until the company is saved for the first time.
          maxLength: 200
          type: string
        offerValidityDays:
          maximum: 365
          minimum: 1
          type: integer
        ownerName:
          $ref: '#/components/schemas/ShortText'
        paymentTermDays:
          maximum: 365
          minimum: 0
          type: integer
          x-go-type-skip-optional-pointer: false
        phone:
          $ref: '#/components/schemas/ShortText'
        tagline:
          $ref: '#/components/schemas/ShortText'
        taxId:
          allOf:
            - $ref: '#/components/schemas/ShortText'
          description: VAT ID or tax number.
        taxTreatment:
          $ref: '#/components/schemas/TaxTreatment'
        timeZone:
          allOf:
            - $ref: '#/components/schemas/ShortText'
          description: IANA name.
        units:
          items:
            $ref: '#/components/schemas/Unit'
          maxItems: 100
          type: array
        version:
          $ref: '#/components/schemas/Version'
        website:
          $ref: '#/components/schemas/ShortText'
      required:
        - version
        - name
      type: object
    Contact:
      allOf:
        - $ref: '#/components/schemas/ContactInput'
        - properties:
            archivedAt:
              $ref: '#/components/schemas/NullableTimestamp'
            companyId:
              $ref: '#/components/schemas/Uuid'
            createdAt:
              $ref: '#/components/schemas/Timestamp'
            id:
              $ref: '#/components/schemas/Uuid'
            updatedAt:
              $ref: '#/components/schemas/Timestamp'
          required:
            - version
            - name
            - roles
            - email
            - phone
            - persons
            - addresses
            - attributes
            - vatId
            - buyerReference
            - paymentTermDays
            - taxTreatment
            - id
            - companyId
            - createdAt
            - updatedAt
            - archivedAt
          type: object
    ContactAddress:
      properties:
        city:
          $ref: '#/components/schemas/ShortText'
        country:
          $ref: '#/components/schemas/CountryCode'
        street:
          $ref: '#/components/schemas/ShortText'
        type:
          $ref: '#/components/schemas/AddressType'
        zip:
          $ref: '#/components/schemas/ShortText'
      type: object
    ContactInput:
      properties:
        addresses:
          items:
            $ref: '#/components/schemas/ContactAddress'
          maxItems: 100
          type: array
        attributes:
          $ref: '#/components/schemas/TextMap'
        buyerReference:
          $ref: '#/components/schemas/ShortText'
        email:
          $ref: '#/components/schemas/ShortText'
        name:
          $ref: '#/components/schemas/Name'
        paymentTermDays:
          description: Null selects the company default.
          maximum: 365
          minimum: 0
          nullable: true
          type: integer
          x-go-type-skip-optional-pointer: false
        persons:
          items:
            $ref: '#/components/schemas/Person'
          maxItems: 100
          type: array
        phone:
          $ref: '#/components/schemas/ShortText'
        roles:
          items:
            $ref: '#/components/schemas/ContactRole'
          maxItems: 3
          type: array
        taxTreatment:
          allOf:
            - $ref: '#/components/schemas/NullableTaxTreatment'
          description: Null selects the company default.
        vatId:
          $ref: '#/components/schemas/ShortText'
        version:
          $ref: '#/components/schemas/Version'
      required:
        - version
        - name
      type: object
    ContactPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Contact'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    ContactRole:
      enum:
        - prospect
        - supplier
        - customer
      type: string
    CountryCode:
      pattern: ^([A-Z]{2})?$
      type: string
    CreatedApiKey:
      properties:
        key:
          $ref: '#/components/schemas/ApiKey'
        secret:
          description: The bearer token.
          type: string
      required:
        - key
        - secret
      type: object
    CsvImportForm:
      properties:
        dryRun:
          type: boolean
        file:
          description: Up to 50 MB and 200,000 rows.
          format: binary
          type: string
        hasHeader:
          description: False if the file has no column headings.
          type: boolean
        mapping:
          description: JSON of the schema ImportMapping. The default is the suggested mapping.
          type: string
        updateExisting:
          type: boolean
      required:
        - file
      type: object
    CsvImportReport:
      properties:
        columns:
          description: Can be sent back as the mapping.
          items:
            $ref: '#/components/schemas/ImportColumn'
          type: array
        createdCount:
          type: integer
        createdSupplierCount:
          type: integer
        fields:
          items:
            $ref: '#/components/schemas/ImportField'
          type: array
        mappingProblem:
          description: In a dry run, why an import with this mapping would be rejected.
          type: string
        previewRows:
          items:
            $ref: '#/components/schemas/ImportPreviewRow'
          type: array
        skippedCount:
          type: integer
        skippedRows:
          description: The first 10,000.
          items:
            $ref: '#/components/schemas/SkippedRow'
          type: array
        unpricedCount:
          description: New products whose sales price is 0.
          type: integer
        updatedCount:
          type: integer
      required:
        - createdCount
        - updatedCount
        - skippedCount
        - skippedRows
        - createdSupplierCount
        - unpricedCount
        - columns
        - fields
        - previewRows
      type: object
    Date:
      format: date
      type: string
      x-error-message: Enter a valid date from 1900 on, such as 2027-03-15.
      x-go-type: civil.Date
      x-go-type-import:
        path: corbel/server/internal/civil
    Decimal:
      pattern: ^-?[0-9]{1,12}(\.[0-9]{1,4})?$
      type: string
      x-error-message: Enter a number with up to 12 digits and 4 decimals, such as "12.5".
      x-go-type: decimal.Decimal
      x-go-type-import:
        path: github.com/shopspring/decimal
    Deduction:
      description: An earlier document whose amounts the totals leave out.
      properties:
        documentId:
          $ref: '#/components/schemas/Uuid'
        number:
          type: string
        vatBreakdown:
          description: For an invoice, its amounts less its credit notes.
          items:
            $ref: '#/components/schemas/VatAmount'
          type: array
      required:
        - documentId
        - number
        - vatBreakdown
      type: object
    Delivery:
      properties:
        completedAt:
          $ref: '#/components/schemas/NullableTimestamp'
        failureMessage:
          description: Why the delivery failed, in words that a user can read.
          type: string
        id:
          $ref: '#/components/schemas/Uuid'
        queuedAt:
          $ref: '#/components/schemas/Timestamp'
        recipients:
          items:
            $ref: '#/components/schemas/EmailAddress'
          type: array
        status:
          $ref: '#/components/schemas/DeliveryStatus'
      required:
        - id
        - recipients
        - status
        - failureMessage
        - queuedAt
        - completedAt
      type: object
    DeliveryStatus:
      enum:
        - queued
        - sent
        - failed
      type: string
    DeviceSession:
      properties:
        createdAt:
          $ref: '#/components/schemas/Timestamp'
        deviceName:
          $ref: '#/components/schemas/ShortText'
        id:
          $ref: '#/components/schemas/Uuid'
        isCurrent:
          description: True for the session of this request.
          type: boolean
        lastUsedAt:
          $ref: '#/components/schemas/Timestamp'
      required:
        - id
        - deviceName
        - createdAt
        - lastUsedAt
        - isCurrent
      type: object
    DiscountTier:
      properties:
        minQty:
          $ref: '#/components/schemas/Decimal'
        percent:
          $ref: '#/components/schemas/Percentage'
      required:
        - minQty
        - percent
      type: object
    Document:
      allOf:
        - $ref: '#/components/schemas/DocumentInput'
        - properties:
            acceptedAt:
              $ref: '#/components/schemas/NullableTimestamp'
            adjustmentNet:
              $ref: '#/components/schemas/Amount'
            archivedAt:
              $ref: '#/components/schemas/NullableTimestamp'
            balance:
              $ref: '#/components/schemas/Amount'
            cancelledAt:
              $ref: '#/components/schemas/NullableTimestamp'
            createdAt:
              $ref: '#/components/schemas/Timestamp'
            creditedTotal:
              $ref: '#/components/schemas/Amount'
            declinedAt:
              $ref: '#/components/schemas/NullableTimestamp'
            deductions:
              items:
                $ref: '#/components/schemas/Deduction'
              type: array
            deliveries:
              items:
                $ref: '#/components/schemas/Delivery'
              type: array
            dunningLevel:
              type: integer
            feeTotal:
              allOf:
                - $ref: '#/components/schemas/Amount'
              description: Reminder fees, less those waived.
            finalizedAt:
              $ref: '#/components/schemas/NullableTimestamp'
            grossTotal:
              $ref: '#/components/schemas/Amount'
            id:
              $ref: '#/components/schemas/Uuid'
            isOpening:
              description: An unpaid invoice carried over from earlier books. It has no PDF.
              type: boolean
            itemCount:
              type: integer
            netTotal:
              allOf:
                - $ref: '#/components/schemas/Amount'
              description: Like vatTotal and grossTotal, what remains after the deductions.
            number:
              nullable: true
              type: string
              x-go-type-skip-optional-pointer: false
            orderId:
              allOf:
                - $ref: '#/components/schemas/NullableUuid'
              description: The nearest order up the sourceDocId chain.
            paidTotal:
              $ref: '#/components/schemas/Amount'
            pdfUrl:
              nullable: true
              type: string
              x-go-type-skip-optional-pointer: false
            sentAt:
              $ref: '#/components/schemas/NullableTimestamp'
            signedAt:
              $ref: '#/components/schemas/NullableTimestamp'
            status:
              $ref: '#/components/schemas/DocumentStatus'
            timeEntryIds:
              description: The distinct time entries of all positions.
              items:
                $ref: '#/components/schemas/Uuid'
              type: array
            updatedAt:
              $ref: '#/components/schemas/Timestamp'
            vatBreakdown:
              description: The amounts of the positions, before deductions.
              items:
                $ref: '#/components/schemas/VatAmount'
              type: array
            vatTotal:
              $ref: '#/components/schemas/Amount'
            writtenOffTotal:
              $ref: '#/components/schemas/Amount'
          required:
            - version
            - type
            - contactId
            - siteId
            - sourceDocId
            - tenderId
            - date
            - dueDate
            - serviceStartDate
            - serviceEndDate
            - subject
            - introText
            - closingText
            - buyerReference
            - fault
            - workDone
            - isCancellation
            - taxTreatment
            - priceMode
            - fixedPrice
            - id
            - createdAt
            - updatedAt
            - number
            - status
            - orderId
            - isOpening
            - itemCount
            - timeEntryIds
            - adjustmentNet
            - vatBreakdown
            - deductions
            - netTotal
            - vatTotal
            - grossTotal
            - paidTotal
            - creditedTotal
            - writtenOffTotal
            - feeTotal
            - balance
            - dunningLevel
            - finalizedAt
            - sentAt
            - acceptedAt
            - declinedAt
            - signedAt
            - cancelledAt
            - archivedAt
            - pdfUrl
            - deliveries
          type: object
    DocumentFile:
      properties:
        currency:
          description: An import rejects any but the company's.
          type: string
        documents:
          items:
            $ref: '#/components/schemas/DocumentFileEntry'
          type: array
        format:
          description: Always "corbel-documents".
          type: string
        formatVersion:
          type: integer
      required:
        - format
        - formatVersion
        - documents
      type: object
    DocumentFileEntry:
      description: An export holds every field of Document and Contact. An import reads these.
      properties:
        contact:
          $ref: '#/components/schemas/ContactInput'
        document:
          $ref: '#/components/schemas/DocumentInput'
      required:
        - document
      type: object
    DocumentImportReport:
      properties:
        createdCount:
          type: integer
        results:
          description: In the file's order.
          items:
            $ref: '#/components/schemas/DocumentImportResult'
          type: array
      required:
        - createdCount
        - results
      type: object
    DocumentImportResult:
      properties:
        draftId:
          allOf:
            - $ref: '#/components/schemas/NullableUuid'
          description: Null if the document was skipped.
        label:
          type: string
        notes:
          description: Why it was skipped, or what was not carried over.
          items:
            type: string
          type: array
      required:
        - label
        - draftId
        - notes
      type: object
    DocumentInput:
      properties:
        buyerReference:
          $ref: '#/components/schemas/ShortText'
        closingText:
          $ref: '#/components/schemas/LongText'
        contactId:
          allOf:
            - $ref: '#/components/schemas/NullableUuid'
          description: Required to finalize.
        date:
          $ref: '#/components/schemas/Date'
        dueDate:
          allOf:
            - $ref: '#/components/schemas/NullableDate'
          description: For an offer, the last day of its validity. For a purchase order, the delivery date.
        fault:
          allOf:
            - $ref: '#/components/schemas/LongText'
          description: For a repair order, what the customer reported.
        fixedPrice:
          $ref: '#/components/schemas/NullableAmount'
        introText:
          $ref: '#/components/schemas/LongText'
        isCancellation:
          description: Makes a credit note that repeats the amounts of its invoice deduct the earlier credit notes, so that it credits exactly the rest.
          type: boolean
        positions:
          description: Flat. Absent from the items of a list.
          items:
            $ref: '#/components/schemas/Position'
          maxItems: 20000
          type: array
          x-omitempty: false
          x-omitzero: true
        priceMode:
          $ref: '#/components/schemas/PriceMode'
        serviceEndDate:
          $ref: '#/components/schemas/NullableDate'
        serviceStartDate:
          $ref: '#/components/schemas/NullableDate'
        siteId:
          $ref: '#/components/schemas/NullableUuid'
        sourceDocId:
          $ref: '#/components/schemas/NullableUuid'
        subject:
          $ref: '#/components/schemas/ShortText'
        taxTreatment:
          $ref: '#/components/schemas/TaxTreatment'
        tenderId:
          allOf:
            - $ref: '#/components/schemas/NullableUuid'
          description: The imported GAEB tender that an offer answers. A copy may keep it.
        type:
          $ref: '#/components/schemas/DocumentType'
        version:
          $ref: '#/components/schemas/Version'
        workDone:
          $ref: '#/components/schemas/LongText'
      required:
        - type
      type: object
    DocumentPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Document'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    DocumentStatus:
      enum:
        - draft
        - final
        - sent
        - partlyPaid
        - paid
        - cancelled
        - archived
      type: string
    DocumentType:
      enum:
        - inquiry
        - offer
        - order
        - purchaseOrder
        - deliveryNote
        - invoice
        - partialInvoice
        - finalInvoice
        - creditNote
        - hourlyReport
        - repairOrder
        - reminder
      type: string
    DunningLevel:
      properties:
        days:
          description: Days after the due date.
          maximum: 999
          minimum: 0
          type: integer
        fee:
          $ref: '#/components/schemas/Amount'
        level:
          minimum: 1
          type: integer
        templateId:
          $ref: '#/components/schemas/NullableUuid'
      required:
        - level
        - days
        - fee
      type: object
    EmailAddress:
      maxLength: 254
      minLength: 3
      type: string
    FieldError:
      properties:
        field:
          type: string
        message:
          type: string
      required:
        - field
        - message
      type: object
    FinalizeRequest:
      properties:
        expectedGrossTotal:
          allOf:
            - $ref: '#/components/schemas/NullableAmount'
          description: The total that the user confirmed. If the deductions now give another, the answer is 409 totals_changed.
        version:
          $ref: '#/components/schemas/Version'
      required:
        - version
      type: object
    HourlyCostSource:
      description: Whether hourlyCost averages the project's labor lines or the catalog's labor items.
      enum:
        - positions
        - catalog
        - none
      type: string
    ImportColumn:
      properties:
        ambiguousValue:
          description: A value whose decimal separator the file doesn't determine.
          type: string
        decimalSeparator:
          description: The mapping's answer to ambiguousValue.
          type: string
        field:
          type: string
        header:
          type: string
        samples:
          items:
            type: string
          type: array
      required:
        - header
        - field
        - samples
      type: object
    ImportField:
      properties:
        isRepeatable:
          description: Whether several columns may map to the field.
          type: boolean
        key:
          type: string
        label:
          type: string
      required:
        - key
        - label
        - isRepeatable
      type: object
    ImportMapping:
      description: One entry for each column, in the file's order.
      items:
        $ref: '#/components/schemas/ColumnMapping'
      type: array
    ImportPreviewRow:
      properties:
        details:
          items:
            type: string
          type: array
        isUpdate:
          type: boolean
        name:
          type: string
        rowNumber:
          type: integer
        sellPrice:
          type: string
      required:
        - rowNumber
        - isUpdate
        - name
        - details
      type: object
    JournalEntry:
      properties:
        billId:
          $ref: '#/components/schemas/NullableUuid'
        createdAt:
          $ref: '#/components/schemas/Timestamp'
        date:
          $ref: '#/components/schemas/Date'
        description:
          type: string
        documentId:
          $ref: '#/components/schemas/NullableUuid'
        id:
          $ref: '#/components/schemas/Uuid'
        isReversed:
          type: boolean
        lines:
          items:
            $ref: '#/components/schemas/JournalLine'
          type: array
        manualEntryId:
          $ref: '#/components/schemas/NullableUuid'
        paymentId:
          $ref: '#/components/schemas/NullableUuid'
        reversedEntryId:
          allOf:
            - $ref: '#/components/schemas/NullableUuid'
          description: The entry that this one reverses.
      required:
        - id
        - date
        - createdAt
        - description
        - documentId
        - paymentId
        - billId
        - manualEntryId
        - reversedEntryId
        - isReversed
        - lines
      type: object
    JournalEntryPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/JournalEntry'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    JournalLine:
      properties:
        accountId:
          $ref: '#/components/schemas/Uuid'
        credit:
          $ref: '#/components/schemas/Amount'
        debit:
          $ref: '#/components/schemas/Amount'
        openItemId:
          allOf:
            - $ref: '#/components/schemas/NullableUuid'
          description: On a receivables line, the open item whose balance it changes.
        vatRate:
          $ref: '#/components/schemas/NullablePercentage'
      required:
        - accountId
        - debit
        - credit
        - vatRate
        - openItemId
      type: object
    LedgerReportType:
      enum:
        - profitAndLoss
        - balanceSheet
        - taxSummary
        - trialBalance
        - journal
        - accountLedger
      type: string
    LongText:
      maxLength: 20000
      type: string
    MailText:
      properties:
        message:
          type: string
        subject:
          type: string
      required:
        - subject
        - message
      type: object
    ManualEntry:
      allOf:
        - $ref: '#/components/schemas/ManualEntryInput'
        - properties:
            createdAt:
              $ref: '#/components/schemas/Timestamp'
            id:
              $ref: '#/components/schemas/Uuid'
            updatedAt:
              $ref: '#/components/schemas/Timestamp'
          required:
            - id
            - version
            - createdAt
            - updatedAt
            - date
            - description
            - reference
            - isOpeningBalance
            - lines
          type: object
    ManualEntryInput:
      properties:
        date:
          $ref: '#/components/schemas/Date'
        description:
          $ref: '#/components/schemas/Name'
        isOpeningBalance:
          description: The difference between debits and credits posts to the opening balance account.
          type: boolean
        lines:
          items:
            $ref: '#/components/schemas/ManualEntryLine'
          maxItems: 500
          type: array
        reference:
          $ref: '#/components/schemas/ShortText'
        version:
          $ref: '#/components/schemas/Version'
      required:
        - version
        - date
        - description
        - lines
      type: object
    ManualEntryLine:
      properties:
        accountId:
          $ref: '#/components/schemas/Uuid'
        credit:
          $ref: '#/components/schemas/Amount'
        debit:
          $ref: '#/components/schemas/Amount'
      required:
        - accountId
        - debit
        - credit
      type: object
    ManualEntryPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/ManualEntry'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    MaterialRow:
      properties:
        name:
          $ref: '#/components/schemas/LongText'
        neededQty:
          $ref: '#/components/schemas/Decimal'
        neededUnit:
          $ref: '#/components/schemas/Unit'
        productNumber:
          $ref: '#/components/schemas/ShortText'
        purchaseQty:
          $ref: '#/components/schemas/Decimal'
        purchaseUnit:
          $ref: '#/components/schemas/Unit'
        supplierName:
          $ref: '#/components/schemas/ShortText'
      required:
        - name
        - neededQty
        - purchaseQty
      type: object
    Measurement:
      allOf:
        - $ref: '#/components/schemas/MeasurementInput'
        - properties:
            createdAt:
              $ref: '#/components/schemas/Timestamp'
            id:
              $ref: '#/components/schemas/Uuid'
            updatedAt:
              $ref: '#/components/schemas/Timestamp'
          required:
            - version
            - siteId
            - label
            - shape
            - resultType
            - dims
            - count
            - calculation
            - grossResult
            - deductionRows
            - deductions
            - result
            - unit
            - id
            - createdAt
            - updatedAt
          type: object
    MeasurementCalculation:
      description: The formula as it prints, with decimal points, such as "5.00 × 3.00". The server does not evaluate it.
      maxLength: 300
      type: string
    MeasurementCount:
      description: How many times the shape occurs. Defaults to 1.
      maximum: 9999
      minimum: 1
      type: integer
    MeasurementDeductionRow:
      properties:
        amount:
          $ref: '#/components/schemas/Decimal'
        calculation:
          $ref: '#/components/schemas/MeasurementCalculation'
        count:
          $ref: '#/components/schemas/MeasurementCount'
        dims:
          $ref: '#/components/schemas/MeasurementDims'
        isIgnored:
          description: The opening is listed but too small to be deducted. Its amount is zero.
          type: boolean
        label:
          $ref: '#/components/schemas/ShortText'
      required:
        - amount
      type: object
    MeasurementDims:
      additionalProperties:
        $ref: '#/components/schemas/Decimal'
      description: Lengths in metres by name, and optionally a roof's pitch in degrees.
      maxProperties: 20
      type: object
    MeasurementInput:
      properties:
        calculation:
          $ref: '#/components/schemas/MeasurementCalculation'
        count:
          $ref: '#/components/schemas/MeasurementCount'
        deductionRows:
          items:
            $ref: '#/components/schemas/MeasurementDeductionRow'
          maxItems: 200
          type: array
        deductions:
          allOf:
            - $ref: '#/components/schemas/Decimal'
          description: Replaced by the sum of deductionRows, if there are any.
        dims:
          $ref: '#/components/schemas/MeasurementDims'
        grossResult:
          allOf:
            - $ref: '#/components/schemas/Decimal'
          description: The value of calculation. If both are sent, result is this less deductions. Otherwise this is result plus deductions.
        label:
          $ref: '#/components/schemas/ShortText'
        result:
          allOf:
            - $ref: '#/components/schemas/Decimal'
          description: Without a calculation, the server computes a plain area or volume itself. Any other result is required.
          x-go-type-skip-optional-pointer: false
        resultType:
          description: Which of the shape's results the app calculated, such as area, walls or perimeter.
          maxLength: 40
          type: string
        shape:
          $ref: '#/components/schemas/MeasurementShape'
        siteId:
          $ref: '#/components/schemas/NullableUuid'
        unit:
          $ref: '#/components/schemas/MeasurementUnit'
        version:
          $ref: '#/components/schemas/Version'
      required:
        - version
        - shape
        - dims
      type: object
    MeasurementPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Measurement'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    MeasurementShape:
      enum:
        - rectangle
        - triangle
        - circle
        - trapezoid
        - cuboid
        - cylinder
      type: string
    MeasurementUnit:
      enum:
        - m
        - m2
        - m3
      type: string
    MediaSize:
      enum:
        - full
        - thumbnail
      type: string
    MediaUpload:
      properties:
        url:
          $ref: '#/components/schemas/MediaUrl'
      required:
        - url
      type: object
    MediaUrl:
      description: Path of an uploaded image, relative to the server URL.
      pattern: ^/media/[0-9a-f-]{36}$
      type: string
    Name:
      maxLength: 200
      minLength: 1
      type: string
    NextCursor:
      nullable: true
      type: string
      x-go-type-skip-optional-pointer: false
    Note:
      allOf:
        - $ref: '#/components/schemas/NoteInput'
        - properties:
            createdAt:
              $ref: '#/components/schemas/Timestamp'
            id:
              $ref: '#/components/schemas/Uuid'
            updatedAt:
              $ref: '#/components/schemas/Timestamp'
          required:
            - version
            - targetType
            - targetId
            - text
            - writtenAt
            - id
            - createdAt
            - updatedAt
          type: object
    NoteInput:
      properties:
        targetId:
          $ref: '#/components/schemas/Uuid'
        targetType:
          $ref: '#/components/schemas/NoteTargetType'
        text:
          $ref: '#/components/schemas/LongText'
        version:
          $ref: '#/components/schemas/Version'
        writtenAt:
          allOf:
            - $ref: '#/components/schemas/Timestamp'
          description: When the note was written, which precedes createdAt on an offline device. Defaults to now.
      required:
        - version
        - targetType
        - targetId
        - text
      type: object
    NotePage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Note'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    NoteTargetType:
      enum:
        - contact
        - product
        - site
      type: string
    NullableAmount:
      nullable: true
      pattern: ^-?[0-9]{1,15}(\.[0-9]{1,2})?$
      type: string
      x-error-message: Enter an amount with up to 15 digits and 2 decimals, such as "12.50".
      x-go-type: decimal.Decimal
      x-go-type-import:
        path: github.com/shopspring/decimal
      x-go-type-skip-optional-pointer: false
    NullableDate:
      format: date
      nullable: true
      type: string
      x-error-message: Enter a valid date from 1900 on, such as 2027-03-15.
      x-go-type: civil.Date
      x-go-type-import:
        path: corbel/server/internal/civil
      x-go-type-skip-optional-pointer: false
    NullableMediaUrl:
      description: Path of an uploaded image, relative to the server URL.
      nullable: true
      pattern: ^/media/[0-9a-f-]{36}$
      type: string
      x-go-type-skip-optional-pointer: false
    NullablePercentage:
      nullable: true
      pattern: ^([0-9]{1,2}(\.[0-9]{1,4})?|100(\.0{1,4})?)$
      type: string
      x-error-message: Enter a percentage from "0" to "100".
      x-go-type: decimal.Decimal
      x-go-type-import:
        path: github.com/shopspring/decimal
      x-go-type-skip-optional-pointer: false
    NullableTaxTreatment:
      allOf:
        - $ref: '#/components/schemas/TaxTreatment'
      nullable: true
      x-go-type-skip-optional-pointer: false
    NullableTimestamp:
      format: date-time
      nullable: true
      type: string
      x-go-type-skip-optional-pointer: false
    NullableUuid:
      format: uuid
      nullable: true
      type: string
      x-go-type-skip-optional-pointer: false
    NumberRange:
      allOf:
        - $ref: '#/components/schemas/NumberRangeInput'
        - properties:
            createdAt:
              $ref: '#/components/schemas/Timestamp'
            documentType:
              $ref: '#/components/schemas/DocumentType'
            id:
              $ref: '#/components/schemas/Uuid'
            updatedAt:
              $ref: '#/components/schemas/Timestamp'
          required:
            - version
            - prefix
            - includesYear
            - width
            - nextValue
            - id
            - createdAt
            - updatedAt
            - documentType
          type: object
    NumberRangeInput:
      properties:
        includesYear:
          description: Puts the year of the document date and a hyphen after the prefix.
          type: boolean
        nextValue:
          maximum: 999999999
          minimum: 1
          type: integer
        prefix:
          maxLength: 20
          type: string
        version:
          $ref: '#/components/schemas/Version'
        width:
          maximum: 9
          minimum: 1
          type: integer
      required:
        - version
        - prefix
        - width
        - nextValue
      type: object
    NumberRangePage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/NumberRange'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    OpeningReceivableInput:
      properties:
        amount:
          allOf:
            - $ref: '#/components/schemas/Amount'
          description: What is still owed, including VAT.
        contactId:
          $ref: '#/components/schemas/Uuid'
        date:
          $ref: '#/components/schemas/Date'
        dueDate:
          allOf:
            - $ref: '#/components/schemas/NullableDate'
          description: The default is the date plus the payment term.
        id:
          $ref: '#/components/schemas/Uuid'
        number:
          description: The number that the invoice has in the earlier books.
          maxLength: 40
          type: string
        vatRate:
          allOf:
            - $ref: '#/components/schemas/Percentage'
          description: The rate included in amount. Only a later write-off posts VAT.
      required:
        - id
        - contactId
        - number
        - date
        - amount
      type: object
    PageElement:
      description: A drawing primitive with its bounding box.
      properties:
        baseline:
          description: Distance from y to the baseline.
          type: number
        blockId:
          type: string
        cornerRadius:
          type: number
        fill:
          $ref: '#/components/schemas/Color'
        font:
          description: PostScript name.
          type: string
        fontSize:
          type: number
        height:
          type: number
        imageUrl:
          $ref: '#/components/schemas/MediaUrl'
        kind:
          enum:
            - text
            - rect
            - path
            - image
          type: string
        points:
          description: Pairs of coordinates relative to x and y. A path with a fill is closed.
          items:
            items:
              type: number
            type: array
          type: array
        stroke:
          $ref: '#/components/schemas/Color'
        strokeWidth:
          type: number
        text:
          type: string
        width:
          type: number
        x:
          type: number
        "y":
          type: number
      required:
        - kind
        - blockId
        - x
        - "y"
        - width
        - height
      type: object
      x-go-type: drawing.Element
      x-go-type-import:
        path: corbel/server/internal/drawing
    PageSize:
      enum:
        - a4
        - letter
      type: string
      x-go-type: design.PageSize
      x-go-type-import:
        path: corbel/server/internal/design
    Payment:
      properties:
        amount:
          $ref: '#/components/schemas/Amount'
        createdAt:
          $ref: '#/components/schemas/Timestamp'
        date:
          $ref: '#/components/schemas/Date'
        documentId:
          $ref: '#/components/schemas/Uuid'
        id:
          $ref: '#/components/schemas/Uuid'
        method:
          $ref: '#/components/schemas/PaymentMethod'
        note:
          $ref: '#/components/schemas/ShortText'
        recoveredAmount:
          allOf:
            - $ref: '#/components/schemas/Amount'
          description: The part that replaced bad debts. A reversal writes it off again.
        reversedAt:
          $ref: '#/components/schemas/NullableTimestamp'
        updatedAt:
          $ref: '#/components/schemas/Timestamp'
        version:
          $ref: '#/components/schemas/Version'
      required:
        - id
        - version
        - createdAt
        - updatedAt
        - documentId
        - date
        - amount
        - method
        - note
        - recoveredAmount
        - reversedAt
      type: object
    PaymentInput:
      properties:
        amount:
          allOf:
            - $ref: '#/components/schemas/Amount'
          description: Negative for a refund.
        date:
          $ref: '#/components/schemas/Date'
        documentId:
          $ref: '#/components/schemas/Uuid'
        id:
          $ref: '#/components/schemas/Uuid'
        method:
          $ref: '#/components/schemas/PaymentMethod'
        note:
          $ref: '#/components/schemas/ShortText'
      required:
        - id
        - documentId
        - amount
      type: object
    PaymentMethod:
      description: Such as `bank` (the default), `cash` or `card`. Cash posts to the cash account, and every other method to the bank account.
      maxLength: 40
      type: string
    PaymentPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Payment'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    Percentage:
      pattern: ^([0-9]{1,2}(\.[0-9]{1,4})?|100(\.0{1,4})?)$
      type: string
      x-error-message: Enter a percentage from "0" to "100".
      x-go-type: decimal.Decimal
      x-go-type-import:
        path: github.com/shopspring/decimal
    Person:
      properties:
        email:
          $ref: '#/components/schemas/ShortText'
        name:
          $ref: '#/components/schemas/ShortText'
        phone:
          $ref: '#/components/schemas/ShortText'
      type: object
    Position:
      properties:
        components:
          items:
            $ref: '#/components/schemas/PositionComponent'
          maxItems: 1000
          type: array
        description:
          $ref: '#/components/schemas/LongText'
        discountPct:
          allOf:
            - $ref: '#/components/schemas/Percentage'
          x-omitempty: false
          x-omitzero: false
        id:
          $ref: '#/components/schemas/Uuid'
        isDiscountManual:
          type: boolean
        isOptional:
          type: boolean
        isPriceManual:
          type: boolean
        itemNumber:
          allOf:
            - $ref: '#/components/schemas/ShortText'
          description: Prints in place of the outline number.
        kind:
          $ref: '#/components/schemas/PositionKind'
        lineNet:
          allOf:
            - $ref: '#/components/schemas/Amount'
          description: Computed. For a group, the sum of its children.
          x-omitempty: false
          x-omitzero: false
        parentId:
          allOf:
            - $ref: '#/components/schemas/NullableUuid'
          x-omitempty: false
          x-omitzero: false
        productId:
          $ref: '#/components/schemas/NullableUuid'
        productKind:
          $ref: '#/components/schemas/ProductKind'
        productNumber:
          $ref: '#/components/schemas/ShortText'
        qty:
          allOf:
            - $ref: '#/components/schemas/Decimal'
          x-omitempty: false
          x-omitzero: false
        sort:
          description: Order among the positions with the same parent.
          type: integer
          x-omitempty: false
          x-omitzero: false
        sourcePositionId:
          allOf:
            - $ref: '#/components/schemas/NullableUuid'
          description: The item of the source document whose quantity this one bills or credits.
        text:
          allOf:
            - $ref: '#/components/schemas/LongText'
          x-omitempty: false
          x-omitzero: false
        timeEntryIds:
          items:
            $ref: '#/components/schemas/Uuid'
          maxItems: 5000
          type: array
        unit:
          allOf:
            - $ref: '#/components/schemas/Unit'
          x-omitempty: false
          x-omitzero: false
        unitCost:
          $ref: '#/components/schemas/Decimal'
        unitLaborPrice:
          allOf:
            - $ref: '#/components/schemas/Decimal'
          description: The part of unitPrice that is labor.
        unitPrice:
          allOf:
            - $ref: '#/components/schemas/Decimal'
          x-omitempty: false
          x-omitzero: false
        vatRate:
          allOf:
            - $ref: '#/components/schemas/NullablePercentage'
          description: Null selects the company default.
      required:
        - id
        - kind
      type: object
    PositionComponent:
      description: A bundle component as it was when the position was added, with nested bundles expanded.
      properties:
        name:
          $ref: '#/components/schemas/ShortText'
        productId:
          $ref: '#/components/schemas/Uuid'
        productKind:
          $ref: '#/components/schemas/ProductKind'
        productNumber:
          $ref: '#/components/schemas/ShortText'
        qtyPerUnit:
          $ref: '#/components/schemas/Decimal'
        unit:
          $ref: '#/components/schemas/Unit'
        unitCost:
          $ref: '#/components/schemas/Decimal'
        unitPrice:
          $ref: '#/components/schemas/Decimal'
      required:
        - productId
        - qtyPerUnit
      type: object
    PositionKind:
      enum:
        - title
        - lot
        - trade
        - item
        - text
      type: string
    PostingRole:
      enum:
        - bank
        - cash
        - receivables
        - payables
        - revenue
        - reverseChargeRevenue
        - exemptRevenue
        - outputVat
        - inputVat
        - reverseChargeOutputVat
        - reverseChargeInputVat
        - cashDiscount
        - reverseChargeCashDiscount
        - badDebt
        - feeIncome
        - expense
        - openingBalance
      type: string
    Preview:
      properties:
        chart:
          description: The data that chart blocks draw. Absent if there is none.
          properties:
            labels:
              items:
                type: string
              type: array
            series:
              items:
                properties:
                  name:
                    type: string
                  values:
                    description: One decimal for each label.
                    items:
                      type: string
                    type: array
                required:
                  - name
                  - values
                type: object
              type: array
          required:
            - labels
            - series
          type: object
        conditions:
          description: The outcome of each condition block that was evaluated.
          items:
            properties:
              blockId:
                type: string
              isShown:
                type: boolean
            required:
              - blockId
              - isShown
            type: object
          type: array
        pages:
          items:
            $ref: '#/components/schemas/PreviewPage'
          type: array
        warnings:
          items:
            $ref: '#/components/schemas/PreviewWarning'
          type: array
      required:
        - pages
        - warnings
        - conditions
      type: object
      x-go-type: drawing.Result
      x-go-type-import:
        path: corbel/server/internal/drawing
    PreviewPage:
      description: Lengths are points from the top left corner.
      properties:
        elements:
          items:
            $ref: '#/components/schemas/PageElement'
          type: array
        height:
          type: number
        width:
          type: number
      required:
        - width
        - height
        - elements
      type: object
      x-go-type: drawing.Page
      x-go-type-import:
        path: corbel/server/internal/drawing
    PreviewRequest:
      description: The data is a stored document, an unsaved one, or the sample of docType, in that order of precedence. Template fields that are absent come from the company's template.
      properties:
        blocks:
          $ref: '#/components/schemas/TemplateBlocks'
        docType:
          $ref: '#/components/schemas/TemplateType'
        document:
          allOf:
            - $ref: '#/components/schemas/DocumentInput'
          x-go-type-skip-optional-pointer: false
        documentId:
          $ref: '#/components/schemas/NullableUuid'
        footer:
          $ref: '#/components/schemas/TemplateBlocks'
        header:
          $ref: '#/components/schemas/TemplateBlocks'
        pageSize:
          $ref: '#/components/schemas/PageSize'
      type: object
    PreviewWarning:
      properties:
        blockId:
          type: string
        code:
          enum:
            - unknown_field
            - invalid_expression
            - missing_glyph
            - missing_image
            - missing_data
            - overflow
          type: string
        message:
          description: The cause in words that a user can read.
          type: string
      required:
        - blockId
        - code
        - message
      type: object
      x-go-type: drawing.Warning
      x-go-type-import:
        path: corbel/server/internal/drawing
    PriceList:
      allOf:
        - $ref: '#/components/schemas/PriceListInput'
        - properties:
            createdAt:
              $ref: '#/components/schemas/Timestamp'
            id:
              $ref: '#/components/schemas/Uuid'
            updatedAt:
              $ref: '#/components/schemas/Timestamp'
          required:
            - version
            - name
            - contactIds
            - entries
            - id
            - createdAt
            - updatedAt
          type: object
    PriceListEntry:
      properties:
        price:
          allOf:
            - $ref: '#/components/schemas/Decimal'
          description: Net, per sellUnit.
        productId:
          $ref: '#/components/schemas/Uuid'
      required:
        - productId
        - price
      type: object
    PriceListInput:
      description: The IDs of contacts and products stay in a list after their deletion.
      properties:
        contactIds:
          items:
            $ref: '#/components/schemas/Uuid'
          maxItems: 10000
          type: array
          uniqueItems: true
        entries:
          description: At most one for each product.
          items:
            $ref: '#/components/schemas/PriceListEntry'
          maxItems: 10000
          type: array
        name:
          $ref: '#/components/schemas/Name'
        version:
          $ref: '#/components/schemas/Version'
      required:
        - version
        - name
      type: object
    PriceListPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/PriceList'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    PriceMode:
      enum:
        - net
        - gross
      type: string
    ProblemDetails:
      properties:
        code:
          description: Stable identifier of the cause, such as stale_version.
          type: string
        detail:
          description: The cause in words that a user can read.
          type: string
        errors:
          items:
            $ref: '#/components/schemas/FieldError'
          type: array
        status:
          type: integer
        title:
          type: string
      required:
        - status
        - title
        - code
        - detail
      type: object
    Product:
      allOf:
        - $ref: '#/components/schemas/ProductInput'
        - properties:
            archivedAt:
              $ref: '#/components/schemas/NullableTimestamp'
            createdAt:
              $ref: '#/components/schemas/Timestamp'
            id:
              $ref: '#/components/schemas/Uuid'
            updatedAt:
              $ref: '#/components/schemas/Timestamp'
          required:
            - version
            - number
            - kind
            - name
            - description
            - techData
            - buyPrice
            - buyUnit
            - sellPrice
            - sellUnit
            - unitFactor
            - buyMin
            - buyMultiple
            - sellMin
            - sellMultiple
            - vatRate
            - supplierId
            - revenueAccountId
            - imageUrls
            - discountTiers
            - bundleItems
            - id
            - createdAt
            - updatedAt
            - archivedAt
          type: object
    ProductInput:
      properties:
        bundleItems:
          items:
            $ref: '#/components/schemas/BundleItem'
          maxItems: 200
          type: array
        buyMin:
          $ref: '#/components/schemas/Decimal'
        buyMultiple:
          allOf:
            - $ref: '#/components/schemas/Decimal'
          description: Zero disables rounding.
        buyPrice:
          allOf:
            - $ref: '#/components/schemas/Decimal'
          description: Per buyUnit. Computed for a bundle with components.
        buyUnit:
          $ref: '#/components/schemas/Unit'
        description:
          $ref: '#/components/schemas/LongText'
        discountTiers:
          items:
            $ref: '#/components/schemas/DiscountTier'
          maxItems: 50
          type: array
        imageUrls:
          items:
            $ref: '#/components/schemas/MediaUrl'
          maxItems: 20
          type: array
        kind:
          $ref: '#/components/schemas/ProductKind'
        name:
          $ref: '#/components/schemas/Name'
        number:
          description: Unique within the company, ignoring letter case. The server assigns one when it is empty.
          maxLength: 60
          type: string
        revenueAccountId:
          $ref: '#/components/schemas/NullableUuid'
        sellMin:
          $ref: '#/components/schemas/Decimal'
        sellMultiple:
          allOf:
            - $ref: '#/components/schemas/Decimal'
          description: Zero disables rounding.
        sellPrice:
          allOf:
            - $ref: '#/components/schemas/Decimal'
          description: Per sellUnit. Computed for a bundle with components.
        sellUnit:
          $ref: '#/components/schemas/Unit'
        supplierId:
          $ref: '#/components/schemas/NullableUuid'
        techData:
          $ref: '#/components/schemas/TextMap'
        unitFactor:
          allOf:
            - $ref: '#/components/schemas/Decimal'
          description: Sell units per buy unit.
        vatRate:
          allOf:
            - $ref: '#/components/schemas/NullablePercentage'
          description: Null selects the company default.
        version:
          $ref: '#/components/schemas/Version'
      required:
        - version
        - name
      type: object
    ProductKind:
      enum:
        - material
        - service
        - labor
        - bundle
      type: string
    ProductPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Product'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    ProfitAndLoss:
      properties:
        endDate:
          $ref: '#/components/schemas/Date'
        expenseRows:
          items:
            $ref: '#/components/schemas/AccountAmount'
          type: array
        expenseTotal:
          $ref: '#/components/schemas/Amount'
        intervalUnit:
          $ref: '#/components/schemas/ProfitIntervalUnit'
        intervals:
          items:
            $ref: '#/components/schemas/ProfitInterval'
          type: array
        profit:
          $ref: '#/components/schemas/Amount'
        revenueRows:
          items:
            $ref: '#/components/schemas/AccountAmount'
          type: array
        revenueTotal:
          $ref: '#/components/schemas/Amount'
        startDate:
          $ref: '#/components/schemas/Date'
      required:
        - startDate
        - endDate
        - revenueTotal
        - expenseTotal
        - profit
        - revenueRows
        - expenseRows
        - intervalUnit
        - intervals
      type: object
    ProfitInterval:
      properties:
        endDate:
          $ref: '#/components/schemas/Date'
        expenses:
          $ref: '#/components/schemas/Amount'
        revenue:
          $ref: '#/components/schemas/Amount'
        startDate:
          $ref: '#/components/schemas/Date'
      required:
        - startDate
        - endDate
        - revenue
        - expenses
      type: object
    ProfitIntervalUnit:
      enum:
        - week
        - month
        - quarter
        - year
      type: string
    ProjectAccounting:
      description: Amounts exclude VAT, except paidTotal and balance. Only finalized documents count.
      properties:
        balance:
          $ref: '#/components/schemas/Amount'
        billIds:
          items:
            $ref: '#/components/schemas/Uuid'
          type: array
        costTotal:
          $ref: '#/components/schemas/Amount'
        documentIds:
          description: The documents behind quotedTotal and invoicedTotal, oldest first.
          items:
            $ref: '#/components/schemas/Uuid'
          type: array
        hourlyCost:
          $ref: '#/components/schemas/Amount'
        hourlyCostSource:
          $ref: '#/components/schemas/HourlyCostSource'
        invoicedTotal:
          $ref: '#/components/schemas/Amount'
        isSiteShared:
          description: The order's site has other orders, so hours and bills that name only the site are left out.
          type: boolean
        laborCost:
          $ref: '#/components/schemas/Amount'
        margin:
          $ref: '#/components/schemas/Amount'
        marginPct:
          $ref: '#/components/schemas/NullableAmount'
        materialBillTotal:
          $ref: '#/components/schemas/Amount'
        materialCost:
          $ref: '#/components/schemas/Amount'
        minutes:
          type: integer
        otherBillTotal:
          $ref: '#/components/schemas/Amount'
        paidTotal:
          $ref: '#/components/schemas/Amount'
        quotedTotal:
          $ref: '#/components/schemas/Amount'
        stockMaterialCost:
          $ref: '#/components/schemas/Amount'
        writtenOffTotal:
          $ref: '#/components/schemas/Amount'
      required:
        - quotedTotal
        - invoicedTotal
        - writtenOffTotal
        - paidTotal
        - balance
        - minutes
        - hourlyCost
        - hourlyCostSource
        - laborCost
        - materialCost
        - materialBillTotal
        - otherBillTotal
        - stockMaterialCost
        - costTotal
        - margin
        - marginPct
        - isSiteShared
        - documentIds
        - billIds
      type: object
    ReminderRequest:
      properties:
        id:
          allOf:
            - $ref: '#/components/schemas/Uuid'
          description: The ID of the new reminder.
        recipients:
          description: If not empty, the reminder is also mailed to these addresses.
          items:
            $ref: '#/components/schemas/EmailAddress'
          maxItems: 20
          type: array
        version:
          allOf:
            - $ref: '#/components/schemas/Version'
          description: The version of the invoice.
      required:
        - id
        - version
      type: object
    SampleProject:
      allOf:
        - $ref: '#/components/schemas/SampleProjectInput'
        - properties:
            createdAt:
              $ref: '#/components/schemas/Timestamp'
            id:
              $ref: '#/components/schemas/Uuid'
            updatedAt:
              $ref: '#/components/schemas/Timestamp'
          required:
            - version
            - name
            - positions
            - id
            - createdAt
            - updatedAt
          type: object
    SampleProjectInput:
      properties:
        name:
          $ref: '#/components/schemas/Name'
        positions:
          description: Flat, as in a document.
          items:
            $ref: '#/components/schemas/Position'
          maxItems: 20000
          type: array
        version:
          $ref: '#/components/schemas/Version'
      required:
        - version
        - name
      type: object
    SampleProjectPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/SampleProject'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    SendRequest:
      properties:
        message:
          $ref: '#/components/schemas/LongText'
        recipients:
          items:
            $ref: '#/components/schemas/EmailAddress'
          maxItems: 20
          type: array
        signatureId:
          allOf:
            - $ref: '#/components/schemas/NullableUuid'
          description: Attaches the copy with this signature instead of the original.
        subject:
          $ref: '#/components/schemas/ShortText'
      required:
        - recipients
      type: object
    SessionList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/DeviceSession'
          type: array
      required:
        - items
      type: object
    ShortText:
      maxLength: 300
      type: string
    SignInCodeRequest:
      properties:
        email:
          $ref: '#/components/schemas/EmailAddress'
      required:
        - email
      type: object
    SignInResult:
      properties:
        companyId:
          $ref: '#/components/schemas/Uuid'
        isNew:
          description: True until the company is saved for the first time.
          type: boolean
        token:
          type: string
      required:
        - token
        - isNew
        - companyId
      type: object
    SignInVerification:
      properties:
        code:
          pattern: ^[0-9]{6}$
          type: string
        deviceName:
          $ref: '#/components/schemas/ShortText'
        email:
          $ref: '#/components/schemas/EmailAddress'
      required:
        - email
        - code
      type: object
    Signature:
      allOf:
        - $ref: '#/components/schemas/SignatureInput'
        - properties:
            createdAt:
              $ref: '#/components/schemas/Timestamp'
            documentId:
              $ref: '#/components/schemas/Uuid'
            updatedAt:
              $ref: '#/components/schemas/Timestamp'
            version:
              $ref: '#/components/schemas/Version'
          required:
            - signedAt
            - documentId
            - version
            - createdAt
            - updatedAt
          type: object
    SignatureInput:
      properties:
        id:
          $ref: '#/components/schemas/Uuid'
        signedAt:
          allOf:
            - $ref: '#/components/schemas/Timestamp'
          description: When the customer signed. An absent or future time means now.
        signerName:
          $ref: '#/components/schemas/Name'
        strokes:
          description: Polylines of [x, y] points in any unit, with y growing downwards.
          items:
            items:
              items:
                maximum: 10000
                minimum: 0
                type: number
              maxItems: 2
              minItems: 2
              type: array
            maxItems: 10000
            minItems: 1
            type: array
          maxItems: 200
          minItems: 1
          type: array
          x-go-type: '[][][2]float64'
      required:
        - id
        - signerName
        - strokes
      type: object
    Site:
      allOf:
        - $ref: '#/components/schemas/SiteInput'
        - properties:
            archivedAt:
              $ref: '#/components/schemas/NullableTimestamp'
            createdAt:
              $ref: '#/components/schemas/Timestamp'
            id:
              $ref: '#/components/schemas/Uuid'
            updatedAt:
              $ref: '#/components/schemas/Timestamp'
          required:
            - version
            - contactId
            - name
            - address
            - lat
            - lng
            - photoUrls
            - id
            - createdAt
            - updatedAt
            - archivedAt
          type: object
    SiteInput:
      properties:
        address:
          $ref: '#/components/schemas/Address'
        contactId:
          $ref: '#/components/schemas/NullableUuid'
        lat:
          format: double
          maximum: 90
          minimum: -90
          nullable: true
          type: number
          x-go-type-skip-optional-pointer: false
        lng:
          format: double
          maximum: 180
          minimum: -180
          nullable: true
          type: number
          x-go-type-skip-optional-pointer: false
        name:
          $ref: '#/components/schemas/Name'
        photoUrls:
          $ref: '#/components/schemas/SitePhotoUrls'
        version:
          $ref: '#/components/schemas/Version'
      required:
        - version
        - name
      type: object
    SitePage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Site'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    SitePhotoChange:
      properties:
        added:
          $ref: '#/components/schemas/SitePhotoUrls'
        removed:
          $ref: '#/components/schemas/SitePhotoUrls'
      type: object
    SitePhotoUrls:
      items:
        $ref: '#/components/schemas/MediaUrl'
      maxItems: 1000
      type: array
    SkippedRow:
      properties:
        message:
          type: string
        rowNumber:
          description: As a spreadsheet numbers the row.
          type: integer
      required:
        - rowNumber
        - message
      type: object
    TaxCategory:
      enum:
        - sales
        - reverseChargeSales
        - exemptSales
        - purchases
        - reverseChargePurchases
      type: string
    TaxSummary:
      properties:
        endDate:
          $ref: '#/components/schemas/Date'
        inputVat:
          $ref: '#/components/schemas/Amount'
        manualTotal:
          allOf:
            - $ref: '#/components/schemas/Amount'
          description: Credits minus debits of manual entries on tax accounts, such as payments to the tax office.
        outputVat:
          $ref: '#/components/schemas/Amount'
        rows:
          items:
            $ref: '#/components/schemas/TaxSummaryRow'
          type: array
        startDate:
          $ref: '#/components/schemas/Date'
        taxAccountTotal:
          allOf:
            - $ref: '#/components/schemas/Amount'
          description: vatPayable plus manualTotal, which is the change of all tax accounts in the period.
        vatPayable:
          allOf:
            - $ref: '#/components/schemas/Amount'
          description: outputVat minus inputVat.
      required:
        - startDate
        - endDate
        - rows
        - outputVat
        - inputVat
        - vatPayable
        - manualTotal
        - taxAccountTotal
      type: object
    TaxSummaryRow:
      properties:
        category:
          $ref: '#/components/schemas/TaxCategory'
        inputVat:
          $ref: '#/components/schemas/Amount'
        net:
          $ref: '#/components/schemas/Amount'
        outputVat:
          $ref: '#/components/schemas/Amount'
        vatRate:
          $ref: '#/components/schemas/Percentage'
      required:
        - category
        - vatRate
        - net
        - outputVat
        - inputVat
      type: object
    TaxTreatment:
      enum:
        - standard
        - reverseCharge
        - exempt
      type: string
    Template:
      allOf:
        - $ref: '#/components/schemas/TemplateInput'
        - properties:
            createdAt:
              $ref: '#/components/schemas/Timestamp'
            id:
              $ref: '#/components/schemas/Uuid'
            updatedAt:
              $ref: '#/components/schemas/Timestamp'
          required:
            - version
            - docType
            - name
            - isVariant
            - pageSize
            - header
            - blocks
            - footer
            - id
            - createdAt
            - updatedAt
          type: object
    TemplateBlock:
      additionalProperties: false
      properties:
        blocks:
          description: The content of a box or condition, or one block for each of the columns.
          items:
            $ref: '#/components/schemas/TemplateBlock'
          maxItems: 200
          type: array
        chartType:
          enum:
            - bar
            - line
            - pie
          type: string
        columns:
          description: For a table of positions.
          items:
            additionalProperties: false
            properties:
              key:
                enum:
                  - number
                  - productNumber
                  - text
                  - qty
                  - unit
                  - unitPrice
                  - discountPct
                  - vatRate
                  - lineNet
                type: string
              label:
                maxLength: 60
                type: string
            required:
              - key
            type: object
          maxItems: 9
          type: array
        elseBlocks:
          description: For a condition whose expression is false.
          items:
            $ref: '#/components/schemas/TemplateBlock'
          maxItems: 200
          type: array
        expression:
          description: For formula and condition.
          maxLength: 1000
          type: string
        field:
          description: For field. A path from the field catalog.
          maxLength: 300
          type: string
        format:
          description: For a formula with a numeric result.
          enum:
            - number
            - money
            - percent
          type: string
        hasGroupTotals:
          description: For a table of positions.
          type: boolean
        id:
          description: Repeated in the elements, warnings and conditions of a preview.
          maxLength: 64
          type: string
        imageUrl:
          allOf:
            - $ref: '#/components/schemas/MediaUrl'
          description: For image. Absent for the company logo.
        label:
          description: For field, formula and signature.
          maxLength: 300
          type: string
        name:
          description: Identifies the block in the designer and is never printed.
          maxLength: 100
          type: string
        source:
          description: For table.
          enum:
            - positions
            - timeEntries
            - deductions
            - reminder
            - report
          type: string
        style:
          $ref: '#/components/schemas/BlockStyle'
        text:
          description: For text. May contain expressions in double braces.
          maxLength: 20000
          type: string
        type:
          enum:
            - text
            - field
            - formula
            - image
            - table
            - totals
            - condition
            - line
            - box
            - chart
            - columns
            - spacer
            - pageBreak
            - signature
            - paymentQr
          type: string
      required:
        - type
      type: object
      x-go-type: design.Block
      x-go-type-import:
        path: corbel/server/internal/design
    TemplateBlocks:
      items:
        $ref: '#/components/schemas/TemplateBlock'
      maxItems: 200
      type: array
    TemplateField:
      properties:
        group:
          description: The section of the field picker.
          type: string
        kind:
          enum:
            - text
            - money
            - number
            - percent
            - date
            - boolean
          type: string
        label:
          type: string
        path:
          description: The name of the field in blocks and expressions.
          type: string
        sampleValue:
          description: Formatted as it prints.
          type: string
      required:
        - path
        - label
        - group
        - kind
        - sampleValue
      type: object
    TemplateInput:
      description: An absent pageSize, header, blocks or footer is taken from the built-in template.
      properties:
        blocks:
          $ref: '#/components/schemas/TemplateBlocks'
        docType:
          $ref: '#/components/schemas/TemplateType'
        footer:
          $ref: '#/components/schemas/TemplateBlocks'
        header:
          $ref: '#/components/schemas/TemplateBlocks'
        isVariant:
          description: A variant prints only where its ID is named, as in a dunning level. Saving any other template makes it the default of its type and turns the previous default into a variant.
          type: boolean
        name:
          $ref: '#/components/schemas/ShortText'
        pageSize:
          $ref: '#/components/schemas/PageSize'
        version:
          $ref: '#/components/schemas/Version'
      required:
        - version
        - docType
      type: object
    TemplatePage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Template'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    TemplateType:
      description: A document type or a report type.
      enum:
        - inquiry
        - offer
        - order
        - purchaseOrder
        - deliveryNote
        - invoice
        - partialInvoice
        - finalInvoice
        - creditNote
        - hourlyReport
        - repairOrder
        - reminder
        - measurementSheet
        - billOfQuantities
        - billOfMaterials
        - projectAccounting
        - profitAndLoss
        - balanceSheet
        - taxSummary
        - journal
        - accountLedger
      type: string
      x-go-type: string
    TemplateTypeDescription:
      description: The built-in template of a type and the fields that its templates can print.
      properties:
        blocks:
          $ref: '#/components/schemas/TemplateBlocks'
        docType:
          $ref: '#/components/schemas/TemplateType'
        fields:
          items:
            $ref: '#/components/schemas/TemplateField'
          type: array
        footer:
          $ref: '#/components/schemas/TemplateBlocks'
        header:
          $ref: '#/components/schemas/TemplateBlocks'
        isReport:
          type: boolean
        pageSize:
          $ref: '#/components/schemas/PageSize'
      required:
        - docType
        - isReport
        - pageSize
        - header
        - blocks
        - footer
        - fields
      type: object
    TemplateTypeList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/TemplateTypeDescription'
          type: array
      required:
        - items
      type: object
    TenderImportReport:
      properties:
        documentId:
          $ref: '#/components/schemas/Uuid'
        groupCount:
          type: integer
        itemCount:
          type: integer
        notices:
          items:
            $ref: '#/components/schemas/TenderNotice'
          type: array
        subject:
          type: string
      required:
        - documentId
        - subject
        - itemCount
        - groupCount
        - notices
      type: object
    TenderNotice:
      properties:
        itemNumbers:
          description: Empty if the notice is about the whole file.
          items:
            type: string
          type: array
        message:
          type: string
        title:
          type: string
      required:
        - title
        - message
        - itemNumbers
      type: object
    TextMap:
      additionalProperties:
        maxLength: 2000
        type: string
      maxProperties: 200
      type: object
    TimeEntry:
      allOf:
        - $ref: '#/components/schemas/TimeEntryInput'
        - properties:
            createdAt:
              $ref: '#/components/schemas/Timestamp'
            documentId:
              allOf:
                - $ref: '#/components/schemas/NullableUuid'
              description: The final invoice that bills and locks the entry.
              nullable: true
              x-go-type-skip-optional-pointer: false
            id:
              $ref: '#/components/schemas/Uuid'
            minutes:
              description: End minus start minus break.
              type: integer
            updatedAt:
              $ref: '#/components/schemas/Timestamp'
          required:
            - version
            - siteId
            - date
            - start
            - end
            - breakMin
            - activity
            - worker
            - isNonBillable
            - id
            - createdAt
            - updatedAt
            - minutes
            - documentId
          type: object
    TimeEntryInput:
      properties:
        activity:
          $ref: '#/components/schemas/ShortText'
        breakMin:
          maximum: 1440
          minimum: 0
          type: integer
        date:
          $ref: '#/components/schemas/Date'
        end:
          $ref: '#/components/schemas/TimeOfDay'
        isNonBillable:
          description: The time is not charged by the hour, as on a fixed-price job.
          type: boolean
        siteId:
          $ref: '#/components/schemas/NullableUuid'
        start:
          $ref: '#/components/schemas/TimeOfDay'
        version:
          $ref: '#/components/schemas/Version'
        worker:
          $ref: '#/components/schemas/ShortText'
      required:
        - version
        - date
        - start
        - end
      type: object
    TimeEntryPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/TimeEntry'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
    TimeOfDay:
      pattern: ^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$
      type: string
      x-error-message: Enter a time from 00:00 to 24:00.
    Timestamp:
      format: date-time
      type: string
    TrialBalance:
      properties:
        endDate:
          $ref: '#/components/schemas/Date'
        rows:
          items:
            $ref: '#/components/schemas/TrialBalanceRow'
          type: array
        startDate:
          $ref: '#/components/schemas/Date'
      required:
        - startDate
        - endDate
        - rows
      type: object
    TrialBalanceRow:
      description: Balances are debits minus credits. Revenue and expense accounts start at zero on 1 January.
      properties:
        accountId:
          $ref: '#/components/schemas/Uuid'
        closingBalance:
          $ref: '#/components/schemas/Amount'
        credit:
          $ref: '#/components/schemas/Amount'
        debit:
          $ref: '#/components/schemas/Amount'
        name:
          type: string
        number:
          type: string
        openingBalance:
          $ref: '#/components/schemas/Amount'
      required:
        - accountId
        - number
        - name
        - openingBalance
        - debit
        - credit
        - closingBalance
      type: object
    Unit:
      maxLength: 20
      type: string
    Uuid:
      format: uuid
      type: string
    VatAmount:
      properties:
        net:
          $ref: '#/components/schemas/Amount'
        vat:
          $ref: '#/components/schemas/Amount'
        vatRate:
          $ref: '#/components/schemas/Percentage'
      required:
        - vatRate
        - net
        - vat
      type: object
    Version:
      description: Zero to create a record, otherwise the version last read.
      minimum: 0
      type: integer
    WriteOff:
      properties:
        amount:
          $ref: '#/components/schemas/Amount'
        createdAt:
          $ref: '#/components/schemas/Timestamp'
        date:
          $ref: '#/components/schemas/Date'
        documentId:
          $ref: '#/components/schemas/Uuid'
        id:
          $ref: '#/components/schemas/Uuid'
        kind:
          $ref: '#/components/schemas/WriteOffKind'
        paymentId:
          $ref: '#/components/schemas/NullableUuid'
        reversedAt:
          $ref: '#/components/schemas/NullableTimestamp'
        updatedAt:
          $ref: '#/components/schemas/Timestamp'
        vatBreakdown:
          description: The corrected net amount and VAT of each rate. Empty for a fee waiver.
          items:
            $ref: '#/components/schemas/VatAmount'
          type: array
        version:
          $ref: '#/components/schemas/Version'
      required:
        - id
        - version
        - createdAt
        - updatedAt
        - documentId
        - paymentId
        - kind
        - date
        - amount
        - vatBreakdown
        - reversedAt
      type: object
    WriteOffInput:
      properties:
        amount:
          allOf:
            - $ref: '#/components/schemas/NullableAmount'
          description: Including VAT. The default is what is open of the invoice or, for a fee waiver, of its fees.
        date:
          $ref: '#/components/schemas/Date'
        documentId:
          $ref: '#/components/schemas/Uuid'
        id:
          $ref: '#/components/schemas/Uuid'
        kind:
          $ref: '#/components/schemas/WriteOffKind'
        paymentId:
          allOf:
            - $ref: '#/components/schemas/NullableUuid'
          description: The short payment that this write-off completes. Reversing it reverses the write-off.
      required:
        - id
        - documentId
        - kind
      type: object
    WriteOffKind:
      enum:
        - cashDiscount
        - badDebt
        - feeWaiver
      type: string
    WriteOffPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/WriteOff'
          type: array
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
      required:
        - items
        - nextCursor
      type: object
  securitySchemes:
    bearerAuth:
      scheme: bearer
      type: http
info:
  description: Every record belongs to the company of the session. Decimals are strings.
  title: Corbel API
  version: 1.0.0
openapi: 3.0.3
paths:
  /account-assignments:
    get:
      operationId: listAccountAssignments
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountAssignmentPage'
          description: One page of account assignments
        default:
          $ref: '#/components/responses/Problem'
      summary: List account assignments
      tags:
        - ledger
  /account-assignments/{id}:
    delete:
      operationId: deleteAccountAssignment
      parameters:
        - $ref: '#/components/parameters/ExpectedVersion'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        "204":
          description: Deleted
        default:
          $ref: '#/components/responses/Problem'
      summary: Delete the assignment of one VAT rate
      tags:
        - ledger
    get:
      operationId: getAccountAssignment
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountAssignment'
          description: The account assignment
        default:
          $ref: '#/components/responses/Problem'
      summary: Read one account assignment
      tags:
        - ledger
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putAccountAssignment
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountAssignmentInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountAssignment'
          description: The stored account assignment
        default:
          $ref: '#/components/responses/Problem'
      summary: Create or replace one account assignment; it applies to later postings
      tags:
        - ledger
  /accounts:
    get:
      operationId: listAccounts
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountPage'
          description: One page of accounts
        default:
          $ref: '#/components/responses/Problem'
      summary: List accounts
      tags:
        - ledger
  /accounts/{id}:
    delete:
      operationId: deleteAccount
      parameters:
        - $ref: '#/components/parameters/ExpectedVersion'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        "204":
          description: Deleted
        default:
          $ref: '#/components/responses/Problem'
      summary: Delete one account
      tags:
        - ledger
    get:
      operationId: getAccount
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: The account
        default:
          $ref: '#/components/responses/Problem'
      summary: Read one account
      tags:
        - ledger
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putAccount
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: The stored account
        default:
          $ref: '#/components/responses/Problem'
      summary: Create or replace one account
      tags:
        - ledger
  /api-keys:
    get:
      operationId: listApiKeys
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiKeyList'
          description: Every key, without its secret
        default:
          $ref: '#/components/responses/Problem'
      summary: List the API keys, newest first
      tags:
        - api-keys
    post:
      operationId: createApiKey
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApiKeyInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CreatedApiKey'
          description: The key with its secret, which no other response contains
        default:
          $ref: '#/components/responses/Problem'
      summary: Create an API key
      tags:
        - api-keys
  /api-keys/{id}:
    delete:
      operationId: revokeApiKey
      responses:
        "204":
          description: Revoked
        default:
          $ref: '#/components/responses/Problem'
      summary: Revoke an API key
      tags:
        - api-keys
    parameters:
      - $ref: '#/components/parameters/RecordId'
  /auth/request:
    post:
      operationId: requestSignInCode
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      responses:
        "202":
          description: The mail is queued
        default:
          $ref: '#/components/responses/Problem'
      security: []
      summary: Send a one-time code by e-mail
      tags:
        - auth
      x-body-limit-mb: 1
  /auth/sign-out:
    post:
      operationId: revokeCurrentSession
      responses:
        "204":
          description: Revoked
        default:
          $ref: '#/components/responses/Problem'
      summary: Revoke the session of this request
      tags:
        - auth
  /auth/verify:
    post:
      operationId: verifySignInCode
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInVerification'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: The new session
        default:
          $ref: '#/components/responses/Problem'
      security: []
      summary: Exchange a one-time code for a session token
      tags:
        - auth
      x-body-limit-mb: 1
  /bills:
    get:
      operationId: listBills
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - in: query
          name: siteId
          schema:
            $ref: '#/components/schemas/Uuid'
          x-go-type-skip-optional-pointer: false
        - in: query
          name: purchaseOrderId
          schema:
            $ref: '#/components/schemas/Uuid'
          x-go-type-skip-optional-pointer: false
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BillPage'
          description: One page of bills
        default:
          $ref: '#/components/responses/Problem'
      summary: List bills
      tags:
        - bills
  /bills/{id}:
    delete:
      operationId: deleteBill
      parameters:
        - $ref: '#/components/parameters/ExpectedVersion'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        "204":
          description: Deleted
        default:
          $ref: '#/components/responses/Problem'
      summary: Reverse the postings of one bill and remove it
      tags:
        - bills
    get:
      operationId: getBill
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Bill'
          description: The bill
        default:
          $ref: '#/components/responses/Problem'
      summary: Read one bill
      tags:
        - bills
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putBill
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BillInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Bill'
          description: The stored bill
        default:
          $ref: '#/components/responses/Problem'
      summary: Create or replace one bill; a posting that changes is reversed and posted anew
      tags:
        - bills
  /company:
    get:
      operationId: getCompany
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Company'
          description: The company
        default:
          $ref: '#/components/responses/Problem'
      summary: Read the company of the session
      tags:
        - company
    put:
      operationId: putCompany
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CompanyInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Company'
          description: The stored company
        default:
          $ref: '#/components/responses/Problem'
      summary: Replace the company of the session
      tags:
        - company
  /contacts:
    get:
      operationId: listContacts
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - in: query
          name: role
          schema:
            $ref: '#/components/schemas/ContactRole'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContactPage'
          description: One page of contacts
        default:
          $ref: '#/components/responses/Problem'
      summary: List contacts
      tags:
        - contacts
  /contacts/{id}:
    delete:
      operationId: deleteContact
      parameters:
        - $ref: '#/components/parameters/ExpectedVersion'
        - $ref: '#/components/parameters/SeenCursor'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        "204":
          description: Deleted
        default:
          $ref: '#/components/responses/Problem'
      summary: Delete one contact
      tags:
        - contacts
    get:
      operationId: getContact
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: The contact
        default:
          $ref: '#/components/responses/Problem'
      summary: Read one contact
      tags:
        - contacts
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putContact
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContactInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: The stored contact
        default:
          $ref: '#/components/responses/Problem'
      summary: Create or replace one contact
      tags:
        - contacts
  /contacts/{id}/archive:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: archiveContact
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: The stored contact
        default:
          $ref: '#/components/responses/Problem'
      summary: Archive one contact
      tags:
        - contacts
  /contacts/{id}/restore:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: restoreContact
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: The stored contact
        default:
          $ref: '#/components/responses/Problem'
      summary: Take one contact out of the archive
      tags:
        - contacts
  /documents:
    get:
      operationId: listDocuments
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - in: query
          name: type
          schema:
            $ref: '#/components/schemas/DocumentType'
        - in: query
          name: status
          schema:
            $ref: '#/components/schemas/DocumentStatus'
        - in: query
          name: contactId
          schema:
            $ref: '#/components/schemas/Uuid'
          x-go-type-skip-optional-pointer: false
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentPage'
          description: One page of documents
        default:
          $ref: '#/components/responses/Problem'
      summary: List documents
      tags:
        - documents
  /documents/{id}:
    delete:
      operationId: deleteDocument
      parameters:
        - $ref: '#/components/parameters/ExpectedVersion'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        "204":
          description: Deleted
        default:
          $ref: '#/components/responses/Problem'
      summary: Delete one document
      tags:
        - documents
    get:
      operationId: getDocument
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: The document
        default:
          $ref: '#/components/responses/Problem'
      summary: Read one document
      tags:
        - documents
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putDocument
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DocumentInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: The stored document
        default:
          $ref: '#/components/responses/Problem'
      summary: Create or replace one document
      tags:
        - documents
  /documents/{id}/accept:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: acceptOffer
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: The stored document
        default:
          $ref: '#/components/responses/Problem'
      summary: Record that the customer accepted a final offer
      tags:
        - documents
  /documents/{id}/archive:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: archiveDocument
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: The stored document
        default:
          $ref: '#/components/responses/Problem'
      summary: Archive a document
      tags:
        - documents
  /documents/{id}/bill-of-materials:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: printBillOfMaterials
      requestBody:
        content:
          application/json:
            schema:
              properties:
                rows:
                  items:
                    $ref: '#/components/schemas/MaterialRow'
                  maxItems: 20000
                  minItems: 1
                  type: array
              required:
                - rows
              type: object
        required: true
      responses:
        "200":
          content:
            application/pdf:
              schema:
                format: binary
                type: string
          description: The PDF
        default:
          $ref: '#/components/responses/Problem'
      summary: Print the material that a client has summed up for a document; nothing is stored
      tags:
        - documents
  /documents/{id}/bill-of-quantities:
    get:
      operationId: getBillOfQuantities
      parameters:
        - description: Without it, the price columns stay empty.
          in: query
          name: hasPrices
          schema:
            type: boolean
      responses:
        "200":
          content:
            application/pdf:
              schema:
                format: binary
                type: string
          description: The PDF
        default:
          $ref: '#/components/responses/Problem'
      summary: Print the positions of a document as a bill of quantities
      tags:
        - documents
    parameters:
      - $ref: '#/components/parameters/RecordId'
  /documents/{id}/decline:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: declineOffer
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: The stored document
        default:
          $ref: '#/components/responses/Problem'
      summary: Record that the customer declined a final offer
      tags:
        - documents
  /documents/{id}/e-invoice:
    get:
      description: If the document was finalized without required data, the answer is 422 e_invoice_incomplete.
      operationId: getEInvoice
      responses:
        "200":
          content:
            application/xml:
              schema:
                format: binary
                type: string
          description: The Cross Industry Invoice. It never changes.
          headers:
            Content-Disposition:
              required: true
              schema:
                type: string
        default:
          $ref: '#/components/responses/Problem'
      summary: Read the EN 16931 XML of a final invoice or credit note
      tags:
        - documents
    parameters:
      - $ref: '#/components/parameters/RecordId'
  /documents/{id}/finalize:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: finalizeDocument
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FinalizeRequest'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: The final document; a repeated request returns the same number
        default:
          $ref: '#/components/responses/Problem'
      summary: Number, post and lock a draft
      tags:
        - documents
  /documents/{id}/gaeb:
    get:
      operationId: exportBid
      responses:
        "200":
          content:
            application/xml:
              schema:
                format: binary
                type: string
          description: The X84 file
          headers:
            Content-Disposition:
              required: true
              schema:
                type: string
        default:
          $ref: '#/components/responses/Problem'
      summary: Export an imported offer, draft or final, as a GAEB X84 bid
      tags:
        - gaeb
    parameters:
      - $ref: '#/components/parameters/RecordId'
  /documents/{id}/gaeb/notices:
    get:
      operationId: listBidNotices
      responses:
        "200":
          content:
            application/json:
              schema:
                properties:
                  items:
                    items:
                      $ref: '#/components/schemas/TenderNotice'
                    type: array
                required:
                  - items
                type: object
          description: The notices
        default:
          $ref: '#/components/responses/Problem'
      summary: List where an offer is incomplete or departs from its X83
      tags:
        - gaeb
    parameters:
      - $ref: '#/components/parameters/RecordId'
  /documents/{id}/mail-text:
    get:
      operationId: getDocumentMailText
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MailText'
          description: The standard text in the company's language
        default:
          $ref: '#/components/responses/Problem'
      summary: Read the subject and message that a send request defaults to
      tags:
        - documents
    parameters:
      - $ref: '#/components/parameters/RecordId'
  /documents/{id}/pdf:
    get:
      operationId: getDocumentPdf
      responses:
        "200":
          content:
            application/pdf:
              schema:
                format: binary
                type: string
          description: The PDF. That of a final document never changes.
          headers:
            Content-Disposition:
              required: true
              schema:
                type: string
        default:
          $ref: '#/components/responses/Problem'
      summary: Read the PDF of a document
      tags:
        - documents
    parameters:
      - $ref: '#/components/parameters/RecordId'
  /documents/{id}/reminders:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: createReminder
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReminderRequest'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: The finalized reminder
        default:
          $ref: '#/components/responses/Problem'
      summary: Issue the next reminder of an overdue invoice; the same id issues once
      tags:
        - payments
  /documents/{id}/reopen:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: reopenOffer
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: The stored document
        default:
          $ref: '#/components/responses/Problem'
      summary: Withdraw the recorded decision on an offer
      tags:
        - documents
  /documents/{id}/restore:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: restoreDocument
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: The stored document
        default:
          $ref: '#/components/responses/Problem'
      summary: Take a document out of the archive
      tags:
        - documents
  /documents/{id}/send:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: sendDocument
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendRequest'
        required: true
      responses:
        "202":
          description: The mail is queued
        default:
          $ref: '#/components/responses/Problem'
      summary: Mail the PDF of a final document
      tags:
        - documents
  /documents/{id}/signatures:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: createSignature
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignatureInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Signature'
          description: The signature, which never changes. The same id is stored once.
        default:
          $ref: '#/components/responses/Problem'
      summary: Add a customer's signature to a final offer, hourly report, delivery note or repair order
      tags:
        - documents
  /documents/{id}/signatures/{signatureId}/pdf:
    get:
      operationId: getSignedPdf
      responses:
        "200":
          content:
            application/pdf:
              schema:
                format: binary
                type: string
          description: The signed copy, which never changes
          headers:
            Content-Disposition:
              required: true
              schema:
                type: string
        default:
          $ref: '#/components/responses/Problem'
      summary: Read the copy of a document that carries a signature
      tags:
        - documents
    parameters:
      - $ref: '#/components/parameters/RecordId'
      - $ref: '#/components/parameters/SignatureId'
  /documents/{id}/signatures/{signatureId}/preview:
    get:
      operationId: getSignedPreview
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Preview'
          description: The pages
        default:
          $ref: '#/components/responses/Problem'
      summary: Lay out the signed copy
      tags:
        - documents
    parameters:
      - $ref: '#/components/parameters/RecordId'
      - $ref: '#/components/parameters/SignatureId'
  /exports/archive:
    get:
      operationId: exportArchive
      responses:
        "200":
          content:
            application/zip:
              schema:
                format: binary
                type: string
          description: A ZIP file, streamed
        default:
          $ref: '#/components/responses/Problem'
      summary: Export all records, PDFs and images
      tags:
        - exports
      x-timeout-seconds: 3600
  /exports/contacts:
    get:
      operationId: exportContacts
      responses:
        "200":
          content:
            text/csv:
              schema:
                format: binary
                type: string
          description: CSV with the separators of the company's locale
        default:
          $ref: '#/components/responses/Problem'
      summary: Export every contact
      tags:
        - exports
  /exports/datev:
    get:
      operationId: exportDatevBatch
      parameters:
        - in: query
          name: startDate
          required: true
          schema:
            $ref: '#/components/schemas/Date'
        - description: In the calendar year of startDate.
          in: query
          name: endDate
          required: true
          schema:
            $ref: '#/components/schemas/Date'
        - in: query
          name: adviserNumber
          required: true
          schema:
            maximum: 9999999
            minimum: 1001
            type: integer
        - in: query
          name: clientNumber
          required: true
          schema:
            maximum: 99999
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            text/csv:
              schema:
                format: binary
                type: string
          description: An EXTF file of format version 13, in Windows-1252
          headers:
            Content-Disposition:
              required: true
              schema:
                type: string
        default:
          $ref: '#/components/responses/Problem'
      summary: Write the journal of a period as a DATEV posting batch
      tags:
        - ledger
  /exports/documents:
    get:
      operationId: exportDocuments
      parameters:
        - in: query
          name: documentId
          schema:
            $ref: '#/components/schemas/Uuid'
        - in: query
          name: startDate
          schema:
            $ref: '#/components/schemas/Date'
        - description: Inclusive.
          in: query
          name: endDate
          schema:
            $ref: '#/components/schemas/Date'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentFile'
          description: The document file
        default:
          $ref: '#/components/responses/Problem'
      summary: Export documents with their positions and contacts
      tags:
        - exports
      x-timeout-seconds: 600
  /exports/ledger-report:
    get:
      operationId: exportLedgerReport
      parameters:
        - in: query
          name: type
          required: true
          schema:
            $ref: '#/components/schemas/LedgerReportType'
        - in: query
          name: format
          required: true
          schema:
            enum:
              - pdf
              - csv
            type: string
        - $ref: '#/components/parameters/LedgerStartDate'
        - $ref: '#/components/parameters/LedgerEndDate'
        - description: Required for accountLedger.
          in: query
          name: accountId
          schema:
            $ref: '#/components/schemas/Uuid'
      responses:
        "200":
          content:
            application/pdf:
              schema:
                format: binary
                type: string
            text/csv:
              schema:
                format: binary
                type: string
          description: The file. A balance sheet is dated endDate.
          headers:
            Content-Disposition:
              required: true
              schema:
                type: string
        default:
          $ref: '#/components/responses/Problem'
      summary: Write a report as a file
      tags:
        - ledger
  /exports/products:
    get:
      operationId: exportProducts
      responses:
        "200":
          content:
            text/csv:
              schema:
                format: binary
                type: string
          description: CSV with the separators of the company's locale
        default:
          $ref: '#/components/responses/Problem'
      summary: Export every product
      tags:
        - exports
  /exports/time-entries:
    get:
      operationId: exportTimeEntries
      parameters:
        - $ref: '#/components/parameters/TimeEntryStartDate'
        - $ref: '#/components/parameters/TimeEntryEndDate'
        - $ref: '#/components/parameters/TimeEntrySiteId'
        - $ref: '#/components/parameters/TimeEntryWorker'
      responses:
        "200":
          content:
            text/csv:
              schema:
                format: binary
                type: string
          description: CSV with the language and separators of the company's locale
        default:
          $ref: '#/components/responses/Problem'
      summary: Export time entries for payroll, by worker and date
      tags:
        - time-entries
  /healthz:
    get:
      operationId: getHealth
      responses:
        "200":
          description: The server accepts requests
      security: []
      summary: Report that the server accepts requests
      tags:
        - system
  /imports/contacts:
    post:
      operationId: importContacts
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/CsvImportForm'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CsvImportReport'
          description: What was imported, or would be
        default:
          $ref: '#/components/responses/Problem'
      summary: Import contacts from CSV
      tags:
        - imports
      x-body-limit-mb: 50
      x-timeout-seconds: 600
  /imports/documents:
    post:
      operationId: importDocuments
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          multipart/form-data:
            schema:
              properties:
                file:
                  description: JSON of the schema DocumentFile.
                  format: binary
                  type: string
              required:
                - file
              type: object
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentImportReport'
          description: What was imported
        default:
          $ref: '#/components/responses/Problem'
      summary: Import a document file as drafts
      tags:
        - imports
      x-body-limit-mb: 50
      x-timeout-seconds: 600
  /imports/gaeb:
    post:
      operationId: importTender
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          multipart/form-data:
            schema:
              properties:
                file:
                  format: binary
                  type: string
              required:
                - file
              type: object
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TenderImportReport'
          description: The new draft and what needs attention
        default:
          $ref: '#/components/responses/Problem'
      summary: Import a GAEB X83 bill of quantities as a draft offer
      tags:
        - gaeb
      x-body-limit-mb: 50
      x-timeout-seconds: 600
  /imports/products:
    post:
      operationId: importProducts
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/CsvImportForm'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CsvImportReport'
          description: What was imported, or would be
        default:
          $ref: '#/components/responses/Problem'
      summary: Import products from CSV
      tags:
        - imports
      x-body-limit-mb: 50
      x-timeout-seconds: 600
  /journal-entries:
    get:
      operationId: listJournalEntries
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - in: query
          name: documentId
          schema:
            $ref: '#/components/schemas/Uuid'
          x-go-type-skip-optional-pointer: false
        - in: query
          name: billId
          schema:
            $ref: '#/components/schemas/Uuid'
          x-go-type-skip-optional-pointer: false
        - in: query
          name: startDate
          schema:
            $ref: '#/components/schemas/Date'
        - in: query
          name: endDate
          schema:
            $ref: '#/components/schemas/Date'
        - description: Words that must all occur in the description, ignoring letter case.
          in: query
          name: search
          schema:
            maxLength: 200
            type: string
        - description: Entries with a line on this account.
          in: query
          name: accountId
          schema:
            $ref: '#/components/schemas/Uuid'
        - description: Entries with a line on an account of one of these types.
          explode: false
          in: query
          name: accountTypes
          schema:
            items:
              $ref: '#/components/schemas/AccountType'
            type: array
        - description: True selects the postings of manual entries.
          in: query
          name: isManual
          schema:
            type: boolean
        - description: Entries with a line in one of these categories, at vatRate if that is given.
          explode: false
          in: query
          name: taxCategories
          schema:
            items:
              $ref: '#/components/schemas/TaxCategory'
            type: array
        - in: query
          name: vatRate
          schema:
            pattern: ^[0-9]{1,3}(\.[0-9]{1,4})?$
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JournalEntryPage'
          description: One page of journal entries
        default:
          $ref: '#/components/responses/Problem'
      summary: List journal entries, newest first
      tags:
        - ledger
  /manual-entries:
    get:
      operationId: listManualEntries
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ManualEntryPage'
          description: One page of manual entries
        default:
          $ref: '#/components/responses/Problem'
      summary: List manual entries
      tags:
        - ledger
  /manual-entries/{id}:
    delete:
      operationId: deleteManualEntry
      parameters:
        - $ref: '#/components/parameters/ExpectedVersion'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        "204":
          description: Deleted
        default:
          $ref: '#/components/responses/Problem'
      summary: Reverse the posting of one manual entry and remove it
      tags:
        - ledger
    get:
      operationId: getManualEntry
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ManualEntry'
          description: The manual entry
        default:
          $ref: '#/components/responses/Problem'
      summary: Read one manual entry
      tags:
        - ledger
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putManualEntry
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ManualEntryInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ManualEntry'
          description: The stored manual entry
        default:
          $ref: '#/components/responses/Problem'
      summary: Post one manual entry; replacing it reverses the earlier posting
      tags:
        - ledger
  /measurements:
    get:
      operationId: listMeasurements
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - in: query
          name: siteId
          schema:
            $ref: '#/components/schemas/Uuid'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MeasurementPage'
          description: One page of measurements
        default:
          $ref: '#/components/responses/Problem'
      summary: List measurements
      tags:
        - measurements
  /measurements/{id}:
    delete:
      operationId: deleteMeasurement
      parameters:
        - $ref: '#/components/parameters/ExpectedVersion'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        "204":
          description: Deleted
        default:
          $ref: '#/components/responses/Problem'
      summary: Delete one measurement
      tags:
        - measurements
    get:
      operationId: getMeasurement
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Measurement'
          description: The measurement
        default:
          $ref: '#/components/responses/Problem'
      summary: Read one measurement
      tags:
        - measurements
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putMeasurement
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MeasurementInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Measurement'
          description: The stored measurement
        default:
          $ref: '#/components/responses/Problem'
      summary: Create or replace one measurement
      tags:
        - measurements
  /media:
    post:
      description: JPEG, PNG, GIF or WebP, up to 15 MB and 50 megapixels. An id is stored once.
      operationId: uploadMedia
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          multipart/form-data:
            schema:
              properties:
                file:
                  format: binary
                  type: string
                id:
                  $ref: '#/components/schemas/Uuid'
              required:
                - file
              type: object
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MediaUpload'
          description: The stored image
        default:
          $ref: '#/components/responses/Problem'
      summary: Upload an image
      tags:
        - media
      x-body-limit-mb: 15
      x-timeout-seconds: 600
  /media/{id}:
    get:
      operationId: getMedia
      parameters:
        - in: query
          name: size
          schema:
            $ref: '#/components/schemas/MediaSize'
      responses:
        "200":
          content:
            image/*:
              schema:
                format: binary
                type: string
          description: The image
        default:
          $ref: '#/components/responses/Problem'
      summary: Read an image
      tags:
        - media
    parameters:
      - $ref: '#/components/parameters/RecordId'
  /notes:
    get:
      operationId: listNotes
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - in: query
          name: targetType
          schema:
            $ref: '#/components/schemas/NoteTargetType'
        - in: query
          name: targetId
          schema:
            $ref: '#/components/schemas/Uuid'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotePage'
          description: One page of notes
        default:
          $ref: '#/components/responses/Problem'
      summary: List notes
      tags:
        - notes
  /notes/{id}:
    delete:
      operationId: deleteNote
      parameters:
        - $ref: '#/components/parameters/ExpectedVersion'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        "204":
          description: Deleted
        default:
          $ref: '#/components/responses/Problem'
      summary: Delete one note
      tags:
        - notes
    get:
      operationId: getNote
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Note'
          description: The note
        default:
          $ref: '#/components/responses/Problem'
      summary: Read one note
      tags:
        - notes
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putNote
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NoteInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Note'
          description: The stored note
        default:
          $ref: '#/components/responses/Problem'
      summary: Create or replace one note
      tags:
        - notes
  /number-ranges:
    get:
      operationId: listNumberRanges
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NumberRangePage'
          description: One page of number ranges
        default:
          $ref: '#/components/responses/Problem'
      summary: List number ranges
      tags:
        - documents
  /number-ranges/{id}:
    get:
      operationId: getNumberRange
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NumberRange'
          description: The number range
        default:
          $ref: '#/components/responses/Problem'
      summary: Read one number range
      tags:
        - documents
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putNumberRange
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NumberRangeInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NumberRange'
          description: The stored number range
        default:
          $ref: '#/components/responses/Problem'
      summary: Replace one number range
      tags:
        - documents
  /opening-receivables:
    post:
      operationId: createOpeningReceivable
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OpeningReceivableInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: A final invoice with isOpening set
        default:
          $ref: '#/components/responses/Problem'
      summary: Carry over an unpaid invoice from earlier books; the same id posts once
      tags:
        - payments
  /opening-receivables/{id}/cancel:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: cancelOpeningReceivable
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: The cancelled invoice
        default:
          $ref: '#/components/responses/Problem'
      summary: Reverse an opening receivable that has no payments, write-offs or fees
      tags:
        - payments
  /payments:
    get:
      operationId: listPayments
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - in: query
          name: documentId
          schema:
            $ref: '#/components/schemas/Uuid'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentPage'
          description: One page of payments
        default:
          $ref: '#/components/responses/Problem'
      summary: List payments
      tags:
        - payments
    post:
      operationId: createPayment
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PaymentInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: The stored payment
        default:
          $ref: '#/components/responses/Problem'
      summary: Record and post a payment; the same id posts once
      tags:
        - payments
  /payments/{id}/reverse:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: reversePayment
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: The reversed payment; a repeated request changes nothing
        default:
          $ref: '#/components/responses/Problem'
      summary: Reverse a payment together with its write-offs
      tags:
        - payments
  /previews:
    post:
      operationId: createPreview
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PreviewRequest'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Preview'
          description: The pages and their warnings
        default:
          $ref: '#/components/responses/Problem'
      summary: Lay out a document as it would print; nothing is stored
      tags:
        - documents
  /price-lists:
    get:
      operationId: listPriceLists
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceListPage'
          description: One page of price lists
        default:
          $ref: '#/components/responses/Problem'
      summary: List price lists
      tags:
        - catalog
  /price-lists/{id}:
    delete:
      operationId: deletePriceList
      parameters:
        - $ref: '#/components/parameters/ExpectedVersion'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        "204":
          description: Deleted
        default:
          $ref: '#/components/responses/Problem'
      summary: Delete one price list
      tags:
        - catalog
    get:
      operationId: getPriceList
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceList'
          description: The price list
        default:
          $ref: '#/components/responses/Problem'
      summary: Read one price list
      tags:
        - catalog
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putPriceList
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PriceListInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceList'
          description: The stored price list
        default:
          $ref: '#/components/responses/Problem'
      summary: Create or replace one price list
      tags:
        - catalog
  /products:
    get:
      operationId: listProducts
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - in: query
          name: kind
          schema:
            $ref: '#/components/schemas/ProductKind'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProductPage'
          description: One page of products
        default:
          $ref: '#/components/responses/Problem'
      summary: List products
      tags:
        - catalog
  /products/{id}:
    delete:
      operationId: deleteProduct
      parameters:
        - $ref: '#/components/parameters/ExpectedVersion'
        - $ref: '#/components/parameters/SeenCursor'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        "204":
          description: Deleted
        default:
          $ref: '#/components/responses/Problem'
      summary: Delete one product
      tags:
        - catalog
    get:
      operationId: getProduct
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: The product
        default:
          $ref: '#/components/responses/Problem'
      summary: Read one product
      tags:
        - catalog
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putProduct
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProductInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: The stored product
        default:
          $ref: '#/components/responses/Problem'
      summary: Create or replace one product
      tags:
        - catalog
  /products/{id}/archive:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: archiveProduct
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: The stored product
        default:
          $ref: '#/components/responses/Problem'
      summary: Archive a product
      tags:
        - catalog
  /products/{id}/restore:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: restoreProduct
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: The stored product
        default:
          $ref: '#/components/responses/Problem'
      summary: Take a product out of the archive
      tags:
        - catalog
  /reports/balance-sheet:
    get:
      operationId: getBalanceSheet
      parameters:
        - description: Defaults to today.
          in: query
          name: date
          schema:
            $ref: '#/components/schemas/Date'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BalanceSheet'
          description: The report
        default:
          $ref: '#/components/responses/Problem'
      summary: Report assets, liabilities and equity at the end of a day
      tags:
        - ledger
  /reports/profit-and-loss:
    get:
      operationId: getProfitAndLoss
      parameters:
        - $ref: '#/components/parameters/LedgerStartDate'
        - $ref: '#/components/parameters/LedgerEndDate'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProfitAndLoss'
          description: The report
        default:
          $ref: '#/components/responses/Problem'
      summary: Report revenue and expenses of a period
      tags:
        - ledger
  /reports/project-accounting:
    get:
      operationId: getProjectAccounting
      parameters:
        - $ref: '#/components/parameters/ProjectOrderId'
        - $ref: '#/components/parameters/ProjectSiteId'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProjectAccounting'
          description: The report
        default:
          $ref: '#/components/responses/Problem'
      summary: Compare the revenue and costs of one order or one site
      tags:
        - reports
  /reports/project-accounting/pdf:
    get:
      operationId: getProjectAccountingPdf
      parameters:
        - $ref: '#/components/parameters/ProjectOrderId'
        - $ref: '#/components/parameters/ProjectSiteId'
      responses:
        "200":
          content:
            application/pdf:
              schema:
                format: binary
                type: string
          description: The PDF
        default:
          $ref: '#/components/responses/Problem'
      summary: Print the project accounting of one order or one site
      tags:
        - reports
  /reports/tax-summary:
    get:
      operationId: getTaxSummary
      parameters:
        - $ref: '#/components/parameters/LedgerStartDate'
        - $ref: '#/components/parameters/LedgerEndDate'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaxSummary'
          description: The report
        default:
          $ref: '#/components/responses/Problem'
      summary: Report output and input VAT of a period by rate
      tags:
        - ledger
  /reports/trial-balance:
    get:
      operationId: getTrialBalance
      parameters:
        - $ref: '#/components/parameters/LedgerStartDate'
        - $ref: '#/components/parameters/LedgerEndDate'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TrialBalance'
          description: The report
        default:
          $ref: '#/components/responses/Problem'
      summary: Report the turnover and balance of each account that has postings
      tags:
        - ledger
  /sample-projects:
    get:
      operationId: listSampleProjects
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SampleProjectPage'
          description: One page of sample projects
        default:
          $ref: '#/components/responses/Problem'
      summary: List sample projects
      tags:
        - sample-projects
  /sample-projects/{id}:
    delete:
      operationId: deleteSampleProject
      parameters:
        - $ref: '#/components/parameters/ExpectedVersion'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        "204":
          description: Deleted
        default:
          $ref: '#/components/responses/Problem'
      summary: Delete one sample project
      tags:
        - sample-projects
    get:
      operationId: getSampleProject
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SampleProject'
          description: The sample project
        default:
          $ref: '#/components/responses/Problem'
      summary: Read one sample project
      tags:
        - sample-projects
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putSampleProject
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SampleProjectInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SampleProject'
          description: The stored sample project
        default:
          $ref: '#/components/responses/Problem'
      summary: Create or replace one sample project
      tags:
        - sample-projects
  /sessions:
    get:
      operationId: listSessions
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionList'
          description: The sessions that have not expired
        default:
          $ref: '#/components/responses/Problem'
      summary: List the user's signed-in devices, most recently used first
      tags:
        - auth
  /sessions/{id}:
    delete:
      operationId: revokeSession
      responses:
        "204":
          description: The user has no such session any more
        default:
          $ref: '#/components/responses/Problem'
      summary: Revoke one of the user's sessions and close its sockets
      tags:
        - auth
    parameters:
      - $ref: '#/components/parameters/RecordId'
  /sites:
    get:
      operationId: listSites
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - in: query
          name: contactId
          schema:
            $ref: '#/components/schemas/Uuid'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SitePage'
          description: One page of sites
        default:
          $ref: '#/components/responses/Problem'
      summary: List sites
      tags:
        - sites
  /sites/{id}:
    delete:
      operationId: deleteSite
      parameters:
        - $ref: '#/components/parameters/ExpectedVersion'
        - $ref: '#/components/parameters/SeenCursor'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        "204":
          description: Deleted
        default:
          $ref: '#/components/responses/Problem'
      summary: Delete one site
      tags:
        - sites
    get:
      operationId: getSite
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: The site
        default:
          $ref: '#/components/responses/Problem'
      summary: Read one site
      tags:
        - sites
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putSite
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SiteInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: The stored site
        default:
          $ref: '#/components/responses/Problem'
      summary: Create or replace one site
      tags:
        - sites
  /sites/{id}/archive:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: archiveSite
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: The stored site
        default:
          $ref: '#/components/responses/Problem'
      summary: Archive one site
      tags:
        - sites
  /sites/{id}/measurement-sheet:
    get:
      operationId: getMeasurementSheet
      responses:
        "200":
          content:
            application/pdf:
              schema:
                format: binary
                type: string
          description: The measurement sheet
        default:
          $ref: '#/components/responses/Problem'
      summary: Print the measurements of one site
      tags:
        - measurements
    parameters:
      - $ref: '#/components/parameters/RecordId'
  /sites/{id}/photos:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      description: Takes no version, so photos from several devices never conflict.
      operationId: changeSitePhotos
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SitePhotoChange'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: The stored site
        default:
          $ref: '#/components/responses/Problem'
      summary: Add and remove photos
      tags:
        - sites
  /sites/{id}/restore:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: restoreSite
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: The stored site
        default:
          $ref: '#/components/responses/Problem'
      summary: Take one site out of the archive
      tags:
        - sites
  /sync/changes:
    get:
      operationId: listChanges
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangePage'
          description: One page of changes
        default:
          $ref: '#/components/responses/Problem'
      summary: List the changes after a cursor, in commit order
      tags:
        - sync
  /template-types:
    get:
      operationId: listTemplateTypes
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TemplateTypeList'
          description: Templates and sample values in the company's locale
        default:
          $ref: '#/components/responses/Problem'
      summary: Read the built-in template and the fields of every document and report type
      tags:
        - templates
  /templates:
    get:
      operationId: listTemplates
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - in: query
          name: docType
          schema:
            $ref: '#/components/schemas/TemplateType'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TemplatePage'
          description: One page of templates
        default:
          $ref: '#/components/responses/Problem'
      summary: List the company's own templates
      tags:
        - templates
  /templates/{id}:
    delete:
      operationId: deleteTemplate
      parameters:
        - $ref: '#/components/parameters/ExpectedVersion'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        "204":
          description: Deleted
        default:
          $ref: '#/components/responses/Problem'
      summary: Delete one template, which restores the built-in one
      tags:
        - templates
    get:
      operationId: getTemplate
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Template'
          description: The template
        default:
          $ref: '#/components/responses/Problem'
      summary: Read one template
      tags:
        - templates
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putTemplate
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TemplateInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Template'
          description: The stored template
        default:
          $ref: '#/components/responses/Problem'
      summary: Create or replace one template
      tags:
        - templates
  /time-entries:
    get:
      operationId: listTimeEntries
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/TimeEntryStartDate'
        - $ref: '#/components/parameters/TimeEntryEndDate'
        - $ref: '#/components/parameters/TimeEntrySiteId'
        - $ref: '#/components/parameters/TimeEntryWorker'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntryPage'
          description: One page of time entries
        default:
          $ref: '#/components/responses/Problem'
      summary: List time entries, newest first
      tags:
        - time-entries
  /time-entries/{id}:
    delete:
      operationId: deleteTimeEntry
      parameters:
        - $ref: '#/components/parameters/ExpectedVersion'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        "204":
          description: Deleted
        default:
          $ref: '#/components/responses/Problem'
      summary: Delete one time entry that is not billed
      tags:
        - time-entries
    get:
      operationId: getTimeEntry
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntry'
          description: The time entry
        default:
          $ref: '#/components/responses/Problem'
      summary: Read one time entry
      tags:
        - time-entries
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putTimeEntry
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TimeEntryInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntry'
          description: The stored time entry
        default:
          $ref: '#/components/responses/Problem'
      summary: Create or replace one time entry that is not billed
      tags:
        - time-entries
  /write-offs:
    get:
      operationId: listWriteOffs
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - in: query
          name: documentId
          schema:
            $ref: '#/components/schemas/Uuid'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteOffPage'
          description: One page of write-offs
        default:
          $ref: '#/components/responses/Problem'
      summary: List write-offs
      tags:
        - payments
    post:
      operationId: createWriteOff
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WriteOffInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteOff'
          description: The stored write-off
        default:
          $ref: '#/components/responses/Problem'
      summary: Settle an open amount without money; the same id posts once
      tags:
        - payments
  /write-offs/{id}/reverse:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: reverseWriteOff
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteOff'
          description: The reversed write-off; a repeated request changes nothing
        default:
          $ref: '#/components/responses/Problem'
      summary: Reverse a write-off, so that its amount is open again
      tags:
        - payments
security:
  - bearerAuth: []
