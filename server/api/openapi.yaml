openapi: 3.0.3
info:
  title: Keyhop API
  version: 1.0.0
  description: >-
    The few features of Keyhop that cannot work on the phone alone. The server has no accounts, and
    stores neither queries, tokens, provider items nor client addresses.
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report the state of the process and of its database
      responses:
        '200':
          description: The process is serving. Only crash reports need the database.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
  /suggest:
    get:
      operationId: getSuggestions
      summary: List autosuggestions for typed text
      parameters:
        - name: q
          in: query
          required: true
          description: The typed text.
          schema:
            type: string
            minLength: 1
            maxLength: 200
        - name: language
          in: query
          description: A BCP 47 language tag, such as `de` or `en-GB`. English when omitted.
          schema:
            type: string
            maxLength: 64
            pattern: '^[A-Za-z]{2,3}(-[A-Za-z0-9]{1,8})*$'
        - name: kind
          in: query
          description: Which upstream to ask. `web` when omitted.
          schema:
            $ref: '#/components/schemas/SuggestionKind'
      responses:
        '200':
          description: The suggestions, best first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Suggestions'
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '429':
          $ref: '#/components/responses/RateLimited'
        '502':
          $ref: '#/components/responses/ProviderError'
        '504':
          $ref: '#/components/responses/ProviderTimeout'
  /integrations:
    get:
      operationId: listIntegrations
      summary: List the providers that this server has credentials for
      responses:
        '200':
          description: What the app needs to start each provider's authorization.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationProviders'
        '429':
          $ref: '#/components/responses/RateLimited'
  /integrations/{id}/token:
    post:
      operationId: exchangeToken
      summary: Exchange an authorization code for a token
      parameters:
        - $ref: '#/components/parameters/IntegrationIdParameter'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TokenRequest'
      responses:
        '200':
          description: The provider's token.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Token'
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '401':
          $ref: '#/components/responses/TokenRejected'
        '403':
          $ref: '#/components/responses/AccessDenied'
        '404':
          $ref: '#/components/responses/ProviderNotConfigured'
        '413':
          $ref: '#/components/responses/PayloadTooLarge'
        '429':
          $ref: '#/components/responses/RateLimited'
        '502':
          $ref: '#/components/responses/ProviderError'
        '504':
          $ref: '#/components/responses/ProviderTimeout'
  /integrations/{id}/refresh:
    post:
      operationId: refreshToken
      summary: Exchange a refresh token for a new token
      parameters:
        - $ref: '#/components/parameters/IntegrationIdParameter'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshRequest'
      responses:
        '200':
          description: The provider's new token.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Token'
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '401':
          $ref: '#/components/responses/TokenRejected'
        '403':
          $ref: '#/components/responses/AccessDenied'
        '404':
          $ref: '#/components/responses/ProviderNotConfigured'
        '413':
          $ref: '#/components/responses/PayloadTooLarge'
        '429':
          $ref: '#/components/responses/RateLimited'
        '502':
          $ref: '#/components/responses/ProviderError'
        '504':
          $ref: '#/components/responses/ProviderTimeout'
  /integrations/{id}/items:
    get:
      operationId: listItems
      summary: List the items of the account that the token belongs to
      security:
        - providerToken: []
      parameters:
        - $ref: '#/components/parameters/IntegrationIdParameter'
        - name: since
          in: query
          description: >-
            Milliseconds since the Unix epoch; the current time when omitted. Events that end
            before it are left out. Items without a time are always listed in full.
          schema:
            type: integer
            format: int64
            minimum: 0
            maximum: 32503680000000
      responses:
        '200':
          description: The account's items.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationItems'
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '401':
          $ref: '#/components/responses/TokenRejected'
        '403':
          $ref: '#/components/responses/AccessDenied'
        '404':
          $ref: '#/components/responses/ProviderNotConfigured'
        '429':
          $ref: '#/components/responses/RateLimited'
        '502':
          $ref: '#/components/responses/ProviderError'
        '504':
          $ref: '#/components/responses/ProviderTimeout'
  /oauth/{id}/callback:
    get:
      operationId: getOauthCallback
      summary: Hand an authorization response to the app
      description: The browser shows this page when Android does not open the App Link itself.
      parameters:
        - $ref: '#/components/parameters/IntegrationIdParameter'
        - name: code
          in: query
          allowEmptyValue: true
          schema:
            type: string
            maxLength: 2048
        - name: state
          in: query
          allowEmptyValue: true
          schema:
            type: string
            maxLength: 512
        - name: error
          in: query
          allowEmptyValue: true
          schema:
            type: string
            maxLength: 256
      responses:
        '200':
          description: A page with a button that returns to the app.
          content:
            text/html:
              schema:
                type: string
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '404':
          $ref: '#/components/responses/ProviderNotConfigured'
        '429':
          $ref: '#/components/responses/RateLimited'
  /.well-known/assetlinks.json:
    get:
      operationId: getAssetLinks
      summary: List the Digital Asset Links that verify the callback as an App Link
      responses:
        '200':
          description: The statements; empty when no signing certificate is configured.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AssetLink'
  /crash:
    post:
      operationId: createCrashReport
      summary: Store a crash report of a beta build
      requestBody:
        required: true
        description: At most 64 KB.
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CrashReport'
      responses:
        '204':
          description: The report is stored.
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '413':
          $ref: '#/components/responses/PayloadTooLarge'
        '429':
          $ref: '#/components/responses/RateLimited'
        '503':
          $ref: '#/components/responses/DatabaseUnavailable'
  /crash/groups:
    get:
      operationId: listCrashGroups
      summary: List crash groups, the most recently seen first
      security:
        - maintainerToken: []
      parameters:
        - name: limit
          in: query
          description: The page size; 50 when omitted.
          schema:
            type: integer
            minimum: 1
            maximum: 200
        - name: offset
          in: query
          description: The number of groups to skip.
          schema:
            type: integer
            minimum: 0
            maximum: 1000000
      responses:
        '200':
          description: One page of groups.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CrashGroups'
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '401':
          $ref: '#/components/responses/TokenRejected'
        '404':
          $ref: '#/components/responses/NotFound'
        '429':
          $ref: '#/components/responses/RateLimited'
        '503':
          $ref: '#/components/responses/DatabaseUnavailable'
  /crash/live:
    get:
      operationId: followCrashReports
      summary: Follow newly triaged reports over a WebSocket
      security:
        - maintainerToken: []
      responses:
        '101':
          description: >-
            Each WebSocket text message is one report. The first ping confirms the subscription.
            The close code 1013 means that the database is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TriagedCrashReport'
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '401':
          $ref: '#/components/responses/TokenRejected'
        '404':
          $ref: '#/components/responses/NotFound'
        '429':
          $ref: '#/components/responses/RateLimited'
components:
  securitySchemes:
    providerToken:
      type: http
      scheme: bearer
      description: The provider's access token.
    maintainerToken:
      type: http
      scheme: bearer
      description: The server's `MAINTAINER_TOKEN`. Without one, these operations answer 404.
  parameters:
    IntegrationIdParameter:
      name: id
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/IntegrationId'
  responses:
    InvalidRequest:
      description: '`invalid_request`: the request does not match this file.'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    TokenRejected:
      description: '`token_rejected`: the token or authorization code is missing, expired or revoked.'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    AccessDenied:
      description: '`access_denied`: the provider does not allow this account.'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    NotFound:
      description: '`not_found`: the server has no such operation.'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    ProviderNotConfigured:
      description: '`provider_not_configured`: the server has no credentials for the provider.'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    PayloadTooLarge:
      description: '`payload_too_large`: the request body exceeds 64 KB.'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    RateLimited:
      description: '`rate_limited`: the limit of this server or of the provider is used up.'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    ProviderError:
      description: '`provider_error`: the provider failed or sent an unreadable response.'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    DatabaseUnavailable:
      description: '`database_unavailable`: the server cannot reach its database.'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    ProviderTimeout:
      description: '`provider_timeout`: the provider did not respond in time.'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
  schemas:
    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: The cause, in technical English. It never repeats a value of the request.
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - token_rejected
        - access_denied
        - not_found
        - provider_not_configured
        - payload_too_large
        - rate_limited
        - internal_error
        - provider_error
        - database_unavailable
        - provider_timeout
    Health:
      type: object
      additionalProperties: false
      required: [database]
      properties:
        database:
          type: string
          enum: [up, down]
    SuggestionKind:
      type: string
      enum: [web, video]
    Suggestions:
      type: object
      additionalProperties: false
      required: [suggestions]
      properties:
        suggestions:
          type: array
          maxItems: 10
          items:
            type: string
    IntegrationId:
      type: string
      enum: [spotify, youtube, google_calendar, slack, reddit]
    IntegrationProviders:
      type: object
      additionalProperties: false
      required: [providers]
      properties:
        providers:
          type: array
          items:
            $ref: '#/components/schemas/ProviderAuthorization'
    ProviderAuthorization:
      type: object
      additionalProperties: false
      required:
        [
          id,
          authorizationEndpoint,
          clientId,
          redirectUri,
          scopes,
          usesPkce,
          additionalParameters,
        ]
      properties:
        id:
          $ref: '#/components/schemas/IntegrationId'
        authorizationEndpoint:
          type: string
        clientId:
          type: string
        redirectUri:
          type: string
        scopes:
          type: array
          items:
            type: string
        usesPkce:
          type: boolean
        additionalParameters:
          type: object
          description: Further query parameters of the authorization request.
          additionalProperties:
            type: string
    TokenRequest:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 2048
        codeVerifier:
          type: string
          description: The PKCE verifier, for a provider with `usesPkce`.
          minLength: 1
          maxLength: 128
          x-go-type-skip-optional-pointer: true
    RefreshRequest:
      type: object
      additionalProperties: false
      required: [refreshToken]
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 4096
    Token:
      type: object
      additionalProperties: false
      required: [accessToken]
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
          x-go-type-skip-optional-pointer: true
        expiresAt:
          type: integer
          format: int64
          description: Milliseconds since the Unix epoch; absent when the token does not expire.
          x-go-type-skip-optional-pointer: true
    IntegrationItems:
      type: object
      additionalProperties: false
      required: [items, isTruncated]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/IntegrationItem'
        isTruncated:
          type: boolean
          description: True when the account has more items than one sync reads.
    IntegrationItemKind:
      type: string
      enum:
        - album
        - artist
        - playlist
        - subscription
        - watch_later
        - event
        - workspace
        - channel
        - direct_message
        - forum
    IntegrationItem:
      type: object
      additionalProperties: false
      required: [id, kind, title, webUrl]
      properties:
        id:
          type: string
          description: Unique within the provider and stable between syncs.
        kind:
          $ref: '#/components/schemas/IntegrationItemKind'
        title:
          type: string
        detail:
          type: string
          description: Secondary text, such as an album's artist.
          x-go-type-skip-optional-pointer: true
        appUrl:
          type: string
          description: A link that only the provider's app opens.
          x-go-type-skip-optional-pointer: true
        webUrl:
          type: string
        imageUrl:
          type: string
          x-go-type-skip-optional-pointer: true
        startsAt:
          type: integer
          format: int64
          description: The start of a timed event, in milliseconds since the Unix epoch.
          x-go-type-skip-optional-pointer: true
        endsAt:
          type: integer
          format: int64
          description: The end of a timed event, in milliseconds since the Unix epoch.
          x-go-type-skip-optional-pointer: true
        startDate:
          type: string
          pattern: '^\d{4}-\d{2}-\d{2}$'
          description: The first date of an all-day event.
          x-go-type-skip-optional-pointer: true
        endDate:
          type: string
          pattern: '^\d{4}-\d{2}-\d{2}$'
          description: The date after the last date of an all-day event.
          x-go-type-skip-optional-pointer: true
    AssetLink:
      type: object
      additionalProperties: false
      required: [relation, target]
      properties:
        relation:
          type: array
          items:
            type: string
        target:
          $ref: '#/components/schemas/AssetLinkTarget'
    AssetLinkTarget:
      type: object
      additionalProperties: false
      required: [namespace, package_name, sha256_cert_fingerprints]
      properties:
        namespace:
          type: string
        package_name:
          type: string
        sha256_cert_fingerprints:
          type: array
          items:
            type: string
    CrashReport:
      type: object
      additionalProperties: false
      required: [stackTrace, appVersion, deviceModel]
      properties:
        stackTrace:
          type: string
          description: Hermes or JVM frames, without exception messages.
          minLength: 1
          pattern: '^[^\x00]*$'
        appVersion:
          type: string
          description: The version name, which selects the source map.
          maxLength: 64
          pattern: '^[0-9A-Za-z][0-9A-Za-z.+_-]*$'
        deviceModel:
          type: string
          minLength: 1
          maxLength: 128
          pattern: '^[^\x00-\x1F]*$'
    CrashGroups:
      type: object
      additionalProperties: false
      required: [groups]
      properties:
        groups:
          type: array
          items:
            $ref: '#/components/schemas/CrashGroup'
    CrashGroup:
      type: object
      additionalProperties: false
      required: [id, title, reportCount, firstSeenAt, latestReport]
      properties:
        id:
          type: integer
          format: int64
        title:
          type: string
          description: The exception type and the top frame.
        reportCount:
          type: integer
          format: int64
          description: The number of reports still stored.
        firstSeenAt:
          type: string
          format: date-time
        latestReport:
          $ref: '#/components/schemas/TriagedCrashReport'
    TriagedCrashReport:
      type: object
      additionalProperties: false
      required: [id, groupId, stackTrace, appVersion, deviceModel, receivedAt]
      properties:
        id:
          type: integer
          format: int64
        groupId:
          type: integer
          format: int64
        stackTrace:
          type: string
          description: Symbolicated where the version's source map covers the frame.
        appVersion:
          type: string
        deviceModel:
          type: string
        receivedAt:
          type: string
          format: date-time
