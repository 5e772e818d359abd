import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/healthz` }),
    }),
    getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
      query: () => ({ url: `/readyz` }),
    }),
    sendVerificationCode: build.mutation<
      SendVerificationCodeApiResponse,
      SendVerificationCodeApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/codes`,
        method: 'POST',
        body: queryArg.verificationCodeRequest,
      }),
    }),
    createAccount: build.mutation<CreateAccountApiResponse, CreateAccountApiArg>({
      query: (queryArg) => ({
        url: `/auth/accounts`,
        method: 'POST',
        body: queryArg.credentialsWithCode,
      }),
    }),
    resetPassword: build.mutation<ResetPasswordApiResponse, ResetPasswordApiArg>({
      query: (queryArg) => ({
        url: `/auth/password-reset`,
        method: 'POST',
        body: queryArg.credentialsWithCode,
      }),
    }),
    createAuthSession: build.mutation<CreateAuthSessionApiResponse, CreateAuthSessionApiArg>({
      query: (queryArg) => ({
        url: `/auth/session`,
        method: 'POST',
        body: queryArg.credentials,
      }),
    }),
    refreshAuthSession: build.mutation<RefreshAuthSessionApiResponse, RefreshAuthSessionApiArg>({
      query: (queryArg) => ({
        url: `/auth/refresh`,
        method: 'POST',
        body: queryArg.refreshTokenRequest,
      }),
    }),
    revokeAuthSession: build.mutation<RevokeAuthSessionApiResponse, RevokeAuthSessionApiArg>({
      query: (queryArg) => ({
        url: `/auth/sign-out`,
        method: 'POST',
        body: queryArg.refreshTokenRequest,
      }),
    }),
    getUser: build.query<GetUserApiResponse, GetUserApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateUser: build.mutation<UpdateUserApiResponse, UpdateUserApiArg>({
      query: (queryArg) => ({
        url: `/me`,
        method: 'PATCH',
        body: queryArg.userPatch,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    redeemPurchase: build.mutation<RedeemPurchaseApiResponse, RedeemPurchaseApiArg>({
      query: (queryArg) => ({
        url: `/purchases`,
        method: 'POST',
        body: queryArg.purchase,
      }),
    }),
    getToday: build.query<GetTodayApiResponse, GetTodayApiArg>({
      query: () => ({ url: `/today` }),
    }),
    mergePillarDay: build.mutation<MergePillarDayApiResponse, MergePillarDayApiArg>({
      query: (queryArg) => ({
        url: `/pillar-days/${queryArg.date}`,
        method: 'PUT',
        body: queryArg.pillarDayFlags,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    saveCheckIn: build.mutation<SaveCheckInApiResponse, SaveCheckInApiArg>({
      query: (queryArg) => ({
        url: `/checkins`,
        method: 'POST',
        body: queryArg.checkInInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listChanges: build.query<ListChangesApiResponse, ListChangesApiArg>({
      query: (queryArg) => ({
        url: `/sync`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    getCatalog: build.query<GetCatalogApiResponse, GetCatalogApiArg>({
      query: (queryArg) => ({
        url: `/catalog`,
        headers: {
          'If-None-Match': queryArg['If-None-Match'],
        },
      }),
    }),
    listWorkouts: build.query<ListWorkoutsApiResponse, ListWorkoutsApiArg>({
      query: (queryArg) => ({
        url: `/workouts`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    saveWorkout: build.mutation<SaveWorkoutApiResponse, SaveWorkoutApiArg>({
      query: (queryArg) => ({
        url: `/workouts`,
        method: 'POST',
        body: queryArg.workoutInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getWorkout: build.query<GetWorkoutApiResponse, GetWorkoutApiArg>({
      query: (queryArg) => ({ url: `/workouts/${queryArg.id}` }),
    }),
    deleteWorkout: build.mutation<DeleteWorkoutApiResponse, DeleteWorkoutApiArg>({
      query: (queryArg) => ({
        url: `/workouts/${queryArg.id}`,
        method: 'DELETE',
      }),
    }),
    saveWorkoutSets: build.mutation<SaveWorkoutSetsApiResponse, SaveWorkoutSetsApiArg>({
      query: (queryArg) => ({
        url: `/workouts/${queryArg.id}/sets`,
        method: 'POST',
        body: queryArg.workoutSetsInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listPersonalRecords: build.query<ListPersonalRecordsApiResponse, ListPersonalRecordsApiArg>({
      query: () => ({ url: `/personal-records` }),
    }),
    saveRoutine: build.mutation<SaveRoutineApiResponse, SaveRoutineApiArg>({
      query: (queryArg) => ({
        url: `/routines`,
        method: 'POST',
        body: queryArg.routineInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    deleteRoutine: build.mutation<DeleteRoutineApiResponse, DeleteRoutineApiArg>({
      query: (queryArg) => ({
        url: `/routines/${queryArg.id}`,
        method: 'DELETE',
      }),
    }),
    saveCustomExercise: build.mutation<SaveCustomExerciseApiResponse, SaveCustomExerciseApiArg>({
      query: (queryArg) => ({
        url: `/custom-exercises`,
        method: 'POST',
        body: queryArg.customExerciseInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    saveChallengeCompletion: build.mutation<
      SaveChallengeCompletionApiResponse,
      SaveChallengeCompletionApiArg
    >({
      query: (queryArg) => ({
        url: `/challenge-completions`,
        method: 'POST',
        body: queryArg.challengeCompletionInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listJournalEntries: build.query<ListJournalEntriesApiResponse, ListJournalEntriesApiArg>({
      query: (queryArg) => ({
        url: `/journal`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    saveJournalEntry: build.mutation<SaveJournalEntryApiResponse, SaveJournalEntryApiArg>({
      query: (queryArg) => ({
        url: `/journal`,
        method: 'POST',
        body: queryArg.journalEntryInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    deleteJournalEntry: build.mutation<DeleteJournalEntryApiResponse, DeleteJournalEntryApiArg>({
      query: (queryArg) => ({
        url: `/journal/${queryArg.id}`,
        method: 'DELETE',
      }),
    }),
    getAudioPlayback: build.query<GetAudioPlaybackApiResponse, GetAudioPlaybackApiArg>({
      query: (queryArg) => ({
        url: `/audio-sessions/${queryArg.audioSessionId}/playback`,
      }),
    }),
    saveSpiritPractice: build.mutation<SaveSpiritPracticeApiResponse, SaveSpiritPracticeApiArg>({
      query: (queryArg) => ({
        url: `/spirit-practices`,
        method: 'POST',
        body: queryArg.spiritPracticeInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getObject: build.query<GetObjectApiResponse, GetObjectApiArg>({
      query: (queryArg) => ({
        url: `/objects/${queryArg.token}/${queryArg.fileName}`,
      }),
    }),
    listPosts: build.query<ListPostsApiResponse, ListPostsApiArg>({
      query: (queryArg) => ({
        url: `/community/posts`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createPost: build.mutation<CreatePostApiResponse, CreatePostApiArg>({
      query: (queryArg) => ({
        url: `/community/posts`,
        method: 'POST',
        body: queryArg.postInput,
      }),
    }),
    getPost: build.query<GetPostApiResponse, GetPostApiArg>({
      query: (queryArg) => ({ url: `/community/posts/${queryArg.id}` }),
    }),
    deletePost: build.mutation<DeletePostApiResponse, DeletePostApiArg>({
      query: (queryArg) => ({
        url: `/community/posts/${queryArg.id}`,
        method: 'DELETE',
      }),
    }),
    uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
      query: (queryArg) => ({
        url: `/media`,
        method: 'POST',
        body: queryArg.mediaUpload,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listPhotos: build.query<ListPhotosApiResponse, ListPhotosApiArg>({
      query: (queryArg) => ({
        url: `/photos`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          pose: queryArg.pose,
        },
      }),
    }),
    savePhoto: build.mutation<SavePhotoApiResponse, SavePhotoApiArg>({
      query: (queryArg) => ({
        url: `/photos`,
        method: 'POST',
        body: queryArg.photoInput,
      }),
    }),
    getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
      query: (queryArg) => ({ url: `/photos/${queryArg.id}` }),
    }),
    deletePhoto: build.mutation<DeletePhotoApiResponse, DeletePhotoApiArg>({
      query: (queryArg) => ({
        url: `/photos/${queryArg.id}`,
        method: 'DELETE',
      }),
    }),
    saveBodyMetric: build.mutation<SaveBodyMetricApiResponse, SaveBodyMetricApiArg>({
      query: (queryArg) => ({
        url: `/body-metrics`,
        method: 'POST',
        body: queryArg.bodyMetricInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    deleteBodyMetric: build.mutation<DeleteBodyMetricApiResponse, DeleteBodyMetricApiArg>({
      query: (queryArg) => ({
        url: `/body-metrics/${queryArg.id}`,
        method: 'DELETE',
      }),
    }),
    saveHealthReadings: build.mutation<SaveHealthReadingsApiResponse, SaveHealthReadingsApiArg>({
      query: (queryArg) => ({
        url: `/health-readings`,
        method: 'POST',
        body: queryArg.healthBatch,
      }),
    }),
    listWearableLinks: build.query<ListWearableLinksApiResponse, ListWearableLinksApiArg>({
      query: () => ({ url: `/wearable-links` }),
    }),
    completeWearableAuthorization: build.mutation<
      CompleteWearableAuthorizationApiResponse,
      CompleteWearableAuthorizationApiArg
    >({
      query: (queryArg) => ({
        url: `/wearable-links/${queryArg.provider}`,
        method: 'PUT',
        body: queryArg.wearableAuthorizationResult,
      }),
    }),
    revokeWearableLink: build.mutation<RevokeWearableLinkApiResponse, RevokeWearableLinkApiArg>({
      query: (queryArg) => ({
        url: `/wearable-links/${queryArg.provider}`,
        method: 'DELETE',
      }),
    }),
    startWearableAuthorization: build.mutation<
      StartWearableAuthorizationApiResponse,
      StartWearableAuthorizationApiArg
    >({
      query: (queryArg) => ({
        url: `/wearable-links/${queryArg.provider}/authorization`,
        method: 'POST',
      }),
    }),
    syncWearableLink: build.mutation<SyncWearableLinkApiResponse, SyncWearableLinkApiArg>({
      query: (queryArg) => ({
        url: `/wearable-links/${queryArg.provider}/sync`,
        method: 'POST',
      }),
    }),
    likePost: build.mutation<LikePostApiResponse, LikePostApiArg>({
      query: (queryArg) => ({
        url: `/community/posts/${queryArg.id}/like`,
        method: 'PUT',
      }),
    }),
    unlikePost: build.mutation<UnlikePostApiResponse, UnlikePostApiArg>({
      query: (queryArg) => ({
        url: `/community/posts/${queryArg.id}/like`,
        method: 'DELETE',
      }),
    }),
    listComments: build.query<ListCommentsApiResponse, ListCommentsApiArg>({
      query: (queryArg) => ({
        url: `/community/posts/${queryArg.id}/comments`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createComment: build.mutation<CreateCommentApiResponse, CreateCommentApiArg>({
      query: (queryArg) => ({
        url: `/community/posts/${queryArg.id}/comments`,
        method: 'POST',
        body: queryArg.commentInput,
      }),
    }),
    deleteComment: build.mutation<DeleteCommentApiResponse, DeleteCommentApiArg>({
      query: (queryArg) => ({
        url: `/community/comments/${queryArg.id}`,
        method: 'DELETE',
      }),
    }),
    reportContent: build.mutation<ReportContentApiResponse, ReportContentApiArg>({
      query: (queryArg) => ({
        url: `/community/reports`,
        method: 'POST',
        body: queryArg.reportInput,
      }),
    }),
    listBlockedMembers: build.query<ListBlockedMembersApiResponse, ListBlockedMembersApiArg>({
      query: () => ({ url: `/community/blocks` }),
    }),
    blockMember: build.mutation<BlockMemberApiResponse, BlockMemberApiArg>({
      query: (queryArg) => ({
        url: `/community/blocks/${queryArg.id}`,
        method: 'PUT',
      }),
    }),
    unblockMember: build.mutation<UnblockMemberApiResponse, UnblockMemberApiArg>({
      query: (queryArg) => ({
        url: `/community/blocks/${queryArg.id}`,
        method: 'DELETE',
      }),
    }),
    listTeams: build.query<ListTeamsApiResponse, ListTeamsApiArg>({
      query: () => ({ url: `/teams` }),
    }),
    saveTeam: build.mutation<SaveTeamApiResponse, SaveTeamApiArg>({
      query: (queryArg) => ({
        url: `/teams`,
        method: 'POST',
        body: queryArg.teamInput,
      }),
    }),
    previewTeam: build.mutation<PreviewTeamApiResponse, PreviewTeamApiArg>({
      query: (queryArg) => ({
        url: `/teams/preview`,
        method: 'POST',
        body: queryArg.teamCodeInput,
      }),
    }),
    joinTeam: build.mutation<JoinTeamApiResponse, JoinTeamApiArg>({
      query: (queryArg) => ({
        url: `/teams/join`,
        method: 'POST',
        body: queryArg.teamCodeInput,
      }),
    }),
    getLeaderboard: build.query<GetLeaderboardApiResponse, GetLeaderboardApiArg>({
      query: (queryArg) => ({
        url: `/teams/${queryArg.id}/leaderboard`,
        params: {
          limit: queryArg.limit,
          offset: queryArg.offset,
        },
      }),
    }),
    replaceTeamCode: build.mutation<ReplaceTeamCodeApiResponse, ReplaceTeamCodeApiArg>({
      query: (queryArg) => ({
        url: `/teams/${queryArg.id}/code`,
        method: 'POST',
      }),
    }),
    removeTeamMember: build.mutation<RemoveTeamMemberApiResponse, RemoveTeamMemberApiArg>({
      query: (queryArg) => ({
        url: `/teams/${queryArg.id}/members/${queryArg.userId}`,
        method: 'DELETE',
      }),
    }),
    listBadges: build.query<ListBadgesApiResponse, ListBadgesApiArg>({
      query: () => ({ url: `/badges` }),
    }),
    listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
      query: (queryArg) => ({
        url: `/notifications`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getUnreadCount: build.query<GetUnreadCountApiResponse, GetUnreadCountApiArg>({
      query: () => ({ url: `/notifications/unread-count` }),
    }),
    markNotificationsRead: build.mutation<
      MarkNotificationsReadApiResponse,
      MarkNotificationsReadApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications/read`,
        method: 'POST',
        body: queryArg.notificationSelection,
      }),
    }),
    saveDeviceToken: build.mutation<SaveDeviceTokenApiResponse, SaveDeviceTokenApiArg>({
      query: (queryArg) => ({
        url: `/device-token`,
        method: 'PUT',
        body: queryArg.deviceToken,
      }),
    }),
    deleteDeviceToken: build.mutation<DeleteDeviceTokenApiResponse, DeleteDeviceTokenApiArg>({
      query: () => ({ url: `/device-token`, method: 'DELETE' }),
    }),
    openLiveConnection: build.query<OpenLiveConnectionApiResponse, OpenLiveConnectionApiArg>({
      query: () => ({ url: `/live` }),
    }),
    getCoaching: build.query<GetCoachingApiResponse, GetCoachingApiArg>({
      query: () => ({ url: `/coaching` }),
    }),
    listFormVideos: build.query<ListFormVideosApiResponse, ListFormVideosApiArg>({
      query: (queryArg) => ({
        url: `/form-videos`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createFormVideo: build.mutation<CreateFormVideoApiResponse, CreateFormVideoApiArg>({
      query: (queryArg) => ({
        url: `/form-videos`,
        method: 'POST',
        body: queryArg.formVideoInput,
      }),
    }),
    getFormVideo: build.query<GetFormVideoApiResponse, GetFormVideoApiArg>({
      query: (queryArg) => ({ url: `/form-videos/${queryArg.id}` }),
    }),
    deleteFormVideo: build.mutation<DeleteFormVideoApiResponse, DeleteFormVideoApiArg>({
      query: (queryArg) => ({
        url: `/form-videos/${queryArg.id}`,
        method: 'DELETE',
      }),
    }),
    getConcierge: build.query<GetConciergeApiResponse, GetConciergeApiArg>({
      query: () => ({ url: `/concierge` }),
    }),
    listChatMessages: build.query<ListChatMessagesApiResponse, ListChatMessagesApiArg>({
      query: (queryArg) => ({
        url: `/concierge/messages`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    sendChatMessage: build.mutation<SendChatMessageApiResponse, SendChatMessageApiArg>({
      query: (queryArg) => ({
        url: `/concierge/messages`,
        method: 'POST',
        body: queryArg.chatMessageInput,
      }),
    }),
    clearChatMessages: build.mutation<ClearChatMessagesApiResponse, ClearChatMessagesApiArg>({
      query: () => ({ url: `/concierge/messages`, method: 'DELETE' }),
    }),
    askCoach: build.mutation<AskCoachApiResponse, AskCoachApiArg>({
      query: (queryArg) => ({
        url: `/concierge/escalations`,
        method: 'POST',
        body: queryArg.escalationInput,
      }),
    }),
    getCoachDashboard: build.query<GetCoachDashboardApiResponse, GetCoachDashboardApiArg>({
      query: () => ({ url: `/coach/members` }),
    }),
    getCoachedMember: build.query<GetCoachedMemberApiResponse, GetCoachedMemberApiArg>({
      query: (queryArg) => ({ url: `/coach/members/${queryArg.id}` }),
    }),
    listCoachedWorkouts: build.query<ListCoachedWorkoutsApiResponse, ListCoachedWorkoutsApiArg>({
      query: (queryArg) => ({
        url: `/coach/members/${queryArg.id}/workouts`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getCoachedWorkout: build.query<GetCoachedWorkoutApiResponse, GetCoachedWorkoutApiArg>({
      query: (queryArg) => ({
        url: `/coach/members/${queryArg.id}/workouts/${queryArg.workoutId}`,
      }),
    }),
    assignRoutine: build.mutation<AssignRoutineApiResponse, AssignRoutineApiArg>({
      query: (queryArg) => ({
        url: `/coach/members/${queryArg.id}/routines`,
        method: 'POST',
        body: queryArg.routineAssignment,
      }),
    }),
    listPendingFormVideos: build.query<
      ListPendingFormVideosApiResponse,
      ListPendingFormVideosApiArg
    >({
      query: () => ({ url: `/coach/form-videos` }),
    }),
    getCoachedFormVideo: build.query<GetCoachedFormVideoApiResponse, GetCoachedFormVideoApiArg>({
      query: (queryArg) => ({ url: `/coach/form-videos/${queryArg.id}` }),
    }),
    saveFormFeedback: build.mutation<SaveFormFeedbackApiResponse, SaveFormFeedbackApiArg>({
      query: (queryArg) => ({
        url: `/coach/form-videos/${queryArg.id}/feedback`,
        method: 'PUT',
        body: queryArg.formFeedback,
      }),
    }),
    listEscalations: build.query<ListEscalationsApiResponse, ListEscalationsApiArg>({
      query: () => ({ url: `/coach/escalations` }),
    }),
    getEscalation: build.query<GetEscalationApiResponse, GetEscalationApiArg>({
      query: (queryArg) => ({ url: `/coach/escalations/${queryArg.id}` }),
    }),
    replyToEscalation: build.mutation<ReplyToEscalationApiResponse, ReplyToEscalationApiArg>({
      query: (queryArg) => ({
        url: `/coach/escalations/${queryArg.id}/replies`,
        method: 'POST',
        body: queryArg.chatMessageInput,
      }),
    }),
    resolveEscalation: build.mutation<ResolveEscalationApiResponse, ResolveEscalationApiArg>({
      query: (queryArg) => ({
        url: `/coach/escalations/${queryArg.id}/resolution`,
        method: 'PUT',
      }),
    }),
    listReportedContent: build.query<ListReportedContentApiResponse, ListReportedContentApiArg>({
      query: () => ({ url: `/coach/reports` }),
    }),
    moderateContent: build.mutation<ModerateContentApiResponse, ModerateContentApiArg>({
      query: (queryArg) => ({
        url: `/coach/reports/decisions`,
        method: 'POST',
        body: queryArg.moderationInput,
      }),
    }),
    changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
      query: (queryArg) => ({
        url: `/me/password`,
        method: 'PUT',
        body: queryArg.passwordChange,
      }),
    }),
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: (queryArg) => ({
        url: `/me/deletion`,
        method: 'POST',
        body: queryArg.passwordConfirmation,
      }),
    }),
    deleteRecoveryData: build.mutation<DeleteRecoveryDataApiResponse, DeleteRecoveryDataApiArg>({
      query: () => ({ url: `/recovery-data`, method: 'DELETE' }),
    }),
    exportRecords: build.query<ExportRecordsApiResponse, ExportRecordsApiArg>({
      query: () => ({ url: `/export` }),
    }),
    listImports: build.query<ListImportsApiResponse, ListImportsApiArg>({
      query: () => ({ url: `/imports` }),
    }),
    importWorkouts: build.mutation<ImportWorkoutsApiResponse, ImportWorkoutsApiArg>({
      query: (queryArg) => ({
        url: `/imports`,
        method: 'POST',
        body: queryArg.importUpload,
        params: {
          dryRun: queryArg.dryRun,
          weightUnit: queryArg.weightUnit,
          dateOrder: queryArg.dateOrder,
        },
      }),
    }),
    undoImport: build.mutation<UndoImportApiResponse, UndoImportApiArg>({
      query: (queryArg) => ({
        url: `/imports/${queryArg.id}`,
        method: 'DELETE',
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse = unknown;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse = unknown;
export type GetReadinessApiArg = void;
export type SendVerificationCodeApiResponse = unknown;
export type SendVerificationCodeApiArg = {
  verificationCodeRequest: VerificationCodeRequest;
};
export type CreateAccountApiResponse =
  /** status 200 The session's tokens and its user. */ AuthSession;
export type CreateAccountApiArg = {
  credentialsWithCode: CredentialsWithCode;
};
export type ResetPasswordApiResponse =
  /** status 200 The session's tokens and its user. */ AuthSession;
export type ResetPasswordApiArg = {
  credentialsWithCode: CredentialsWithCode;
};
export type CreateAuthSessionApiResponse =
  /** status 200 The session's tokens and its user. */ AuthSession;
export type CreateAuthSessionApiArg = {
  credentials: Credentials;
};
export type RefreshAuthSessionApiResponse =
  /** status 200 The session's tokens and its user. */ AuthSession;
export type RefreshAuthSessionApiArg = {
  refreshTokenRequest: RefreshTokenRequest;
};
export type RevokeAuthSessionApiResponse = unknown;
export type RevokeAuthSessionApiArg = {
  refreshTokenRequest: RefreshTokenRequest;
};
export type GetUserApiResponse = /** status 200 The signed-in user. */ User;
export type GetUserApiArg = void;
export type UpdateUserApiResponse = /** status 200 The signed-in user. */ User;
export type UpdateUserApiArg = {
  /** A request that repeats a key changes nothing. */
  'Idempotency-Key'?: string;
  userPatch: UserPatch;
};
export type RedeemPurchaseApiResponse = /** status 200 The signed-in user. */ User;
export type RedeemPurchaseApiArg = {
  purchase: Purchase;
};
export type GetTodayApiResponse = /** status 200 The member's current local day. */ Today;
export type GetTodayApiArg = void;
export type MergePillarDayApiResponse = /** status 200 The merged day. */ PillarDay;
export type MergePillarDayApiArg = {
  date: LocalDate;
  /** A request that repeats a key changes nothing. */
  'Idempotency-Key'?: string;
  pillarDayFlags: PillarDayFlags;
};
export type SaveCheckInApiResponse = /** status 200 The stored check-in. */ CheckIn;
export type SaveCheckInApiArg = {
  /** A request that repeats a key changes nothing. */
  'Idempotency-Key'?: string;
  checkInInput: CheckInInput;
};
export type ListChangesApiResponse = /** status 200 One page of changes. */ ChangePage;
export type ListChangesApiArg = {
  /** The `cursor` of the previous page. Omit it to start from the beginning. */
  cursor?: Revision;
};
export type GetCatalogApiResponse = /** status 200 The catalog. */ Catalog;
export type GetCatalogApiArg = {
  'If-None-Match'?: string;
};
export type ListWorkoutsApiResponse = /** status 200 One page of workouts. */ WorkoutPage;
export type ListWorkoutsApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type SaveWorkoutApiResponse = /** status 200 The workout with all of its sets. */ Workout;
export type SaveWorkoutApiArg = {
  /** A request that repeats a key changes nothing. */
  'Idempotency-Key'?: string;
  workoutInput: WorkoutInput;
};
export type GetWorkoutApiResponse = /** status 200 The workout with all of its sets. */ Workout;
export type GetWorkoutApiArg = {
  id: string;
};
export type DeleteWorkoutApiResponse = unknown;
export type DeleteWorkoutApiArg = {
  id: string;
};
export type SaveWorkoutSetsApiResponse =
  /** status 200 The workout with all of its sets. */ Workout;
export type SaveWorkoutSetsApiArg = {
  id: string;
  /** A request that repeats a key changes nothing. */
  'Idempotency-Key'?: string;
  workoutSetsInput: WorkoutSetsInput;
};
export type ListPersonalRecordsApiResponse =
  /** status 200 One record per exercise, newest first. */ PersonalRecord[];
export type ListPersonalRecordsApiArg = void;
export type SaveRoutineApiResponse = /** status 200 The stored routine. */ Routine;
export type SaveRoutineApiArg = {
  /** A request that repeats a key changes nothing. */
  'Idempotency-Key'?: string;
  routineInput: RoutineInput;
};
export type DeleteRoutineApiResponse = unknown;
export type DeleteRoutineApiArg = {
  id: string;
};
export type SaveCustomExerciseApiResponse = /** status 200 The stored exercise. */ CustomExercise;
export type SaveCustomExerciseApiArg = {
  /** A request that repeats a key changes nothing. */
  'Idempotency-Key'?: string;
  customExerciseInput: CustomExerciseInput;
};
export type SaveChallengeCompletionApiResponse =
  /** status 200 The stored completion. */ ChallengeCompletion;
export type SaveChallengeCompletionApiArg = {
  /** A request that repeats a key changes nothing. */
  'Idempotency-Key'?: string;
  challengeCompletionInput: ChallengeCompletionInput;
};
export type ListJournalEntriesApiResponse = /** status 200 One page of entries. */ JournalEntryPage;
export type ListJournalEntriesApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type SaveJournalEntryApiResponse =
  /** status 200 The stored entry or its copy. */ JournalEntry;
export type SaveJournalEntryApiArg = {
  /** A request that repeats a key changes nothing. */
  'Idempotency-Key'?: string;
  journalEntryInput: JournalEntryInput;
};
export type DeleteJournalEntryApiResponse = unknown;
export type DeleteJournalEntryApiArg = {
  id: string;
};
export type GetAudioPlaybackApiResponse = /** status 200 What a player needs. */ AudioPlayback;
export type GetAudioPlaybackApiArg = {
  audioSessionId: ContentId;
};
export type SaveSpiritPracticeApiResponse = /** status 200 The stored practice. */ SpiritPractice;
export type SaveSpiritPracticeApiArg = {
  /** A request that repeats a key changes nothing. */
  'Idempotency-Key'?: string;
  spiritPracticeInput: SpiritPracticeInput;
};
export type GetObjectApiResponse =
  /** status 200 The object, or with status 206 the requested range. */ Blob;
export type GetObjectApiArg = {
  token: string;
  /** Gives players the file extension. */
  fileName: string;
};
export type ListPostsApiResponse = /** status 200 One page of posts. */ PostPage;
export type ListPostsApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type CreatePostApiResponse = /** status 200 The published post. */ Post;
export type CreatePostApiArg = {
  postInput: PostInput;
};
export type GetPostApiResponse = /** status 200 The post. */ Post;
export type GetPostApiArg = {
  id: string;
};
export type DeletePostApiResponse = unknown;
export type DeletePostApiArg = {
  id: string;
};
export type UploadMediaApiResponse = /** status 200 The stored file. */ Media;
export type UploadMediaApiArg = {
  /** A request that repeats a key changes nothing. */
  'Idempotency-Key'?: string;
  mediaUpload: MediaUpload;
};
export type ListPhotosApiResponse = /** status 200 One page of photos. */ PhotoPage;
export type ListPhotosApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
  pose?: Pose;
};
export type SavePhotoApiResponse = /** status 200 The stored photo. */ Photo;
export type SavePhotoApiArg = {
  photoInput: PhotoInput;
};
export type GetPhotoApiResponse = /** status 200 The photo. */ Photo;
export type GetPhotoApiArg = {
  id: string;
};
export type DeletePhotoApiResponse = unknown;
export type DeletePhotoApiArg = {
  id: string;
};
export type SaveBodyMetricApiResponse = /** status 200 The stored measurement. */ BodyMetric;
export type SaveBodyMetricApiArg = {
  /** A request that repeats a key changes nothing. */
  'Idempotency-Key'?: string;
  bodyMetricInput: BodyMetricInput;
};
export type DeleteBodyMetricApiResponse = unknown;
export type DeleteBodyMetricApiArg = {
  id: string;
};
export type SaveHealthReadingsApiResponse =
  /** status 200 The batch is stored. `GET /sync` brings the days and workouts that it changed. */ HealthBatchResult;
export type SaveHealthReadingsApiArg = {
  healthBatch: HealthBatch;
};
export type ListWearableLinksApiResponse =
  /** status 200 The links. The list is empty on a server without a provider. */ WearableLinks;
export type ListWearableLinksApiArg = void;
export type CompleteWearableAuthorizationApiResponse =
  /** status 200 The connected link. */ WearableLink;
export type CompleteWearableAuthorizationApiArg = {
  /** The `provider` of a wearable link. */
  provider: string;
  wearableAuthorizationResult: WearableAuthorizationResult;
};
export type RevokeWearableLinkApiResponse = unknown;
export type RevokeWearableLinkApiArg = {
  /** The `provider` of a wearable link. */
  provider: string;
};
export type StartWearableAuthorizationApiResponse =
  /** status 200 Where to send the member. */ WearableAuthorization;
export type StartWearableAuthorizationApiArg = {
  /** The `provider` of a wearable link. */
  provider: string;
};
export type SyncWearableLinkApiResponse =
  /** status 200 The link after the attempt, also when the provider failed. */ WearableLink;
export type SyncWearableLinkApiArg = {
  /** The `provider` of a wearable link. */
  provider: string;
};
export type LikePostApiResponse = /** status 200 The post. */ Post;
export type LikePostApiArg = {
  id: string;
};
export type UnlikePostApiResponse = /** status 200 The post. */ Post;
export type UnlikePostApiArg = {
  id: string;
};
export type ListCommentsApiResponse = /** status 200 One page of comments. */ CommentPage;
export type ListCommentsApiArg = {
  id: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type CreateCommentApiResponse = /** status 200 The published comment. */ Comment;
export type CreateCommentApiArg = {
  id: string;
  commentInput: CommentInput;
};
export type DeleteCommentApiResponse = unknown;
export type DeleteCommentApiArg = {
  id: string;
};
export type ReportContentApiResponse = unknown;
export type ReportContentApiArg = {
  reportInput: ReportInput;
};
export type ListBlockedMembersApiResponse =
  /** status 200 The members whom the caller has blocked, by name. */ Authors;
export type ListBlockedMembersApiArg = void;
export type BlockMemberApiResponse = unknown;
export type BlockMemberApiArg = {
  id: string;
};
export type UnblockMemberApiResponse = unknown;
export type UnblockMemberApiArg = {
  id: string;
};
export type ListTeamsApiResponse =
  /** status 200 Running challenges, then upcoming, then finished; within each, the latest end first. */ Teams;
export type ListTeamsApiArg = void;
export type SaveTeamApiResponse = /** status 200 The challenge. */ Team;
export type SaveTeamApiArg = {
  teamInput: TeamInput;
};
export type PreviewTeamApiResponse = /** status 200 The challenge. */ Team;
export type PreviewTeamApiArg = {
  teamCodeInput: TeamCodeInput;
};
export type JoinTeamApiResponse = /** status 200 The challenge. */ Team;
export type JoinTeamApiArg = {
  teamCodeInput: TeamCodeInput;
};
export type GetLeaderboardApiResponse = /** status 200 One page of the ranking. */ Leaderboard;
export type GetLeaderboardApiArg = {
  id: string;
  limit?: number;
  /** The `nextOffset` of the previous page. */
  offset?: number;
};
export type ReplaceTeamCodeApiResponse = /** status 200 The challenge. */ Team;
export type ReplaceTeamCodeApiArg = {
  id: string;
};
export type RemoveTeamMemberApiResponse = unknown;
export type RemoveTeamMemberApiArg = {
  id: string;
  userId: string;
};
export type ListBadgesApiResponse = /** status 200 The badges. */ Badges;
export type ListBadgesApiArg = void;
export type ListNotificationsApiResponse =
  /** status 200 One page of notifications. */ NotificationPage;
export type ListNotificationsApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type GetUnreadCountApiResponse =
  /** status 200 The number of unread notifications. */ UnreadCount;
export type GetUnreadCountApiArg = void;
export type MarkNotificationsReadApiResponse =
  /** status 200 The number that remain unread. */ UnreadCount;
export type MarkNotificationsReadApiArg = {
  notificationSelection: NotificationSelection;
};
export type SaveDeviceTokenApiResponse = unknown;
export type SaveDeviceTokenApiArg = {
  deviceToken: DeviceToken;
};
export type DeleteDeviceTokenApiResponse = unknown;
export type DeleteDeviceTokenApiArg = void;
export type OpenLiveConnectionApiResponse = unknown;
export type OpenLiveConnectionApiArg = void;
export type GetCoachingApiResponse = /** status 200 The state of the assignment. */ Coaching;
export type GetCoachingApiArg = void;
export type ListFormVideosApiResponse = /** status 200 One page of videos. */ FormVideoPage;
export type ListFormVideosApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type CreateFormVideoApiResponse = /** status 200 The stored video. */ FormVideo;
export type CreateFormVideoApiArg = {
  formVideoInput: FormVideoInput;
};
export type GetFormVideoApiResponse = /** status 200 The video. */ FormVideo;
export type GetFormVideoApiArg = {
  id: string;
};
export type DeleteFormVideoApiResponse = unknown;
export type DeleteFormVideoApiArg = {
  id: string;
};
export type GetConciergeApiResponse = /** status 200 The state of the thread. */ Concierge;
export type GetConciergeApiArg = void;
export type ListChatMessagesApiResponse = /** status 200 One page of messages. */ ChatMessagePage;
export type ListChatMessagesApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type SendChatMessageApiResponse = /** status 200 The message and its reply. */ ChatExchange;
export type SendChatMessageApiArg = {
  chatMessageInput: ChatMessageInput;
};
export type ClearChatMessagesApiResponse = unknown;
export type ClearChatMessagesApiArg = void;
export type AskCoachApiResponse = /** status 200 The state of the thread. */ Concierge;
export type AskCoachApiArg = {
  escalationInput: EscalationInput;
};
export type GetCoachDashboardApiResponse = /** status 200 The dashboard. */ CoachDashboard;
export type GetCoachDashboardApiArg = void;
export type GetCoachedMemberApiResponse = /** status 200 The member. */ CoachedMemberDetail;
export type GetCoachedMemberApiArg = {
  id: string;
};
export type ListCoachedWorkoutsApiResponse = /** status 200 One page of workouts. */ WorkoutPage;
export type ListCoachedWorkoutsApiArg = {
  id: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type GetCoachedWorkoutApiResponse = /** status 200 The workout. */ CoachedWorkout;
export type GetCoachedWorkoutApiArg = {
  id: string;
  workoutId: string;
};
export type AssignRoutineApiResponse = /** status 200 The member's copy. */ Routine;
export type AssignRoutineApiArg = {
  id: string;
  routineAssignment: RoutineAssignment;
};
export type ListPendingFormVideosApiResponse = /** status 200 The queue. */ FormVideos;
export type ListPendingFormVideosApiArg = void;
export type GetCoachedFormVideoApiResponse = /** status 200 The video. */ FormVideo;
export type GetCoachedFormVideoApiArg = {
  id: string;
};
export type SaveFormFeedbackApiResponse = /** status 200 The reviewed video. */ FormVideo;
export type SaveFormFeedbackApiArg = {
  id: string;
  formFeedback: FormFeedback;
};
export type ListEscalationsApiResponse = /** status 200 The queue. */ Escalations;
export type ListEscalationsApiArg = void;
export type GetEscalationApiResponse = /** status 200 The escalation. */ Escalation;
export type GetEscalationApiArg = {
  id: string;
};
export type ReplyToEscalationApiResponse = /** status 200 The escalation. */ Escalation;
export type ReplyToEscalationApiArg = {
  id: string;
  chatMessageInput: ChatMessageInput;
};
export type ResolveEscalationApiResponse = unknown;
export type ResolveEscalationApiArg = {
  id: string;
};
export type ListReportedContentApiResponse = /** status 200 The queue. */ ReportedContents;
export type ListReportedContentApiArg = void;
export type ModerateContentApiResponse = unknown;
export type ModerateContentApiArg = {
  moderationInput: ModerationInput;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  passwordChange: PasswordChange;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  passwordConfirmation: PasswordConfirmation;
};
export type DeleteRecoveryDataApiResponse = unknown;
export type DeleteRecoveryDataApiArg = void;
export type ExportRecordsApiResponse =
  /** status 200 The file. Download it to disk, since it can be large. */ Export;
export type ExportRecordsApiArg = void;
export type ListImportsApiResponse = /** status 200 The imports. */ Imports;
export type ListImportsApiArg = void;
export type ImportWorkoutsApiResponse =
  /** status 200 What is new. `GET /sync` brings the workouts and custom exercises. */ ImportResult;
export type ImportWorkoutsApiArg = {
  dryRun?: boolean;
  weightUnit?: WeightUnit;
  dateOrder?: DateOrder;
  importUpload: ImportUpload;
};
export type UndoImportApiResponse = unknown;
export type UndoImportApiArg = {
  id: string;
};
export type ProblemCode =
  | 'invalidRequest'
  | 'invalidCredentials'
  | 'invalidCode'
  | 'unauthenticated'
  | 'accountDeleted'
  | 'forbidden'
  | 'tierRequired'
  | 'purchasesClosed'
  | 'notFound'
  | 'methodNotAllowed'
  | 'recordDeleted'
  | 'dateOutOfRange'
  | 'bodyTooLarge'
  | 'fileTooLarge'
  | 'unsupportedMediaType'
  | 'mediaTypeMismatch'
  | 'mediaCorrupt'
  | 'tooManyPixels'
  | 'videoTooLong'
  | 'authorizationFailed'
  | 'guidelinesNotAccepted'
  | 'roleRequired'
  | 'teamCodeNotFound'
  | 'challengeEnded'
  | 'endBeforeStart'
  | 'incorrectPassword'
  | 'unrecognizedFile'
  | 'unsupportedEncoding'
  | 'ambiguousDates'
  | 'weightUnitRequired'
  | 'rateLimited'
  | 'unavailable'
  | 'internal';
export type FieldError = {
  /** The dotted path of the field, such as `sets.0.reps`. */
  field: string;
  detail: string;
};
export type Problem = {
  title: string;
  status: number;
  code: ProblemCode;
  detail: string;
  errors?: FieldError[];
};
export type Email = string;
export type CodePurpose = 'signUp' | 'passwordReset';
export type VerificationCodeRequest = {
  email: Email;
  purpose: CodePurpose;
};
export type Role = 'member' | 'coach' | 'admin';
export type Tier = 'free' | 'aligned' | 'elite';
export type TimeZone = string;
export type TimeZoneChange = {
  timeZone: TimeZone;
  effectiveAt: string;
};
export type Goal = 'strength' | 'muscle' | 'endurance' | 'mobility' | 'calm' | 'consistency';
export type Goals = Goal[];
export type Experience = 'beginner' | 'intermediate' | 'advanced';
export type BodyPart =
  | 'neck'
  | 'shoulder'
  | 'chest'
  | 'upperBack'
  | 'lowerBack'
  | 'abdomen'
  | 'upperArm'
  | 'elbow'
  | 'wrist'
  | 'hip'
  | 'thigh'
  | 'hamstring'
  | 'knee'
  | 'calf'
  | 'ankle';
export type BodyParts = BodyPart[];
export type Equipment =
  | 'barbell'
  | 'rack'
  | 'bench'
  | 'dumbbell'
  | 'kettlebell'
  | 'cable'
  | 'machine'
  | 'pullUpBar'
  | 'dipBars'
  | 'band'
  | 'medicineBall'
  | 'box'
  | 'jumpRope'
  | 'foamRoller'
  | 'rower'
  | 'bike'
  | 'treadmill'
  | 'stairClimber'
  | 'sled'
  | 'battleRopes';
export type EquipmentList = Equipment[];
export type WeightUnit = 'kg' | 'lb';
export type Voice = 'coach' | 'guide';
export type Revision = number;
export type MaxHeartRate = number;
export type NotificationKind =
  | 'workoutMilestone'
  | 'programWeek'
  | 'personalRecord'
  | 'coachFeedback'
  | 'coachReply'
  | 'routineAssigned'
  | 'escalation';
export type MutedNotificationKinds = NotificationKind[];
export type User = {
  id: string;
  email: string;
  role: Role;
  tier: Tier;
  /** Empty until the member sets it. */
  displayName: string;
  /** The zone in force now. `UTC` until the member sets one. */
  timeZone: string;
  timeZoneChange?: TimeZoneChange;
  goals: Goals;
  experience: Experience;
  injuries: BodyParts;
  equipment: EquipmentList;
  weightUnit: WeightUnit;
  voice: Voice;
  isOnboarded: boolean;
  coachId?: string;
  createdAt: string;
  revision: Revision;
  maxHeartRate?: MaxHeartRate;
  /** Whether the coach sees recovery data, heart rate and the recovery bonus. It starts as true. */
  isWearableDataShared?: boolean;
  hasAcceptedGuidelines?: boolean;
  mutedNotificationKinds?: MutedNotificationKinds;
};
export type AuthSession = {
  accessToken: string;
  refreshToken: string;
  user: User;
};
export type Password = string;
export type CredentialsWithCode = {
  email: Email;
  password: Password;
  code: string;
};
export type Credentials = {
  email: Email;
  password: Password;
};
export type RefreshTokenRequest = {
  refreshToken: string;
};
export type UserPatch = {
  displayName?: string;
  timeZone?: TimeZone;
  /** When the device first reported `timeZone`. The default is now. */
  timeZoneObservedAt?: string;
  goals?: Goals;
  experience?: Experience;
  injuries?: BodyParts;
  equipment?: EquipmentList;
  weightUnit?: WeightUnit;
  voice?: Voice;
  isOnboarded?: boolean;
  maxHeartRate?: MaxHeartRate;
  isWearableDataShared?: boolean;
  hasAcceptedGuidelines?: boolean;
  mutedNotificationKinds?: MutedNotificationKinds;
};
export type Purchase = {
  receipt: string;
};
export type LocalDate = string;
export type PillarDay = {
  localDate: LocalDate;
  physicalDone: boolean;
  mentalDone: boolean;
  spiritDone: boolean;
  celebrated: boolean;
  score: number;
  /** The recovery reading that `score` includes. */
  recoveryPct?: number;
  revision: Revision;
};
export type Pillar = 'physical' | 'mental' | 'spirit';
export type Streak = {
  pillar: Pillar;
  /** The run that ends on `lastDate`, or 0 when `lastDate` is before yesterday. */
  current: number;
  best: number;
  lastDate?: LocalDate;
};
export type ContentId = string;
export type Quote = {
  id: ContentId;
  text: string;
};
export type CheckInKind = 'daily' | 'weekly';
export type Rating = number;
export type CheckInInput = {
  id: string;
  kind: CheckInKind;
  loggedAt: string;
  timeZone?: TimeZone;
  mood: Rating;
  energy: Rating;
  soreness: Rating;
  /** The daily note, of at most 280 characters, or the weekly reflection. */
  note?: string;
  intention?: string;
};
export type DatedRecord = {
  localDate: LocalDate;
  revision: Revision;
};
export type CheckIn = CheckInInput & DatedRecord;
export type RecoverySource = 'provider' | 'healthKit' | 'healthConnect';
export type HrvMethod = 'sdnn' | 'rmssd';
export type EnergyState = 'push' | 'steady' | 'recover';
export type EnergyReason =
  | 'highRecovery'
  | 'hrvAtBaseline'
  | 'moderateRecovery'
  | 'lowRecovery'
  | 'severalStrainSigns'
  | 'fewStrainSigns';
export type StrainSign = 'lowHrv' | 'shortSleep' | 'highRestingHr';
export type Energy = {
  state: EnergyState;
  reason: EnergyReason;
  strainSigns: StrainSign[];
  baselineHrvMs?: number;
  baselineRestingHr?: number;
};
export type RecoveryDay = {
  localDate: LocalDate;
  source?: RecoverySource;
  hrvMs?: number;
  hrvMethod?: HrvMethod;
  restingHr?: number;
  sleepMin?: number;
  recoveryPct?: number;
  energy?: Energy;
  revision: Revision;
};
export type Today = {
  localDate: LocalDate;
  pillarDay: PillarDay;
  /** The stored days of this week, Monday first. */
  week: PillarDay[];
  /** One per pillar. */
  streaks: Streak[];
  quote: Quote;
  checkIn?: CheckIn;
  recoveryDay?: RecoveryDay;
};
export type PillarDayFlags = {
  physicalDone?: boolean;
  mentalDone?: boolean;
  spiritDone?: boolean;
  celebrated?: boolean;
};
export type WorkoutSource = 'app' | 'watch' | 'import';
export type WorkoutStatus = 'planned' | 'active' | 'done';
export type MuscleGroup = 'chest' | 'back' | 'shoulders' | 'arms' | 'legs' | 'glutes' | 'core';
export type MuscleGroups = MuscleGroup[];
export type Mode = 'strength' | 'cardio' | 'mobility' | 'flex' | 'endurance';
export type Modes = Mode[];
export type ExerciseNotes = {
  [key: string]: string;
};
export type Reps = number;
export type DurationSec = number;
export type RestSec = number;
export type WorkoutSet = {
  id: string;
  exerciseId: ContentId;
  order: number;
  weightKg?: number;
  reps?: Reps;
  durationSec?: DurationSec;
  done: boolean;
  isWarmup: boolean;
  mode?: Mode;
  targetReps?: Reps;
  restSec?: RestSec;
};
export type WorkoutSets = WorkoutSet[];
export type RemovedSetIds = string[];
export type Bpm = number;
export type HeartRateSummary = {
  averageBpm: Bpm;
  maxBpm?: Bpm;
  /** The time in zones 1 to 5. A watch workout has none. */
  zoneDurationsSec?: number[];
};
export type Workout = {
  id: string;
  localDate: LocalDate;
  startedAt: string;
  endedAt?: string;
  timeZone: TimeZone;
  source: WorkoutSource;
  status: WorkoutStatus;
  muscles: MuscleGroups;
  modes: Modes;
  title?: string;
  exerciseNotes: ExerciseNotes;
  sets: WorkoutSets;
  removedSetIds: RemovedSetIds;
  revision: Revision;
  heartRate?: HeartRateSummary;
  /** Present when a watch also recorded this app or imported workout. */
  isWatchLinked?: boolean;
};
export type Prescription = {
  exerciseId: ContentId;
  mode: Mode;
  setCount: number;
  targetReps?: Reps;
  durationSec?: DurationSec;
  restSec: RestSec;
};
export type RoutineInput = {
  id: string;
  name: string;
  muscles: MuscleGroups;
  modes: Modes;
  prescriptions: Prescription[];
};
export type VersionedRecord = {
  revision: Revision;
};
export type Routine = RoutineInput &
  VersionedRecord & {
    /** The coach who assigned it. */
    coachName?: string;
  };
export type Muscle =
  | 'chest'
  | 'lats'
  | 'upperBack'
  | 'traps'
  | 'lowerBack'
  | 'frontDelts'
  | 'sideDelts'
  | 'rearDelts'
  | 'biceps'
  | 'triceps'
  | 'forearms'
  | 'quads'
  | 'hamstrings'
  | 'adductors'
  | 'hipFlexors'
  | 'calves'
  | 'glutes'
  | 'abs'
  | 'obliques';
export type Muscles = Muscle[];
export type ExerciseMode = 'strength' | 'cardio' | 'mobility' | 'flex';
export type MovementPattern =
  | 'horizontalPush'
  | 'inclinePush'
  | 'verticalPush'
  | 'dip'
  | 'horizontalPull'
  | 'verticalPull'
  | 'pullover'
  | 'squat'
  | 'hinge'
  | 'lunge'
  | 'bridge'
  | 'jump'
  | 'carry'
  | 'fly'
  | 'raise'
  | 'reverseFly'
  | 'shrug'
  | 'shoulderRotation'
  | 'elbowFlexion'
  | 'elbowExtension'
  | 'grip'
  | 'kneeExtension'
  | 'kneeFlexion'
  | 'hipExtension'
  | 'hipAbduction'
  | 'hipAdduction'
  | 'calfRaise'
  | 'trunkFlexion'
  | 'trunkExtension'
  | 'trunkRotation'
  | 'trunkStability'
  | 'locomotion'
  | 'conditioning'
  | 'mobility'
  | 'stretch';
export type LoadType = 'external' | 'bodyweight' | 'assisted' | 'timed';
export type CustomExerciseInput = {
  id: string;
  name: string;
  muscles: Muscles;
  mode: ExerciseMode;
  equipment: EquipmentList;
  loadsParts: BodyParts;
  movementPattern: MovementPattern;
  loadType: LoadType;
  isArchived: boolean;
};
export type CustomExercise = CustomExerciseInput & VersionedRecord;
export type ChallengeCompletionInput = {
  id: string;
  challengeId: ContentId;
  isGentle: boolean;
  completedAt: string;
  timeZone?: TimeZone;
};
export type ChallengeCompletion = ChallengeCompletionInput & DatedRecord;
export type JournalKind = 'journal' | 'gratitude' | 'mindset';
export type JournalEntryFields = {
  id: string;
  kind: JournalKind;
  createdAt: string;
  timeZone?: TimeZone;
  title?: string;
  /** A gratitude entry holds one line per item. */
  body: string;
  promptId?: ContentId;
};
export type JournalEntry = JournalEntryFields &
  DatedRecord & {
    /** The entry whose conflicting edit this copy holds. */
    copyOfId?: string;
  };
export type SpiritPracticeInput = {
  id: string;
  audioSessionId?: ContentId;
  startedAt: string;
  timeZone?: TimeZone;
  durationSec: DurationSec;
  playedSec: number;
};
export type SpiritPractice = SpiritPracticeInput & DatedRecord;
export type BodyMetricInput = {
  id: string;
  date: LocalDate;
  weightKg?: number;
  bodyFatPct?: number;
  waistCm?: number;
};
export type BodyMetric = BodyMetricInput & VersionedRecord;
export type ChangedRecords = {
  pillarDays: PillarDay[];
  checkIns: CheckIn[];
  workouts: Workout[];
  routines: Routine[];
  customExercises: CustomExercise[];
  challengeCompletions: ChallengeCompletion[];
  journalEntries: JournalEntry[];
  spiritPractices: SpiritPractice[];
  bodyMetrics: BodyMetric[];
  recoveryDays: RecoveryDay[];
};
export type Collection =
  | 'pillarDays'
  | 'checkIns'
  | 'workouts'
  | 'routines'
  | 'customExercises'
  | 'challengeCompletions'
  | 'journalEntries'
  | 'spiritPractices'
  | 'recoveryDays'
  | 'bodyMetrics';
export type Deletion = {
  collection: Collection;
  id: string;
  revision: Revision;
};
export type ChangePage = {
  cursor: Revision;
  hasMore: boolean;
  user: User;
  records: ChangedRecords;
  deletions: Deletion[];
  /** Changes when the database is restored from a backup, which invalidates every cursor. */
  epoch: string;
};
export type Exercise = {
  id: ContentId;
  name: string;
  muscles: Muscles;
  secondaryMuscles: Muscles;
  mode: ExerciseMode;
  equipment: EquipmentList;
  isolation: boolean;
  /** Minutes for one set, both sides and the rest after it included. */
  estMinutesPerSet: number;
  loadsParts: BodyParts;
  movementPattern: MovementPattern;
  difficulty: Experience;
  loadType: LoadType;
  /** Reps and seconds are per side. */
  isUnilateral: boolean;
  /** The usual length of one set. Present when `loadType` is `timed`. */
  durationSec?: number;
  /** The most reps to prescribe. Present for lifts that do not suit long sets. */
  maxReps?: number;
  cues: string[];
};
export type ChallengeVariant = {
  summary: string;
  steps: string[];
  durationSec: number;
  loadsParts: BodyParts;
  equipment: EquipmentList;
};
export type DailyChallenge = {
  id: ContentId;
  title: string;
  standard: ChallengeVariant;
  gentle: ChallengeVariant;
};
export type JournalPrompt = {
  id: ContentId;
  text: string;
};
export type MindsetTheme =
  'resilience' | 'confidence' | 'focus' | 'compassion' | 'values' | 'habits';
export type MindsetExercise = {
  id: ContentId;
  theme: MindsetTheme;
  title: string;
  introduction: string;
  prompt: string;
};
export type AudioKind = 'meditation' | 'breathwork' | 'reflection';
export type TimeOfDay = 'morning' | 'afternoon' | 'evening';
export type AudioSession = {
  id: ContentId;
  pillar: Pillar;
  kind: AudioKind;
  title: string;
  description: string;
  minutes: number;
  durationSec: number;
  timeOfDay: TimeOfDay;
  isFree: boolean;
  /** What a reflection invites the member to answer in writing. */
  closingQuestion?: string;
};
export type Feature =
  'fullLibrary' | 'wearables' | 'progressPhotos' | 'coaching' | 'formVideos' | 'concierge';
export type Entitlement = {
  feature: Feature;
  /** The tiers that include the feature, lowest first. */
  tiers: Tier[];
};
export type Catalog = {
  exercises: Exercise[];
  challenges: DailyChallenge[];
  quotes: Quote[];
  journalPrompts: JournalPrompt[];
  mindsetExercises: MindsetExercise[];
  audioSessions: AudioSession[];
  entitlements: Entitlement[];
  /** Where members reach the operator. Absent until the operator sets it. */
  contactEmail?: string;
};
export type WorkoutSummary = {
  id: string;
  localDate: LocalDate;
  startedAt: string;
  endedAt?: string;
  source: WorkoutSource;
  muscles: MuscleGroups;
  modes: Modes;
  title?: string;
};
export type WorkoutPage = {
  items: WorkoutSummary[];
  nextCursor?: string;
};
export type WorkoutInput = {
  id: string;
  startedAt: string;
  endedAt?: string;
  timeZone?: TimeZone;
  status: WorkoutStatus;
  muscles: MuscleGroups;
  modes: Modes;
  title?: string;
  exerciseNotes?: ExerciseNotes;
  sets?: WorkoutSets;
  removedSetIds?: RemovedSetIds;
  /** The sets that the member logged, and the done sets that they corrected, reopened or removed. When present, every other done set keeps its stored result, and is not removed. */
  editedSetIds?: string[];
  heartRate?: HeartRateSummary;
};
export type WorkoutSetsInput = {
  sets: WorkoutSets;
};
export type PersonalRecord = {
  exerciseId: ContentId;
  workoutId: string;
  date: LocalDate;
  weightKg?: number;
  reps: number;
  e1rmKg?: number;
};
export type JournalEntryPage = {
  items: JournalEntry[];
  nextCursor?: string;
};
export type JournalEntryInput = JournalEntryFields & {
  baseRevision?: Revision;
};
export type SignedUrl = string;
export type Caption = {
  startSec: number;
  endSec: number;
  text: string;
};
export type BreathAction = 'inhale' | 'holdFull' | 'exhale' | 'holdEmpty';
export type BreathPhase = {
  startSec: number;
  endSec: number;
  action: BreathAction;
  /** Counts from 1 across the whole title. */
  cycleNumber: number;
};
export type AudioTimeline = {
  durationSec: number;
  captions: Caption[];
  breathPhases: BreathPhase[];
};
export type AudioPlayback = {
  coachUrl: SignedUrl;
  guideUrl: SignedUrl;
  expiresAt: string;
  timeline: AudioTimeline;
};
export type Author = {
  id: string;
  displayName: string;
};
export type Image = {
  url: SignedUrl;
  thumbnailUrl: SignedUrl;
  expiresAt: string;
  width: number;
  height: number;
};
export type SharedWorkout = {
  localDate: LocalDate;
  title?: string;
  muscles: MuscleGroups;
  modes: Modes;
  durationSec?: number;
  exerciseCount: number;
  setCount: number;
  volumeKg: number;
  recordCount: number;
};
export type BadgeType =
  | 'workouts1'
  | 'workouts10'
  | 'workouts25'
  | 'workouts50'
  | 'workouts100'
  | 'programWeeks4'
  | 'programWeeks8'
  | 'programWeeks12'
  | 'programWeeks16'
  | 'records1'
  | 'records10'
  | 'records25'
  | 'records50'
  | 'physicalStreak7'
  | 'physicalStreak30'
  | 'physicalStreak100'
  | 'mentalStreak7'
  | 'mentalStreak30'
  | 'mentalStreak100'
  | 'spiritStreak7'
  | 'spiritStreak30'
  | 'spiritStreak100'
  | 'completeDays1'
  | 'completeDays7'
  | 'completeDays30'
  | 'completeDays100';
export type BadgeCategory =
  | 'workouts'
  | 'programWeeks'
  | 'records'
  | 'physicalStreak'
  | 'mentalStreak'
  | 'spiritStreak'
  | 'completeDays';
export type BadgeDefinition = {
  type: BadgeType;
  category: BadgeCategory;
  target: number;
  title: string;
  description: string;
};
export type Post = {
  id: string;
  author: Author;
  body: string;
  createdAt: string;
  likeCount: number;
  commentCount: number;
  isLiked: boolean;
  photo?: Image;
  workout?: SharedWorkout;
  badge?: BadgeDefinition;
};
export type PostPage = {
  items: Post[];
  nextCursor?: string;
};
export type StorageKey = string;
export type PostInput = {
  id: string;
  body: string;
  photoKey?: StorageKey;
  workoutId?: string;
  badgeType?: BadgeType;
};
export type Media = {
  storageKey: StorageKey;
  contentType: string;
  sizeBytes: number;
  width?: number;
  height?: number;
  durationSec?: number;
};
export type MediaPurpose = 'progressPhoto' | 'postPhoto' | 'formVideo';
export type MediaUpload = {
  purpose: MediaPurpose;
  file: Blob;
};
export type Pose = 'front' | 'side' | 'back';
export type PhotoInput = {
  id: string;
  takenOn: LocalDate;
  pose: Pose;
  storageKey: StorageKey;
};
export type Photo = PhotoInput & {
  image: Image;
};
export type PhotoPage = {
  items: Photo[];
  nextCursor?: string;
};
export type HealthBatchResult = {
  skippedCount: number;
};
export type HealthStore = 'healthKit' | 'healthConnect';
export type ExternalId = string;
export type HealthSampleKind = 'hrv' | 'restingHr' | 'sleep';
export type HealthSample = {
  id: ExternalId;
  kind: HealthSampleKind;
  startedAt: string;
  endedAt?: string;
  value?: number | null;
};
export type WatchWorkout = {
  id: ExternalId;
  startedAt: string;
  endedAt: string;
  /** Such as "Run". It is cut to 80 characters. */
  title?: string;
  mode?: Mode;
  averageBpm?: number | null;
  maxBpm?: number | null;
};
export type HealthBatch = {
  source: HealthStore;
  samples?: HealthSample[];
  deletedSampleIds?: ExternalId[];
  workouts?: WatchWorkout[];
};
export type WearableLinkStatus = 'connected' | 'revoked' | 'error';
export type WearableLink = {
  provider: string;
  name: string;
  status?: WearableLinkStatus;
  lastSyncAt?: string;
};
export type WearableLinks = WearableLink[];
export type WearableAuthorizationResult = {
  code: string;
  state: string;
};
export type WearableAuthorization = {
  authorizationUrl: string;
  redirectUrl: string;
};
export type Comment = {
  id: string;
  postId: string;
  author: Author;
  body: string;
  createdAt: string;
};
export type CommentPage = {
  items: Comment[];
  nextCursor?: string;
};
export type CommentInput = {
  id: string;
  body: string;
};
export type ContentKind = 'post' | 'comment' | 'conciergeReply';
export type ReportReason = 'spam' | 'harassment' | 'harmfulAdvice' | 'inappropriate' | 'other';
export type ReportInput = {
  kind: ContentKind;
  contentId: string;
  reason: ReportReason;
};
export type Authors = Author[];
export type TeamMetric = 'workouts' | 'alignment';
export type TeamInput = {
  id: string;
  name: string;
  metric: TeamMetric;
  startDate: LocalDate;
  endDate: LocalDate;
};
export type TeamStatus = 'running' | 'upcoming' | 'finished';
export type Team = TeamInput & {
  status: TeamStatus;
  memberCount: number;
  isMember: boolean;
  /** An admin who leaves still administers the challenge. */
  isAdmin: boolean;
  adminName?: string;
  /** Present for the admin only. */
  code?: string;
};
export type Teams = Team[];
export type TeamCodeInput = {
  /** Six characters. Letter case, spaces and hyphens are ignored. */
  code: string;
};
export type LeaderboardRow = {
  rank: number;
  member: Author;
  total: number;
};
export type Leaderboard = {
  team: Team;
  rows: LeaderboardRow[];
  ownRow?: LeaderboardRow;
  nextOffset?: number;
};
export type Badge = BadgeDefinition & {
  /** From 0 to `target`. A locked streak badge shows the current streak. */
  progress: number;
  /** Absent while the badge is locked. */
  earnedAt?: string;
  /** The workout that earned it, unless that was deleted. */
  workoutId?: string;
};
export type Badges = Badge[];
export type NotificationTargetType =
  'workout' | 'badge' | 'formVideo' | 'chatMessage' | 'routine' | 'escalation';
export type NotificationTarget = {
  type: NotificationTargetType;
  id: string;
};
export type Notification = {
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  target: NotificationTarget;
  isRead: boolean;
  createdAt: string;
};
export type NotificationPage = {
  items: Notification[];
  nextCursor?: string;
};
export type UnreadCount = {
  unreadCount: number;
};
export type NotificationSelection = {
  ids?: string[];
};
export type DevicePlatform = 'ios' | 'android';
export type DeviceToken = {
  token: string;
  platform: DevicePlatform;
};
export type LiveEventType =
  'ready' | 'notifications' | 'badges' | 'team' | 'coaching' | 'concierge' | 'dashboard';
export type LiveEvent = {
  type: LiveEventType;
  teamId?: string;
};
export type CoachingStatus = 'locked' | 'waiting' | 'assigned';
export type Coaching = {
  status: CoachingStatus;
  coach?: Author;
};
export type FormVideoStatus = 'pending' | 'reviewed';
export type FormVideo = {
  id: string;
  member: Author;
  exerciseId: ContentId;
  /** Empty for a custom exercise that has not synced yet. */
  exerciseName: string;
  question?: string;
  status: FormVideoStatus;
  url: SignedUrl;
  expiresAt: string;
  durationSec: number;
  createdAt: string;
  feedback?: string;
  reviewedAt?: string;
  /** Absent once the reviewer's account is deleted. */
  reviewerName?: string;
};
export type FormVideos = FormVideo[];
export type FormVideoPage = {
  items: FormVideos;
  nextCursor?: string;
};
export type FormVideoInput = {
  id: string;
  exerciseId: ContentId;
  storageKey: StorageKey;
  question?: string;
};
export type Concierge = {
  /** Whether the operator has configured a model. Each reply names its own `responder`. */
  hasModel: boolean;
  /** Whether the member has an open escalation. */
  isEscalated: boolean;
  coach?: Author;
  suggestedQuestions: string[];
};
export type ChatRole = 'user' | 'assistant' | 'coach';
export type Responder = 'model' | 'builtIn' | 'safety';
export type ChatActionType =
  | 'openToday'
  | 'openPhysical'
  | 'openMental'
  | 'openSpirit'
  | 'openInsights'
  | 'openWearables'
  | 'openFormVideos'
  | 'openWorkout'
  | 'openExercise'
  | 'openAudioSession'
  | 'askCoach';
export type ChatAction = {
  type: ChatActionType;
  label: string;
  targetId?: string;
};
export type ChatMessage = {
  id: string;
  role: ChatRole;
  text: string;
  responder?: Responder;
  /** The author of a `coach` message, unless that account is deleted. */
  coachName?: string;
  actions: ChatAction[];
  /** Whether the open escalation shares it with the coach. */
  escalated: boolean;
  /** Whether the member has reported it, as a `conciergeReply`. */
  isReported: boolean;
  createdAt: string;
};
export type ChatMessagePage = {
  items: ChatMessage[];
  nextCursor?: string;
};
export type ChatExchange = {
  message: ChatMessage;
  reply: ChatMessage;
};
export type ChatMessageInput = {
  id: string;
  text: string;
};
export type EscalationInput = {
  id: string;
  messageId?: string;
  note?: string;
};
export type MemberNeed = 'escalation' | 'video' | 'pain' | 'inactive' | 'none';
export type EscalationReason = 'memberRequest' | 'modelAlert' | 'safety';
export type HrvReading = {
  localDate: LocalDate;
  hrvMs: number;
  baselineHrvMs?: number;
};
export type CoachedMember = {
  id: string;
  displayName: string;
  need: MemberNeed;
  escalationId?: string;
  escalationReason?: EscalationReason;
  pendingVideoCount: number;
  hasRecentPain: boolean;
  /** Days since the last done pillar, or since sign-up. */
  inactiveDayCount: number;
  isWearableDataShared: boolean;
  today: PillarDay;
  /** The mean score of the 7 days before the member's today. */
  weekScore: number;
  lastHrv?: HrvReading;
};
export type CoachDashboard = {
  /** Safety escalations first, then by `need`, the longest inactive and name. Search them on the phone. */
  members: CoachedMember[];
  escalationCount: number;
  pendingVideoCount: number;
  reportCount: number;
};
export type CheckInRatings = {
  localDate: LocalDate;
  mood: Rating;
  energy: Rating;
  soreness: Rating;
};
export type CoachedMemberDetail = {
  member: CoachedMember;
  goals: Goals;
  experience: Experience;
  injuries: BodyParts;
  equipment: EquipmentList;
  weightUnit: WeightUnit;
  streaks: Streak[];
  pillarDays: PillarDay[];
  recoveryDays: RecoveryDay[];
  checkIns: CheckInRatings[];
  bodyMetrics: BodyMetric[];
  personalRecords: PersonalRecord[];
  customExercises: CustomExercise[];
  assignedRoutines: Routine[];
  formVideos: FormVideos;
};
export type CoachedWorkout = {
  workout: Workout;
  customExercises: CustomExercise[];
};
export type RoutineAssignment = {
  id: string;
  routineId: string;
};
export type FormFeedback = {
  feedback: string;
};
export type Escalation = {
  id: string;
  member: Author;
  reason: EscalationReason;
  createdAt: string;
  /** The shared messages and the coach's replies, oldest first. */
  messages: ChatMessage[];
};
export type Escalations = Escalation[];
export type ReportedContent = {
  kind: ContentKind;
  contentId: string;
  member: Author;
  text: string;
  photo?: Image;
  /** From 3, a post or comment is hidden from everyone. */
  reportCount: number;
  reasons: ReportReason[];
  reportedAt: string;
};
export type ReportedContents = ReportedContent[];
export type ModerationDecision = 'restore' | 'remove';
export type ModerationInput = {
  kind: ContentKind;
  contentId: string;
  decision: ModerationDecision;
};
export type PasswordChange = {
  currentPassword: Password;
  newPassword: Password;
};
export type PasswordConfirmation = {
  password: Password;
};
export type Export = {
  formatVersion: number;
  exportedAt: string;
};
export type ImportFormat = 'strong' | 'hevy' | 'fitNotes';
export type Import = {
  id: string;
  format: ImportFormat;
  workoutCount: number;
  setCount: number;
  firstDate: LocalDate;
  lastDate: LocalDate;
  createdAt: string;
};
export type Imports = Import[];
export type SkipReason =
  | 'malformedRow'
  | 'invalidDate'
  | 'futureDate'
  | 'missingExercise'
  | 'unknownSetType'
  | 'invalidWeight'
  | 'invalidReps'
  | 'invalidDuration'
  | 'ambiguousNumber'
  | 'noRepsOrDuration'
  | 'tooManySets';
export type SkippedRow = {
  /** The line of the file on which the row starts, counted from 1. */
  lineNumber: number;
  reason: SkipReason;
  /** The start of the cell at fault. */
  value?: string;
};
export type ImportResult = {
  /** The import to undo. Absent in a dry run, and when nothing is new. */
  id?: string;
  format: ImportFormat;
  workoutCount: number;
  setCount: number;
  /** The workouts that an earlier import added. */
  duplicateWorkoutCount: number;
  firstDate?: LocalDate;
  lastDate?: LocalDate;
  /** Whether the file has weights without a unit, whatever `weightUnit` was sent. */
  needsWeightUnit: boolean;
  /** The names that become new custom exercises, in alphabetical order. */
  unmatchedExercises: string[];
  skippedRows: SkippedRow[];
};
export type DateOrder = 'dayFirst' | 'monthFirst';
export type ImportUpload = {
  file: Blob;
};
