CREATE TABLE teams (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    code text NOT NULL UNIQUE,
    -- A challenge goes on after its admin's account is deleted.
    admin_id uuid REFERENCES users ON DELETE SET NULL,
    metric text NOT NULL CHECK (metric IN ('workouts', 'alignment')),
    start_date date NOT NULL,
    end_date date NOT NULL CHECK (end_date >= start_date)
);
CREATE INDEX teams_by_admin ON teams (admin_id);

CREATE TABLE team_members (
    team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (team_id, user_id)
);
CREATE INDEX team_members_by_user ON team_members (user_id);
