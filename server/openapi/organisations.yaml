paths:
  organisations:
    post:
      operationId: createOrganisation
      summary: Create an organisation with the caller as its admin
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
        '201': { $ref: '#/responses/Organisation' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  organisation:
    put:
      operationId: renameOrganisation
      summary: Rename the selected organisation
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
        '200': { $ref: '#/responses/Organisation' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    delete:
      operationId: deleteOrganisation
      summary: Delete the selected organisation with all its records, and unclaim its gateways
      description: Gives 409 `other_admins` unless the caller is the only active admin.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name]
              properties:
                name: { $ref: '#/schemas/TypedName' }
      responses:
        '204': { description: The organisation is deleted. }
        default: { $ref: 'common.yaml#/responses/Problem' }

responses:
  Organisation:
    description: The organisation.
    content:
      application/json:
        schema: { $ref: '#/schemas/Organisation' }

schemas:
  TypedName:
    type: string
    minLength: 1
    maxLength: 120
    description: The organisation's name, typed to confirm its deletion. Case and extra spaces are ignored.

  Organisation:
    type: object
    required: [id, name, created_at]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      name: { type: string }
      created_at: { $ref: 'common.yaml#/schemas/Timestamp' }

  Role: { type: string, enum: [admin, manager, technician, viewer] }

  Permission:
    type: string
    enum:
      - unit.control
      - unit.update
      - unit.decommission
      - parameter.read
      - parameter.write
      - policy.write
      - threshold.write
      - alert.acknowledge
      - audit.read
      - site.create
      - site.update
      - site.delete
      - gateway.read
      - gateway.claim
      - gateway.update
      - member.read
      - member.write
      - organisation.update
      - organisation.delete

  Membership:
    type: object
    required: [id, org_id, org_name, role, site_ids, permissions]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      org_id: { $ref: 'common.yaml#/schemas/Id' }
      org_name: { type: string }
      role: { $ref: '#/schemas/Role' }
      site_ids:
        description: Ignored for admins, who see every site.
        type: array
        items: { $ref: 'common.yaml#/schemas/Id' }
      permissions: { type: array, items: { $ref: '#/schemas/Permission' } }
