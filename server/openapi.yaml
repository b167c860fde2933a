openapi: 3.0.3
info:
  title: Fablelamp API
  version: 1.0.0
  description: >-
    Text is trimmed and NFC-normalized, and limits stated in characters count user-perceived
    characters. Another account's id gives 404.
security:
  - bearerAuth: []
paths:
  /health:
    get:
      operationId: getHealth
      summary: Liveness
      security: []
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }
    head:
      operationId: headHealth
      summary: Reachability probe of the app
      security: []
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }
  /ready:
    get:
      operationId: getReadiness
      summary: Readiness of PostgreSQL and Redis
      security: []
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }
  /auth/email:
    post:
      operationId: sendSignInEmail
      summary: Email a code and a magic link
      description: >-
        The reply is the same whether or not the account exists.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInEmailInput' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }
  /auth/link:
    get:
      operationId: getSignInLinkPage
      summary: Page that opens fablelamp://sign-in?token=…
      description: >-
        Does not consume the token, so that a mail scanner cannot use it up.
      security: []
      parameters:
        - { name: token, in: query, required: true, schema: { type: string, maxLength: 128 } }
      responses:
        '200':
          description: OK
          content:
            text/html:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifySignIn
      summary: Exchange a code or a link token for a session
      description: >-
        401 invalid_code for a wrong, used or expired code.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/session:
    delete:
      operationId: deleteSession
      summary: Sign out
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getUser
      summary: The account
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateUser
      summary: Change the account
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteUser
      summary: Delete the account with all its rows and files
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }
  /me/export:
    get:
      operationId: exportAccount
      summary: Everything that the account holds, as a ZIP of account.json, audio and PDFs
      responses:
        '200':
          description: OK
          content:
            application/zip:
              schema: { type: string, format: binary }
        '206':
          description: The requested Range
          content:
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /children:
    get:
      operationId: listChildren
      summary: All child profiles
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChildList' }
        default: { $ref: '#/components/responses/Error' }
  /children/{id}:
    put:
      operationId: saveChild
      summary: Create or replace a profile
      description: >-
        The latest editedAt wins, and the reply is the winning profile. 410 deleted after a delete.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChildInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Child' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteChild
      summary: Delete a profile
      parameters:
        - $ref: '#/components/parameters/Id'
        - {
            name: stories,
            in: query,
            schema: { type: string, enum: [keep, delete], default: keep },
          }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }
  /groups:
    get:
      operationId: listGroups
      summary: All groups
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GroupList' }
        default: { $ref: '#/components/responses/Error' }
  /groups/{id}:
    put:
      operationId: saveGroup
      summary: Create or replace a group
      description: >-
        The latest editedAt wins. Members deleted in the meantime are dropped. 410 deleted after a delete.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GroupInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Group' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteGroup
      summary: Delete a group and keep its children and stories
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }
  /rosters:
    post:
      operationId: saveRoster
      summary: Save new profiles and a group, all or nothing
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RosterInput' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }
  /stories:
    get:
      operationId: listStories
      summary: Ready stories, newest first
      parameters:
        - { name: q, in: query, schema: { type: string, maxLength: 200 } }
        - { name: childId, in: query, schema: { type: string, format: uuid } }
        - { name: themeId, in: query, schema: { type: string, maxLength: 64 } }
        - { name: mode, in: query, schema: { $ref: '#/components/schemas/StoryMode' } }
        - { name: favorite, in: query, schema: { type: boolean } }
        - { name: from, in: query, schema: { type: string, format: date-time } }
        - { name: to, in: query, schema: { type: string, format: date-time } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoryList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createStory
      summary: Start a story
      description: >-
        402 quota_exceeded, 403 plan_required, 422 content_rejected, 422 safety_concern.
      parameters:
        - { name: Idempotency-Key, in: header, schema: { type: string, maxLength: 128 } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StoryInput' }
      responses:
        '202':
          description: Accepted
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Story' }
        default: { $ref: '#/components/responses/Error' }
  /stories/changes:
    get:
      operationId: listStoryChanges
      summary: Ready stories changed or deleted since a cursor, oldest change first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoryChanges' }
        default: { $ref: '#/components/responses/Error' }
  /stories/events:
    get:
      operationId: watchStories
      summary: WebSocket of story status
      description: >-
        The first client message is {token, storyId}. The server sends the current Story,
        then one at each step, and closes after ready or failed.
      security: []
      responses:
        '101':
          description: Switching protocols
        default: { $ref: '#/components/responses/Error' }
  /stories/match:
    post:
      operationId: matchSetting
      summary: What the built-in writer recognizes in a setting
      description: >-
        Stores nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MatchInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SettingMatch' }
        default: { $ref: '#/components/responses/Error' }
  /stories/{id}:
    get:
      operationId: getStory
      summary: A story in any status
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Story' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateStory
      summary: Rename, favorite or redate a story
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StoryPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Story' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteStory
      summary: Delete a story with its audio and report
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }
  /stories/{id}/cancel:
    post:
      operationId: cancelStory
      summary: Cancel a generating story
      description: >-
        A story that is already ready or failed is returned unchanged.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Story' }
        default: { $ref: '#/components/responses/Error' }
  /stories/{id}/flag:
    post:
      operationId: flagStory
      summary: Report a story's content to the operator
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ContentFlagInput' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }
  /stories/{id}/audio:
    post:
      operationId: createNarration
      summary: Start the narration, or return the existing one
      description: >-
        A failed narration starts again. 403 plan_required for a new narration in a Pro voice.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NarrationInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Narration' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: getNarrationAudio
      summary: The MP3; supports Range
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Voice'
      responses:
        '200':
          description: OK
          content:
            audio/mpeg:
              schema: { type: string, format: binary }
        '206':
          description: The requested Range
          content:
            audio/mpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /stories/{id}/narration:
    get:
      operationId: getNarration
      summary: Status and sentence timings of a narration
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Voice'
        - name: wait
          in: query
          description: Delays the reply for up to 10 seconds while the status is generating
          schema: { type: boolean, default: false }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Narration' }
        default: { $ref: '#/components/responses/Error' }
  /stories/{id}/narration/pages/{pageIndex}:
    get:
      operationId: getPageNarration
      summary: Status and sentence timings of one page, which is ready before the whole narration
      description: >-
        The reply waits for up to 10 seconds while the page is generating. Page 0 begins with the
        title. A page is kept for 3 minutes from its job's start; the status is none without one.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/PageIndex'
        - $ref: '#/components/parameters/Voice'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Narration' }
        default: { $ref: '#/components/responses/Error' }
  /stories/{id}/audio/pages/{pageIndex}:
    get:
      operationId: getPageAudio
      summary: The MP3 of one ready page
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/PageIndex'
        - $ref: '#/components/parameters/Voice'
      responses:
        '200':
          description: OK
          content:
            audio/mpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /stories/{id}/report:
    post:
      operationId: createReport
      summary: Write the parent report, or return the existing one
      description: >-
        403 plan_required for a new or regenerated report without Counselor Pro.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ParentReport' }
        default: { $ref: '#/components/responses/Error' }
  /reports/{id}:
    get:
      operationId: getReport
      summary: A parent report
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ParentReport' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateReport
      summary: Edit a report and discard its stored PDF
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ParentReport' }
        default: { $ref: '#/components/responses/Error' }
  /reports/{id}/pdf:
    put:
      operationId: saveReportPdf
      summary: Store the PDF that the app rendered
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/pdf:
            schema: { type: string, format: binary }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: getReportPdf
      summary: The stored PDF
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /voices:
    get:
      operationId: listVoices
      summary: The narration voices
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VoiceList' }
        default: { $ref: '#/components/responses/Error' }
  /voices/{voice}/preview:
    get:
      operationId: getVoicePreview
      summary: A short sample, on any plan
      parameters:
        - { name: voice, in: path, required: true, schema: { type: string, maxLength: 32 } }
      responses:
        '200':
          description: OK
          content:
            audio/mpeg:
              schema: { type: string, format: binary }
        '206':
          description: The requested Range
          content:
            audio/mpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /billing/plans:
    get:
      operationId: listPlanOffers
      summary: Paid plans with prices
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlanOfferList' }
        default: { $ref: '#/components/responses/Error' }
  /billing/entitlement:
    get:
      operationId: getEntitlement
      summary: The current plan and free stories left
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entitlement' }
        default: { $ref: '#/components/responses/Error' }
  /billing/checkout:
    post:
      operationId: createCheckout
      summary: The hosted checkout URL for an offer
      description: >-
        409 checkout_unavailable when the operator has configured none.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CheckoutInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Checkout' }
        default: { $ref: '#/components/responses/Error' }
  /billing/callback:
    post:
      operationId: receiveBillingEvent
      summary: Signed event from the checkout
      description: >-
        The signature is the hex HMAC-SHA256 of the Unix timestamp, a period and the body.
      security: []
      parameters:
        - {
            name: Fablelamp-Timestamp,
            in: header,
            required: true,
            schema: { type: integer, format: int64 },
          }
        - {
            name: Fablelamp-Signature,
            in: header,
            required: true,
            schema: { type: string, maxLength: 128 },
          }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BillingEvent' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }
  /waitlist:
    get:
      operationId: listWaitlistEntries
      summary: The waitlists joined
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WaitlistEntryList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: joinWaitlist
      summary: Join a waitlist
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WaitlistInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WaitlistEntry' }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 128 } }
    Limit:
      { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 200, default: 30 } }
    PageIndex:
      name: pageIndex
      in: path
      required: true
      schema: { type: integer, minimum: 0, maximum: 99 }
    Voice:
      name: voice
      in: query
      x-go-name: VoiceParameter
      schema: { type: string, maxLength: 32, default: standard }
  responses:
    Error:
      description: Error
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    ErrorCode:
      {
        type: string,
        enum:
          [
            invalid_input,
            invalid_code,
            unauthorized,
            quota_exceeded,
            plan_required,
            content_rejected,
            safety_concern,
            not_found,
            deleted,
            conflict,
            checkout_unavailable,
            too_large,
            rate_limited,
            unavailable,
            internal,
          ],
      }
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Text for the user }
        fields:
          {
            type: object,
            additionalProperties: { type: string },
            description: Text for the user by field name,
          }
    Role: { type: string, enum: [parent, provider, counselor] }
    Plan: { type: string, enum: [free, pro, counselor_pro] }
    ReadingLevel: { type: string, enum: [pre_reader, early, developing, fluent] }
    StoryLength: { type: string, enum: [short, medium, long] }
    Tone: { type: string, enum: [calm, funny, brave, curious] }
    StoryMode: { type: string, enum: [parent, counselor] }
    StoryStatus: { type: string, enum: [generating, ready, failed] }
    StoryStep: { type: string, enum: [writing, illustrating, finishing] }
    FailureReason: { type: string, enum: [cancelled, timeout, moderation, writer_error] }
    AudioStatus: { type: string, enum: [none, generating, ready, failed] }
    WaitlistMode: { type: string, enum: [starters, worlds, you_decide] }
    PlanOfferId:
      { type: string, enum: [pro_monthly, pro_yearly, counselor_pro_monthly, counselor_pro_yearly] }
    SignInEmailInput:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 320 }
    VerifyInput:
      type: object
      description: >-
        Either email and code, or the magic link's token. The role applies to a new account only.
      required: [role]
      properties:
        email: { type: string, maxLength: 320 }
        code: { type: string, maxLength: 32 }
        token: { type: string, maxLength: 128 }
        role: { $ref: '#/components/schemas/Role' }
        timeZone: { type: string, maxLength: 64, description: IANA name }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      required: [id, email, role, plan, timeZone, storyWriter, hasAcceptedLlmNotice, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        plan: { $ref: '#/components/schemas/Plan' }
        planRenewsAt: { type: string, format: date-time }
        timeZone: { type: string }
        storyWriter: { type: string, enum: [template, llm] }
        hasAcceptedLlmNotice: { type: boolean }
        createdAt: { type: string, format: date-time }
    UserPatch:
      type: object
      properties:
        role: { $ref: '#/components/schemas/Role' }
        timeZone: { type: string, maxLength: 64 }
        hasAcceptedLlmNotice: { type: boolean }
    Appearance:
      type: object
      x-go-type: profile.Appearance
      x-go-type-import: { path: fablelamp/server/internal/profile }
      required: [skinTone, hairStyle, hairColor, clothingColor, glasses, hearingAid, wheelchair]
      properties:
        skinTone: { type: string, pattern: '^[a-z0-9_]{1,32}$' }
        hairStyle: { type: string, pattern: '^[a-z0-9_]{1,32}$' }
        hairColor: { type: string, pattern: '^[a-z0-9_]{1,32}$' }
        clothingColor: { type: string, pattern: '^[a-z0-9_]{1,32}$' }
        glasses: { type: boolean }
        hearingAid: { type: boolean }
        wheelchair: { type: boolean }
    ChildInput:
      type: object
      required: [name, age, readingLevel]
      properties:
        name: { type: string, description: 1 to 40 characters }
        heroFirstName:
          { type: string, description: What stories say; defaults to the first word of name }
        age: { type: integer, minimum: 2, maximum: 14 }
        readingLevel: { $ref: '#/components/schemas/ReadingLevel' }
        interests:
          {
            type: array,
            items: { type: string },
            maxItems: 10,
            description: Each 1 to 40 characters,
          }
        friends:
          {
            type: array,
            items: { type: string },
            maxItems: 6,
            description: Each 1 to 40 characters,
          }
        favorites:
          {
            type: array,
            items: { type: string },
            maxItems: 10,
            description: Each 1 to 40 characters,
          }
        excludedTopics:
          {
            type: array,
            items: { type: string },
            maxItems: 10,
            description: Each 1 to 40 characters,
          }
        pronouns: { type: string, description: Up to 20 characters }
        pronunciation: { type: string, description: Up to 40 characters }
        studentRef: { type: string, description: Up to 20 characters }
        appearance: { $ref: '#/components/schemas/Appearance' }
        editedAt:
          { type: string, format: date-time, description: Clamped to server time; defaults to it }
    Child:
      type: object
      required:
        [
          id,
          ownerId,
          name,
          heroFirstName,
          age,
          readingLevel,
          interests,
          friends,
          favorites,
          excludedTopics,
          createdAt,
          updatedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        name: { type: string }
        heroFirstName: { type: string }
        age: { type: integer }
        readingLevel: { $ref: '#/components/schemas/ReadingLevel' }
        interests: { type: array, items: { type: string } }
        friends: { type: array, items: { type: string } }
        favorites: { type: array, items: { type: string } }
        excludedTopics: { type: array, items: { type: string } }
        pronouns: { type: string }
        pronunciation: { type: string }
        studentRef: { type: string }
        appearance: { $ref: '#/components/schemas/Appearance' }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    ChildList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Child' } }
        nextCursor: { type: string, nullable: true }
    GroupInput:
      type: object
      required: [name, childIds]
      properties:
        name: { type: string, description: 1 to 40 characters }
        childIds:
          {
            type: array,
            items: { type: string, format: uuid },
            minItems: 2,
            maxItems: 30,
            uniqueItems: true,
          }
        editedAt: { type: string, format: date-time }
    Group:
      type: object
      required: [id, ownerId, name, childIds, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        name: { type: string }
        childIds: { type: array, items: { type: string, format: uuid } }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    GroupList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Group' } }
        nextCursor: { type: string, nullable: true }
    RosterChild:
      type: object
      required: [id, child]
      properties:
        id: { type: string, format: uuid }
        child: { $ref: '#/components/schemas/ChildInput' }
    RosterGroup:
      type: object
      required: [id, group]
      properties:
        id: { type: string, format: uuid }
        group: { $ref: '#/components/schemas/GroupInput' }
    RosterInput:
      type: object
      required: [children]
      properties:
        children: { type: array, items: { $ref: '#/components/schemas/RosterChild' }, maxItems: 30 }
        group: { $ref: '#/components/schemas/RosterGroup' }
    QuickGroup:
      type: object
      description: >-
        A room without profiles.
      required: [age, readingLevel]
      properties:
        age: { type: integer, minimum: 2, maximum: 14 }
        readingLevel: { $ref: '#/components/schemas/ReadingLevel' }
        names:
          {
            type: array,
            items: { type: string },
            maxItems: 30,
            description: Each 1 to 40 characters,
          }
    StoryInput:
      type: object
      description: >-
        Names its heroes by childId, childIds (siblings), groupId (with childIds as the attendance) or
        quickGroup; or repeats an earlier request by repeatStoryId. A counselor story has childId, themeId
        and skillId. readingLevel overrides the profile's. The defaults are short and calm.
      properties:
        childId: { type: string, format: uuid }
        childIds:
          {
            type: array,
            items: { type: string, format: uuid },
            minItems: 1,
            maxItems: 30,
            uniqueItems: true,
          }
        groupId: { type: string, format: uuid }
        quickGroup: { $ref: '#/components/schemas/QuickGroup' }
        repeatStoryId: { type: string, format: uuid }
        setting:
          { type: string, description: A preset's label or free text of up to 200 characters }
        length: { $ref: '#/components/schemas/StoryLength' }
        tone: { $ref: '#/components/schemas/Tone' }
        themeId: { type: string, maxLength: 64 }
        skillId: { type: string, maxLength: 64 }
        note: { type: string, description: Up to 500 characters }
        readingLevel: { $ref: '#/components/schemas/ReadingLevel' }
    StoryHero:
      type: object
      description: >-
        A hero as they were when the story was written.
      required: [name, age]
      properties:
        childId: { type: string, format: uuid }
        name: { type: string }
        age: { type: integer }
        appearance: { $ref: '#/components/schemas/Appearance' }
    SceneHero:
      type: object
      required: [heroIndex, pose, mood]
      properties:
        heroIndex: { type: integer }
        pose: { type: string }
        mood: { type: string }
    SceneCompanion:
      type: object
      required: [id, expression]
      properties:
        id: { type: string }
        expression: { type: string }
    Scene:
      type: object
      x-go-type: scene.Scene
      x-go-type-import: { path: fablelamp/server/internal/scene }
      required: [location, backdrop, timeOfDay, framing, heroes, description]
      properties:
        location: { type: string }
        backdrop: { type: integer }
        timeOfDay: { type: string }
        framing: { type: string }
        heroes: { type: array, items: { $ref: '#/components/schemas/SceneHero' } }
        companion: { $ref: '#/components/schemas/SceneCompanion' }
        prop: { type: string }
        description: { type: string }
    Story:
      type: object
      required:
        [
          id,
          ownerId,
          mode,
          setting,
          length,
          tone,
          readingLevel,
          title,
          pages,
          scenes,
          heroes,
          status,
          audioStatus,
          voice,
          favorite,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        childId: { type: string, format: uuid }
        groupId: { type: string, format: uuid }
        mode: { $ref: '#/components/schemas/StoryMode' }
        themeId: { type: string }
        skillId: { type: string }
        setting: { type: string }
        length: { $ref: '#/components/schemas/StoryLength' }
        tone: { $ref: '#/components/schemas/Tone' }
        readingLevel: { $ref: '#/components/schemas/ReadingLevel' }
        title: { type: string }
        pages: { type: array, items: { type: string } }
        scenes: { type: array, items: { $ref: '#/components/schemas/Scene' } }
        heroes:
          {
            type: array,
            items: { $ref: '#/components/schemas/StoryHero' },
            description: A group without names has four unnamed figures,
          }
        joinInCue: { type: string, description: How the room joins in with a group story }
        status: { $ref: '#/components/schemas/StoryStatus' }
        step: { $ref: '#/components/schemas/StoryStep' }
        failureReason: { $ref: '#/components/schemas/FailureReason' }
        failureMessage: { type: string }
        audioStatus: { $ref: '#/components/schemas/AudioStatus' }
        audioKey: { type: string }
        voice: { type: string }
        favorite: { type: boolean }
        sessionDate: { type: string, format: date }
        reportId: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
    StoryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Story' } }
        nextCursor: { type: string, nullable: true }
    StoryChanges:
      type: object
      required: [items, deletedIds, nextCursor, hasMore]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Story' } }
        deletedIds: { type: array, items: { type: string, format: uuid } }
        nextCursor:
          { type: string, description: The cursor of the next call even when hasMore is false }
        hasMore: { type: boolean }
    StoryPatch:
      type: object
      properties:
        title: { type: string, description: 1 to 80 characters }
        favorite: { type: boolean }
        sessionDate: { type: string, format: date }
        editedAt:
          { type: string, format: date-time, description: The latest edit of each field wins }
    MatchInput:
      type: object
      required: [setting]
      properties:
        setting: { type: string, description: Up to 200 characters }
    SettingMatch:
      type: object
      required: [situationId, situationLabel, locationId, locationLabel]
      properties:
        situationId: { type: string, nullable: true }
        situationLabel: { type: string, nullable: true }
        locationId: { type: string, nullable: true }
        locationLabel: { type: string, nullable: true }
    ContentFlagInput:
      type: object
      required: [reason]
      properties:
        reason: { type: string, enum: [frightening, inappropriate, inaccurate, other] }
        comment: { type: string, description: Up to 500 characters }
    NarrationInput:
      type: object
      properties:
        voice: { type: string, maxLength: 32 }
        startPageIndex:
          type: integer
          minimum: 0
          maximum: 99
          description: The page that a new job records first; 0 by default
    SentenceTiming:
      type: object
      required: [pageIndex, text, startMs, endMs]
      properties:
        pageIndex: { type: integer, description: -1 for the title }
        text: { type: string, description: The sentence as it stands on the page }
        startMs: { type: integer }
        endMs: { type: integer }
    Narration:
      type: object
      required: [voice, status, durationMs, timings]
      properties:
        voice: { type: string }
        status: { $ref: '#/components/schemas/AudioStatus' }
        durationMs: { type: integer }
        timings: { type: array, items: { $ref: '#/components/schemas/SentenceTiming' } }
    Voice:
      type: object
      required: [id, name, description, requiresPro]
      properties:
        id: { type: string }
        name: { type: string }
        description: { type: string }
        requiresPro: { type: boolean }
    VoiceList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Voice' } }
        nextCursor: { type: string, nullable: true }
    ReportInput:
      type: object
      properties:
        regenerate: { type: boolean }
    ParentReport:
      type: object
      required: [id, storyId, summary, questions, homeTip, isEdited, createdAt]
      properties:
        id: { type: string, format: uuid }
        storyId: { type: string, format: uuid }
        summary: { type: string }
        questions: { type: array, items: { type: string }, minItems: 3, maxItems: 3 }
        homeTip: { type: string }
        isEdited: { type: boolean, description: Whether Regenerate would discard an edit }
        pdfKey: { type: string }
        createdAt: { type: string, format: date-time }
    ReportPatch:
      type: object
      properties:
        summary: { type: string, description: 1 to 1000 characters }
        questions:
          {
            type: array,
            items: { type: string },
            minItems: 3,
            maxItems: 3,
            description: Each 1 to 300 characters,
          }
        homeTip: { type: string, description: 1 to 1000 characters }
    PlanOffer:
      type: object
      required: [id, plan, period, priceCents, currency]
      properties:
        id: { $ref: '#/components/schemas/PlanOfferId' }
        plan: { $ref: '#/components/schemas/Plan' }
        period: { type: string, enum: [month, year] }
        priceCents: { type: integer }
        currency: { type: string }
    PlanOfferList:
      type: object
      required: [items, nextCursor, isCheckoutAvailable]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PlanOffer' } }
        nextCursor: { type: string, nullable: true }
        isCheckoutAvailable: { type: boolean }
    Entitlement:
      type: object
      required: [plan, willRenew, remainingFreeStoryCount, freeStoriesRenewAt]
      properties:
        plan: { $ref: '#/components/schemas/Plan' }
        planRenewsAt: { type: string, format: date-time }
        willRenew: { type: boolean }
        remainingFreeStoryCount: { type: integer, nullable: true, description: Null on a paid plan }
        freeStoriesRenewAt: { type: string, format: date-time }
        managementUrl: { type: string }
    CheckoutInput:
      type: object
      required: [offerId]
      properties:
        offerId: { $ref: '#/components/schemas/PlanOfferId' }
    Checkout:
      type: object
      required: [url]
      properties:
        url: { type: string }
    BillingEvent:
      type: object
      required: [id, type, userId, plan, periodEndsAt, occurredAt]
      properties:
        id: { type: string, minLength: 1, maxLength: 128 }
        type: { type: string, enum: [purchase, renewal, cancellation] }
        userId: { type: string, format: uuid }
        plan: { $ref: '#/components/schemas/Plan' }
        periodEndsAt: { type: string, format: date-time }
        occurredAt: { type: string, format: date-time }
    WaitlistInput:
      type: object
      required: [mode]
      properties:
        mode: { $ref: '#/components/schemas/WaitlistMode' }
    WaitlistEntry:
      type: object
      required: [mode, joinedAt]
      properties:
        mode: { $ref: '#/components/schemas/WaitlistMode' }
        joinedAt: { type: string, format: date-time }
    WaitlistEntryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/WaitlistEntry' } }
        nextCursor: { type: string, nullable: true }
