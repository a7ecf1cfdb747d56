from malmun.missions import calls, events, matching
from malmun.missions.signalling import forward_signal
from malmun.missions.timers import expire_timers
from malmun.realtime.registry import EventContext, EventRouter

event_router = EventRouter(
    server_events=(
        events.QueuedEvent,
        events.QueueEndedEvent,
        events.ReplacedEvent,
        events.MatchedEvent,
        events.LiveEvent,
        events.SignalEvent,
        events.PartnerStatusEvent,
        events.PartnerLeftEvent,
        events.EndedEvent,
    ),
    disconnect_handlers=(calls.handle_disconnect,),
    timer_handlers=(expire_timers,),
)


@event_router.handle_event(events.QueueEvent)
async def join_queue(context: EventContext, event: events.QueueEvent) -> None:
    await matching.join_queue(context, event.mission_id, event.attempt_id)


@event_router.handle_event(events.CancelQueueEvent)
async def cancel_queue(context: EventContext, event: events.CancelQueueEvent) -> None:
    await matching.cancel_queue(context)


@event_router.handle_event(events.ResumeEvent)
async def resume_mission(context: EventContext, event: events.ResumeEvent) -> None:
    if event.session_id:
        await calls.resume_call(context, event.session_id)
    else:
        await matching.resume_queue(context)


@event_router.handle_event(events.SignalEvent)
async def send_signal(context: EventContext, event: events.SignalEvent) -> None:
    await forward_signal(context, event)


@event_router.handle_event(events.MediaEvent)
async def report_media(context: EventContext, event: events.MediaEvent) -> None:
    await calls.report_media(context, event.session_id, event.is_connected)


@event_router.handle_event(events.FinishEvent)
async def vote_to_finish(context: EventContext, event: events.FinishEvent) -> None:
    await calls.vote_to_finish(context, event.session_id, event.is_ready)


@event_router.handle_event(events.LeaveEvent)
async def leave_call(context: EventContext, event: events.LeaveEvent) -> None:
    await calls.leave_call(context, event.session_id)
