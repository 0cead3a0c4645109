openapi: 3.0.3
info:
  title: Evenkeel API
  version: 1.0.0
  description: >-
    Source of the server's types and request validation, and of the app's API types and record rules.
    In a record schema, `readOnly` marks a field that the server owns, and `x-server-written` marks a
    type that a client can only delete.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      security: []
      responses:
        '200': { description: The database responds. }
        default: { $ref: '#/components/responses/Error' }
  /auth/request-code:
    post:
      operationId: requestCode
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RequestCodeRequest' }
      responses:
        '204': { description: A code was sent. Known and unknown addresses get the same response. }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifyCode
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyRequest' }
      responses:
        '200':
          description: A new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VerifyResponse' }
        default: { $ref: '#/components/responses/Error' }
  /auth/renew:
    post:
      operationId: renewSession
      responses:
        '200':
          description: A token for the same session that expires 60 days from now.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RenewResponse' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: '#/components/responses/Error' }
  /sync:
    post:
      operationId: syncRecords
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SyncRequest' }
      responses:
        '200':
          description: The changes after `cursor`, and the winner of each write that lost.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncResponse' }
        default: { $ref: '#/components/responses/Error' }
  /records/{type}:
    parameters:
      - $ref: '#/components/parameters/RecordTypeParameter'
    get:
      operationId: listRecords
      parameters:
        - { name: cursor, in: query, schema: { type: string } }
      responses:
        '200':
          description: One page of records, without tombstones.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecordPage' }
        default: { $ref: '#/components/responses/Error' }
  /records/{type}/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordTypeParameter'
      - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/RecordId' } }
    get:
      operationId: getRecord
      responses:
        '200': { $ref: '#/components/responses/StoredRecord' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: putRecord
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UnvalidatedRecord' }
      responses:
        '200': { $ref: '#/components/responses/StoredRecord' }
        default: { $ref: '#/components/responses/Error' }
  /features:
    get:
      operationId: getFeatures
      security: []
      responses:
        '200':
          description: What this server can deliver.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Features' }
        default: { $ref: '#/components/responses/Error' }
  /contacts/{id}/invite:
    parameters:
      - { name: id, in: path, required: true, schema: { type: string } }
    post:
      operationId: sendInvite
      description: Resends a `pending` invite, or invites a `notInvited` or `revoked` contact.
      responses:
        '200': { $ref: '#/components/responses/StoredRecord' }
        default: { $ref: '#/components/responses/Error' }
  /contacts/{id}/share-link:
    parameters:
      - { name: id, in: path, required: true, schema: { type: string } }
    get:
      operationId: getShareLink
      responses:
        '200':
          description: The link that the member passes on when `inviteDelivery` is `refused`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShareLink' }
        default: { $ref: '#/components/responses/Error' }
  /contacts/{id}/requests:
    parameters:
      - { name: id, in: path, required: true, schema: { type: string } }
    post:
      operationId: sendSupportRequest
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SupportRequestRequest' }
      responses:
        '200':
          description: The delivery result. A refusal also has status 200.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SupportRequestResult' }
        default: { $ref: '#/components/responses/Error' }
  /received-invites:
    get:
      operationId: listReceivedInvites
      responses:
        '200':
          description: The invites that this account claimed or that name its email.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReceivedInviteList' }
        default: { $ref: '#/components/responses/Error' }
  /received-invites/claim:
    post:
      operationId: claimInvite
      description: Links the invite to this account. Its state does not change.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClaimInviteRequest' }
      responses:
        '200': { $ref: '#/components/responses/UpdatedInvite' }
        default: { $ref: '#/components/responses/Error' }
  /received-invites/{id}/response:
    parameters:
      - { name: id, in: path, required: true, schema: { type: string } }
    post:
      operationId: respondToInvite
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InviteResponseRequest' }
      responses:
        '200': { $ref: '#/components/responses/UpdatedInvite' }
        default: { $ref: '#/components/responses/Error' }
  /received-invites/{id}/quiet-hours:
    parameters:
      - { name: id, in: path, required: true, schema: { type: string } }
    put:
      operationId: setInviteQuietHours
      description: Equal times mean no quiet hours.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuietHours' }
      responses:
        '200': { $ref: '#/components/responses/UpdatedInvite' }
        default: { $ref: '#/components/responses/Error' }
  /received-invites/{id}/requests/{requestId}/answer:
    parameters:
      - { name: id, in: path, required: true, schema: { type: string } }
      - { name: requestId, in: path, required: true, schema: { type: string } }
    post:
      operationId: answerSupportRequest
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SupportAnswerRequest' }
      responses:
        '200': { $ref: '#/components/responses/UpdatedInvite' }
        default: { $ref: '#/components/responses/Error' }
  /invites/{token}:
    parameters:
      - { name: token, in: path, required: true, schema: { type: string } }
    get:
      operationId: getInvitePage
      security: []
      responses:
        '200': { $ref: '#/components/responses/InvitePage' }
        default: { $ref: '#/components/responses/InvitePage' }
  /invites/{token}/response:
    parameters:
      - { name: token, in: path, required: true, schema: { type: string } }
    post:
      operationId: submitInviteResponse
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema: { $ref: '#/components/schemas/InviteResponseRequest' }
      responses:
        '303': { description: A redirect to the invite page. }
        default: { $ref: '#/components/responses/InvitePage' }
  /invites/{token}/quiet-hours:
    parameters:
      - { name: token, in: path, required: true, schema: { type: string } }
    post:
      operationId: submitInviteQuietHours
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema: { $ref: '#/components/schemas/QuietHours' }
      responses:
        '303': { description: A redirect to the invite page. }
        default: { $ref: '#/components/responses/InvitePage' }
  /invites/{token}/requests/{requestId}/answer:
    parameters:
      - { name: token, in: path, required: true, schema: { type: string } }
      - { name: requestId, in: path, required: true, schema: { type: string } }
    post:
      operationId: submitSupportAnswer
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema: { $ref: '#/components/schemas/SupportAnswerRequest' }
      responses:
        '303': { description: A redirect to the invite page. }
        default: { $ref: '#/components/responses/InvitePage' }
  /assets/{name}:
    parameters:
      - { name: name, in: path, required: true, schema: { type: string } }
    get:
      operationId: getPageAsset
      security: []
      responses:
        '200':
          description: The stylesheet or a font of the invite page.
          content:
            '*/*':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAppSiteAssociation
      security: []
      responses:
        '200':
          description: The universal links file.
          content:
            application/json:
              schema: { type: object }
        default: { $ref: '#/components/responses/Error' }
  /.well-known/assetlinks.json:
    get:
      operationId: getAssetLinks
      security: []
      responses:
        '200':
          description: The App Links file.
          content:
            application/json:
              schema: { type: array, items: { type: object } }
        default: { $ref: '#/components/responses/Error' }
  /devices/current:
    put:
      operationId: registerDevice
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceRequest' }
      responses:
        '204': { description: The push token belongs to this session until it ends. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unregisterDevice
      responses:
        '204': { description: This session has no push token. }
        default: { $ref: '#/components/responses/Error' }
  /subscription:
    get:
      operationId: getSubscription
      responses:
        '200':
          description: The last known status.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SubscriptionStatus' }
        default: { $ref: '#/components/responses/Error' }
  /subscription/verify:
    post:
      operationId: verifyPurchase
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyPurchaseRequest' }
      responses:
        '200':
          description: The status after the store confirmed the purchase.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SubscriptionStatus' }
        default: { $ref: '#/components/responses/Error' }
  /exports:
    post:
      operationId: createExport
      responses:
        '200':
          description: Where to download the archive.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Export' }
        default: { $ref: '#/components/responses/Error' }
  /exports/{id}:
    parameters:
      - { name: id, in: path, required: true, schema: { type: string } }
    get:
      operationId: downloadExport
      responses:
        '200':
          description: The archive.
          content:
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /imports:
    post:
      operationId: restoreArchive
      requestBody:
        required: true
        content:
          application/zip:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: What the restore changed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RestoreResult' }
        default: { $ref: '#/components/responses/Error' }
  /account:
    delete:
      operationId: deleteAccount
      responses:
        '204': { description: The account is deleted. Its tokens now get status 410. }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    RecordTypeParameter:
      { name: type, in: path, required: true, schema: { $ref: '#/components/schemas/RecordType' } }
  responses:
    Error:
      description: An error. Status 429 carries a `Retry-After` header in seconds.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    StoredRecord:
      description: The stored record.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Record' }
    UpdatedInvite:
      description: The invite after the change.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ReceivedInvite' }
    InvitePage:
      description: An HTML page.
      content:
        text/html:
          schema: { type: string }
  schemas:
    # Requests and responses
    ErrorResponse:
      type: object
      required: [error]
      properties:
        error: { $ref: '#/components/schemas/ErrorDetail' }
    ErrorDetail:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }
    RequestCodeRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
    VerifyRequest:
      type: object
      required: [email, code, ageConfirmed]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        code: { type: string, pattern: '^[0-9]{6}$' }
        ageConfirmed: { type: boolean }
    VerifyResponse:
      type: object
      required: [token, userId, onboardingCompleted, user]
      properties:
        token: { type: string }
        userId: { type: string }
        onboardingCompleted: { type: boolean }
        user: { $ref: '#/components/schemas/Record' }
    RenewResponse:
      type: object
      required: [token]
      properties:
        token: { type: string }
    SyncRequest:
      type: object
      required: [records]
      properties:
        cursor: { type: string, nullable: true, maxLength: 128 }
        records:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/UnvalidatedRecord' }
    SyncResponse:
      type: object
      required: [cursor, hasMore, records, rejected, serverTime]
      properties:
        cursor: { type: string }
        hasMore: { type: boolean }
        records: { type: array, items: { $ref: '#/components/schemas/Record' } }
        rejected: { type: array, items: { $ref: '#/components/schemas/Rejection' } }
        serverTime: { $ref: '#/components/schemas/Instant' }
    RecordPage:
      type: object
      required: [records, cursor, hasMore]
      properties:
        records: { type: array, items: { $ref: '#/components/schemas/Record' } }
        cursor: { type: string }
        hasMore: { type: boolean }
    Rejection:
      type: object
      required: [type, id, code, message]
      properties:
        type: { type: string }
        id: { type: string }
        code: { type: string }
        message: { type: string }
    UnvalidatedRecord:
      type: object
      description: A `Record`. Each is validated separately, so that an invalid one does not fail its batch.
    Record:
      type: object
      required: [type, id, updatedAt]
      properties:
        type: { $ref: '#/components/schemas/RecordType' }
        id: { $ref: '#/components/schemas/RecordId' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        deleted: { type: boolean, x-go-type-skip-optional-pointer: true, x-omitempty: false }
        data:
          type: object
          nullable: true
          description: Matches the schema named after `type` (`CheckInData` for `checkIn`). Absent in a tombstone.
          x-go-type: json.RawMessage
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
    Features:
      type: object
      required: [companion, stores, channels, termsUrl, privacyUrl]
      properties:
        companion: { type: boolean }
        stores:
          type: array
          description: The stores whose purchases this server can verify.
          items: { $ref: '#/components/schemas/StoreOffer' }
        channels: { type: array, items: { $ref: '#/components/schemas/Channel' } }
        termsUrl: { type: string, nullable: true }
        privacyUrl: { type: string, nullable: true }
    StoreOffer:
      type: object
      required: [store, productId]
      properties:
        store: { $ref: '#/components/schemas/Store' }
        productId: { type: string }
    ShareLink:
      type: object
      required: [url, message]
      properties:
        url: { type: string }
        message: { type: string, description: The invite's text with `url` in it. }
    SupportRequestRequest:
      type: object
      required: [message]
      properties:
        message: { type: string, maxLength: 1000, pattern: '\S' }
    SupportRequestResult:
      type: object
      required: [result]
      properties:
        result: { $ref: '#/components/schemas/DeliveryResult' }
        reason: { $ref: '#/components/schemas/RefusalReason' }
        nextAvailableAt: { $ref: '#/components/schemas/Instant' }
        record: { $ref: '#/components/schemas/Record' }
    ReceivedInviteList:
      type: object
      required: [invites]
      properties:
        invites: { type: array, items: { $ref: '#/components/schemas/ReceivedInvite' } }
    ReceivedInvite:
      type: object
      required: [id, memberName, role, state, canAccept, requests]
      properties:
        id: { type: string }
        memberName: { type: string }
        role: { type: string, enum: [buddy, bodyDouble] }
        state: { type: string, enum: [pending, accepted, declined] }
        canAccept: { type: boolean }
        quietHours: { $ref: '#/components/schemas/QuietHours' }
        requests:
          type: array
          description: The latest 10 of the last 7 days, newest first. Empty unless `state` is `accepted`.
          items: { $ref: '#/components/schemas/ReceivedRequest' }
    ReceivedRequest:
      type: object
      required: [id, message, at]
      properties:
        id: { type: string }
        message: { type: string }
        at: { $ref: '#/components/schemas/Instant' }
        answer: { $ref: '#/components/schemas/SupportAnswer' }
    ClaimInviteRequest:
      type: object
      required: [token]
      properties:
        token: { type: string, maxLength: 200 }
    InviteResponseRequest:
      type: object
      required: [action]
      properties:
        action: { $ref: '#/components/schemas/InviteAction' }
    SupportAnswerRequest:
      type: object
      required: [answer]
      properties:
        answer: { $ref: '#/components/schemas/SupportAnswer' }
    DeviceRequest:
      type: object
      required: [platform, token]
      properties:
        platform: { $ref: '#/components/schemas/Platform' }
        token:
          type: string
          description: The native APNs or FCM token.
          maxLength: 1024
          pattern: '^[A-Za-z0-9:_-]+$'
    VerifyPurchaseRequest:
      type: object
      required: [store, purchaseToken]
      properties:
        store: { $ref: '#/components/schemas/Store' }
        purchaseToken: { type: string, minLength: 1, maxLength: 15000 }
    SubscriptionStatus:
      type: object
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/Subscription' }
        store: { $ref: '#/components/schemas/Store' }
        expiresAt: { $ref: '#/components/schemas/Instant' }
    Export:
      type: object
      required: [downloadPath, fileName]
      properties:
        downloadPath: { type: string, description: A path on this server. It needs the bearer token. }
        fileName: { type: string }
        expiresAt: { $ref: '#/components/schemas/Instant' }
    RestoreResult:
      type: object
      required: [restoredCount, unchangedCount, skippedContactCount]
      properties:
        restoredCount: { type: integer }
        unchangedCount: { type: integer }
        skippedContactCount:
          type: integer
          description: Contacts whose address another contact has, or that exceed the contact limit.

    # Socket.IO payloads
    CompanionMessageEvent:
      type: object
      required: [id, text]
      properties:
        id: { type: string, pattern: '^[A-Za-z0-9:_-]{1,120}$' }
        text: { type: string, maxLength: 2000, pattern: '\S' }
    CompanionAcknowledgement:
      type: object
      required: [ok]
      properties:
        ok: { type: boolean }
        error: { $ref: '#/components/schemas/ErrorDetail' }
        retryAfterSeconds: { type: integer }
    CompanionReplyEvent:
      type: object
      required: [messageId, outcome]
      properties:
        messageId: { type: string }
        outcome: { $ref: '#/components/schemas/CompanionOutcome' }
        record: { $ref: '#/components/schemas/Record' }
    InviteUpdateEvent:
      type: object
      description: The member gets `contactId`; the contact gets `inviteId`.
      properties:
        contactId: { type: string }
        inviteId: { type: string }

    # Values
    Store: { type: string, enum: [apple, google] }
    Platform: { type: string, enum: [ios, android] }
    Channel: { type: string, enum: [email, sms, push] }
    DeliveryResult: { type: string, enum: [sent, queued, refused] }
    RefusalReason: { type: string, enum: [not_accepted, quiet_hours, channel_unavailable, delivery_failed] }
    InviteDelivery: { type: string, enum: [sending, queued, sent, refused, failed] }
    InviteAction: { type: string, enum: [accept, decline, stop] }
    SupportAnswer: { type: string, enum: [here, later, unavailable] }
    CompanionOutcome: { type: string, enum: [replied, support, unavailable] }
    RecordType:
      type: string
      enum:
        - user
        - dimension
        - question
        - checkIn
        - recoveryAction
        - recoveryActionUse
        - task
        - taskCompletion
        - focusSession
        - project
        - miniGoal
        - flare
        - displayPreset
        - sensoryEpisode
        - decision
        - spinner
        - contact
        - supportRequest
        - companionMessage
    RecordId: { type: string, pattern: '^[A-Za-z0-9:_-]{1,128}$' }
    Instant: { type: string, format: date-time, x-go-type: string }
    LocalDate: { type: string, format: date, x-go-type: string }
    TimeOfDay: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
    TimeZone: { type: string, format: time-zone, maxLength: 64 }
    EmailAddress:
      type: string
      description: The server trims and lower-cases it.
      maxLength: 254
      pattern: '^\s*[^\s@<>(),;:"]+@[^\s@<>(),;:".]+(\.[^\s@<>(),;:".]+)+\s*$'
    Name: { type: string, minLength: 1, maxLength: 60 }
    Title: { type: string, minLength: 1, maxLength: 500 }
    Notes: { type: string, maxLength: 10000 }
    Zone: { type: string, enum: [GO, Caution, Stop] }
    RecoveryZone: { type: string, enum: [Caution, Stop] }
    QuestionKind: { type: string, enum: [yesno, scale3, number] }
    Subscription: { type: string, enum: [free, active, expired], readOnly: true }
    LoadBudget: { type: integer, minimum: 0, maximum: 50 }
    QuietHours:
      type: object
      required: [quietStart, quietEnd, timezone]
      properties:
        quietStart: { $ref: '#/components/schemas/TimeOfDay' }
        quietEnd: { $ref: '#/components/schemas/TimeOfDay' }
        timezone: { $ref: '#/components/schemas/TimeZone' }

    # Record data
    UserData:
      type: object
      properties:
        displayName: { type: string, maxLength: 60 }
        ageConfirmed: { type: boolean }
        region: { type: string, pattern: '^([A-Z]{2})?$', description: ISO 3166-1 alpha-2 code. }
        identityTags: { type: array, maxItems: 30, items: { $ref: '#/components/schemas/Name' } }
        matrixAxis: { type: string, enum: [energy, complexity] }
        theme: { type: string, enum: [standard, quest] }
        checkinTimes:
          type: object
          required: [morning, evening]
          properties:
            morning: { $ref: '#/components/schemas/TimeOfDay' }
            midday: { allOf: [$ref: '#/components/schemas/TimeOfDay'], nullable: true }
            evening: { $ref: '#/components/schemas/TimeOfDay' }
        loadBudget:
          type: object
          required: [GO, Caution, Stop]
          properties:
            GO: { $ref: '#/components/schemas/LoadBudget' }
            Caution: { $ref: '#/components/schemas/LoadBudget' }
            Stop: { $ref: '#/components/schemas/LoadBudget' }
        dayStartTime: { $ref: '#/components/schemas/TimeOfDay' }
        isPaused: { type: boolean, description: With no `pausedUntil` the pause lasts until resumed. }
        pausedUntil: { type: string, format: date, x-go-type: string, nullable: true }
        communicationCard: { type: string, maxLength: 500 }
        companionOptIn: { type: boolean }
        onboardingCompleted: { type: boolean }
        subscription: { $ref: '#/components/schemas/Subscription' }
        createdAt: { $ref: '#/components/schemas/Instant' }
    DimensionData:
      type: object
      required: [name, builtIn, enabled, order]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        builtIn: { type: boolean }
        enabled: { type: boolean }
        order: { type: integer }
        stopThreshold: { type: number, minimum: 0.5, maximum: 1 }
    QuestionData:
      type: object
      required: [dimensionId, text, kind, weight, thresholds]
      properties:
        dimensionId: { $ref: '#/components/schemas/RecordId' }
        text: { $ref: '#/components/schemas/Title' }
        kind: { $ref: '#/components/schemas/QuestionKind' }
        weight: { type: integer, minimum: 1, maximum: 3 }
        thresholds:
          type: object
          description: The order of the two values gives the strained direction. Yes is 1, Partly 0.5, No 0.
          required: [caution, stop]
          properties:
            caution: { type: number }
            stop: { type: number }
        enabled: { type: boolean }
        order: { type: integer }
        morningOnly: { type: boolean }
        unit: { type: string, maxLength: 20 }
        maxValue: { type: number }
    CheckInData:
      type: object
      required: [kind, at, localDate, answers, dimensionScores]
      properties:
        kind: { type: string, enum: [morning, midday, evening] }
        at: { $ref: '#/components/schemas/Instant' }
        localDate: { $ref: '#/components/schemas/LocalDate' }
        answers:
          type: array
          maxItems: 200
          items:
            type: object
            description: Holds the question as it was asked, so that editing it does not rewrite history.
            required: [questionId, value]
            properties:
              questionId: { $ref: '#/components/schemas/RecordId' }
              value: { type: number }
              dimensionId: { $ref: '#/components/schemas/RecordId' }
              kind: { $ref: '#/components/schemas/QuestionKind' }
              text: { $ref: '#/components/schemas/Title' }
              strain: { type: number, minimum: 0, maximum: 1 }
        dimensionScores:
          type: object
          maxProperties: 100
          additionalProperties: { type: number, minimum: 0, maximum: 1 }
        zone: { allOf: [$ref: '#/components/schemas/Zone'], nullable: true }
        selectedZone: { allOf: [$ref: '#/components/schemas/Zone'], nullable: true }
        wentWell: { $ref: '#/components/schemas/Notes' }
    RecoveryActionData:
      type: object
      description: '`timesUsed` is not stored; it is the count of `recoveryActionUse` records.'
      required: [zone, text, order]
      properties:
        zone: { $ref: '#/components/schemas/RecoveryZone' }
        text: { $ref: '#/components/schemas/Title' }
        order: { type: integer }
    RecoveryActionUseData:
      type: object
      required: [recoveryActionId, at, localDate]
      properties:
        recoveryActionId: { $ref: '#/components/schemas/RecordId' }
        at: { $ref: '#/components/schemas/Instant' }
        localDate: { $ref: '#/components/schemas/LocalDate' }
    TaskData:
      type: object
      required: [title, urgent, load, recurrence, status]
      properties:
        title: { $ref: '#/components/schemas/Title' }
        notes: { $ref: '#/components/schemas/Notes' }
        urgent: { type: boolean }
        load: { type: string, enum: [low, high] }
        projectId: { allOf: [$ref: '#/components/schemas/RecordId'], nullable: true }
        recurrence:
          type: string
          enum: [none, daily, weekdays, weekly, daysOfWeek, interval, monthly]
        daysOfWeek:
          type: array
          description: For recurrence `daysOfWeek`. 0 is Sunday.
          maxItems: 7
          items: { type: integer, minimum: 0, maximum: 6 }
        intervalDays: { type: integer, minimum: 1, maximum: 365 }
        dayOfMonth: { type: integer, minimum: 1, maximum: 31 }
        dueDate: { type: string, format: date, x-go-type: string, nullable: true }
        status: { type: string, enum: [open, done] }
        completedAt: { type: string, format: date-time, x-go-type: string, nullable: true }
        lastDoneDate: { type: string, format: date, x-go-type: string, nullable: true }
        isEssential: { type: boolean }
        steps:
          type: array
          maxItems: 100
          items:
            type: object
            required: [text, done]
            properties:
              text: { $ref: '#/components/schemas/Title' }
              done: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Instant' }
    TaskCompletionData:
      type: object
      description: Its id is `{taskId}:{localDate}`.
      required: [taskId, localDate, at, loadCost]
      properties:
        taskId: { $ref: '#/components/schemas/RecordId' }
        title: { $ref: '#/components/schemas/Title' }
        localDate: { $ref: '#/components/schemas/LocalDate' }
        at: { $ref: '#/components/schemas/Instant' }
        loadCost: { type: integer, minimum: 0, maximum: 3 }
        isEssential: { type: boolean }
        previousDueDate: { type: string, format: date, x-go-type: string, nullable: true }
        previousLastDoneDate: { type: string, format: date, x-go-type: string, nullable: true }
    FocusSessionData:
      type: object
      required: [taskId, startedAt]
      properties:
        taskId: { $ref: '#/components/schemas/RecordId' }
        startedAt: { $ref: '#/components/schemas/Instant' }
        timerMinutes: { type: integer, minimum: 1, maximum: 240, nullable: true }
        timerEndsAt: { type: string, format: date-time, x-go-type: string, nullable: true }
        endedAt: { type: string, format: date-time, x-go-type: string, nullable: true }
    ProjectData:
      type: object
      required: [title, start, end]
      properties:
        title: { $ref: '#/components/schemas/Title' }
        start: { $ref: '#/components/schemas/LocalDate' }
        end: { $ref: '#/components/schemas/LocalDate' }
    MiniGoalData:
      type: object
      required: [projectId, title, due, done]
      properties:
        projectId: { $ref: '#/components/schemas/RecordId' }
        title: { $ref: '#/components/schemas/Title' }
        due: { $ref: '#/components/schemas/LocalDate' }
        done: { type: boolean }
    FlareData:
      type: object
      required: [start, severity]
      properties:
        start: { $ref: '#/components/schemas/Instant' }
        end: { type: string, format: date-time, x-go-type: string, nullable: true }
        startDate: { $ref: '#/components/schemas/LocalDate' }
        endDate: { type: string, format: date, x-go-type: string, nullable: true }
        severity: { type: integer, minimum: 1, maximum: 5 }
        triggers: { type: array, maxItems: 30, items: { $ref: '#/components/schemas/Name' } }
        notes: { $ref: '#/components/schemas/Notes' }
    DisplayPresetData:
      type: object
      required: [name, brightness, contrast, reduceMotion, mute]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        brightness: { type: number, minimum: 0, maximum: 1 }
        contrast: { type: string, enum: [normal, low] }
        reduceMotion: { type: boolean }
        mute: { type: boolean }
    SensoryEpisodeData:
      type: object
      required: [at]
      properties:
        at: { $ref: '#/components/schemas/Instant' }
        endedAt: { type: string, format: date-time, x-go-type: string, nullable: true }
        localDate: { $ref: '#/components/schemas/LocalDate' }
        presetId: { allOf: [$ref: '#/components/schemas/RecordId'], nullable: true }
        notes: { $ref: '#/components/schemas/Notes' }
    DecisionData:
      type: object
      required: [question, quests]
      properties:
        question: { $ref: '#/components/schemas/Title' }
        quests:
          type: array
          minItems: 4
          maxItems: 4
          items:
            type: object
            required: [name, answer]
            properties:
              name: { $ref: '#/components/schemas/Name' }
              answer: { $ref: '#/components/schemas/Notes' }
        outcome: { $ref: '#/components/schemas/Notes' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        decidedAt: { type: string, format: date-time, x-go-type: string, nullable: true }
    SpinnerData:
      type: object
      required: [name, options]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        options:
          type: array
          minItems: 2
          maxItems: 12
          items: { type: string, maxLength: 100, pattern: '\S' }
        lastResult: { type: string, maxLength: 100, nullable: true }
    ContactData:
      type: object
      required: [name, role, method, address, timezone]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        role: { type: string, enum: [buddy, bodyDouble] }
        method: { type: string, enum: [push, sms] }
        address:
          type: string
          maxLength: 254
          description: An E.164 number for `sms`, an email address for `push`.
        phoneNumber: { type: string, pattern: '^\+[1-9][0-9]{6,14}$', nullable: true }
        timezone: { $ref: '#/components/schemas/TimeZone' }
        quietStart: { allOf: [$ref: '#/components/schemas/TimeOfDay'], nullable: true }
        quietEnd: { allOf: [$ref: '#/components/schemas/TimeOfDay'], nullable: true }
        preferences: { type: string, maxLength: 500 }
        inviteState:
          type: string
          enum: [notInvited, pending, accepted, declined, revoked]
          readOnly: true
        invitedAt: { type: string, format: date-time, x-go-type: string, nullable: true, readOnly: true }
        lastReminderAt: { type: string, format: date-time, x-go-type: string, nullable: true, readOnly: true }
        reminderCount: { type: integer, minimum: 0, maximum: 2, readOnly: true }
        inviteDelivery:
          description: What happened to the latest invite message. Null when none was attempted.
          allOf: [$ref: '#/components/schemas/InviteDelivery']
          nullable: true
          readOnly: true
        inviteQueuedUntil:
          { type: string, format: date-time, x-go-type: string, nullable: true, readOnly: true }
        contactUserId: { type: string, nullable: true, readOnly: true }
        contactQuietHours:
          description: Quiet hours that the contact set. They replace the member's.
          allOf: [$ref: '#/components/schemas/QuietHours']
          nullable: true
          readOnly: true
    SupportRequestData:
      type: object
      x-server-written: true
      required: [contactId, message, at]
      properties:
        contactId: { $ref: '#/components/schemas/RecordId' }
        message: { type: string, minLength: 1, maxLength: 1000 }
        at: { $ref: '#/components/schemas/Instant' }
        answer: { type: string, enum: [here, later, unavailable], nullable: true }
        answeredAt: { type: string, format: date-time, x-go-type: string, nullable: true }
    CompanionMessageData:
      type: object
      required: [role, text, at]
      properties:
        role: { type: string, enum: [user, ally] }
        text: { type: string, minLength: 1, maxLength: 2000 }
        at: { $ref: '#/components/schemas/Instant' }
