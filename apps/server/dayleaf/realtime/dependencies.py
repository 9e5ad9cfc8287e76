from typing import Annotated

from fastapi import Depends, Request

from dayleaf.realtime.publisher import EventPublisher


async def get_publisher(request: Request) -> EventPublisher:
    publisher: EventPublisher = request.app.state.realtime.publisher
    return publisher


AppPublisher = Annotated[EventPublisher, Depends(get_publisher)]
