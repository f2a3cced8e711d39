paths:
  siteReport:
    get:
      operationId: getMonthlyReport
      summary: Get the figures of a site's monthly report
      parameters:
        - { name: siteId, in: path, required: true, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - name: month
          in: query
          required: true
          description: "`YYYY-MM`, in the site's time zone."
          schema: { type: string, pattern: '^2\d{3}-(0[1-9]|1[0-2])$' }
      responses:
        '200':
          description: The report.
          content:
            application/json:
              schema: { $ref: '#/schemas/MonthlyReport' }
        default: { $ref: 'common.yaml#/responses/Problem' }

schemas:
  ReportSeverity: { type: string, enum: [info, warning, critical] }

  MonthlyReport:
    type: object
    required:
      [
        org_name,
        site_name,
        timezone,
        created_at,
        is_complete,
        usage,
        previous_usage,
        alert_summaries,
        alerts,
        policies,
      ]
    properties:
      org_name: { type: string }
      site_name: { type: string }
      timezone: { type: string }
      created_at: { $ref: 'common.yaml#/schemas/Timestamp' }
      is_complete:
        description: False for the current month. Then `previous_usage` covers only the same days of its month.
        type: boolean
      usage: { $ref: 'statistics.yaml#/schemas/Usage' }
      previous_usage: { $ref: 'statistics.yaml#/schemas/Usage' }
      alert_summaries:
        description: The alerts raised in the month, for each severity that occurred.
        type: array
        items:
          type: object
          required:
            [
              severity,
              raised_count,
              acknowledged_count,
              cleared_count,
              median_minutes_to_acknowledge,
              median_minutes_to_clear,
            ]
          properties:
            severity: { $ref: '#/schemas/ReportSeverity' }
            raised_count: { type: integer }
            acknowledged_count: { type: integer }
            cleared_count: { type: integer }
            median_minutes_to_acknowledge: { type: [number, 'null'] }
            median_minutes_to_clear: { type: [number, 'null'] }
      alerts:
        description: The 30 most severe alerts raised in the month.
        type: array
        items:
          type: object
          required: [title, source_name, severity, raised_at, minutes_to_acknowledge, minutes_to_clear]
          properties:
            title: { type: string }
            source_name: { type: string }
            severity: { $ref: '#/schemas/ReportSeverity' }
            raised_at: { $ref: 'common.yaml#/schemas/Timestamp' }
            minutes_to_acknowledge: { type: [number, 'null'] }
            minutes_to_clear: { type: [number, 'null'] }
      policies:
        description: The policies that changed a unit or refused a command in the month.
        type: array
        items:
          type: object
          required: [name, type, applied_count, refused_count]
          properties:
            name: { type: string }
            type: { type: [string, 'null'], description: Null once the policy is deleted or renamed. }
            applied_count: { type: integer, description: The policy's own commands that were applied. }
            refused_count: { type: integer, description: Users' commands that it refused. }
