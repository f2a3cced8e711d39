paths:
  settings:
    get:
      operationId: getNotificationSettings
      summary: Get the user's notification settings
      responses:
        '200': { $ref: '#/responses/NotificationSettings' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    put:
      operationId: updateNotificationSettings
      summary: Choose which alerts the user gets by e-mail
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email_min_severity]
              properties:
                email_min_severity: { $ref: 'alerts.yaml#/schemas/NullableSeverity' }
      responses:
        '200': { $ref: '#/responses/NotificationSettings' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  test:
    post:
      operationId: sendTestNotification
      summary: Send a test to this session's device and to the user's address
      description: Gives 409 `notifications_disabled` when neither would get a critical alert.
      responses:
        '202':
          description: The channels on which a test is on its way.
          content:
            application/json:
              schema:
                type: object
                required: [push, email]
                properties:
                  push: { type: boolean }
                  email: { type: boolean }
        default: { $ref: 'common.yaml#/responses/Problem' }

  pushToken:
    put:
      operationId: registerPushToken
      summary: Register this session's device for pushes
      description: >-
        Replaces the session's token, and takes the token from any other session. Ending the session removes it.
        A `min_severity` of null switches pushes off.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [token, platform, min_severity]
              properties:
                token:
                  description: The APNs device token, or the FCM registration token.
                  type: string
                  pattern: '^[A-Za-z0-9_:-]+$'
                  maxLength: 1024
                platform: { type: string, enum: [ios, android] }
                min_severity: { $ref: 'alerts.yaml#/schemas/NullableSeverity' }
      responses:
        '204': { description: The token is registered. }
        default: { $ref: 'common.yaml#/responses/Problem' }

responses:
  NotificationSettings:
    description: The settings.
    content:
      application/json:
        schema:
          type: object
          required: [email_min_severity, push_available]
          properties:
            email_min_severity: { $ref: 'alerts.yaml#/schemas/NullableSeverity' }
            push_available: { type: boolean, description: The server has a push relay. }
