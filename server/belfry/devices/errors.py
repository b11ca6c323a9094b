from belfry.core.errors import NotFoundError


class DeviceNotRegisteredError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("The device is not registered", code="device_not_registered")
