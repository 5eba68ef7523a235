from sectormark.settings import Settings


def build_environment(settings: Settings) -> dict[str, str]:
    """The variables with which a `sectormark` command uses the test's database and media."""
    return {
        "DATABASE_URL": settings.database_url.get_secret_value(),
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }
