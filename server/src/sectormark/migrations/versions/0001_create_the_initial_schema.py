"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None

SEARCH_COLUMNS_BY_TABLE = {
    "forms": ["search_text", "restricted_search_text"],
    "markings": ["search_text"],
    "messages": ["search_text"],
    "tracks": ["search_text"],
    "waypoints": ["search_text"],
}


def upgrade() -> None:
    create_tables()
    create_filter_indexes()
    create_search_indexes()


def create_filter_indexes() -> None:
    for table_name in (
        "annotations",
        "forms",
        "markings",
        "messages",
        "photos",
        "tracks",
        "waypoints",
    ):
        op.create_index(f"ix_{table_name}_author_id", table_name, ["author_id"])
    op.create_index("ix_photos_owner_type", "photos", ["owner_type"])
    op.create_index("ix_waypoints_icon_id", "waypoints", ["icon_id"])
    op.create_index(
        "ix_forms_triage_category", "forms", [sa.text("(shared_values ->> 'triageCategory')")]
    )


def create_search_indexes() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    for table_name, columns in SEARCH_COLUMNS_BY_TABLE.items():
        op.create_index(
            f"ix_{table_name}_search",
            table_name,
            columns,
            postgresql_using="gin",
            postgresql_ops=dict.fromkeys(columns, "gin_trgm_ops"),
            postgresql_where=sa.text("is_search_indexed"),
        )
        op.create_index(
            f"ix_{table_name}_search_pending",
            table_name,
            ["incident_id"],
            postgresql_where=sa.text("NOT is_search_indexed"),
        )


def create_tables() -> None:
    op.create_table(
        "addresses",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_addresses")),
    )
    op.create_index(
        "ix_addresses_point",
        "addresses",
        [sa.literal_column("point(lon, lat)")],
        unique=False,
        postgresql_using="gist",
    )
    op.create_table(
        "attempt_counters",
        sa.Column("key", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_attempt_counters")),
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column(
            "owner_type",
            sa.Enum(
                "form",
                "waypoint",
                "track",
                "marking",
                "message",
                "annotation",
                name="recordtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("incident_id", sa.Uuid(), nullable=False),
        sa.Column("list_index", sa.Integer(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=True),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", "team_id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_file_id"), "photos", ["file_id"], unique=False)
    op.create_index(
        op.f("ix_photos_incident_id_taken_at_id"),
        "photos",
        ["incident_id", "taken_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_photos_owner_id"), "photos", ["owner_id"], unique=False)
    op.create_table(
        "record_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column(
            "record_type",
            sa.Enum(
                "form",
                "waypoint",
                "track",
                "marking",
                "message",
                "annotation",
                name="recordtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("incident_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("content_hash", sa.LargeBinary(), nullable=True),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", "team_id", name=op.f("pk_record_versions")),
    )
    op.create_index(
        op.f("ix_record_versions_incident_id_change_sequence"),
        "record_versions",
        ["incident_id", "change_sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_record_versions_team_id_change_sequence"),
        "record_versions",
        ["team_id", "change_sequence"],
        unique=True,
    )
    op.create_table(
        "teams",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("current_incident_id", sa.Uuid(), nullable=False),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column("database_epoch", sa.Uuid(), nullable=False),
        sa.Column(
            "last_message_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_teams")),
        sa.UniqueConstraint("code", name=op.f("uq_teams_code")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "incidents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("is_exercise", sa.Boolean(), nullable=False),
        sa.Column(
            "started_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_incidents_team_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_incidents")),
    )
    op.create_index(op.f("ix_incidents_team_id"), "incidents", ["team_id"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "approved",
                "declined",
                "removed",
                name="membershipstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "role",
            sa.Enum("member", "teamAdmin", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("decline_reason", sa.Text(), nullable=True),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("admin_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decided_by", sa.Uuid(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["decided_by"], ["users.id"], name=op.f("fk_memberships_decided_by")
        ),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_memberships_team_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint("user_id", "team_id", name=op.f("uq_memberships_user_id_team_id")),
    )
    op.create_index(op.f("ix_memberships_team_id"), "memberships", ["team_id"], unique=False)
    op.create_table(
        "password_reset_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_password_reset_codes_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_password_reset_codes")),
    )
    op.create_table(
        "annotations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("target_record_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "resolved",
                "duplicate",
                "void",
                "active",
                name="annotationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("incident_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revised_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("flags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("device_clock_offset_seconds", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_annotations_author_id")),
        sa.ForeignKeyConstraint(
            ["incident_id"], ["incidents.id"], name=op.f("fk_annotations_incident_id")
        ),
        sa.PrimaryKeyConstraint("id", "team_id", name=op.f("pk_annotations")),
    )
    op.create_index(
        op.f("ix_annotations_target_record_id"), "annotations", ["target_record_id"], unique=False
    )
    op.create_table(
        "forms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Text(), nullable=False),
        sa.Column("template_version", sa.Integer(), nullable=False),
        sa.Column("shared_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "restricted_values",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("violations", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("is_search_indexed", sa.Boolean(), nullable=False),
        sa.Column("restricted_search_text", sa.Text(), nullable=True),
        sa.Column("worksite_sort_key", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lon", sa.Double(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("incident_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revised_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("flags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("device_clock_offset_seconds", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_forms_author_id")),
        sa.ForeignKeyConstraint(
            ["incident_id"], ["incidents.id"], name=op.f("fk_forms_incident_id")
        ),
        sa.PrimaryKeyConstraint("id", "team_id", name=op.f("pk_forms")),
        postgresql_with={"toast_tuple_target": 4080},
    )
    op.create_index(
        "ix_forms_flagged",
        "forms",
        ["incident_id", "received_at", "id"],
        unique=False,
        postgresql_where=sa.text("flags <> '{}'"),
    )
    op.create_index(
        op.f("ix_forms_incident_id_received_at_id"),
        "forms",
        ["incident_id", "received_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_forms_incident_id_template_id_received_at_id"),
        "forms",
        ["incident_id", "template_id", "received_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_forms_incident_id_worksite_sort_key_id"),
        "forms",
        ["incident_id", "worksite_sort_key", "id"],
        unique=False,
    )
    op.create_table(
        "markings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("form_id", sa.Uuid(), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("is_search_indexed", sa.Boolean(), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("incident_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revised_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("flags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("device_clock_offset_seconds", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_markings_author_id")),
        sa.ForeignKeyConstraint(
            ["incident_id"], ["incidents.id"], name=op.f("fk_markings_incident_id")
        ),
        sa.PrimaryKeyConstraint("id", "team_id", name=op.f("pk_markings")),
    )
    op.create_index(op.f("ix_markings_form_id"), "markings", ["form_id"], unique=False)
    op.create_index(
        op.f("ix_markings_incident_id_received_at_id"),
        "markings",
        ["incident_id", "received_at", "id"],
        unique=False,
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("is_search_indexed", sa.Boolean(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("incident_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revised_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("flags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("device_clock_offset_seconds", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_messages_author_id")),
        sa.ForeignKeyConstraint(
            ["incident_id"], ["incidents.id"], name=op.f("fk_messages_incident_id")
        ),
        sa.PrimaryKeyConstraint("id", "team_id", name=op.f("pk_messages")),
    )
    op.create_index(
        op.f("ix_messages_incident_id_received_at_id"),
        "messages",
        ["incident_id", "received_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_team_id_received_at"), "messages", ["team_id", "received_at"], unique=True
    )
    op.create_table(
        "refresh_tokens",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_refresh_tokens_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_refresh_tokens")),
    )
    op.create_index(
        op.f("ix_refresh_tokens_session_id"), "refresh_tokens", ["session_id"], unique=False
    )
    op.create_table(
        "tracks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("is_search_indexed", sa.Boolean(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("distance_m", sa.Double(), nullable=False),
        sa.Column("point_count", sa.Integer(), nullable=False),
        sa.Column("simplified_line", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.Column("points", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.Column("incident_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revised_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("flags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("device_clock_offset_seconds", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_tracks_author_id")),
        sa.ForeignKeyConstraint(
            ["incident_id"], ["incidents.id"], name=op.f("fk_tracks_incident_id")
        ),
        sa.PrimaryKeyConstraint("id", "team_id", name=op.f("pk_tracks")),
    )
    op.create_index(
        op.f("ix_tracks_incident_id_received_at_id"),
        "tracks",
        ["incident_id", "received_at", "id"],
        unique=False,
    )
    op.create_table(
        "waypoints",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("icon_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("is_search_indexed", sa.Boolean(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("incident_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revised_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("flags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("device_clock_offset_seconds", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_waypoints_author_id")),
        sa.ForeignKeyConstraint(
            ["incident_id"], ["incidents.id"], name=op.f("fk_waypoints_incident_id")
        ),
        sa.PrimaryKeyConstraint("id", "team_id", name=op.f("pk_waypoints")),
    )
    op.create_index(
        op.f("ix_waypoints_incident_id_name_id"),
        "waypoints",
        ["incident_id", "name", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_waypoints_incident_id_received_at_id"),
        "waypoints",
        ["incident_id", "received_at", "id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_waypoints_incident_id_received_at_id"), table_name="waypoints")
    op.drop_index(op.f("ix_waypoints_incident_id_name_id"), table_name="waypoints")
    op.drop_table("waypoints")
    op.drop_index(op.f("ix_tracks_incident_id_received_at_id"), table_name="tracks")
    op.drop_table("tracks")
    op.drop_index(op.f("ix_refresh_tokens_session_id"), table_name="refresh_tokens")
    op.drop_table("refresh_tokens")
    op.drop_index(op.f("ix_messages_team_id_received_at"), table_name="messages")
    op.drop_index(op.f("ix_messages_incident_id_received_at_id"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(op.f("ix_markings_incident_id_received_at_id"), table_name="markings")
    op.drop_index(op.f("ix_markings_form_id"), table_name="markings")
    op.drop_table("markings")
    op.drop_index(op.f("ix_forms_incident_id_worksite_sort_key_id"), table_name="forms")
    op.drop_index(op.f("ix_forms_incident_id_template_id_received_at_id"), table_name="forms")
    op.drop_index(op.f("ix_forms_incident_id_received_at_id"), table_name="forms")
    op.drop_index("ix_forms_flagged", table_name="forms", postgresql_where=sa.text("flags <> '{}'"))
    op.drop_table("forms")
    op.drop_index(op.f("ix_annotations_target_record_id"), table_name="annotations")
    op.drop_table("annotations")
    op.drop_table("password_reset_codes")
    op.drop_index(op.f("ix_memberships_team_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(op.f("ix_incidents_team_id"), table_name="incidents")
    op.drop_table("incidents")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_table("teams")
    op.drop_index(op.f("ix_record_versions_team_id_change_sequence"), table_name="record_versions")
    op.drop_index(
        op.f("ix_record_versions_incident_id_change_sequence"), table_name="record_versions"
    )
    op.drop_table("record_versions")
    op.drop_index(op.f("ix_photos_owner_id"), table_name="photos")
    op.drop_index(op.f("ix_photos_incident_id_taken_at_id"), table_name="photos")
    op.drop_index(op.f("ix_photos_file_id"), table_name="photos")
    op.drop_table("photos")
    op.drop_table("attempt_counters")
    op.drop_index("ix_addresses_point", table_name="addresses", postgresql_using="gist")
    op.drop_table("addresses")
