paths:
  sites:
    get:
      operationId: listSites
      summary: List all of the member's sites by name
      responses:
        '200':
          description: The sites, on one page.
          content:
            application/json:
              schema:
                type: object
                required: [items, next_cursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/SiteSummary' } }
                  next_cursor: { $ref: 'common.yaml#/schemas/NextCursor' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    post:
      operationId: createSite
      summary: Create a site
      requestBody: { $ref: '#/requestBodies/SiteInput' }
      responses:
        '201': { $ref: '#/responses/Site' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  site:
    parameters:
      - $ref: '#/parameters/SiteId'
    get:
      operationId: getSite
      summary: Get a site with its gateways and units
      responses:
        '200':
          description: The site.
          content:
            application/json:
              schema: { $ref: '#/schemas/SiteDetail' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    put:
      operationId: updateSite
      summary: Change a site
      requestBody: { $ref: '#/requestBodies/SiteInput' }
      responses:
        '200': { $ref: '#/responses/Site' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    delete:
      operationId: deleteSite
      summary: Delete a site
      description: Gives 409 `site_has_gateways` while a gateway is attached.
      responses:
        '204': { description: The site is deleted. }
        default: { $ref: 'common.yaml#/responses/Problem' }

parameters:
  SiteId: { name: siteId, in: path, required: true, schema: { $ref: 'common.yaml#/schemas/Id' } }

requestBodies:
  SiteInput:
    required: true
    content:
      application/json:
        schema:
          type: object
          required: [name, timezone]
          properties:
            name: { $ref: 'common.yaml#/schemas/Name' }
            timezone: { type: string, maxLength: 64, description: 'An IANA name, such as `Europe/Berlin`.' }
            notes: { type: [string, 'null'], maxLength: 2000 }

responses:
  Site:
    description: The site.
    content:
      application/json:
        schema: { $ref: '#/schemas/Site' }

schemas:
  Site:
    type: object
    required: [id, org_id, name, timezone, notes, created_at]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      org_id: { $ref: 'common.yaml#/schemas/Id' }
      name: { type: string }
      timezone: { type: string }
      notes: { type: [string, 'null'] }
      created_at: { $ref: 'common.yaml#/schemas/Timestamp' }

  SiteSummary:
    allOf:
      - $ref: '#/schemas/Site'
      - type: object
        required:
          [
            gateway_count,
            online_gateway_count,
            unit_count,
            online_unit_count,
            running_unit_counts,
            open_alert_count,
            worst_alert_severity,
          ]
        properties:
          open_alert_count: { type: integer, description: Open and acknowledged alerts. }
          worst_alert_severity: { $ref: 'alerts.yaml#/schemas/NullableSeverity' }
          gateway_count: { type: integer }
          online_gateway_count: { type: integer }
          unit_count: { type: integer }
          online_unit_count: { type: integer }
          running_unit_counts:
            description: Online units that are switched on, by reported mode. Modes with no unit are left out.
            type: object
            additionalProperties: { type: integer }

  SiteDetail:
    allOf:
      - $ref: '#/schemas/Site'
      - type: object
        required: [gateways, units]
        properties:
          gateways: { type: array, items: { $ref: 'gateways.yaml#/schemas/Gateway' } }
          units: { type: array, items: { $ref: 'units.yaml#/schemas/Unit' } }
