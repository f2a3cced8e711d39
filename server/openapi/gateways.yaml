paths:
  claim:
    post:
      operationId: claimGateway
      summary: Attach an unclaimed, online gateway to a site
      description: >-
        Fails with 400 `code_invalid` for an unknown serial or a wrong code, 409 `already_claimed`,
        409 `gateway_offline`, or 429 `rate_limited` after five wrong codes in an hour.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [serial, claim_code, site_id]
              properties:
                serial: { $ref: '#/schemas/Serial' }
                claim_code: { $ref: '#/schemas/ClaimCode' }
                site_id: { $ref: 'common.yaml#/schemas/Id' }
                name: { type: string, maxLength: 60, description: Defaults to the serial. }
      responses:
        '201':
          description: The claimed gateway. Its units follow within seconds.
          content:
            application/json:
              schema: { $ref: '#/schemas/Gateway' }
        default: { $ref: 'common.yaml#/responses/Problem' }

schemas:
  Serial:
    description: 8 to 20 letters or digits. Case, spaces and dashes are ignored.
    type: string
    pattern: '^[\s-]*([A-Za-z0-9][\s-]*){8,20}$'
  ClaimCode:
    description: 6 digits. Spaces and dashes are ignored.
    type: string
    pattern: '^[\s-]*([0-9][\s-]*){6}$'

  Gateway:
    type: object
    required: [id, org_id, site_id, serial, name, model, firmware, online, last_seen]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      org_id: { $ref: 'common.yaml#/schemas/Id' }
      site_id: { $ref: 'common.yaml#/schemas/Id' }
      serial: { type: string }
      name: { type: string }
      model: { type: [string, 'null'] }
      firmware: { type: [string, 'null'] }
      online: { type: boolean, description: False once `last_seen` is older than 2 min. }
      last_seen: { $ref: 'common.yaml#/schemas/NullableTimestamp' }
