openapi: 3.0.3
info:
  title: Fadeline API
  version: 1.0.0
  description: >-
    Ids and photo keys are UUIDs made on the device. Repeating a write with the same id and content
    succeeds and changes nothing. Another user's resource is 404.
servers:
  - url: /
security:
  - bearerToken: []
paths:
  /health:
    get:
      operationId: getHealth
      summary: Check the database connection
      security: []
      responses:
        '200':
          description: The database answers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
  /auth/register:
    post:
      operationId: registerUser
      summary: Create an account
      description: >-
        An email that has an account is 409 `email_taken`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '201':
          description: The account and its token.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Authentication' }
        default: { $ref: '#/components/responses/Error' }
  /auth/login:
    post:
      operationId: signIn
      summary: Sign in with an email and password
      description: >-
        A wrong email or password is 401 `invalid_credentials`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: The account and a new token.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Authentication' }
        default: { $ref: '#/components/responses/Error' }
  /auth/platform:
    post:
      operationId: signInWithPlatform
      summary: Sign in with an Apple or Google ID token
      description: >-
        The first sign-in creates the account. It is never linked to an existing account by
        email, which gives 409 `email_taken`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PlatformCredentials' }
      responses:
        '200':
          description: The account and a new token.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Authentication' }
        default: { $ref: '#/components/responses/Error' }
  /auth/recover:
    post:
      operationId: recoverAccount
      summary: Reset a password with the recovery code
      description: >-
        Consumes the code and revokes every other token. A wrong email or code is 401
        `invalid_credentials`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RecoveryRequest' }
      responses:
        '200':
          description: The account and a new token.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Authentication' }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: signOut
      summary: Revoke this token
      responses:
        '204':
          description: The token is revoked.
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getUser
      summary: Get the account
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteUser
      summary: Delete the account and all of its records
      responses:
        '204':
          description: Every row is deleted and every token revoked.
        default: { $ref: '#/components/responses/Error' }
  /me/accept-disclaimer:
    post:
      operationId: acceptDisclaimer
      summary: Record the first acceptance of the disclaimer
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
  /me/subscription:
    post:
      operationId: submitReceipt
      summary: Submit a store receipt
      description: >-
        A store without a verifier is 503 `billing_unavailable`, a refused receipt 400
        `invalid_receipt`, and a receipt that serves another account 409 `receipt_in_use`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Receipt' }
      responses:
        '200':
          description: The account, with the tier that the verifier decided.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
  /me/password:
    post:
      operationId: changePassword
      summary: Change the password
      description: >-
        A wrong `currentPassword` is 403 `wrong_password`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChange' }
      responses:
        '204':
          description: The password is changed and every other token revoked.
        default: { $ref: '#/components/responses/Error' }
  /me/recovery-code:
    post:
      operationId: createRecoveryCode
      summary: Create a single-use recovery code, replacing any earlier one
      description: >-
        A wrong `currentPassword` is 403 `wrong_password`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RecoveryCodeRequest' }
      responses:
        '200':
          description: The code. Only its hash is stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecoveryCode' }
        default: { $ref: '#/components/responses/Error' }
  /me/export:
    get:
      operationId: exportUserData
      summary: Download photos, records and ledgers
      responses:
        '200':
          description: A streamed ZIP archive.
          content:
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /tattoos:
    get:
      operationId: listTattoos
      summary: List tattoos, oldest first
      responses:
        '200':
          description: The tattoos.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TattooList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createTattoo
      summary: Create a tattoo
      description: >-
        A second tattoo without a subscription is 403 `subscription_required`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewTattoo' }
      responses:
        '201':
          description: The tattoo.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tattoo' }
        default: { $ref: '#/components/responses/Error' }
  /tattoos/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getTattoo
      summary: Get a tattoo
      responses:
        '200':
          description: The tattoo.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tattoo' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateTattoo
      summary: Change fields of a tattoo
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TattooChanges' }
      responses:
        '200':
          description: The tattoo.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tattoo' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteTattoo
      summary: Delete a tattoo with its sessions, photos and ledger
      responses:
        '204':
          description: The tattoo is deleted.
        default: { $ref: '#/components/responses/Error' }
  /tattoos/{id}/sessions:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listSessions
      summary: List the sessions that are not void, by index
      responses:
        '200':
          description: The sessions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createSession
      summary: Append a baseline or session entry and create its session
      description: >-
        Without a subscription, any tattoo but the oldest is 403 `subscription_required`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewLedgerEntry' }
      responses:
        '201':
          description: The session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        '409':
          description: A `seq_conflict` with the current `head`, or an `id_conflict`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        default: { $ref: '#/components/responses/Error' }
  /tattoos/{id}/ledger:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listLedgerEntries
      summary: List the ledger, by seq
      responses:
        '200':
          description: The entries.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LedgerEntryList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: appendLedgerEntry
      summary: Append a correction or void entry and apply it to its session
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewLedgerEntry' }
      responses:
        '201':
          description: The stored entry.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LedgerEntry' }
        '409':
          description: A `seq_conflict` with the current `head`, or an `id_conflict`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        default: { $ref: '#/components/responses/Error' }
  /tattoos/{id}/forecast:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getForecast
      summary: Get the forecast
      responses:
        '200':
          description: The forecast.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Forecast' }
        default: { $ref: '#/components/responses/Error' }
  /sessions/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getSession
      summary: Get a session that is not void
      responses:
        '200':
          description: The session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /media/{photoKey}:
    parameters:
      - $ref: '#/components/parameters/PhotoKey'
    put:
      operationId: uploadPhoto
      summary: Upload the photo that a ledger entry names
      description: >-
        The bytes must match the `photoSha256` of the entry. More than 15 MB or 50 megapixels is
        413. A body that is empty or not a readable JPEG is 400 `invalid_photo`.
      requestBody:
        # The handler refuses an empty body, with a message for the user.
        required: false
        content:
          image/jpeg:
            schema: { type: string, format: binary }
      responses:
        '204':
          description: The bytes are stored unchanged and the analysis is queued.
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: getPhoto
      summary: Download a photo
      description: >-
        The response is privately cacheable and immutable, unless the request has
        `Cache-Control: no-store`.
      parameters:
        - name: size
          in: query
          schema: { type: string, enum: [thumbnail] }
      responses:
        '200':
          description: The photo.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer }
  parameters:
    Id: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
    PhotoKey:
      { name: photoKey, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
  responses:
    Error:
      description: A refusal or a failure.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Uuid:
      type: string
      description: Either case in a request, and lowercase in a response.
      pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$'
    IgnoredField:
      description: The server sets this field. A client may send it along, to no effect.
    Sha256: { type: string, pattern: '^[0-9a-f]{64}$' }
    Location:
      { type: string, enum: [head_neck, upper_trunk, lower_trunk, proximal_limb, distal_limb] }
    SkinType: { type: integer, minimum: 1, maximum: 6 }
    InkAmount: { type: string, enum: [amateur, minimal, moderate, significant] }
    Colors: { type: string, enum: [black, mostly_black_red, black_red_other, multicolor] }
    Scarring: { type: string, enum: [none, minimal, moderate, significant] }
    Layering: { type: string, enum: [none, cover_up] }
    EntryKind: { type: string, enum: [baseline, session, correction, void] }
    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }
        head: { $ref: '#/components/schemas/LedgerHead' }
    Health:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [ok] }
    Credentials:
      type: object
      description: >-
        The email is trimmed and case-insensitive.
      additionalProperties: false
      required: [email, password]
      properties:
        email: { type: string, maxLength: 1000 }
        password: { type: string, maxLength: 1000 }
    PlatformCredentials:
      type: object
      additionalProperties: false
      required: [provider, idToken]
      properties:
        provider: { type: string, enum: [apple, google] }
        idToken: { type: string, maxLength: 10000 }
    RecoveryRequest:
      type: object
      description: >-
        Case, spaces and hyphens in `recoveryCode` are ignored.
      additionalProperties: false
      required: [email, recoveryCode, newPassword]
      properties:
        email: { type: string, maxLength: 1000 }
        recoveryCode: { type: string, maxLength: 1000 }
        newPassword: { type: string, maxLength: 1000 }
    PasswordChange:
      type: object
      additionalProperties: false
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string, maxLength: 1000 }
        newPassword: { type: string, maxLength: 1000 }
    RecoveryCodeRequest:
      type: object
      additionalProperties: false
      required: [currentPassword]
      properties:
        currentPassword: { type: string, maxLength: 1000 }
    RecoveryCode:
      type: object
      additionalProperties: false
      required: [recoveryCode]
      properties:
        recoveryCode: { type: string }
    Receipt:
      type: object
      additionalProperties: false
      required: [store, receipt]
      properties:
        store: { type: string, maxLength: 50 }
        receipt: { type: string, maxLength: 50000 }
    User:
      type: object
      additionalProperties: false
      required:
        [
          id,
          email,
          createdAt,
          disclaimerAcceptedAt,
          tier,
          proExpiresAt,
          hasPassword,
          hasRecoveryCode,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        email: { type: string }
        createdAt: { type: string, format: date-time }
        disclaimerAcceptedAt: { type: string, format: date-time, nullable: true }
        tier: { type: string, enum: [free, pro] }
        proExpiresAt: { type: string, format: date-time, nullable: true }
        hasPassword: { type: boolean }
        hasRecoveryCode: { type: boolean }
    Authentication:
      type: object
      additionalProperties: false
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    NewTattoo:
      type: object
      description: >-
        `name` is trimmed and has 1 to 40 characters. `priorTreatmentCount` is 0 to 100 (default
        0) and `goalFadePct` is 10 to 99 (default 95).
      additionalProperties: false
      required: [id, name, location, skinType, inkAmount, colors, scarring, layering, startDate]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string, maxLength: 1000 }
        location: { $ref: '#/components/schemas/Location' }
        skinType: { $ref: '#/components/schemas/SkinType' }
        inkAmount: { $ref: '#/components/schemas/InkAmount' }
        colors: { $ref: '#/components/schemas/Colors' }
        scarring: { $ref: '#/components/schemas/Scarring' }
        layering: { $ref: '#/components/schemas/Layering' }
        startDate: { type: string, format: date }
        priorTreatmentCount: { type: integer }
        goalFadePct: { type: integer }
        nextVisitDate: { type: string, format: date, nullable: true }
        userId: { $ref: '#/components/schemas/IgnoredField' }
        kdScore: { $ref: '#/components/schemas/IgnoredField' }
        createdAt: { $ref: '#/components/schemas/IgnoredField' }
        revision: { $ref: '#/components/schemas/IgnoredField' }
        deleted: { type: boolean, enum: [false] }
    TattooChanges:
      type: object
      additionalProperties: false
      properties:
        name: { type: string, maxLength: 1000 }
        location: { $ref: '#/components/schemas/Location' }
        skinType: { $ref: '#/components/schemas/SkinType' }
        inkAmount: { $ref: '#/components/schemas/InkAmount' }
        colors: { $ref: '#/components/schemas/Colors' }
        scarring: { $ref: '#/components/schemas/Scarring' }
        layering: { $ref: '#/components/schemas/Layering' }
        startDate: { type: string, format: date }
        priorTreatmentCount: { type: integer }
        goalFadePct: { type: integer }
        nextVisitDate: { type: string, format: date, nullable: true }
        id: { $ref: '#/components/schemas/IgnoredField' }
        userId: { $ref: '#/components/schemas/IgnoredField' }
        kdScore: { $ref: '#/components/schemas/IgnoredField' }
        createdAt: { $ref: '#/components/schemas/IgnoredField' }
        revision: { $ref: '#/components/schemas/IgnoredField' }
        deleted: { type: boolean, enum: [false] }
    Tattoo:
      type: object
      description: >-
        `revision` increases whenever the tattoo, its sessions, its ledger or its forecast
        change. `deleted` is true only on a device, for a deletion that has not synced.
      additionalProperties: false
      required:
        [
          id,
          userId,
          name,
          location,
          skinType,
          inkAmount,
          colors,
          scarring,
          layering,
          startDate,
          priorTreatmentCount,
          goalFadePct,
          nextVisitDate,
          kdScore,
          createdAt,
          deleted,
          revision,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        userId: { $ref: '#/components/schemas/Uuid' }
        name: { type: string, maxLength: 1000 }
        location: { $ref: '#/components/schemas/Location' }
        skinType: { $ref: '#/components/schemas/SkinType' }
        inkAmount: { $ref: '#/components/schemas/InkAmount' }
        colors: { $ref: '#/components/schemas/Colors' }
        scarring: { $ref: '#/components/schemas/Scarring' }
        layering: { $ref: '#/components/schemas/Layering' }
        startDate: { type: string, format: date }
        priorTreatmentCount: { type: integer }
        goalFadePct: { type: integer }
        nextVisitDate: { type: string, format: date, nullable: true }
        kdScore: { type: integer }
        createdAt: { type: string, format: date-time }
        deleted: { type: boolean }
        revision: { type: integer }
    TattooList:
      type: object
      additionalProperties: false
      required: [tattoos]
      properties:
        tattoos: { type: array, items: { $ref: '#/components/schemas/Tattoo' } }
    Rect:
      type: object
      description: >-
        Fractions of the sides of the upright photo.
      additionalProperties: false
      required: [x, y, w, h]
      properties:
        x: { type: number }
        y: { type: number }
        w: { type: number }
        h: { type: number }
    Cost:
      type: object
      nullable: true
      additionalProperties: false
      required: [amountMinor, currency]
      properties:
        amountMinor: { type: integer }
        currency: { type: string }
    Alignment:
      type: object
      nullable: true
      description: >-
        Where the baseline lies in this photo. `centerX` and `centerY` (0 to 1) locate the
        centre of the baseline's ink box. `scale` is the baseline's width in this photo's
        widths. `rotationDeg` is clockwise. `aspectRatio` is this photo's width over its height.
        `isRegistered` is false when the user's box was used.
      additionalProperties: false
      required: [centerX, centerY, scale, rotationDeg, aspectRatio, isRegistered]
      properties:
        centerX: { type: number }
        centerY: { type: number }
        scale: { type: number }
        rotationDeg: { type: number }
        aspectRatio: { type: number }
        isRegistered: { type: boolean }
    Session:
      type: object
      description: >-
        Index 0 is the baseline. A session with `isHealing` is `done` with null measurements.
      additionalProperties: false
      required:
        [
          id,
          tattooId,
          index,
          visitDate,
          photoKey,
          photoSha256,
          inkRect,
          skinRect,
          note,
          laserNote,
          treatmentCount,
          isHealing,
          cost,
          status,
          failureMessage,
          inkL,
          skinL,
          contrast,
          fadePct,
          alignment,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        tattooId: { $ref: '#/components/schemas/Uuid' }
        index: { type: integer }
        visitDate: { type: string, format: date }
        photoKey: { $ref: '#/components/schemas/Uuid' }
        photoSha256: { $ref: '#/components/schemas/Sha256' }
        inkRect: { $ref: '#/components/schemas/Rect' }
        skinRect: { $ref: '#/components/schemas/Rect' }
        note: { type: string }
        laserNote: { type: string }
        treatmentCount: { type: integer }
        isHealing: { type: boolean }
        cost: { $ref: '#/components/schemas/Cost' }
        status: { type: string, enum: [pending_upload, analyzing, done, failed] }
        failureMessage: { type: string, nullable: true }
        inkL: { type: number, nullable: true }
        skinL: { type: number, nullable: true }
        contrast: { type: number, nullable: true }
        fadePct: { type: number, nullable: true }
        alignment: { $ref: '#/components/schemas/Alignment' }
    SessionList:
      type: object
      additionalProperties: false
      required: [sessions]
      properties:
        sessions: { type: array, items: { $ref: '#/components/schemas/Session' } }
    LedgerHead:
      type: object
      description: >-
        An empty ledger has seq 0 and 64 zeros.
      additionalProperties: false
      required: [seq, hash]
      properties:
        seq: { type: integer }
        hash: { $ref: '#/components/schemas/Sha256' }
    NewLedgerEntry:
      type: object
      description: >-
        `payload` is canonical JSON, and `hash` is the SHA-256 of `prevHash + payload`.
      additionalProperties: false
      required: [id, seq, kind, payload, prevHash, hash]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        seq: { type: integer, minimum: 1 }
        kind: { $ref: '#/components/schemas/EntryKind' }
        payload: { type: string, maxLength: 10000 }
        prevHash: { $ref: '#/components/schemas/Sha256' }
        hash: { $ref: '#/components/schemas/Sha256' }
        tattooId: { $ref: '#/components/schemas/IgnoredField' }
        createdAt: { $ref: '#/components/schemas/IgnoredField' }
    LedgerEntry:
      type: object
      additionalProperties: false
      required: [id, seq, kind, payload, prevHash, hash, tattooId, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        seq: { type: integer, minimum: 1 }
        kind: { $ref: '#/components/schemas/EntryKind' }
        payload: { type: string, maxLength: 10000 }
        prevHash: { $ref: '#/components/schemas/Sha256' }
        hash: { $ref: '#/components/schemas/Sha256' }
        tattooId: { $ref: '#/components/schemas/Uuid' }
        createdAt: { type: string, format: date-time }
    LedgerEntryList:
      type: object
      additionalProperties: false
      required: [entries]
      properties:
        entries: { type: array, items: { $ref: '#/components/schemas/LedgerEntry' } }
    Forecast:
      type: object
      description: >-
        Without a subscription every figure but `remaining` is null. Without a fit `remaining`
        is null too.
      additionalProperties: false
      required: [tattooId, k, totalSessions, remaining, completionDate, confidence, computedAt]
      properties:
        tattooId: { $ref: '#/components/schemas/Uuid' }
        k: { type: number, nullable: true }
        totalSessions: { type: number, nullable: true }
        remaining: { type: integer, nullable: true }
        completionDate: { type: string, format: date, nullable: true }
        confidence: { type: number, nullable: true }
        computedAt: { type: string, format: date-time }
