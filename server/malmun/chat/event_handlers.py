from malmun.chat import events, lifecycle, turns
from malmun.realtime.registry import EventContext, EventRouter

event_router = EventRouter(
    server_events=(events.ChatSentenceEvent, events.ChatStateEvent, events.ChatEndedEvent),
    disconnect_handlers=(lifecycle.handle_disconnect,),
    timer_handlers=(lifecycle.expire_chats,),
)


@event_router.handle_event(events.ChatResumeEvent)
async def resume_chat(context: EventContext, event: events.ChatResumeEvent) -> None:
    await turns.resume_chat(context, event.chat_id)


@event_router.handle_event(events.ChatTurnEvent)
async def take_turn(context: EventContext, event: events.ChatTurnEvent) -> None:
    await turns.take_turn(context, event)
