version: '2'
sql:
  - engine: postgresql
    schema: migrations
    queries: internal/postgres/queries
    gen:
      go:
        package: db
        out: internal/postgres/db
        sql_package: pgx/v5
        emit_empty_slices: true
        emit_exported_queries: true
        emit_pointers_for_null_types: true
        omit_unused_structs: true
        overrides:
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - db_type: uuid
            nullable: true
            go_type: { import: github.com/google/uuid, type: UUID, pointer: true }
          - { db_type: timestamptz, go_type: time.Time }
          - db_type: timestamptz
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - { db_type: date, go_type: tercet/internal/calendar.Date }
          - db_type: date
            nullable: true
            go_type: { import: tercet/internal/calendar, type: Date, pointer: true }
          - { db_type: pg_catalog.int4, go_type: int }
          - { db_type: pg_catalog.int4, nullable: true, go_type: { type: int, pointer: true } }
          - { column: workouts.exercise_notes, go_type: tercet/internal/api.ExerciseNotes }
          - column: routines.prescriptions
            go_type: { import: tercet/internal/api, type: Prescription, slice: true }
          - column: workouts.heart_rate
            go_type: { import: tercet/internal/api, type: HeartRateSummary, pointer: true }
          - column: recovery_days.energy
            go_type: { import: tercet/internal/api, type: Energy, pointer: true }
          - column: posts.workout
            go_type: { import: tercet/internal/api, type: SharedWorkout, pointer: true }
          - column: post_details.workout
            go_type: { import: tercet/internal/api, type: SharedWorkout, pointer: true }
          - column: chat_messages.actions
            go_type: { import: tercet/internal/api, type: ChatAction, slice: true }
          - column: chat_message_details.actions
            go_type: { import: tercet/internal/api, type: ChatAction, slice: true }
