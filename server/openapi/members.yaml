paths:
  members:
    get:
      operationId: listMembers
      summary: List the organisation's members and open invites by name
      responses:
        '200':
          description: The members, on one page.
          content:
            application/json:
              schema:
                type: object
                required: [items, next_cursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/Member' } }
                  next_cursor: { $ref: 'common.yaml#/schemas/NextCursor' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    post:
      operationId: inviteMember
      summary: Invite someone by e-mail
      description: An address that is already a member or invited gives 409 `member_exists`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, role, site_ids]
              properties:
                email: { $ref: 'accounts.yaml#/schemas/Email' }
                role: { $ref: 'organisations.yaml#/schemas/Role' }
                site_ids: { $ref: '#/schemas/SiteIds' }
      responses:
        '201': { $ref: '#/responses/Member' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  member:
    parameters:
      - $ref: '#/parameters/MemberId'
    put:
      operationId: updateMember
      summary: Change the role and sites of a member or an invite
      description: A field that is left out keeps its value. Demoting the only active admin gives 409 `last_admin`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                role: { $ref: 'organisations.yaml#/schemas/Role' }
                site_ids: { $ref: '#/schemas/SiteIds' }
      responses:
        '200': { $ref: '#/responses/Member' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    delete:
      operationId: removeMember
      summary: Remove a member or revoke an invite
      description: Removing the only active admin gives 409 `last_admin`.
      responses:
        '204': { description: The member is removed. }
        default: { $ref: 'common.yaml#/responses/Problem' }

  leaveOrganisation:
    post:
      operationId: leaveOrganisation
      summary: End the caller's own membership
      description: The only active admin gets 409 `last_admin`.
      responses:
        '204': { description: The caller is no longer a member. }
        default: { $ref: 'common.yaml#/responses/Problem' }

  resendInvite:
    parameters:
      - $ref: '#/parameters/MemberId'
    post:
      operationId: resendInvite
      summary: Mail a new invite code, valid for 7 days
      description: The previous code stops working. An accepted invite gives 409 `invite_closed`.
      responses:
        '200': { $ref: '#/responses/Member' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  acceptInvite:
    post:
      operationId: acceptInvite
      summary: Join an organisation with the code mailed to the caller's address
      description: |
        The code confirms the address, which accepts every other open invite to it. A wrong, used or expired code
        gives 400 `code_invalid`.
      requestBody: { $ref: 'accounts.yaml#/requestBodies/Code' }
      responses:
        '200':
          description: The organisation that the code belongs to.
          content:
            application/json:
              schema:
                type: object
                required: [org_id]
                properties:
                  org_id: { $ref: 'common.yaml#/schemas/Id' }
        default: { $ref: 'common.yaml#/responses/Problem' }

parameters:
  MemberId: { name: memberId, in: path, required: true, schema: { $ref: 'common.yaml#/schemas/Id' } }

responses:
  Member:
    description: The member.
    content:
      application/json:
        schema: { $ref: '#/schemas/Member' }

schemas:
  SiteIds:
    description: Empty means no sites. Stored empty for admins, who see every site.
    type: array
    maxItems: 5000
    items: { $ref: 'common.yaml#/schemas/Id' }

  Member:
    type: object
    required: [id, org_id, user_id, email, name, role, site_ids, status, invite_expires_at, created_at]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      org_id: { $ref: 'common.yaml#/schemas/Id' }
      user_id: { $ref: 'common.yaml#/schemas/NullableId' }
      email: { type: string }
      name: { type: [string, 'null'] }
      role: { $ref: 'organisations.yaml#/schemas/Role' }
      site_ids: { $ref: '#/schemas/SiteIds' }
      status: { type: string, enum: [invited, active] }
      invite_expires_at: { $ref: 'common.yaml#/schemas/NullableTimestamp' }
      created_at: { $ref: 'common.yaml#/schemas/Timestamp' }
