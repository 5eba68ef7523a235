from sqlalchemy import BigInteger, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sectormark.database import Base


class Address(Base):
    __tablename__ = "addresses"
    __table_args__ = (
        Index("ix_addresses_point", text("point(lon, lat)"), postgresql_using="gist"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # The name of the imported file. Importing that name again replaces its rows.
    source: Mapped[str]
    label: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
