paths:
  /reports/profit-and-loss:
    get:
      operationId: getProfitAndLoss
      tags: [ledger]
      summary: Report revenue and expenses of a period
      parameters:
        - $ref: '#/components/parameters/LedgerStartDate'
        - $ref: '#/components/parameters/LedgerEndDate'
      responses:
        '200':
          description: The report
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProfitAndLoss' }
        default: { $ref: '#/components/responses/Problem' }
  /reports/balance-sheet:
    get:
      operationId: getBalanceSheet
      tags: [ledger]
      summary: Report assets, liabilities and equity at the end of a day
      parameters:
        - name: date
          in: query
          description: Defaults to today.
          schema: { $ref: '#/components/schemas/Date' }
      responses:
        '200':
          description: The report
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BalanceSheet' }
        default: { $ref: '#/components/responses/Problem' }
  /reports/tax-summary:
    get:
      operationId: getTaxSummary
      tags: [ledger]
      summary: Report output and input VAT of a period by rate
      parameters:
        - $ref: '#/components/parameters/LedgerStartDate'
        - $ref: '#/components/parameters/LedgerEndDate'
      responses:
        '200':
          description: The report
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TaxSummary' }
        default: { $ref: '#/components/responses/Problem' }
  /reports/trial-balance:
    get:
      operationId: getTrialBalance
      tags: [ledger]
      summary: Report the turnover and balance of each account that has postings
      parameters:
        - $ref: '#/components/parameters/LedgerStartDate'
        - $ref: '#/components/parameters/LedgerEndDate'
      responses:
        '200':
          description: The report
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TrialBalance' }
        default: { $ref: '#/components/responses/Problem' }
  /exports/ledger-report:
    get:
      operationId: exportLedgerReport
      tags: [ledger]
      summary: Write a report as a file
      parameters:
        - name: type
          in: query
          required: true
          schema: { $ref: '#/components/schemas/LedgerReportType' }
        - name: format
          in: query
          required: true
          schema: { type: string, enum: [pdf, csv] }
        - $ref: '#/components/parameters/LedgerStartDate'
        - $ref: '#/components/parameters/LedgerEndDate'
        - name: accountId
          in: query
          description: Required for accountLedger.
          schema: { $ref: '#/components/schemas/Uuid' }
      responses:
        '200':
          description: The file. A balance sheet is dated endDate.
          headers:
            Content-Disposition:
              required: true
              schema: { type: string }
          content:
            application/pdf:
              schema: { type: string, format: binary }
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /exports/datev:
    get:
      operationId: exportDatevBatch
      tags: [ledger]
      summary: Write the journal of a period as a DATEV posting batch
      parameters:
        - name: startDate
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Date' }
        - name: endDate
          in: query
          description: In the calendar year of startDate.
          required: true
          schema: { $ref: '#/components/schemas/Date' }
        - name: adviserNumber
          in: query
          required: true
          schema: { type: integer, minimum: 1001, maximum: 9999999 }
        - name: clientNumber
          in: query
          required: true
          schema: { type: integer, minimum: 1, maximum: 99999 }
      responses:
        '200':
          description: An EXTF file of format version 13, in Windows-1252
          headers:
            Content-Disposition:
              required: true
              schema: { type: string }
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    LedgerStartDate:
      name: startDate
      in: query
      description: Defaults to 1 January of the year of endDate.
      schema: { $ref: '#/components/schemas/Date' }
    LedgerEndDate:
      name: endDate
      in: query
      description: Included in the period. Defaults to today.
      schema: { $ref: '#/components/schemas/Date' }
  schemas:
    LedgerReportType:
      type: string
      enum:
        [
          profitAndLoss,
          balanceSheet,
          taxSummary,
          trialBalance,
          journal,
          accountLedger,
        ]
    AccountAmount:
      type: object
      required: [accountId, number, name, amount]
      properties:
        accountId: { $ref: '#/components/schemas/Uuid' }
        number: { type: string }
        name: { type: string }
        amount: { $ref: '#/components/schemas/Amount' }
    ProfitInterval:
      type: object
      required: [startDate, endDate, revenue, expenses]
      properties:
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
        revenue: { $ref: '#/components/schemas/Amount' }
        expenses: { $ref: '#/components/schemas/Amount' }
    ProfitIntervalUnit:
      type: string
      enum: [week, month, quarter, year]
    ProfitAndLoss:
      type: object
      required:
        [
          startDate,
          endDate,
          revenueTotal,
          expenseTotal,
          profit,
          revenueRows,
          expenseRows,
          intervalUnit,
          intervals,
        ]
      properties:
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
        revenueTotal: { $ref: '#/components/schemas/Amount' }
        expenseTotal: { $ref: '#/components/schemas/Amount' }
        profit: { $ref: '#/components/schemas/Amount' }
        revenueRows:
          type: array
          items: { $ref: '#/components/schemas/AccountAmount' }
        expenseRows:
          type: array
          items: { $ref: '#/components/schemas/AccountAmount' }
        intervalUnit: { $ref: '#/components/schemas/ProfitIntervalUnit' }
        intervals:
          type: array
          items: { $ref: '#/components/schemas/ProfitInterval' }
    BalanceSheet:
      type: object
      description: The tax accounts are assets if their sum is a debit, and liabilities otherwise.
      required:
        [
          date,
          assetTotal,
          liabilityTotal,
          equityTotal,
          assetRows,
          liabilityRows,
          equityRows,
          retainedProfit,
          currentProfit,
        ]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        assetTotal: { $ref: '#/components/schemas/Amount' }
        liabilityTotal: { $ref: '#/components/schemas/Amount' }
        equityTotal:
          description: The sum of equityRows, retainedProfit and currentProfit.
          allOf: [{ $ref: '#/components/schemas/Amount' }]
        assetRows:
          type: array
          items: { $ref: '#/components/schemas/AccountAmount' }
        liabilityRows:
          type: array
          items: { $ref: '#/components/schemas/AccountAmount' }
        equityRows:
          type: array
          items: { $ref: '#/components/schemas/AccountAmount' }
        retainedProfit:
          description: The profit of earlier calendar years.
          allOf: [{ $ref: '#/components/schemas/Amount' }]
        currentProfit:
          description: The profit from 1 January to date.
          allOf: [{ $ref: '#/components/schemas/Amount' }]
    TaxSummaryRow:
      type: object
      required: [category, vatRate, net, outputVat, inputVat]
      properties:
        category: { $ref: '#/components/schemas/TaxCategory' }
        vatRate: { $ref: '#/components/schemas/Percentage' }
        net: { $ref: '#/components/schemas/Amount' }
        outputVat: { $ref: '#/components/schemas/Amount' }
        inputVat: { $ref: '#/components/schemas/Amount' }
    TaxSummary:
      type: object
      required:
        [
          startDate,
          endDate,
          rows,
          outputVat,
          inputVat,
          vatPayable,
          manualTotal,
          taxAccountTotal,
        ]
      properties:
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
        rows:
          type: array
          items: { $ref: '#/components/schemas/TaxSummaryRow' }
        outputVat: { $ref: '#/components/schemas/Amount' }
        inputVat: { $ref: '#/components/schemas/Amount' }
        vatPayable:
          description: outputVat minus inputVat.
          allOf: [{ $ref: '#/components/schemas/Amount' }]
        manualTotal:
          description: Credits minus debits of manual entries on tax accounts, such as payments to the tax office.
          allOf: [{ $ref: '#/components/schemas/Amount' }]
        taxAccountTotal:
          description: vatPayable plus manualTotal, which is the change of all tax accounts in the period.
          allOf: [{ $ref: '#/components/schemas/Amount' }]
    TrialBalanceRow:
      type: object
      description: Balances are debits minus credits. Revenue and expense accounts start at zero on 1 January.
      required:
        [accountId, number, name, openingBalance, debit, credit, closingBalance]
      properties:
        accountId: { $ref: '#/components/schemas/Uuid' }
        number: { type: string }
        name: { type: string }
        openingBalance: { $ref: '#/components/schemas/Amount' }
        debit: { $ref: '#/components/schemas/Amount' }
        credit: { $ref: '#/components/schemas/Amount' }
        closingBalance: { $ref: '#/components/schemas/Amount' }
    TrialBalance:
      type: object
      required: [startDate, endDate, rows]
      properties:
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
        rows:
          type: array
          items: { $ref: '#/components/schemas/TrialBalanceRow' }
