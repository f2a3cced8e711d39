paths:
  signUp:
    post:
      operationId: signUp
      summary: Create an account and its first session
      description: A taken address gives 409 `email_taken`, and a common password 400, each with a field error.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password]
              properties:
                email: { $ref: '#/schemas/Email' }
                password: { $ref: '#/schemas/NewPassword' }
                name: { type: string, maxLength: 60 }
      responses:
        '201': { $ref: '#/responses/Tokens' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  signIn:
    post:
      operationId: signIn
      summary: Start a session
      description: An unknown address and a wrong password both give 401 `invalid_credentials`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password]
              properties:
                email: { $ref: '#/schemas/Email' }
                password: { $ref: '#/schemas/Password' }
      responses:
        '200': { $ref: '#/responses/Tokens' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  refresh:
    post:
      operationId: refreshSession
      summary: Exchange a refresh token for a new pair of tokens
      description: A refresh token lasts 30 days, and works until its successor is used.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [refresh_token]
              properties:
                refresh_token: { type: string, maxLength: 200 }
      responses:
        '200': { $ref: '#/responses/Tokens' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  signOut:
    post:
      operationId: signOut
      summary: End the session of the bearer token
      responses:
        '204': { description: The session has ended. }
        default: { $ref: 'common.yaml#/responses/Problem' }

  me:
    get:
      operationId: getProfile
      summary: Get the user and their memberships
      responses:
        '200': { $ref: '#/responses/Profile' }
        default: { $ref: 'common.yaml#/responses/Problem' }

responses:
  Tokens:
    description: The session's new tokens.
    content:
      application/json:
        schema: { $ref: '#/schemas/Tokens' }
  Profile:
    description: The user and their memberships.
    content:
      application/json:
        schema: { $ref: '#/schemas/Profile' }

schemas:
  Email:
    type: string
    maxLength: 254
    pattern: '^[^\s@<>(),;:"]+@[^\s@<>(),;:".]+(\.[^\s@<>(),;:".]+)+$'
    description: Case and outer spaces are ignored.
  Password: { type: string, minLength: 1, maxLength: 128 }
  NewPassword: { type: string, minLength: 10, maxLength: 128 }

  Tokens:
    type: object
    required: [access_token, refresh_token, expires_in]
    properties:
      access_token: { type: string }
      refresh_token: { type: string }
      expires_in: { type: integer, description: The access token's lifetime in seconds. }

  Profile:
    type: object
    required: [id, email, email_confirmed, name, memberships]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      email: { type: string }
      email_confirmed: { type: boolean, description: Only a confirmed address gets alert e-mail. }
      name: { type: [string, 'null'] }
      memberships: { type: array, items: { $ref: 'organisations.yaml#/schemas/Membership' } }
