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

  forgotPassword:
    post:
      operationId: requestPasswordReset
      summary: Mail a code for resetting the password
      description: An unknown address gets the same answer, and no mail.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { $ref: '#/schemas/Email' }
      responses:
        '202':
          description: The id to send back with the code.
          content:
            application/json:
              schema:
                type: object
                required: [reset_id]
                properties:
                  reset_id: { $ref: 'common.yaml#/schemas/Id' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  resetPassword:
    post:
      operationId: resetPassword
      summary: Set a new password with the mailed code, end all sessions and start a new one
      description: A wrong, used or expired code gives 400 `code_invalid`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [reset_id, code, new_password]
              properties:
                reset_id: { $ref: 'common.yaml#/schemas/Id' }
                code: { $ref: '#/schemas/Code' }
                new_password: { $ref: '#/schemas/NewPassword' }
      responses:
        '200': { $ref: '#/responses/Tokens' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  me:
    get:
      operationId: getProfile
      summary: Get the user and their memberships
      responses:
        '200': { $ref: '#/responses/Profile' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    patch:
      operationId: updateProfile
      summary: Change the user's name
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name]
              properties:
                name: { type: string, maxLength: 60, description: An empty name removes it. }
      responses:
        '200': { $ref: '#/responses/Profile' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    delete:
      operationId: deleteAccount
      summary: Delete the account and anonymise its audit entries
      description: |
        Each organisation in which the user is the only active admin must be listed with its name, and is deleted
        too. Otherwise the answer is 409 `last_admin`.
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              properties:
                organisations:
                  type: array
                  maxItems: 1000
                  items:
                    type: object
                    required: [id, name]
                    properties:
                      id: { $ref: 'common.yaml#/schemas/Id' }
                      name: { $ref: 'organisations.yaml#/schemas/TypedName' }
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: 'common.yaml#/responses/Problem' }

  password:
    put:
      operationId: changePassword
      summary: Change the password and end the user's other sessions
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [current_password, new_password]
              properties:
                current_password: { $ref: '#/schemas/Password' }
                new_password: { $ref: '#/schemas/NewPassword' }
      responses:
        '204': { description: The password is changed. }
        default: { $ref: 'common.yaml#/responses/Problem' }

  sendEmailCode:
    post:
      operationId: requestEmailConfirmation
      summary: Mail a code for confirming the user's address
      responses:
        '204': { description: The mail is queued. }
        default: { $ref: 'common.yaml#/responses/Problem' }

  confirmEmail:
    post:
      operationId: confirmEmail
      summary: Confirm the user's address, which accepts every open invite to it
      description: A wrong, used or expired code gives 400 `code_invalid`.
      requestBody: { $ref: '#/requestBodies/Code' }
      responses:
        '204': { description: The address is confirmed. }
        default: { $ref: 'common.yaml#/responses/Problem' }

  soleAdminOrganisations:
    get:
      operationId: listSoleAdminOrganisations
      summary: List the organisations in which the user is the only active admin
      responses:
        '200':
          description: The organisations, on one page.
          content:
            application/json:
              schema:
                type: object
                required: [items, next_cursor]
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required: [id, name, other_member_count]
                      properties:
                        id: { $ref: 'common.yaml#/schemas/Id' }
                        name: { type: string }
                        other_member_count: { type: integer, description: Invites are not counted. }
                  next_cursor: { $ref: 'common.yaml#/schemas/NextCursor' }
        default: { $ref: 'common.yaml#/responses/Problem' }

requestBodies:
  Code:
    required: true
    content:
      application/json:
        schema:
          type: object
          required: [code]
          properties:
            code: { $ref: '#/schemas/Code' }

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
  Code:
    type: string
    minLength: 1
    maxLength: 40
    description: Ten base32 characters. Case, spaces and dashes are ignored.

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
