from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import Text, literal, select
from sqlalchemy import exc as database_errors
from sqlalchemy.dialects.postgresql import insert

from belfry.adapters.push import TransientPushError
from belfry.core.channels import Channel, notify_channel
from belfry.core.columns import select_values
from belfry.core.database import Database
from belfry.devices.models import Device
from belfry.push.models import PushDelivery


class DatabasePushSender:
    """Stores one delivery for each device, then signals the processes that hold the sockets."""

    def __init__(self, database: Database) -> None:
        self._database = database

    async def send(self, tokens: Sequence[str], text: str, data: Mapping[str, str]) -> None:
        message_id = UUID(data["id"])
        recipients = select(literal(message_id), Device.id).where(
            Device.push_token.in_(select_values(list(tokens), Text()))
        )
        try:
            async with self._database.push_engine.begin() as connection:
                await connection.execute(
                    insert(PushDelivery)
                    .from_select(["message_id", "device_id"], recipients)
                    .on_conflict_do_nothing()
                )
                await notify_channel(connection, Channel.PUSH_STORED, message_id)
        except (database_errors.OperationalError, database_errors.TimeoutError) as error:
            raise TransientPushError("The database is unavailable") from error
