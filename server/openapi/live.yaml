schemas:
  LiveClientMessage:
    oneOf:
      - description: The first message, due within 10 s. The server answers `ready`.
        type: object
        required: [type, access_token]
        properties:
          type: { const: authenticate }
          access_token: { type: string, maxLength: 200 }
          org_id: { $ref: 'common.yaml#/schemas/Id' }
      - description: >-
          Replaces the connection's subscription. The server answers `subscribed`, after which no change is missed,
          so a client reloads then. Until the first one, a connection gets the rows of all of the member's sites.
        type: object
        required: [type, site_ids]
        properties:
          type: { const: subscribe }
          site_ids: { type: array, maxItems: 20, items: { $ref: 'common.yaml#/schemas/Id' } }
          parameter_unit_ids:
            description: Units, at the subscribed sites, whose service parameters are on screen.
            type: array
            maxItems: 5
            items: { $ref: 'common.yaml#/schemas/Id' }

  LiveServerMessage:
    description: >-
      The server closes with 4401 when the access token has expired or was revoked (refresh, then reconnect), with
      4403 when the membership has ended (reload `/me`), with 4400 for an invalid message, with 4429 for a client that
      floods or stops reading, and with 1012 when it may have missed changes.
    oneOf:
      - description: A `heartbeat` arrives every 30 s, so silence for longer means a dead connection.
        type: object
        required: [type]
        properties:
          type: { type: string, enum: [ready, subscribed, heartbeat] }
      - description: Changed or new units of the subscribed sites.
        type: object
        required: [type, items]
        properties:
          type: { const: units }
          items: { type: array, items: { $ref: 'units.yaml#/schemas/Unit' } }
      - description: Changed gateways of the subscribed sites.
        type: object
        required: [type, items]
        properties:
          type: { const: gateways }
          items: { type: array, items: { $ref: 'gateways.yaml#/schemas/Gateway' } }
      - description: Changed parameters of the units in `parameter_unit_ids`, for the roles that may read them.
        type: object
        required: [type, items]
        properties:
          type: { const: parameters }
          items: { type: array, items: { $ref: 'parameters.yaml#/schemas/Parameter' } }
      - description: The user's own commands at any site. One can arrive before the reply that creates it.
        type: object
        required: [type, items]
        properties:
          type: { const: commands }
          items: { type: array, items: { $ref: 'commands.yaml#/schemas/Command' } }
      - description: Resources of this topic have changed. Sent whatever the subscription.
        type: object
        required: [type, topic, site_id]
        properties:
          type: { const: invalidate }
          topic: { $ref: '#/schemas/LiveTopic' }
          site_id: { $ref: 'common.yaml#/schemas/NullableId' }

  LiveTopic:
    description: >-
      `sites`: a site, or the set of its gateways, units or parameters. `site_summaries`: the counts in the list of sites.
      `members`: a membership, possibly the user's own, or the organisation's name.
    type: string
    enum: [sites, site_summaries, members, policies, thresholds, alerts]
