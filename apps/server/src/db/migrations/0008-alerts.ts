import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table alerts (
      id uuid primary key default gen_random_uuid(),
      facility_id uuid not null references facilities,
      unit_id uuid not null references units,
      patient_id uuid references patients,
      subject_id uuid not null,
      type text not null,
      priority text not null check (priority in ('low', 'medium', 'high', 'critical')),
      severity double precision not null,
      words text not null,
      record_id uuid references records,
      observed_at timestamptz not null,
      state text not null default 'open' check (state in ('open', 'acknowledged', 'escalated', 'resolved')),
      ack_by uuid references users,
      deadline timestamptz,
      reach text not null check (reach in ('nurse', 'charge', 'unit')),
      called_by uuid references users,
      notified_at timestamptz,
      notified_user_ids uuid[] not null default '{}',
      created_at timestamptz not null,
      acknowledged_at timestamptz,
      escalated_at timestamptz,
      resolved_at timestamptz,
      history jsonb not null default '[]',
      version integer not null default 0,
      check ((state = 'resolved') = (resolved_at is not null)),
      check (deadline is null or state in ('open', 'escalated'))
    );
    create unique index on alerts (subject_id, type) where resolved_at is null;
    create index on alerts (unit_id, resolved_at);
    create index on alerts (patient_id, resolved_at);
    create index on alerts (facility_id, created_at);
    create index on alerts (deadline) where deadline is not null;

    create table round_deadlines (
      patient_id uuid primary key references patients,
      due_at timestamptz not null,
      alert_at timestamptz not null
    );
    create index on round_deadlines (alert_at);

    create table push_gateways (
      facility_id uuid primary key references facilities,
      address text,
      sealed_credential text,
      last_sent_at timestamptz,
      last_failure text,
      version integer not null
    );

    create table push_devices (
      token text primary key,
      session_id uuid not null references sessions on delete cascade
    );
    create index on push_devices (session_id);

    create table pushes (
      id uuid primary key default gen_random_uuid(),
      session_id uuid not null references sessions on delete cascade,
      kind text not null,
      queued_at timestamptz not null,
      next_attempt_at timestamptz not null,
      unique (session_id, kind, queued_at)
    );
    create index on pushes (next_attempt_at);

    -- A row for each time that a task was charted, and one for the time that is waited for.
    create view care_tasks as
    with plan as not materialized (
      select * from records
      where not coalesce((correction ->> 'enteredInError')::boolean, false)
        and not exists (
          select from records newer where newer.original_id = records.original_id and newer.version > records.version)
    )
    select original_id as id, patient_id, body ->> 'title' as title, (body ->> 'dueAt')::timestamptz as due_at,
      body ->> 'state' as state, body ->> 'note' as note
    from plan
    where kind = 'task-outcome'
    union all
    select task.original_id, task.patient_id, task.body ->> 'title',
      greatest(first_due, date_bin(step, last_charted, first_due) + step), 'pending', null
    from plan task
    join stays on stays.id = task.stay_id and stays.discharged_at is null
    cross join lateral (
      select (task.body ->> 'dueAt')::timestamptz as first_due,
        (task.body ->> 'everyMinutes')::integer * interval '1 minute' as step,
        max((body ->> 'dueAt')::timestamptz) as last_charted,
        bool_or(kind = 'task-stop') as is_stopped
      from plan
      where patient_id = task.patient_id and kind in ('task-outcome', 'task-stop')
        and body ->> 'taskId' = task.original_id::text
    ) progress
    where task.kind = 'care-task' and is_stopped is not true and (last_charted is null or step is not null);
  `.execute(db);
}
