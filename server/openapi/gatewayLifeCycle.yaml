paths:
  gateway:
    parameters:
      - $ref: '#/parameters/GatewayId'
    get:
      operationId: getGateway
      summary: Get a gateway with its site and units
      responses:
        '200':
          description: The gateway.
          content:
            application/json:
              schema: { $ref: '#/schemas/GatewayDetail' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    patch:
      operationId: renameGateway
      summary: Rename a gateway
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name]
              properties:
                name: { $ref: 'common.yaml#/schemas/Name' }
      responses:
        '200': { $ref: '#/responses/Gateway' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    delete:
      operationId: unclaimGateway
      summary: Release a gateway, so that anyone with its code can claim it
      description: Its units are decommissioned. Their usage, alerts and audit entries stay with the site.
      responses:
        '204': { description: The gateway is unclaimed. }
        default: { $ref: 'common.yaml#/responses/Problem' }

  move:
    parameters:
      - $ref: '#/parameters/GatewayId'
    post:
      operationId: moveGateway
      summary: Move a gateway and its units to another site
      description: The units leave the old site's policies. Past usage and alerts stay with the old site.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [site_id]
              properties:
                site_id: { $ref: 'common.yaml#/schemas/Id' }
      responses:
        '200': { $ref: '#/responses/Gateway' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  replace:
    parameters:
      - $ref: '#/parameters/GatewayId'
    post:
      operationId: replaceGateway
      summary: Claim another gateway in place of this one
      description: >-
        The new gateway takes over the units by address, and this one is unclaimed. Fails like `claimGateway`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [serial, claim_code]
              properties:
                serial: { $ref: 'gateways.yaml#/schemas/Serial' }
                claim_code: { $ref: 'gateways.yaml#/schemas/ClaimCode' }
      responses:
        '200': { $ref: '#/responses/Gateway' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  decommissionUnit:
    parameters:
      - $ref: 'units.yaml#/parameters/UnitId'
    post:
      operationId: decommissionUnit
      summary: Retire a unit that no longer answers
      description: >-
        Fails with 409 `unit_online` while it answers. If its address is reported again, that is a new unit.
      responses:
        '204': { description: The unit is decommissioned. }
        default: { $ref: 'common.yaml#/responses/Problem' }

parameters:
  GatewayId: { name: gatewayId, in: path, required: true, schema: { $ref: 'common.yaml#/schemas/Id' } }

responses:
  Gateway:
    description: The gateway after the change.
    content:
      application/json:
        schema: { $ref: 'gateways.yaml#/schemas/Gateway' }

schemas:
  GatewayDetail:
    allOf:
      - $ref: 'gateways.yaml#/schemas/Gateway'
      - type: object
        required: [site, units]
        properties:
          site: { $ref: 'sites.yaml#/schemas/Site' }
          units: { type: array, items: { $ref: 'units.yaml#/schemas/Unit' } }
