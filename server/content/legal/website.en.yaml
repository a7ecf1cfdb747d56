brand: Malmun
effective_date: Effective {date.day} {date:%B %Y}
deletion_title: Delete your account
deletion_lead: You don’t need the app. This takes effect at once and can’t be undone.
deletion_facts:
  - Your profile, answers, chats, saved phrases, progress, kept audio and blocks are deleted.
  - You are signed out on every device. For a copy of your data, export it in the app’s Settings first.
  - Reports by or about you stay without a link to you. A suspension lasts until its end.
billing_note: Deleting your account doesn’t cancel Premium. The App Store or Google Play keeps billing you until you cancel there.
email: Email
password: Password
confirmation: I understand that this can’t be undone
submit: Delete my account
help: Forgot your password? Reset it on the app’s sign-in screen, or write to {support_email} from your account’s address.
deleted_title: Your account is deleted
deleted_lead: Thank you for practising with Malmun. You can start again with the same email at any time.
not_found_title: Page not found
not_found_lead: The address may be mistyped or out of date. All our pages are linked below.
problems:
  credentials: That email and password don’t match an account. Nothing was deleted.
  confirmation: Tick the box to confirm. Nothing was deleted.
  limit: Too many tries. Try again in {minutes} min.
  csrf: This form expired, or your browser refused its cookie. Nothing was deleted. Try again.
