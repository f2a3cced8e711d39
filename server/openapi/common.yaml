paths:
  health:
    get:
      operationId: getHealth
      summary: Report whether the server can reach its database
      security: []
      responses:
        '200':
          description: The server is ready.
          content:
            application/json:
              schema: { type: object, required: [status], properties: { status: { const: ok } } }
        default: { $ref: '#/responses/Problem' }

parameters:
  Cursor:
    name: cursor
    in: query
    description: The `next_cursor` of the previous page.
    schema: { type: string, pattern: '^[A-Za-z0-9_-]{1,200}$' }
  Limit:
    name: limit
    in: query
    schema: { type: integer, minimum: 1, maximum: 200, default: 50 }
  SiteFilter:
    name: site_id
    in: query
    schema: { $ref: '#/schemas/Id' }
  UnitFilter:
    name: unit_id
    in: query
    schema: { $ref: '#/schemas/Id' }

responses:
  Problem:
    description: The request failed.
    content:
      application/problem+json:
        schema: { $ref: '#/schemas/Problem' }

schemas:
  Id: { type: string, pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' }
  NullableId: { type: [string, 'null'] }
  Timestamp: { type: string, format: date-time }
  NullableTimestamp: { anyOf: [{ type: 'null' }, { $ref: '#/schemas/Timestamp' }] }
  NextCursor: { type: [string, 'null'], description: Null on the last page. }
  Name: { type: string, minLength: 2, maxLength: 60, description: Outer spaces are removed. }

  Problem:
    type: object
    required: [status, code, title]
    properties:
      status: { type: integer }
      code: { type: string, description: A stable key from `src/http/problems.js`. }
      title: { type: string, description: A message for the user. }
      policy_name: { type: string, description: 'On a 422, the policy that refused the request.' }
      errors:
        type: array
        items:
          type: object
          required: [field, message]
          properties:
            field: { type: string, description: 'A dotted path, such as `config.min`.' }
            message: { type: string, description: A message for the user. }
