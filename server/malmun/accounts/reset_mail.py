"""Mails the codes of requested password resets. Only the mail ever holds a code."""

import secrets
from datetime import datetime, timedelta

import structlog
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.models import PasswordReset, User
from malmun.accounts.password_changes import CODE_LIFETIME, compute_code_digest
from malmun.accounts.schemas import CODE_LENGTH
from malmun.core.services import Services
from malmun.core.settings import Settings
from malmun.core.vocabulary import LocalizedText
from malmun.integrations.mailer import Mail, MailError

# Longer than a delivery takes, so that no other worker claims a mail that is being sent.
RETRY_DELAY = timedelta(seconds=60)
SUBJECT = LocalizedText(en="Reset your Malmun password", ko="말문 비밀번호 재설정 인증 코드")
BODY = LocalizedText(
    en=(
        "Your Malmun code is {code}\n\n"
        "Enter it in the app to choose a new password. It works once, within {minutes} minutes "
        "of your request. Don’t share it with anyone.\n\n"
        "If you didn’t ask for it, ignore this mail. Your password stays the same.\n\n"
        "{operator_name} · {support_email}\n"
    ),
    ko=(
        "말문 인증 코드: {code}\n\n"
        "앱에 코드를 입력하고 새 비밀번호를 정해 주세요. 요청한 뒤 {minutes}분 안에 한 번만 쓸 수 "
        "있어요. 다른 사람에게 알려 주지 마세요.\n\n"
        "직접 요청하지 않았다면 이 메일은 무시해도 돼요. 비밀번호는 바뀌지 않아요.\n\n"
        "{operator_name} · {support_email}\n"
    ),
)

logger = structlog.get_logger()


def build_mail(settings: Settings, user: User, code: str) -> Mail:
    body = BODY.get_text(user.ui_lang).format(
        code=code,
        minutes=CODE_LIFETIME // timedelta(minutes=1),
        operator_name=settings.operator_name,
        support_email=settings.support_email,
    )
    return Mail(user.auth_subject, SUBJECT.get_text(user.ui_lang), body)


async def send_reset_mails(database: AsyncSession, services: Services, settings: Settings) -> None:
    while claim := await claim_mail(database, settings, services.clock.get_time()):
        mail, code_digest = claim
        try:
            await services.mailer.send_mail(mail)
        except MailError:
            logger.exception("reset_mail_failed")
            continue
        # Matches nothing if the learner has asked for another code in the meantime.
        await database.execute(
            update(PasswordReset)
            .where(PasswordReset.code_digest == code_digest)
            .values(next_mail_at=None)
        )
        await database.commit()


async def claim_mail(
    database: AsyncSession, settings: Settings, now: datetime
) -> tuple[Mail, str] | None:
    """Commits a new code for the oldest due reset. Returns its mail and the code's digest."""
    result = await database.execute(
        select(PasswordReset, User)
        .join(User)
        .where(PasswordReset.next_mail_at <= now, PasswordReset.expires_at > now)
        .order_by(PasswordReset.next_mail_at)
        .limit(1)
        .with_for_update(of=PasswordReset, skip_locked=True)
        .execution_options(populate_existing=True)
    )
    row = result.first()
    if row is None:
        return None
    reset, user = row
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    code_digest = reset.code_digest = compute_code_digest(settings, user.auth_subject, code)
    reset.next_mail_at = now + RETRY_DELAY
    await database.commit()
    return build_mail(settings, user, code), code_digest
