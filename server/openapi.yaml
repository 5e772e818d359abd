openapi: 3.0.3
info:
  title: Tercet API
  version: 0.1.0
  description: |
    Errors are RFC 9457 problems with a stable `code`. String limits count Unicode code points.
    A member's records carry client-generated ids, and a write upserts on the id and its owner.
    Another member's id answers 404. A write to a deleted record answers 410.
security:
  - accessToken: []

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Answers while the process runs.
      security: []
      responses:
        '200': { description: The process is running. }
  /readyz:
    get:
      operationId: getReadiness
      summary: Answers 200 while the server can reach its database.
      security: []
      responses:
        '200': { description: The server can take requests. }
        default: { $ref: '#/components/responses/Problem' }

  /auth/codes:
    post:
      operationId: sendVerificationCode
      summary: Mails a 6-digit code. The response is the same whether or not the address has an account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerificationCodeRequest' }
      responses:
        '204': { description: The request was accepted. }
        default: { $ref: '#/components/responses/Problem' }
  /auth/accounts:
    post:
      operationId: createAccount
      summary: Creates an account with a `signUp` code and signs it in.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CredentialsWithCode' }
      responses:
        '200': { $ref: '#/components/responses/AuthSession' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/password-reset:
    post:
      operationId: resetPassword
      summary: Sets the password with a `passwordReset` code, revokes every session and starts a new one.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CredentialsWithCode' }
      responses:
        '200': { $ref: '#/components/responses/AuthSession' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/session:
    post:
      operationId: createAuthSession
      summary: Signs in.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200': { $ref: '#/components/responses/AuthSession' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/refresh:
    post:
      operationId: refreshAuthSession
      summary: Rotates both tokens. A refresh token works until its successor is used.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '200': { $ref: '#/components/responses/AuthSession' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/sign-out:
    post:
      operationId: revokeAuthSession
      summary: Revokes the session of the refresh token, and with it the access token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '204': { description: The session no longer exists. }
        default: { $ref: '#/components/responses/Problem' }

  /me:
    get:
      operationId: getUser
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateUser
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserPatch' }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }
  /purchases:
    post:
      operationId: redeemPurchase
      summary: Sets the tier from a verified store receipt. Without a verifier it answers `purchasesClosed`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Purchase' }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }

  /today:
    get:
      operationId: getToday
      responses:
        '200':
          description: The member's current local day.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Today' }
        default: { $ref: '#/components/responses/Problem' }
  /pillar-days/{date}:
    put:
      operationId: mergePillarDay
      summary: Merges the flags by OR, for dates from sign-up to the member's tomorrow.
      parameters:
        - name: date
          in: path
          required: true
          schema: { $ref: '#/components/schemas/LocalDate' }
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PillarDayFlags' }
      responses:
        '200':
          description: The merged day.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PillarDay' }
        default: { $ref: '#/components/responses/Problem' }
  /checkins:
    post:
      operationId: saveCheckIn
      summary: Saves the one check-in of a date or week. The response keeps the id that was stored first.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CheckInInput' }
      responses:
        '200':
          description: The stored check-in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CheckIn' }
        default: { $ref: '#/components/responses/Problem' }
  /sync:
    get:
      operationId: listChanges
      summary: Pages the member's changes in revision order, deletions included.
      parameters:
        - name: cursor
          in: query
          description: The `cursor` of the previous page. Omit it to start from the beginning.
          schema: { $ref: '#/components/schemas/Revision' }
      responses:
        '200':
          description: One page of changes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangePage' }
        default: { $ref: '#/components/responses/Problem' }
  /catalog:
    get:
      operationId: getCatalog
      summary: The content that is the same for every member.
      parameters:
        - name: If-None-Match
          in: header
          schema: { type: string }
      responses:
        '200':
          description: The catalog.
          headers:
            ETag:
              required: true
              schema: { type: string }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Catalog' }
        '304': { description: The catalog is unchanged. }
        default: { $ref: '#/components/responses/Problem' }

  /workouts:
    get:
      operationId: listWorkouts
      summary: Pages finished workouts, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of workouts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WorkoutPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: saveWorkout
      summary: Upserts a workout and the sets that it lists. A finished workout stays finished.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WorkoutInput' }
      responses:
        '200': { $ref: '#/components/responses/Workout' }
        default: { $ref: '#/components/responses/Problem' }
  /workouts/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getWorkout
      responses:
        '200': { $ref: '#/components/responses/Workout' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteWorkout
      responses:
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Problem' }
  /workouts/{id}/sets:
    post:
      operationId: saveWorkoutSets
      summary: Upserts sets of an existing workout.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WorkoutSetsInput' }
      responses:
        '200': { $ref: '#/components/responses/Workout' }
        default: { $ref: '#/components/responses/Problem' }
  /personal-records:
    get:
      operationId: listPersonalRecords
      summary: The member's best set of each exercise.
      responses:
        '200':
          description: One record per exercise, newest first.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/PersonalRecord' }
        default: { $ref: '#/components/responses/Problem' }
  /routines:
    post:
      operationId: saveRoutine
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RoutineInput' }
      responses:
        '200':
          description: The stored routine.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Routine' }
        default: { $ref: '#/components/responses/Problem' }
  /routines/{id}:
    delete:
      operationId: deleteRoutine
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Problem' }
  /custom-exercises:
    post:
      operationId: saveCustomExercise
      summary: Upserts a member's own exercise. It is archived, never deleted, because history refers to it.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CustomExerciseInput' }
      responses:
        '200':
          description: The stored exercise.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CustomExercise' }
        default: { $ref: '#/components/responses/Problem' }
  /challenge-completions:
    post:
      operationId: saveChallengeCompletion
      summary: Records a daily challenge, which completes the physical pillar.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChallengeCompletionInput' }
      responses:
        '200':
          description: The stored completion.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChallengeCompletion' }
        default: { $ref: '#/components/responses/Problem' }

  /journal:
    get:
      operationId: listJournalEntries
      summary: Pages entries, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of entries.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JournalEntryPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: saveJournalEntry
      summary: Upserts an entry.
      description: |
        An edit whose `baseRevision` is stale and whose text differs from the stored text is stored as a
        copy under a new id, and so is an edit (`baseRevision` above 0) of an entry that was deleted
        meanwhile. The response is the entry as this request stored it. A repeated `Idempotency-Key`
        answers the same id and revision again, even after later edits.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/JournalEntryInput' }
      responses:
        '200':
          description: The stored entry or its copy.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JournalEntry' }
        default: { $ref: '#/components/responses/Problem' }
  /journal/{id}:
    delete:
      operationId: deleteJournalEntry
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Problem' }

  /audio-sessions/{audioSessionId}/playback:
    get:
      operationId: getAudioPlayback
      summary: Signed URLs and the timeline of a title. A title outside the tier answers `tierRequired`.
      parameters:
        - name: audioSessionId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/ContentId' }
      responses:
        '200':
          description: What a player needs.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AudioPlayback' }
        default: { $ref: '#/components/responses/Problem' }
  /spirit-practices:
    post:
      operationId: saveSpiritPractice
      summary: Records time spent in an audio session or timer. 80% played completes the spirit pillar.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SpiritPracticeInput' }
      responses:
        '200':
          description: The stored practice.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SpiritPractice' }
        default: { $ref: '#/components/responses/Problem' }
  /objects/{token}/{fileName}:
    get:
      operationId: getObject
      summary: Serves a stored object by its signed URL, with Range support.
      security: []
      parameters:
        - name: token
          in: path
          required: true
          schema: { type: string, maxLength: 1000 }
        - name: fileName
          in: path
          required: true
          description: Gives players the file extension.
          schema: { type: string, maxLength: 200 }
      responses:
        '200':
          description: The object, or with status 206 the requested range.
          content:
            '*/*':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  /community/posts:
    get:
      operationId: listPosts
      summary: Pages the feed, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of posts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PostPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createPost
      summary: Publishes a post. Repeating an id answers the existing post.
      description: It answers `guidelinesNotAccepted` until `PATCH /me` has set `hasAcceptedGuidelines`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PostInput' }
      responses:
        '200':
          description: The published post.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
        default: { $ref: '#/components/responses/Problem' }
  /community/posts/{id}:
    get:
      operationId: getPost
      summary: A post that is deleted or hidden from the member answers 404.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The post.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deletePost
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Problem' }

  /media:
    post:
      operationId: uploadMedia
      summary: Stores a photo or video without its location metadata.
      description: |
        A photo is a JPEG or PNG of at most 10 MiB and 25 megapixels. A video is an MP4 or MOV of at most
        100 MiB and 60 seconds. `progressPhoto` and `formVideo` need their tier. A repeated
        `Idempotency-Key` answers the first upload. A file that nothing refers to after 24 hours is removed.
        Problems: `fileTooLarge`, `unsupportedMediaType`, `mediaTypeMismatch`, `mediaCorrupt`,
        `tooManyPixels`, `videoTooLong`.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/MediaUpload' }
      responses:
        '200':
          description: The stored file.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Media' }
        default: { $ref: '#/components/responses/Problem' }
  /photos:
    get:
      operationId: listPhotos
      summary: Pages the member's progress photos, latest `takenOn` first, in every tier.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - name: pose
          in: query
          schema: { $ref: '#/components/schemas/Pose' }
      responses:
        '200':
          description: One page of photos.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PhotoPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: savePhoto
      summary: Adds an uploaded `progressPhoto` to the timeline. Repeating an id edits its date and pose.
      description: |
        A `storageKey` that is unknown, expired, in use or another member's answers 404.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PhotoInput' }
      responses:
        '200':
          description: The stored photo.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: '#/components/responses/Problem' }
  /photos/{id}:
    get:
      operationId: getPhoto
      summary: One photo with fresh URLs, in every tier.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The photo.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deletePhoto
      summary: Deletes a photo and its files, in every tier. Deleting it again answers 404.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Problem' }
  /body-metrics:
    post:
      operationId: saveBodyMetric
      summary: Upserts a measurement. A date can hold several.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BodyMetricInput' }
      responses:
        '200':
          description: The stored measurement.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BodyMetric' }
        default: { $ref: '#/components/responses/Problem' }
  /body-metrics/{id}:
    delete:
      operationId: deleteBodyMetric
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Problem' }

  /health-readings:
    post:
      operationId: saveHealthReadings
      summary: Stores samples and workouts from the phone's health store. It needs the `wearables` feature.
      description: |
        Sending anything again is safe. An impossible reading, or one over 90 days old, is skipped and the
        rest is stored.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HealthBatch' }
      responses:
        '200':
          description: The batch is stored. `GET /sync` brings the days and workouts that it changed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HealthBatchResult' }
        default: { $ref: '#/components/responses/Problem' }
  /wearable-links:
    get:
      operationId: listWearableLinks
      summary: One link per provider that the operator has configured, connected or not.
      responses:
        '200':
          description: The links. The list is empty on a server without a provider.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WearableLinks' }
        default: { $ref: '#/components/responses/Problem' }
  /wearable-links/{provider}:
    put:
      operationId: completeWearableAuthorization
      summary: Connects the provider and fetches the last 30 days before it answers.
      description: |
        A `state` that is used, over 10 minutes old or another member's answers `authorizationFailed`, and so
        does a `code` that the provider refuses.
      parameters:
        - $ref: '#/components/parameters/Provider'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WearableAuthorizationResult' }
      responses:
        '200':
          description: The connected link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WearableLink' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: revokeWearableLink
      summary: Deletes the token and stops syncing, in every tier. Stored days are kept.
      parameters:
        - $ref: '#/components/parameters/Provider'
      responses:
        '204': { description: The link is revoked. }
        default: { $ref: '#/components/responses/Problem' }
  /wearable-links/{provider}/authorization:
    post:
      operationId: startWearableAuthorization
      summary: Starts to connect or reconnect. It needs the `wearables` feature.
      parameters:
        - $ref: '#/components/parameters/Provider'
      responses:
        '200':
          description: Where to send the member.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WearableAuthorization' }
        default: { $ref: '#/components/responses/Problem' }
  /wearable-links/{provider}/sync:
    post:
      operationId: syncWearableLink
      summary: Fetches new data before it answers. Call it when the app opens, then `GET /sync`.
      description: |
        It fetches nothing for a link that is not connected or was tried in the last 15 minutes, or without
        the `wearables` feature.
      parameters:
        - $ref: '#/components/parameters/Provider'
      responses:
        '200':
          description: The link after the attempt, also when the provider failed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WearableLink' }
        default: { $ref: '#/components/responses/Problem' }

  /community/posts/{id}/like:
    put:
      operationId: likePost
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The post.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: unlikePost
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The post.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
        default: { $ref: '#/components/responses/Problem' }
  /community/posts/{id}/comments:
    get:
      operationId: listComments
      summary: Pages a post's comments, newest first.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of comments.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CommentPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createComment
      summary: Publishes a comment, after the guidelines are accepted. Repeating an id answers the existing comment.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CommentInput' }
      responses:
        '200':
          description: The published comment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Comment' }
        default: { $ref: '#/components/responses/Problem' }
  /community/comments/{id}:
    delete:
      operationId: deleteComment
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Problem' }
  /community/reports:
    post:
      operationId: reportContent
      summary: Hides another member's post or comment from the reporter, and from everyone after 3 members' reports.
      description: Reporting a `conciergeReply` in the member's own thread shows that reply to their coach.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportInput' }
      responses:
        '204': { description: The report is recorded. }
        default: { $ref: '#/components/responses/Problem' }
  /community/blocks:
    get:
      operationId: listBlockedMembers
      responses:
        '200':
          description: The members whom the caller has blocked, by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Authors' }
        default: { $ref: '#/components/responses/Problem' }
  /community/blocks/{id}:
    put:
      operationId: blockMember
      summary: Hides two members' posts and comments from each other.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The member is blocked. }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: unblockMember
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The block is lifted. }
        default: { $ref: '#/components/responses/Problem' }
  /teams:
    get:
      operationId: listTeams
      summary: The challenges that the caller has joined or administers.
      responses:
        '200':
          description: Running challenges, then upcoming, then finished; within each, the latest end first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Teams' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: saveTeam
      summary: Creates a challenge, which its admin joins, or edits it. Problems are `roleRequired` and `endBeforeStart`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TeamInput' }
      responses:
        '200':
          description: The challenge.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Team' }
        default: { $ref: '#/components/responses/Problem' }
  /teams/preview:
    post:
      operationId: previewTeam
      summary: The challenge of a code, before joining. Problems are `teamCodeNotFound` and `challengeEnded`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TeamCodeInput' }
      responses:
        '200':
          description: The challenge.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Team' }
        default: { $ref: '#/components/responses/Problem' }
  /teams/join:
    post:
      operationId: joinTeam
      summary: Joins by code, with the problems of the preview. Joining again succeeds.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TeamCodeInput' }
      responses:
        '200':
          description: The challenge.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Team' }
        default: { $ref: '#/components/responses/Problem' }
  /teams/{id}/leaderboard:
    get:
      operationId: getLeaderboard
      summary: The challenge and a page of its ranking, for its members and its admin.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - name: offset
          in: query
          description: The `nextOffset` of the previous page.
          schema: { type: integer, minimum: 0, maximum: 1000000 }
      responses:
        '200':
          description: One page of the ranking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Leaderboard' }
        default: { $ref: '#/components/responses/Problem' }
  /teams/{id}/code:
    post:
      operationId: replaceTeamCode
      summary: Gives the admin a new code. The old one stops working.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The challenge.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Team' }
        default: { $ref: '#/components/responses/Problem' }
  /teams/{id}/members/{userId}:
    delete:
      operationId: removeTeamMember
      summary: Leaves the challenge when `userId` is the caller's. Only its admin can remove someone else.
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: userId
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '204': { description: The member is not in the challenge. }
        default: { $ref: '#/components/responses/Problem' }
  /badges:
    get:
      operationId: listBadges
      summary: Every badge, earned or locked, by category and then by target.
      responses:
        '200':
          description: The badges.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Badges' }
        default: { $ref: '#/components/responses/Problem' }
  /notifications:
    get:
      operationId: listNotifications
      summary: Pages the inbox, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of notifications.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/Problem' }
  /notifications/unread-count:
    get:
      operationId: getUnreadCount
      responses:
        '200':
          description: The number of unread notifications.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnreadCount' }
        default: { $ref: '#/components/responses/Problem' }
  /notifications/read:
    post:
      operationId: markNotificationsRead
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationSelection' }
      responses:
        '200':
          description: The number that remain unread.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnreadCount' }
        default: { $ref: '#/components/responses/Problem' }
  /device-token:
    put:
      operationId: saveDeviceToken
      summary: Sends the member's pushes to this device until the current session ends.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceToken' }
      responses:
        '204': { description: The token is stored. }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteDeviceToken
      summary: Stops pushes to the current session's device.
      responses:
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Problem' }
  /live:
    get:
      operationId: openLiveConnection
      summary: A WebSocket on which the server says what to refetch.
      description: |
        Send a `LiveAuthentication` within 10 seconds. Every message from the server is a `LiveEvent`.
        Close code 4401 means that the token was refused or its session revoked: refresh, then reconnect.
        After any other close, reconnect with backoff. The connection outlives its access token.
      security: []
      responses:
        '101':
          description: The connection is open.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LiveEvent' }
        default: { $ref: '#/components/responses/Problem' }

  /coaching:
    get:
      operationId: getCoaching
      summary: The member's coach, or why there is none.
      responses:
        '200':
          description: The state of the assignment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Coaching' }
        default: { $ref: '#/components/responses/Problem' }
  /form-videos:
    get:
      operationId: listFormVideos
      summary: Pages the member's form videos, newest first, in every tier.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of videos.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FormVideoPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createFormVideo
      summary: Sends an uploaded `formVideo` to the coach. Repeating an id answers the stored video.
      description: |
        It needs the `formVideos` feature. Without a coach, the video waits until one is assigned.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FormVideoInput' }
      responses:
        '200':
          description: The stored video.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FormVideo' }
        default: { $ref: '#/components/responses/Problem' }
  /form-videos/{id}:
    get:
      operationId: getFormVideo
      summary: One of the member's videos with a fresh URL, in every tier.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The video.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FormVideo' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteFormVideo
      summary: Deletes a video with its file and feedback, in every tier.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Problem' }
  /concierge:
    get:
      operationId: getConcierge
      summary: What the chat screen shows around the messages, in every tier.
      responses:
        '200':
          description: The state of the thread.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Concierge' }
        default: { $ref: '#/components/responses/Problem' }
  /concierge/messages:
    get:
      operationId: listChatMessages
      summary: Pages the thread, newest first, in every tier.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of messages.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatMessagePage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: sendChatMessage
      summary: Stores a message together with its reply. Repeating an id answers the same pair.
      description: |
        It needs the `concierge` feature.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChatMessageInput' }
      responses:
        '200':
          description: The message and its reply.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatExchange' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: clearChatMessages
      summary: Deletes the whole thread and withdraws an open escalation, in every tier.
      responses:
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Problem' }
  /concierge/escalations:
    post:
      operationId: askCoach
      summary: Shares a message, a note or both with the coach. Repeating an id changes nothing.
      description: |
        It needs the `concierge` feature. A member has one open escalation, and a further call adds to it.
        Without a coach, it waits until one is assigned.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EscalationInput' }
      responses:
        '200':
          description: The state of the thread.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Concierge' }
        default: { $ref: '#/components/responses/Problem' }
  /coach/members:
    get:
      operationId: getCoachDashboard
      summary: All of the coach's members, and the size of each queue.
      description: |
        Every `/coach/` operation answers `roleRequired` to anyone but a coach, and 404 for the records of a
        member who is not assigned to the caller.
      responses:
        '200':
          description: The dashboard.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CoachDashboard' }
        default: { $ref: '#/components/responses/Problem' }
  /coach/members/{id}:
    get:
      operationId: getCoachedMember
      summary: What the coach may see of one member.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The member.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CoachedMemberDetail' }
        default: { $ref: '#/components/responses/Problem' }
  /coach/members/{id}/workouts:
    get:
      operationId: listCoachedWorkouts
      summary: Pages the member's finished workouts, newest first.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of workouts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WorkoutPage' }
        default: { $ref: '#/components/responses/Problem' }
  /coach/members/{id}/workouts/{workoutId}:
    get:
      operationId: getCoachedWorkout
      summary: One of the member's workouts with all of its sets.
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: workoutId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The workout.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CoachedWorkout' }
        default: { $ref: '#/components/responses/Problem' }
  /coach/members/{id}/routines:
    post:
      operationId: assignRoutine
      summary: Copies one of the coach's synced routines, with its custom exercises, to the member.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RoutineAssignment' }
      responses:
        '200':
          description: The member's copy.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Routine' }
        default: { $ref: '#/components/responses/Problem' }
  /coach/form-videos:
    get:
      operationId: listPendingFormVideos
      summary: The 100 oldest videos that await feedback, oldest first.
      responses:
        '200':
          description: The queue.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FormVideos' }
        default: { $ref: '#/components/responses/Problem' }
  /coach/form-videos/{id}:
    get:
      operationId: getCoachedFormVideo
      summary: A member's video with a fresh URL, pending or reviewed.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The video.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FormVideo' }
        default: { $ref: '#/components/responses/Problem' }
  /coach/form-videos/{id}/feedback:
    put:
      operationId: saveFormFeedback
      summary: Reviews a video and notifies the member. Saving again edits the text without a second push.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FormFeedback' }
      responses:
        '200':
          description: The reviewed video.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FormVideo' }
        default: { $ref: '#/components/responses/Problem' }
  /coach/escalations:
    get:
      operationId: listEscalations
      summary: The open escalations, `safety` first and then oldest first.
      responses:
        '200':
          description: The queue.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Escalations' }
        default: { $ref: '#/components/responses/Problem' }
  /coach/escalations/{id}:
    get:
      operationId: getEscalation
      summary: An open escalation. A resolved one answers 404.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The escalation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Escalation' }
        default: { $ref: '#/components/responses/Problem' }
  /coach/escalations/{id}/replies:
    post:
      operationId: replyToEscalation
      summary: Adds the coach's message to the member's thread. Repeating an id changes nothing.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChatMessageInput' }
      responses:
        '200':
          description: The escalation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Escalation' }
        default: { $ref: '#/components/responses/Problem' }
  /coach/escalations/{id}/resolution:
    put:
      operationId: resolveEscalation
      summary: Ends the coach's access to the shared messages. Resolving again succeeds.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The escalation is resolved. }
        default: { $ref: '#/components/responses/Problem' }
  /coach/reports:
    get:
      operationId: listReportedContent
      summary: The 100 oldest reported items that await a decision, oldest first.
      description: |
        Every coach but its author sees a post or comment. Only the member's coach sees a concierge reply.
      responses:
        '200':
          description: The queue.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportedContents' }
        default: { $ref: '#/components/responses/Problem' }
  /coach/reports/decisions:
    post:
      operationId: moderateContent
      summary: Restores or removes a reported item. One that has left the queue answers 404.
      description: |
        A restored post or comment stays hidden from those who reported it.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ModerationInput' }
      responses:
        '204': { description: The item has left the queue. }
        default: { $ref: '#/components/responses/Problem' }

  /me/password:
    put:
      operationId: changePassword
      summary: Sets a new password and revokes every other session.
      description: |
        A wrong `currentPassword` answers `incorrectPassword`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChange' }
      responses:
        '204': { description: The password is changed. }
        default: { $ref: '#/components/responses/Problem' }
  /me/deletion:
    post:
      operationId: deleteAccount
      summary: Deletes the account with all of its records and files, and ends every session.
      description: |
        A wrong `password` answers `incorrectPassword`. The web page `/delete-account` does the same.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordConfirmation' }
      responses:
        '204': { description: The account no longer exists. }
        default: { $ref: '#/components/responses/Problem' }
  /recovery-data:
    delete:
      operationId: deleteRecoveryData
      summary: Deletes every HRV, sleep, resting heart rate and recovery reading, in every tier.
      description: |
        It revokes the provider links too, so that no sync brings the readings back. Workouts stay.
        `GET /sync` then brings the emptied days, and the scores without their bonus.
      responses:
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Problem' }
  /export:
    get:
      operationId: exportRecords
      summary: Streams all of the member's records as one JSON file, in every tier.
      responses:
        '200':
          description: The file. Download it to disk, since it can be large.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Export' }
        default: { $ref: '#/components/responses/Problem' }
  /imports:
    get:
      operationId: listImports
      summary: The member's imports that can be undone, newest first.
      responses:
        '200':
          description: The imports.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Imports' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: importWorkouts
      summary: Adds the workouts of a Strong, Hevy or FitNotes CSV file that no earlier import added.
      description: |
        `dryRun=true` stores nothing and answers the preview. `weightUnit` applies only to weights whose unit
        the file does not state. Problems: `fileTooLarge` (over 50 MiB or 1,000,000 lines), `unrecognizedFile`,
        `unsupportedEncoding` (save it as CSV UTF-8), `ambiguousDates` (send `dateOrder`), and without
        `dryRun` also `weightUnitRequired`.
      parameters:
        - { name: dryRun, in: query, schema: { type: boolean } }
        - { name: weightUnit, in: query, schema: { $ref: '#/components/schemas/WeightUnit' } }
        - { name: dateOrder, in: query, schema: { $ref: '#/components/schemas/DateOrder' } }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ImportUpload' }
      responses:
        '200':
          description: What is new. `GET /sync` brings the workouts and custom exercises.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportResult' }
        default: { $ref: '#/components/responses/Problem' }
  /imports/{id}:
    delete:
      operationId: undoImport
      summary: Deletes what the import added, later edits included. Undoing it again answers 404.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A request that repeats a key changes nothing.
      schema: { type: string, minLength: 1, maxLength: 100 }
    Provider:
      name: provider
      in: path
      required: true
      description: The `provider` of a wearable link.
      schema: { type: string, maxLength: 64 }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 200 }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 100, default: 20 }

  responses:
    Problem:
      description: The request failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    Deleted:
      description: The record is deleted.
    AuthSession:
      description: The session's tokens and its user.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/AuthSession' }
    User:
      description: The signed-in user.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/User' }
    Workout:
      description: The workout with all of its sets.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Workout' }

  schemas:
    Problem:
      type: object
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ProblemCode' }
        detail: { type: string }
        errors:
          type: array
          items: { $ref: '#/components/schemas/FieldError' }
    ProblemCode:
      type: string
      enum:
        - invalidRequest
        - invalidCredentials
        - invalidCode
        - unauthenticated
        - accountDeleted
        - forbidden
        - tierRequired
        - purchasesClosed
        - notFound
        - methodNotAllowed
        - recordDeleted
        - dateOutOfRange
        - bodyTooLarge
        - fileTooLarge
        - unsupportedMediaType
        - mediaTypeMismatch
        - mediaCorrupt
        - tooManyPixels
        - videoTooLong
        - authorizationFailed
        - guidelinesNotAccepted
        - roleRequired
        - teamCodeNotFound
        - challengeEnded
        - endBeforeStart
        - incorrectPassword
        - unrecognizedFile
        - unsupportedEncoding
        - ambiguousDates
        - weightUnitRequired
        - rateLimited
        - unavailable
        - internal
    FieldError:
      type: object
      required: [field, detail]
      properties:
        field:
          type: string
          description: The dotted path of the field, such as `sets.0.reps`.
        detail: { type: string }

    LocalDate:
      type: string
      format: date
      description: A calendar date in the member's time zone.
      x-go-type: calendar.Date
      x-go-type-import: { path: tercet/internal/calendar }
    TimeZone:
      type: string
      description: An IANA zone name. On a record it is the profile zone in force at the record's instant, and defaults to the stored one.
      minLength: 1
      maxLength: 64
    Revision:
      type: integer
      format: int64
      description: A value of the member's change counter.
      minimum: 0
    ContentId:
      type: string
      description: The slug of a catalog item, or the UUID of a custom exercise.
      pattern: '^[a-z0-9-]{1,64}$'
    Rating: { type: integer, minimum: 1, maximum: 5 }

    Email:
      type: string
      description: Letter case and surrounding spaces are ignored.
      maxLength: 320
    Password:
      type: string
      description: From 8 characters to 72 bytes.
      minLength: 8
      maxLength: 72
    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
    CredentialsWithCode:
      type: object
      required: [email, password, code]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
        code: { type: string, pattern: '^[0-9]{6}$' }
    CodePurpose: { type: string, enum: [signUp, passwordReset] }
    VerificationCodeRequest:
      type: object
      required: [email, purpose]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        purpose: { $ref: '#/components/schemas/CodePurpose' }
    RefreshTokenRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string, maxLength: 2000 }
    AuthSession:
      type: object
      required: [accessToken, refreshToken, user]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        user: { $ref: '#/components/schemas/User' }

    Role: { type: string, enum: [member, coach, admin] }
    Tier: { type: string, enum: [free, aligned, elite] }
    Feature:
      type: string
      enum: [fullLibrary, wearables, progressPhotos, coaching, formVideos, concierge]
    Experience: { type: string, enum: [beginner, intermediate, advanced] }
    Goal: { type: string, enum: [strength, muscle, endurance, mobility, calm, consistency] }
    Voice: { type: string, enum: [coach, guide] }
    WeightUnit: { type: string, enum: [kg, lb] }
    BodyPart:
      type: string
      enum:
        - neck
        - shoulder
        - chest
        - upperBack
        - lowerBack
        - abdomen
        - upperArm
        - elbow
        - wrist
        - hip
        - thigh
        - hamstring
        - knee
        - calf
        - ankle
    Equipment:
      type: string
      enum:
        - barbell
        - rack
        - bench
        - dumbbell
        - kettlebell
        - cable
        - machine
        - pullUpBar
        - dipBars
        - band
        - medicineBall
        - box
        - jumpRope
        - foamRoller
        - rower
        - bike
        - treadmill
        - stairClimber
        - sled
        - battleRopes
    Goals:
      type: array
      maxItems: 20
      uniqueItems: true
      items: { $ref: '#/components/schemas/Goal' }
    BodyParts:
      type: array
      maxItems: 40
      uniqueItems: true
      items: { $ref: '#/components/schemas/BodyPart' }
    EquipmentList:
      type: array
      maxItems: 40
      uniqueItems: true
      items: { $ref: '#/components/schemas/Equipment' }
    TimeZoneChange:
      type: object
      required: [timeZone, effectiveAt]
      properties:
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        effectiveAt: { type: string, format: date-time }
    User:
      type: object
      required:
        - id
        - email
        - role
        - tier
        - displayName
        - timeZone
        - goals
        - experience
        - injuries
        - equipment
        - weightUnit
        - voice
        - isOnboarded
        - createdAt
        - revision
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        tier: { $ref: '#/components/schemas/Tier' }
        displayName:
          type: string
          description: Empty until the member sets it.
        timeZone:
          type: string
          description: The zone in force now. `UTC` until the member sets one.
        timeZoneChange: { $ref: '#/components/schemas/TimeZoneChange' }
        goals: { $ref: '#/components/schemas/Goals' }
        experience: { $ref: '#/components/schemas/Experience' }
        injuries: { $ref: '#/components/schemas/BodyParts' }
        equipment: { $ref: '#/components/schemas/EquipmentList' }
        weightUnit: { $ref: '#/components/schemas/WeightUnit' }
        voice: { $ref: '#/components/schemas/Voice' }
        isOnboarded: { type: boolean }
        coachId: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        revision: { $ref: '#/components/schemas/Revision' }
        maxHeartRate: { $ref: '#/components/schemas/MaxHeartRate' }
        isWearableDataShared:
          type: boolean
          description: Whether the coach sees recovery data, heart rate and the recovery bonus. It starts as true.
        hasAcceptedGuidelines: { type: boolean }
        mutedNotificationKinds: { $ref: '#/components/schemas/MutedNotificationKinds' }
    UserPatch:
      type: object
      description: The first `timeZone` takes effect at once, and a later one at the old zone's next midnight.
      additionalProperties: false
      properties:
        displayName: { type: string, minLength: 1, maxLength: 50 }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        timeZoneObservedAt:
          type: string
          format: date-time
          description: When the device first reported `timeZone`. The default is now.
        goals: { $ref: '#/components/schemas/Goals' }
        experience: { $ref: '#/components/schemas/Experience' }
        injuries: { $ref: '#/components/schemas/BodyParts' }
        equipment: { $ref: '#/components/schemas/EquipmentList' }
        weightUnit: { $ref: '#/components/schemas/WeightUnit' }
        voice: { $ref: '#/components/schemas/Voice' }
        isOnboarded: { type: boolean }
        maxHeartRate: { $ref: '#/components/schemas/MaxHeartRate' }
        isWearableDataShared: { type: boolean }
        hasAcceptedGuidelines: { type: boolean }
        mutedNotificationKinds: { $ref: '#/components/schemas/MutedNotificationKinds' }
    Purchase:
      type: object
      required: [receipt]
      properties:
        receipt: { type: string, minLength: 1, maxLength: 20000 }

    Pillar: { type: string, enum: [physical, mental, spirit] }
    PillarDayFlags:
      type: object
      properties:
        physicalDone: { type: boolean }
        mentalDone: { type: boolean }
        spiritDone: { type: boolean }
        celebrated: { type: boolean }
    PillarDay:
      type: object
      required: [localDate, physicalDone, mentalDone, spiritDone, celebrated, score, revision]
      properties:
        localDate: { $ref: '#/components/schemas/LocalDate' }
        physicalDone: { type: boolean }
        mentalDone: { type: boolean }
        spiritDone: { type: boolean }
        celebrated: { type: boolean }
        score: { type: integer, minimum: 0, maximum: 100 }
        recoveryPct:
          type: integer
          description: The recovery reading that `score` includes.
        revision: { $ref: '#/components/schemas/Revision' }
    Streak:
      type: object
      required: [pillar, current, best]
      properties:
        pillar: { $ref: '#/components/schemas/Pillar' }
        current:
          type: integer
          description: The run that ends on `lastDate`, or 0 when `lastDate` is before yesterday.
        best: { type: integer }
        lastDate: { $ref: '#/components/schemas/LocalDate' }
    Quote:
      type: object
      required: [id, text]
      properties:
        id: { $ref: '#/components/schemas/ContentId' }
        text: { type: string }
    Today:
      type: object
      description: '`recoveryDay.energy` is absent while today has no reading.'
      required: [localDate, pillarDay, week, streaks, quote]
      properties:
        localDate: { $ref: '#/components/schemas/LocalDate' }
        pillarDay: { $ref: '#/components/schemas/PillarDay' }
        week:
          type: array
          description: The stored days of this week, Monday first.
          items: { $ref: '#/components/schemas/PillarDay' }
        streaks:
          type: array
          description: One per pillar.
          items: { $ref: '#/components/schemas/Streak' }
        quote: { $ref: '#/components/schemas/Quote' }
        checkIn: { $ref: '#/components/schemas/CheckIn' }
        recoveryDay: { $ref: '#/components/schemas/RecoveryDay' }

    CheckInKind: { type: string, enum: [daily, weekly] }
    CheckInInput:
      type: object
      required: [id, kind, loggedAt, mood, energy, soreness]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/CheckInKind' }
        loggedAt: { type: string, format: date-time }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        mood: { $ref: '#/components/schemas/Rating' }
        energy: { $ref: '#/components/schemas/Rating' }
        soreness: { $ref: '#/components/schemas/Rating' }
        note:
          type: string
          description: The daily note, of at most 280 characters, or the weekly reflection.
          maxLength: 2000
        intention: { type: string, maxLength: 140 }
    CheckIn:
      description: The `localDate` of a weekly check-in is the Sunday on which it opened.
      allOf:
        - $ref: '#/components/schemas/CheckInInput'
        - $ref: '#/components/schemas/DatedRecord'

    DatedRecord:
      type: object
      required: [localDate, revision]
      properties:
        localDate: { $ref: '#/components/schemas/LocalDate' }
        revision: { $ref: '#/components/schemas/Revision' }
    VersionedRecord:
      type: object
      required: [revision]
      properties:
        revision: { $ref: '#/components/schemas/Revision' }
    Collection:
      type: string
      enum:
        - pillarDays
        - checkIns
        - workouts
        - routines
        - customExercises
        - challengeCompletions
        - journalEntries
        - spiritPractices
        - recoveryDays
        - bodyMetrics
    Deletion:
      type: object
      required: [collection, id, revision]
      properties:
        collection: { $ref: '#/components/schemas/Collection' }
        id: { type: string }
        revision: { $ref: '#/components/schemas/Revision' }
    ChangedRecords:
      type: object
      description: One property per `Collection`.
      required:
        - pillarDays
        - checkIns
        - workouts
        - routines
        - customExercises
        - challengeCompletions
        - journalEntries
        - spiritPractices
        - recoveryDays
        - bodyMetrics
      properties:
        pillarDays:
          type: array
          items: { $ref: '#/components/schemas/PillarDay' }
        checkIns:
          type: array
          items: { $ref: '#/components/schemas/CheckIn' }
        workouts:
          type: array
          items: { $ref: '#/components/schemas/Workout' }
        routines:
          type: array
          items: { $ref: '#/components/schemas/Routine' }
        customExercises:
          type: array
          items: { $ref: '#/components/schemas/CustomExercise' }
        challengeCompletions:
          type: array
          items: { $ref: '#/components/schemas/ChallengeCompletion' }
        journalEntries:
          type: array
          items: { $ref: '#/components/schemas/JournalEntry' }
        spiritPractices:
          type: array
          items: { $ref: '#/components/schemas/SpiritPractice' }
        bodyMetrics:
          type: array
          items: { $ref: '#/components/schemas/BodyMetric' }
        recoveryDays:
          type: array
          items: { $ref: '#/components/schemas/RecoveryDay' }
    ChangePage:
      type: object
      required: [cursor, hasMore, user, records, deletions, epoch]
      properties:
        cursor: { $ref: '#/components/schemas/Revision' }
        hasMore: { type: boolean }
        user: { $ref: '#/components/schemas/User' }
        records: { $ref: '#/components/schemas/ChangedRecords' }
        deletions:
          type: array
          items: { $ref: '#/components/schemas/Deletion' }
        epoch:
          type: string
          format: uuid
          description: Changes when the database is restored from a backup, which invalidates every cursor.

    MuscleGroup: { type: string, enum: [chest, back, shoulders, arms, legs, glutes, core] }
    Muscle:
      type: string
      enum:
        - chest
        - lats
        - upperBack
        - traps
        - lowerBack
        - frontDelts
        - sideDelts
        - rearDelts
        - biceps
        - triceps
        - forearms
        - quads
        - hamstrings
        - adductors
        - hipFlexors
        - calves
        - glutes
        - abs
        - obliques
    Mode: { type: string, enum: [strength, cardio, mobility, flex, endurance] }
    ExerciseMode:
      type: string
      description: Endurance workouts draw on the `strength` exercises.
      enum: [strength, cardio, mobility, flex]
    LoadType: { type: string, enum: [external, bodyweight, assisted, timed] }
    MovementPattern:
      type: string
      enum:
        - horizontalPush
        - inclinePush
        - verticalPush
        - dip
        - horizontalPull
        - verticalPull
        - pullover
        - squat
        - hinge
        - lunge
        - bridge
        - jump
        - carry
        - fly
        - raise
        - reverseFly
        - shrug
        - shoulderRotation
        - elbowFlexion
        - elbowExtension
        - grip
        - kneeExtension
        - kneeFlexion
        - hipExtension
        - hipAbduction
        - hipAdduction
        - calfRaise
        - trunkFlexion
        - trunkExtension
        - trunkRotation
        - trunkStability
        - locomotion
        - conditioning
        - mobility
        - stretch
    MuscleGroups:
      type: array
      maxItems: 7
      uniqueItems: true
      items: { $ref: '#/components/schemas/MuscleGroup' }
    Modes:
      type: array
      maxItems: 5
      uniqueItems: true
      items: { $ref: '#/components/schemas/Mode' }
    Muscles:
      type: array
      maxItems: 19
      uniqueItems: true
      items: { $ref: '#/components/schemas/Muscle' }
    Exercise:
      type: object
      description: |
        `muscles` are the targets, the main one first. Every item of `equipment` is needed.
        Within a movement pattern, the catalog lists the staple lifts first.
      required:
        - id
        - name
        - muscles
        - secondaryMuscles
        - mode
        - equipment
        - isolation
        - estMinutesPerSet
        - loadsParts
        - movementPattern
        - difficulty
        - loadType
        - isUnilateral
        - cues
      properties:
        id: { $ref: '#/components/schemas/ContentId' }
        name: { type: string }
        muscles: { $ref: '#/components/schemas/Muscles' }
        secondaryMuscles: { $ref: '#/components/schemas/Muscles' }
        mode: { $ref: '#/components/schemas/ExerciseMode' }
        equipment: { $ref: '#/components/schemas/EquipmentList' }
        isolation: { type: boolean }
        estMinutesPerSet:
          type: number
          format: double
          description: Minutes for one set, both sides and the rest after it included.
        loadsParts: { $ref: '#/components/schemas/BodyParts' }
        movementPattern: { $ref: '#/components/schemas/MovementPattern' }
        difficulty: { $ref: '#/components/schemas/Experience' }
        loadType: { $ref: '#/components/schemas/LoadType' }
        isUnilateral:
          type: boolean
          description: Reps and seconds are per side.
        durationSec:
          type: integer
          description: The usual length of one set. Present when `loadType` is `timed`.
        maxReps:
          type: integer
          description: The most reps to prescribe. Present for lifts that do not suit long sets.
        cues:
          type: array
          items: { type: string }
    CustomExerciseInput:
      type: object
      required:
        [id, name, muscles, mode, equipment, loadsParts, movementPattern, loadType, isArchived]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 80 }
        muscles: { $ref: '#/components/schemas/Muscles' }
        mode: { $ref: '#/components/schemas/ExerciseMode' }
        equipment: { $ref: '#/components/schemas/EquipmentList' }
        loadsParts: { $ref: '#/components/schemas/BodyParts' }
        movementPattern: { $ref: '#/components/schemas/MovementPattern' }
        loadType: { $ref: '#/components/schemas/LoadType' }
        isArchived: { type: boolean }
    CustomExercise:
      allOf:
        - $ref: '#/components/schemas/CustomExerciseInput'
        - $ref: '#/components/schemas/VersionedRecord'

    Reps: { type: integer, minimum: 1, maximum: 100 }
    DurationSec: { type: integer, minimum: 1, maximum: 86400 }
    RestSec: { type: integer, minimum: 0, maximum: 900 }
    WorkoutSet:
      type: object
      description: For an assisted exercise, `weightKg` is the assistance. `order` is the index within the workout.
      required: [id, exerciseId, order, done, isWarmup]
      properties:
        id: { type: string, format: uuid }
        exerciseId: { $ref: '#/components/schemas/ContentId' }
        order: { type: integer, minimum: 0, maximum: 10000 }
        weightKg: { type: number, format: double, minimum: 0, maximum: 500 }
        reps: { $ref: '#/components/schemas/Reps' }
        durationSec: { $ref: '#/components/schemas/DurationSec' }
        done: { type: boolean }
        isWarmup: { type: boolean }
        mode: { $ref: '#/components/schemas/Mode' }
        targetReps: { $ref: '#/components/schemas/Reps' }
        restSec: { $ref: '#/components/schemas/RestSec' }
    WorkoutSets:
      type: array
      maxItems: 500
      items: { $ref: '#/components/schemas/WorkoutSet' }
    WorkoutSetsInput:
      type: object
      required: [sets]
      properties:
        sets: { $ref: '#/components/schemas/WorkoutSets' }
    RemovedSetIds:
      type: array
      description: Sets removed from the workout. Only a write that logs one in `editedSetIds` restores it.
      maxItems: 5000
      items: { type: string, format: uuid }
    ExerciseNotes:
      type: object
      description: The member's notes, keyed by exercise id.
      maxProperties: 100
      additionalProperties: { type: string, maxLength: 500 }
    WorkoutStatus: { type: string, enum: [planned, active, done] }
    WorkoutSource: { type: string, enum: [app, watch, import] }
    WorkoutInput:
      type: object
      required: [id, startedAt, status, muscles, modes]
      properties:
        id: { type: string, format: uuid }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        status: { $ref: '#/components/schemas/WorkoutStatus' }
        muscles: { $ref: '#/components/schemas/MuscleGroups' }
        modes: { $ref: '#/components/schemas/Modes' }
        title: { type: string, maxLength: 80 }
        exerciseNotes: { $ref: '#/components/schemas/ExerciseNotes' }
        sets: { $ref: '#/components/schemas/WorkoutSets' }
        removedSetIds: { $ref: '#/components/schemas/RemovedSetIds' }
        editedSetIds:
          type: array
          description: >-
            The sets that the member logged, and the done sets that they corrected, reopened or removed.
            When present, every other done set keeps its stored result, and is not removed.
          maxItems: 5500
          items: { type: string, format: uuid }
        heartRate: { $ref: '#/components/schemas/HeartRateSummary' }
    Workout:
      type: object
      required:
        - id
        - localDate
        - startedAt
        - timeZone
        - source
        - status
        - muscles
        - modes
        - exerciseNotes
        - sets
        - removedSetIds
        - revision
      properties:
        id: { type: string, format: uuid }
        localDate: { $ref: '#/components/schemas/LocalDate' }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        source: { $ref: '#/components/schemas/WorkoutSource' }
        status: { $ref: '#/components/schemas/WorkoutStatus' }
        muscles: { $ref: '#/components/schemas/MuscleGroups' }
        modes: { $ref: '#/components/schemas/Modes' }
        title: { type: string }
        exerciseNotes: { $ref: '#/components/schemas/ExerciseNotes' }
        sets: { $ref: '#/components/schemas/WorkoutSets' }
        removedSetIds: { $ref: '#/components/schemas/RemovedSetIds' }
        revision: { $ref: '#/components/schemas/Revision' }
        heartRate: { $ref: '#/components/schemas/HeartRateSummary' }
        isWatchLinked:
          type: boolean
          description: Present when a watch also recorded this app or imported workout.
    WorkoutSummary:
      type: object
      required: [id, localDate, startedAt, source, muscles, modes]
      properties:
        id: { type: string, format: uuid }
        localDate: { $ref: '#/components/schemas/LocalDate' }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
        source: { $ref: '#/components/schemas/WorkoutSource' }
        muscles: { $ref: '#/components/schemas/MuscleGroups' }
        modes: { $ref: '#/components/schemas/Modes' }
        title: { type: string }
    WorkoutPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/WorkoutSummary' }
        nextCursor: { type: string }
    PersonalRecord:
      type: object
      description: '`e1rmKg` is present for external loads.'
      required: [exerciseId, workoutId, date, reps]
      properties:
        exerciseId: { $ref: '#/components/schemas/ContentId' }
        workoutId: { type: string, format: uuid }
        date: { $ref: '#/components/schemas/LocalDate' }
        weightKg: { type: number, format: double }
        reps: { type: integer }
        e1rmKg: { type: number, format: double }
    Prescription:
      type: object
      description: What to do of one exercise. A timed exercise has `durationSec` in place of `targetReps`.
      required: [exerciseId, mode, setCount, restSec]
      properties:
        exerciseId: { $ref: '#/components/schemas/ContentId' }
        mode: { $ref: '#/components/schemas/Mode' }
        setCount: { type: integer, minimum: 1, maximum: 20 }
        targetReps: { $ref: '#/components/schemas/Reps' }
        durationSec: { $ref: '#/components/schemas/DurationSec' }
        restSec: { $ref: '#/components/schemas/RestSec' }
    RoutineInput:
      type: object
      required: [id, name, muscles, modes, prescriptions]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 80 }
        muscles: { $ref: '#/components/schemas/MuscleGroups' }
        modes: { $ref: '#/components/schemas/Modes' }
        prescriptions:
          type: array
          minItems: 1
          maxItems: 50
          items: { $ref: '#/components/schemas/Prescription' }
    Routine:
      allOf:
        - $ref: '#/components/schemas/RoutineInput'
        - $ref: '#/components/schemas/VersionedRecord'
        - type: object
          properties:
            coachName:
              type: string
              description: The coach who assigned it.

    ChallengeVariant:
      type: object
      required: [summary, steps, durationSec, loadsParts, equipment]
      properties:
        summary: { type: string }
        steps:
          type: array
          items: { type: string }
        durationSec: { type: integer, minimum: 1, maximum: 300 }
        loadsParts: { $ref: '#/components/schemas/BodyParts' }
        equipment: { $ref: '#/components/schemas/EquipmentList' }
    DailyChallenge:
      type: object
      required: [id, title, standard, gentle]
      properties:
        id: { $ref: '#/components/schemas/ContentId' }
        title: { type: string }
        standard: { $ref: '#/components/schemas/ChallengeVariant' }
        gentle: { $ref: '#/components/schemas/ChallengeVariant' }
    ChallengeCompletionInput:
      type: object
      required: [id, challengeId, isGentle, completedAt]
      properties:
        id: { type: string, format: uuid }
        challengeId: { $ref: '#/components/schemas/ContentId' }
        isGentle: { type: boolean }
        completedAt: { type: string, format: date-time }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
    ChallengeCompletion:
      allOf:
        - $ref: '#/components/schemas/ChallengeCompletionInput'
        - $ref: '#/components/schemas/DatedRecord'

    JournalKind: { type: string, enum: [journal, gratitude, mindset] }
    JournalEntryFields:
      type: object
      required: [id, kind, createdAt, body]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/JournalKind' }
        createdAt: { type: string, format: date-time }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        title: { type: string, maxLength: 200 }
        body:
          type: string
          description: A gratitude entry holds one line per item.
          minLength: 1
          maxLength: 50000
        promptId: { $ref: '#/components/schemas/ContentId' }
    JournalEntryInput:
      allOf:
        - $ref: '#/components/schemas/JournalEntryFields'
        - type: object
          properties:
            baseRevision: { $ref: '#/components/schemas/Revision' }
    JournalEntry:
      allOf:
        - $ref: '#/components/schemas/JournalEntryFields'
        - $ref: '#/components/schemas/DatedRecord'
        - type: object
          properties:
            copyOfId:
              type: string
              format: uuid
              description: The entry whose conflicting edit this copy holds.
    JournalEntryPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/JournalEntry' }
        nextCursor: { type: string }
    JournalPrompt:
      type: object
      required: [id, text]
      properties:
        id: { $ref: '#/components/schemas/ContentId' }
        text: { type: string }
    MindsetTheme:
      type: string
      enum: [resilience, confidence, focus, compassion, values, habits]
    MindsetExercise:
      type: object
      required: [id, theme, title, introduction, prompt]
      properties:
        id: { $ref: '#/components/schemas/ContentId' }
        theme: { $ref: '#/components/schemas/MindsetTheme' }
        title: { type: string }
        introduction: { type: string }
        prompt: { type: string }

    AudioKind: { type: string, enum: [meditation, breathwork, reflection] }
    AudioSession:
      type: object
      required: [id, pillar, kind, title, description, minutes, durationSec, timeOfDay, isFree]
      properties:
        id: { $ref: '#/components/schemas/ContentId' }
        pillar: { $ref: '#/components/schemas/Pillar' }
        kind: { $ref: '#/components/schemas/AudioKind' }
        title: { type: string }
        description: { type: string }
        minutes: { type: integer }
        durationSec: { type: integer }
        timeOfDay: { $ref: '#/components/schemas/TimeOfDay' }
        isFree: { type: boolean }
        closingQuestion:
          type: string
          description: What a reflection invites the member to answer in writing.
    TimeOfDay: { type: string, enum: [morning, afternoon, evening] }
    Caption:
      type: object
      required: [startSec, endSec, text]
      properties:
        startSec: { type: number, format: double }
        endSec: { type: number, format: double }
        text: { type: string }
    BreathAction: { type: string, enum: [inhale, holdFull, exhale, holdEmpty] }
    BreathPhase:
      type: object
      required: [startSec, endSec, action, cycleNumber]
      properties:
        startSec: { type: number, format: double }
        endSec: { type: number, format: double }
        action: { $ref: '#/components/schemas/BreathAction' }
        cycleNumber:
          type: integer
          description: Counts from 1 across the whole title.
    AudioTimeline:
      type: object
      description: Both voices follow the same timeline.
      required: [durationSec, captions, breathPhases]
      properties:
        durationSec: { type: integer }
        captions:
          type: array
          items: { $ref: '#/components/schemas/Caption' }
        breathPhases:
          type: array
          items: { $ref: '#/components/schemas/BreathPhase' }
    SignedUrl:
      type: string
      description: A path on this server that needs no access token and stops working after a short time.
    AudioPlayback:
      type: object
      required: [coachUrl, guideUrl, expiresAt, timeline]
      properties:
        coachUrl: { $ref: '#/components/schemas/SignedUrl' }
        guideUrl: { $ref: '#/components/schemas/SignedUrl' }
        expiresAt: { type: string, format: date-time }
        timeline: { $ref: '#/components/schemas/AudioTimeline' }
    SpiritPracticeInput:
      type: object
      description: Without `audioSessionId` it is an unguided timer. `playedSec` never decreases.
      required: [id, startedAt, durationSec, playedSec]
      properties:
        id: { type: string, format: uuid }
        audioSessionId: { $ref: '#/components/schemas/ContentId' }
        startedAt: { type: string, format: date-time }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        durationSec: { $ref: '#/components/schemas/DurationSec' }
        playedSec: { type: integer, minimum: 0, maximum: 86400 }
    SpiritPractice:
      allOf:
        - $ref: '#/components/schemas/SpiritPracticeInput'
        - $ref: '#/components/schemas/DatedRecord'

    Entitlement:
      type: object
      required: [feature, tiers]
      properties:
        feature: { $ref: '#/components/schemas/Feature' }
        tiers:
          type: array
          description: The tiers that include the feature, lowest first.
          items: { $ref: '#/components/schemas/Tier' }
    Catalog:
      type: object
      description: The quote, prompt and challenge of a date are at index (days since 1970-01-01) modulo the list's length.
      required:
        - exercises
        - challenges
        - quotes
        - journalPrompts
        - mindsetExercises
        - audioSessions
        - entitlements
      properties:
        exercises:
          type: array
          items: { $ref: '#/components/schemas/Exercise' }
        challenges:
          type: array
          items: { $ref: '#/components/schemas/DailyChallenge' }
        quotes:
          type: array
          items: { $ref: '#/components/schemas/Quote' }
        journalPrompts:
          type: array
          items: { $ref: '#/components/schemas/JournalPrompt' }
        mindsetExercises:
          type: array
          items: { $ref: '#/components/schemas/MindsetExercise' }
        audioSessions:
          type: array
          items: { $ref: '#/components/schemas/AudioSession' }
        entitlements:
          type: array
          items: { $ref: '#/components/schemas/Entitlement' }
        contactEmail:
          type: string
          description: Where members reach the operator. Absent until the operator sets it.

    Author:
      type: object
      required: [id, displayName]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
    PostInput:
      type: object
      description: |
        `photoKey` is an uploaded `postPhoto`. `workoutId` shares a finished workout that has been synced, and
        `badgeType` an earned badge. One that the author does not have answers 404.
      required: [id, body]
      properties:
        id: { type: string, format: uuid }
        body: { type: string, minLength: 1, maxLength: 1000 }
        photoKey: { $ref: '#/components/schemas/StorageKey' }
        workoutId: { type: string, format: uuid }
        badgeType: { $ref: '#/components/schemas/BadgeType' }
    Post:
      type: object
      required: [id, author, body, createdAt, likeCount, commentCount, isLiked]
      properties:
        id: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/Author' }
        body: { type: string }
        createdAt: { type: string, format: date-time }
        likeCount: { type: integer }
        commentCount: { type: integer }
        isLiked: { type: boolean }
        photo: { $ref: '#/components/schemas/Image' }
        workout: { $ref: '#/components/schemas/SharedWorkout' }
        badge: { $ref: '#/components/schemas/BadgeDefinition' }
    PostPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Post' }
        nextCursor: { type: string }

    MediaPurpose: { type: string, enum: [progressPhoto, postPhoto, formVideo] }
    StorageKey:
      type: string
      description: Names an upload. Only its owner can attach it, once, and for its purpose.
      minLength: 1
      maxLength: 200
    MediaUpload:
      type: object
      description: '`purpose` must precede `file`.'
      required: [purpose, file]
      properties:
        purpose: { $ref: '#/components/schemas/MediaPurpose' }
        file: { type: string, format: binary }
    Media:
      type: object
      description: A photo has `width` and `height` in pixels, and a video has `durationSec`.
      required: [storageKey, contentType, sizeBytes]
      properties:
        storageKey: { $ref: '#/components/schemas/StorageKey' }
        contentType: { type: string }
        sizeBytes: { type: integer, format: int64 }
        width: { type: integer }
        height: { type: integer }
        durationSec: { type: integer }
    Image:
      type: object
      description: |
        An upright JPEG of at most 2,048 pixels a side, and its thumbnail of at most 480. The URLs work
        for at least 30 minutes. The content never changes, so cache it by the id of its photo or post.
      required: [url, thumbnailUrl, expiresAt, width, height]
      properties:
        url: { $ref: '#/components/schemas/SignedUrl' }
        thumbnailUrl: { $ref: '#/components/schemas/SignedUrl' }
        expiresAt: { type: string, format: date-time }
        width: { type: integer }
        height: { type: integer }
    Pose: { type: string, enum: [front, side, back] }
    PhotoInput:
      type: object
      required: [id, takenOn, pose, storageKey]
      properties:
        id: { type: string, format: uuid }
        takenOn: { $ref: '#/components/schemas/LocalDate' }
        pose: { $ref: '#/components/schemas/Pose' }
        storageKey: { $ref: '#/components/schemas/StorageKey' }
    Photo:
      allOf:
        - $ref: '#/components/schemas/PhotoInput'
        - type: object
          required: [image]
          properties:
            image: { $ref: '#/components/schemas/Image' }
    PhotoPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Photo' }
        nextCursor: { type: string }
    BodyMetricInput:
      type: object
      description: At least one of the three values is required. An edit replaces all of them, and the date.
      required: [id, date]
      properties:
        id: { type: string, format: uuid }
        date: { $ref: '#/components/schemas/LocalDate' }
        weightKg: { type: number, format: double, minimum: 1, maximum: 500 }
        bodyFatPct: { type: number, format: double, minimum: 1, maximum: 80 }
        waistCm: { type: number, format: double, minimum: 20, maximum: 300 }
    BodyMetric:
      allOf:
        - $ref: '#/components/schemas/BodyMetricInput'
        - $ref: '#/components/schemas/VersionedRecord'

    RecoverySource: { type: string, enum: [provider, healthKit, healthConnect] }
    HrvMethod: { type: string, enum: [sdnn, rmssd] }
    EnergyState: { type: string, enum: [push, steady, recover] }
    EnergyReason:
      type: string
      description: |
        The first rule that applied. `highRecovery` (67 or more) and `hrvAtBaseline` (at or above it) give
        `push`. `moderateRecovery` (34 to 66) gives `steady` and `lowRecovery` gives `recover`. Without
        `recoveryPct`, `severalStrainSigns` (two or more) gives `recover` and `fewStrainSigns` gives `steady`.
      enum:
        [
          highRecovery,
          hrvAtBaseline,
          moderateRecovery,
          lowRecovery,
          severalStrainSigns,
          fewStrainSigns,
        ]
    StrainSign:
      type: string
      description: HRV under 80% of its baseline, sleep under 6 hours, or resting heart rate 5 or more above its baseline.
      enum: [lowHrv, shortSleep, highRestingHr]
    Energy:
      type: object
      description: A baseline is the mean of the 14 days before, from the same source and method. It is absent with fewer than 3 readings.
      required: [state, reason, strainSigns]
      properties:
        state: { $ref: '#/components/schemas/EnergyState' }
        reason: { $ref: '#/components/schemas/EnergyReason' }
        strainSigns:
          type: array
          items: { $ref: '#/components/schemas/StrainSign' }
        baselineHrvMs: { type: number, format: double }
        baselineRestingHr: { type: number, format: double }
    RecoveryDay:
      type: object
      description: |
        The readings of one wake date and the energy that follows. Each comes from
        the first `RecoverySource` that has it, and `source` is the first that has any. A day whose samples
        are all deleted arrives without readings, `source` and `energy`.
      required: [localDate, revision]
      properties:
        localDate: { $ref: '#/components/schemas/LocalDate' }
        source: { $ref: '#/components/schemas/RecoverySource' }
        hrvMs: { type: number, format: double }
        hrvMethod: { $ref: '#/components/schemas/HrvMethod' }
        restingHr: { type: integer }
        sleepMin: { type: integer }
        recoveryPct: { type: integer }
        energy: { $ref: '#/components/schemas/Energy' }
        revision: { $ref: '#/components/schemas/Revision' }
    HealthStore:
      type: string
      description: HealthKit's HRV is SDNN, and Health Connect's is RMSSD.
      enum: [healthKit, healthConnect]
    HealthSampleKind: { type: string, enum: [hrv, restingHr, sleep] }
    ExternalId:
      type: string
      description: The id of a record in its health store or provider.
      maxLength: 200
    HealthSample:
      type: object
      description: |
        `hrv` has a `value` in ms and `restingHr` one in beats per minute. `sleep` is a raw interval spent
        asleep, with `endedAt`; the server merges overlaps and leaves out naps. The stages of one session
        may share its `id`, and must then be in one batch, since they replace what is stored under it.
      required: [id, kind, startedAt]
      properties:
        id: { $ref: '#/components/schemas/ExternalId' }
        kind: { $ref: '#/components/schemas/HealthSampleKind' }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
        value: { type: number, format: double, nullable: true }
    WatchWorkout:
      type: object
      description: |
        It enters the history once, with the source `watch`, unless a finished app or imported workout covers the same
        session. In either order of arrival that workout stays, and gets `isWatchLinked`.
      required: [id, startedAt, endedAt]
      properties:
        id: { $ref: '#/components/schemas/ExternalId' }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
        title:
          type: string
          description: Such as "Run". It is cut to 80 characters.
        mode: { $ref: '#/components/schemas/Mode' }
        averageBpm: { type: number, format: double, nullable: true }
        maxBpm: { type: number, format: double, nullable: true }
    HealthBatch:
      type: object
      required: [source]
      properties:
        source: { $ref: '#/components/schemas/HealthStore' }
        samples:
          type: array
          maxItems: 4000
          items: { $ref: '#/components/schemas/HealthSample' }
        deletedSampleIds:
          type: array
          maxItems: 4000
          items: { $ref: '#/components/schemas/ExternalId' }
        workouts:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/WatchWorkout' }
    HealthBatchResult:
      type: object
      required: [skippedCount]
      properties:
        skippedCount: { type: integer }
    Bpm: { type: integer, minimum: 20, maximum: 250 }
    MaxHeartRate:
      type: integer
      description: The top of the member's heart-rate zones. Absent until the member sets it.
      minimum: 100
      maximum: 230
    HeartRateSummary:
      type: object
      description: A write that omits it keeps the stored one.
      required: [averageBpm]
      properties:
        averageBpm: { $ref: '#/components/schemas/Bpm' }
        maxBpm: { $ref: '#/components/schemas/Bpm' }
        zoneDurationsSec:
          type: array
          description: The time in zones 1 to 5. A watch workout has none.
          minItems: 5
          maxItems: 5
          items: { type: integer, minimum: 0, maximum: 1000000 }
    WearableLinkStatus: { type: string, enum: [connected, revoked, error] }
    WearableLink:
      type: object
      description: '`status` is absent until the member first connects. `error` needs a new authorization.'
      required: [provider, name]
      properties:
        provider: { type: string }
        name: { type: string }
        status: { $ref: '#/components/schemas/WearableLinkStatus' }
        lastSyncAt: { type: string, format: date-time }
    WearableLinks:
      type: array
      items: { $ref: '#/components/schemas/WearableLink' }
    WearableAuthorization:
      type: object
      description: Open `authorizationUrl` in an auth session. It ends at `redirectUrl`, with `code` and `state` in the query.
      required: [authorizationUrl, redirectUrl]
      properties:
        authorizationUrl: { type: string }
        redirectUrl: { type: string }
    WearableAuthorizationResult:
      type: object
      required: [code, state]
      properties:
        code: { type: string, minLength: 1, maxLength: 2000 }
        state: { type: string, minLength: 1, maxLength: 200 }
    SharedWorkout:
      type: object
      description: The done working sets of a workout when it was shared. It holds no heart rate.
      required: [localDate, muscles, modes, exerciseCount, setCount, volumeKg, recordCount]
      properties:
        localDate: { $ref: '#/components/schemas/LocalDate' }
        title: { type: string }
        muscles: { $ref: '#/components/schemas/MuscleGroups' }
        modes: { $ref: '#/components/schemas/Modes' }
        durationSec: { type: integer }
        exerciseCount: { type: integer }
        setCount: { type: integer }
        volumeKg: { type: number, format: double }
        recordCount: { type: integer }
    CommentInput:
      type: object
      required: [id, body]
      properties:
        id: { type: string, format: uuid }
        body: { type: string, minLength: 1, maxLength: 1000 }
    Comment:
      type: object
      required: [id, postId, author, body, createdAt]
      properties:
        id: { type: string, format: uuid }
        postId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/Author' }
        body: { type: string }
        createdAt: { type: string, format: date-time }
    CommentPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Comment' }
        nextCursor: { type: string }
    ContentKind: { type: string, enum: [post, comment, conciergeReply] }
    ReportReason: { type: string, enum: [spam, harassment, harmfulAdvice, inappropriate, other] }
    ReportInput:
      type: object
      required: [kind, contentId, reason]
      properties:
        kind: { $ref: '#/components/schemas/ContentKind' }
        contentId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/ReportReason' }
    Authors:
      type: array
      items: { $ref: '#/components/schemas/Author' }

    TeamMetric:
      type: string
      description: |
        `workouts` counts the workouts that complete the physical pillar. `alignment` sums the daily scores
        without the recovery bonus.
      enum: [workouts, alignment]
    TeamStatus:
      type: string
      description: As of the caller's local date.
      enum: [running, upcoming, finished]
    TeamInput:
      type: object
      description: The dates are inclusive, in each member's own zone, and span at most 366 days.
      required: [id, name, metric, startDate, endDate]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 60 }
        metric: { $ref: '#/components/schemas/TeamMetric' }
        startDate: { $ref: '#/components/schemas/LocalDate' }
        endDate: { $ref: '#/components/schemas/LocalDate' }
    Team:
      allOf:
        - $ref: '#/components/schemas/TeamInput'
        - type: object
          required: [status, memberCount, isMember, isAdmin]
          properties:
            status: { $ref: '#/components/schemas/TeamStatus' }
            memberCount: { type: integer }
            isMember: { type: boolean }
            isAdmin:
              type: boolean
              description: An admin who leaves still administers the challenge.
            adminName: { type: string }
            code:
              type: string
              description: Present for the admin only.
    Teams:
      type: array
      items: { $ref: '#/components/schemas/Team' }
    TeamCodeInput:
      type: object
      required: [code]
      properties:
        code:
          type: string
          description: Six characters. Letter case, spaces and hyphens are ignored.
          maxLength: 40
    LeaderboardRow:
      type: object
      description: Equal totals share a rank, as in 4, 4, 6.
      required: [rank, member, total]
      properties:
        rank: { type: integer }
        member: { $ref: '#/components/schemas/Author' }
        total: { type: integer }
    Leaderboard:
      type: object
      description: |
        `ownRow` is the caller's row wherever it ranks. An admin who has left has none. `rows` omits members
        across a block, so a page can be short. The challenge's admin gets their rows without their names.
      required: [team, rows]
      properties:
        team: { $ref: '#/components/schemas/Team' }
        rows:
          type: array
          items: { $ref: '#/components/schemas/LeaderboardRow' }
        ownRow: { $ref: '#/components/schemas/LeaderboardRow' }
        nextOffset: { type: integer }

    BadgeCategory:
      type: string
      enum:
        [workouts, programWeeks, records, physicalStreak, mentalStreak, spiritStreak, completeDays]
    BadgeType:
      type: string
      description: A category followed by its target.
      enum:
        - workouts1
        - workouts10
        - workouts25
        - workouts50
        - workouts100
        - programWeeks4
        - programWeeks8
        - programWeeks12
        - programWeeks16
        - records1
        - records10
        - records25
        - records50
        - physicalStreak7
        - physicalStreak30
        - physicalStreak100
        - mentalStreak7
        - mentalStreak30
        - mentalStreak100
        - spiritStreak7
        - spiritStreak30
        - spiritStreak100
        - completeDays1
        - completeDays7
        - completeDays30
        - completeDays100
    BadgeDefinition:
      type: object
      required: [type, category, target, title, description]
      properties:
        type: { $ref: '#/components/schemas/BadgeType' }
        category: { $ref: '#/components/schemas/BadgeCategory' }
        target: { type: integer }
        title: { type: string }
        description: { type: string }
    Badge:
      allOf:
        - $ref: '#/components/schemas/BadgeDefinition'
        - type: object
          required: [progress]
          properties:
            progress:
              type: integer
              description: From 0 to `target`. A locked streak badge shows the current streak.
            earnedAt:
              type: string
              format: date-time
              description: Absent while the badge is locked.
            workoutId:
              type: string
              format: uuid
              description: The workout that earned it, unless that was deleted.
    Badges:
      type: array
      items: { $ref: '#/components/schemas/Badge' }

    NotificationKind:
      type: string
      description: Only a coach gets `escalation`.
      enum:
        [
          workoutMilestone,
          programWeek,
          personalRecord,
          coachFeedback,
          coachReply,
          routineAssigned,
          escalation,
        ]
    MutedNotificationKinds:
      type: array
      description: The kinds that are not pushed. They still reach the inbox.
      maxItems: 20
      uniqueItems: true
      items: { $ref: '#/components/schemas/NotificationKind' }
    NotificationTargetType:
      { type: string, enum: [workout, badge, formVideo, chatMessage, routine, escalation] }
    NotificationTarget:
      type: object
      description: What a tap opens. `id` is the record's id, or a `BadgeType`.
      required: [type, id]
      properties:
        type: { $ref: '#/components/schemas/NotificationTargetType' }
        id: { type: string }
    Notification:
      type: object
      description: Its push has the data `notificationId`, `targetType` and `targetId`, all strings.
      required: [id, kind, title, body, target, isRead, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        title: { type: string }
        body: { type: string }
        target: { $ref: '#/components/schemas/NotificationTarget' }
        isRead: { type: boolean }
        createdAt: { type: string, format: date-time }
    NotificationPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Notification' }
        nextCursor: { type: string }
    NotificationSelection:
      type: object
      description: Without `ids` it selects all of the member's notifications.
      properties:
        ids:
          type: array
          maxItems: 100
          items: { type: string, format: uuid }
    UnreadCount:
      type: object
      required: [unreadCount]
      properties:
        unreadCount: { type: integer }
    DevicePlatform: { type: string, enum: [ios, android] }
    DeviceToken:
      type: object
      required: [token, platform]
      properties:
        token: { type: string, pattern: '^[!-~]+$', maxLength: 1000 }
        platform: { $ref: '#/components/schemas/DevicePlatform' }
    LiveAuthentication:
      type: object
      required: [accessToken]
      properties:
        accessToken: { type: string }
    LiveEventType:
      type: string
      description: |
        `ready` follows authentication and any gap in delivery: refetch everything that is live.
        `notifications` covers the inbox and its count, and `badges` the badges. `team` covers the list of
        challenges and the leaderboard of `teamId`, or without one every leaderboard. `coaching` covers
        `/coaching`, `/form-videos` and `/sync`, which brings an assigned routine. `concierge` covers
        everything under `/concierge`, and `dashboard` everything under `/coach/`.
      enum: [ready, notifications, badges, team, coaching, concierge, dashboard]
    LiveEvent:
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/LiveEventType' }
        teamId: { type: string, format: uuid }

    CoachingStatus:
      type: string
      description: '`locked` is a tier without coaching, and `waiting` an elite member until a coach exists.'
      enum: [locked, waiting, assigned]
    Coaching:
      type: object
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/CoachingStatus' }
        coach: { $ref: '#/components/schemas/Author' }
    FormVideoInput:
      type: object
      required: [id, exerciseId, storageKey]
      properties:
        id: { type: string, format: uuid }
        exerciseId: { $ref: '#/components/schemas/ContentId' }
        storageKey: { $ref: '#/components/schemas/StorageKey' }
        question: { type: string, maxLength: 500 }
    FormVideoStatus: { type: string, enum: [pending, reviewed] }
    FormVideo:
      type: object
      description: '`url` works until `expiresAt`, at least 30 minutes from now.'
      required:
        [id, member, exerciseId, exerciseName, status, url, expiresAt, durationSec, createdAt]
      properties:
        id: { type: string, format: uuid }
        member: { $ref: '#/components/schemas/Author' }
        exerciseId: { $ref: '#/components/schemas/ContentId' }
        exerciseName:
          type: string
          description: Empty for a custom exercise that has not synced yet.
        question: { type: string }
        status: { $ref: '#/components/schemas/FormVideoStatus' }
        url: { $ref: '#/components/schemas/SignedUrl' }
        expiresAt: { type: string, format: date-time }
        durationSec: { type: integer }
        createdAt: { type: string, format: date-time }
        feedback: { type: string }
        reviewedAt: { type: string, format: date-time }
        reviewerName:
          type: string
          description: Absent once the reviewer's account is deleted.
    FormVideos:
      type: array
      items: { $ref: '#/components/schemas/FormVideo' }
    FormVideoPage:
      type: object
      required: [items]
      properties:
        items: { $ref: '#/components/schemas/FormVideos' }
        nextCursor: { type: string }
    FormFeedback:
      type: object
      required: [feedback]
      properties:
        feedback: { type: string, minLength: 1, maxLength: 2000 }

    ChatRole: { type: string, enum: [user, assistant, coach] }
    Responder:
      type: string
      description: What wrote an `assistant` message. `safety` is the fixed guidance for an emergency.
      enum: [model, builtIn, safety]
    ChatActionType:
      type: string
      description: |
        `targetId` is a workout for `openWorkout`, an exercise for `openExercise`, a title for
        `openAudioSession`, and the message to share for `askCoach`. The others have none.
      enum:
        [
          openToday,
          openPhysical,
          openMental,
          openSpirit,
          openInsights,
          openWearables,
          openFormVideos,
          openWorkout,
          openExercise,
          openAudioSession,
          askCoach,
        ]
    ChatAction:
      type: object
      description: A button under a reply.
      required: [type, label]
      properties:
        type: { $ref: '#/components/schemas/ChatActionType' }
        label: { type: string }
        targetId: { type: string }
    ChatMessageInput:
      type: object
      required: [id, text]
      properties:
        id: { type: string, format: uuid }
        text: { type: string, minLength: 1, maxLength: 2000 }
    ChatMessage:
      type: object
      required: [id, role, text, actions, escalated, isReported, createdAt]
      properties:
        id: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/ChatRole' }
        text: { type: string }
        responder: { $ref: '#/components/schemas/Responder' }
        coachName:
          type: string
          description: The author of a `coach` message, unless that account is deleted.
        actions:
          type: array
          items: { $ref: '#/components/schemas/ChatAction' }
        escalated:
          type: boolean
          description: Whether the open escalation shares it with the coach.
        isReported:
          type: boolean
          description: Whether the member has reported it, as a `conciergeReply`.
        createdAt: { type: string, format: date-time }
    ChatMessagePage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ChatMessage' }
        nextCursor: { type: string }
    ChatExchange:
      type: object
      required: [message, reply]
      properties:
        message: { $ref: '#/components/schemas/ChatMessage' }
        reply: { $ref: '#/components/schemas/ChatMessage' }
    Concierge:
      type: object
      required: [hasModel, isEscalated, suggestedQuestions]
      properties:
        hasModel:
          type: boolean
          description: Whether the operator has configured a model. Each reply names its own `responder`.
        isEscalated:
          type: boolean
          description: Whether the member has an open escalation.
        coach: { $ref: '#/components/schemas/Author' }
        suggestedQuestions:
          type: array
          items: { type: string }
    EscalationInput:
      type: object
      description: One of `messageId` and `note` is required. The note joins the thread as a message with `id`.
      required: [id]
      properties:
        id: { type: string, format: uuid }
        messageId: { type: string, format: uuid }
        note: { type: string, maxLength: 2000 }
    EscalationReason:
      type: string
      description: The member asked, the model alerted the coach, or the safety check did.
      enum: [memberRequest, modelAlert, safety]
    Escalation:
      type: object
      required: [id, member, reason, createdAt, messages]
      properties:
        id: { type: string, format: uuid }
        member: { $ref: '#/components/schemas/Author' }
        reason: { $ref: '#/components/schemas/EscalationReason' }
        createdAt: { type: string, format: date-time }
        messages:
          type: array
          description: The shared messages and the coach's replies, oldest first.
          items: { $ref: '#/components/schemas/ChatMessage' }
    Escalations:
      type: array
      items: { $ref: '#/components/schemas/Escalation' }

    MemberNeed:
      type: string
      description: |
        The first that applies. `pain` is a check-in soreness of 4 or 5 today or on the 2 days before, and
        `inactive` is 3 days or more without a pillar.
      enum: [escalation, video, pain, inactive, none]
    HrvReading:
      type: object
      required: [localDate, hrvMs]
      properties:
        localDate: { $ref: '#/components/schemas/LocalDate' }
        hrvMs: { type: number, format: double }
        baselineHrvMs: { type: number, format: double }
    CoachedMember:
      type: object
      description: While `isWearableDataShared` is false, there is no `lastHrv` and no score has a recovery bonus.
      required:
        [
          id,
          displayName,
          need,
          pendingVideoCount,
          hasRecentPain,
          inactiveDayCount,
          isWearableDataShared,
          today,
          weekScore,
        ]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        need: { $ref: '#/components/schemas/MemberNeed' }
        escalationId: { type: string, format: uuid }
        escalationReason: { $ref: '#/components/schemas/EscalationReason' }
        pendingVideoCount: { type: integer }
        hasRecentPain: { type: boolean }
        inactiveDayCount:
          type: integer
          description: Days since the last done pillar, or since sign-up.
        isWearableDataShared: { type: boolean }
        today: { $ref: '#/components/schemas/PillarDay' }
        weekScore:
          type: integer
          description: The mean score of the 7 days before the member's today.
        lastHrv: { $ref: '#/components/schemas/HrvReading' }
    CoachDashboard:
      type: object
      required: [members, escalationCount, pendingVideoCount, reportCount]
      properties:
        members:
          type: array
          description: Safety escalations first, then by `need`, the longest inactive and name. Search them on the phone.
          items: { $ref: '#/components/schemas/CoachedMember' }
        escalationCount: { type: integer }
        pendingVideoCount: { type: integer }
        reportCount: { type: integer }
    CheckInRatings:
      type: object
      required: [localDate, mood, energy, soreness]
      properties:
        localDate: { $ref: '#/components/schemas/LocalDate' }
        mood: { $ref: '#/components/schemas/Rating' }
        energy: { $ref: '#/components/schemas/Rating' }
        soreness: { $ref: '#/components/schemas/Rating' }
    CoachedMemberDetail:
      type: object
      description: |
        `pillarDays`, `recoveryDays` and `checkIns` hold the stored ones of the last 28 days, and `bodyMetrics`
        those of the last 365, all oldest first. `recoveryDays` is empty unless wearable data is shared.
        `formVideos` holds the latest 20, newest first.
      required:
        [
          member,
          goals,
          experience,
          injuries,
          equipment,
          weightUnit,
          streaks,
          pillarDays,
          recoveryDays,
          checkIns,
          bodyMetrics,
          personalRecords,
          customExercises,
          assignedRoutines,
          formVideos,
        ]
      properties:
        member: { $ref: '#/components/schemas/CoachedMember' }
        goals: { $ref: '#/components/schemas/Goals' }
        experience: { $ref: '#/components/schemas/Experience' }
        injuries: { $ref: '#/components/schemas/BodyParts' }
        equipment: { $ref: '#/components/schemas/EquipmentList' }
        weightUnit: { $ref: '#/components/schemas/WeightUnit' }
        streaks:
          type: array
          items: { $ref: '#/components/schemas/Streak' }
        pillarDays:
          type: array
          items: { $ref: '#/components/schemas/PillarDay' }
        recoveryDays:
          type: array
          items: { $ref: '#/components/schemas/RecoveryDay' }
        checkIns:
          type: array
          items: { $ref: '#/components/schemas/CheckInRatings' }
        bodyMetrics:
          type: array
          items: { $ref: '#/components/schemas/BodyMetric' }
        personalRecords:
          type: array
          items: { $ref: '#/components/schemas/PersonalRecord' }
        customExercises:
          type: array
          items: { $ref: '#/components/schemas/CustomExercise' }
        assignedRoutines:
          type: array
          items: { $ref: '#/components/schemas/Routine' }
        formVideos: { $ref: '#/components/schemas/FormVideos' }
    CoachedWorkout:
      type: object
      description: The workout has `heartRate` only while wearable data is shared.
      required: [workout, customExercises]
      properties:
        workout: { $ref: '#/components/schemas/Workout' }
        customExercises:
          type: array
          items: { $ref: '#/components/schemas/CustomExercise' }
    RoutineAssignment:
      type: object
      description: "`id` becomes the id of the member's copy, and repeating it changes nothing."
      required: [id, routineId]
      properties:
        id: { type: string, format: uuid }
        routineId: { type: string, format: uuid }
    ReportedContent:
      type: object
      required: [kind, contentId, member, text, reportCount, reasons, reportedAt]
      properties:
        kind: { $ref: '#/components/schemas/ContentKind' }
        contentId: { type: string, format: uuid }
        member: { $ref: '#/components/schemas/Author' }
        text: { type: string }
        photo: { $ref: '#/components/schemas/Image' }
        reportCount:
          type: integer
          description: From 3, a post or comment is hidden from everyone.
        reasons:
          type: array
          items: { $ref: '#/components/schemas/ReportReason' }
        reportedAt: { type: string, format: date-time }
    ReportedContents:
      type: array
      items: { $ref: '#/components/schemas/ReportedContent' }
    ModerationDecision: { type: string, enum: [restore, remove] }
    ModerationInput:
      type: object
      required: [kind, contentId, decision]
      properties:
        kind: { $ref: '#/components/schemas/ContentKind' }
        contentId: { type: string, format: uuid }
        decision: { $ref: '#/components/schemas/ModerationDecision' }

    PasswordChange:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { $ref: '#/components/schemas/Password' }
        newPassword: { $ref: '#/components/schemas/Password' }
    PasswordConfirmation:
      type: object
      required: [password]
      properties:
        password: { $ref: '#/components/schemas/Password' }
    Export:
      type: object
      description: docs/export.md describes the lists that follow these properties.
      required: [formatVersion, exportedAt]
      properties:
        formatVersion: { type: integer }
        exportedAt: { type: string, format: date-time }

    ImportUpload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary }
    ImportFormat: { type: string, enum: [strong, hevy, fitNotes] }
    DateOrder:
      type: string
      description: How to read a date such as 01/02/2024.
      enum: [dayFirst, monthFirst]
    SkipReason:
      type: string
      description: |
        `invalidWeight`, `invalidReps` and `invalidDuration` include values over 500 kg, 100 reps and 24 hours.
        `ambiguousNumber` is one such as 1,050 in a file that does not show its decimal mark. `tooManySets` is
        a set after a workout's 500th, and `malformedRow` has a stray quote or the wrong number of cells.
      enum:
        [
          malformedRow,
          invalidDate,
          futureDate,
          missingExercise,
          unknownSetType,
          invalidWeight,
          invalidReps,
          invalidDuration,
          ambiguousNumber,
          noRepsOrDuration,
          tooManySets,
        ]
    SkippedRow:
      type: object
      required: [lineNumber, reason]
      properties:
        lineNumber:
          type: integer
          description: The line of the file on which the row starts, counted from 1.
        reason: { $ref: '#/components/schemas/SkipReason' }
        value:
          type: string
          description: The start of the cell at fault.
    ImportResult:
      type: object
      description: The counts, dates and exercises cover only what is new.
      required:
        [
          format,
          workoutCount,
          setCount,
          duplicateWorkoutCount,
          needsWeightUnit,
          unmatchedExercises,
          skippedRows,
        ]
      properties:
        id:
          type: string
          format: uuid
          description: The import to undo. Absent in a dry run, and when nothing is new.
        format: { $ref: '#/components/schemas/ImportFormat' }
        workoutCount: { type: integer }
        setCount: { type: integer }
        duplicateWorkoutCount:
          type: integer
          description: The workouts that an earlier import added.
        firstDate: { $ref: '#/components/schemas/LocalDate' }
        lastDate: { $ref: '#/components/schemas/LocalDate' }
        needsWeightUnit:
          type: boolean
          description: Whether the file has weights without a unit, whatever `weightUnit` was sent.
        unmatchedExercises:
          type: array
          description: The names that become new custom exercises, in alphabetical order.
          items: { type: string }
        skippedRows:
          type: array
          items: { $ref: '#/components/schemas/SkippedRow' }
    Import:
      type: object
      required: [id, format, workoutCount, setCount, firstDate, lastDate, createdAt]
      properties:
        id: { type: string, format: uuid }
        format: { $ref: '#/components/schemas/ImportFormat' }
        workoutCount: { type: integer }
        setCount: { type: integer }
        firstDate: { $ref: '#/components/schemas/LocalDate' }
        lastDate: { $ref: '#/components/schemas/LocalDate' }
        createdAt: { type: string, format: date-time }
    Imports:
      type: array
      items: { $ref: '#/components/schemas/Import' }
