openapi: 3.0.3
info:
  title: Hallway API
  version: 1.0.0
  description: >-
    Strings in request bodies are trimmed before validation, lengths count Unicode code points, and
    unknown properties are ignored. UUIDs are lowercase. A JSON body holds at most 256 KiB. A write to a home needs full
    access unless its description says otherwise. An edit of a deleted row succeeds and changes
    nothing. Creating a row with an id that exists fails with `conflict`.
security:
  - session: []
paths:
  /healthz:
    get:
      operationId: getHealth
      description: Succeeds while the process runs.
      security: []
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /readyz:
    get:
      operationId: getReadiness
      description: Succeeds while the database answers.
      security: []
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/email/start:
    post:
      operationId: startEmailSignIn
      description: >-
        Mails a 6-digit code that is valid for 10 minutes and 5 attempts. The response does not
        reveal whether an account exists.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailInput' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/email/verify:
    post:
      operationId: verifyEmailSignIn
      description: >-
        Consumes the code and opens a session, creating the account and starting its trial if
        needed.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailCodeInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/apple/nonce:
    post:
      operationId: createAppleNonce
      description: Issues a single-use nonce, valid for 10 minutes.
      security: []
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AppleNonce' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/apple:
    post:
      operationId: signInWithApple
      description: >-
        Verifies an Apple identity token and opens a session. A verified address that already has
        an account signs in to that account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppleSignInInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/sign-out:
    post:
      operationId: signOut
      description: Revokes the session, its push token and its sockets.
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /me:
    get:
      operationId: getProfile
      description: Returns the caller.
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateProfile
      description: Changes the name or avatar and restamps the caller's member row in every home.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfilePatch' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAccount
      description: >-
        Erases personal data and keeps amounts under an anonymous former member. Never blocked.
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /me/email/start:
    post:
      operationId: startEmailLink
      description: Mails a code to an address that the caller adds to an account without one.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailInput' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /me/email/verify:
    post:
      operationId: verifyEmailLink
      description: >-
        Consumes the code and stores the address. Fails with `email_in_use` if another account has
        it.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailCodeInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
  /me/push-token:
    put:
      operationId: setPushToken
      description: Stores the device token on the current session, and removes it from any other.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushTokenInput' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /me/membership:
    get:
      operationId: getMembership
      description: Returns the caller's entitlements, expired ones included.
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Membership' }
        default: { $ref: '#/components/responses/Failure' }
  /me/coverage:
    put:
      operationId: setCoverage
      description: >-
        Moves the caller's active Whole Home entitlement to `homeId`. Fails with `no_entitlement`
        or `already_covered`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CoverageInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Membership' }
        default: { $ref: '#/components/responses/Failure' }
  /billing/purchases:
    post:
      operationId: recordPurchase
      description: >-
        Verifies a purchase with its store and stores the entitlement. Repeating it is harmless.
        With `homeId`, a Whole Home purchase covers that home unless another payer's coverage is
        active; the purchase is stored either way.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PurchaseInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Membership' }
        default: { $ref: '#/components/responses/Failure' }
  /billing/app-store/notifications:
    post:
      operationId: receiveAppStoreNotification
      description: Applies an App Store server notification (version 2). Unknown types succeed.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppStoreNotification' }
      responses:
        '200': { description: Accepted. }
        default: { $ref: '#/components/responses/Failure' }
  /student/start:
    post:
      operationId: startStudentVerification
      description: Checks the domain against the university list and mails a code.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailInput' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /student/verify:
    post:
      operationId: verifyStudent
      description: Consumes the code and grants Student access for 12 months.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Membership' }
        default: { $ref: '#/components/responses/Failure' }
  /media:
    post:
      operationId: uploadPhoto
      description: >-
        Stores a JPEG, PNG or WebP image of at most 10 MiB and 50 megapixels, re-encoded without
        metadata. A photo that no row references is removed after 7 days.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/PhotoUpload' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: '#/components/responses/Failure' }
  /media/{ref}:
    parameters:
      - $ref: '#/components/parameters/Ref'
    get:
      operationId: getPhoto
      description: >-
        Returns a home's photo to its members, or an avatar to anyone who shares a home with its
        owner. Anyone else gets `not_found`.
      parameters:
        - {
            name: size,
            in: query,
            schema: { type: string, enum: [full, thumbnail] },
          }
      responses:
        '200':
          description: The image.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /homes:
    get:
      operationId: listHomes
      description: Lists the caller's current homes in join order.
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HomeList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createHome
      description: >-
        Creates a home with the caller as admin. Repeating it with the same `id` returns that
        home.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HomeInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Home' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/join:
    post:
      operationId: joinHome
      description: >-
        Joins the home that has the code, ignoring case and spaces. Joining twice succeeds. Fails
        with `invite_code_not_found`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Home' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}:
    parameters:
      - $ref: '#/components/parameters/HomeId'
    patch:
      operationId: updateHome
      description: >-
        Admin only, and allowed when read-only. `planType` housemate ends coverage. Fails with
        `currency_locked` once the home has an expense or settlement.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HomePatch' }
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/invite-code:
    parameters:
      - $ref: '#/components/parameters/HomeId'
    post:
      operationId: regenerateInviteCode
      description: Admin only, and allowed when read-only.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/leave:
    parameters:
      - $ref: '#/components/parameters/HomeId'
    post:
      operationId: leaveHome
      description: >-
        Records the closing `settlements` and leaves, in one transaction. Allowed when read-only.
        Fails with `balance_not_zero` or `last_admin`. The sole member's leaving deletes the home.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LeaveInput' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/members/{userId}:
    parameters:
      - $ref: '#/components/parameters/HomeId'
      - $ref: '#/components/parameters/UserId'
    patch:
      operationId: updateMember
      description: Admin only, and allowed when read-only. Fails with `last_admin`.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MemberPatch' }
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: removeMember
      description: >-
        Admin only, and allowed when read-only. Removes another member whatever their balance, and
        regenerates the invite code. The caller's own id is invalid input.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/sync:
    parameters:
      - $ref: '#/components/parameters/HomeId'
    get:
      operationId: syncHome
      description: >-
        Returns one page of the rows changed after version `since`, tombstones included, with the
        caller's `access`. If `since` exceeds the home's version, the page is empty and both
        versions are the home's.
      parameters:
        - name: since
          in: query
          schema: { type: integer, format: int64, minimum: 0, default: 0 }
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/socket:
    parameters:
      - $ref: '#/components/parameters/HomeId'
    get:
      operationId: openHomeSocket
      description: >-
        Opens a WebSocket. The client sends one message, `{"token": "..."}`, within 10 s. The
        server then sends ChangeSets. The greeting, heartbeats (every 25 s) and notices to sync
        are empty, with both versions equal to the version of the home. Close codes are 4400
        (malformed), 4401 (unauthenticated), 4403 (not a member) and 1013 (try again later, as
        when the user has too many sockets).
      security: []
      responses:
        '101': { description: Switching protocols. }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/chores:
    parameters:
      - $ref: '#/components/parameters/HomeId'
    post:
      operationId: createChore
      description: >-
        Creates a pending chore. `anchorDay` is the day of `dueAt`. With a rotation, the assignee
        is `rotation[rotationIndex]`. Members who have left are dropped from the assignment.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChoreInput' }
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/chores/{id}:
    parameters:
      - $ref: '#/components/parameters/HomeId'
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateChore
      description: >-
        Creator or admin. `rotation`, `rotationIndex` and `assigneeId` are replaced together if
        any is present. A different date in `dueAt`, or a different `repeatRule`, resets
        `anchorDay`. A different `dueAt`, or a `repeatRule` other than none, makes a completed
        chore pending.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChorePatch' }
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteChore
      description: >-
        Sets `deletedAt`. Creator or admin; deleting one's own row is allowed when read-only.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/chores/{id}/restore:
    parameters:
      - $ref: '#/components/parameters/HomeId'
      - $ref: '#/components/parameters/Id'
    post:
      operationId: restoreChore
      description: >-
        Clears `deletedAt`. Same callers as the delete, with full access. Members who left
        meanwhile are dropped from the assignment.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/chores/{id}/skip:
    parameters:
      - $ref: '#/components/parameters/HomeId'
      - $ref: '#/components/parameters/Id'
    post:
      operationId: skipChore
      description: >-
        Creator, admin or assignee. If the chore repeats and is still due at `dueAt`, moves it to
        its first later occurrence on or after `today`, with the same assignee. Otherwise changes
        nothing.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChoreSkipInput' }
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/chores/{id}/completions:
    parameters:
      - $ref: '#/components/parameters/HomeId'
      - $ref: '#/components/parameters/Id'
    post:
      operationId: completeChore
      description: >-
        Any member. Always adds a history row. A pending one-time chore becomes completed. A
        repeating chore that is still due at `dueAt` advances one interval, and its turn passes to
        the next member who is not absent on the new date. Fails with `photo_required` unless
        `photoRef` or `photoPending` is set where the chore asks for one. A deleted chore stays as
        it is.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChoreCompletionInput' }
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/chores/{id}/completions/{completionId}:
    parameters:
      - $ref: '#/components/parameters/HomeId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/CompletionId'
    patch:
      operationId: attachCompletionPhoto
      description: Author or admin. Sets `photoRef` and clears `photoPending`.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CompletionPhotoInput' }
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: undoChoreCompletion
      description: >-
        Author or admin. Sets `deletedAt`. If the completion has `advanced` and no other live
        completion of its `dueAt` remains, the chore is pending again at that `dueAt`, and the
        completion's `assigneeId` has the turn again if still in the rotation; a completed chore
        keeps its date and turn. If another remains, the earliest takes over `advanced`. Fails with
        `not_latest_completion` if a live completion of another occurrence has `advanced` and a
        later `doneAt`. Allowed on one's own row when read-only.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/absences:
    parameters:
      - $ref: '#/components/parameters/HomeId'
    post:
      operationId: createAbsence
      description: >-
        For oneself, or by an admin. Each pending rotating chore that is assigned to the member
        and due in the range passes to the next member who is not absent on that date. For a
        former member it changes nothing.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AbsenceInput' }
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/absences/{id}:
    parameters:
      - $ref: '#/components/parameters/HomeId'
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: deleteAbsence
      description: >-
        Sets `deletedAt`. The absent member or an admin. Turns that were passed on stay passed on.
        Allowed on one's own row when read-only.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/absences/{id}/restore:
    parameters:
      - $ref: '#/components/parameters/HomeId'
      - $ref: '#/components/parameters/Id'
    post:
      operationId: restoreAbsence
      description: >-
        Clears `deletedAt`. Same callers as the delete, with full access. Turns pass on as in
        createAbsence.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/expenses:
    parameters:
      - $ref: '#/components/parameters/HomeId'
    post:
      operationId: createExpense
      description: >-
        Shares must sum to `amountMinor`, and an equal split must give the remainder in join
        order. Former members may take part. A `repeatRule` other than none also creates a series
        whose id is the id of this expense, and the copies that are already due (at most 120).
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ExpenseInput' }
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/expenses/{id}:
    parameters:
      - $ref: '#/components/parameters/HomeId'
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateExpense
      description: >-
        Creator or admin. `amountMinor`, `splitMode` and `shares` are sent together. Setting
        `receiptRef` clears `receiptPending` unless that is sent too. `repeatRule` starts a
        series, as on creation, if the expense has none. A change to any field but `receiptRef`,
        `receiptPending` and `repeatRule` sets `updatedBy` and `updatedAt`. A deleted expense
        still takes a non-null `receiptRef`, and ignores the other fields.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ExpensePatch' }
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteExpense
      description: >-
        Sets `deletedAt`. Creator or admin; deleting one's own row is allowed when read-only.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/expenses/{id}/restore:
    parameters:
      - $ref: '#/components/parameters/HomeId'
      - $ref: '#/components/parameters/Id'
    post:
      operationId: restoreExpense
      description: Clears `deletedAt`. Same callers as the delete, with full access.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/expense-series/{id}:
    parameters:
      - $ref: '#/components/parameters/HomeId'
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateExpenseSeries
      description: >-
        Creator or admin. Changes future copies only. `amountMinor`, `splitMode` and `shares` are
        sent together. A different `nextRunOn` resets `anchorDay`. The series is active afterwards
        if its payer and participants are current members, else paused. Copies that are due are
        created (at most 120). A different `repeatRule` also resets `anchorDay`.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ExpenseSeriesPatch' }
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteExpenseSeries
      description: >-
        Stops repeating by setting `deletedAt`. Creator or admin. Allowed on one's own row when
        read-only.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/expense-series/{id}/restore:
    parameters:
      - $ref: '#/components/parameters/HomeId'
      - $ref: '#/components/parameters/Id'
    post:
      operationId: restoreExpenseSeries
      description: >-
        Clears `deletedAt`. Creator or admin. Members who left meanwhile are dropped, or the
        series is paused.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/settlements:
    parameters:
      - $ref: '#/components/parameters/HomeId'
    post:
      operationId: createSettlement
      description: Either party or an admin. The parties may be former members.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SettlementInput' }
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/settlements/{id}:
    parameters:
      - $ref: '#/components/parameters/HomeId'
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: deleteSettlement
      description: >-
        Sets `deletedAt`. Creator or admin; deleting one's own row is allowed when read-only.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/settlements/{id}/restore:
    parameters:
      - $ref: '#/components/parameters/HomeId'
      - $ref: '#/components/parameters/Id'
    post:
      operationId: restoreSettlement
      description: Clears `deletedAt`. Same callers as the delete, with full access.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/shopping-items:
    parameters:
      - $ref: '#/components/parameters/HomeId'
    post:
      operationId: createShoppingItem
      description: Creates a pending item.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShoppingItemInput' }
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/shopping-items/{id}:
    parameters:
      - $ref: '#/components/parameters/HomeId'
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateShoppingItem
      description: >-
        Any member may send `status` with `purchaseId`; the other fields need the creator or an
        admin. Status purchased adds the purchase `purchaseId`, and status pending reverts only
        that one. The item shows its latest purchase, and is pending once none remains.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShoppingItemPatch' }
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteShoppingItem
      description: >-
        Sets `deletedAt`. Creator or admin; deleting one's own row is allowed when read-only.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/shopping-items/{id}/restore:
    parameters:
      - $ref: '#/components/parameters/HomeId'
      - $ref: '#/components/parameters/Id'
    post:
      operationId: restoreShoppingItem
      description: Clears `deletedAt`. Same callers as the delete, with full access.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/events:
    parameters:
      - $ref: '#/components/parameters/HomeId'
    post:
      operationId: createEvent
      description: >-
        `endAt` must not precede `startAt`. An all-day event is stored with plain dates and
        includes its end date; any other needs times.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EventInput' }
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/events/{id}:
    parameters:
      - $ref: '#/components/parameters/HomeId'
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateEvent
      description: Creator or admin. `startAt`, `endAt` and `allDay` are sent together.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EventPatch' }
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteEvent
      description: >-
        Sets `deletedAt`. Creator or admin; deleting one's own row is allowed when read-only.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/events/{id}/restore:
    parameters:
      - $ref: '#/components/parameters/HomeId'
      - $ref: '#/components/parameters/Id'
    post:
      operationId: restoreEvent
      description: Clears `deletedAt`. Same callers as the delete, with full access.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/announcements:
    parameters:
      - $ref: '#/components/parameters/HomeId'
    post:
      operationId: createAnnouncement
      description: Posts and notifies the other members once.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AnnouncementInput' }
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/announcements/{id}:
    parameters:
      - $ref: '#/components/parameters/HomeId'
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateAnnouncement
      description: Author or admin. A different `body` sets `editedAt`.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AnnouncementPatch' }
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAnnouncement
      description: >-
        Sets `deletedAt`. Creator or admin; deleting one's own row is allowed when read-only.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/announcements/{id}/restore:
    parameters:
      - $ref: '#/components/parameters/HomeId'
      - $ref: '#/components/parameters/Id'
    post:
      operationId: restoreAnnouncement
      description: Clears `deletedAt`. Same callers as the delete, with full access.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/imports/preview:
    parameters:
      - $ref: '#/components/parameters/HomeId'
    post:
      operationId: previewImport
      description: Admin only. Reports what importing the file would do, and changes nothing.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ImportUpload' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportReport' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/imports:
    parameters:
      - $ref: '#/components/parameters/HomeId'
    post:
      operationId: importExpenses
      description: >-
        Admin only. Imports a Splitwise CSV export in one transaction. Rows that were imported
        before, under the same column names or the same members, are counted in `duplicateCount`
        and add nothing.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ImportUpload' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportReport' }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/export.csv:
    parameters:
      - $ref: '#/components/parameters/HomeId'
    get:
      operationId: exportExpenses
      description: Returns expenses and settlements. Allowed when read-only.
      responses:
        '200':
          description: The spreadsheet.
          headers:
            Content-Disposition: { required: true, schema: { type: string } }
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /homes/{homeId}/calendar-feed:
    parameters:
      - $ref: '#/components/parameters/HomeId'
    get:
      operationId: getCalendarFeed
      description: Returns the address of the caller's private feed, if there is one.
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CalendarFeed' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createCalendarFeed
      description: Creates the caller's feed, revoking the previous address.
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CalendarFeed' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteCalendarFeed
      description: Revokes the caller's feed.
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /calendar-feeds/{token}/hallway.ics:
    parameters:
      - $ref: '#/components/parameters/Token'
    get:
      operationId: getCalendarFeedContent
      description: Returns the home's events and the member's own chores, while they are a member.
      security: []
      responses:
        '200':
          description: The iCalendar document.
          content:
            text/calendar:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /join/{code}:
    parameters:
      - $ref: '#/components/parameters/Code'
    get:
      operationId: getInvitePage
      description: >-
        Returns the page for an invite link opened without the app. It does not look the code up.
      security: []
      responses:
        '200':
          description: The page.
          content:
            text/html:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAssociation
      description: Associates invite links with the iOS app.
      security: []
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AppleAssociation' }
        default: { $ref: '#/components/responses/Failure' }
  /.well-known/assetlinks.json:
    get:
      operationId: getAndroidAssociation
      description: Associates invite links with the Android app.
      security: []
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AndroidAssociation' }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    session: { type: http, scheme: bearer }
  parameters:
    HomeId:
      {
        name: homeId,
        in: path,
        required: true,
        schema: { $ref: '#/components/schemas/Uuid' },
      }
    Id:
      {
        name: id,
        in: path,
        required: true,
        schema: { $ref: '#/components/schemas/Uuid' },
      }
    UserId:
      {
        name: userId,
        in: path,
        required: true,
        schema: { $ref: '#/components/schemas/Uuid' },
      }
    CompletionId:
      {
        name: completionId,
        in: path,
        required: true,
        schema: { $ref: '#/components/schemas/Uuid' },
      }
    Ref:
      {
        name: ref,
        in: path,
        required: true,
        schema: { $ref: '#/components/schemas/Uuid' },
      }
    Token: { name: token, in: path, required: true, schema: { type: string } }
    Code: { name: code, in: path, required: true, schema: { type: string } }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: >-
        Identifies the write among the caller's writes. Repeating a key that succeeded returns an
        empty ChangeSet with both versions equal to the version of the original write.
      schema: { type: string, minLength: 1, maxLength: 64 }
  responses:
    Changes:
      description: The changed rows.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ChangeSet' }
    Failure:
      description: The request failed; ErrorCode lists the status of each code.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    ErrorCode:
      type: string
      x-go-type: string
      description: |
        - `unauthenticated` (401): the session is missing, expired or revoked.
        - `read_only` (403): the caller's access to the home has ended.
        - `forbidden` (403): the action needs the creator or an admin.
        - `not_member` (403): the caller is not a current member of the home.
        - `not_found` (404): the row or route does not exist.
        - `invite_code_not_found` (404): no home has the code.
        - `conflict` (409): the id is already in use.
        - `balance_not_zero` (409): the member still owes or is owed money.
        - `last_admin` (409): the home would have no admin.
        - `currency_locked` (409): the home has an expense or settlement.
        - `not_latest_completion` (409): a later occurrence was completed.
        - `email_in_use` (409): the address belongs to another account.
        - `purchase_in_use` (409): the subscription belongs to another account.
        - `already_covered` (409): another payer's coverage of the home is active.
        - `no_entitlement` (409): the caller has no active Whole Home membership.
        - `too_large` (413): the body, photo or file is past its limit.
        - `invalid_input` (422): `field` is invalid.
        - `invalid_email` (422): the address is malformed.
        - `invalid_code` (422): the mailed code is wrong, expired or out of attempts.
        - `invalid_identity_token` (422): Apple's token failed verification.
        - `invalid_purchase` (422): the store did not confirm the purchase.
        - `invalid_photo` (422): the file is not a supported image.
        - `photo_not_found` (422): the ref is not a photo of this home.
        - `photo_required` (422): the chore needs a photo.
        - `university_not_listed` (422): the domain is not on the university list.
        - `home_full` (422): the home has 100 members.
        - `too_many_homes` (422): the user has 50 homes.
        - `too_many_copies` (422): the series would create more than 120 past copies.
        - `import_invalid_file` (422): the file is not a Splitwise export.
        - `import_invalid_row` (422): `params.value` on `params.line` cannot be read.
        - `import_ambiguous_date` (422): `params.value` on `params.line` needs `dateOrder`.
        - `import_total_mismatch` (422): the rows do not add up to the total on `params.line`.
        - `rate_limited` (429): too many attempts; see Retry-After.
        - `internal` (500): an unexpected failure.
        - `unavailable` (503): the database or an external service cannot be reached.
      enum:
        - unauthenticated
        - read_only
        - forbidden
        - not_member
        - not_found
        - invite_code_not_found
        - conflict
        - balance_not_zero
        - last_admin
        - currency_locked
        - not_latest_completion
        - email_in_use
        - purchase_in_use
        - already_covered
        - no_entitlement
        - too_large
        - invalid_input
        - invalid_email
        - invalid_code
        - invalid_identity_token
        - invalid_purchase
        - invalid_photo
        - photo_not_found
        - photo_required
        - university_not_listed
        - home_full
        - too_many_homes
        - too_many_copies
        - import_invalid_file
        - import_invalid_row
        - import_ambiguous_date
        - import_total_mismatch
        - rate_limited
        - internal
        - unavailable
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          type: string
          description: Technical English. The app translates `code`.
        field: { type: string }
        params: { type: object, additionalProperties: { type: string } }
    Uuid: { type: string, format: uuid }
    Instant: { type: string, format: date-time }
    Date:
      type: string
      format: date
      description: A plain date in the years 2000 to 2100.
      x-go-type: domain.Date
      x-go-type-import: { path: hallway/backend/internal/domain }
    WallClock:
      type: string
      format: wall-clock
      description: A date, or a date and time (`2027-03-27T09:00`), on the clock of the home.
      x-go-type: domain.WallClock
      x-go-type-import: { path: hallway/backend/internal/domain }
    Amount: { type: integer, format: int64, minimum: 1, maximum: 1000000000000 }
    Name: { type: string, minLength: 1, maxLength: 40 }
    Title: { type: string, minLength: 1, maxLength: 80 }
    Notes: { type: string, maxLength: 1000 }
    Location: { type: string, maxLength: 200 }
    ItemName: { type: string, minLength: 1, maxLength: 60 }
    Quantity: { type: string, maxLength: 20 }
    AnnouncementBody: { type: string, minLength: 1, maxLength: 1000 }
    Email: { type: string, minLength: 1, maxLength: 254 }
    TypedCode: { type: string, minLength: 1, maxLength: 32 }
    Currency: { type: string, minLength: 1, maxLength: 3 }
    TimeZone: { type: string, minLength: 1, maxLength: 64 }
    Difficulty: { type: integer, minimum: 1, maximum: 3 }
    RepeatInterval: { type: integer, minimum: 1, maximum: 12 }
    RotationIndex: { type: integer, minimum: 0, maximum: 99 }
    Rotation:
      {
        type: array,
        maxItems: 100,
        uniqueItems: true,
        items: { $ref: '#/components/schemas/Uuid' },
      }
    Shares:
      {
        type: array,
        minItems: 1,
        maxItems: 100,
        items: { $ref: '#/components/schemas/Share' },
      }
    DefaultSplit:
      {
        type: array,
        maxItems: 100,
        items: { $ref: '#/components/schemas/SplitWeight' },
      }
    Role: { type: string, x-go-type: string, enum: [admin, member] }
    PlanType: { type: string, x-go-type: string, enum: [housemate, wholeHome] }
    EntitlementKind:
      {
        type: string,
        x-go-type: string,
        enum: [trial, housemate, wholeHome, student],
      }
    Store: { type: string, x-go-type: string, enum: [appStore, play] }
    ChoreRepeatRule:
      { type: string, x-go-type: string, enum: [none, daily, weekly, monthly] }
    ExpenseRepeatRule:
      { type: string, x-go-type: string, enum: [none, weekly, monthly, yearly] }
    SeriesRepeatRule:
      { type: string, x-go-type: string, enum: [weekly, monthly, yearly] }
    ExpenseCategory:
      {
        type: string,
        x-go-type: string,
        enum: [rent, utilities, groceries, other],
      }
    SplitMode: { type: string, x-go-type: string, enum: [equal, custom] }
    ShoppingCategory:
      {
        type: string,
        x-go-type: string,
        enum: [groceries, cleaning, essentials, other],
      }
    ShoppingStatus:
      { type: string, x-go-type: string, enum: [pending, purchased] }
    EventType: { type: string, x-go-type: string, enum: [event, meeting] }
    Share:
      type: object
      x-go-type: domain.Share
      x-go-type-import: { path: hallway/backend/internal/domain }
      required: [userId, shareMinor]
      properties:
        userId: { $ref: '#/components/schemas/Uuid' }
        shareMinor:
          { type: integer, format: int64, minimum: 0, maximum: 1000000000000 }
    SplitWeight:
      type: object
      x-go-type: database.SplitWeight
      x-go-type-import: { path: hallway/backend/internal/database }
      required: [userId, weight]
      properties:
        userId: { $ref: '#/components/schemas/Uuid' }
        weight: { type: integer, minimum: 1, maximum: 10000 }
    User:
      type: object
      x-go-type: database.User
      x-go-type-import: { path: hallway/backend/internal/database }
      required: [id, displayName, email, avatarRef, createdAt, trialStartedAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        displayName:
          type: string
          description: Empty until the user has chosen one.
        email: { type: string, nullable: true }
        avatarRef: { type: string, format: uuid, nullable: true }
        createdAt: { $ref: '#/components/schemas/Instant' }
        trialStartedAt: { $ref: '#/components/schemas/Instant' }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    EmailInput:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    CodeInput:
      type: object
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/TypedCode' }
    EmailCodeInput:
      type: object
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { $ref: '#/components/schemas/TypedCode' }
    AppleNonce:
      type: object
      required: [nonce]
      properties:
        nonce: { type: string }
    AppleSignInInput:
      type: object
      required: [identityToken, nonce]
      properties:
        identityToken: { type: string, minLength: 1, maxLength: 8192 }
        nonce: { type: string, minLength: 1, maxLength: 128 }
        authorizationCode:
          {
            type: string,
            maxLength: 1024,
            x-go-type-skip-optional-pointer: true,
          }
        displayName:
          { type: string, maxLength: 40, x-go-type-skip-optional-pointer: true }
    ProfilePatch:
      type: object
      properties:
        displayName: { $ref: '#/components/schemas/Name' }
        avatarRef: { type: string, format: uuid, nullable: true }
    PushTokenInput:
      type: object
      required: [token, platform]
      properties:
        token: { type: string, minLength: 1, maxLength: 1024 }
        platform: { type: string, enum: [ios, android] }
    Entitlement:
      type: object
      required: [kind, expiresAt, source, productId]
      properties:
        kind: { $ref: '#/components/schemas/EntitlementKind' }
        expiresAt: { $ref: '#/components/schemas/Instant' }
        source: { type: string, enum: [trial, appStore, play, student] }
        productId: { type: string, nullable: true }
        willRenew:
          type: boolean
          description: >-
            Present for a subscription. False once it is cancelled, or set to renew as another kind.
    Membership:
      type: object
      required: [checkedAt, entitlements, coveredHomeId]
      properties:
        checkedAt:
          allOf: [{ $ref: '#/components/schemas/Instant' }]
          description: The server's time, for deciding which entitlements are active.
        entitlements:
          { type: array, items: { $ref: '#/components/schemas/Entitlement' } }
        coveredHomeId:
          type: string
          format: uuid
          nullable: true
          description: The home that the caller covers.
        lapsedHomeIds:
          type: array
          items: { $ref: '#/components/schemas/Uuid' }
          x-go-type-skip-optional-pointer: true
          description: >-
            The caller's homes whose payer has no active Whole Home entitlement. Absent if there
            is none.
    CoverageInput:
      type: object
      required: [homeId]
      properties:
        homeId: { $ref: '#/components/schemas/Uuid' }
    PurchaseInput:
      type: object
      required: [store, receipt]
      properties:
        store: { $ref: '#/components/schemas/Store' }
        receipt:
          type: string
          minLength: 1
          maxLength: 32768
          description: The signed App Store transaction, or the Play purchase token.
        homeId: { $ref: '#/components/schemas/Uuid' }
    AppStoreNotification:
      type: object
      required: [signedPayload]
      properties:
        signedPayload: { type: string, minLength: 1 }
    PhotoUpload:
      type: object
      required: [file]
      properties:
        homeId:
          allOf: [{ $ref: '#/components/schemas/Uuid' }]
          description: Absent for an avatar.
        file: { type: string, format: binary }
    Photo:
      type: object
      required: [ref]
      properties:
        ref: { $ref: '#/components/schemas/Uuid' }
    Home:
      type: object
      x-go-type: database.Home
      x-go-type-import: { path: hallway/backend/internal/database }
      required:
        [
          id,
          name,
          currency,
          timeZone,
          planType,
          coveredByUserId,
          inviteCode,
          defaultSplit,
          createdAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { $ref: '#/components/schemas/Name' }
        currency: { $ref: '#/components/schemas/Currency' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        planType: { $ref: '#/components/schemas/PlanType' }
        coveredByUserId: { type: string, format: uuid, nullable: true }
        inviteCode: { type: string }
        defaultSplit: { $ref: '#/components/schemas/DefaultSplit' }
        createdAt: { $ref: '#/components/schemas/Instant' }
    HomeList: { type: array, items: { $ref: '#/components/schemas/Home' } }
    HomeInput:
      type: object
      required: [id, name, currency, timeZone]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { $ref: '#/components/schemas/Name' }
        currency: { $ref: '#/components/schemas/Currency' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
    HomePatch:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        currency: { $ref: '#/components/schemas/Currency' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        planType: { $ref: '#/components/schemas/PlanType' }
        defaultSplit: { $ref: '#/components/schemas/DefaultSplit' }
    Member:
      type: object
      x-go-type: database.Member
      x-go-type-import: { path: hallway/backend/internal/database }
      required:
        [userId, displayName, avatarRef, role, joinedAt, rejoinedAt, leftAt]
      properties:
        userId: { $ref: '#/components/schemas/Uuid' }
        displayName:
          type: string
          description: Empty for a deleted account.
        avatarRef: { type: string, format: uuid, nullable: true }
        role: { $ref: '#/components/schemas/Role' }
        joinedAt:
          allOf: [{ $ref: '#/components/schemas/Instant' }]
          description: The first time; join order is by this, then `userId`.
        rejoinedAt:
          type: string
          format: date-time
          nullable: true
          description: The latest time that the member joined after having left.
        leftAt: { type: string, format: date-time, nullable: true }
    MemberPatch:
      type: object
      required: [role]
      properties:
        role: { $ref: '#/components/schemas/Role' }
    LeaveInput:
      type: object
      properties:
        settlements:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/SettlementInput' }
          x-go-type-skip-optional-pointer: true
          description: Each one involves the caller.
    Chore:
      type: object
      x-go-type: database.Chore
      x-go-type-import: { path: hallway/backend/internal/database }
      required:
        [
          id,
          title,
          notes,
          difficulty,
          dueAt,
          anchorDay,
          repeatRule,
          repeatInterval,
          assigneeId,
          rotation,
          rotationIndex,
          photoRequired,
          status,
          createdBy,
          createdAt,
          deletedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        title: { $ref: '#/components/schemas/Title' }
        notes: { $ref: '#/components/schemas/Notes' }
        difficulty: { $ref: '#/components/schemas/Difficulty' }
        dueAt: { $ref: '#/components/schemas/WallClock' }
        anchorDay:
          type: integer
          description: The day of the month that a monthly chore returns to.
        repeatRule: { $ref: '#/components/schemas/ChoreRepeatRule' }
        repeatInterval: { $ref: '#/components/schemas/RepeatInterval' }
        assigneeId: { type: string, format: uuid, nullable: true }
        rotation: { $ref: '#/components/schemas/Rotation' }
        rotationIndex: { $ref: '#/components/schemas/RotationIndex' }
        photoRequired: { type: boolean }
        status: { type: string, enum: [pending, completed] }
        createdBy: { $ref: '#/components/schemas/Uuid' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        deletedAt: { type: string, format: date-time, nullable: true }
    ChoreInput:
      type: object
      required: [id, title, difficulty, dueAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        title: { $ref: '#/components/schemas/Title' }
        notes:
          allOf: [{ $ref: '#/components/schemas/Notes' }]
          x-go-type-skip-optional-pointer: true
        difficulty: { $ref: '#/components/schemas/Difficulty' }
        dueAt: { $ref: '#/components/schemas/WallClock' }
        repeatRule:
          allOf: [{ $ref: '#/components/schemas/ChoreRepeatRule' }]
          x-go-type-skip-optional-pointer: true
          description: Defaults to none.
        repeatInterval:
          allOf: [{ $ref: '#/components/schemas/RepeatInterval' }]
          x-go-type-skip-optional-pointer: true
          description: Defaults to 1.
        assigneeId: { type: string, format: uuid, nullable: true }
        rotation:
          allOf: [{ $ref: '#/components/schemas/Rotation' }]
          x-go-type-skip-optional-pointer: true
        rotationIndex:
          allOf: [{ $ref: '#/components/schemas/RotationIndex' }]
          x-go-type-skip-optional-pointer: true
        photoRequired: { type: boolean, x-go-type-skip-optional-pointer: true }
    ChorePatch:
      type: object
      properties:
        title: { $ref: '#/components/schemas/Title' }
        notes: { $ref: '#/components/schemas/Notes' }
        difficulty: { $ref: '#/components/schemas/Difficulty' }
        dueAt: { $ref: '#/components/schemas/WallClock' }
        repeatRule: { $ref: '#/components/schemas/ChoreRepeatRule' }
        repeatInterval: { $ref: '#/components/schemas/RepeatInterval' }
        assigneeId: { type: string, format: uuid, nullable: true }
        rotation: { $ref: '#/components/schemas/Rotation' }
        rotationIndex: { $ref: '#/components/schemas/RotationIndex' }
        photoRequired: { type: boolean }
    ChoreSkipInput:
      type: object
      required: [dueAt, today]
      properties:
        dueAt: { $ref: '#/components/schemas/WallClock' }
        today: { $ref: '#/components/schemas/Date' }
    ChoreCompletion:
      type: object
      x-go-type: database.ChoreCompletion
      x-go-type-import: { path: hallway/backend/internal/database }
      required:
        [
          id,
          choreId,
          dueAt,
          doneBy,
          doneAt,
          difficulty,
          assigneeId,
          advanced,
          photoRef,
          photoPending,
          deletedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        choreId: { $ref: '#/components/schemas/Uuid' }
        dueAt: { $ref: '#/components/schemas/WallClock' }
        doneBy: { $ref: '#/components/schemas/Uuid' }
        doneAt: { $ref: '#/components/schemas/Instant' }
        difficulty: { $ref: '#/components/schemas/Difficulty' }
        assigneeId:
          type: string
          format: uuid
          nullable: true
          description: Whose turn the occurrence was.
        advanced:
          type: boolean
          description: >-
            Whether this is the earliest live completion of an occurrence that moved the chore
            on. A further completion copies `assigneeId` from the first.
        photoRef: { type: string, format: uuid, nullable: true }
        photoPending: { type: boolean }
        deletedAt: { type: string, format: date-time, nullable: true }
    ChoreCompletionInput:
      type: object
      required: [id, dueAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        dueAt: { $ref: '#/components/schemas/WallClock' }
        doneAt:
          allOf: [{ $ref: '#/components/schemas/Instant' }]
          description: Defaults to, and is capped at, the server's time.
        photoRef: { $ref: '#/components/schemas/Uuid' }
        photoPending: { type: boolean, x-go-type-skip-optional-pointer: true }
    CompletionPhotoInput:
      type: object
      required: [photoRef]
      properties:
        photoRef: { $ref: '#/components/schemas/Uuid' }
    Absence:
      type: object
      description: A range of dates, both ends included, in which a member is away.
      x-go-type: database.Absence
      x-go-type-import: { path: hallway/backend/internal/database }
      required:
        [id, userId, startDate, endDate, createdBy, createdAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        userId: { $ref: '#/components/schemas/Uuid' }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
        createdBy: { $ref: '#/components/schemas/Uuid' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        deletedAt: { type: string, format: date-time, nullable: true }
    AbsenceInput:
      type: object
      required: [id, userId, startDate, endDate]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        userId: { $ref: '#/components/schemas/Uuid' }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
    Expense:
      type: object
      x-go-type: database.Expense
      x-go-type-import: { path: hallway/backend/internal/database }
      required:
        [
          id,
          title,
          amountMinor,
          payerId,
          category,
          splitMode,
          shares,
          date,
          receiptRef,
          receiptPending,
          seriesId,
          createdBy,
          createdAt,
          updatedBy,
          updatedAt,
          deletedBy,
          deletedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        title: { $ref: '#/components/schemas/Title' }
        amountMinor: { $ref: '#/components/schemas/Amount' }
        payerId: { $ref: '#/components/schemas/Uuid' }
        category: { $ref: '#/components/schemas/ExpenseCategory' }
        splitMode: { $ref: '#/components/schemas/SplitMode' }
        shares: { $ref: '#/components/schemas/Shares' }
        date: { $ref: '#/components/schemas/Date' }
        receiptRef: { type: string, format: uuid, nullable: true }
        receiptPending: { type: boolean }
        seriesId: { type: string, format: uuid, nullable: true }
        createdBy: { $ref: '#/components/schemas/Uuid' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        updatedBy: { type: string, format: uuid, nullable: true }
        updatedAt: { type: string, format: date-time, nullable: true }
        deletedBy: { type: string, format: uuid, nullable: true }
        deletedAt: { type: string, format: date-time, nullable: true }
    ExpenseInput:
      type: object
      required:
        [id, title, amountMinor, payerId, category, splitMode, shares, date]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        title: { $ref: '#/components/schemas/Title' }
        amountMinor: { $ref: '#/components/schemas/Amount' }
        payerId: { $ref: '#/components/schemas/Uuid' }
        category: { $ref: '#/components/schemas/ExpenseCategory' }
        splitMode: { $ref: '#/components/schemas/SplitMode' }
        shares: { $ref: '#/components/schemas/Shares' }
        date: { $ref: '#/components/schemas/Date' }
        receiptRef: { $ref: '#/components/schemas/Uuid' }
        receiptPending: { type: boolean, x-go-type-skip-optional-pointer: true }
        repeatRule:
          allOf: [{ $ref: '#/components/schemas/ExpenseRepeatRule' }]
          x-go-type-skip-optional-pointer: true
          description: Defaults to none.
    ExpensePatch:
      type: object
      properties:
        title: { $ref: '#/components/schemas/Title' }
        amountMinor: { $ref: '#/components/schemas/Amount' }
        payerId: { $ref: '#/components/schemas/Uuid' }
        category: { $ref: '#/components/schemas/ExpenseCategory' }
        splitMode: { $ref: '#/components/schemas/SplitMode' }
        shares: { $ref: '#/components/schemas/Shares' }
        date: { $ref: '#/components/schemas/Date' }
        receiptRef: { type: string, format: uuid, nullable: true }
        receiptPending: { type: boolean }
        repeatRule: { $ref: '#/components/schemas/ExpenseRepeatRule' }
    ExpenseSeries:
      type: object
      description: The template from which the copies of a repeating expense are made.
      x-go-type: database.ExpenseSeries
      x-go-type-import: { path: hallway/backend/internal/database }
      required:
        [
          id,
          title,
          amountMinor,
          payerId,
          category,
          splitMode,
          shares,
          repeatRule,
          anchorDay,
          nextRunOn,
          status,
          createdBy,
          createdAt,
          deletedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        title: { $ref: '#/components/schemas/Title' }
        amountMinor: { $ref: '#/components/schemas/Amount' }
        payerId: { $ref: '#/components/schemas/Uuid' }
        category: { $ref: '#/components/schemas/ExpenseCategory' }
        splitMode: { $ref: '#/components/schemas/SplitMode' }
        shares: { $ref: '#/components/schemas/Shares' }
        repeatRule: { $ref: '#/components/schemas/SeriesRepeatRule' }
        anchorDay: { type: integer }
        nextRunOn: { $ref: '#/components/schemas/Date' }
        status: { type: string, enum: [active, paused] }
        createdBy: { $ref: '#/components/schemas/Uuid' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        deletedAt: { type: string, format: date-time, nullable: true }
    ExpenseSeriesPatch:
      type: object
      properties:
        title: { $ref: '#/components/schemas/Title' }
        amountMinor: { $ref: '#/components/schemas/Amount' }
        payerId: { $ref: '#/components/schemas/Uuid' }
        category: { $ref: '#/components/schemas/ExpenseCategory' }
        splitMode: { $ref: '#/components/schemas/SplitMode' }
        shares: { $ref: '#/components/schemas/Shares' }
        repeatRule: { $ref: '#/components/schemas/SeriesRepeatRule' }
        nextRunOn: { $ref: '#/components/schemas/Date' }
    Settlement:
      type: object
      x-go-type: database.Settlement
      x-go-type-import: { path: hallway/backend/internal/database }
      required:
        [
          id,
          fromUserId,
          toUserId,
          amountMinor,
          at,
          createdBy,
          createdAt,
          deletedBy,
          deletedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        fromUserId: { $ref: '#/components/schemas/Uuid' }
        toUserId: { $ref: '#/components/schemas/Uuid' }
        amountMinor: { $ref: '#/components/schemas/Amount' }
        at: { $ref: '#/components/schemas/Instant' }
        createdBy: { $ref: '#/components/schemas/Uuid' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        deletedBy: { type: string, format: uuid, nullable: true }
        deletedAt: { type: string, format: date-time, nullable: true }
    SettlementInput:
      type: object
      required: [id, fromUserId, toUserId, amountMinor]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        fromUserId: { $ref: '#/components/schemas/Uuid' }
        toUserId: { $ref: '#/components/schemas/Uuid' }
        amountMinor: { $ref: '#/components/schemas/Amount' }
        at:
          allOf: [{ $ref: '#/components/schemas/Instant' }]
          description: Defaults to, and is capped at, the server's time.
    ShoppingItem:
      type: object
      x-go-type: database.ShoppingItem
      x-go-type-import: { path: hallway/backend/internal/database }
      required:
        [
          id,
          name,
          quantity,
          category,
          urgent,
          status,
          addedBy,
          createdAt,
          purchaseId,
          purchasedBy,
          purchasedAt,
          deletedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { $ref: '#/components/schemas/ItemName' }
        quantity: { $ref: '#/components/schemas/Quantity' }
        category: { $ref: '#/components/schemas/ShoppingCategory' }
        urgent: { type: boolean }
        status: { $ref: '#/components/schemas/ShoppingStatus' }
        addedBy: { $ref: '#/components/schemas/Uuid' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        purchaseId: { type: string, format: uuid, nullable: true }
        purchasedBy: { type: string, format: uuid, nullable: true }
        purchasedAt: { type: string, format: date-time, nullable: true }
        deletedAt: { type: string, format: date-time, nullable: true }
    ShoppingItemInput:
      type: object
      required: [id, name]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { $ref: '#/components/schemas/ItemName' }
        quantity:
          allOf: [{ $ref: '#/components/schemas/Quantity' }]
          x-go-type-skip-optional-pointer: true
        category:
          allOf: [{ $ref: '#/components/schemas/ShoppingCategory' }]
          x-go-type-skip-optional-pointer: true
          description: Defaults to groceries.
        urgent: { type: boolean, x-go-type-skip-optional-pointer: true }
    ShoppingItemPatch:
      type: object
      properties:
        name: { $ref: '#/components/schemas/ItemName' }
        quantity: { $ref: '#/components/schemas/Quantity' }
        category: { $ref: '#/components/schemas/ShoppingCategory' }
        urgent: { type: boolean }
        status: { $ref: '#/components/schemas/ShoppingStatus' }
        purchaseId: { $ref: '#/components/schemas/Uuid' }
    Event:
      type: object
      x-go-type: database.Event
      x-go-type-import: { path: hallway/backend/internal/database }
      required:
        [
          id,
          title,
          startAt,
          endAt,
          allDay,
          type,
          location,
          notes,
          createdBy,
          createdAt,
          deletedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        title: { $ref: '#/components/schemas/Title' }
        startAt: { $ref: '#/components/schemas/WallClock' }
        endAt: { $ref: '#/components/schemas/WallClock' }
        allDay: { type: boolean }
        type: { $ref: '#/components/schemas/EventType' }
        location: { $ref: '#/components/schemas/Location' }
        notes: { $ref: '#/components/schemas/Notes' }
        createdBy: { $ref: '#/components/schemas/Uuid' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        deletedAt: { type: string, format: date-time, nullable: true }
    EventInput:
      type: object
      required: [id, title, startAt, endAt, allDay, type]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        title: { $ref: '#/components/schemas/Title' }
        startAt: { $ref: '#/components/schemas/WallClock' }
        endAt: { $ref: '#/components/schemas/WallClock' }
        allDay: { type: boolean }
        type: { $ref: '#/components/schemas/EventType' }
        location:
          allOf: [{ $ref: '#/components/schemas/Location' }]
          x-go-type-skip-optional-pointer: true
        notes:
          allOf: [{ $ref: '#/components/schemas/Notes' }]
          x-go-type-skip-optional-pointer: true
    EventPatch:
      type: object
      properties:
        title: { $ref: '#/components/schemas/Title' }
        startAt: { $ref: '#/components/schemas/WallClock' }
        endAt: { $ref: '#/components/schemas/WallClock' }
        allDay: { type: boolean }
        type: { $ref: '#/components/schemas/EventType' }
        location: { $ref: '#/components/schemas/Location' }
        notes: { $ref: '#/components/schemas/Notes' }
    Announcement:
      type: object
      x-go-type: database.Announcement
      x-go-type-import: { path: hallway/backend/internal/database }
      required: [id, authorId, body, pinned, createdAt, editedAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        authorId: { $ref: '#/components/schemas/Uuid' }
        body:
          type: string
          description: Empty once the author's account is deleted; such a row cannot be restored.
        pinned: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Instant' }
        editedAt: { type: string, format: date-time, nullable: true }
        deletedAt: { type: string, format: date-time, nullable: true }
    AnnouncementInput:
      type: object
      required: [id, body]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/AnnouncementBody' }
        pinned: { type: boolean, x-go-type-skip-optional-pointer: true }
    AnnouncementPatch:
      type: object
      properties:
        body: { $ref: '#/components/schemas/AnnouncementBody' }
        pinned: { type: boolean }
    Access:
      type: object
      x-go-type: database.Access
      x-go-type-import: { path: hallway/backend/internal/database }
      required: [expiresAt, source, checkedAt, coverageExpiresAt, willRenew]
      properties:
        expiresAt:
          allOf: [{ $ref: '#/components/schemas/Instant' }]
          description: >-
            The latest end among the sources that apply. The home is read-only from then on.
        source: { $ref: '#/components/schemas/EntitlementKind' }
        checkedAt:
          allOf: [{ $ref: '#/components/schemas/Instant' }]
          description: The server's time, for correcting the device's clock.
        coverageExpiresAt:
          type: string
          format: date-time
          nullable: true
          description: The end of the covering member's Whole Home entitlement.
        willRenew:
          type: boolean
          description: Whether an active subscription among the sources will renew.
    ChangeSet:
      type: object
      description: >-
        The rows changed after `fromVersion`, up to and including `toVersion`. A type without
        changes is absent. Only sync responses have `access`.
      x-go-type: database.ChangeSet
      x-go-type-import: { path: hallway/backend/internal/database }
      required: [epoch, fromVersion, toVersion, hasMore]
      properties:
        epoch: { $ref: '#/components/schemas/Uuid' }
        fromVersion: { type: integer, format: int64 }
        toVersion: { type: integer, format: int64 }
        hasMore: { type: boolean }
        access: { $ref: '#/components/schemas/Access' }
        home: { $ref: '#/components/schemas/Home' }
        members: { type: array, items: { $ref: '#/components/schemas/Member' } }
        chores: { type: array, items: { $ref: '#/components/schemas/Chore' } }
        choreCompletions:
          {
            type: array,
            items: { $ref: '#/components/schemas/ChoreCompletion' },
          }
        absences:
          { type: array, items: { $ref: '#/components/schemas/Absence' } }
        expenses:
          { type: array, items: { $ref: '#/components/schemas/Expense' } }
        expenseSeries:
          { type: array, items: { $ref: '#/components/schemas/ExpenseSeries' } }
        settlements:
          { type: array, items: { $ref: '#/components/schemas/Settlement' } }
        shoppingItems:
          { type: array, items: { $ref: '#/components/schemas/ShoppingItem' } }
        events: { type: array, items: { $ref: '#/components/schemas/Event' } }
        announcements:
          { type: array, items: { $ref: '#/components/schemas/Announcement' } }
    ImportUpload:
      type: object
      required: [file]
      properties:
        memberIds:
          type: string
          description: >-
            One comma-separated entry for each member column, in file order. An entry is a user
            id, or empty to create a former member. If absent, columns are matched to members by
            name.
        dateOrder: { type: string, enum: [dayFirst, monthFirst] }
        file:
          type: string
          format: binary
          description: At most 5 MiB, and 100,000 rows with each payer of a row counted as one.
    ImportColumn:
      type: object
      required: [name, userId, netMinor]
      properties:
        name: { type: string }
        userId:
          type: string
          format: uuid
          nullable: true
          description: The member that the column maps to; null for a new former member.
        netMinor:
          type: integer
          format: int64
          description: The change in balance that the import causes.
    ImportSkippedRow:
      type: object
      required: [line, description, currency, reason]
      properties:
        line: { type: integer }
        description: { type: string }
        currency: { type: string }
        reason:
          type: string
          description: >-
            `changedSinceImport` is a row that is similar to an imported row which the file no
            longer has, so importing it could count an amount twice.
          enum:
            - otherCurrency
            - noBalanceChange
            - zeroCost
            - unbalanced
            - changedSinceImport
    ImportReport:
      type: object
      required:
        - columns
        - expenseCount
        - settlementCount
        - duplicateCount
        - missingCount
        - skippedRows
      properties:
        columns:
          { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
        expenseCount: { type: integer }
        settlementCount: { type: integer }
        duplicateCount: { type: integer }
        missingCount:
          type: integer
          description: >-
            The rows of earlier imports to which no row of the file is equal or similar. It is 0
            for a file without duplicates.
        skippedRows:
          {
            type: array,
            items: { $ref: '#/components/schemas/ImportSkippedRow' },
          }
    CalendarFeed:
      type: object
      required: [url]
      properties:
        url: { type: string, nullable: true }
    AppleAssociation: { type: object, additionalProperties: true }
    AndroidAssociation:
      { type: array, items: { type: object, additionalProperties: true } }
